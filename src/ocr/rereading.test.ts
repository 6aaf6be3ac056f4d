import { createStrip, typesetLine } from '../../test/ocr/words';
import { getQuadWidth } from '../core/quads';
import { rereadDoubtfulWords } from './rereading';

const read = (text, confidence = 0.6) =>
  typesetLine(text, 0, 0).map((word) => ({ ...word, confidence }));

async function voteOn(firstReading, ...otherReadings) {
  const [words] = await rereadDoubtfulWords(
    [createStrip('a'.repeat(12))],
    [firstReading],
    async () => otherReadings,
  );
  return words;
}

test.each([
  ['the majority wins', [read('turned'), read('tumed', 0.7), read('turned')], 'turned'],
  [
    'one confident reading outweighs two weak ones',
    [read('506', 0.3), read('500', 0.95), read('506', 0.3)],
    '500',
  ],
  [
    'a decimal point that one reading saw is kept',
    [read('4240'), read('42.40', 0.4), read('4240')],
    '42.40',
  ],
  [
    'a space that one reading saw is kept',
    [read('inall', 0.8), read('in all'), read('inall', 0.8)],
    'in all',
  ],
  ['each word has its own vote', [read('tne cat'), read('the cot'), read('the cat')], 'the cat'],
  [
    'a line that the first reading missed is recovered',
    [[], read('Total'), read('Total')],
    'Total',
  ],
])('%s', async (_title, readings, expectedText) => {
  expect((await voteOn(...readings)).map(({ text }) => text).join(' ')).toBe(expectedText);
});

test.each([
  ['deposit', false],
  ['deposif', true],
])('a third reading of %s gives isUncertain %s', async (text, isUncertain) => {
  const words = await voteOn(read('deposit', 0.8), read('deposit', 0.8), read(text, 0.8));

  expect(words).toMatchObject([{ text: 'deposit', isUncertain }]);
});

test('only a doubtful word and its neighbours are read again', async () => {
  const text = 'aaaa bbbb cccc dddd eeee ffff gggg hhhh iiii jjjj';
  const words = read(text, 0.96).map((word) =>
    word.text === 'eeee' ? { ...word, confidence: 0.5 } : word,
  );
  const strip = createStrip(text);
  const readStrips = jest.fn(async (_strips) => []);

  await rereadDoubtfulWords([strip], [words], readStrips);

  const [[[passage]]] = readStrips.mock.calls;
  expect(getQuadWidth(passage.quad) / getQuadWidth(strip.quad)).toBeCloseTo(0.3, 1);
});
