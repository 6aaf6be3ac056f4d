import { PDFHexString } from '@cantoo/pdf-lib';

import { createMemorySink } from '../../../dev/node/memoryIo';
import { buildTwoPagePdf } from '../../../test/pages/linkedPdf';
import { buildTextPdf } from '../../../test/pdf/fixtures';
import { editBytes, openBytes, rewriteBytes, writeBytes } from '../../../test/pdf/memoryFiles';
import {
  checkPdf,
  expandPdf,
  readPageTexts,
  readPdfInfo,
  transformWithQpdf,
} from '../../../test/pdf/readers';
import { createTask } from '../../core/task';
import { encodeBinaryText } from '../binaryText';
import { setEntries } from '../objects';
import { createPdf } from '../pdfFile';
import { DeferredStream } from '../streams';
import { writePdf } from './writePdf';

const PAGE_SIZE = { width: 200, height: 100 };
const pageTexts = Array.from({ length: 600 }, (_, pageIndex) => `Page ${pageIndex}`);
const longPdf = buildTextPdf(pageTexts);

/** Returns a file whose pages call `load(dict, pageIndex)` for their content. */
function createDeferredPdf(pageCount, load) {
  const pdf = createPdf();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const dict = pdf.context.obj({});
    const stream = new DeferredStream(dict, () => load(dict, pageIndex));
    setEntries(pdf.addPage(PAGE_SIZE).dict, { Contents: pdf.context.register(stream) });
  }
  return pdf;
}

test.each([false, true])('a new file is valid (object streams: %s)', async (usesObjectStreams) => {
  const pdf = Object.assign(createPdf(), { usesObjectStreams });
  pdf.addPage(PAGE_SIZE);
  setEntries(pdf.getInfo(), { Title: PDFHexString.fromText('Dvořák (東京)') });
  const output = await writeBytes(pdf);
  checkPdf(output);
  expect(readPdfInfo(output)).toMatchObject({ Pages: '1', Title: 'Dvořák (東京)' });
});

test.each(['disable', 'generate'])(
  'a rewritten file keeps its size (object streams: %s)',
  async (mode) => {
    const input = transformWithQpdf(longPdf, [`--object-streams=${mode}`]);
    const output = await rewriteBytes(input);
    checkPdf(output);
    expect(readPageTexts(output)).toEqual(pageTexts);
    expect(output.length).toBeLessThan(input.length * 1.05);
  },
);

test('an opened file can be written many times', async () => {
  const pdf = await openBytes(buildTextPdf(['x'.repeat(10_000)]));
  const sizes = new Set();
  for (let count = 0; count < 10; count++) sizes.add((await writeBytes(pdf)).length);
  expect(sizes.size).toBe(1);
});

test('a page that nothing refers to is not written', async () => {
  const output = await editBytes(buildTextPdf(['kept', 'secret']), (pdf) =>
    pdf.setPages([pdf.getPage(0)]),
  );
  expect(expandPdf(output)).not.toContain('secret');
});

test('a deleted page is not written, although another object refers to it', async () => {
  const output = await editBytes(buildTextPdf(['kept', 'secret']), (pdf) => {
    const [keptPage, deletedPage] = pdf.getPages();
    setEntries(pdf.catalog, { OpenAction: [deletedPage.ref, 'Fit'] });
    pdf.setPages([keptPage]);
    pdf.deleteObject(deletedPage.ref);
  });
  checkPdf(output);
  expect(expandPdf(output)).not.toContain('secret');
});

test('a dangling reference does not reach a new object', async () => {
  const input = buildTextPdf(['one'], '/Thumb 6 0 R /B 7 0 R');
  expect(expandPdf(await editBytes(input, (pdf) => pdf.getInfo()))).not.toMatch(/\/Thumb|\/B /);
});

test('each deferred stream is written before the next is loaded', async () => {
  const sink = createMemorySink();
  const writtenMegabytes = [];
  const pdf = createDeferredPdf(3, () => {
    writtenMegabytes.push(Math.round(sink.getBytes().length / 1e6));
    return new Uint8Array(1e6);
  });
  await writePdf(pdf, sink, createTask());
  expect(writtenMegabytes).toEqual([0, 1, 2]);
});

test('a deferred stream can complete its dictionary while it loads', async () => {
  const pdf = createDeferredPdf(1, async (dict) => {
    setEntries(dict, { Filter: dict.context.register(dict.context.obj('ASCIIHexDecode')) });
    return encodeBinaryText(`${Buffer.from('1 2 3 4 re f').toString('hex')}>`);
  });
  expect(expandPdf(await writeBytes(pdf))).toContain('1 2 3 4 re f');
});

test('small objects reach the sink in one write', async () => {
  const write = jest.fn();
  await writePdf(await openBytes(longPdf), { write }, createTask());
  expect(write).toHaveBeenCalledTimes(1);
});

test('progress follows the streams and never goes back', async () => {
  const fractions = [];
  const task = createTask({ onProgress: ({ fraction }) => fractions.push(fraction) });
  const pdf = createDeferredPdf(4, () => new Uint8Array(10));
  await writePdf(pdf, createMemorySink(), { ...task, isCheckpointDue: () => true });
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions).toEqual(
    expect.arrayContaining([expect.closeTo(0.25, 1), expect.closeTo(0.75, 1), 1]),
  );
});

test('cancelling stops before the next stream is loaded', async () => {
  const controller = new AbortController();
  const load = jest.fn(() => {
    controller.abort();
    return new Uint8Array(10);
  });
  const task = createTask({ signal: controller.signal });
  await expect(
    writePdf(createDeferredPdf(3, load), createMemorySink(), task),
  ).rejects.toMatchObject({ code: 'cancelled' });
  expect(load).toHaveBeenCalledTimes(1);
});

test('a usage rights signature, which no rewritten file matches, is removed', async () => {
  const input = buildTwoPagePdf('/Perms << /UR3 << /ByteRange [0 1 2 3] >> >>', ['', ''], []);
  expect(expandPdf(await rewriteBytes(input))).not.toContain('UR3');
});
