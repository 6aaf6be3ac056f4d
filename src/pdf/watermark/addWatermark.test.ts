import fc from 'fast-check';

import { createNodeAssetLoader } from '../../../dev/node/assetLoader';
import { buildContentPdf, buildTextPdf } from '../../../test/pdf/fixtures';
import { editBytes } from '../../../test/pdf/memoryFiles';
import {
  checkPdf,
  expandPdf,
  readPageTexts,
  renderPage,
  transformWithQpdf,
} from '../../../test/pdf/readers';
import { findInkBounds } from '../../../test/signature/ink';
import { compareInk } from '../../../test/text/compareInk';
import { readViewerWords } from '../../../test/text/readViewerWords';
import { TextShaper } from '../text/shaper';
import { addWatermark } from './addWatermark';

const DEFAULTS = { text: '机密 2027', opacity: 1, rotationDeg: 0, pageFrom: 1, pageTo: 1 };

const shaper = new TextShaper(createNodeAssetLoader());

function applyWatermark(bytes, options = {}, password?) {
  const watermark = { ...DEFAULTS, ...options };
  return editBytes(bytes, (pdf, task) => addWatermark(pdf, watermark, shaper, task), password);
}

const renderFirstPage = (bytes) => renderPage(bytes, 0, { dpi: 72 });

test('Chinese text and digits are embedded as text', async () => {
  const bytes = await applyWatermark(buildContentPdf(['']));
  checkPdf(bytes);
  expect(readPageTexts(bytes)).toEqual(['机密 2027']);
});

test.each([
  ['content that flips the page', '1 0 0 -1 0 842 cm', ''],
  ['an extra q', 'q 2 0 0 2 0 0 cm q 0 0 1 1 re W n', ''],
  ['an extra Q', 'Q Q 0.5 0 0 0.5 0 0 cm 3 Tr', ''],
  ['/Rotate 180', '', '/Rotate 180'],
  ['/Rotate 90', '', '/Rotate 90 /MediaBox [0 0 842 595]'],
  [
    '/Rotate 270 and a CropBox',
    '',
    '/Rotate 270 /MediaBox [0 0 999 999] /CropBox [100 200 942 795]',
  ],
])('a page with %s looks like a plain page', async (_, content, pageEntries) => {
  const expected = renderFirstPage(await applyWatermark(buildContentPdf([''])));
  const actual = renderFirstPage(await applyWatermark(buildContentPdf([content], pageEntries)));
  expect(compareInk(expected.data, actual.data)).toBeLessThan(0.05);
});

test('a positive angle rises to the right', async () => {
  const page = renderFirstPage(
    await applyWatermark(buildContentPdf(['']), { text: '————', rotationDeg: 45 }),
  );
  const getRed = (dx, dy) =>
    page.getPixel(Math.round(page.width / 2 + dx), page.height / 2 + dy)[0];
  expect(getRed(60, -60)).toBeLessThan(100);
  expect(getRed(60, 60)).toBe(255);
});

test('the text is centred and inside the page at any angle and page size', async () => {
  const side = fc.integer({ min: 100, max: 900 });
  await fc.assert(
    fc.asyncProperty(side, side, fc.nat(360), async (width, height, rotationDeg) => {
      const input = buildContentPdf([''], `/MediaBox [0 0 ${width} ${height}]`);
      const ink = findInkBounds(
        renderFirstPage(await applyWatermark(input, { text: 'HIGH', rotationDeg })),
      );
      expect(Math.abs(ink.x + ink.width / 2 - width / 2)).toBeLessThan(2);
      expect(Math.abs(ink.y + ink.height / 2 - height / 2)).toBeLessThan(2);
      expect(Math.max(ink.width / width, ink.height / height)).toBeLessThan(0.82);
      expect(Math.max(ink.width, ink.height)).toBeGreaterThan(0.6 * Math.min(width, height));
    }),
    { numRuns: 12 },
  );
});

test.each([0.1, 0.5, 1])('opacity %d is even where strokes overlap', async (opacity) => {
  const { data } = renderFirstPage(await applyWatermark(buildContentPdf(['']), { opacity }));
  const darkest = data.reduce((first, second) => Math.min(first, second));
  expect(Math.abs(darkest - 255 * (1 - 0.7 * opacity))).toBeLessThan(3);
});

test('only the pages of the range change', async () => {
  const bytes = await applyWatermark(buildTextPdf(['a', 'b', 'c', 'd']), {
    pageFrom: 2,
    pageTo: 3,
  });
  const isMarked = readPageTexts(bytes).map((text) => text.includes('机密'));
  expect(isMarked).toEqual([false, true, true, false]);
});

test('all pages share one copy', async () => {
  const bytes = await applyWatermark(buildTextPdf(Array(50).fill('a')), { pageTo: 50 });
  expect(expandPdf(bytes).match(/\/Subtype \/Form/g)).toHaveLength(1);
});

test('search and selection see the same words as before', async () => {
  const input = buildTextPdf(['Rent is due monthly']);
  const expectedWords = await readViewerWords(input);
  expect(expectedWords).toHaveLength(4);
  expect(await readViewerWords(await applyWatermark(input))).toEqual(expectedWords);
});

test('a protected file keeps its password', async () => {
  const input = transformWithQpdf(buildTextPdf(['a']), ['--encrypt', 'abcd', 'abcd', '256', '--']);
  const bytes = await applyWatermark(input, {}, 'abcd');
  expect(() => readPageTexts(bytes)).toThrow();
  expect(readPageTexts(bytes, { password: 'abcd' })[0]).toContain('机密 2027');
});

test.each([
  [' \u200b\n', 'emptyText'],
  ['ሰላም', 'unsupportedCharacters'],
])('the text %j is refused with %s', async (text, code) => {
  await expect(applyWatermark(buildTextPdf(['a']), { text })).rejects.toMatchObject({ code });
});
