import { typesetLine } from '../../test/ocr/words';
import { dropNoise, restorePronouns } from './cleanLine';

const createReading = (text, confidence) =>
  typesetLine(text, 0, 0).map((word) => ({ ...word, confidence, isUncertain: confidence < 0.8 }));
const getText = (words) => words.map(({ text }) => text).join(' ');

test.each([
  ['a confident single digit stays', createReading('7', 0.9), '7'],
  ['a doubtful speck goes', createReading('ei', 0.5), ''],
  ['a doubtful line stays for review', createReading('Durafile H399', 0.5), 'Durafile H399'],
  ['a line of guesses goes', createReading('EEE wt rd', 0.2), ''],
  ['a line of punctuation goes', createReading('— ~', 0.9), ''],
  [
    'only doubtful symbols go from a line',
    [...createReading('R & D', 0.9), ...createReading('~', 0.4)],
    'R & D',
  ],
])('%s', (_title, line, expectedText) => {
  expect(getText(dropNoise(line, 0.3))).toBe(expectedText);
});

test.each([
  ['when | entered the bar', 'when I entered the bar'],
  ['“l saw the ship', '“I saw the ship'],
  ['pour 2 l into the tank', 'pour 2 l into the tank'],
  ['about us | Contact and help', 'about us | Contact and help'],
])('%s becomes %s', (text, expectedText) => {
  expect(getText(restorePronouns(createReading(text, 0.9)))).toBe(expectedText);
});
