import { mapQuad, normalizeRotation, rotatePoint, type Rotation } from '../core/geometry';
import { applyHomography } from '../core/quads';
import { groupWords, type LayerWord } from '../pdf/text-layer/model';
import type { Ocr, OcrOptions } from '../services/ocr';
import type { Mosaic, ScanLayout, ScanReference } from '../services/ocrImageCalls';
import type { RenderedDocument } from '../services/renderer';
import { cleanLine } from './cleanLine';
import { arrangeStrips, arrangeWholeScan, locateWords, type ScanWord } from './mosaic';
import { findReadingDirection, isLegible, selectOrientationSample } from './orientation';
import { splitParagraphs } from './paragraphs';
import { orderWords } from './readingOrder';
import { rereadDoubtfulWords } from './rereading';
import {
  createStrips,
  measureLetterWidth,
  narrowProse,
  normalizeWidths,
  sortStrips,
  type Strip,
} from './strips';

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

/** What a few words of a scan show about the rest. */
interface ScanSample {
  scan: AnalyzedScan;
  /** The reading direction on the prepared scan. */
  direction: Rotation;
  letterWidth: number | null;
  isLegible: boolean;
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

/** Returns the words of each tile. `onRendered` runs when only the engine's work remains. */
async function readMosaics(
  { ocr, renderedDocument, languages, signal }: RecognitionContext,
  { pageIndex, isCrosswise }: ScanReference,
  mosaics: Mosaic[],
  onRendered?: () => void,
): Promise<ScanWord[][]> {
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
}

async function sampleScan(context: RecognitionContext, scan: AnalyzedScan): Promise<ScanSample> {
  const strips = selectOrientationSample(scan.layout.lines);
  const wordsByStrip = await readMosaics(context, scan, arrangeStrips(strips));
  const words = wordsByStrip.flat();
  return {
    scan,
    direction: findReadingDirection(words),
    letterWidth: measureLetterWidth(strips, wordsByStrip),
    isLegible: isLegible(words),
  };
}

/** The columns of a grid of figures can look more like lines than its rows do. */
async function findOrientation(
  context: RecognitionContext,
  scan: AnalyzedScan,
): Promise<ScanSample> {
  const sample = await sampleScan(context, scan);
  if (sample.isLegible || scan.layout.lines.length === 0) return sample;
  const crosswiseScan = await analyzeScan(context, {
    pageIndex: scan.pageIndex,
    isCrosswise: true,
  });
  const crosswiseSample = await sampleScan(context, crosswiseScan);
  return crosswiseSample.isLegible ? crosswiseSample : sample;
}

/** Returns the words of each line, in no particular order. */
async function readLines(
  context: RecognitionContext,
  { scan, direction, letterWidth }: ScanSample,
  onRendered: () => void,
): Promise<ScanWord[][]> {
  if (context.ocr.inputLayout === 'page') {
    const mosaic = arrangeWholeScan(scan.layout.size, direction);
    return groupWords((await readMosaics(context, scan, [mosaic], onRendered)).flat(), 'lineIndex');
  }
  const isFlipped = direction === 180;
  const strips = normalizeWidths(
    sortStrips(createStrips(scan.layout.lines, isFlipped), isFlipped),
    letterWidth,
  );
  const wordsByStrip = await readMosaics(
    context,
    scan,
    arrangeStrips(narrowProse(strips, letterWidth)),
    onRendered,
  );
  return rereadDoubtfulWords(strips, wordsByStrip, (others: Strip[]) =>
    readMosaics(context, scan, arrangeStrips(others)),
  );
}

/** Puts the words in reading order and in displayed coordinates. */
function createLayerWords(scanWords: ScanWord[], { scan, direction }: ScanSample): LayerWord[] {
  const angle = (direction * Math.PI) / 180;
  const uprightWords = scanWords.map((word) => ({
    ...word,
    quad: mapQuad(word.quad, (point) => rotatePoint(point, -angle)),
  }));
  const lines = splitParagraphs(orderWords(uprightWords)).flatMap((paragraph, paragraphIndex) =>
    paragraph.map(({ words }) => ({ words, paragraphIndex })),
  );
  return lines.flatMap(({ words, paragraphIndex }, lineIndex) =>
    words.map((word) => ({
      ...word,
      quad: mapQuad(word.quad, (point) =>
        applyHomography(scan.layout.toDisplayed, rotatePoint(point, angle)),
      ),
      isCorrected: false,
      lineIndex,
      paragraphIndex,
    })),
  );
}

/** `onRendererIdle` is called when the engine starts on the bulk of the page. */
export async function recognizePage(
  context: RecognitionContext,
  scan: AnalyzedScan,
  onRendererIdle: () => void,
): Promise<RecognizedPage> {
  const sample = await findOrientation(context, scan);
  const lines = await readLines(context, sample, onRendererIdle);
  const words = createLayerWords(
    lines.flatMap((line) => cleanLine(line, context.languages)),
    sample,
  );
  return {
    pageIndex: scan.pageIndex,
    words,
    uprightRotation: normalizeRotation(-findReadingDirection(words)),
  };
}
