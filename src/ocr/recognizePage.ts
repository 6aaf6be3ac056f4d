import {
  convertToRadians,
  mapQuad,
  normalizeRotation,
  rotatePoint,
  type Rotation,
} from '../core/geometry';
import { applyHomography } from '../core/quads';
import { groupWords, type LayerWord } from '../pdf/text-layer/model';
import { dropNoise, restorePronouns } from './cleanLine';
import { arrangeStrips, arrangeWholeScan, type ScanWord } from './mosaic';
import {
  findLegibleSample,
  findReadingDirection,
  hasLegibleWords,
  type ScanSample,
  selectLongestLines,
} from './orientation';
import { splitParagraphs } from './paragraphs';
import { orderWords } from './readingOrder';
import { rereadDoubtfulWords } from './rereading';
import type { RecognitionContext, Scan } from './scan';
import { correctHeights, createStrips, normalizeWidths, shrinkProse, sortStrips } from './strips';

const MIN_LINE_CONFIDENCE = 0.3;
/** An illegible page is probably a picture, whose texture would take a long time to read. */
const MAX_ILLEGIBLE_LINE_COUNT = 40;
const MIN_ILLEGIBLE_LINE_CONFIDENCE = 0.65;

export interface RecognizedPage {
  pageIndex: number;
  /** In the displayed coordinates that the page has before it is turned. */
  words: LayerWord[];
  /** The clockwise turn that makes the page's text upright. */
  uprightRotation: Rotation;
}

async function readWholeScan(
  { scan, direction }: ScanSample,
  onRendered: () => void,
): Promise<ScanWord[]> {
  const mosaic = arrangeWholeScan(scan.layout.size, direction);
  const words = (await scan.readMosaics([mosaic], onRendered)).flat();
  // An engine that finds text by itself has already told it from pictures.
  return groupWords(words, 'lineIndex').flatMap((line) => dropNoise(line, 0));
}

async function readLineByLine(
  { scan, direction, letterWidth, isLegible }: ScanSample,
  languages: readonly string[],
  onRendered: () => void,
): Promise<ScanWord[]> {
  const { lines } = scan.layout;
  const selectedLines = isLegible ? lines : selectLongestLines(lines, MAX_ILLEGIBLE_LINE_COUNT);
  const isFlipped = direction === 180;
  const sortedStrips = sortStrips(createStrips(selectedLines, isFlipped), isFlipped);
  const strips = normalizeWidths(sortedStrips, letterWidth);

  const mosaics = arrangeStrips(shrinkProse(strips, letterWidth));
  const firstReading = await scan.readMosaics(mosaics, onRendered);
  const wordsByStrip = await rereadDoubtfulWords(strips, firstReading, (passages) =>
    scan.readMosaics(arrangeStrips(passages)),
  );

  const minConfidence = isLegible ? MIN_LINE_CONFIDENCE : MIN_ILLEGIBLE_LINE_CONFIDENCE;
  return strips.flatMap((strip, index) => {
    const words = correctHeights(strip, wordsByStrip[index] ?? []);
    return dropNoise(languages[0] === 'en' ? restorePronouns(words) : words, minConfidence);
  });
}

/** Puts the words in reading order and in displayed coordinates. */
async function createLayerWords(
  { checkpoint }: RecognitionContext,
  scanWords: ScanWord[],
  { scan, direction }: ScanSample,
): Promise<LayerWord[]> {
  const angle = convertToRadians(direction);
  const uprightWords = scanWords.map((word) => ({
    ...word,
    quad: mapQuad(word.quad, (point) => rotatePoint(point, -angle)),
  }));
  await checkpoint();
  const orderedLines = orderWords(uprightWords);
  await checkpoint();
  const lines = splitParagraphs(orderedLines).flatMap((paragraph, paragraphIndex) =>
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
  scan: Scan,
  onRendererIdle: () => void,
): Promise<RecognizedPage> {
  const sample = await findLegibleSample(context, scan);
  const scanWords =
    context.ocr.inputLayout === 'page'
      ? await readWholeScan(sample, onRendererIdle)
      : await readLineByLine(sample, context.languages, onRendererIdle);
  await context.checkpoint();
  const words = await createLayerWords(context, scanWords, sample);
  await context.checkpoint();
  // A stray mark on a photo is no reason to turn it.
  const direction = hasLegibleWords(words) ? findReadingDirection(words) : 0;
  return { pageIndex: scan.pageIndex, words, uprightRotation: normalizeRotation(-direction) };
}
