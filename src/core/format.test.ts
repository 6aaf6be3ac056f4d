import { formatCount, formatDate, formatDuration, formatFileSize } from './format';

test.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [38_200, '38 KB'],
  [999_600, '1 MB'],
  [256_000_000, '256 MB'],
  [2_000_000_000, '2 GB'],
])('%d bytes are %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});

test('only a count of one is singular', () => {
  expect([0, 1, 2].map((count) => formatCount(count, 'page'))).toEqual([
    '0 pages',
    '1 page',
    '2 pages',
  ]);
});

test('a time just before midnight is yesterday just after it', () => {
  const now = new Date(2027, 0, 10, 0, 1).getTime();
  expect(formatDate(new Date(2027, 0, 9, 23, 59).getTime(), now)).toBe('Yesterday');
});

test('a date in another year includes the year', () => {
  expect(formatDate(new Date(2025, 5, 1).getTime(), new Date(2027, 0, 10).getTime())).toContain(
    '2025',
  );
});

test('a duration pads its seconds', () => {
  expect(formatDuration(725)).toBe('12:05');
});
