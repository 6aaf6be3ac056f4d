const MAX_LABEL_LENGTH = 160;
/** The names and tooltips that form editors generate, such as "Text12" or "undefined_2". */
const GENERATED_PATTERN =
  /^(undefined|untitled|fill|text( ?(field|box))?|field|check ?box|radio ?(button|group)?|group|combo ?box|drop ?down|list ?box|choice)?[\s\d_.-]*$/i;

export function hasWord(text: string): boolean {
  return /\p{L}{2}|\p{Lo}/u.test(text);
}

/** Removes the punctuation that ties printed text to its blank. */
export function tidyLabel(text: string): string {
  const label = text.replace(/\s+/g, ' ').replace(/^[\s,;:.)]+|[\s,;:：(]+$/g, '');
  const characters = Array.from(label);
  if (characters.length <= MAX_LABEL_LENGTH) return label;
  return `${characters.slice(0, MAX_LABEL_LENGTH - 1).join('')}…`;
}

/** Turns "form1[0].applicant_firstName[0]" into "Applicant first name". */
export function tidyFieldName(fieldName: string): string {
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
  const label = tidyLabel(words).toLowerCase();
  return label.charAt(0).toUpperCase() + label.slice(1);
}

/** False for text that a form editor generated and for codes such as "f1_07". */
export function isDescriptive(text: string): boolean {
  return hasWord(text) && !GENERATED_PATTERN.test(text);
}

/** Some editors copy the field's name into its tooltip. */
export function isIdentifier(text: string): boolean {
  return /^\S*(_|\[\d+\]|\p{Ll}\p{Lu})\S*$/u.test(text);
}
