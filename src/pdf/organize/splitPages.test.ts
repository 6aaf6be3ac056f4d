import { buildLinkedPdf } from '../../../test/pages/linkedPdf';
import { findWords, readStructure } from '../../../test/pages/structure';
import { buildTextPdf } from '../../../test/pdf/fixtures';
import { openBytes, writeBytes } from '../../../test/pdf/memoryFiles';
import { checkPdf, readPageTexts, renderPage } from '../../../test/pdf/readers';
import { createTask } from '../../core/task';
import { createPageExtractor } from './splitPages';

const WORDS = ['Alpha', 'Bravo', 'Charlie'];
const linkedPdf = buildLinkedPdf(WORDS);

describe.each(WORDS.map((word, pageIndex) => ({ word, pageIndex })))(
  'page $pageIndex of pages that share resources and link to each other',
  ({ word, pageIndex }) => {
    let output;
    beforeAll(async () => {
      const extractPage = await createPageExtractor(await openBytes(linkedPdf), createTask());
      await writeBytes(await extractPage((pageIndex + 1) % WORDS.length));
      output = await writeBytes(await extractPage(pageIndex));
    });

    test('holds only its own content', () => {
      checkPdf(output);
      expect(findWords(output, [...WORDS, 'attached notes'])).toEqual([word]);
    });

    test('looks the same', () => {
      expect(renderPage(output, 0).data).toEqual(renderPage(linkedPdf, pageIndex).data);
    });

    test('keeps its field and bookmark', () => {
      expect(readStructure(output)).toMatchObject({
        fields: [{ name: `field${pageIndex}`, value: `${word} value` }],
        bookmarks: [{ title: `${word} title`, pageIndex: 0 }],
      });
    });
  },
);

test('compresses what the source stored uncompressed', async () => {
  const text = Array(40).fill('The same line of text again and again').join('\n');
  const pdf = await openBytes(buildTextPdf([text, 'Other page']));
  const output = await writeBytes(await (await createPageExtractor(pdf, createTask()))(0));
  expect(output.length).toBeLessThan(text.length);
  expect(readPageTexts(output)).toEqual([text]);
});

test('extracting a further page reads no more objects of a long file than of a short one', async () => {
  async function countLookups(pageCount) {
    const words = Array.from({ length: pageCount }, (_, index) => `Word${index}`);
    const pdf = await openBytes(buildLinkedPdf(words));
    const extractPage = await createPageExtractor(pdf, createTask());
    await extractPage(2);
    const lookup = jest.spyOn(pdf.context, 'lookup');
    await extractPage(1);
    return lookup.mock.calls.length;
  }
  expect(await countLookups(200)).toBe(await countLookups(4));
});
