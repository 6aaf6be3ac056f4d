import { createStrip, typesetLine } from '../../test/ocr/words';
import { getQuadWidth } from '../core/quads';
import { rereadDoubtfulWords } from './rereading';

const createReading = (text, confidence = 0.6) =>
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
  [
    'the majority wins',
    [createReading('turned'), createReading('tumed', 0.7), createReading('turned')],
    'turned',
  ],
  [
    'one confident reading outweighs two weak ones',
    [createReading('506', 0.3), createReading('500', 0.95), createReading('506', 0.3)],
    '500',
  ],
  [
    'a decimal point that one reading saw is kept',
    [createReading('4240'), createReading('42.40', 0.4), createReading('4240')],
    '42.40',
  ],
  [
    'a space that one reading saw is kept',
    [createReading('inall', 0.8), createReading('in all'), createReading('inall', 0.8)],
    'in all',
  ],
  [
    'each word has its own vote',
    [createReading('tne cat'), createReading('the cot'), createReading('the cat')],
    'the cat',
  ],
  [
    'a line that the first reading missed is recovered',
    [[], createReading('Total'), createReading('Total')],
    'Total',
  ],
])('%s', async (_title, readings, expectedText) => {
  expect((await voteOn(...readings)).map(({ text }) => text).join(' ')).toBe(expectedText);
});

test.each([
  ['deposit', false],
  ['deposif', true],
])('a third reading of %s gives isUncertain %s', async (text, isUncertain) => {
  const words = await voteOn(
    createReading('deposit', 0.8),
    createReading('deposit', 0.8),
    createReading(text, 0.8),
  );

  expect(words).toMatchObject([{ text: 'deposit', isUncertain }]);
});

test('only a doubtful word and its neighbors are read again', async () => {
  const text = 'aaaa bbbb cccc dddd eeee ffff gggg hhhh iiii jjjj';
  const words = createReading(text, 0.96).map((word) =>
    word.text === 'eeee' ? { ...word, confidence: 0.5 } : word,
  );
  const strip = createStrip(text);
  const readStrips = jest.fn(async (_strips) => []);

  await rereadDoubtfulWords([strip], [words], readStrips);

  const [[[passage]]] = readStrips.mock.calls;
  expect(getQuadWidth(passage.quad) / getQuadWidth(strip.quad)).toBeCloseTo(0.3, 1);
});
