import { PDFDict } from '@cantoo/pdf-lib';

import { getArray, getDict, getItems } from './objects';
import type { PdfFile } from './pdfFile';
import { createSharedArrayCheck } from './sharedArrays';

function isSignature(dict: PDFDict | undefined): boolean {
  return getArray(dict, 'ByteRange') !== undefined;
}

/** Tells whether the file is certified or has a signed field. An empty signature field is not. */
export function isDigitallySigned({ catalog }: PdfFile): boolean {
  if (isSignature(getDict(getDict(catalog, 'Perms'), 'DocMDP'))) return true;

  const checkArray = createSharedArrayCheck();
  // Iterating over a Set also visits the items added meanwhile, and each of them once.
  const fields = new Set(getItems(getDict(catalog, 'AcroForm'), 'Fields'));
  for (const field of fields) {
    if (!(field instanceof PDFDict)) continue;
    if (isSignature(getDict(field, 'V'))) return true;
    checkArray(getArray(field, 'Kids'));
    for (const kid of getItems(field, 'Kids')) fields.add(kid);
  }
  return false;
}
