import { MAX_NAME_LENGTH } from '../core/limits';

const PDF_EXTENSION = /\.pdf$/i;
const DEFAULT_NAME = 'Untitled';
/** APFS, ext4 and F2FS allow 255 bytes in a file name. */
const MAX_FILE_NAME_BYTES = 255;
const PATH_SEPARATORS = /[/\\:]/g;
const CONTROL_CHARACTERS = /[\u0000-\u001f\u007f-\u009f]/g;
/** Directional overrides can disguise a name; unpaired surrogates cannot be encoded. */
const UNSAFE_CHARACTERS = /[\u202a-\u202e\u2066-\u2069\ud800-\udfff]/gu;
/** A leading dot hides the file in the Files area; zero-width characters alone look like no name. */
const HIDDEN_PREFIX = /^[. \u200b-\u200f\u2060]+/;

const encoder = new TextEncoder();

/** False for the `._` companions that macOS copies along with a file. */
export function isPdfFileName(fileName: string): boolean {
  return PDF_EXTENSION.test(fileName) && !fileName.startsWith('._');
}

export function getDocumentName(fileName: string): string {
  const characters = [...fileName.replace(PDF_EXTENSION, '')];
  return characters.slice(0, MAX_NAME_LENGTH).join('') || DEFAULT_NAME;
}

/** Removes what a file name cannot hold. */
function cleanName(name: string): string {
  return name
    .replace(UNSAFE_CHARACTERS, '')
    .replace(CONTROL_CHARACTERS, ' ')
    .replace(PATH_SEPARATORS, '-')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(PDF_EXTENSION, '')
    .replace(HIDDEN_PREFIX, '')
    .trim();
}

function isWithinLimits(name: string, extension: string): boolean {
  return (
    [...name].length <= MAX_NAME_LENGTH &&
    encoder.encode(name + extension).length <= MAX_FILE_NAME_BYTES
  );
}

/** Returns the inline message for a name that cannot be used. */
export function describeNameProblem(name: string): string | undefined {
  const cleanedName = cleanName(name);
  if (!cleanedName) return 'Enter a name';
  if (isWithinLimits(cleanedName, '.pdf')) return undefined;
  // Characters outside ASCII take several bytes, so the byte limit can come first.
  return [...cleanedName].length > MAX_NAME_LENGTH
    ? `Use ${MAX_NAME_LENGTH} characters or fewer`
    : 'Use a shorter name';
}

/** Returns a safe file name. `name` is shortened if needed; `suffix` is kept whole. */
export function createFileName(name: string, suffix: string, extension: string): string {
  const characters = [...(cleanName(name) || DEFAULT_NAME)].slice(0, MAX_NAME_LENGTH);
  while (!isWithinLimits(characters.join('') + suffix, extension)) characters.pop();
  return characters.join('').trimEnd() + suffix + extension;
}

function getComparisonKey(fileName: string): string {
  return fileName.normalize('NFC').toLowerCase();
}

/**
 * Returns a function that turns a name into a PDF file name that differs, ignoring case, from
 * `existingFileNames` and from its own earlier results.
 */
export function createFileNameAllocator(existingFileNames: readonly string[]) {
  const usedKeys = new Set(existingFileNames.map(getComparisonKey));
  return (name: string): string => {
    let fileName = createFileName(name, '', '.pdf');
    for (let number = 2; usedKeys.has(getComparisonKey(fileName)); number += 1) {
      fileName = createFileName(name, ` (${number})`, '.pdf');
    }
    usedKeys.add(getComparisonKey(fileName));
    return fileName;
  };
}
