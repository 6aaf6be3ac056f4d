import { typesetLine } from '../../../test/ocr/words';
import { buildRawPdf, formatRawStream } from '../../../test/pdf/fixtures';
import { editBytes } from '../../../test/pdf/memoryFiles';
import { renderPage } from '../../../test/pdf/readers';
import { writeTextLayer } from './textLayer';

const FORM = '/Subtype /Form /BBox [0 0 99 99]';
const UNUSED_ENTRIES = Array.from({ length: 20 }, (_, index) => `/Unused${index} 5 0 R`).join(' ');

test.each([
  ['appearance', '/AP << /N 4 0 R >>'],
  ['appearance state', '/AP << /N << /On 4 0 R >> >> /AS /On'],
])("keeps the page's resources that an annotation's %s draws", async (_, entries) => {
  const input = buildRawPdf([
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 99 99]
      /Resources << /XObject << /Seal 5 0 R ${UNUSED_ENTRIES} >> >>
      /Annots [<< /Subtype /Stamp /Rect [0 0 99 99] ${entries} >>] >>`,
    formatRawStream('/Seal Do', FORM),
    formatRawStream('9 9 50 50 re f', FORM),
  ]);

  const output = await editBytes(input, (pdf) =>
    writeTextLayer(pdf.getPage(0), typesetLine('word', 10, 10)),
  );

  expect(renderPage(input, 0).data).toContain(0);
  expect(Buffer.compare(renderPage(output, 0).data, renderPage(input, 0).data)).toBe(0);
});
