import { AppError } from '../../core/errors';
import { normalizeRotation, type Rotation } from '../../core/geometry';
import type { Task } from '../../core/task';
import { assemblePages, PRESENTATION_KEYS } from '../assemble/assemblePages';
import { getLocalDestination, indexDestinations } from '../assemble/destinations';
import { listDicts } from '../assemble/keyedTrees';
import { indexOutline } from '../assemble/outline';
import { createPageLabelTree, readPageLabels } from '../assemble/pageLabels';
import { indexSource } from '../assemble/sourceIndex';
import { decodeBinaryText, encodeBinaryText } from '../binaryText';
import { decodeStream } from '../filters/decodeStream';
import { getNumber, getStream, getValue, setEntries } from '../objects';
import type { PdfFile, PdfPage } from '../pdfFile';

export interface PagePlacement {
  /** The page's index before the edit. */
  sourceIndex: number;
  /** Added to the page's own rotation. */
  rotation: Rotation;
}

/** What describes the whole document and cannot hold the content of a deleted page. */
const KEPT_CATALOG_KEYS = [
  ...PRESENTATION_KEYS,
  ...['AA', 'AF', 'Collection', 'Extensions', 'Metadata', 'OpenAction', 'OutputIntents'],
  ...['PageMode', 'Version'],
];
const XMP_THUMBNAILS = /<(xmp|xap):(Thumbnails|PageInfo)\b[\s\S]*?<\/\1:\2>/g;

export function rotatePage({ dict }: PdfPage, degrees: Rotation): void {
  setEntries(dict, { Rotate: normalizeRotation((getNumber(dict, 'Rotate') ?? 0) + degrees) });
}

/** Design applications put pictures of the pages in the document's metadata. */
function removeMetadataThumbnails({ catalog, context }: PdfFile): void {
  const metadata = getStream(catalog, 'Metadata');
  if (!metadata) return;
  const xml = decodeBinaryText(decodeStream(metadata)).replace(XMP_THUMBNAILS, '');
  const stream = context.stream(encodeBinaryText(xml), { Type: 'Metadata', Subtype: 'XML' });
  setEntries(catalog, { Metadata: context.register(stream) });
}

async function keepPages(pdf: PdfFile, pageIndexes: number[], task: Task): Promise<void> {
  const source = await indexSource(pdf, task);
  await assemblePages(pdf, [{ source, pageIndexes, includesDocumentData: true }], {
    catalogKeys: KEPT_CATALOG_KEYS,
    task,
  });
  removeMetadataThumbnails(pdf);
}

/** Resolving a destination ties it to its page, even if it gave only the page's number. */
async function resolveDestinations(pdf: PdfFile, task: Task): Promise<void> {
  const pages = pdf.getPages();
  const pageIndexes = new Map(pages.map(({ dict }, pageIndex) => [dict, pageIndex]));
  const destinations = await indexDestinations(pdf, pageIndexes, task);
  await indexOutline(pdf.catalog, destinations, task);
  destinations.resolve(getValue(pdf.catalog, 'OpenAction'));
  for (const { dict } of pages) {
    for (const link of listDicts(dict, 'Annots')) destinations.resolve(getLocalDestination(link));
    if (task.isCheckpointDue()) await task.checkpoint();
  }
}

async function reorderPages(pdf: PdfFile, pageIndexes: number[], task: Task): Promise<void> {
  await resolveDestinations(pdf, task);
  const labels = readPageLabels(pdf);
  const reorderedLabels = pageIndexes.map((pageIndex) => labels[pageIndex]);
  setEntries(pdf.catalog, { PageLabels: createPageLabelTree(pdf.context, reorderedLabels) });
  pdf.setPages(pageIndexes.map((pageIndex) => pdf.getPage(pageIndex)));
}

/**
 * Rotates and reorders the pages of `pdf`. A page that `placements` leaves out is deleted with
 * everything that only it uses.
 */
export async function organizePages(
  pdf: PdfFile,
  placements: readonly PagePlacement[],
  task: Task,
): Promise<void> {
  if (placements.length === 0) throw new AppError('noPagesLeft', 'placements is empty');
  const pageIndexes = placements.map((placement) => placement.sourceIndex);
  if (new Set(pageIndexes).size < pageIndexes.length) {
    throw new RangeError('placements has the same sourceIndex more than once');
  }

  for (const { sourceIndex, rotation } of placements) {
    if (rotation !== 0) rotatePage(pdf.getPage(sourceIndex), rotation);
  }
  if (pageIndexes.length < pdf.getPages().length) await keepPages(pdf, pageIndexes, task);
  else if (pageIndexes.some((pageIndex, index) => pageIndex !== index)) {
    await reorderPages(pdf, pageIndexes, task);
  }
}
