import createBidi from 'bidi-js';

import { resolveLevels } from './bidi';

const LONG_TEXT = 'سعر 12.5% من Acme Books, 3 שלום! '.repeat(1000);

test.each([
  ['right-to-left', LONG_TEXT],
  ['left-to-right', `Price: ${LONG_TEXT}`],
  ['embedded', `\u202b${LONG_TEXT}\u202c end`],
])('a long %s paragraph has the levels of one pass over it', (_kind, text) => {
  const paragraph = resolveLevels(text);

  paragraph.resolveUpTo(text.length);

  expect(paragraph.levels.join('')).toBe(createBidi().getEmbeddingLevels(text).levels.join(''));
});

test('the end of a long paragraph is not resolved until it is needed', () => {
  const { levels } = resolveLevels(LONG_TEXT);

  expect([levels[0], levels[LONG_TEXT.length - 1]]).toEqual([1, 0]);
});
