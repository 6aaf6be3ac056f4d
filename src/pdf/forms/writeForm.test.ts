import fc from 'fast-check';

import { createNodeAssetLoader } from '../../../dev/node/assetLoader';
import {
  buildApplicationForm,
  buildFormPdf,
  formatButtonAppearances,
} from '../../../test/forms/fixtures';
import { readAppearanceStates, readFieldValues } from '../../../test/forms/readFields';
import { editBytes, openBytes } from '../../../test/pdf/memoryFiles';
import {
  checkPdf,
  expandPdf,
  readPageTexts,
  readWordBoxes,
  renderPage,
  transformWithQpdf,
} from '../../../test/pdf/readers';
import { findInkBounds } from '../../../test/signature/ink';
import { createTask } from '../../core/task';
import { readForm } from './readForm';
import { FieldFlag } from './widgets';
import { writeForm } from './writeForm';

/** From x 100 to 300 and y 100 to 140 as displayed. */
const RECT = '/Rect [100 702 300 742]';
const assetLoader = createNodeAssetLoader();

async function fillBytes(bytes, values, password) {
  const changes = new Map(Object.entries(values));
  const output = await editBytes(
    bytes,
    (pdf, task) => writeForm(pdf, changes, assetLoader, task),
    password,
  );
  checkPdf(output, { password });
  return output;
}

function fillField(entries, value, options) {
  return fillBytes(buildFormPdf([{ entries: `/T (a) ${RECT} ${entries}` }], options), { a: value });
}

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
    const source = { entries: '/T (a) /FT /Tx', kids: [RECT, '/Rect [100 100 300 120] /V (Old)'] };

    const output = await fillBytes(buildFormPdf([source]), { a: 'Ada' });

    expect(readWordBoxes(output)[0].map(({ text }) => text)).toEqual(['Ada', 'Ada']);
    expect(readFieldValues(output)).toEqual({ a: 'Ada' });
  });

  test('a cleared value leaves neither text nor rich text behind', async () => {
    const output = await fillField('/FT /Tx /V (Secret) /RV (<p>Secret</p>)', '');

    expect(expandPdf(output)).not.toContain('Secret');
  });
});

describe('buttons', () => {
  const BUTTON = '/Rect [100 730 112 742] /AS /Off';
  const isMarkedAt = (bytes, x) => renderPage(bytes, 0).getPixel(x, 106)[0] < 128;

  test.each(['1', 'Yes', 'S#c3#ad'])(
    'a checkbox whose on-state is /%s is checked',
    async (state) => {
      const source = { entries: `/T (a) /FT /Btn ${BUTTON} ${formatButtonAppearances(state)}` };

      const output = await fillBytes(buildFormPdf([source]), { a: true });

      expect(readAppearanceStates(output)).toEqual([readFieldValues(output).a]);
      expect(isMarkedAt(output, 106)).toBe(true);
    },
  );

  test('a checkbox is cleared', async () => {
    const output = await fillField(`/FT /Btn /V /1 /AS /1 ${formatButtonAppearances('1')}`, false);

    expect([readFieldValues(output).a, ...readAppearanceStates(output)]).toEqual(['/Off', '/Off']);
  });

  test('a checkbox without appearances gets a tick', async () => {
    const output = await fillField('/FT /Btn', true);

    expect(readAppearanceStates(output)).toEqual(['/Yes']);
    expect(getInkBounds(output).width).toBeGreaterThan(20);
  });

  test('choosing a radio button turns the others off', async () => {
    const kids = [
      `/Rect [100 730 112 742] /AS /A ${formatButtonAppearances('A')}`,
      `/Rect [200 730 212 742] /AS /Off ${formatButtonAppearances('B')}`,
    ];
    const input = buildFormPdf([{ entries: `/T (a) /FT /Btn /Ff ${FieldFlag.radio} /V /A`, kids }]);

    const output = await fillBytes(input, { a: ['B'] });

    expect([readFieldValues(output).a, ...readAppearanceStates(output)]).toEqual([
      '/B',
      '/Off',
      '/B',
    ]);
    expect([isMarkedAt(output, 106), isMarkedAt(output, 206)]).toEqual([false, true]);
  });
});

describe('choices', () => {
  const OPTIONS = '/Opt [[(FR) (France)] [(DE) (Germany)] [(IE) (Ireland)] [(ES) (Spain)]]';

  test('a dropdown stores the export value and draws the displayed text', async () => {
    const output = await fillField(`/FT /Ch /Ff ${FieldFlag.combo} ${OPTIONS}`, ['DE']);

    expect([readFieldValues(output).a, ...readPageTexts(output)]).toEqual(['DE', 'Germany']);
  });

  test('an editable dropdown takes typed text and drops its selected index', async () => {
    const flags = FieldFlag.combo | FieldFlag.edit;

    const output = await fillField(`/FT /Ch /Ff ${flags} ${OPTIONS} /V (FR) /I [0]`, ['Peru']);

    expect([readFieldValues(output).a, ...readPageTexts(output)]).toEqual(['Peru', 'Peru']);
    expect(expandPdf(output)).not.toContain('/I [');
  });

  test('a list stores several values and scrolls to show them', async () => {
    const output = await fillField(`/FT /Ch /Ff ${FieldFlag.multiSelect} ${OPTIONS}`, ['DE', 'ES']);

    const { getPixel } = renderPage(output, 0);
    expect(readFieldValues(output).a).toEqual(['DE', 'ES']);
    expect(readPageTexts(output)).toEqual(['Germany\nIreland\nSpain']);
    expect([106, 120, 133].map((y) => getPixel(290, y)[0] < 255)).toEqual([true, false, true]);
  });
});

describe('refusals', () => {
  test.each([
    [`/FT /Tx /Ff ${FieldFlag.readOnly}`, 'x', 'read-only'],
    ['/FT /Tx /MaxLen 2', 'abc', 'exceeds maxLength 2'],
    ['/FT /Tx', true, 'cannot hold a boolean'],
    ['/FT /Ch /Opt [(a) (b)]', ['c'], 'does not match its options'],
    ['/FT /Ch /Opt [(a) (b)]', ['a', 'b'], 'does not match its options'],
  ])('%s refuses %j', async (entries, value, expectedMessage) => {
    await expect(fillField(entries, value)).rejects.toThrow(expectedMessage);
  });

  test('a character without a font is named', async () => {
    await expect(fillField('/FT /Tx', 'a\ue000')).rejects.toMatchObject({
      code: 'unsupportedCharacters',
      subject: '\ue000',
    });
  });

  test('a field that is no longer in the file is reported', async () => {
    await expect(fillBytes(buildFormPdf([]), { a: 'x' })).rejects.toMatchObject({
      code: 'fileChanged',
    });
  });
});

describe('whole forms', () => {
  test('a hybrid form loses its XFA data, which would override the values', async () => {
    const options = { formEntries: '/XFA 5 0 R', catalogEntries: '/Perms << /UR3 << >> >>' };

    expect(expandPdf(await fillField('/FT /Tx', 'Ada', options))).not.toMatch(/XFA|UR3/);
  });

  test('a form that relied on NeedAppearances still shows its other values', async () => {
    const sources = [
      { entries: `/T (a) /FT /Tx ${RECT}` },
      { entries: `/T (b) /FT /Tx /Ff ${FieldFlag.readOnly} /V (Kept) /Rect [100 100 300 120]` },
      { entries: '/T (c) /FT /Tx /V <FEFFE000> /Rect [100 200 300 220]' },
    ];

    const output = await fillBytes(
      buildFormPdf(sources, { formEntries: '/NeedAppearances true' }),
      {
        a: 'Иван',
      },
    );

    expect(expandPdf(output)).not.toContain('NeedAppearances');
    expect(readWordBoxes(output)[0].map(({ text }) => text)).toEqual(['Иван', 'Kept']);
  });

  test('another reader can redraw the fields with their own font', async () => {
    const output = expandPdf(await fillField('/FT /Tx /DA (/Helv 9 Tf 0 g)', 'Ada'));

    expect(output).toContain('/DA (/Helv 9 Tf 0 g)');
    expect(output).toMatch(/\/Tx BMC[^]*EMC/);
  });

  test('a protected form keeps its password and its values are encrypted', async () => {
    const input = transformWithQpdf(buildApplicationForm(), [
      '--encrypt',
      'abcd',
      'abcd',
      '256',
      '--',
    ]);

    const output = await fillBytes(input, { name: 'Lovelace' }, 'abcd');

    expect(readFieldValues(output, 'abcd').name).toBe('Lovelace');
    expect(readPageTexts(output, { password: 'abcd' })[0]).toContain('Lovelace');
    expect(() => checkPdf(output)).toThrow('invalid password');
  });

  test('after any two rounds of filling, the form reads back the last values', async () => {
    const text = fc.string({ unit: fc.constantFrom(...'aZ09 ()\\/<>#%éßЖλ'), maxLength: 7 });
    const values = fc.record({
      name: text,
      postcode: text,
      notes: fc.array(text).map((lines) => lines.join('\n')),
      country: fc.subarray(['FR', 'DE', 'GB'], { maxLength: 1 }),
      membership: fc.subarray(['A', 'S', 'F'], { maxLength: 1 }),
      subjects: fc.subarray(['Fiction', 'History', 'Science']),
      terms: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(values, values, async (firstValues, lastValues) => {
        const output = await fillBytes(
          await fillBytes(buildApplicationForm(), firstValues),
          lastValues,
        );

        const { fields } = await readForm(await openBytes(output), createTask());

        expect(
          Object.fromEntries(fields.map((field) => [field.fieldName, field.value])),
        ).toMatchObject({ ...lastValues });
      }),
      { numRuns: 15 },
    );
  });
});
