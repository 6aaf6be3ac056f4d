import type { Task } from '../core/task';
import type { Ocr, OcrOptions } from '../services/ocr';
import type { Mosaic, ScanLayout, ScanReference } from '../services/ocrImageCalls';
import type { RenderedDocument } from '../services/renderer';
import { locateWords, type ScanWord } from './mosaic';

export interface RecognitionContext extends OcrOptions {
  ocr: Ocr;
  renderedDocument: RenderedDocument;
  checkpoint: Task['checkpoint'];
}

/** A page that the renderer has prepared. */
export interface Scan extends ScanReference {
  layout: ScanLayout;
  /** Returns the words of each tile. `onRendered` runs when only the engine's work remains. */
  readMosaics(mosaics: Mosaic[], onRendered?: () => void): Promise<ScanWord[][]>;
}

export async function openScan(
  { ocr, renderedDocument, languages, signal, checkpoint }: RecognitionContext,
  reference: ScanReference,
): Promise<Scan> {
  const renderMosaic = (mosaic: Mosaic) =>
    renderedDocument.call('renderMosaic', { ...reference, ...mosaic }, { signal });
  return {
    ...reference,
    layout: await renderedDocument.call('analyzeScan', reference, { signal }),
    async readMosaics(mosaics, onRendered) {
      const images = await Promise.all(mosaics.map(renderMosaic));
      onRendered?.();
      const wordsByTile: ScanWord[][] = [];
      for (const [index, image] of images.entries()) {
        const { words } = await ocr.recognize(image, { languages, signal });
        await checkpoint();
        wordsByTile.push(...locateWords(mosaics[index]!, words));
        await checkpoint();
      }
      return wordsByTile;
    },
  };
}
