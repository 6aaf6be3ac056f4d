import fc from 'fast-check';

import { typesetBlock, typesetLine } from '../../../test/ocr/words';
import { buildContentPdf, buildRawPdf, formatRawStream } from '../../../test/pdf/fixtures';
import { editBytes, openBytes } from '../../../test/pdf/memoryFiles';
import {
  checkPdf,
  expandPdf,
  readPageTexts,
  readWordBoxes,
  renderPage,
  transformWithQpdf,
} from '../../../test/pdf/readers';
import { openRenderedBytes } from '../../../test/viewer/renderedBytes';
import {
  convertRectToQuad,
  convertToRadians,
  getBoundingRect,
  getDistance,
  mapQuad,
  rotatePoint,
} from '../../core/geometry';
import { correctWord } from './model';
import { getLayerSummary, readTextLayer, writeTextLayer } from './textLayer';

const GRAY_BOX = '0.5 g 100 300 200 400 re f';

const writeLayer = (words, input = buildContentPdf([GRAY_BOX])) =>
  editBytes(input, (pdf) => writeTextLayer(pdf.getPage(0), words));
const openPage = async (bytes) => (await openBytes(bytes)).getPage(0);

async function readWithPdfium(bytes) {
  const document = await openRenderedBytes(bytes);
  const text = await document.getPageText(0);
  await document.close();
  return text;
}

test('the layer is valid and draws nothing', async () => {
  const output = await writeLayer(typesetBlock(['The tenant pays', 'a deposit']));

  checkPdf(output);
  expect(
    Buffer.compare(renderPage(output, 0).data, renderPage(buildContentPdf([GRAY_BOX]), 0).data),
  ).toBe(0);
});

test.each([
  '',
  '/Rotate 90',
  '/Rotate 180 /CropBox [40 60 500 700]',
  '/Rotate 270 /MediaBox [100 200 695 1042]',
])("a word's selection fills its box on a page with entries '%s'", async (pageEntries) => {
  const box = { x: 120, y: 200, width: 87, height: 14 };
  const word = { ...typesetLine('deposit', 0, 0)[0], quad: convertRectToQuad(box) };

  const [[actualBox]] = readWordBoxes(
    await writeLayer([word], buildContentPdf([GRAY_BOX], pageEntries)),
  );

  for (const key of Object.keys(box)) expect(actualBox[key]).toBeCloseTo(box[key], 0);
});

test('words whose tops differ a little are copied in order with single spaces', async () => {
  const text = 'one two three four five six seven eight nine ten';
  const words = typesetLine(text, 50, 50).map((word, index) => ({
    ...word,
    quad: mapQuad(word.quad, ({ x, y }) => ({ x, y: y + (index % 3) * 0.8 })),
  }));
  const output = await writeLayer(words);

  expect([readPageTexts(output)[0], await readWithPdfium(output)]).toEqual([text, text]);
});

test.each([
  ['東京 都 庁', '東京都庁'],
  ['Привіт Қазақ', 'Привіт Қазақ'],
  ['a (b) \\ <c> %d', 'a (b) \\ <c> %d'],
  ['𠮷 野 家', '𠮷野家'],
])('poppler and PDFium extract the tokens %s as %s', async (tokens, expectedText) => {
  const output = await writeLayer(typesetLine(tokens, 50, 50));

  expect([readPageTexts(output)[0], await readWithPdfium(output)]).toEqual([
    expectedText,
    expectedText,
  ]);
});

test('poppler extracts an Arabic word in logical order', async () => {
  expect(readPageTexts(await writeLayer(typesetLine('مرحبا', 50, 50)))[0]).toContain('مرحبا');
});

test('any words read back with their text, marks and position', async () => {
  const text = fc
    .string({ unit: 'grapheme', minLength: 1, maxLength: 6 })
    .filter((value) => /^[^\s\p{C}]+$/u.test(value));
  const marks = fc.record({
    text,
    confidence: fc.nat(100).map((value) => value / 100),
    isUncertain: fc.boolean(),
    isCorrected: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(marks, { minLength: 1 }), fc.nat(359), async (records, degrees) => {
      const words = records.map((record, index) => ({
        ...record,
        quad: mapQuad(
          convertRectToQuad({ x: 300, y: 20 * index, width: 40, height: 12 }),
          (point) => rotatePoint(point, convertToRadians(degrees)),
        ),
        lineIndex: index,
        paragraphIndex: index >> 1,
      }));

      const actualWords = readTextLayer(await openPage(await writeLayer(words)));

      expect(actualWords).toEqual(words.map((word) => ({ ...word, quad: expect.anything() })));
      const errors = words.flatMap(({ quad }, index) =>
        quad.map((corner, cornerIndex) =>
          getDistance(corner, actualWords[index].quad[cornerIndex]),
        ),
      );
      expect(Math.max(...errors)).toBeLessThan(0.6);
    }),
    { numRuns: 40 },
  );
});

test('the layer is still editable after another tool turns the page', async () => {
  const rotated = transformWithQpdf(await writeLayer(typesetLine('deposit', 50, 100)), [
    '--rotate=90',
    '--object-streams=generate',
  ]);

  const [{ text, quad }] = readTextLayer(await openPage(rotated));

  expect([text, getBoundingRect(quad)]).toMatchObject([
    'deposit',
    { x: expect.closeTo(732, 0), y: expect.closeTo(50, 0) },
  ]);
});

describe('corrections', () => {
  async function correctSecondWord(text) {
    const words = typesetLine('pays 1,2OO today', 50, 50).map((word, index) => ({
      ...word,
      isUncertain: index > 0,
    }));
    const original = await writeLayer(words);
    const savedWords = readTextLayer(await openPage(original));
    return writeLayer(savedWords.with(1, correctWord(savedWords[1], text)), original);
  }

  test.each([
    ['1,200', 'pays 1,200 today'],
    [' 1\n200\u0000', 'pays 1 200 today'],
    ['', 'pays today'],
  ])('%j replaces the word', async (text, expectedText) => {
    const [words] = readWordBoxes(await correctSecondWord(text));

    expect(words.map((word) => word.text).join(' ')).toBe(expectedText);
  });

  test('the earlier layer is not left in the file', async () => {
    expect(expandPdf(await correctSecondWord('1,200')).match(/SheafTextLayer/g)).toHaveLength(1);
  });

  test('a deletion counts as a correction in the summary', async () => {
    expect(getLayerSummary(await openPage(await correctSecondWord('')))).toEqual({
      wordCount: 2,
      uncertainWordCount: 1,
      hasCorrections: true,
    });
  });
});

describe.each(['inherited', 'referenced'])('pages with one %s resource dictionary', (sharing) => {
  const PAGE_COUNT = 40;
  const indexes = Array.from({ length: PAGE_COUNT }, (_, index) => index);
  const getPageRef = (index) => `${5 + 2 * index} 0 R`;
  const resources = `<< /XObject << ${indexes.map((index) => `/Scan${index} 4 0 R`).join(' ')} >> >>`;
  const input = buildRawPdf([
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${indexes.map(getPageRef).join(' ')}] /Count ${PAGE_COUNT} ` +
      `/MediaBox [0 0 595 842] ${sharing === 'inherited' ? `/Resources ${resources}` : ''} >>`,
    resources,
    formatRawStream(GRAY_BOX, '/Subtype /Form /BBox [0 0 595 842]'),
    ...indexes.flatMap((index) => [
      `<< /Type /Page /Parent 2 0 R /Contents ${6 + 2 * index} 0 R ` +
        `${sharing === 'referenced' ? '/Resources 3 0 R' : ''} >>`,
      formatRawStream(`/Scan${index} Do`),
    ]),
  ]);
  const writeAllLayers = () =>
    editBytes(input, (pdf) => {
      for (const index of indexes) {
        writeTextLayer(pdf.getPage(index), typesetLine(`page${index}`, 50, 50));
      }
    });

  test('do not each get a copy of it', async () => {
    // One in the page's content, and one in its resources.
    expect(expandPdf(await writeAllLayers()).match(/\/Scan7\b/g)).toHaveLength(2);
  });

  test('keep their look and get their own text', async () => {
    const output = await writeAllLayers();

    expect(readPageTexts(output)).toEqual(indexes.map((index) => `page${index}`));
    expect(Buffer.compare(renderPage(output, 7).data, renderPage(input, 7).data)).toBe(0);
  });
});

test('a page that was not recognized has no layer', async () => {
  const page = await openPage(buildContentPdf([GRAY_BOX]));

  expect([getLayerSummary(page), readTextLayer(page)]).toEqual([null, null]);
});
