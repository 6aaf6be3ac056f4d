import { PDFArray, PDFDict, PDFHexString, PDFString, type PDFObject } from '@cantoo/pdf-lib';
import { bytesToHex } from '@noble/ciphers/utils.js';

import { decodeBinaryText, encodeBinaryText } from '../binaryText';
import { getItems, getName, isString, setEntries, toName } from '../objects';
import { decryptBytes, encryptBytes, type Cipher } from './cipher';

const ESCAPE_SEQUENCE = /\\(?:([0-7]{1,3})|\r\n?|\n|([^]))/g;
const ESCAPED_CHARACTERS: Record<string, string> = { n: '\n', r: '\r', t: '\t', b: '\b', f: '\f' };

/** `PDFString.asBytes` keeps the line feed of a line continuation that ends in CR LF. */
export function getStringBytes(string: PDFString | PDFHexString): Uint8Array {
  if (string instanceof PDFHexString) return string.asBytes();
  const text = string
    .asString()
    .replace(ESCAPE_SEQUENCE, (_sequence, octal?: string, character: string = '') =>
      octal
        ? String.fromCharCode(parseInt(octal, 8))
        : (ESCAPED_CHARACTERS[character] ?? character),
    );
  return encodeBinaryText(text);
}

function createLiteralString(bytes: Uint8Array): PDFString {
  return PDFString.of(
    decodeBinaryText(bytes)
      .replace(/[\\()]/g, '\\$&')
      .replace(/\r/g, '\\r'),
  );
}

/** The value of a digital signature is stored unencrypted. */
export function isSignatureValue(dict: PDFDict, key: PDFObject): boolean {
  return key === toName('Contents') && dict.has(toName('ByteRange'));
}

export function encryptString(string: PDFString | PDFHexString, cipher: Cipher): PDFHexString {
  return PDFHexString.of(bytesToHex(encryptBytes(cipher, getStringBytes(string))));
}

/** Returns `object` with every string in it decrypted. Containers are changed in place. */
export function decryptStrings(object: PDFObject, cipher: Cipher): PDFObject {
  if (isString(object)) return createLiteralString(decryptBytes(cipher, getStringBytes(object)));
  if (object instanceof PDFArray) {
    object.asArray().forEach((item, index) => object.set(index, decryptStrings(item, cipher)));
  } else if (object instanceof PDFDict) {
    for (const [key, value] of object.entries()) {
      if (!isSignatureValue(object, key)) object.set(key, decryptStrings(value, cipher));
    }
  }
  return object;
}

/** Removes a stream's own Crypt filter, if it has one, and returns the crypt filter it names. */
export function takeCryptFilterName(streamDict: PDFDict): string | undefined {
  const [firstFilter, ...otherFilters] = getItems(streamDict, 'Filter');
  if (firstFilter !== toName('Crypt')) return undefined;
  const [parameters, ...otherParameters] = getItems(streamDict, 'DecodeParms');
  setEntries(streamDict, {
    Filter: otherFilters.length > 0 ? otherFilters : undefined,
    DecodeParms: otherParameters.length > 0 ? otherParameters : undefined,
  });
  return getName(parameters instanceof PDFDict ? parameters : undefined, 'Name') ?? 'Identity';
}
