import fc from 'fast-check';

import { buildLinkedPdf, buildTwoPagePdf } from '../../../test/pages/linkedPdf';
import { findWords, readStructure } from '../../../test/pages/structure';
import { buildTextPdf, formatRawStream } from '../../../test/pdf/fixtures';
import { editBytes } from '../../../test/pdf/memoryFiles';
import { checkPdf, readPageTexts, renderPage, transformWithQpdf } from '../../../test/pdf/readers';
import { organizePages } from './organizePages';

const WORDS = ['Alpha', 'Bravo', 'Charlie', 'Delta'];
const linkedPdf = buildLinkedPdf(WORDS);

const organizeBytes = (bytes, placements, password?) =>
  editBytes(bytes, (pdf, task) => organizePages(pdf, placements, task), password);
const toPlacements = (indexes) => indexes.map((sourceIndex) => ({ sourceIndex, rotation: 0 }));
const keepPages = (bytes, indexes, password?) =>
  organizeBytes(bytes, toPlacements(indexes), password);

describe('deleting a page that a link, a bookmark, a tag and a field refer to', () => {
  let output;
  let structure;
  beforeAll(async () => {
    output = await keepPages(linkedPdf, [0, 2, 3]);
    structure = readStructure(output);
  });

  test('leaves nothing of it in the file', () => {
    checkPdf(output);
    expect(findWords(output, WORDS)).toEqual(['Alpha', 'Charlie', 'Delta']);
  });

  test('draws the other pages as before', () => {
    expect(renderPage(output, 0).data).toEqual(renderPage(linkedPdf, 0).data);
    expect(renderPage(output, 1).data).toEqual(renderPage(linkedPdf, 2).data);
  });

  test('removes the link to it and keeps the other links', () => {
    expect(structure.linkTargets).toEqual([[], [2], [0]]);
  });

  test('keeps the other bookmarks', () => {
    expect(structure.bookmarks.map(({ title, pageIndex }) => [title, pageIndex])).toEqual([
      ['Alpha title', 0],
      ['Charlie title', 1],
      ['Delta title', 2],
    ]);
  });

  test('keeps the other fields', () => {
    expect(structure.fields).toEqual([
      { name: 'field0', value: 'Alpha value', pageIndex: 0 },
      { name: 'field2', value: 'Charlie value', pageIndex: 1 },
      { name: 'field3', value: 'Delta value', pageIndex: 2 },
    ]);
  });

  test('keeps the labels of the other pages', () => {
    expect(structure.labels).toEqual(['/r 1', '/r 3', '/r 4']);
  });

  test("keeps each page's tags", () => {
    const { catalog, pages, resolve } = structure;
    const parentTree = resolve(resolve(catalog['/StructTreeRoot'])['/ParentTree'])['/Nums'];
    const findTag = (page) => resolve(parentTree[2 * page['/StructParents'] + 1][0])['/Alt'];
    expect(pages.map(findTag)).toEqual(['u:Alpha tag', 'u:Charlie tag', 'u:Delta tag']);
  });

  test('keeps attachments', () => {
    expect(structure.attachmentNames).toEqual(['notes.txt']);
  });
});

test('any arrangement has exactly its pages, in order and rotated', async () => {
  const rotation = fc.constantFrom(0, 90, 180, 270);
  const placements = fc.uniqueArray(fc.record({ sourceIndex: fc.nat(3), rotation }), {
    minLength: 1,
    selector: (placement) => placement.sourceIndex,
  });
  const property = fc.asyncProperty(placements, async (arrangement) => {
    const output = await organizeBytes(linkedPdf, arrangement);
    const expectedWords = arrangement.map(({ sourceIndex }) => WORDS[sourceIndex]);
    const { rotations, labels } = readStructure(output);
    expect(readPageTexts(output)).toEqual(expectedWords);
    expect(rotations).toEqual(arrangement.map((placement) => placement.rotation));
    expect(labels).toEqual(arrangement.map(({ sourceIndex }) => `/r ${sourceIndex + 1}`));
    expect(findWords(output, WORDS)).toEqual([...expectedWords].sort());
  });
  await fc.assert(property, { numRuns: 20 });
});

test("adds to a page's own rotation", async () => {
  const input = buildTextPdf(['one'], '/Rotate -90');
  const output = await organizeBytes(input, [{ sourceIndex: 0, rotation: 180 }]);
  expect(readStructure(output).rotations).toEqual([90]);
});

test('refuses to delete every page', async () => {
  await expect(keepPages(linkedPdf, [])).rejects.toMatchObject({ code: 'noPagesLeft' });
});

test('keeps the encryption of a protected file', async () => {
  const input = transformWithQpdf(linkedPdf, ['--encrypt', 'abcd', 'owner', '256', '--']);
  const output = await keepPages(input, [3, 0], 'abcd');
  expect(() => checkPdf(output)).toThrow('invalid password');
  expect(findWords(output, WORDS, { password: 'abcd' })).toEqual(['Alpha', 'Delta']);
});

test("moves a deleted bookmark's children up a level", async () => {
  const input = buildTwoPagePdf(
    '/Outlines << /First 5 0 R >>',
    ['', ''],
    [
      '<< /Title (Chapter) /Dest [3 0 R /Fit] /First 6 0 R >>',
      '<< /Title (Section) /Dest [4 0 R /Fit] >>',
    ],
  );
  expect(readStructure(await keepPages(input, [1])).bookmarks).toEqual([
    { title: 'Section', pageIndex: 0, children: [] },
  ]);
});

test('keeps a field that also appears on a kept page', async () => {
  const widget = '<< /Subtype /Widget /Parent 5 0 R /Rect [0 0 9 9] >>';
  const input = buildTwoPagePdf(
    '/AcroForm << /Fields [5 0 R] >>',
    ['/Annots [6 0 R]', '/Annots [7 0 R]'],
    ['<< /FT /Tx /T (name) /V (Ada) /Kids [6 0 R 7 0 R] >>', widget, widget],
  );
  expect(readStructure(await keepPages(input, [1])).fields).toEqual([
    { name: 'name', value: 'Ada', pageIndex: 0 },
  ]);
});

test("does not keep a deleted page's value in a copy of its widget", async () => {
  const widget = '<< /Subtype /Widget /FT /Tx /T (name) /V (Secret) /Rect [0 0 9 9] >>';
  const input = buildTwoPagePdf(
    '/AcroForm << /Fields [5 0 R] >>',
    ['', '/Annots [6 0 R]'],
    [widget, widget],
  );
  expect(findWords(await keepPages(input, [0]), ['Secret'])).toEqual([]);
});

test("does not keep a deleted page's drawing through a field's default resources", async () => {
  const input = buildTwoPagePdf(
    '/AcroForm << /Fields [5 0 R] >>',
    ['/Annots [5 0 R]', '/Resources 6 0 R'],
    [
      '<< /Subtype /Widget /FT /Tx /T (name) /Rect [0 0 9 9] /DR 6 0 R >>',
      '<< /XObject << /Drawing 7 0 R >> /Font << /F1 << /BaseFont /Courier >> >> >>',
      formatRawStream('(Secret) Tj', '/Subtype /Form /BBox [0 0 9 9]'),
    ],
  );
  expect(findWords(await keepPages(input, [0]), ['Secret', 'Courier'])).toEqual(['Courier']);
});

test("does not keep a deleted page's note through a reply on another page", async () => {
  const input = buildTwoPagePdf(
    '',
    ['/Annots [5 0 R]', '/Annots [6 0 R]'],
    [
      '<< /Subtype /Text /Rect [0 0 9 9] /Contents (Question) >>',
      '<< /Subtype /Text /Rect [0 0 9 9] /Contents (Answer) /IRT 5 0 R >>',
    ],
  );
  expect(findWords(await keepPages(input, [1]), ['Question', 'Answer'])).toEqual(['Answer']);
});

test("keeps the page's resources that a form without its own uses", async () => {
  const square = formatRawStream('0 0 200 200 re f', '/Subtype /Form /BBox [0 0 200 200]');
  const input = buildTwoPagePdf(
    '',
    ['/Contents 5 0 R /Resources << /XObject << /Outer 6 0 R /In#20ner 7 0 R >> >>', ''],
    [
      formatRawStream('/Outer Do'),
      formatRawStream('/In#20ner Do', '/Subtype /Form /BBox [0 0 200 200]'),
      square,
    ],
  );
  expect(renderPage(await keepPages(input, [0]), 0).getPixel(100, 100)).toEqual([0, 0, 0]);
});

test('a link that gives a page number follows its page', async () => {
  const link = '<< /Subtype /Link /Rect [0 0 9 9] /Dest [1 /Fit] >>';
  const input = buildTwoPagePdf('', ['/Annots [5 0 R]', ''], [link]);
  expect(readStructure(await keepPages(input, [1, 0])).linkTargets).toEqual([[], [0]]);
});

test('refuses when damaged content hides which shared images a page uses', async () => {
  const input = buildTwoPagePdf(
    '',
    ['/Contents 5 0 R /Resources << /XObject << /Im 6 0 R >> >>', ''],
    [formatRawStream('\xff\xff\xff\xff', '/Filter /FlateDecode'), formatRawStream('image')],
  );
  await expect(keepPages(input, [0])).rejects.toMatchObject({ code: 'damagedPdf' });
});

test('repairs an outline that contains a cycle', async () => {
  const input = buildTwoPagePdf(
    '/Outlines << /First 5 0 R >>',
    ['', ''],
    ['<< /Title (Loop) /Dest [3 0 R /Fit] /First 5 0 R /Next 5 0 R >>'],
  );
  expect(readStructure(await keepPages(input, [0])).bookmarks).toEqual([
    { title: 'Loop', pageIndex: 0, children: [] },
  ]);
});

test('refuses an outline that is nested thousands deep', async () => {
  const items = Array.from({ length: 5000 }, (_, index) => `<< /First ${index + 6} 0 R >>`);
  const input = buildTwoPagePdf('/Outlines << /First 5 0 R >>', ['', ''], items);
  await expect(keepPages(input, [0])).rejects.toMatchObject({ code: 'tooComplex' });
});

test('refuses to delete the placeholder pages of a dynamic XFA form', async () => {
  const catalogEntries = '/NeedsRendering true /AcroForm << /Fields [] /XFA 5 0 R >>';
  const input = buildTwoPagePdf(catalogEntries, ['', ''], [formatRawStream('<xdp/>')]);
  await expect(keepPages(input, [0])).rejects.toMatchObject({ code: 'xfaOnlyForm' });
});
