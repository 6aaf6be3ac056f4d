import {
  colorString,
  colorToComponents,
  PDFDict,
  PDFHexString,
  type PDFContext,
  type PDFObject,
  PDFRef,
  PDFString,
} from '@cantoo/pdf-lib';

import { getBoundingRect, mapQuad, type Point, type Quad } from '../../core/geometry';
import { createTask } from '../../core/task';
import { createFormEntries } from '../formXObject';
import { appendToGroup } from '../groups';
import { formatOperands } from '../numberFormat';
import { type Entries, getArray, getDict, setEntries, toName } from '../objects';
import { getPageTransform } from '../pageTransform';
import type { PdfFile, PdfPage } from '../pdfFile';
import { runStepsInTask, type Steps } from '../steps';
import { applyHighlightEdits, type HighlightEdit } from './highlightEdits';
import { HIGHLIGHT_OPACITY, type PageHighlight, TEXT_KEY } from './model';
import { findHighlightAnnotations, readUserSpaceQuads } from './readHighlights';

const PRINT_FLAG = 4;

function formatPath(quad: Quad): string {
  const segments = quad.map(({ x, y }, index) => `${formatOperands([x, y])} ${index ? 'l' : 'm'}`);
  return `${segments.join(' ')} h`;
}

/** Returns the entries that follow from a highlight's colour and its quads, in user space. */
type Painter = (quads: Quad[], colour: string) => Entries;

/** The highlights of one painter share what they have in common. */
function createPainter(context: PDFContext): Painter {
  const resourcesRef = context.register(
    context.obj({ ExtGState: { Highlight: { BM: 'Multiply', ca: HIGHLIGHT_OPACITY } } }),
  );
  const opacity = context.obj(HIGHLIGHT_OPACITY);
  const modificationDate = PDFString.fromDate(new Date());
  const paintsByColour = new Map<string, { components: PDFObject; operators: string }>();

  function createPaint(colour: string) {
    const rgb = colorToComponents(colorString(colour).rgb);
    return { components: context.obj(rgb), operators: `/Highlight gs ${formatOperands(rgb)} rg` };
  }

  return (quads, colour) => {
    const paint = paintsByColour.get(colour) ?? createPaint(colour);
    paintsByColour.set(colour, paint);
    const formEntries = createFormEntries(getBoundingRect(quads.flat()));
    const bounds = context.obj(formEntries.BBox);
    // One fill for all of the quads, so that overlapping lines are not painted twice.
    const content = `${paint.operators}\n${quads.map(formatPath).join('\n')}\nf`;
    const appearance = context.stream(content, {
      ...formEntries,
      BBox: bounds,
      Resources: resourcesRef,
    });
    return {
      Rect: bounds,
      C: paint.components,
      CA: opacity,
      AP: { N: context.register(appearance) },
      M: modificationDate,
    };
  };
}

function roundPoint({ x, y }: Point): Point {
  return { x: Math.round(x * 100) / 100, y: Math.round(y * 100) / 100 };
}

function createAnnotation(page: PdfPage, highlight: PageHighlight, paint: Painter): PDFRef {
  const { context } = page.dict;
  const { toUserSpace } = getPageTransform(page);
  const quads = highlight.quads.map((quad) =>
    mapQuad(quad, (point) => roundPoint(toUserSpace(point))),
  );
  const quadPoints = quads
    .flatMap(([topLeft, topRight, bottomRight, bottomLeft]) => [
      topLeft,
      topRight,
      bottomLeft,
      bottomRight,
    ])
    .flatMap(({ x, y }) => [x, y]);
  const annotation = context.obj({
    Type: 'Annot',
    Subtype: 'Highlight',
    F: PRINT_FLAG,
    P: page.ref,
    QuadPoints: quadPoints,
    [TEXT_KEY]: PDFHexString.fromText(highlight.text),
    ...paint(quads, highlight.colour),
  });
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

function* writePageEdits(
  pdf: PdfFile,
  pageIndex: number,
  edits: readonly HighlightEdit[],
  paint: Painter,
): Steps {
  const page = pdf.getPage(pageIndex);
  const saved = yield* findHighlightAnnotations(page, pageIndex);
  const edited = applyHighlightEdits(
    saved.map(({ highlight }) => highlight),
    edits,
  );
  const unsaved = new Map(edited.map((highlight) => [highlight.id, highlight]));

  const removed = new Set<PDFDict>();
  for (const { annotation, highlight } of saved) {
    const colour = unsaved.get(highlight.id)?.colour;
    if (colour === undefined) removed.add(annotation);
    else if (colour !== highlight.colour) {
      setEntries(annotation, paint(readUserSpaceQuads(annotation), colour));
    }
    unsaved.delete(highlight.id);
    yield;
  }
  if (removed.size === 0 && unsaved.size === 0) return;

  const entries = getArray(page.dict, 'Annots')?.asArray() ?? [];
  const removedEntries = new Set(
    entries.filter((entry) => dependsOn(pdf.context.lookup(entry), removed)),
  );
  for (const entry of removedEntries) {
    if (entry instanceof PDFRef) pdf.deleteObject(entry);
  }
  // A new array, because pages can share one.
  const annotations = pdf.context.obj(entries.filter((entry) => !removedEntries.has(entry)));
  page.dict.set(toName('Annots'), annotations);
  for (const highlight of unsaved.values()) {
    annotations.push(createAnnotation(page, highlight, paint));
    yield;
  }
}

function* writeEdits(pdf: PdfFile, edits: readonly HighlightEdit[]): Steps {
  const paint = createPainter(pdf.context);
  const editsByPage = new Map<number, HighlightEdit[]>();
  for (const edit of edits) appendToGroup(editsByPage, edit.highlight.pageIndex, edit);
  for (const [pageIndex, pageEdits] of editsByPage) {
    yield* writePageEdits(pdf, pageIndex, pageEdits, paint);
  }
}

/** Adds, recolours and removes Highlight annotations. Other annotations are left as they are. */
export function writeHighlightEdits(
  pdf: PdfFile,
  edits: readonly HighlightEdit[],
  task = createTask(),
): Promise<void> {
  return runStepsInTask(writeEdits(pdf, edits), task);
}
