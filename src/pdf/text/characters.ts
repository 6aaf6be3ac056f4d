const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const LINE_SEPARATOR = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const CONTROL_OR_SOFT_HYPHEN = /[\0-\x09\x0b-\x1f\x7f-\x9f\xad]/g;
const TAB = '    ';

/** Leaves `\n` as the only control character. */
export function normalizeControls(text: string): string {
  return text.replace(LINE_SEPARATOR, '\n').replace(/\t/g, TAB).replace(CONTROL_OR_SOFT_HYPHEN, '');
}

/** Removes joiners, direction marks and variation selectors, which need no glyph. */
export function removeInvisible(text: string): string {
  return text.replace(INVISIBLE, '');
}
