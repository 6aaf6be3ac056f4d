import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { createDeviceOcr } from './ocr';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const IMAGE = { base64: 'cG5n', format: 'png', widthPx: 100, heightPx: 100 };
const CORNERS = [0.1, 0.9, 0.6, 0.9, 0.6, 0.7, 0.1, 0.7];

const PLATFORM = {
  ios: {
    moduleName: 'VisionOcr',
    output: [{ confidence: 1, corners: CORNERS, words: [{ text: 'Miete', corners: CORNERS }] }],
    expectedLanguages: ['de-DE', 'en-US'],
  },
  android: {
    moduleName: 'TesseractOcr',
    output: `<span class='ocr_line' title='bbox 10 10 60 30'>
      <span class='ocrx_word' title='bbox 10 10 60 30; x_wconf 96'>Miete</span></span>`,
    expectedLanguages: ['deu', 'eng'],
  },
}[Platform.OS];

function setUpOcr(recognize) {
  const engine = {
    listLocales: async () => ['en-US', 'de-DE', 'zh-Hans'],
    recognize: jest.fn(recognize),
    cancel: jest.fn(),
  };
  requireNativeModule.mockImplementation((name) => ({ [PLATFORM.moduleName]: engine })[name]);
  const ocr = createDeviceOcr();
  const controller = new AbortController();
  const startRecognition = () =>
    ocr.recognize(IMAGE, { languages: ['de', 'en'], signal: controller.signal });
  return { engine, ocr, controller, startRecognition };
}

test('languages are listed without regions', async () => {
  expect(await setUpOcr().ocr.listLanguages()).toEqual(
    expect.arrayContaining(['de', 'en', 'zh-Hans']),
  );
});

test('the engine gets the image and its own names for the languages, the main one first', async () => {
  const { engine, startRecognition } = setUpOcr(async () => PLATFORM.output);

  expect((await startRecognition()).text).toBe('Miete');
  expect(engine.recognize.mock.calls[0].slice(0, 2)).toEqual([
    IMAGE.base64,
    PLATFORM.expectedLanguages,
  ]);
});

test('a native failure is reported as recognitionFailed', async () => {
  const { startRecognition } = setUpOcr(() => Promise.reject(new Error('native failure')));

  await expect(startRecognition()).rejects.toMatchObject({ code: 'recognitionFailed' });
});

test('Cancel stops the engine and does not wait for it', async () => {
  const { engine, controller, startRecognition } = setUpOcr(
    () => new Promise(() => controller.abort()),
  );

  await expect(startRecognition()).rejects.toMatchObject({ code: 'cancelled' });
  expect(engine.cancel).toHaveBeenCalledTimes(1);
});
