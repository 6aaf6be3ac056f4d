import { readQpdfJson } from '../pdf/readers';

type JsonDict = Record<string, unknown>;

/** Returns the indirect Highlight annotations as qpdf reads them, with keys such as `/C`. */
export function readHighlightAnnotations(bytes: Uint8Array, password?: string): JsonDict[] {
  const objects: Record<string, { value?: JsonDict }> = readQpdfJson(bytes, { password }).qpdf[1];
  return Object.values(objects).flatMap(({ value }) =>
    value?.['/Subtype'] === '/Highlight' ? [value] : [],
  );
}
