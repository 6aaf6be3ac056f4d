const MAX_LABEL_LENGTH = 160;
/** The names and tooltips that form editors generate, such as "Text12" or "undefined_2". */
const GENERATED_PATTERN =
  /^(undefined|untitled|fill|text( ?(field|box))?|field|check ?box|radio ?(button|group)?|group|combo ?box|drop ?down|list ?box|choice)?[\s\d_.-]*$/i;

/** Punctuation at either end, and a list letter as in "b Taxable amount". */
const EDGE_PATTERN = /^[ ,;:.)}•]+|^[a-h] (?=[A-Z][a-z])|[ ,;:：({]+$/g;

export function hasWord(text: string): boolean {
  return /\p{L}{2}|\p{Lo}/u.test(text);
}

/** Removes the punctuation that ties printed text to its blank, and starts with a capital. */
export function normalizeLabel(text: string): string {
  const label = text.replace(/\s+/g, ' ').replace(EDGE_PATTERN, '');
  const [initial = '', ...rest] = label;
  const ending =
    rest.length < MAX_LABEL_LENGTH ? rest : [...rest.slice(0, MAX_LABEL_LENGTH - 2), '…'];
  return initial.toUpperCase() + ending.join('');
}

/** Turns "form1[0].applicant_firstName[0]" into "Applicant first name". */
export function convertFieldNameToLabel(fieldName: string): string {
  const parts = fieldName.replace(/\[\d+\]/g, '').split('.');
  // Trailing parts such as "0" only number the rows of their parent.
  const start = parts.map((part) => /\p{L}/u.test(part)).lastIndexOf(true);
  const words = parts
    .slice(Math.max(start, 0))
    .join(' ')
    .replace(/^(txt|chk|cbo|fld|rb|cb)(?=[A-Z_])/, '')
    .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
    .replace(/(\p{L}{2})(\d)/gu, '$1 $2')
    .replace(/[_#-]+/g, ' ');
  return normalizeLabel(words.toLowerCase());
}

/** False for text that a form editor generated and for codes such as "f1_07". */
export function isDescriptive(text: string): boolean {
  return hasWord(text) && !GENERATED_PATTERN.test(text);
}

/** Some editors copy the field's name into its tooltip. */
export function isIdentifier(text: string): boolean {
  return /^\S*(_|\[\d+\]|\p{Ll}\p{Lu})\S*$/u.test(text);
}
