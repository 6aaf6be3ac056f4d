import {
  colorString,
  colorToComponents,
  PDFDict,
  PDFHexString,
  type PDFObject,
  PDFRef,
  PDFString,
} from '@cantoo/pdf-lib';

import { getBoundingRect, mapQuad, type Quad } from '../../core/geometry';
import { convertRectToArray, createFormEntries } from '../formXObject';
import { formatOperands } from '../numberFormat';
import { getArray, getDict, setEntries } from '../objects';
import { getPageTransform } from '../pageTransform';
import type { PdfFile, PdfPage } from '../pdfFile';
import { applyHighlightEdits, type HighlightEdit } from './highlightEdits';
import { HIGHLIGHT_OPACITY, type PageHighlight, TEXT_KEY } from './model';
import { findHighlightAnnotations, readUserSpaceQuads } from './readHighlights';

const PRINT_FLAG = 4;

function formatPath(quad: Quad): string {
  const segments = quad.map(({ x, y }, index) => `${formatOperands([x, y])} ${index ? 'l' : 'm'}`);
  return `${segments.join(' ')} h`;
}

/** Sets the colour, and the /Rect and appearance stream that follow from the quads. */
function paintAnnotation(annotation: PDFDict, colour: string): void {
  const { context } = annotation;
  const quads = readUserSpaceQuads(annotation);
  const bounds = getBoundingRect(quads.flat());
  const rgb = colorToComponents(colorString(colour).rgb);
  // One fill for all of the quads, so that overlapping lines are not painted twice.
  const content = `/Highlight gs ${formatOperands(rgb)} rg\n${quads.map(formatPath).join('\n')}\nf`;
  const appearance = context.stream(content, {
    ...createFormEntries(bounds),
    Resources: { ExtGState: { Highlight: { BM: 'Multiply', ca: HIGHLIGHT_OPACITY } } },
  });
  setEntries(annotation, {
    Rect: convertRectToArray(bounds),
    C: rgb,
    CA: HIGHLIGHT_OPACITY,
    AP: { N: context.register(appearance) },
    M: PDFString.fromDate(new Date()),
  });
}

function createAnnotation(page: PdfPage, { quads, text, colour }: PageHighlight): PDFRef {
  const { context } = page.dict;
  const { toUserSpace } = getPageTransform(page);
  const quadPoints = quads
    .map((quad) => mapQuad(quad, toUserSpace))
    .flatMap(([topLeft, topRight, bottomRight, bottomLeft]) => [
      topLeft,
      topRight,
      bottomLeft,
      bottomRight,
    ])
    .flatMap(({ x, y }) => [x, y].map((value) => Number(value.toFixed(2))));
  const annotation = context.obj({
    Type: 'Annot',
    Subtype: 'Highlight',
    F: PRINT_FLAG,
    P: page.ref,
    QuadPoints: quadPoints,
    [TEXT_KEY]: PDFHexString.fromText(text),
  });
  paintAnnotation(annotation, colour);
  return context.register(annotation);
}

/** True for a removed annotation, its pop-up and the replies to it, however deeply nested. */
function dependsOn(annotation: PDFObject | undefined, removed: ReadonlySet<PDFDict>): boolean {
  const visited = new Set<PDFDict>();
  let current = annotation instanceof PDFDict ? annotation : undefined;
  while (current && !visited.has(current)) {
    if (removed.has(current)) return true;
    visited.add(current);
    current = getDict(current, 'IRT') ?? getDict(current, 'Parent');
  }
  return false;
}

function writePageEdits(pdf: PdfFile, pageIndex: number, edits: readonly HighlightEdit[]): void {
  const page = pdf.getPage(pageIndex);
  const saved = findHighlightAnnotations(page, pageIndex);
  const edited = applyHighlightEdits(
    saved.map(({ highlight }) => highlight),
    edits,
  );
  const unsaved = new Map(edited.map((highlight) => [highlight.id, highlight]));

  const removed = new Set<PDFDict>();
  for (const { annotation, highlight } of saved) {
    const colour = unsaved.get(highlight.id)?.colour;
    if (colour === undefined) removed.add(annotation);
    else if (colour !== highlight.colour) paintAnnotation(annotation, colour);
    unsaved.delete(highlight.id);
  }
  const added = [...unsaved.values()];
  if (removed.size === 0 && added.length === 0) return;

  const entries = getArray(page.dict, 'Annots')?.asArray() ?? [];
  const removedEntries = entries.filter((entry) => dependsOn(pdf.context.lookup(entry), removed));
  for (const entry of removedEntries) {
    if (entry instanceof PDFRef) pdf.deleteObject(entry);
  }
  // A new array, because pages can share one.
  setEntries(page.dict, {
    Annots: [
      ...entries.filter((entry) => !removedEntries.includes(entry)),
      ...added.map((highlight) => createAnnotation(page, highlight)),
    ],
  });
}

/** Adds, recolours and removes Highlight annotations. Other annotations are left as they are. */
export function writeHighlightEdits(pdf: PdfFile, edits: readonly HighlightEdit[]): void {
  const editsByPage = new Map<number, HighlightEdit[]>();
  for (const edit of edits) {
    const { pageIndex } = edit.highlight;
    editsByPage.set(pageIndex, [...(editsByPage.get(pageIndex) ?? []), edit]);
  }
  editsByPage.forEach((pageEdits, pageIndex) => writePageEdits(pdf, pageIndex, pageEdits));
}
