import { type PDFContext, PDFDict, PDFHexString, PDFNumber, type PDFObject } from '@cantoo/pdf-lib';
import { bytesToHex } from '@noble/ciphers/utils.js';

import { decodeBinaryText, encodeBinaryText } from '../binaryText';
import { getArray, getItems, isString } from '../objects';
import { createSharedArrayCheck } from '../sharedArrays';

/* Name trees and number trees. The key of a name tree is held as binary text, one byte a character. */

const UTF16_BYTE_ORDER_MARK = '\xfe\xff';

export function listDicts(owner: PDFDict | undefined, key: string): PDFDict[] {
  return getItems(owner, key).filter((item) => item instanceof PDFDict);
}

export function createBinaryString(binaryText: string): PDFHexString {
  return PDFHexString.of(bytesToHex(encodeBinaryText(binaryText)));
}

function readTree<Key>(
  root: PDFDict | undefined,
  entriesKey: 'Names' | 'Nums',
  parseKey: (key: PDFObject | undefined) => Key | undefined,
): Map<Key, PDFObject> {
  const entries = new Map<Key, PDFObject>();
  const nodes = new Set(root ? [root] : []);
  const checkArray = createSharedArrayCheck();
  for (const node of nodes) {
    const items = getArray(node, entriesKey);
    checkArray(items);
    checkArray(getArray(node, 'Kids'));
    for (let index = 0; items && index + 1 < items.size(); index += 2) {
      const key = parseKey(items.lookup(index));
      if (key !== undefined && !entries.has(key)) entries.set(key, items.get(index + 1));
    }
    for (const child of listDicts(node, 'Kids')) nodes.add(child);
  }
  return entries;
}

/** The values are not resolved. */
export function readNameTree(root: PDFDict | undefined): Map<string, PDFObject> {
  return readTree(root, 'Names', (key) =>
    isString(key) ? decodeBinaryText(key.asBytes()) : undefined,
  );
}

/** The values are not resolved. */
export function readNumberTree(root: PDFDict | undefined): Map<number, PDFObject> {
  return readTree(root, 'Nums', (key) => (key instanceof PDFNumber ? key.asNumber() : undefined));
}

/** Returns the first of "", "_2", "_3" and so on that `isTaken` rejects. */
export function findFreeSuffix(isTaken: (suffix: string) => boolean): string {
  let suffix = '';
  for (let number = 2; isTaken(suffix); number += 1) suffix = `_${number}`;
  return suffix;
}

/** A key that an earlier entry has gets a numeric suffix. Undefined if there are no entries. */
export function createNameTree(
  context: PDFContext,
  entries: readonly (readonly [string, PDFObject])[],
): PDFObject | undefined {
  if (entries.length === 0) return undefined;
  const values = new Map<string, PDFObject>();
  for (const [key, value] of entries) {
    const appendSuffix = (suffix: string) =>
      key + (key.startsWith(UTF16_BYTE_ORDER_MARK) ? suffix.replace(/./g, '\0$&') : suffix);
    values.set(appendSuffix(findFreeSuffix((suffix) => values.has(appendSuffix(suffix)))), value);
  }
  const items = [...values.keys()]
    .sort()
    .flatMap((key) => [createBinaryString(key), values.get(key)]);
  return context.register(context.obj({ Names: items }));
}
