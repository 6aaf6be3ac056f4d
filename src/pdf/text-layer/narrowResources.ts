import { PDFDict } from '@cantoo/pdf-lib';

import { hasErrorCode } from '../../core/errors';
import { ResourcePruner } from '../assemble/resourcePruner';
import { getDict, setEntries } from '../objects';
import type { PdfPage } from '../pdfFile';
import { runSteps } from '../steps';

/** A category of resources with more entries than this is too large to copy for each page. */
const MAX_COPIED_ENTRY_COUNT = 16;

/** Counting entries takes linear time, so a dictionary that pages share is counted once. */
const largeCategories = new WeakSet<PDFDict>();

function isLarge(category: unknown): boolean {
  if (!(category instanceof PDFDict)) return false;
  if (!largeCategories.has(category) && category.keys().length > MAX_COPIED_ENTRY_COUNT) {
    largeCategories.add(category);
  }
  return largeCategories.has(category);
}

/**
 * Many producers list the images of all pages in one dictionary. Adding a different layer to a copy
 * of it for each page would grow quadratically, so the page first gets only what it uses.
 */
export function narrowResources(page: PdfPage): void {
  const resources = getDict(page.dict, 'Resources');
  if (!resources?.keys().some((key) => isLarge(resources.lookup(key)))) return;
  try {
    setEntries(page.dict, {
      Resources: runSteps(new ResourcePruner().prune(resources, page.dict)),
    });
  } catch (error) {
    // What an undecodable form uses is unknown, so the page keeps everything.
    if (!hasErrorCode(error, 'damagedPdf')) throw error;
  }
}
