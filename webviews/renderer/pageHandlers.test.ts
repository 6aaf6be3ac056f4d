import fc from 'fast-check';

import { createNodeWorkerContext } from '../../dev/node/renderer';
import { getImageBytes } from '../../src/core/encodedImage';
import { convertToRadians, getBoundingRect, getDistance } from '../../src/core/geometry';
import {
  buildContentPdf,
  buildRawPdf,
  buildTextPdf,
  formatRawStream,
} from '../../test/pdf/fixtures';
import { readWordBoxes, transformWithQpdf } from '../../test/pdf/readers';
import { openRenderedBytes } from '../../test/viewer/renderedBytes';

const CROPPED = '/MediaBox [20 30 615 872] /CropBox [50 400 500 820]';

async function renderPixels(bytes, options = {}) {
  const document = await openRenderedBytes(bytes);
  const image = await document.renderPage(0, { widthPx: 595, format: 'png', ...options });
  const { data, width, height } = await createNodeWorkerContext().decodeImage(getImageBytes(image));
  return {
    width,
    height,
    getPixel: (x, y) => [...data.subarray((y * width + x) * 4, (y * width + x) * 4 + 3)],
    darkPixelCount: data.filter((value, index) => index % 4 === 0 && value < 128).length,
  };
}

function buildSinglePagePdf({ content = '', catalog = '', page = '', objects = [] }) {
  return buildRawPdf([
    `<< /Type /Catalog /Pages 2 0 R ${catalog} >>`,
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R ${page} >>`,
    formatRawStream(content),
    ...objects,
  ]);
}

/** "東京都" in a Japanese font that the file does not embed. */
const japanesePdf = buildSinglePagePdf({
  content: 'BT /F1 40 Tf 72 700 Td <67714EAC90FD> Tj ET',
  page: '/Resources << /Font << /F1 5 0 R >> >>',
  objects: [
    '<< /Type /Font /Subtype /Type0 /BaseFont /HeiseiMin-W3 /Encoding /UniJIS-UCS2-H /DescendantFonts [6 0 R] >>',
    '<< /Type /Font /Subtype /CIDFontType0 /BaseFont /HeiseiMin-W3 /FontDescriptor 7 0 R /CIDSystemInfo << /Registry (Adobe) /Ordering (Japan1) /Supplement 2 >> >>',
    '<< /Type /FontDescriptor /FontName /HeiseiMin-W3 /Flags 6 /FontBBox [-123 -257 1001 910] /ItalicAngle 0 /Ascent 723 /Descent -241 /CapHeight 709 /StemV 69 >>',
  ],
});

describe('opening', () => {
  const encrypted = transformWithQpdf(buildTextPdf(['Secret']), [
    '--encrypt',
    'pässwört',
    'o',
    '256',
    '--',
  ]);

  test('gives the displayed size of a cropped and rotated page', async () => {
    const document = await openRenderedBytes(buildTextPdf(['A'], `${CROPPED} /Rotate 90`));
    expect(document.pageSizes).toEqual([{ width: 420, height: 450 }]);
  });

  test('reads a protected file with its password', async () => {
    const document = await openRenderedBytes(encrypted, 'pässwört');
    expect(await document.getPageText(0)).toBe('Secret');
  });

  test.each([
    ['passwordRequired', encrypted, undefined],
    ['incorrectPassword', encrypted, 'abce'],
    ['damagedPdf', new TextEncoder().encode('<html></html>'), undefined],
    ['damagedPdf', new Uint8Array(), undefined],
  ])('fails with %s', async (code, bytes, password) => {
    await expect(openRenderedBytes(bytes, password)).rejects.toMatchObject({ code });
  });

  test('rejects calls on a closed document', async () => {
    const document = await openRenderedBytes(buildTextPdf(['A']));
    await document.close();
    await expect(document.getPageWords(0)).rejects.toMatchObject({ code: 'cancelled' });
  });

  test('names a page index that is out of range', async () => {
    const document = await openRenderedBytes(buildTextPdf(['A']));
    await expect(document.getPageWords(7)).rejects.toThrow(
      'pageIndex 7 is out of range for pageCount 1',
    );
  });
});

describe('renderPage', () => {
  const redSquarePdf = buildContentPdf(['1 0 0 rg 100 642 100 100 re f']);

  test('draws the content in its colours on white', async () => {
    const { getPixel } = await renderPixels(redSquarePdf);
    expect(getPixel(150, 150)).toEqual([255, 0, 0]);
    expect(getPixel(50, 50)).toEqual([255, 255, 255]);
  });

  test('draws only the requested region', async () => {
    const region = { x: 150, y: 150, width: 100, height: 25 };
    const { width, height, getPixel } = await renderPixels(redSquarePdf, { widthPx: 400, region });
    expect([width, height]).toEqual([400, 100]);
    expect(getPixel(197, 50)).toEqual([255, 0, 0]);
    expect(getPixel(203, 50)).toEqual([255, 255, 255]);
  });

  test('limits the size of a very long page', async () => {
    const document = await openRenderedBytes(buildContentPdf([''], '/MediaBox [0 0 20 14000]'));
    const image = await document.renderPage(0, { widthPx: 1200, format: 'png' });
    expect(image.heightPx).toBeLessThanOrEqual(16_384);
    expect(image.heightPx / image.widthPx).toBeCloseTo(700, -1);
  });

  test('draws a form value that has no appearance stream', async () => {
    const formPdf = buildSinglePagePdf({
      catalog:
        '/AcroForm << /Fields [5 0 R] /NeedAppearances true /DR << /Font << /Helv 6 0 R >> >> >>',
      page: '/Annots [5 0 R]',
      objects: [
        '<< /Type /Annot /Subtype /Widget /FT /Tx /T (name) /V (Ada Lovelace) /DA (/Helv 20 Tf 0 g) /F 4 /Rect [100 700 400 740] /P 3 0 R >>',
        '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
      ],
    });
    expect((await renderPixels(formPdf)).darkPixelCount).toBeGreaterThan(200);
  });

  test('draws CJK text whose font is not embedded', async () => {
    expect((await renderPixels(japanesePdf)).darkPixelCount).toBeGreaterThan(800);
  });

  test('hides highlights for one call only', async () => {
    const document = await openRenderedBytes(
      buildContentPdf(
        [''],
        '/Annots [<< /Subtype /Highlight /C [1 1 0] /Rect [0 0 99 99] /QuadPoints [0 99 99 99 0 0 99 0] >>]',
      ),
    );
    const blankDocument = await openRenderedBytes(buildContentPdf(['']));
    const options = { widthPx: 100, format: 'png' };
    const blankImage = await blankDocument.renderPage(0, options);
    expect(await document.renderPage(0, { ...options, hidesHighlights: true })).toEqual(blankImage);
    expect(await document.renderPage(0, options)).not.toEqual(blankImage);
    expect(await document.renderPage(0, { ...options, hidesHighlights: true })).toEqual(blankImage);
  });
});

test('getSearchableTexts gives a page that cannot be loaded no text', async () => {
  const document = await openRenderedBytes(
    buildRawPdf([
      '<< /Type /Catalog /Pages 2 0 R >>',
      '<< /Type /Pages /Kids [3 0 R 9 0 R] /Count 2 >>',
      '<< /Type /Page /Parent 2 0 R >>',
    ]),
  );
  await expect(document.getPageWords(1)).rejects.toMatchObject({ code: 'damagedPdf' });
  expect(await document.call('getSearchableTexts', { startIndex: 1, endIndex: 2 })).toEqual(['']);
});

describe('getPageWords', () => {
  test.each([0, 90, 180, 270])(
    'agrees with poppler on a cropped page rotated by %i',
    async (rotation) => {
      const bytes = buildTextPdf(
        ['Pay the deposit\nbefore moving'],
        `${CROPPED} /Rotate ${rotation}`,
      );
      const words = await (await openRenderedBytes(bytes)).getPageWords(0);
      const [start, length] = rotation % 180 === 0 ? ['x', 'width'] : ['y', 'height'];

      expect(words.map(({ text }) => text)).toEqual(['Pay', 'the', 'deposit', 'before', 'moving']);
      for (const { text, quad } of words) {
        const expectedBox = readWordBoxes(bytes)[0].find((box) => box.text === text);
        expect(getBoundingRect(quad)[start]).toBeCloseTo(expectedBox[start], 0);
        expect(getBoundingRect(quad)[length]).toBeCloseTo(expectedBox[length], 0);
      }
    },
  );

  test('follows text at any angle', async () => {
    const helveticaWidthOfDeposit = 63.38;
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: -179, max: 180 }), async (degrees) => {
        const angle = convertToRadians(degrees);
        const [cosine, sine] = [Math.cos(angle).toFixed(5), Math.sin(angle).toFixed(5)];
        const matrix = `${cosine} ${sine} ${-sine} ${cosine} 300 400`;
        const bytes = buildContentPdf([`BT /F1 20 Tf ${matrix} Tm (the deposit) Tj ET`]);
        const words = await (await openRenderedBytes(bytes)).getPageWords(0);
        const [topLeft, topRight] = words[1].quad;

        expect(words).toMatchObject([
          { text: 'the', lineIndex: 0 },
          { text: 'deposit', lineIndex: 0 },
        ]);
        expect(Math.abs(getDistance(topLeft, topRight) - helveticaWidthOfDeposit)).toBeLessThan(
          1.5,
        );
        expect(
          Math.cos(Math.atan2(topLeft.y - topRight.y, topRight.x - topLeft.x) - angle),
        ).toBeCloseTo(1, 3);
      }),
      { numRuns: 40, examples: [[45], [90], [180], [-135]] },
    );
  });

  test.each([0, 90, 180, 270])(
    'keeps the order of sideways lines on a page rotated by %i',
    async (rotation) => {
      const content =
        'BT /F1 14 Tf 18 TL 0 1 -1 0 72 72 Tm (Pay ) Tj (the deposit) Tj T* (today) Tj ET';
      const document = await openRenderedBytes(buildContentPdf([content], `/Rotate ${rotation}`));
      expect(await document.getPageText(0)).toBe('Pay the deposit\ntoday');
    },
  );

  test.each([
    ['right-to-left', 'fed cba', 'אבג דהו'],
    ['right-to-left with a Latin phrase', 'ba NEW YORK 27 fed cba', 'אבג דהו 27 NEW YORK אב'],
    ['left-to-right with a Hebrew phrase', 'SAY fed cba TO ME', 'SAY אבג דהו TO ME'],
  ])('reads a %s line in reading order', async (_name, visualText, expectedText) => {
    const lowercaseAsHebrew =
      'begincmap 1 begincodespacerange <00> <FF> endcodespacerange 1 beginbfrange <61> <7A> <05D0> endbfrange endcmap';
    const bytes = buildSinglePagePdf({
      content: `BT /F1 20 Tf 72 700 Td (${visualText}) Tj ET`,
      page: '/Resources << /Font << /F1 << /Subtype /Type1 /BaseFont /Helvetica /ToUnicode 5 0 R >> >> >>',
      objects: [formatRawStream(lowercaseAsHebrew)],
    });
    expect(await (await openRenderedBytes(bytes)).getPageText(0)).toBe(expectedText);
  });

  test('makes each CJK character a word without spaces', async () => {
    const document = await openRenderedBytes(japanesePdf);
    expect((await document.getPageWords(0)).map(({ text }) => text)).toEqual(['東', '京', '都']);
    expect(await document.getPageText(0)).toBe('東京都');
  });

  test('keeps a hyphen at the end of its line', async () => {
    const document = await openRenderedBytes(buildTextPdf(['two months of writ-\nten notice']));
    expect(await document.getPageText(0)).toBe('two months of writ-\nten notice');
  });

  test('leaves out words outside the CropBox', async () => {
    const content = 'BT /F1 14 Tf 72 770 Td (shown) Tj 0 -600 Td (cropped) Tj ET';
    const document = await openRenderedBytes(buildContentPdf([content], CROPPED));
    expect(await document.getPageText(0)).toBe('shown');
  });

  test('leaves out a watermark', async () => {
    const watermark =
      '/Artifact <</SheafWatermark 1>> BDC BT /F1 60 Tf 72 400 Td (DRAFT) Tj ET EMC';
    const bytes = buildContentPdf([`BT /F1 14 Tf 72 770 Td (Lease) Tj ET ${watermark}`]);
    expect(await (await openRenderedBytes(bytes)).getPageText(0)).toBe('Lease');
  });
});
