import { buildTwoPagePdf } from '../../../test/pages/linkedPdf';
import {
  buildRawPdf,
  buildTextPdf,
  formatRawStream,
  replaceText,
} from '../../../test/pdf/fixtures';
import { openBytes, protectBytes, rewriteBytes } from '../../../test/pdf/memoryFiles';
import {
  checkPdf,
  encryptWithQpdf,
  expandPdf,
  readPageTexts,
  transformWithQpdf,
} from '../../../test/pdf/readers';
import { createMemorySource } from '../../services/fileSystem';
import { decodeBinaryText, encodeBinaryText } from '../binaryText';
import { getDict, getNumber, getNumbers } from '../objects';
import { inspectPdf } from './inspectPdf';
import { openPdf } from './openPdf';

const PAGE_TEXTS = ['one', 'two', 'three'];
const CATALOG = '<< /Type /Catalog /Pages 2 0 R >>';
const plainPdf = buildTextPdf(PAGE_TEXTS);
const plainText = decodeBinaryText(plainPdf);
const compressedPdf = transformWithQpdf(plainPdf, ['--object-streams=generate']);

async function expectPageTexts(bytes, expectedTexts, password) {
  const output = await rewriteBytes(bytes, password);
  checkPdf(output, { password });
  expect(readPageTexts(output, { password })).toEqual(expectedTexts);
  const { pageCount } = await inspectPdf(createMemorySource(bytes), password);
  expect(pageCount).toBe(expectedTexts.length);
}

/** Appends an update in which object 5, the first page's content, shows `text`. */
function appendUpdate(text) {
  const object = `5 0 obj\n${formatRawStream(`BT /F1 14 Tf 72 700 Td (${text}) Tj ET`)}\nendobj\n`;
  const xref = `xref\n5 1\n${String(plainText.length).padStart(10, '0')} 00000 n \n`;
  const trailer = `trailer\n<< /Size 10 /Root 1 0 R /Prev ${plainText.indexOf('xref')} >>\n`;
  const xrefOffset = plainText.length + object.length;
  return encodeBinaryText(`${plainText}${object}${xref}${trailer}startxref\n${xrefOffset}\n%%EOF`);
}

describe('a valid file opens', () => {
  test.each([
    ['with a cross-reference table', plainPdf],
    ['with object streams', compressedPdf],
    ['linearized', transformWithQpdf(plainPdf, ['--linearize'])],
    ['linearized with object streams', transformWithQpdf(compressedPdf, ['--linearize'])],
    ['with comments and indirect lengths', transformWithQpdf(plainPdf, ['--qdf'])],
    ['with bytes before the header', encodeBinaryText(`HTTP/1.1 200 OK\r\n\r\n${plainText}`)],
  ])('%s', (_, bytes) => expectPageTexts(bytes, PAGE_TEXTS));

  test('with an incremental update', () =>
    expectPageTexts(appendUpdate('new'), ['new', 'two', 'three']));

  test('with a hybrid cross-reference', async () => {
    const objects = [
      CATALOG,
      '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
      '<< /Type /Page /Parent 2 0 R /MediaBox 6 0 R >>',
      formatRawStream('6 0 [0 0 123 456]', '/Type /ObjStm /N 1 /First 4'),
      formatRawStream('\x02\x04\x00', '/Type /XRef /W [1 1 1] /Index [6 1] /Size 7'),
    ];
    const streamOffset = decodeBinaryText(buildRawPdf(objects)).indexOf('5 0 obj');
    const pdf = await openBytes(buildRawPdf(objects, `/XRefStm ${streamOffset}`));
    expect(getNumbers(pdf.getPage(0).dict, 'MediaBox')).toEqual([0, 0, 123, 456]);
  });
});

describe('a damaged file is repaired', () => {
  const breakStartXref = (bytes) =>
    replaceText(bytes, /startxref\s+\d+\s+%%EOF\s*$/, 'startxref 7');

  test.each([
    ['with shifted offsets', replaceText(plainPdf, '2 0 obj', '% padding\n2 0 obj')],
    ['with a table that starts at 1', replaceText(plainPdf, 'xref\n0', 'xref\n1')],
    ['without its table and trailer', replaceText(plainPdf, /xref[^]*/, '')],
    ['with object streams and a wrong startxref', breakStartXref(compressedPdf)],
    ['with a /Length that is too short', replaceText(plainPdf, /Length \d\d/g, 'Length 10')],
    ['with a /Length that is too long', replaceText(plainPdf, /Length \d\d/g, 'Length 99')],
    ['with a /Length that refers to itself', replaceText(plainPdf, /Length \d+/, 'Length 5 0 R')],
    [
      'with a /Prev that loops',
      replaceText(plainPdf, '/Root', `/Prev ${plainText.indexOf('xref')} /Root`),
    ],
    ['without endobj keywords', replaceText(plainPdf, /endobj/g, '      ')],
  ])('%s', (_, bytes) => expectPageTexts(bytes, PAGE_TEXTS));

  test('and reported as repaired', async () => {
    const source = createMemorySource(breakStartXref(plainPdf));
    expect(await inspectPdf(source)).toMatchObject({ isRepaired: true });
  });

  test('keeping the newest version of each object', () =>
    expectPageTexts(breakStartXref(appendUpdate('new')), ['new', 'two', 'three']));

  test('with encrypted object streams', () =>
    expectPageTexts(breakStartXref(encryptWithQpdf(compressedPdf, 'user')), PAGE_TEXTS, 'user'));

  test('ignoring the objects of an attached PDF', () => {
    const attachment = formatRawStream(decodeBinaryText(buildTextPdf(['attached'])));
    return expectPageTexts(
      replaceText(plainPdf, /xref[^]*/, `10 0 obj ${attachment} endobj`),
      PAGE_TEXTS,
    );
  });
});

test.each([
  ['an empty file', new Uint8Array(0), 'emptyFile'],
  ['HTML', encodeBinaryText('<!doctype html><p>Not found'), 'notPdf'],
  ['a header alone', encodeBinaryText('%PDF-1.7\n'), 'damagedPdf'],
  ['a file that lost pages', plainPdf.subarray(0, plainText.indexOf('8 0 obj')), 'damagedPdf'],
  [
    'a file without pages',
    buildRawPdf([CATALOG, '<< /Type /Pages /Kids [] /Count 0 >>']),
    'damagedPdf',
  ],
  [
    'an encrypted file without its trailer',
    replaceText(encryptWithQpdf(plainPdf, ''), /xref[^]*/, ''),
    'damagedPdf',
  ],
])('%s is refused', async (_, bytes, code) => {
  await expect(openBytes(bytes)).rejects.toMatchObject({ code });
  await expect(inspectPdf(createMemorySource(bytes))).rejects.toMatchObject({ code });
});

describe('the page tree', () => {
  test('passes its attributes down to the pages', async () => {
    const pdf = await openBytes(
      buildRawPdf([
        CATALOG,
        '<< /Kids [3 0 R 5 0 R] /Count 2 /MediaBox [0 0 10 20] /Rotate 90 /Resources << /A 1 >> >>',
        '<< /Kids [4 0 R] /Count 1 /Rotate 180 >>',
        '<< /Type /Page >>',
        '<< /Type /Page /MediaBox [0 0 30 40] >>',
      ]),
    );
    const attributes = pdf
      .getPages()
      .map(({ dict }) => [
        getNumbers(dict, 'MediaBox'),
        getNumber(dict, 'Rotate'),
        getNumber(getDict(dict, 'Resources'), 'A'),
      ]);
    expect(attributes).toEqual([
      [[0, 0, 10, 20], 180, 1],
      [[0, 0, 30, 40], 90, 1],
    ]);
  });

  test('gives a page that it lists twice two objects', () =>
    expectPageTexts(replaceText(plainPdf, '[4 0 R 6 0 R', '[4 0 R 4 0 R'), [
      'one',
      'one',
      'three',
    ]));
});

test('opening reads none of a large stream', async () => {
  const bytes = buildTextPdf(['x'.repeat(2_000_000)]);
  const source = createMemorySource(bytes);
  const read = jest.spyOn(source, 'read');
  await openPdf(source);
  expect(read.mock.results.reduce((sum, { value }) => sum + value.length, 0)).toBeLessThan(200_000);
});

describe('inspecting a locked file', () => {
  test.each([
    ['counts the pages of a plaintext page tree', plainPdf, 3],
    ['cannot count the pages of an encrypted one', compressedPdf, null],
  ])('%s', async (_, bytes, pageCount) => {
    const source = createMemorySource(encryptWithQpdf(bytes, 'user'));
    expect(await inspectPdf(source)).toEqual({ pageCount, needsPassword: true, isRepaired: false });
  });

  test('refuses a wrong password', async () => {
    const source = createMemorySource(encryptWithQpdf(plainPdf, 'user'));
    await expect(inspectPdf(source, 'usex')).rejects.toMatchObject({ code: 'incorrectPassword' });
  });
});

test('a stream of an unencrypted file that names a Crypt filter survives protection', async () => {
  const stream = formatRawStream('1 2 3 4 re f', '/Filter /Crypt');
  const output = await protectBytes(buildTwoPagePdf('', ['/Contents 5 0 R', ''], [stream]), 'abcd');
  expect(expandPdf(output, { password: 'abcd' })).toContain('1 2 3 4 re f');
});
