import fc from 'fast-check';

import { createNodeAssetLoader } from '../../../dev/node/assetLoader';
import { checkPdf, readPageTexts, readPdfInfo, readWordBoxes } from '../../../test/pdf/readers';
import { exportHtml } from '../../../test/text/exportHtml';
import { createNumberedWords } from '../../../test/text/numberedWords';
import { MAX_WORD_COUNT } from '../../core/limits';
import { createTask } from '../../core/task';
import { createTextPdf } from './createTextPdf';

const NORMAL_MARGIN = (20 * 72) / 25.4;

const findBox = (boxes, text) => boxes.find((box) => box.text === text);
const getRightEdge = (boxes) => Math.max(...boxes.map((box) => box.x + box.width));

test('3,000 words run over several pages in order', async () => {
  const text = createNumberedWords(3000);
  const bytes = await exportHtml(`<p>${text}</p>`);
  checkPdf(bytes);
  const pageTexts = readPageTexts(bytes);
  expect(pageTexts.length).toBeGreaterThan(4);
  expect(pageTexts.join(' ').replace(/\s+/g, ' ')).toBe(text);
});

test.each([
  ['A4', 'narrow', 12, 595.28, 841.89],
  ['A4', 'normal', 20, 595.28, 841.89],
  ['Letter', 'wide', 30, 612, 792],
])(
  '%s with a %s margin fills the page inside %d mm',
  async (pageSize, margin, mm, width, height) => {
    const bytes = await exportHtml(`<p>${'a '.repeat(6000)}</p>`, { pageSize, margin });
    const [boxes] = readWordBoxes(bytes);
    const inset = (mm * 72) / 25.4;
    const gaps = [
      Math.min(...boxes.map((box) => box.x)),
      Math.min(...boxes.map((box) => box.y)),
      width - getRightEdge(boxes),
      height - Math.max(...boxes.map((box) => box.y + box.height)),
    ];
    for (const gap of gaps) {
      expect(gap).toBeGreaterThan(inset - 0.01);
      expect(gap).toBeLessThan(inset + 18);
    }
  },
);

test('the title is printed and stored in the metadata as text', async () => {
  const title = 'Přehled (1) \\ <b>';
  const bytes = await exportHtml('<p>Body</p>', { title });
  expect(readPdfInfo(bytes).Title).toBe(title);
  expect(readPageTexts(bytes)[0].split(/\n+/)).toEqual([title, 'Body']);
});

test.each([
  ['checklist symbols', '☐ milk ☒ eggs ➤ tea', '☐ milk ☒ eggs ➤ tea'],
  ['mathematical symbols', '⟨𝑥⟩ ↦ a ⋅ b', '⟨𝑥⟩ ↦ a ⋅ b'],
  ["Word's bullets", '\uf0b7 one \uf0d8 two', '• one ➢ two'],
  ['the placeholder of an image', 'see\ufffc below', 'see below'],
])('pasted text with %s is exported', async (_, text, expectedText) => {
  expect(readPageTexts(await exportHtml(`<p>${text}</p>`))).toEqual([expectedText]);
});

test('pairs are kerned', async () => {
  const [boxes] = readWordBoxes(await exportHtml('<p>AV A V</p>'));
  const [pair, first, second] = boxes.map((box) => box.width);
  expect(pair).toBeLessThan(first + second - 0.5);
});

test('a list item hangs from its marker, and a nested list is indented further', async () => {
  const nestedList = '<ul><li><p>nested</p></li></ul>';
  const html = `<ol start="9"><li><p>${createNumberedWords(30)}</p>${nestedList}</li><li><p>next</p></li></ol>`;
  const [boxes] = readWordBoxes(await exportHtml(html));
  const first = findBox(boxes, 'word1');
  const wrapped = boxes.find((box) => box.text.startsWith('word') && box.y > first.y);
  expect(wrapped.x).toBeCloseTo(first.x);
  expect(findBox(boxes, '9.').x).toBeLessThan(first.x);
  expect(findBox(boxes, '10.').y).toBeCloseTo(findBox(boxes, 'next').y);
  expect(findBox(boxes, 'nested').x).toBeGreaterThan(first.x + 10);
});

test.each([26, 27, 28, 29, 30])(
  'a heading after %d paragraphs is on the page of the text that follows it',
  async (count) => {
    const html = `${'<p>filler</p>'.repeat(count)}<h1>Heading</h1><p></p><p>Following</p>`;
    const pageTexts = readPageTexts(await exportHtml(html));
    expect(pageTexts.find((text) => text.includes('Heading'))).toContain('Following');
  },
);

test.each([27, 28, 29, 30])('a paragraph after %d others leaves no line alone', async (count) => {
  const html = `${'<p>filler</p>'.repeat(count)}<p>line<br>line<br>line<br>line</p>`;
  const lineCounts = readPageTexts(await exportHtml(html)).map(
    (text) => text.split('line').length - 1,
  );
  expect(lineCounts).not.toContain(1);
});

test('headings that fill more than a page continue on the next', async () => {
  const pageTexts = readPageTexts(await exportHtml('<h1>Heading</h1>'.repeat(30)));
  expect(pageTexts.map((text) => text.match(/Heading/g).length)).toEqual([17, 13]);
});

test('a word wider than the page is broken without losing a letter', async () => {
  const word = 'abcdefghij'.repeat(50);
  const [boxes] = readWordBoxes(await exportHtml(`<p>${word}</p>`));
  expect(boxes.map((box) => box.text).join('')).toBe(word);
  expect(getRightEdge(boxes)).toBeLessThan(595.29 - NORMAL_MARGIN);
});

test('empty paragraphs at the end add no page', async () => {
  expect(readPageTexts(await exportHtml(`<p>Text</p>${'<p></p>'.repeat(80)}`))).toEqual(['Text']);
});

test.each(['', '<p></p>', '<p> &nbsp;\u200b<br></p><ul><li><p></p></li></ul>'])(
  'the empty body %j is refused',
  (html) =>
    expect(exportHtml(html, { title: 'Title' })).rejects.toMatchObject({ code: 'emptyText' }),
);

test('one word past the limit is refused', async () => {
  const html = `<p>${'a '.repeat(MAX_WORD_COUNT + 1)}</p>`;
  await expect(exportHtml(html)).rejects.toMatchObject({ code: 'tooManyWords' });
});

test('text that needs more pages than the limit is refused', async () => {
  const html = `<h1>${'<br>'.repeat(160_000)}End</h1>`;
  await expect(exportHtml(html)).rejects.toMatchObject({ code: 'tooManyPages' });
});

test('Cancel stops the export', async () => {
  const controller = new AbortController();
  const task = createTask({ signal: controller.signal, onProgress: () => controller.abort() });
  const textDocument = { title: '', bodyHtml: '<p>Text</p>', pageSize: 'A4', margin: 'normal' };
  await expect(createTextPdf(textDocument, createNodeAssetLoader(), task)).rejects.toMatchObject({
    code: 'cancelled',
  });
});

test('any mix of tags and text gives a valid PDF', async () => {
  const token = fc.constantFrom(
    ...'<p> </p> <h1> <ul> <ol> </ol> <li> </li> <strong> </strong> <em> <br>'.split(' '),
    ...[
      ' ',
      '\t',
      'word',
      ') \\ (',
      'שָׁלוֹם',
      'لَا',
      '\u200f',
      '\u202e',
      '\u0301',
      'क्षि',
      '\u094d',
      'น้ำ',
      '👍🏽',
    ],
  );
  await fc.assert(
    fc.asyncProperty(fc.array(token, { maxLength: 60, size: 'max' }), async (tokens) => {
      const bytes = await exportHtml(`${tokens.join('')}<p>End</p>`);
      checkPdf(bytes);
      expect(readPageTexts(bytes).join()).toContain('End');
    }),
    { numRuns: 15 },
  );
});
