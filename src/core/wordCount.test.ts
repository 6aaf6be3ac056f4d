import { countWords } from './wordCount';

test.each([
  [' \n\u00a0', 0],
  ["It's a well-known fact.", 4],
  ['東京へ。', 3],
  ['PDF文件 안녕 세계', 5],
])('%j has %d words', (text, expectedCount) => {
  expect(countWords(text)).toBe(expectedCount);
});
