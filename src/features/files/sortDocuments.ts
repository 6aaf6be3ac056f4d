import { MAX_NAME_LENGTH } from '../../core/limits';
import { normalizeSearchText } from '../../core/searchText';
import type { Document } from '../../documents/model';
import type { Settings } from '../../documents/settings';

export type FileSort = Settings['fileSort'];

const LENGTH_PREFIX_WIDTH = String(MAX_NAME_LENGTH).length;

/** Prefixing a number with its length makes text order agree with numeric order. */
function encodeNumber(digits: string): string {
  const significantDigits = digits.replace(/^0+/, '');
  return String(significantDigits.length).padStart(LENGTH_PREFIX_WIDTH, '0') + significantDigits;
}

/** Compares keys, because each call of Intl.Collator on Hermes crosses into native code. */
function sortByName(documents: readonly Document[]): Document[] {
  return documents
    .map((document) => ({
      document,
      key: normalizeSearchText(document.name.replace(/\d+/g, encodeNumber)),
    }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ document }) => document);
}

/** Newest first, largest first, or A to Z ignoring case and accents, with 2 before 10. */
export function sortDocuments(documents: readonly Document[], fileSort: FileSort): Document[] {
  if (fileSort === 'name') return sortByName(documents);
  const field = fileSort === 'size' ? 'sizeBytes' : 'modifiedAt';
  return [...documents].sort((first, second) => second[field] - first[field]);
}
