import { typesetBlock } from '../../test/ocr/words';
import { joinParagraphs, splitParagraphs } from './paragraphs';
import { orderWords } from './readingOrder';

const FULL_LINE = 'the tenant agrees to pay the rent on the';
const FULL_SENTENCE = 'the tenant agrees to pay all of the rent.';

test.each([
  ['wrapped lines', [FULL_LINE, FULL_LINE, 'first day.'], [3]],
  [
    'a sentence that ends with a full line',
    [FULL_SENTENCE, 'The rest follows on the very next line.'],
    [2],
  ],
  ['a blank line', [FULL_LINE, FULL_LINE, '', FULL_LINE, FULL_LINE], [2, 2]],
  [
    'an indent',
    [FULL_LINE, FULL_SENTENCE, '   Next the tenant agrees to pay on the', FULL_LINE],
    [2, 2],
  ],
  [
    'a line that ends early',
    [FULL_LINE, 'first day.', 'Next the tenant agrees to pay it on the'],
    [2, 1],
  ],
  [
    'a loosely justified line',
    [FULL_LINE, 'the           original         documents', FULL_LINE],
    [3],
  ],
  ['list items', [`1. ${FULL_LINE}`, `2. ${FULL_LINE}`], [1, 1]],
  [
    'table rows',
    ['rent                              1200', 'deposit                           2400'],
    [1, 1],
  ],
])('%s: the paragraphs have the expected line counts', (_title, lines, expectedCounts) => {
  const paragraphs = splitParagraphs(orderWords(typesetBlock(lines)));

  expect(paragraphs.map((paragraph) => paragraph.length)).toEqual(expectedCounts);
});

test.each([
  ['lines are joined by a space', ['a large', 'deposit'], 'a large deposit'],
  ['a word that a line break divides is mended', ['a large de-', 'posit'], 'a large deposit'],
  ['a hyphen before a capital stays', ['an Anglo-', 'Saxon word'], 'an Anglo-Saxon word'],
  ['CJK text gets no spaces', ['東京 都', '庁'], '東京都庁'],
])('%s', (_title, lines, expectedText) => {
  expect(joinParagraphs([typesetBlock(lines)])).toEqual([expectedText]);
});

test('only a sentence that a page break cuts is joined across pages', () => {
  const pages = [['Rent is due on the'], ['first day.'], ['Schedule']].map((lines) =>
    typesetBlock(lines),
  );

  expect(joinParagraphs(pages)).toEqual(['Rent is due on the first day.', 'Schedule']);
});

test('a deleted word leaves no gap', () => {
  const words = typesetBlock(['one x two']).map((word) =>
    word.text === 'x' ? { ...word, text: ' ' } : word,
  );

  expect(joinParagraphs([words])).toEqual(['one two']);
});
