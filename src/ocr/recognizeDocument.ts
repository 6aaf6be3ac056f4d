import { normalizeRotation } from '../core/geometry';
import type { Task } from '../core/task';
import { setEntries } from '../pdf/objects';
import { getPageTransform } from '../pdf/pageTransform';
import type { PdfFile } from '../pdf/pdfFile';
import type { LayerWord } from '../pdf/text-layer/model';
import { removeInvisibleText } from '../pdf/text-layer/removeInvisibleText';
import { attachTextLayer, formatTextLayer } from '../pdf/text-layer/textLayer';
import type { Ocr } from '../services/ocr';
import type { RenderedDocument } from '../services/renderer';
import { type RecognizedPage, recognizePage } from './recognizePage';
import { openScan, type Scan } from './scan';

export interface RecognitionProgress {
  /** The page being read. */
  pageIndex: number;
  completedPageCount: number;
  /** The number of pages to read. */
  pageCount: number;
  wordCount: number;
}

export interface RecognitionRequest {
  ocr: Ocr;
  renderedDocument: RenderedDocument;
  pageIndexes: readonly number[];
  languages: readonly string[];
  /** Called at the start of each page. */
  onProgress?: (progress: RecognitionProgress) => void;
}

export interface RecognitionResult {
  /** The pages that have text. As JSON, their words take a fraction of the memory. */
  pages: (Omit<RecognizedPage, 'words'> & { wordsJson: string })[];
  /** 0 if no text was found, in which case there is nothing to save. */
  wordCount: number;
  uncertainWordCount: number;
  emptyPageCount: number;
  /** The pages whose text is not upright. */
  turnedPageCount: number;
}

function addPage(result: RecognitionResult, { words, ...page }: RecognizedPage): void {
  if (words.length === 0) {
    result.emptyPageCount += 1;
    return;
  }
  const roundNumber = (_key: string, value: unknown) =>
    typeof value === 'number' ? Math.round(100 * value) / 100 : value;
  result.pages.push({ ...page, wordsJson: JSON.stringify(words, roundNumber) });
  result.wordCount += words.length;
  result.uncertainWordCount += words.filter(({ isUncertain }) => isUncertain).length;
  result.turnedPageCount += page.uprightRotation === 0 ? 0 : 1;
}

/** Reads the pages one by one, and prepares the next while the engine works. Changes no file. */
export async function recognizePages(
  { pageIndexes, onProgress, ...request }: RecognitionRequest,
  task: Task,
): Promise<RecognitionResult> {
  const context = { ...request, signal: task.signal, checkpoint: () => task.checkpoint() };
  const result = {
    pages: [],
    wordCount: 0,
    uncertainWordCount: 0,
    emptyPageCount: 0,
    turnedPageCount: 0,
  };
  const pageCount = pageIndexes.length;
  const preparePage = (pageIndex: number) => openScan(context, { pageIndex, mode: 'normal' });
  let nextScan: Promise<Scan> | undefined;

  for (const [index, pageIndex] of pageIndexes.entries()) {
    onProgress?.({ pageIndex, completedPageCount: index, pageCount, wordCount: result.wordCount });
    task.reportProgress({
      fraction: index / pageCount,
      label: `Page ${index + 1} of ${pageCount}`,
    });
    const scan = await (nextScan ?? preparePage(pageIndex));
    nextScan = undefined;
    const prepareNextPage = () => {
      if (index + 1 === pageCount) return;
      nextScan ??= preparePage(pageIndexes[index + 1]!);
      // Its failure is reported when it is awaited, unless the current page fails first.
      nextScan.catch(() => {});
    };
    const page = await recognizePage(context, scan, prepareNextPage);
    await task.checkpoint();
    addPage(result, page);
    await task.checkpoint();
  }
  return result;
}

/** Replaces the invisible text of the pages in `result`. `pdf` is the file that was recognized. */
export async function applyRecognition(
  pdf: PdfFile,
  result: RecognitionResult,
  { shouldTurnUpright }: { shouldTurnUpright: boolean },
  task: Task,
): Promise<void> {
  for (const [index, { pageIndex, wordsJson, uprightRotation }] of result.pages.entries()) {
    const page = pdf.getPage(pageIndex);
    removeInvisibleText(page);
    const layer = formatTextLayer(page, JSON.parse(wordsJson) as LayerWord[]);
    await task.checkpoint();
    attachTextLayer(page, layer);
    if (shouldTurnUpright && uprightRotation !== 0) {
      setEntries(page.dict, {
        Rotate: normalizeRotation(getPageTransform(page).rotation + uprightRotation),
      });
    }
    task.reportProgress({ fraction: (index + 1) / result.pages.length });
    await task.checkpoint();
  }
}
