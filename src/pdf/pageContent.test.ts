import { buildContentPdf, buildRawPdf, formatRawStream } from '../../test/pdf/fixtures';
import { editBytes, openBytes } from '../../test/pdf/memoryFiles';
import { checkPdf, expandPdf, renderPage } from '../../test/pdf/readers';
import { formatMatrix } from './matrix';
import { getDict } from './objects';
import { addPageResource, appendPageContent } from './pageContent';
import { getPageTransform } from './pageTransform';

const RED = [255, 0, 0];
const BLACK = [0, 0, 0];
const WHITE = [255, 255, 255];

/** Fills the displayed rectangle from (10, 20) to (40, 30) and returns the rendered page. */
async function drawRectangle(input, fillColor = '1 0 0 rg') {
  const output = await editBytes(input, (pdf) => {
    const page = pdf.getPage(0);
    const matrix = formatMatrix(getPageTransform(page).displayedToUser);
    appendPageContent(page, `${matrix} cm ${fillColor} 10 20 30 10 re f`);
  });
  checkPdf(output);
  return renderPage(output, 0);
}

function expectRectangle({ getPixel }, color) {
  expect([getPixel(12, 22), getPixel(38, 28)]).toEqual([color, color]);
  expect([getPixel(8, 18), getPixel(42, 32)]).toEqual([WHITE, WHITE]);
}

describe.each([0, 90, 180, 270, -90])('on a page with /Rotate %i', (rotation) => {
  test.each(['/MediaBox [100 200 300 500]', '/MediaBox [200 300 0 0] /CropBox [30 50 180 320]'])(
    'and %s, displayed coordinates match the rendering',
    async (boxes) => {
      const input = buildContentPdf([''], `/Rotate ${rotation} ${boxes}`);
      const rendering = await drawRectangle(input);
      const transform = getPageTransform((await openBytes(input)).getPage(0));
      expectRectangle(rendering, RED);
      expect(transform.size).toEqual({ width: rendering.width, height: rendering.height });
      expect(transform.toDisplayed(transform.toUserSpace({ x: 3, y: 7 }))).toEqual({ x: 3, y: 7 });
    },
  );
});

test.each([
  ['a flipped matrix and a fill colour', '1 0 0 -1 0 842 cm 0 1 0 rg'],
  ['an extra q', '2 0 0 2 0 0 cm q 0 0 1 1 re W n q'],
  ['an extra Q', 'Q 2 0 0 2 0 0 cm'],
  ['Q in strings, names and comments', '2 0 0 2 0 0 cm q BT /F1 1 Tf (Q(Q\\))Q) Tj ET /Q MP % Q\n'],
  ['Q in an inline image', '2 0 0 2 0 0 cm q BI /W 3 /H 1 /BPC 8 /CS /G ID  Q \nEI'],
  [
    'null bytes as white space behind an inline image',
    'q BI /W 1 /H 1 /BPC 8 /CS /G ID x\nEI \0Q \0 2 0 0 2 0 0 cm',
  ],
  ['a text array that is cut off', 'BT /F1 1 Tf [(cut) 20'],
])('appended content starts from the default state after %s', async (_, content) => {
  expectRectangle(await drawRectangle(buildContentPdf([content]), ''), BLACK);
});

test('appended content is outside a hidden layer that the page leaves open', async () => {
  const input = buildRawPdf([
    '<< /Type /Catalog /Pages 2 0 R /OCProperties << /OCGs [5 0 R] /D << /OFF [5 0 R] >> >> >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 /MediaBox [0 0 99 99] >>',
    '<< /Type /Page /Contents 4 0 R /Resources << /Properties << /Hidden 5 0 R >> >> >>',
    formatRawStream('/OC /Hidden BDC'),
    '<< /Type /OCG /Name (Hidden) >>',
  ]);
  expectRectangle(await drawRectangle(input), RED);
});

test('the hexadecimal digits BDC are not taken for the operator', async () => {
  const input = buildContentPdf(['BT /F1 1 Tf [<0BDC> <BDC0> <BDC>] TJ ET']);
  const output = await editBytes(input, (pdf) => appendPageContent(pdf.getPage(0), ''));
  expect(expandPdf(output)).not.toContain('EMC');
});

test('content that ends inside a string is refused', async () => {
  const input = buildContentPdf(['BT /F1 1 Tf (cut']);
  await expect(drawRectangle(input)).rejects.toMatchObject({ code: 'damagedPdf' });
});

test('pages that share resources still share them after the same addition', async () => {
  const indexes = Array.from({ length: 200 }, (_, index) => index);
  const input = buildRawPdf([
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Kids [${indexes.map((index) => `${index + 5} 0 R`).join(' ')}] /Count 200 >>`,
    `<< /XObject << ${indexes.map((index) => `/Image${index} 4 0 R`).join(' ')} >> >>`,
    formatRawStream('', '/Subtype /Form /BBox [0 0 1 1]'),
    ...indexes.map(() => '<< /Type /Page /Parent 2 0 R /Resources 3 0 R >>'),
  ]);
  const output = await editBytes(input, (pdf) => {
    const ref = pdf.context.register(pdf.context.obj({}));
    for (const page of pdf.getPages()) addPageResource(page, 'ExtGState', ref);
  });
  expect(output.length).toBeLessThan(input.length * 1.1);
});

test('an added resource gets an unused name and reaches only its own page', async () => {
  const pdf = await openBytes(
    buildRawPdf([
      '<< /Type /Catalog /Pages 2 0 R >>',
      '<< /Kids [3 0 R 4 0 R] /Count 2 /Resources << /Font << /Sheaf1 5 0 R >> >> >>',
      '<< /Type /Page >>',
      '<< /Type /Page >>',
      '<< /Type /Font >>',
    ]),
  );
  const name = addPageResource(pdf.getPage(0), 'Font', pdf.context.register(pdf.context.obj({})));
  const listFonts = ({ dict }) => getDict(getDict(dict, 'Resources'), 'Font').keys().map(String);
  expect(pdf.getPages().map(listFonts)).toEqual([['/Sheaf1', name], ['/Sheaf1']]);
});
