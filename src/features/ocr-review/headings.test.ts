import { isHeading, listEditableParagraphs } from './headings';

const PAGE_TEXT_HEIGHT = 11;

function createParagraph(height, lineCount) {
  const quad = [
    { x: 0, y: 0 },
    { x: 40, y: 0 },
    { x: 40, y: height },
    { x: 0, y: height },
  ];
  return Array.from({ length: lineCount }, (_, lineIndex) => ({ quad, lineIndex }));
}

test.each([
  ['a line of larger text', createParagraph(14, 1), true],
  ['a line of body text that measures slightly larger', createParagraph(12, 1), false],
  ['three lines of larger text', createParagraph(14, 3), false],
])('isHeading of %s', (_, paragraph, expected) => {
  expect(isHeading(paragraph, PAGE_TEXT_HEIGHT)).toBe(expected);
});

test('the editor gets two heading levels from the text heights', () => {
  const page = [
    ['Lease', 20, 1],
    ['Rent', 14, 1],
    ['due', PAGE_TEXT_HEIGHT, 3],
  ].flatMap(([text, height, lineCount], paragraphIndex) =>
    createParagraph(height, lineCount).map((word) => ({ ...word, text, paragraphIndex })),
  );
  expect(listEditableParagraphs([page])).toEqual([
    { text: 'Lease', headingLevel: 1 },
    { text: 'Rent', headingLevel: 2 },
    { text: 'due due due' },
  ]);
});
