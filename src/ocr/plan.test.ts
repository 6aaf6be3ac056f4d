import { buildScanPdf } from '../../test/ocr/scanPdf';
import { typesetLine } from '../../test/ocr/words';
import {
  buildContentPdf,
  buildRawPdf,
  buildTextPdf,
  formatRawStream,
} from '../../test/pdf/fixtures';
import { editBytes, openBytes } from '../../test/pdf/memoryFiles';
import { openRenderedBytes } from '../../test/viewer/renderedBytes';
import { createTask } from '../core/task';
import { writeTextLayer } from '../pdf/text-layer/textLayer';
import { isUnrecognizedScan } from './pageContent';
import { planRecognition, selectPages } from './plan';

const formatText = (text, y = 700) => `BT /F1 8 Tf 20 ${y} Td (${text}) Tj ET\n`;
const PROSE = Array.from({ length: 20 }, (_, index) =>
  formatText(`a${index} b${index} c${index}`, 700 - 12 * index),
).join('');

const buildScan = (overlay) => buildScanPdf([['Lease']], { dpi: 36, overlay });

async function buildRecognizedScan(isCorrected) {
  const words = typesetLine('Lease', 72, 60).map((word) => ({ ...word, isCorrected }));
  return editBytes(await buildScan(), (pdf) => writeTextLayer(pdf.getPage(0), words));
}

function buildFormTextPdf() {
  const font = '/Font << /F1 << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >>';
  return buildRawPdf([
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /XObject << /Form 5 0 R >> >> >>',
    formatRawStream('/Form Do'),
    formatRawStream(
      formatText('Digital text'),
      `/Subtype /Form /BBox [0 0 595 842] /Resources << ${font} >>`,
    ),
  ]);
}

test.each([
  ['a scan', () => buildScan(), 'scan', true],
  ['a scan with a page number', () => buildScan(formatText('Page 3 of 12')), 'scan', true],
  [
    'a scan with a tiled watermark',
    () => buildScan(PROSE.replace(/\(.*?\)/g, '(DRAFT DO NOT COPY)')),
    'scan',
    true,
  ],
  ['digital text over a full-page picture', () => buildScan(PROSE), 'hasText', false],
  ['a short digital page', () => buildTextPdf(['Chapter one']), 'hasText', false],
  ['digital text inside a form XObject', buildFormTextPdf, 'hasText', false],
  ['a page of outlines', () => buildContentPdf(['0 0 9 9 re f']), 'scan', false],
  [
    "a scan with another tool's text",
    () => buildScan(`3 Tr ${PROSE}`),
    'recognizedElsewhere',
    false,
  ],
  ['a recognized scan', () => buildRecognizedScan(false), 'recognized', false],
  ['a corrected scan', () => buildRecognizedScan(true), 'corrected', false],
])(
  '%s has the expected status and banner',
  async (_title, buildPdf, expectedStatus, expectsBanner) => {
    const bytes = await buildPdf();
    const document = await openRenderedBytes(bytes);

    expect(await planRecognition(await openBytes(bytes), document, createTask())).toEqual([
      expectedStatus,
    ]);
    expect(await isUnrecognizedScan(document, 0)).toBe(expectsBanner);
  },
);

test.each([
  [false, [0]],
  [true, [0, 2, 3, 4]],
])('isRedo %s selects pages %j', (isRedo, expectedIndexes) => {
  const statuses = ['scan', 'hasText', 'recognized', 'corrected', 'recognizedElsewhere'];

  expect(selectPages(statuses, { isRedo })).toEqual(expectedIndexes);
});
