import { mapQuad, normalizeRotation, type Rotation, rotatePoint } from '../core/geometry';
import { type LayerWord } from '../pdf/text-layer/model';
import type { Ocr, OcrOptions } from '../services/ocr';
import type { Mosaic, ScanLayout, ScanReference } from '../services/ocrImageCalls';
import type { RenderedDocument } from '../services/renderer';
import {
  arrangeStrips,
  arrangeWholeScan,
  createStrip,
  flipLine,
  locateWords,
  type ScanWord,
  type Strip,
} from './mosaic';
import { dropNoise } from './noise';
import { findReadingDirection, selectOrientationSample } from './orientation';
import { splitParagraphs } from './paragraphs';
import { applyHomography, getQuadCenter } from '../core/quads';
import { orderWords } from './readingOrder';

export interface RecognitionContext extends OcrOptions {
  ocr: Ocr;
  renderedDocument: RenderedDocument;
}

export interface AnalyzedScan extends ScanReference {
  layout: ScanLayout;
}

export interface RecognizedPage {
  pageIndex: number;
  /** In the displayed coordinates that the page has before it is turned. */
  words: LayerWord[];
  /** The clockwise turn that makes the page's text upright. */
  uprightRotation: Rotation;
}

export async function analyzeScan(
  { renderedDocument, signal }: RecognitionContext,
  reference: ScanReference,
): Promise<AnalyzedScan> {
  return {
    ...reference,
    layout: await renderedDocument.call('analyzeScan', reference, { signal }),
  };
}

function createReader(context: RecognitionContext, { pageIndex, isCrosswise }: ScanReference) {
  const { ocr, renderedDocument, languages, signal } = context;
  /** Returns the words of each tile. `onRendered` runs when the renderer is no longer needed. */
  return async (mosaics: Mosaic[], onRendered?: () => void): Promise<ScanWord[][]> => {
    const images = await Promise.all(
      mosaics.map((mosaic) =>
        renderedDocument.call('renderMosaic', { pageIndex, isCrosswise, ...mosaic }, { signal }),
      ),
    );
    onRendered?.();
    const wordsByTile: ScanWord[][] = [];
    for (const [index, image] of images.entries()) {
      const { words } = await ocr.recognize(image, { languages, signal });
      wordsByTile.push(...locateWords(mosaics[index]!, words));
    }
    return wordsByTile;
  };
}

export async function recognizePage(
  context: RecognitionContext,
  scan: AnalyzedScan,
  onRendererIdle: () => void,
): Promise<RecognizedPage> {
  const { layout } = scan;
  const read = createReader(context, scan);
  const readStrips = (strips: Strip[], onRendered?: () => void) =>
    read(arrangeStrips(strips), onRendered);
  const sample = await readStrips(selectOrientationSample(layout.lines).map(createStrip));
  const direction = findReadingDirection(sample.flat());

  let lines: ScanWord[][];
  if (context.ocr.inputLayout === 'page') {
    lines = await read([arrangeWholeScan(layout.size, direction)], onRendererIdle);
  } else {
    const scanLines = [...layout.lines].sort(
      (a, b) => getQuadCenter(a.quad).y - getQuadCenter(b.quad).y,
    );
    const upright = direction === 180 ? scanLines.map(flipLine).reverse() : scanLines;
    lines = await readStrips(upright.map(createStrip), onRendererIdle);
  }
  const scanWords = lines.flatMap(dropNoise);
  const angle = (-direction * Math.PI) / 180;
  const upright = scanWords.map((word) => ({
    ...word,
    quad: mapQuad(word.quad, (point) => rotatePoint(point, angle)),
  }));
  let lineIndex = -1;
  const words = splitParagraphs(orderWords(upright)).flatMap((paragraph, paragraphIndex) =>
    paragraph.flatMap((line) => {
      lineIndex += 1;
      return line.words.map((word) => ({
        ...word,
        quad: mapQuad(word.quad, (point) =>
          applyHomography(layout.toDisplayed, rotatePoint(point, -angle)),
        ),
        isCorrected: false,
        lineIndex,
        paragraphIndex,
      }));
    }),
  );
  return {
    pageIndex: scan.pageIndex,
    words,
    uprightRotation: normalizeRotation(-findReadingDirection(words)),
  };
}
