import fc from 'fast-check';

import { LINE_PITCH, typesetBlock, typesetLine } from '../../test/ocr/words';
import { mapQuad } from '../core/geometry';
import { orderWords } from './readingOrder';

/** Lines of running text, each 27 characters or 135 units wide. */
const createColumn = (name, lineCount) =>
  Array.from({ length: lineCount }, (_, index) => `the ${name}${index % 10} column runs on so far`);
const getY = (lineIndex) => 50 + lineIndex * LINE_PITCH;
const HEADING = 'A heading that spans both columns of the page';

/** Each block is `[lines, x, lineIndex]`, and the blocks are in reading order. */
const LAYOUTS = {
  'two columns under a heading': [
    [[HEADING], 80, 0],
    [createColumn('a', 8), 50, 2],
    [createColumn('b', 8), 200, 2],
  ],
  'three columns whose paragraph breaks align': [50, 200, 350].flatMap((x, index) => [
    [createColumn('ace'[index], 4), x, 0],
    [createColumn('bdf'[index], 4), x, 5],
  ]),
  'columns whose baselines do not align': [
    [createColumn('a', 8), 50, 0],
    [createColumn('b', 8), 200, 0.4],
  ],
  'a heading close above columns, of which the second starts higher': [
    [[HEADING], 80, 0],
    [createColumn('a', 8), 50, 1.2],
    [createColumn('b', 8), 200, 1.1],
  ],
  'a heading between two pairs of columns': [
    [createColumn('a', 5), 50, 0],
    [createColumn('b', 5), 200, 0],
    [[HEADING], 80, 6],
    [createColumn('c', 5), 50, 8],
    [createColumn('d', 5), 200, 8],
  ],
  'a short last column above a page number': [
    [createColumn('a', 12), 50, 0],
    [createColumn('b', 4), 200, 0],
    [['7'], 50, 20],
  ],
  'a column with a picture in it': [
    [createColumn('a', 3), 50, 0],
    [createColumn('b', 3), 50, 11],
    [createColumn('c', 14), 200, 0],
  ],
  'a short line between loosely justified ones': [
    [
      [
        ...createColumn('a', 4),
        'forbid    all   of the rest',
        'of it.',
        'the     next    part starts',
        ...createColumn('b', 4),
      ],
      50,
      0,
    ],
    [createColumn('c', 11), 200, 0],
  ],
  'columns that narrow around a caption': [
    [
      [...createColumn('a', 3), ...Array(6).fill('and so it goes on'), ...createColumn('b', 3)],
      50,
      0,
    ],
    [
      [
        ...createColumn('c', 3),
        ...Array(6).fill('          and so it goes on'),
        ...createColumn('d', 3),
      ],
      200,
      0,
    ],
    [['View of', 'The Bay'], 172, 5.5],
  ],
  'a table between paragraphs': [
    [[HEADING], 50, 0],
    [
      [
        'Description of the item     Qty     Price',
        'Birch plywood sheet           6     58.40',
        'Oak dowel in a large pack    13      7.25',
        'Brass hinge with screws      24      3.10',
      ],
      50,
      2,
    ],
    [[HEADING], 50, 7],
  ],
  'a letter with its date on the right': [
    [['4 March 2027'], 300, 0],
    [['Ms Jo Reed', '12 Mill Lane'], 50, 2],
    [[HEADING], 50, 5],
  ],
};

const readLines = (words) =>
  orderWords(words).map((line) => line.words.map(({ text }) => text).join(' '));

test.each(Object.entries(LAYOUTS))(
  '%s: any order of words gives the reading order',
  (_title, blocks) => {
    const words = blocks.flatMap(([lines, x, lineIndex]) =>
      typesetBlock(lines, x, getY(lineIndex)),
    );
    const expectedLines = blocks.flatMap(([lines]) =>
      lines.map((line) => line.trim().replace(/ +/g, ' ')),
    );

    fc.assert(
      fc.property(fc.shuffledSubarray(words, { minLength: words.length }), (shuffledWords) => {
        expect(readLines(shuffledWords)).toEqual(expectedLines);
      }),
      { numRuns: 10 },
    );
  },
);

test('words whose tops differ a little stay on one line', () => {
  const text = 'one two three four five six seven eight nine ten';
  const words = typesetLine(text, 50, 50).map((word, index) => ({
    ...word,
    quad: mapQuad(word.quad, ({ x, y }) => ({ x, y: y + (index % 3) * 1.5 })),
  }));

  expect(readLines(words)).toEqual([text]);
});

test('Arabic lines are read from the right', () => {
  expect(readLines(typesetLine('ثلاثة اثنان واحد', 50, 50))).toEqual(['واحد اثنان ثلاثة']);
});

test('every word appears exactly once, wherever it lies', () => {
  const placement = fc.tuple(fc.nat(400), fc.nat(200), fc.integer({ min: 1, max: 4 }));

  fc.assert(
    fc.property(fc.array(placement, { maxLength: 60, size: 'max' }), (placements) => {
      const words = placements.flatMap(([x, y, scale], index) =>
        typesetLine(`word${index}`, x, y, scale),
      );
      const ordered = orderWords(words).flatMap((line) => line.words);

      expect(ordered.map(({ text }) => text).sort()).toEqual(words.map(({ text }) => text).sort());
    }),
  );
});
