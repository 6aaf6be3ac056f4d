import { dependencies } from '../../package.json';
import { TESSERACT_DATA_NAMES } from './engines/tesseract';
import { convertLocaleToLanguage, getLanguageName, resolveLanguages } from './languages';

const SUPPORTED = ['de', 'en', 'ja', 'zh-Hans'];

test.each([
  ['de-AT', 'de'],
  ['vi-VT', 'vi'],
  ['pt_BR', 'pt'],
  ['zh-CN', 'zh-Hans'],
  ['zh-TW', 'zh-Hant'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['yue-Hant', 'yue-Hant'],
])('locale %s is language %s', (locale, expectedLanguage) => {
  expect(convertLocaleToLanguage(locale)).toBe(expectedLanguage);
});

test.each([
  ['the device language comes before English', null, ['ja-JP'], ['ja', 'en']],
  ['English is listed once', null, ['en-GB', 'de-DE'], ['en']],
  ['an unsupported device language gives way to the next', null, ['el-GR', 'de-CH'], ['de', 'en']],
  ['English remains if no device language is supported', null, ['el-GR'], ['en']],
  ['a chosen language replaces the device language', 'de', ['ja-JP'], ['de', 'en']],
  ['an unsupported choice is ignored', 'ko', ['ja-JP'], ['ja', 'en']],
])('%s', (_title, chosenLanguage, deviceLocales, expectedLanguages) => {
  expect(resolveLanguages(chosenLanguage, deviceLocales, SUPPORTED)).toEqual(expectedLanguages);
});

test('every bundled language has a name', () => {
  expect(Object.keys(TESSERACT_DATA_NAMES).filter((tag) => getLanguageName(tag) === tag)).toEqual(
    [],
  );
});

test('the listed languages are the data packages that the Android build bundles', () => {
  const packageNames = Object.keys(dependencies).filter((name) =>
    name.startsWith('@tesseract.js-data/'),
  );

  expect(packageNames.map((name) => name.split('/')[1]).sort()).toEqual(
    Object.values(TESSERACT_DATA_NAMES).sort(),
  );
});
