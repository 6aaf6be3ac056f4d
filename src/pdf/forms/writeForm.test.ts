import fc from 'fast-check';

import { FIELD_RECT, fillBytes, fillField } from '../../../test/forms/fillForm';
import {
  buildApplicationForm,
  buildFormPdf,
  formatButtonAppearances,
} from '../../../test/forms/fixtures';
import { readAppearanceStates, readFieldValues } from '../../../test/forms/readFields';
import { replaceText } from '../../../test/pdf/fixtures';
import { openBytes } from '../../../test/pdf/memoryFiles';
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

const getInkBounds = (bytes) => findInkBounds(renderPage(bytes, 0));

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

  test('a checkbox whose tick is in an undefined font gets a visible one', async () => {
    const source = { entries: `/T (a) /FT /Btn ${BUTTON} ${formatButtonAppearances('Yes')}` };
    const input = replaceText(
      buildFormPdf([source]),
      /0\.5 0\.5 11 11 re S 3 3 6 6 re f/,
      'BT /Missing 9 Tf (4) Tj ET    ',
    );

    expect(getInkBounds(await fillBytes(input, { a: true })).width).toBeGreaterThan(5);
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
      { entries: `/T (a) /FT /Tx ${FIELD_RECT}` },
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
