import {
  PDFArray,
  PDFBool,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNull,
  PDFNumber,
  PDFStream,
  PDFString,
  type PDFObject,
} from '@cantoo/pdf-lib';

/*
 * pdf-lib's typed lookups throw on a value of the wrong type, which real files often contain.
 * These getters resolve references and return undefined for a missing or wrongly typed value.
 */

/** A value that `PDFContext.obj` converts. A string becomes a name. */
export type Literal = PDFObject | string | number | boolean | null | Literal[] | Entries;

export interface Entries {
  [key: string]: Literal | undefined;
}

const namesByKey = new Map<string, PDFName>();

/** `PDFName.of` without its regular expression on every call. */
export function toName(key: string): PDFName {
  let name = namesByKey.get(key);
  if (!name) {
    name = PDFName.of(key);
    namesByKey.set(key, name);
  }
  return name;
}

export function isString(object: PDFObject | undefined): object is PDFString | PDFHexString {
  return object instanceof PDFString || object instanceof PDFHexString;
}

export function getValue(dict: PDFDict | undefined, key: string): PDFObject | undefined {
  const value = dict?.context.lookup(dict.get(toName(key)));
  return value === PDFNull ? undefined : value;
}

export function getDict(dict: PDFDict | undefined, key: string): PDFDict | undefined {
  const value = getValue(dict, key);
  return value instanceof PDFDict ? value : undefined;
}

export function getArray(dict: PDFDict | undefined, key: string): PDFArray | undefined {
  const value = getValue(dict, key);
  return value instanceof PDFArray ? value : undefined;
}

export function getStream(dict: PDFDict | undefined, key: string): PDFStream | undefined {
  const value = getValue(dict, key);
  return value instanceof PDFStream ? value : undefined;
}

export function getNumber(dict: PDFDict | undefined, key: string): number | undefined {
  const value = getValue(dict, key);
  return value instanceof PDFNumber ? value.asNumber() : undefined;
}

export function getBoolean(dict: PDFDict | undefined, key: string): boolean | undefined {
  const value = getValue(dict, key);
  return value instanceof PDFBool ? value.asBoolean() : undefined;
}

/** Returns the name without its slash. */
export function getName(dict: PDFDict | undefined, key: string): string | undefined {
  const value = getValue(dict, key);
  return value instanceof PDFName ? decodeName(value) : undefined;
}

export function decodeName(name: PDFName): string {
  const token = name.asString();
  return token.includes('#') ? name.decodeText() : token.slice(1);
}

/** pdf-lib decodes UTF-16 and PDFDocEncoding. PDF 2.0 added UTF-8, with a byte order mark. */
function decodeTextString(string: PDFString | PDFHexString): string {
  const text = string.decodeText();
  return text.startsWith('\xef\xbb\xbf') ? new TextDecoder().decode(string.asBytes()) : text;
}

export function getText(dict: PDFDict | undefined, key: string): string | undefined {
  const value = getValue(dict, key);
  return isString(value) ? decodeTextString(value) : undefined;
}

export function getBytes(dict: PDFDict | undefined, key: string): Uint8Array | undefined {
  const value = getValue(dict, key);
  return isString(value) ? value.asBytes() : undefined;
}

/** Returns the resolved items of an array. Any other value counts as an array of one item. */
export function getItems(dict: PDFDict | undefined, key: string): PDFObject[] {
  const value = getValue(dict, key);
  if (!(value instanceof PDFArray)) return value ? [value] : [];
  return value.asArray().map((item) => dict?.context.lookup(item) ?? PDFNull);
}

export function getNumbers(dict: PDFDict | undefined, key: string): number[] | undefined {
  if (!getArray(dict, key)) return undefined;
  const items = getItems(dict, key);
  const isNumeric = items.every((item) => item instanceof PDFNumber);
  return isNumeric ? items.map((item) => item.asNumber()) : undefined;
}

export function getOrCreateDict(dict: PDFDict, key: string): PDFDict {
  let child = getDict(dict, key);
  if (!child) {
    child = PDFDict.withContext(dict.context);
    dict.set(toName(key), child);
  }
  return child;
}

/** Sets each entry, and deletes those whose value is undefined. */
export function setEntries(dict: PDFDict, entries: Entries): void {
  for (const [key, value] of dict.context.obj(entries).entries()) dict.set(key, value);
  for (const key of Object.keys(entries)) {
    if (entries[key] === undefined) dict.delete(toName(key));
  }
}
