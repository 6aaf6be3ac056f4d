import { createTask } from '../../core/task';
import type { Ocr } from '../../services/ocr';
import { runEngineCall } from './ocrResult';

/** The name of each bundled language's data, which is a `@tesseract.js-data` package. */
export const TESSERACT_DATA_NAMES: Readonly<Record<string, string>> = {
  de: 'deu',
  en: 'eng',
  es: 'spa',
  fr: 'fra',
  it: 'ita',
  ja: 'jpn',
  nl: 'nld',
  pl: 'pol',
  pt: 'por',
  tr: 'tur',
  uk: 'ukr',
  'zh-Hans': 'chi_sim',
};

const VARIABLES = {
  // A single block: the pipeline has found the lines already.
  tessedit_pageseg_mode: '6',
  // It has also made all text dark on light, so a second, inverted pass would be wasted.
  tessedit_do_invert: '0',
  user_defined_dpi: '300',
  // The Chinese and Japanese data ask for models of vertical text, which are not bundled.
  tessedit_load_sublangs: '',
};

/** Tesseract4Android on the phone, and tesseract.js in the preview and under Node. */
export interface TesseractEngine {
  /** Resolves to hOCR. `variables` take effect when the languages are loaded. */
  recognize(
    imageBase64: string,
    dataNames: readonly string[],
    variables: Readonly<Record<string, string>>,
  ): Promise<string>;
  cancel(): void;
}

function getDataName(language: string): string {
  const dataName = TESSERACT_DATA_NAMES[language];
  if (!dataName) throw new RangeError(`language ${language} is not bundled`);
  return dataName;
}

export function createTesseractOcr(engine: TesseractEngine): Ocr {
  return {
    inputLayout: 'lines',
    listLanguages: async () => Object.keys(TESSERACT_DATA_NAMES),
    async recognize(pageImage, { languages, signal }) {
      const hocr = await runEngineCall(
        signal,
        () => engine.recognize(pageImage.base64, languages.map(getDataName), VARIABLES),
        () => engine.cancel(),
      );
      const { parseHocr } = await import('./hocr');
      return parseHocr(hocr, createTask({ signal }));
    },
  };
}
