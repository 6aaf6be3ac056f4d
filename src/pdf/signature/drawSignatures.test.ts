import fc from 'fast-check';
import sharp from 'sharp';

import { createNodeAssetLoader } from '../../../dev/node/assetLoader';
import { buildFormPdf } from '../../../test/forms/fixtures';
import {
  buildContentPdf,
  buildRawPdf,
  buildTextPdf,
  formatRawStream,
} from '../../../test/pdf/fixtures';
import { editBytes } from '../../../test/pdf/memoryFiles';
import {
  checkPdf,
  expandPdf,
  readPageTexts,
  readWordBoxes,
  renderPage,
  transformWithQpdf,
} from '../../../test/pdf/readers';
import { findInkBounds, getEdgeError } from '../../../test/signature/ink';
import { interpolatePoint } from '../../core/geometry';
import { writeForm } from '../forms/writeForm';
import { drawSignatures } from './drawSignatures';
import { formatSvgPath, traceInk } from './ink';

/** The two renderers shade edge pixels differently, but none may be ink in one and paper in the other. */
const ANTIALIASING_TOLERANCE = 160;

function createLine(from, to) {
  return Array.from({ length: 31 }, (_, index) => interpolatePoint(from, to, index / 30));
}

const L_INK = traceInk([
  [
    ...createLine({ x: 20, y: 20 }, { x: 20, y: 120 }),
    ...createLine({ x: 20, y: 120 }, { x: 80, y: 120 }),
  ],
]);

function createPlacement(x, y, { ink = L_INK, pageIndex = 0, color = '#000000' } = {}) {
  return { ink, color, pageIndex, rect: { ...ink.bounds, x, y } };
}

async function signBytes(bytes, placements, password) {
  const output = await editBytes(
    bytes,
    (pdf, task) => drawSignatures(pdf, placements, task),
    password,
  );
  checkPdf(output, { password });
  return output;
}

/** Draws the SVG of the preview with librsvg, and returns the red component of each pixel. */
function renderPreview({ ink, rect }, { width, height }) {
  const { bounds, outlines } = ink;
  const paths = outlines.map((outline) => `<path d="${formatSvgPath(outline)}"/>`);
  const svg = `<svg width="${width}" height="${height}">
    <svg x="${rect.x}" y="${rect.y}" width="${rect.width}" height="${rect.height}"
      viewBox="${bounds.x} ${bounds.y} ${bounds.width} ${bounds.height}">${paths.join('')}</svg></svg>`;
  return sharp(Buffer.from(svg))
    .flatten({ background: 'white' })
    .extractChannel(0)
    .raw()
    .toBuffer();
}

test.each([0, 90, 180, 270])(
  'an L at the bottom right of a page with /Rotate %i equals the preview',
  async (rotation) => {
    const input = buildContentPdf([''], `/Rotate ${rotation}`);
    const { width, height } = renderPage(input, 0);
    const placement = createPlacement(width - 80, height - 120);

    const { data } = renderPage(await signBytes(input, [placement]), 0);

    const preview = await renderPreview(placement, { width, height });
    expect(preview.filter((red) => red < 128).length).toBeGreaterThan(400);
    expect(
      preview.filter((red, index) => Math.abs(red - data[index * 3]) > ANTIALIASING_TOLERANCE),
    ).toHaveLength(0);
  },
);

test('the ink fills its rectangle on any rotated, cropped or unbalanced page', async () => {
  const offset = fc.integer({ min: -200, max: 200 });
  const pageEntries = fc
    .tuple(fc.constantFrom(0, 90, 180, 270, -90), offset, offset)
    .map(
      ([rotation, x, y]) =>
        `/Rotate ${rotation} /MediaBox [${x} ${y} ${x + 400} ${y + 500}] ` +
        `/CropBox [${x + 30} ${y + 50} ${x + 380} ${y + 470}]`,
    );
  const content = fc.constantFrom('', 'q 2 0 0 2 9 9 cm', '1 0 0 -1 0 842 cm', '0 0 1 1 re W n');
  const scale = fc.constantFrom(0.6, 1, 2);
  await fc.assert(
    fc.asyncProperty(
      pageEntries,
      content,
      fc.nat(100),
      scale,
      async (entries, source, position, factor) => {
        const { width, height } = L_INK.bounds;
        const rect = {
          x: position,
          y: 100 - position,
          width: width * factor,
          height: height * factor,
        };

        const output = await signBytes(buildContentPdf([source], entries), [
          { ...createPlacement(0, 0), rect },
        ]);

        expect(getEdgeError(findInkBounds(renderPage(output, 0)), rect)).toBeLessThan(2);
      },
    ),
    { numRuns: 20 },
  );
});

test('each signature has its own page and color', async () => {
  const placements = [
    createPlacement(0, 0),
    createPlacement(0, 0, { pageIndex: 2, color: '#1D4ED8' }),
  ];

  const output = await signBytes(buildContentPdf(['', '', '']), placements);

  expect([0, 1, 2].map((pageIndex) => renderPage(output, pageIndex).getPixel(2, 50))).toEqual([
    [0, 0, 0],
    [255, 255, 255],
    [0x1d, 0x4e, 0xd8],
  ]);
});

test('a signature used many times is stored once, as vectors', async () => {
  const placements = [0, 100, 200].map((x) => createPlacement(x, 0));

  const output = expandPdf(await signBytes(buildContentPdf(['']), placements));

  expect(output.match(/\/Subtype \/(Form|Image)/g)).toEqual(['/Subtype /Form']);
});

describe('over a form field with a green background', () => {
  const [INK, GREEN] = [
    [0, 0, 0],
    [0, 255, 0],
  ];
  const form = buildFormPdf([
    { entries: '/T (a) /FT /Tx /Rect [90 682 300 722] /MK << /BG [0 1 0] /R 180 >>' },
  ]);
  const fillForm = (bytes) =>
    editBytes(bytes, (pdf, task) =>
      writeForm(pdf, new Map([['a', 'Ada']]), createNodeAssetLoader(), task),
    );
  const signForm = (bytes) => signBytes(bytes, [createPlacement(100, 100)]);

  test.each([
    ['that is empty', () => signForm(form)],
    ['that was filled before', async () => signForm(await fillForm(form))],
    ['that is filled afterwards', async () => fillForm(await signForm(form))],
  ])('%s, the ink shows and the background stays', async (_order, buildOutput) => {
    const { getPixel } = renderPage(await buildOutput(), 0);

    expect([getPixel(102, 140), getPixel(200, 125)]).toEqual([INK, GREEN]);
  });

  test('its value stays where it was', async () => {
    const filledForm = await fillForm(form);

    expect(readWordBoxes(await signForm(filledForm))).toEqual(readWordBoxes(filledForm));
  });
});

test('signing across a round radio button paints no square behind it', async () => {
  const form = buildFormPdf([
    { entries: '/T (a) /FT /Btn /Ff 32768 /Rect [90 682 130 722] /MK << /BG [0 1 0] >>' },
  ]);

  const output = await signBytes(form, [createPlacement(100, 100)]);

  expect(renderPage(output, 0).getPixel(128, 122)).toEqual(renderPage(form, 0).getPixel(128, 122));
});

test('a protected file keeps its text and gains the ink', async () => {
  const password = 'abcd';
  const input = transformWithQpdf(buildTextPdf(['Lease']), [
    '--encrypt',
    password,
    password,
    '256',
    '--',
  ]);

  const output = await signBytes(input, [createPlacement(0, 300)], password);

  expect(readPageTexts(output, { password })).toEqual(['Lease']);
  expect(renderPage(output, 0, { password }).getPixel(2, 350)).toEqual([0, 0, 0]);
  expect(() => checkPdf(output)).toThrow('invalid password');
});

describe('on a page with an opaque stamp', () => {
  const stampedPdf = buildRawPdf([
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Annots [4 0 R] >>',
    '<< /Subtype /Stamp /Rect [90 682 290 722] /AP << /N 5 0 R >> >>',
    formatRawStream('0 1 0 rg 0 0 200 40 re f', '/Subtype /Form /BBox [0 0 200 40]'),
  ]);

  test('the ink shows above the stamp', async () => {
    const { getPixel } = renderPage(await signBytes(stampedPdf, [createPlacement(100, 100)]), 0);

    expect(getPixel(102, 140)).toEqual([0, 0, 0]);
    expect(getPixel(200, 140)).toEqual([0, 255, 0]);
  });

  test('a signature beside the stamp adds no annotation', async () => {
    const output = await signBytes(stampedPdf, [createPlacement(100, 400)]);

    expect(expandPdf(output).match(/\/Subtype \/Stamp/g)).toHaveLength(1);
  });
});
