import { createTesseractOcr } from '../../src/ocr/engines/tesseract';
import type { Ocr } from '../../src/services/ocr';
import { createFakeOcr, isOcrScenario } from '../fakes/ocr';
import { createTesseractJsEngine } from '../tesseractJsEngine';

/** Filled by `dev/scripts/copyOcrAssets.ts`. */
const ASSET_PATH = '/generated/tesseract';

/** Android's engine, data and settings, unless `scenario` names a fake. */
export function createPreviewOcr(scenario: string | null): Ocr {
  if (isOcrScenario(scenario)) return createFakeOcr(scenario);
  return createTesseractOcr(
    createTesseractJsEngine(() => ({
      workerPath: `${ASSET_PATH}/worker.min.js`,
      corePath: `${ASSET_PATH}/tesseract-core-simd-lstm.wasm.js`,
      langPath: ASSET_PATH,
    })),
  );
}
