import { toByteArray } from 'base64-js';
import type { ImageLike, Worker, WorkerOptions } from 'tesseract.js';

import type { TesseractEngine } from '../src/ocr/engines/tesseract';

/** Stands in for Tesseract4Android. `cancel` also ends the worker, which restarts on demand. */
export function createTesseractJsEngine(
  getWorkerOptions: (dataNames: readonly string[]) => Partial<WorkerOptions>,
): TesseractEngine {
  let loaded: { languageKey: string; worker: Promise<Worker> } | undefined;

  async function startWorker(
    dataNames: readonly string[],
    variables: Record<string, string>,
  ): Promise<Worker> {
    const { createWorker, OEM } = await import('tesseract.js');
    // tesseract.js reports a failure to load a language only through `errorHandler`.
    return new Promise((resolve, reject) => {
      const options = { ...getWorkerOptions(dataNames), cacheMethod: 'none', errorHandler: reject };
      createWorker([...dataNames], OEM.LSTM_ONLY, options, variables).then(resolve, reject);
    });
  }

  function cancel() {
    loaded?.worker.then((worker) => worker.terminate()).catch(() => {});
    loaded = undefined;
  }

  return {
    async recognize(imageBase64, dataNames, variables) {
      const languageKey = dataNames.join('+');
      if (loaded?.languageKey !== languageKey) {
        cancel();
        loaded = { languageKey, worker: startWorker(dataNames, variables) };
      }
      const worker = await loaded.worker;
      const image = toByteArray(imageBase64) as ImageLike;
      const { data } = await worker.recognize(image, {}, { text: false, hocr: true });
      return data.hocr ?? '';
    },
    cancel,
  };
}
