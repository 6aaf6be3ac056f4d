import { readQpdfJson } from '../pdf/readers';

interface QpdfField {
  fullname: string;
  value: string | string[] | null;
  annotation: { appearancestate: string };
}

function readQpdfFields(bytes: Uint8Array, password?: string): QpdfField[] {
  return readQpdfJson(bytes, { password }).acroform.fields;
}

/** Returns each field's /V as qpdf reads it. Names keep their slash. */
export function readFieldValues(bytes: Uint8Array, password?: string) {
  const removePrefix = (text: string) => text.replace(/^u:/, '');
  return Object.fromEntries(
    readQpdfFields(bytes, password).map(({ fullname, value }) => [
      fullname,
      Array.isArray(value) ? value.map(removePrefix) : value && removePrefix(value),
    ]),
  );
}

/** Returns the /AS of each widget. */
export function readAppearanceStates(bytes: Uint8Array): string[] {
  return readQpdfFields(bytes).map(({ annotation }) => annotation.appearancestate);
}
