import { PDFDict } from '@cantoo/pdf-lib';

import { clamp, mapQuad, type Quad } from '../../core/geometry';
import { createTask, type Task } from '../../core/task';
import { getArray, getName, getNumber, getNumbers, getText } from '../objects';
import { getPageTransform } from '../pageTransform';
import type { PdfFile, PdfPage } from '../pdfFile';
import { runStepsInTask, type Steps } from '../steps';
import { type PageHighlight, TEXT_KEY } from './model';

const HIDDEN_FLAG = 2;
const DEFAULT_RGB = [1, 1, 0];

/** /QuadPoints lists top left, top right, bottom left, bottom right. Defaults to /Rect. */
export function readUserSpaceQuads(annotation: PDFDict): Quad[] {
  const [left = 0, bottom = 0, right = 0, top = 0] = getNumbers(annotation, 'Rect') ?? [];
  const quadPoints = getNumbers(annotation, 'QuadPoints') ?? [];
  const numbers =
    quadPoints.length >= 8 ? quadPoints : [left, top, right, top, left, bottom, right, bottom];
  const getPoint = (index: number) => ({ x: numbers[index] ?? 0, y: numbers[index + 1] ?? 0 });
  return Array.from({ length: Math.floor(numbers.length / 8) }, (_, quadIndex) => {
    const start = quadIndex * 8;
    const [first, second] = [getPoint(start), getPoint(start + 2)];
    const [third, fourth] = [getPoint(start + 4), getPoint(start + 6)];
    // Some writers follow the specification's text instead: counterclockwise from bottom left.
    const isCounterclockwise =
      (second.x - first.x) * (fourth.x - third.x) + (second.y - first.y) * (fourth.y - third.y) < 0;
    return isCounterclockwise ? [fourth, third, second, first] : [first, second, fourth, third];
  });
}

function convertToRgb(components: number[]): number[] {
  if (components.length === 1) return [...components, ...components, ...components];
  if (components.length === 3) return components;
  const [, , , black] = components;
  if (black === undefined) return DEFAULT_RGB;
  return components.slice(0, 3).map((ink) => 1 - ink - black);
}

function readColor(annotation: PDFDict): string {
  const digits = convertToRgb(getNumbers(annotation, 'C') ?? []).map((component) =>
    Math.round(clamp(component, 0, 1) * 255)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${digits.join('').toUpperCase()}`;
}

interface HighlightAnnotation {
  annotation: PDFDict;
  highlight: PageHighlight;
}

/** Returns the page's visible Highlight annotations, each with its dictionary. */
export function* findHighlightAnnotations(
  page: PdfPage,
  pageIndex: number,
): Steps<HighlightAnnotation[]> {
  const found: HighlightAnnotation[] = [];
  for (const [annotationIndex, item] of getArray(page.dict, 'Annots')?.asArray().entries() ?? []) {
    yield;
    const annotation = page.dict.context.lookup(item);
    if (!(annotation instanceof PDFDict) || getName(annotation, 'Subtype') !== 'Highlight')
      continue;
    if ((getNumber(annotation, 'F') ?? 0) & HIDDEN_FLAG) continue;
    const { toDisplayed } = getPageTransform(page);
    const highlight: PageHighlight = {
      id: `${pageIndex}:${annotationIndex}:${getNumbers(annotation, 'Rect')?.map(Math.round)}`,
      pageIndex,
      quads: readUserSpaceQuads(annotation).map((quad) => mapQuad(quad, toDisplayed)),
      text: getText(annotation, TEXT_KEY) ?? getText(annotation, 'Contents') ?? '',
      colour: readColor(annotation),
    };
    found.push({ annotation, highlight });
  }
  return found;
}

function* collectHighlights(pdf: PdfFile): Steps<PageHighlight[]> {
  const highlights: PageHighlight[] = [];
  for (const [pageIndex, page] of pdf.getPages().entries()) {
    for (const { highlight } of yield* findHighlightAnnotations(page, pageIndex)) {
      highlights.push(highlight);
    }
  }
  return highlights;
}

export function readPageHighlights(pdf: PdfFile, task: Task): Promise<PageHighlight[]> {
  return runStepsInTask(collectHighlights(pdf), task);
}

/** Returns the highlights in the index's form, in which a quad is eight numbers. */
export async function readHighlights(pdf: PdfFile, task = createTask()) {
  const highlights = await readPageHighlights(pdf, task);
  return highlights.map(({ pageIndex, quads, text, colour }) => ({
    pageIndex,
    quads: quads.map((quad) => quad.flatMap(({ x, y }) => [x, y])),
    text,
    colour,
  }));
}
