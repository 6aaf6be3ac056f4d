const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const LINE_SEPARATOR = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const CONTROL_OR_SOFT_HYPHEN = /[\0-\x09\x0b-\x1f\x7f-\x9f\xad]/g;
/** What pasting leaves of an inline object or an annotation, and two noncharacters. */
const PLACEHOLDER = /[\ufff9-\ufffc\ufffe\uffff]/g;
const PRIVATE_USE = /[\ue000-\uf8ff]/g;
const REPLACED_CHARACTER = /[\0-\x09\x0b-\x1f\x7f-\x9f\xad\u2028\u2029\ue000-\uf8ff\ufff9-\uffff]/;
const TAB = '    ';
const MIN_PART_LENGTH = 10_000;

/** Text copied from Word, or from its PDFs, has the Symbol and Wingdings codes of its bullets. */
const WORD_BULLETS: Record<string, string> = {
  '\uf076': '❖',
  '\uf0a7': '▪',
  '\uf0b7': '•',
  '\uf0d8': '➢',
  '\uf0fc': '✓',
};

/** Leaves `\n` as the only control character, and gives bullets their standard code points. */
export function normalizeCharacters(text: string): string {
  if (!REPLACED_CHARACTER.test(text)) return text;
  return text
    .replace(LINE_SEPARATOR, '\n')
    .replace(/\t/g, TAB)
    .replace(CONTROL_OR_SOFT_HYPHEN, '')
    .replace(PLACEHOLDER, '')
    .replace(PRIVATE_USE, (character) => WORD_BULLETS[character] ?? character);
}

/** Splits text before spaces, into parts that are quick to search, so that a caller can pause. */
export function splitLongText(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    const spaceIndex = text.indexOf(' ', start + MIN_PART_LENGTH);
    const end = spaceIndex < 0 ? text.length : spaceIndex;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

/** Removes joiners, direction marks and variation selectors, which need no glyph. */
export function removeInvisible(text: string): string {
  return text.replace(INVISIBLE, '');
}
