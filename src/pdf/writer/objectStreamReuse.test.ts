import { inflateSync } from 'node:zlib';

import { PDFDict, PDFRef, PDFString } from '@cantoo/pdf-lib';

import { buildRawPdf, formatRawStream } from '../../../test/pdf/fixtures';
import { editBytes, protectBytes, rewriteBytes } from '../../../test/pdf/memoryFiles';
import {
  checkPdf,
  encryptWithQpdf,
  expandPdf,
  readQpdfJson,
  transformWithQpdf,
} from '../../../test/pdf/readers';
import { getArray, setEntries } from '../objects';

const ITEM_COUNT = 1200;
const FIRST_ITEM_NUMBER = 6;

/** The catalog lists items that all refer to one stream. qpdf packs 100 objects in each stream. */
function buildPackedPdf(formatTitle = (index) => `Item ${index}.`) {
  const indexes = Array.from({ length: ITEM_COUNT }, (_, index) => index);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R /Items 4 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 9 9] /Resources << >> >>',
    `[${indexes.map((index) => `${FIRST_ITEM_NUMBER + index} 0 R`).join(' ')}]`,
    formatRawStream('Shared data'),
    ...indexes.map((index) => `<< /Title (${formatTitle(index)}) /Data 5 0 R >>`),
  ];
  return transformWithQpdf(buildRawPdf(objects), ['--object-streams=generate']);
}

const input = buildPackedPdf();
const getItemList = (pdf) => getArray(pdf.catalog, 'Items');
const countItems = (bytes, options?) =>
  JSON.stringify(readQpdfJson(bytes, options).qpdf).split('u:Item ').length - 1;

function listStoredStreams(bytes) {
  const text = Buffer.from(bytes).toString('latin1');
  return [...text.matchAll(/\/ObjStm[^>]*>>\s*stream\n([^]*?)\n?endstream/g)].map(
    ([, data]) => data,
  );
}

test('copies the object streams that an edit does not read', async () => {
  const outputStreams = listStoredStreams(await rewriteBytes(input));

  const copiedStreams = listStoredStreams(input).filter((data) => outputStreams.includes(data));
  expect(copiedStreams.length).toBeGreaterThan(10);
});

test('keeps every object and what it refers to', async () => {
  const output = await rewriteBytes(input);

  checkPdf(output);
  expect(countItems(output)).toBe(ITEM_COUNT);
  expect(expandPdf(output)).toContain('Shared data');
});

test.each([
  ['no longer referred to', (pdf) => getItemList(pdf).remove(600)],
  ['deleted', (pdf) => pdf.deleteObject(getItemList(pdf).get(600))],
  [
    'changed',
    (pdf) => setEntries(getItemList(pdf).lookup(600, PDFDict), { Title: PDFString.of('New') }),
  ],
])('leaves no trace of an object that is %s', async (_change, edit) => {
  const output = await editBytes(input, edit);

  const storedText = listStoredStreams(output).map((data) =>
    inflateSync(Buffer.from(data, 'latin1')),
  );
  expect(storedText.join()).not.toContain('Item 600.');
  expect(countItems(output)).toBe(ITEM_COUNT - 1);
});

test('removes the references to a deleted object', async () => {
  const output = await editBytes(input, (pdf) => {
    const item = getItemList(pdf).lookup(0, PDFDict);
    pdf.deleteObject(item.values().find((value) => value instanceof PDFRef));
  });

  expect(expandPdf(output)).not.toMatch(/Shared data|\/Data/);
});

test('does not take text in a string for a reference', async () => {
  const titledInput = buildPackedPdf((index) => `Item ${index}. \\) ${index} 0 R`);

  const output = await editBytes(titledInput, (pdf) => getItemList(pdf).remove(600));

  expect(expandPdf(output)).not.toContain('Item 600.');
});

test('encrypts the copied streams of a file that is being protected', async () => {
  const output = await protectBytes(input, 'abcd');

  expect(countItems(output, { password: 'abcd' })).toBe(ITEM_COUNT);
  expect(listStoredStreams(output)).not.toContain(listStoredStreams(input)[5]);
});

test('keeps a file readable whose keys depend on object numbers', async () => {
  const encryptedInput = encryptWithQpdf(input, 'abcd', { encryption: ['128', '--use-aes=y'] });

  const output = await rewriteBytes(encryptedInput, 'abcd');

  expect(countItems(output, { password: 'abcd' })).toBe(ITEM_COUNT);
});

test('uses free object numbers again, so that repeated edits do not add to them', async () => {
  const getSize = (bytes) => readQpdfJson(bytes).qpdf[1].trailer.value['/Size'];
  const rewriteTwice = async (bytes) => rewriteBytes(await rewriteBytes(bytes));
  const secondVersion = await rewriteTwice(input);

  const sixthVersion = await rewriteTwice(await rewriteTwice(secondVersion));

  expect(getSize(sixthVersion)).toBeLessThanOrEqual(getSize(secondVersion) + 4);
});
