import { copyFileSync } from 'node:fs';
import path from 'node:path';

import { TESSERACT_DATA_NAMES } from '../../src/ocr/engines/tesseract';
import { copyLanguageData } from '../node/languageData';

const OUTPUT_DIRECTORY = path.join(__dirname, '../public/generated/tesseract');
const ENGINE_FILES = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
];

copyLanguageData(Object.values(TESSERACT_DATA_NAMES), OUTPUT_DIRECTORY);
for (const file of ENGINE_FILES) {
  copyFileSync(require.resolve(file), path.join(OUTPUT_DIRECTORY, path.basename(file)));
}
