import { groupBy } from 'es-toolkit/array';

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
  const fieldsByPage = groupBy(form.fields, ({ location }) => location.pageIndex);
  const fields: LabeledField[] = [];
  for (const [pageIndex, pageFields] of Object.entries(fieldsByPage)) {
    await task.checkpoint();
    const words = await renderedDocument.getPageWords(Number(pageIndex));
    fields.push(...arrangeFields(pageFields, words));
  }
  return { ...form, fields };
}
