import fc from 'fast-check';

import { parsePageRange } from './pageRange';

test.each([
  ['2', '2', 2, 2],
  [' 01 ', '12', 1, 12],
  ['٣', '۱۰', 3, 10],
])('%j to %j is pages %d to %d', (fromText, toText, pageFrom, pageTo) => {
  expect(parsePageRange(fromText, toText, 12)).toEqual({ range: { pageFrom, pageTo } });
});

test.each(['', '0', '13', '-1', '1.5', '1e1', '0x2', 'two', '1 2'])('%j is not a page', (text) => {
  expect(parsePageRange(text, '12', 12)).toEqual({ field: 'pageFrom', problem: 'outOfRange' });
  expect(parsePageRange('1', text, 12)).toEqual({ field: 'pageTo', problem: 'outOfRange' });
});

test('a range cannot end before it starts', () => {
  expect(parsePageRange('5', '4', 12)).toEqual({ field: 'pageTo', problem: 'reversed' });
});

test('any accepted range is whole pages of the document, in order', () => {
  const text = fc.oneof(
    fc.nat(30).map(String),
    fc.string({ unit: 'binary' }),
    fc.double().map(String),
  );
  fc.assert(
    fc.property(text, text, fc.integer({ min: 1, max: 30 }), (fromText, toText, pageCount) => {
      const { range } = parsePageRange(fromText, toText, pageCount);
      fc.pre(range !== undefined);
      const bounds = [1, range.pageFrom, range.pageTo, pageCount];
      expect(bounds.every(Number.isInteger)).toBe(true);
      expect([...bounds].sort((first, second) => first - second)).toEqual(bounds);
    }),
  );
});
