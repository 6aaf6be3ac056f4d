import fc from 'fast-check';

import { convertRectToQuad, mapQuad } from '../../core/geometry';
import { arrangeFields } from './arrangeFields';
import { convertFieldNameToLabel } from './labelText';

const CHARACTER_WIDTH = 5;

/** Returns the words of `text` on one 10-point line that starts at `x`, `y`. */
function createWords(text, x, y) {
  return [...text.matchAll(/\S+/g)].map((match) => ({
    text: match[0],
    hasSpaceAfter: true,
    quad: convertRectToQuad({
      x: x + match.index * CHARACTER_WIDTH,
      y,
      width: match[0].length * CHARACTER_WIDTH,
      height: 10,
    }),
  }));
}

function createField(fieldName, x, y, { width = 100, height = 14, ...properties } = {}) {
  const location = { pageIndex: 0, rect: { x, y, width, height } };
  return { type: 'text', fieldName, tooltip: '', location, ...properties };
}

function createCheckbox(x, y) {
  return createField(`c${x}`, x, y, { type: 'checkbox', width: 10, height: 10 });
}

function createRadioGroup(positionsX, y) {
  const options = positionsX.map((x, index) => ({
    exportValue: String(index),
    label: String(index),
    location: createCheckbox(x, y).location,
  }));
  return { ...createCheckbox(positionsX[0], y), type: 'choice', control: 'radio', options };
}

const getLabels = (fields, ...lines) =>
  arrangeFields(fields, lines.flat()).map(({ label }) => label);
const getNames = (fields, words = []) =>
  arrangeFields(fields, words).map(({ fieldName }) => fieldName);

describe('order', () => {
  test('fields a few points apart in height are one row, read from the left', () => {
    const fields = [createField('c', 0, 40), createField('b', 200, 10), createField('a', 0, 13)];

    expect(getNames(fields)).toEqual(['a', 'b', 'c']);
  });

  test('a tall field does not merge the rows beside it', () => {
    const tallField = createField('tall', 400, 10, { height: 200 });

    expect(
      getNames([createField('second', 0, 40), tallField, createField('first', 50, 10)]),
    ).toEqual(['first', 'tall', 'second']);
  });

  test('an upside-down page is ordered as its text reads', () => {
    const words = createWords('Heading', 0, 0).map((word) => ({
      ...word,
      quad: mapQuad(word.quad, ({ x, y }) => ({ x: 600 - x, y: 800 - y })),
    }));

    expect(getNames([createField('last', 0, 10), createField('first', 0, 600)], words)).toEqual([
      'first',
      'last',
    ]);
  });

  test('a grid is read row by row whatever its order in the file', () => {
    const grid = Array.from({ length: 12 }, (_, index) =>
      createField(`cell${index}`, (index % 3) * 110, Math.floor(index / 3) * 15),
    );
    fc.assert(
      fc.property(fc.shuffledSubarray(grid, { minLength: grid.length }), (fields) => {
        expect(getNames(fields)).toEqual(grid.map(({ fieldName }) => fieldName));
      }),
    );
  });
});

describe('labels', () => {
  test('a tooltip comes before nearby text', () => {
    const field = createField('f1', 40, 0, { tooltip: 'Family name' });

    expect(getLabels([field], createWords('Name:', 0, 2))).toEqual(['Family name']);
  });

  test.each(['undefined', 'Text12', 'SURNAME_1'])(
    'the generated tooltip %s is ignored',
    (tooltip) => {
      expect(
        getLabels([createField('f1', 40, 0, { tooltip })], createWords('Name:', 0, 2)),
      ).toEqual(['Name']);
    },
  );

  test('each blank of a sentence takes the words before it', () => {
    const fields = [createField('f1', 40, 0, { width: 45 }), createField('f2', 130, 0)];

    expect(getLabels(fields, createWords('Born in.......... county........', 0, 2))).toEqual([
      'Born in',
      'County',
    ]);
  });

  test('dot leaders and a line number are skipped', () => {
    const words = createWords('Wages and tips . . . . . . . . 7', 0, 2);

    expect(getLabels([createField('f1', 170, 0)], words)).toEqual(['Wages and tips']);
  });

  test.each([
    ['above', -11],
    ['below', 15],
  ])('captions %s stacked fields go to their own field', (_side, offset) => {
    const fields = [createField('f1', 0, 20), createField('f2', 0, 46)];
    const captions = [createWords('Street', 0, 20 + offset), createWords('Town', 0, 46 + offset)];

    expect(getLabels(fields, ...captions)).toEqual(['Street', 'Town']);
  });

  test('the cells of a column share its heading and are numbered', () => {
    const fields = [createField('f1', 0, 20), createField('f2', 0, 35)];

    expect(getLabels(fields, createWords('Amount', 30, 8))).toEqual(['Amount', 'Amount (2)']);
  });

  test('on a page turned clockwise, the label and its box are found above the field', () => {
    const words = createWords('Name', 0, 2).map((word) => ({
      ...word,
      quad: mapQuad(word.quad, ({ x, y }) => ({ x: 100 - y, y: x })),
    }));

    const [field] = arrangeFields([createField('f1', 86, 30, { width: 14, height: 100 })], words);

    expect(field.label).toBe('Name');
    expect(field.labelRect).toMatchObject({ x: expect.closeTo(88), height: expect.closeTo(20) });
  });

  test('a label that wraps is joined', () => {
    const lines = [createWords('Number of days', 0, 0), createWords('worked abroad', 0, 11)];

    expect(getLabels([createField('f1', 90, 10)], ...lines)).toEqual([
      'Number of days worked abroad',
    ]);
  });

  test('a checkbox takes the text after it', () => {
    const lines = [createWords('Post', 14, 0), createWords('E-mail', 54, 0)];

    expect(getLabels([createCheckbox(0, 0), createCheckbox(40, 0)], ...lines)).toEqual([
      'Post',
      'E-mail',
    ]);
  });

  test.each([
    ['after', [100, 150], [114, 164]],
    ['before', [120, 165], [100, 150]],
  ])(
    'radio buttons take the answers %s them, and the group takes the question',
    (_side, buttonsX, [yesX, noX]) => {
      const words = [
        createWords('Married?', 0, 0),
        createWords('Yes', yesX, 0),
        createWords('No', noX, 0),
      ];

      const [group] = arrangeFields([createRadioGroup(buttonsX, 0)], words.flat());

      expect([group.label, ...group.options.map(({ label }) => label)]).toEqual([
        'Married?',
        'Yes',
        'No',
      ]);
    },
  );

  test('a field with no text near it takes its name', () => {
    expect(getLabels([createField('home_phone', 0, 400)], createWords('Title', 0, 0))).toEqual([
      'Home phone',
    ]);
  });

  test.each([
    ['form1[0].page1[0].applicantFirstName[0]', 'Applicant first name'],
    ['txtPostCode', 'Post code'],
    ['Address.0.1', 'Address 0 1'],
    ['DATE_OF_BIRTH2', 'Date of birth 2'],
  ])('the name %s becomes a label', (fieldName, expectedLabel) => {
    expect(convertFieldNameToLabel(fieldName)).toBe(expectedLabel);
  });

  test('any page gives every field one label that is not blank', () => {
    const coordinate = fc.nat(200);
    const text = fc.string({ unit: 'grapheme' });
    const field = fc.tuple(text, coordinate, coordinate).map((input) => createField(...input));
    const line = fc.tuple(text, coordinate, coordinate).map((input) => createWords(...input));
    fc.assert(
      fc.property(fc.array(field), fc.array(line), (fields, lines) => {
        expect(getLabels(fields, ...lines).filter((label) => label.trim())).toHaveLength(
          fields.length,
        );
      }),
    );
  });
});
