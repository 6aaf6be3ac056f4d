import fc from 'fast-check';

import { sortDocuments } from './sortDocuments';

const sortNames = (names) =>
  sortDocuments(
    names.map((name) => ({ name })),
    'name',
  ).map(({ name }) => name);

test('sorts names ignoring case and accents, with numbers in natural order', () => {
  const expectedNames = [
    '2027-1-15',
    '2027-10-2',
    'apple',
    'Éclair',
    'Scan 2',
    'scan 010',
    'Scan 11',
    'Zoo',
  ];
  expect(sortNames([...expectedNames].reverse())).toEqual(expectedNames);
});

test('orders any numbers as Intl.Collator does', () => {
  const { compare } = new Intl.Collator('en', { numeric: true });
  fc.assert(
    fc.property(fc.uniqueArray(fc.bigInt({ min: 0n, max: 10n ** 25n })), (numbers) => {
      const names = numbers.map((number) => `Scan ${number} copy`);
      expect(sortNames(names)).toEqual([...names].sort(compare));
    }),
  );
});

test.each([
  ['date', 'modifiedAt'],
  ['size', 'sizeBytes'],
])('sorts by %s, highest first', (fileSort, field) => {
  const documents = [2, 10, 1].map((value) => ({ [field]: value }));
  expect(sortDocuments(documents, fileSort).map((document) => document[field])).toEqual([10, 2, 1]);
});
