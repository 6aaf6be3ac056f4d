import fc from 'fast-check';

import { buildTextPdf } from '../../../../test/pdf/fixtures';
import { openRenderedBytes } from '../../../../test/viewer/renderedBytes';
import { layOutWords } from '../../../../test/viewer/words';
import { getBoundingRect } from '../../../core/geometry';
import { normalizeSearchText } from '../../../core/searchText';
import { createTask } from '../../../core/task';
import { countMatches, findMatchQuads, getMatchNumber, stepMatch } from './matches';
import { searchDocument } from './searchDocument';

/** Returns each match as one [left, right] pair per line. */
function findMatchSpans(words, query) {
  return findMatchQuads(words, normalizeSearchText(query)).map((quads) =>
    quads.map(getBoundingRect).map(({ x, width }) => [Math.round(x), Math.round(x + width)]),
  );
}

describe('findMatchQuads', () => {
  test.each([
    ['case and accents', 'au CAFÉ', 'cafe', [[[30, 70]]]],
    ['part of a word', 'deposits', 'posit', [[[20, 70]]]],
    ['a word without its punctuation', '(deposit),', 'deposit', [[[10, 80]]]],
    ['a ligature', 'oﬃce', 'ffi', [[[10, 20]]]],
    [
      'a line break',
      'pay the\ndeposit',
      'the deposit',
      [
        [
          [40, 70],
          [0, 70],
        ],
      ],
    ],
    [
      'an end-of-line hyphen',
      'of writ-\nten',
      'written',
      [
        [
          [30, 80],
          [0, 30],
        ],
      ],
    ],
    ['two matches in one word', 'nana', 'na', [[[0, 20]], [[20, 40]]]],
    ['nothing for a query that is absent', 'deposit', 'rent', []],
    ['nothing for an empty query', 'deposit', ' - ', []],
  ])('handles %s', (_name, text, query, expectedSpans) => {
    expect(findMatchSpans(layOutWords(text), query)).toEqual(expectedSpans);
  });

  test('follows the widths of the characters', () => {
    const words = layOutWords('Wi').map((word) => ({ ...word, characterEdges: [0, 0.8, 1] }));
    expect(findMatchSpans(words, 'i')).toEqual([[[16, 20]]]);
  });
});

test('next visits every match in order and wraps around, and previous undoes it', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(3), { maxLength: 8 }), (matchCounts) => {
      const total = countMatches(matchCounts);
      fc.pre(total > 0);
      let match = { pageIndex: matchCounts.findIndex(Boolean), matchIndex: 0 };
      for (let step = 1; step <= total; step++) {
        const next = stepMatch(matchCounts, match, 1);
        expect(getMatchNumber(matchCounts, next)).toBe((step % total) + 1);
        expect(stepMatch(matchCounts, next, -1)).toEqual(match);
        match = next;
      }
    }),
  );
});

describe('searchDocument', () => {
  const bytes = buildTextPdf(['Deposit and deposit', 'Rent', 'The de-\nposit', 'Repairs']);
  const request = { normalizedQuery: 'deposit', startPageIndex: 1 };

  test('reports the first match after the current page before it has searched the rest', async () => {
    const reports = [];
    await searchDocument(
      await openRenderedBytes(bytes),
      request,
      (results) => reports.push(results),
      createTask(),
    );
    expect(reports.find(({ firstMatch }) => firstMatch)).toEqual({
      firstMatch: { pageIndex: 2, matchIndex: 0 },
      matchCounts: [0, 0, 1, 0],
      searchedPageCount: 2,
    });
    expect(reports.at(-1)).toMatchObject({ matchCounts: [2, 0, 1, 0], searchedPageCount: 4 });
  });

  test('reads each page once, however few pages a call returns', async () => {
    const readIndexes = [];
    const renderedDocument = {
      pageSizes: Array(5).fill({}),
      async call(_name, { startIndex, endIndex }) {
        const indexes = [startIndex, startIndex + 1].filter((index) => index < endIndex);
        readIndexes.push(indexes);
        return indexes.map(() => 'deposit');
      },
    };

    await searchDocument(renderedDocument, request, () => {}, createTask());

    expect(readIndexes).toEqual([[1, 2], [3, 4], [0]]);
  });

  test('stops when it is cancelled', async () => {
    const controller = new AbortController();
    const task = createTask({ signal: controller.signal });
    const search = searchDocument(
      await openRenderedBytes(bytes),
      request,
      () => controller.abort(),
      task,
    );
    await expect(search).rejects.toMatchObject({ code: 'cancelled' });
  });
});
