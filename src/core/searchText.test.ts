import fc from 'fast-check';

import { joinWords } from './pageWords';
import { createSearchableText, normalizeSearchText, unwrapLines } from './searchText';

test.each([
  ['CAFÉ', 'cafe'],
  ['oﬃce', 'office'],
  ['Straße', 'STRASSE'],
  ['Łódź', 'lodz'],
  ['İstanbul', 'istanbul'],
  ['ΟΔΌΣ', 'οδος'],
  ['مُحَمَّد', 'محمد'],
  ['it’s', "it's"],
  ['e-mail', 'email'],
  [' two \n words ', 'two words'],
])('%j and %j are the same text', (first, second) => {
  expect(normalizeSearchText(first)).toBe(normalizeSearchText(second));
});

test.each([
  ['が', 'か'],
  ['कि', 'क'],
  ['한', '하'],
])('%j does not match a search for %j alone', (text, query) => {
  expect(normalizeSearchText(text)).not.toBe(normalizeSearchText(query));
});

test.each([
  ['two\nlines', 'two lines'],
  ['de-\nposit', 'de-posit'],
  ['price -\nlow', 'price - low'],
  ['東京\n都庁', '東京都庁'],
])('unwraps %j as %j', (text, expectedText) => {
  expect(unwrapLines(text)).toBe(expectedText);
});

test('the index and the Viewer search the same text', () => {
  const wordArbitrary = fc.record({
    text: fc.string({
      unit: fc.constantFrom('a', 'É', 'ﬁ', '-', '東', 'ß', '.'),
      minLength: 1,
      maxLength: 4,
    }),
    startsLine: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(wordArbitrary), (parts) => {
      let lineIndex = 0;
      const words = parts.map(({ text, startsLine }) => ({
        text,
        lineIndex: (lineIndex += Number(startsLine)),
        hasSpaceAfter: true,
      }));
      const { text, wordRanges } = createSearchableText(words);
      expect(text).toBe(normalizeSearchText(unwrapLines(joinWords(words))));
      expect(wordRanges.map(({ start, end }) => text.slice(start, end))).toEqual(
        words.map((word) => normalizeSearchText(word.text)),
      );
    }),
  );
});
