import { createNodeAssetLoader } from '../../dev/node/assetLoader';
import type { FieldValue } from '../../src/pdf/forms/model';
import { writeForm } from '../../src/pdf/forms/writeForm';
import { editBytes } from '../pdf/memoryFiles';
import { checkPdf } from '../pdf/readers';
import { buildFormPdf, type FormOptions } from './fixtures';

/** From x 100 to 300 and y 100 to 140 as displayed. */
export const FIELD_RECT = '/Rect [100 702 300 742]';

/** Writes `values`, by field name, and checks the result with qpdf. */
export async function fillBytes(
  bytes: Uint8Array,
  values: Record<string, FieldValue>,
  password?: string,
) {
  const changes = new Map(Object.entries(values));
  const output = await editBytes(
    bytes,
    (pdf, task) => writeForm(pdf, changes, createNodeAssetLoader(), task),
    password,
  );
  checkPdf(output, { password });
  return output;
}

/** Fills a form whose only field, `a`, has `entries`. */
export function fillField(entries: string, value: FieldValue, options?: FormOptions) {
  return fillBytes(buildFormPdf([{ entries: `/T (a) ${FIELD_RECT} ${entries}` }], options), {
    a: value,
  });
}
