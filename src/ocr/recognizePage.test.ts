import sharp from 'sharp';

import { createNodeOcr } from '../../dev/node/ocr';
import { recognizeBytes } from '../../test/ocr/recognizeBytes';
import { buildScanPdf, scanPdf } from '../../test/ocr/scanPdf';
import { buildContentPdf, buildTextPdf } from '../../test/pdf/fixtures';
import { openBytes } from '../../test/pdf/memoryFiles';
import { readPdfInfo, readWordBoxes } from '../../test/pdf/readers';
import { readTextLayer } from '../pdf/text-layer/textLayer';
import { joinParagraphs } from './paragraphs';

/* These tests run Tesseract with Android's data and settings. */

const LINE = 'The tenant pays the deposit';
const ROTATIONS = [0, 90, 180, 270];
const PROSE = [
  'The tenant agrees to pay a deposit of 1,200 before',
  'moving in. The deposit is held for the length of the',
  'tenancy and is returned within fourteen days.',
];

const ocr = createNodeOcr();
afterAll(() => ocr.close());

const formatText = (text, x, y, size = 11) => `BT /F1 ${size} Tf ${x} ${y} Td (${text}) Tj ET\n`;

async function readParagraphs(scan, options) {
  const { output } = await recognizeBytes(await scan, { ocr, ...options });
  return joinParagraphs([readTextLayer((await openBytes(output)).getPage(0)) ?? []]);
}

/** Compares with the digital page that was scanned, as poppler reads both. */
function expectSameWordBoxes(output, original) {
  const [[actualWords], [expectedWords]] = [output, original].map((bytes) => readWordBoxes(bytes));
  expect(actualWords.map(({ text }) => text)).toEqual(expectedWords.map(({ text }) => text));
  const errors = actualWords.flatMap((word, index) =>
    ['x', 'y', 'width', 'height'].map((key) => Math.abs(word[key] - expectedWords[index][key])),
  );
  expect(Math.max(...errors)).toBeLessThan(3);
}

describe('geometry', () => {
  test.each(
    ROTATIONS.flatMap((rotation) => ROTATIONS.map((pageRotation) => [rotation, pageRotation])),
  )(
    'a line at %i degrees on a page with /Rotate %i is upright and aligned',
    async (rotation, pageRotation) => {
      const input = await buildScanPdf([[LINE]], {
        rotation,
        dpi: 100,
        pageEntries: `/Rotate ${pageRotation}`,
      });

      expectSameWordBoxes((await recognizeBytes(input, { ocr })).output, buildTextPdf([LINE]));
    },
  );

  test('a sideways page keeps its /Rotate unless it is to be turned upright', async () => {
    const input = await buildScanPdf([[LINE]], { rotation: 90, dpi: 100 });

    const { output } = await recognizeBytes(input, { ocr, shouldTurnUpright: false });

    expect(readPdfInfo(output)['Page rot']).toBe('0');
    expectSameWordBoxes(output, buildTextPdf([LINE], '/Rotate 90'));
  });

  test.each([
    ['an offset MediaBox', { pageEntries: '/MediaBox [100 200 695 1042]', origin: [100, 200] }, ''],
    [
      'a smaller CropBox',
      { pageEntries: '/CropBox [40 300 500 820]' },
      '/CropBox [40 300 500 820]',
    ],
  ])('words cover the print on a page with %s', async (_title, options, originalEntries) => {
    const { output } = await recognizeBytes(await buildScanPdf([[LINE]], options), { ocr });

    expectSameWordBoxes(output, buildTextPdf([LINE], originalEntries));
  });
});

describe('the work on a clean, upright page', () => {
  const images = [];

  beforeAll(async () => {
    const recognize = (image, options) => {
      images.push(Buffer.from(image.base64, 'base64'));
      return ocr.recognize(image, options);
    };
    const lines = Array(3).fill('the tenant returned these papers');
    await recognizeBytes(await buildScanPdf([lines]), { ocr: { ...ocr, recognize } });
  });

  test('leaves out the inverted sample', async () => {
    const [sample, page] = await Promise.all(images.map((image) => sharp(image).metadata()));

    expect(images).toHaveLength(2);
    expect(sample.height).toBe(page.height);
  });

  test('gives the engine images of one channel', async () => {
    expect((await sharp(images[0]).metadata()).channels).toBe(1);
  });
});

describe('difficult scans', () => {
  const drawOver = (shapes) => (image) =>
    image.composite([
      {
        input: Buffer.from(`<svg width="1200" height="1700">${shapes}</svg>`),
        gravity: 'northwest',
      },
    ]);

  test.each([
    ['low resolution', { dpi: 60 }],
    ['skew', { transformImage: (image) => image.rotate(-7, { background: 'white' }) }],
    [
      'a hard shadow',
      { transformImage: drawOver('<rect x="400" width="800" height="1700" opacity="0.55"/>') },
    ],
    ['light text on a dark page', { transformImage: (image) => image.negate({ alpha: false }) }],
    ['a stamp over the text', { overlay: formatText('PAID', 100, 740, 60) }],
  ])('a paragraph is read despite %s', async (_title, options) => {
    expect(await readParagraphs(buildScanPdf([PROSE], options))).toEqual([PROSE.join(' ')]);
  });

  test('a photo of a page on a desk is read', async () => {
    const page = PROSE.map((line, index) => formatText(line, 40, 700 - 26 * index, 20)).join('');
    const photo = buildContentPdf([
      `0.2 g 0 0 595 842 re f 0.8 0.1 -0.05 0.8 80 50 cm 0.9 g 0 0 595 842 re f 0 g ${page}`,
    ]);

    expect(await readParagraphs(scanPdf(photo))).toEqual([PROSE.join(' ')]);
  });

  test('a ruled table with a dark header is read row by row', async () => {
    const rows = [
      ['Item', 'Count', 'Price'],
      ['Oak dowel', '3', '7.25'],
      ['Brass hinge', '24', '13.10'],
      ['Masking tape', '6', '2.15'],
    ];
    const columns = [70, 250, 350];
    const cells = rows.flatMap((row, rowIndex) =>
      row.map((text, index) => {
        const [x, y] = [columns[index], 700 - 20 * rowIndex];
        const [paint, textGray] = rowIndex === 0 ? ['B', 1] : ['S', 0];
        return `0.2 g ${x} ${y} ${(columns[index + 1] ?? 450) - x} 20 re ${paint} ${textGray} g ${formatText(text, x + 4, y + 6)}`;
      }),
    );

    expect(await readParagraphs(scanPdf(buildContentPdf([cells.join('')])))).toEqual(
      rows.map((row) => row.join(' ')),
    );
  });

  test('small print under a large heading is read', async () => {
    const slide =
      formatText('Quarterly results for every office', 40, 700, 34) +
      formatText('Source: internal accounts', 40, 100, 9);

    expect(await readParagraphs(scanPdf(buildContentPdf([slide])))).toEqual([
      'Quarterly results for every office',
      'Source: internal accounts',
    ]);
  });

  test('entries of a table of contents stay with their page numbers, without the leaders', async () => {
    const entries = ['Rent 3', 'Deposit 14', 'Repairs 27', 'Notice 40'];
    const content = entries.map((entry, index) => {
      const [title, pageNumber] = entry.split(' ');
      const y = 700 - 20 * index;
      return (
        formatText(title, 70, y) +
        formatText('.'.repeat(90), 120, y) +
        formatText(pageNumber, 410, y)
      );
    });

    expect(
      await readParagraphs(scanPdf(buildContentPdf([content.join('')]), { dpi: 200 })),
    ).toEqual(entries);
  });

  test('accents are read in the chosen language', async () => {
    const text = 'Änderung der Öffnungszeiten für die Straße';

    expect(await readParagraphs(buildScanPdf([[text]]), { languages: ['de', 'en'] })).toEqual([
      text,
    ]);
  });

  test('a page with only specks and a drawing has no text', async () => {
    const specks = Array.from(
      { length: 60 },
      (_, index) => `${(index * 97) % 560} ${(index * 211) % 800} 1.5 1.5 re f`,
    );
    const drawing = '100 100 m 300 500 400 50 500 600 c S 200 600 120 80 re S';

    expect(
      await readParagraphs(scanPdf(buildContentPdf([`${specks.join(' ')} ${drawing}`]))),
    ).toEqual([]);
  });
});
