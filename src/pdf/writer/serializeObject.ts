import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFNumber,
  PDFRef,
  PDFStream,
  type PDFObject,
} from '@cantoo/pdf-lib';

import { isString } from '../objects';
import type { Cipher } from '../security/cipher';
import { encryptString, isSignatureValue } from '../security/objectEncryption';

/** Returns the text of a reference in the output file, or "null" if its target is not written. */
export type ReferenceFormatter = (ref: PDFRef) => string;

/** Readers refuse an integer that overflows, so a larger whole number is written as a real. */
function serializeNumber(number: PDFNumber): string {
  const text = number.toString();
  return Math.abs(number.asNumber()) < 2 ** 32 || text.includes('.') ? text : `${text}.0`;
}

function serializeEntries(
  dict: PDFDict,
  formatReference: ReferenceFormatter,
  cipher: Cipher | null,
): string {
  let text = '';
  dict.asMap().forEach((value, key) => {
    const valueCipher = cipher && !isSignatureValue(dict, key) ? cipher : null;
    const valueText = serializeObject(value, formatReference, valueCipher);
    if (valueText !== 'null') text += `${key.asString()} ${valueText}`;
  });
  return text;
}

/** Returns the object's syntax as binary text. Its strings are encrypted with `cipher`. */
export function serializeObject(
  object: PDFObject,
  formatReference: ReferenceFormatter,
  cipher: Cipher | null,
): string {
  if (object instanceof PDFName) return object.asString();
  if (object instanceof PDFNumber) return serializeNumber(object);
  if (object instanceof PDFRef) return formatReference(object);
  if (object instanceof PDFDict) return `<<${serializeEntries(object, formatReference, cipher)}>>`;
  if (object instanceof PDFArray) {
    const items = object.asArray().map((item) => serializeObject(item, formatReference, cipher));
    return `[${items.join(' ')}]`;
  }
  if (object instanceof PDFStream) throw new TypeError('a stream must be an indirect object');
  return (cipher && isString(object) ? encryptString(object, cipher) : object).toString();
}
