import { buildContentPdf, buildTextPdf } from '../../test/pdf/fixtures';
import { openBytes } from '../../test/pdf/memoryFiles';
import { transformWithQpdf } from '../../test/pdf/readers';
import { convertRectToQuad } from '../core/geometry';
import { createTask } from '../core/task';
import { readPageHighlights } from './highlight/readHighlights';
import { writeHighlightEdits } from './highlight/writeHighlights';
import { organizePages } from './organize/organizePages';
import { appendPageContentInSteps } from './pageContent';
import { runStepsInTask } from './steps';

/** Returns how often `run` offers to pause. */
async function countPauses(run) {
  const checkpoint = jest.fn(async () => {});
  await run({ ...createTask(), isCheckpointDue: () => true, checkpoint });
  return checkpoint.mock.calls.length;
}

test('stops at the next step once its task is cancelled', async () => {
  const controller = new AbortController();
  const finishedSteps = [];
  function* cancelInFirstStep() {
    finishedSteps.push(1);
    yield controller.abort();
    finishedSteps.push(2);
  }

  const result = runStepsInTask(cancelInFirstStep(), createTask({ signal: controller.signal }));

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect(finishedSteps).toEqual([1]);
});

describe('a page with a megabyte of content', () => {
  const path = Array.from({ length: 100_000 }, (_, index) => `${index} ${index % 841} l`).join(
    '\n',
  );
  const bytes = transformWithQpdf(buildContentPdf([path, '']), []);

  test('is drawn on with pauses', async () => {
    const page = (await openBytes(bytes)).getPage(0);
    const drawContent = (task) => runStepsInTask(appendPageContentInSteps(page, ''), task);

    expect(await countPauses(drawContent)).toBeGreaterThan(100);
  });

  test('is kept with pauses when another page is deleted', async () => {
    const pdf = await openBytes(bytes);
    const deletePage = (task) => organizePages(pdf, [{ sourceIndex: 0, rotation: 0 }], task);

    expect(await countPauses(deletePage)).toBeGreaterThan(50);
  });
});

test('the highlights of one page are written and read with pauses between them', async () => {
  const pdf = await openBytes(buildTextPdf(['Lease']));
  const quads = [convertRectToQuad({ x: 0, y: 0, width: 9, height: 9 })];
  const edits = Array.from({ length: 50 }, (_, index) => ({
    type: 'add',
    highlight: { id: String(index), pageIndex: 0, quads, text: '', colour: '#FFD600' },
  }));

  expect(await countPauses((task) => writeHighlightEdits(pdf, edits, task))).toBe(50);
  expect(await countPauses((task) => readPageHighlights(pdf, task))).toBe(50);
});
