import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTesseractOcr } from '../../src/ocr/engines/tesseract';
import type { Ocr } from '../../src/services/ocr';
import { createTesseractJsEngine } from '../tesseractJsEngine';
import { copyLanguageData } from './languageData';

/** Android's engine, data and settings. The process cannot exit until `close` is called. */
export function createNodeOcr(): Ocr & { close(): void } {
  const langPath = mkdtempSync(path.join(tmpdir(), 'sheaf-languages-'));
  const engine = createTesseractJsEngine((dataNames) => {
    copyLanguageData(dataNames, langPath);
    return { langPath };
  });
  return {
    ...createTesseractOcr(engine),
    close() {
      engine.cancel();
      rmSync(langPath, { recursive: true, force: true });
    },
  };
}
