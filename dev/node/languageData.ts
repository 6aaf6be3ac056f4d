import { copyFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';

/** Gathers the files that Android bundles, because tesseract.js reads them from one directory. */
export function copyLanguageData(dataNames: readonly string[], outputDirectory: string): void {
  mkdirSync(outputDirectory, { recursive: true });
  for (const dataName of dataNames) {
    const fileName = `${dataName}.traineddata.gz`;
    const sourcePath = require.resolve(`@tesseract.js-data/${dataName}/4.0.0_best_int/${fileName}`);
    copyFileSync(sourcePath, path.join(outputDirectory, fileName));
  }
}
