import { buildTwoPagePdf } from '../../../test/pages/linkedPdf';
import { findWords, readStructure } from '../../../test/pages/structure';
import { buildTaggedPdf } from '../../../test/pages/taggedPdf';
import { buildRawPdf, formatRawStream } from '../../../test/pdf/fixtures';
import { editBytes } from '../../../test/pdf/memoryFiles';
import { readPdfInfo } from '../../../test/pdf/readers';
import { organizePages } from './organizePages';

function keepPages(bytes, indexes) {
  const placements = indexes.map((sourceIndex) => ({ sourceIndex, rotation: 0 }));
  return editBytes(bytes, (pdf, task) => organizePages(pdf, placements, task));
}

test.each([
  ['an annotation', '/Annots [<< /Subtype /FileAttachment /Rect [0 0 9 9] /FS 5 0 R >>]'],
  ['/AF', '/AF [5 0 R]'],
])("a file attached to a page by %s goes with it, and the document's stays", async (_, entries) => {
  const input = buildTwoPagePdf(
    '/Names << /EmbeddedFiles << /Names [(terms.txt) 7 0 R] >> >> /AF [7 0 R]',
    ['', entries],
    [
      '<< /Type /Filespec /F (salaries.txt) /EF << /F 6 0 R >> >>',
      formatRawStream('Secret'),
      '<< /Type /Filespec /F (terms.txt) /EF << /F 8 0 R >> >>',
      formatRawStream('Public'),
    ],
  );
  const words = ['salaries.txt', 'Secret', 'terms.txt', 'Public'];

  expect(findWords(await keepPages(input, [0]), words)).toEqual(['terms.txt', 'Public']);
  expect(findWords(await keepPages(input, [1]), words)).toEqual(words);
});

test('does not decode the content of a page whose resources an earlier page uses', async () => {
  const resources = '/Resources << /XObject << /Im 7 0 R >> >>';
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R 4 0 R 8 0 R] /Count 3 /MediaBox [0 0 9 9] >>',
    `<< /Type /Page /Contents 5 0 R ${resources} >>`,
    `<< /Type /Page /Contents 6 0 R ${resources} >>`,
    formatRawStream('/Im Do'),
    formatRawStream('\xff\xff\xff\xff', '/Filter /FlateDecode'),
    formatRawStream('image'),
    '<< /Type /Page >>',
  ];

  const output = await keepPages(buildRawPdf(objects), [0, 1]);

  expect(readPdfInfo(output).Pages).toBe('2');
});

test('finds a resource name anywhere in long content', async () => {
  const input = buildTwoPagePdf(
    '',
    ['/Contents 5 0 R /Resources << /XObject << /First 6 0 R /Second 7 0 R >> >>', ''],
    [
      formatRawStream(`${' '.repeat(65_533)}/First Do${' '.repeat(100_000)}/Second Do`),
      formatRawStream('Alpha'),
      formatRawStream('Bravo'),
    ],
  );

  expect(findWords(await keepPages(input, [0]), ['Alpha', 'Bravo'])).toEqual(['Alpha', 'Bravo']);
});

test("keeps a page's resource that only its annotation draws", async () => {
  const resources = '/Resources << /XObject << /Seal 6 0 R /Unused 7 0 R >> >>';
  const input = buildTwoPagePdf(
    '',
    [`${resources} /Annots [<< /Subtype /Stamp /Rect [0 0 9 9] /AP << /N 5 0 R >> >>]`, ''],
    [formatRawStream('/Seal Do'), formatRawStream('Alpha'), formatRawStream('Bravo')],
  );

  expect(findWords(await keepPages(input, [0]), ['Alpha', 'Bravo'])).toEqual(['Alpha']);
});

test('keeps thousands of tags in order, without those of the deleted page', async () => {
  const output = await keepPages(buildTaggedPdf(4, 200), [0, 2, 3]);

  const { catalog, pages, resolve } = readStructure(output);
  const getKids = (element) => resolve(element)['/K'];
  const cells = getKids(catalog['/StructTreeRoot']).flatMap(getKids).flatMap(getKids).map(resolve);
  expect(cells.map((cell) => pages.indexOf(resolve(cell['/Pg'])) * 1000 + cell['/K'][0])).toEqual(
    Array.from({ length: 3000 }, (_, index) => index),
  );
});
