import { type PDFContext, PDFDict, PDFHexString, type PDFObject } from '@cantoo/pdf-lib';

import { getDict, getName, getNumber, getText } from '../objects';
import type { PdfFile } from '../pdfFile';
import { readNumberTree } from './keyedTrees';

/** The page number that readers show, such as "iv" or "A-2". */
export interface PageLabel {
  style: string | undefined;
  prefix: string;
  number: number;
}

function createDefaultLabel(pageIndex: number): PageLabel {
  return { style: 'D', prefix: '', number: pageIndex + 1 };
}

function isSameLabel(first: PageLabel, second: PageLabel): boolean {
  return (
    first.style === second.style && first.prefix === second.prefix && first.number === second.number
  );
}

/** Returns each page's label, or no labels if the pages are simply numbered from 1. */
export function readPageLabels(pdf: PdfFile): PageLabel[] {
  const ranges = readNumberTree(getDict(pdf.catalog, 'PageLabels'));
  if (ranges.size === 0) return [];
  let label = createDefaultLabel(-1);
  const labels = pdf.getPages().map((_, pageIndex) => {
    const range = pdf.context.lookup(ranges.get(pageIndex));
    label =
      range instanceof PDFDict
        ? {
            style: getName(range, 'S'),
            prefix: getText(range, 'P') ?? '',
            number: getNumber(range, 'St') ?? 1,
          }
        : { ...label, number: label.number + 1 };
    return label;
  });
  const isDefault = labels.every((item, index) => isSameLabel(item, createDefaultLabel(index)));
  return isDefault ? [] : labels;
}

/** A page without a label is numbered by its position. Undefined if no page has a label. */
export function createPageLabelTree(
  context: PDFContext,
  labels: readonly (PageLabel | undefined)[],
): PDFObject | undefined {
  if (!labels.some(Boolean)) return undefined;
  let expectedLabel: PageLabel | undefined;
  const ranges = labels.flatMap((ownLabel, pageIndex) => {
    const label = ownLabel ?? createDefaultLabel(pageIndex);
    const continuesRange = expectedLabel && isSameLabel(label, expectedLabel);
    expectedLabel = { ...label, number: label.number + 1 };
    if (continuesRange) return [];
    const prefix = label.prefix ? PDFHexString.fromText(label.prefix) : undefined;
    return [pageIndex, context.obj({ S: label.style, P: prefix, St: label.number })];
  });
  return context.obj({ Nums: ranges });
}
