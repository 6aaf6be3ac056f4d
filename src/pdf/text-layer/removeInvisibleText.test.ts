import { buildContentPdf, buildRawPdf, formatRawStream } from '../../../test/pdf/fixtures';
import { editBytes } from '../../../test/pdf/memoryFiles';
import { checkPdf, readPageTexts, readWordBoxes } from '../../../test/pdf/readers';
import { removeInvisibleText } from './removeInvisibleText';

const START = 'BT /F1 12 Tf 20 TL 72 700 Td';

const cleanFirstPage = (bytes) => editBytes(bytes, (pdf) => removeInvisibleText(pdf.getPage(0)));

/** Two pages that share their resources and draw one form. */
function buildFormPdf(formContent, pageContent = '/Form Do') {
  const page =
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources 5 0 R /Contents 6 0 R >>';
  return buildRawPdf([
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R 4 0 R] /Count 2 >>',
    page,
    page,
    '<< /XObject << /Form 7 0 R >> /Font << /F1 << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >> >>',
    formatRawStream(pageContent),
    formatRawStream(formContent, '/Subtype /Form /BBox [0 0 595 842] /Resources 5 0 R'),
  ]);
}

test.each([
  ['Tj and TJ', `${START} 3 Tr (hidden) Tj [(hid) 9 (den)] TJ T* 0 Tr (shown) Tj ET`],
  [
    'operators that also start a line',
    `${START} 3 Tr (hidden) ' 2 1 (hidden) " T* 0 Tr (shown) Tj ET`,
  ],
  ['a mode that Q restores', `q ${START} 3 Tr (hidden) Tj ET Q ${START} T* (shown) Tj ET`],
  ['a mode that outlasts ET', `BT 3 Tr ET ${START} (hidden) Tj ET ${START} T* 0 Tr (shown) Tj ET`],
])('%s: invisible text goes, and visible text stays in position', async (_title, content) => {
  const input = buildContentPdf([content]);

  const output = await cleanFirstPage(input);

  checkPdf(output);
  expect(readWordBoxes(output)[0]).toEqual([readWordBoxes(input)[0].at(-1)]);
});

test('invisible text stays if visible text continues from its end', async () => {
  const input = buildContentPdf([`${START} 3 Tr (hidden ) Tj 0 Tr (shown) Tj ET`]);

  expect(readWordBoxes(await cleanFirstPage(input))).toEqual(readWordBoxes(input));
});

test('a shared form is cleaned for this page only', async () => {
  const output = await cleanFirstPage(buildFormPdf(`${START} 3 Tr (hidden) Tj ET`));

  expect(readPageTexts(output)).toEqual(['', 'hidden']);
});

test('a form inherits the mode of the page', async () => {
  const output = await cleanFirstPage(buildFormPdf(`${START} (hidden) Tj ET`, '3 Tr /Form Do'));

  expect(readPageTexts(output)[0]).toBe('');
});

test('a form that draws itself is visited once', async () => {
  const output = await cleanFirstPage(buildFormPdf(`${START} (shown) Tj ET /Form Do`));

  expect(readPageTexts(output)[0]).toBe('shown');
});
