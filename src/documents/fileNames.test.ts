import fc from 'fast-check';

import {
  createFileName,
  createFileNameAllocator,
  describeNameProblem,
  getDocumentName,
} from './fileNames';

const anyName = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
  fc.string({ unit: fc.constantFrom('.', '/', '\\', ' ', 'a', 'A', '.pdf', '\0', '\ud83d', '東') }),
);

test.each([
  ['Plan [v2] | 100% #1 🎉', 'Plan [v2] | 100% #1 🎉.pdf'],
  ['2026/27', '2026-27.pdf'],
  ['../../index', '-..-index.pdf'],
  ['.hidden', 'hidden.pdf'],
  ['Scan.PDF', 'Scan.pdf'],
  [' two\nlines ', 'two lines.pdf'],
  ['gpj\u202e.exe', 'gpj.exe.pdf'],
  ['', 'Untitled.pdf'],
])('the name %j is saved as %j', (name, expectedFileName) => {
  expect(createFileName(name, '', '.pdf')).toBe(expectedFileName);
});

test('a clash adds (2), then (3)', () => {
  const allocate = createFileNameAllocator(['Lease.pdf']);
  expect([allocate('Lease'), allocate('Lease')]).toEqual(['Lease (2).pdf', 'Lease (3).pdf']);
});

test('names that differ only in case or Unicode form clash', () => {
  const allocate = createFileNameAllocator(['CAFE\u0301.PDF']);
  expect(allocate('caf\u00e9')).toBe('caf\u00e9 (2).pdf');
});

test('a name at the length limit is shortened to make room for its number', () => {
  const name = 'a'.repeat(120);
  expect(createFileNameAllocator([`${name}.pdf`])(name)).toBe(`${'a'.repeat(116)} (2).pdf`);
});

test('any name gives distinct, visible file names within both limits', () => {
  fc.assert(
    fc.property(anyName, (name) => {
      const allocate = createFileNameAllocator([]);
      const fileNames = [allocate(name), allocate(name)];
      expect(fileNames[0]).not.toBe(fileNames[1]);
      for (const fileName of fileNames) {
        expect(fileName).toMatch(/^[^./\\\0][^/\\\0]*\.pdf$/);
        expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
        expect(`${getDocumentName(fileName)}.pdf`).toBe(fileName);
        expect(decodeURIComponent(encodeURIComponent(fileName))).toBe(fileName);
      }
    }),
  );
});

test.each([
  ['a', undefined],
  ['a'.repeat(120), undefined],
  ['  ', 'Enter a name'],
  ['\u200b\u200e', 'Enter a name'],
  ['a'.repeat(121), 'Use 120 characters or fewer'],
  ['東'.repeat(84), 'Use a shorter name'],
])('the typed name %j has the problem %j', (name, expectedProblem) => {
  expect(describeNameProblem(name)).toBe(expectedProblem);
});
