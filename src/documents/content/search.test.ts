import fc from 'fast-check';

import { normalizeSearchText } from '../../core/searchText';
import { combineSearchResults, createSnippet } from './search';

const createDocument = (name, isProtected = false) => ({ id: name, name, isProtected });
const createMatch = (documentId) => ({ documentId, pageIndex: 0, pageText: '' });
const listNames = (results) => results.map(({ document }) => document.name);

test('lists name matches before text matches', () => {
  const documents = ['Letter', 'Receipt', 'Lease'].map((name) => createDocument(name));
  const results = combineSearchResults(documents, 'lease', [createMatch('Letter')]);
  expect(listNames(results)).toEqual(['Lease', 'Letter']);
});

test('matches the words of a name in any order, ignoring case and accents', () => {
  const results = combineSearchResults([createDocument('Résumé of Zoë')], 'zoe RESUME', []);
  expect(listNames(results)).toEqual(['Résumé of Zoë']);
});

test('a query of only hyphens matches the names that have them', () => {
  const documents = [createDocument('2026-27'), createDocument('Lease')];
  expect(listNames(combineSearchResults(documents, '-', []))).toEqual(['2026-27']);
});

test('never shows text of a protected document', () => {
  expect(
    combineSearchResults([createDocument('Tax', true)], 'income', [createMatch('Tax')]),
  ).toEqual([]);
});

test('a snippet has the match as the page spells it, from the start of a word', () => {
  const pageText = 'This introduction is much too long to show. The ﬁnal Straße is here.';
  expect(createSnippet(pageText, 'final strasse')).toEqual({
    before: '…too long to show. The ',
    match: 'ﬁnal Straße',
    after: ' is here.',
  });
});

test('a snippet marks the query for any run of words', () => {
  const word = fc.string({
    unit: fc.constantFrom('a', 'B', 'é', 'ß', 'ﬁ', '東', '한', '😀', 'o-o'),
    minLength: 1,
  });
  fc.assert(
    fc.property(
      fc.array(word),
      fc.array(word, { minLength: 1 }),
      fc.array(word),
      (before, words, after) => {
        const query = words.join(' ');
        const { match } = createSnippet([...before, ...words, ...after].join(' '), query);
        expect(normalizeSearchText(match)).toContain(normalizeSearchText(query));
      },
    ),
  );
});
