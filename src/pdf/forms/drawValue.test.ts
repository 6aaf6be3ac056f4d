import { FIELD_RECT, fillBytes, fillField } from '../../../test/forms/fillForm';
import { buildFormPdf } from '../../../test/forms/fixtures';
import { readFieldValues } from '../../../test/forms/readFields';
import { expandPdf, readPageTexts, readWordBoxes, renderPage } from '../../../test/pdf/readers';
import { findInkBounds } from '../../../test/signature/ink';
import { FieldFlag } from './widgets';

const getInkBounds = (bytes) => findInkBounds(renderPage(bytes, 0));

describe('text', () => {
  test.each(['Dvořák', 'Иван', '東京', ') Tj \\ (x'])('%s is saved and drawn', async (value) => {
    const output = await fillField('/FT /Tx', value);

    expect(readFieldValues(output)).toEqual({ a: value });
    expect(readPageTexts(output)).toEqual([value]);
    expect(getInkBounds(output).width).toBeGreaterThan(15);
  });

  test.each([
    [0, 102],
    [1, 200],
    [2, 298],
  ])('quadding %i aligns the text at x %i', async (quadding, expectedX) => {
    const [[{ x, width }]] = readWordBoxes(await fillField(`/FT /Tx /Q ${quadding}`, 'Ada'));

    expect(x + (width * quadding) / 2).toBeCloseTo(expectedX, 0);
  });

  test('a comb field has one character in the middle of each cell', async () => {
    const [words] = readWordBoxes(
      await fillField(`/FT /Tx /Ff ${FieldFlag.comb} /MaxLen 4`, '123'),
    );

    expect(words.map(({ x, width }) => Math.round(x + width / 2))).toEqual([125, 175, 225]);
  });

  test('a multiline field keeps line breaks and wraps long lines', async () => {
    const value = 'Flat 2\nThe quick brown fox jumps over the lazy dog';

    const output = await fillField(`/FT /Tx /Ff ${FieldFlag.multiline}`, value);

    expect(readPageTexts(output)[0].split('\n')).toEqual([
      'Flat 2',
      'The quick brown fox jumps over the',
      'lazy dog',
    ]);
  });

  test.each([
    ['single-line', 0, 12],
    ['multiline', FieldFlag.multiline, 60],
  ])('overflowing %s text shrinks until all of it shows', async (_kind, flags, wordCount) => {
    const [words] = readWordBoxes(
      await fillField(`/FT /Tx /Ff ${flags}`, 'word '.repeat(wordCount)),
    );

    expect(words).toHaveLength(wordCount);
    expect(Math.max(...words.map(({ x, width }) => x + width))).toBeLessThan(300);
    expect(Math.max(...words.map(({ y, height }) => y + height))).toBeLessThan(141);
  });

  test('automatic font size fits the height of the field', async () => {
    const source = { entries: '/T (a) /FT /Tx /DA (/Helv 0 Tf 0 g) /Rect [100 700 300 708]' };

    const [[word]] = readWordBoxes(await fillBytes(buildFormPdf([source]), { a: 'Ada' }));

    expect(word.height).toBeCloseTo(8, 0);
  });

  test('a password is drawn as dots', async () => {
    const output = await fillField(`/FT /Tx /Ff ${FieldFlag.password}`, 'abcd');

    expect(readPageTexts(output)).toEqual(['••••']);
  });

  test('the colors of text, border and background are kept', async () => {
    const style = '/DA (/Helv 36 Tf 0 0 1 rg) /MK << /BC [1 0 0] /BG [0 1 0] >> /BS << /W 2 >>';

    const { getPixel } = renderPage(await fillField(`/FT /Tx ${style}`, '■'), 0);

    expect([getPixel(115, 120), getPixel(299, 120), getPixel(250, 120)]).toEqual([
      [0, 0, 255],
      [255, 0, 0],
      [0, 255, 0],
    ]);
  });

  test.each([0, 90, 180, 270])(
    '/MK /R %i reads upright on a page with that rotation',
    async (angle) => {
      const source = { entries: `/T (a) /FT /Tx /Rect [100 600 200 700] /MK << /R ${angle} >>` };
      const input = buildFormPdf([source], {
        pageEntries: `/Rotate ${angle} /CropBox [100 600 200 700]`,
      });

      const { x, y, width, height } = getInkBounds(await fillBytes(input, { a: 'Upright' }));

      expect(x).toBeLessThan(5);
      expect(width).toBeGreaterThan(2 * height);
      expect(Math.abs(y + height / 2 - 50)).toBeLessThan(3);
    },
  );

  test('every widget of a field shows the value', async () => {
    const source = {
      entries: '/T (a) /FT /Tx',
      kids: [FIELD_RECT, '/Rect [100 100 300 120] /V (Old)'],
    };

    const output = await fillBytes(buildFormPdf([source]), { a: 'Ada' });

    expect(readWordBoxes(output)[0].map(({ text }) => text)).toEqual(['Ada', 'Ada']);
    expect(readFieldValues(output)).toEqual({ a: 'Ada' });
  });

  test('a cleared value leaves neither text nor rich text behind', async () => {
    const output = await fillField('/FT /Tx /V (Secret) /RV (<p>Secret</p>)', '');

    expect(expandPdf(output)).not.toContain('Secret');
  });
});
