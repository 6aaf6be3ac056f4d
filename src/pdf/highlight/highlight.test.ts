import fc from 'fast-check';

import { buildRawPdf, buildTextPdf } from '../../../test/pdf/fixtures';
import { editBytes, openBytes } from '../../../test/pdf/memoryFiles';
import {
  checkPdf,
  expandPdf,
  readWordBoxes,
  renderPage,
  transformWithQpdf,
} from '../../../test/pdf/readers';
import { readHighlightAnnotations } from '../../../test/viewer/annotations';
import { convertRectToQuad } from '../../core/geometry';
import { createTask } from '../../core/task';
import { applyHighlightEdits } from './highlightEdits';
import { readHighlights, readPageHighlights } from './readHighlights';
import { writeHighlightEdits } from './writeHighlights';

const RECT = { x: 100, y: 200, width: 80, height: 20 };
const WHITE = [255, 255, 255];

function createHighlight(fields = {}) {
  return {
    id: 'new',
    pageIndex: 0,
    quads: [convertRectToQuad(RECT)],
    text: 'two words',
    colour: '#FFD600',
    ...fields,
  };
}

const saveEdits = (bytes, edits, password) =>
  editBytes(bytes, (pdf) => writeHighlightEdits(pdf, edits), password);
const addHighlight = (bytes, fields, password) =>
  saveEdits(bytes, [{ type: 'add', highlight: createHighlight(fields) }], password);
const readSaved = async (bytes) => readPageHighlights(await openBytes(bytes), createTask());

function expectColor(pixel, expectedPixel) {
  pixel.forEach((value, channel) =>
    expect(Math.abs(value - expectedPixel[channel])).toBeLessThan(4),
  );
}

test('writes a standard annotation with QuadPoints and an appearance stream', async () => {
  const bytes = await addHighlight(buildTextPdf(['Lease']));
  checkPdf(bytes);
  expect(readHighlightAnnotations(bytes)).toMatchObject([
    {
      '/QuadPoints': [100, 642, 180, 642, 100, 622, 180, 622],
      '/Rect': [100, 622, 180, 642],
      '/F': 4,
      '/AP': { '/N': expect.stringMatching(/ R$/) },
    },
  ]);
});

test.each([0, 90, 180, 270])(
  'covers the chosen area of a cropped page rotated by %i',
  async (rotation) => {
    const page = `/MediaBox [20 30 615 872] /CropBox [50 100 500 700] /Rotate ${rotation}`;
    const { getPixel } = renderPage(await addHighlight(buildTextPdf([''], page)), 0, { dpi: 72 });
    for (const [x, y] of [
      [102, 202],
      [178, 218],
    ])
      expectColor(getPixel(x, y), [255, 239, 153]);
    for (const [x, y] of [
      [93, 210],
      [187, 210],
      [140, 197],
      [140, 223],
    ])
      expect(getPixel(x, y)).toEqual(WHITE);
  },
);

test('keeps the text under a highlight black', async () => {
  const original = buildTextPdf(['HIGHLIGHT']);
  const quads = [convertRectToQuad(readWordBoxes(original)[0][0])];
  const { data } = renderPage(await addHighlight(original, { quads, colour: '#2979FF' }), 0, {
    dpi: 144,
  });
  expect(data.some((blue, index) => index % 3 === 2 && blue < 10)).toBe(true);
});

test('stores any text as text, and gives the index eight numbers per quad', async () => {
  const text = 'a) \\ (b /Root 東京 😀';
  const pdf = await openBytes(await addHighlight(buildTextPdf(['A', 'B']), { pageIndex: 1, text }));
  expect(await readHighlights(pdf)).toEqual([
    { pageIndex: 1, text, colour: '#FFD600', quads: [[100, 200, 180, 200, 180, 220, 100, 220]] },
  ]);
});

test('keeps a protected file encrypted, its highlighted text included', async () => {
  const encrypted = transformWithQpdf(buildTextPdf(['A']), ['--encrypt', 'abcd', 'o', '256', '--']);
  const bytes = await addHighlight(encrypted, {}, 'abcd');
  expect(readHighlightAnnotations(bytes, 'abcd')).toMatchObject([{ '/SheafText': 'u:two words' }]);
  expect(Buffer.from(bytes).toString('latin1')).not.toMatch(/00740077006F/i);
});

describe("another app's highlight", () => {
  const annotatedPdf = buildRawPdf([
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources << >> /Annots [4 0 R 5 0 R 6 0 R 7 0 R] >>',
    '<< /Subtype /Highlight /Rect [100 622 180 642] /QuadPoints [100 622 180 622 180 642 100 642] /C [0 1 1 0] /Contents (Check this) /Popup 5 0 R >>',
    '<< /Subtype /Popup /Parent 4 0 R /Rect [300 300 400 400] >>',
    '<< /Subtype /Text /IRT 4 0 R /Contents (Private reply) /Rect [300 300 320 320] >>',
    '<< /Subtype /Link /Rect [0 0 10 10] /A << /S /URI /URI (https://example.com) >> >>',
  ]);

  test('is read with counterclockwise QuadPoints and a CMYK colour', async () => {
    expect(await readSaved(annotatedPdf)).toMatchObject([
      { quads: [convertRectToQuad(RECT)], colour: '#FF0000', text: 'Check this' },
    ]);
  });

  test('keeps its note when it is recoloured', async () => {
    const [highlight] = await readSaved(annotatedPdf);
    const bytes = await saveEdits(annotatedPdf, [
      { type: 'recolor', highlight: { ...highlight, colour: '#00C853' } },
    ]);
    expectColor(renderPage(bytes, 0, { dpi: 72 }).getPixel(140, 210), [153, 233, 186]);
    expect(readHighlightAnnotations(bytes)).toMatchObject([{ '/Contents': 'u:Check this' }]);
  });

  test('is removed with its pop-up and replies, and nothing else', async () => {
    const [highlight] = await readSaved(annotatedPdf);
    const bytes = await saveEdits(annotatedPdf, [{ type: 'remove', highlight }]);
    checkPdf(bytes);
    expect(expandPdf(bytes)).not.toMatch(/Highlight|Popup|Check this|Private reply/);
    expect(expandPdf(bytes)).toContain('example.com');
  });
});

test('the saved file holds what the screen showed, after any sequence of edits', async () => {
  const original = await addHighlight(buildTextPdf(['A', 'B']));
  const saved = await readSaved(original);
  const steps = fc.array(
    fc.record({
      type: fc.constantFrom('add', 'recolor', 'remove'),
      choice: fc.nat(50),
      colour: fc.constantFrom('#00C853', '#2979FF', '#FF4081'),
    }),
    { maxLength: 8 },
  );
  const summarizeHighlights = (highlights) =>
    highlights.map(({ pageIndex, text, colour }) => `${pageIndex} ${text} ${colour}`).sort();

  await fc.assert(
    fc.asyncProperty(steps, async (editSteps) => {
      const edits = [];
      for (const [index, { type, choice, colour }] of editSteps.entries()) {
        const shown = applyHighlightEdits(saved, edits);
        const added = createHighlight({
          id: `new ${index}`,
          text: `${index}`,
          pageIndex: choice % 2,
        });
        const target = type === 'add' ? added : shown[choice % shown.length];
        if (target) edits.push({ type, highlight: { ...target, colour } });
      }
      const result = await readSaved(await saveEdits(original, edits));
      expect(summarizeHighlights(result)).toEqual(
        summarizeHighlights(applyHighlightEdits(saved, edits)),
      );
    }),
    { numRuns: 40 },
  );
});
