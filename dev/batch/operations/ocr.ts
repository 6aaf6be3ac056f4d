import { TESSERACT_DATA_NAMES } from '../../../src/ocr/engines/tesseract';
import { resolveLanguages } from '../../../src/ocr/languages';
import { recognizeFile } from '../../node/recognizeFile';
import { createNodeOcr } from '../../node/ocr';
import type { BatchOperation } from '../types';

const ocr = createNodeOcr();

/** Converts `deu` to the languages that the app uses when German is chosen. */
function getLanguages(dataName: string): string[] {
  const supported = Object.keys(TESSERACT_DATA_NAMES);
  const language = supported.find((tag) => TESSERACT_DATA_NAMES[tag] === dataName);
  if (!language) {
    throw new RangeError(
      `language ${dataName} is not one of ${Object.values(TESSERACT_DATA_NAMES).join(', ')}`,
    );
  }
  return resolveLanguages(language, [], supported);
}

export const operation: BatchOperation = {
  async run({ openInput, inputPath, language, task }) {
    const pdf = await openInput();
    await recognizeFile(pdf, { uri: inputPath, ocr, languages: getLanguages(language) }, task);
    return pdf;
  },
  close: async () => ocr.close(),
};
