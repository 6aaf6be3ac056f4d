import { mapQuad, normalizeRotation, rotatePoint, type Rotation } from '../core/geometry';
import { applyHomography } from '../core/quads';
import { groupWords, type LayerWord } from '../pdf/text-layer/model';
import type { Ocr, OcrOptions } from '../services/ocr';
import type { Mosaic, ScanLayout, ScanReference } from '../services/ocrImageCalls';
import type { RenderedDocument } from '../services/renderer';
import { dropNoise, restorePronouns } from './cleanLine';
import { arrangeStrips, arrangeWholeScan, locateWords, type ScanWord } from './mosaic';
import {
  findReadingDirection,
  hasLegibleWords,
  selectLongestLines,
  selectOrientationSample,
} from './orientation';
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

const FALLBACK_MODES = ['crosswise', 'blurred'] as const;
/** An illegible page is probably a picture, whose texture would take a long time to read. */
const MAX_ILLEGIBLE_LINE_COUNT = 40;
const MIN_ILLEGIBLE_LINE_CONFIDENCE = 0.65;
const MIN_LINE_CONFIDENCE = 0.3;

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
  { pageIndex, mode }: ScanReference,
  mosaics: Mosaic[],
  onRendered?: () => void,
): Promise<ScanWord[][]> {
  const images = await Promise.all(
    mosaics.map((mosaic) =>
      renderedDocument.call('renderMosaic', { pageIndex, mode, ...mosaic }, { signal }),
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
    isLegible: hasLegibleWords(words),
  };
}

/** Returns the first preparation of the scan that is legible, or else the normal one. */
async function findLegibleSample(
  context: RecognitionContext,
  scan: AnalyzedScan,
): Promise<ScanSample> {
  const sample = await sampleScan(context, scan);
  if (sample.isLegible || scan.layout.lines.length === 0) return sample;
  for (const mode of FALLBACK_MODES) {
    const otherSample = await sampleScan(
      context,
      await analyzeScan(context, { pageIndex: scan.pageIndex, mode }),
    );
    if (otherSample.isLegible) return otherSample;
  }
  return sample;
}

/** Returns the words in no particular order. */
async function readWords(
  context: RecognitionContext,
  { scan, direction, letterWidth, isLegible }: ScanSample,
  onRendered: () => void,
): Promise<ScanWord[]> {
  if (context.ocr.inputLayout === 'page') {
    const mosaic = arrangeWholeScan(scan.layout.size, direction);
    const words = (await readMosaics(context, scan, [mosaic], onRendered)).flat();
    // Such an engine has already told text from pictures.
    return groupWords(words, 'lineIndex').flatMap((line) => dropNoise(line, 0));
  }
  const isFlipped = direction === 180;
  const lines = isLegible
    ? scan.layout.lines
    : selectLongestLines(scan.layout.lines, MAX_ILLEGIBLE_LINE_COUNT);
  const strips = normalizeWidths(
    sortStrips(createStrips(lines, isFlipped), isFlipped),
    letterWidth,
  );
  const wordsByStrip = await readMosaics(
    context,
    scan,
    arrangeStrips(narrowProse(strips, letterWidth)),
    onRendered,
  );
  const readStrips = (others: Strip[]) => readMosaics(context, scan, arrangeStrips(others));
  const isEnglish = context.languages[0] === 'en';
  return (await rereadDoubtfulWords(strips, wordsByStrip, readStrips)).flatMap((line) =>
    dropNoise(
      isEnglish ? restorePronouns(line) : line,
      isLegible ? MIN_LINE_CONFIDENCE : MIN_ILLEGIBLE_LINE_CONFIDENCE,
    ),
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
  const sample = await findLegibleSample(context, scan);
  const words = createLayerWords(await readWords(context, sample, onRendererIdle), sample);
  return {
    pageIndex: scan.pageIndex,
    words,
    uprightRotation: normalizeRotation(-findReadingDirection(words)),
  };
}
