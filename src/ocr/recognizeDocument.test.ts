import { createFakeOcr, FIXED_LINES } from '../../dev/fakes/ocr';
import { recognizeBytes } from '../../test/ocr/recognizeBytes';
import { buildScanPdf } from '../../test/ocr/scanPdf';
import { checkPdf, expandPdf, readPageTexts, renderPage } from '../../test/pdf/readers';
import { openRenderedBytes } from '../../test/viewer/renderedBytes';
import { createTask } from '../core/task';
import { recognizePages } from './recognizeDocument';

const FIXED_TEXT = FIXED_LINES.join('\n');
const ocr = createFakeOcr();

const buildScan = (pageCount, options) =>
  buildScanPdf(Array(pageCount).fill(['Lease agreement']), { dpi: 60, ...options });

test("each page gets the engine's words, and the result counts them", async () => {
  const { result, output } = await recognizeBytes(await buildScan(2), { ocr });

  checkPdf(output);
  expect(readPageTexts(output)).toEqual([FIXED_TEXT, FIXED_TEXT]);
  expect(result).toMatchObject({
    wordCount: 28,
    uncertainWordCount: 4,
    emptyPageCount: 0,
    turnedPageCount: 0,
  });
});

test("the page's image keeps its bytes", async () => {
  const input = await buildScan(1);
  const getJpeg = (bytes) => expandPdf(bytes).match(/\xff\xd8\xff.*\xff\xd9/s)[0];

  expect(getJpeg((await recognizeBytes(input, { ocr })).output)).toBe(getJpeg(input));
});

test('progress names each page and the words so far', async () => {
  const onProgress = jest.fn();

  await recognizeBytes(await buildScan(2), { ocr, onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([
    { pageIndex: 0, completedPageCount: 0, pageCount: 2, wordCount: 0 },
    { pageIndex: 1, completedPageCount: 1, pageCount: 2, wordCount: 14 },
  ]);
});

test('only the next page is prepared while one is read', async () => {
  const bytes = await buildScan(3);
  const document = await openRenderedBytes(bytes);
  const events = [];
  const call = (name, params, options) => {
    if (name === 'analyzeScan' && params.mode === 'normal')
      events.push(`prepare ${params.pageIndex}`);
    return document.call(name, params, options);
  };
  const onProgress = ({ pageIndex }) => events.push(`start ${pageIndex}`);

  await recognizePages(
    {
      ocr,
      renderedDocument: { ...document, call },
      pageIndexes: [0, 1, 2],
      languages: ['en'],
      onProgress,
    },
    createTask(),
  );

  expect(events).toEqual(['start 0', 'prepare 0', 'prepare 1', 'start 1', 'prepare 2', 'start 2']);
});

test.each([false, true])('a second run with isRedo %s leaves each word once', async (isRedo) => {
  const first = await recognizeBytes(await buildScan(1), { ocr });

  const second = await recognizeBytes(first.output, { ocr, isRedo });

  expect(second.result.pages).toHaveLength(isRedo ? 1 : 0);
  expect(readPageTexts(second.output)).toEqual([FIXED_TEXT]);
});

describe("a scan with another tool's text", () => {
  const buildInput = () =>
    buildScan(1, { overlay: 'BT 3 Tr /F1 14 Tf 72 400 Td (Earlier reading) Tj ET' });

  test('Redo leaves one layer and the same pixels', async () => {
    const input = await buildInput();

    const { output } = await recognizeBytes(input, { ocr, isRedo: true });

    expect(readPageTexts(output)).toEqual([FIXED_TEXT]);
    expect(Buffer.compare(renderPage(output, 0).data, renderPage(input, 0).data)).toBe(0);
  });

  test('Redo that finds no text keeps the earlier text', async () => {
    const { result, output } = await recognizeBytes(await buildInput(), {
      ocr: createFakeOcr('empty'),
      isRedo: true,
    });

    expect(result).toMatchObject({ wordCount: 0, emptyPageCount: 1 });
    expect(readPageTexts(output)).toEqual(['Earlier reading']);
  });
});

test('an engine failure fails the whole run', async () => {
  const run = recognizeBytes(await buildScan(2), { ocr: createFakeOcr('failing') });

  await expect(run).rejects.toMatchObject({ code: 'recognitionFailed' });
});

test('Cancel ends a run whose engine hangs', async () => {
  const controller = new AbortController();
  const hangingOcr = createFakeOcr('hanging');
  const recognize = (...parameters) => {
    setImmediate(() => controller.abort());
    return hangingOcr.recognize(...parameters);
  };

  const run = recognizeBytes(
    await buildScan(2),
    { ocr: { ...hangingOcr, recognize } },
    createTask(controller),
  );

  await expect(run).rejects.toMatchObject({ code: 'cancelled' });
});
