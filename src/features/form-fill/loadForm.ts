import type { Task } from '../../core/task';
import type { DocumentWriter } from '../../documents/types';
import { arrangeFields, type LabeledField } from '../../pdf/forms/arrangeFields';
import type { Form } from '../../pdf/forms/model';
import { readForm } from '../../pdf/forms/readForm';
import type { RenderedDocument } from '../../services/renderer';

export interface LabeledForm extends Form {
  /** By page, then in visual order. */
  fields: LabeledField[];
}

export async function loadForm(
  library: DocumentWriter,
  documentId: string,
  renderedDocument: RenderedDocument,
  task: Task,
): Promise<LabeledForm> {
  const form = await library.readDocument(documentId, (pdf) => readForm(pdf, task), task);
  const fieldsByPage = new Map<number, Form['fields']>();
  for (const field of form.fields) {
    const { pageIndex } = field.location;
    const pageFields = fieldsByPage.get(pageIndex);
    if (pageFields) pageFields.push(field);
    else fieldsByPage.set(pageIndex, [field]);
  }
  const fields: LabeledField[] = [];
  for (const [pageIndex, pageFields] of fieldsByPage) {
    await task.checkpoint();
    fields.push(...arrangeFields(pageFields, await renderedDocument.getPageWords(pageIndex)));
  }
  return { ...form, fields };
}
