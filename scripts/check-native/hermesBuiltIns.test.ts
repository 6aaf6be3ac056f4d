import { listMissingBuiltIns } from './hermesBuiltIns';

const checkSource = (content, path = 'src/a.ts') => listMissingBuiltIns(new Map([[path, content]]));

test.each([
  ['WebAssembly', 'WebAssembly.compile(new Uint8Array())'],
  ['FinalizationRegistry', 'new FinalizationRegistry(() => {})'],
  ['Segmenter', 'new Intl.Segmenter()'],
  ['groupBy', 'Object.groupBy([], String)'],
  ['toSorted', '[2, 1].toSorted()'],
  ['throwIfAborted', 'new AbortController().signal.throwIfAborted()'],
])('reports %s', (name, content) => {
  expect(checkSource(content)).toEqual([`src/a.ts: ${name}`]);
});

test('accepts what Hermes and Expo provide', () => {
  expect(checkSource('structuredClone([new Intl.NumberFormat()].toReversed())')).toEqual([]);
});

test('ignores types and comments', () => {
  expect(checkSource('// Intl.Segmenter\nexport let element: HTMLElement;')).toEqual([]);
});

test('accepts a harmless name only in the package for which it is listed', () => {
  expect(checkSource('new Worker()', '/node_modules/fflate/a.js')).toEqual([]);
  expect(checkSource('new Worker()', '/node_modules/birpc/a.js')).toHaveLength(1);
});
