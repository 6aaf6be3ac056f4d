import sharp from 'sharp';

import { createNodeAssetLoader } from '../../../dev/node/assetLoader';
import { writeBytes } from '../../../test/pdf/memoryFiles';
import { checkPdf, readPageTexts, renderPage } from '../../../test/pdf/readers';
import { compareInk } from '../../../test/text/compareInk';
import { readViewerWords } from '../../../test/text/readViewerWords';
import { SCRIPT_SAMPLES } from '../../../test/text/scriptSamples';
import { joinWords } from '../../core/pageWords';
import { setEntries } from '../objects';
import { createPdf } from '../pdfFile';
import { layOutLines } from './layOutLines';
import { getLineOutline } from './outlines';
import { TextShaper } from './shaper';
import { TextPainter } from './textPainter';

const PAGE = { width: 2000, height: 130 };
const ORIGIN = { x: 20, y: 45 };
const DIRECTION_MARKS = /[\u202a-\u202c]/g;

const shaper = new TextShaper(createNodeAssetLoader());

async function paintLine(span) {
  await shaper.loadFonts([span]);
  const [line] = layOutLines(shaper, [span], { fontSize: 60 });
  const pdf = createPdf();
  const painter = new TextPainter(pdf.context);
  setEntries(pdf.addPage(PAGE).dict, {
    Contents: pdf.context.register(pdf.context.stream(painter.drawLine(line, ORIGIN.x, ORIGIN.y))),
    Resources: { Font: painter.fontResources },
  });
  painter.embedFonts();
  return { line, bytes: await writeBytes(pdf) };
}

/** Draws the original font's outlines, which have not been through subsetting. */
function renderOutline(line) {
  const paths = getLineOutline(line).paths.map(
    ({ data, strokeWidth }) => `<path d="${data}" stroke-width="${strokeWidth}"/>`,
  );
  const svg = `<svg width="${PAGE.width}" height="${PAGE.height}">
    <g transform="matrix(1 0 0 -1 ${ORIGIN.x} ${PAGE.height - ORIGIN.y})" stroke="black">${paths}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: 'white' }).raw().toBuffer();
}

async function compareWithOutline({ line, bytes }) {
  return compareInk(await renderOutline(line), renderPage(bytes, 0, { dpi: 72 }).data);
}

describe.each(Object.entries(SCRIPT_SAMPLES))('%s', (_, text) => {
  let painted;
  beforeAll(async () => {
    painted = await paintLine({ text });
  });

  test('poppler draws the shaped glyphs', async () => {
    checkPdf(painted.bytes);
    expect(await compareWithOutline(painted)).toBeLessThan(0.2);
  });

  test('poppler extracts the text', () => {
    expect(readPageTexts(painted.bytes)[0].replace(DIRECTION_MARKS, '')).toBe(text);
  });

  test('the Viewer selects the text, one line high', async () => {
    const words = await readViewerWords(painted.bytes);
    expect(joinWords(words).normalize()).toBe(text.normalize());
    for (const { quad } of words) {
      expect(Math.abs(quad[3].y - quad[0].y)).toBeLessThan(1.7 * painted.line.fontSize);
    }
  });
});

test('synthetic bold and italic are drawn as their outlines say', async () => {
  const painted = await paintLine({ text: '机密 Bold שלום', isBold: true, isItalic: true });
  expect(await compareWithOutline(painted)).toBeLessThan(0.2);
});

test('only the glyphs in use are embedded', async () => {
  const { bytes } = await paintLine({ text: SCRIPT_SAMPLES.Chinese });
  expect(bytes.length).toBeLessThan(10_000);
});
