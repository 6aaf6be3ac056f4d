import { findNearestLocale, getLocaleName } from './locales';

const SUPPORTED_LOCALES = [
  'cmn-Hans-CN',
  'cmn-Hant-TW',
  'de-AT',
  'de-DE',
  'en-AU',
  'en-GB',
  'en-US',
];

test.each([
  ['en-GB', 'en-GB'],
  ['en-NL', 'en-US'],
  ['de-LU', 'de-DE'],
  ['zh-Hant-HK', 'cmn-Hant-TW'],
  ['is-IS', undefined],
])('the nearest locale to %s is %s', (locale, expectedLocale) => {
  expect(findNearestLocale(locale, SUPPORTED_LOCALES)).toBe(expectedLocale);
});

test.each([
  ['en-GB', 'English (UK)'],
  ['cmn-Hans-CN', 'Mandarin (Simplified, CN)'],
  ['de', 'German'],
])('%s is named %s', (locale, expectedName) => {
  expect(getLocaleName(locale)).toBe(expectedName);
});
