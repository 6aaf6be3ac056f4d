import { pdfDocEncodingDecode } from '@cantoo/pdf-lib';
import { utf8ToBytes } from '@noble/ciphers/utils.js';

/** Revision 6 ignores the bytes after these, and readers disagree on how. */
export const MAX_PASSWORD_BYTES = 127;

/** Tables C.1.2 and B.1 of RFC 3454. */
const NON_ASCII_SPACE = /[\u00a0\u1680\u2000-\u200b\u202f\u205f\u3000]/g;
const MAPPED_TO_NOTHING =
  /[\u00ad\u1806\u200c\u200d\u2060\ufeff]|\u034f|[\u180b-\u180d]|[\ufe00-\ufe0f]/g;

const PDF_DOC_CHARACTERS = pdfDocEncodingDecode(
  Uint8Array.from({ length: 256 }, (_, byte) => byte),
);

/**
 * The mapping and normalization of SASLprep (RFC 4013), which revision 6 prescribes. Its
 * prohibitions are not applied, since they would refuse every character newer than Unicode 3.2.
 */
export function preparePassword(password: string): string {
  return password.replace(NON_ASCII_SPACE, ' ').replace(MAPPED_TO_NOTHING, '').normalize('NFKC');
}

function encodePdfDoc(password: string): Uint8Array[] {
  const codes = Array.from(password, (character) => PDF_DOC_CHARACTERS.indexOf(character));
  return codes.includes(-1) ? [] : [Uint8Array.from(codes)];
}

/**
 * Lists the ways in which a producer may have encoded `password`: many skip normalization, and
 * some use UTF-8 where revisions 2 to 4 prescribe PDFDocEncoding.
 */
export function listPasswordEncodings(
  password: string,
  revision: number,
): { text: string; bytes: Uint8Array }[] {
  const spellings = new Set([preparePassword(password), password, password.normalize('NFD')]);
  return [...spellings].flatMap((text) => {
    const isUtf8Only = revision >= 5 || /^[ -~]*$/.test(text);
    const encodings = [...(isUtf8Only ? [] : encodePdfDoc(text)), utf8ToBytes(text)];
    return encodings.map((bytes) => ({ text, bytes }));
  });
}
