import { deflateSync } from 'node:zlib';

import { buildContentPdf, buildRawPdf, formatRawStream, replaceText } from './fixtures';

/* Small files that describe a huge or endless structure. */

const CATALOG = '<< /Type /Catalog /Pages 2 0 R >>';
const PAGE_TREE = '<< /Type /Pages /Kids [3 0 R] /Count 1 >>';

export function createList(length: number, createItem: (index: number) => string): string[] {
  return Array.from({ length }, (_, index) => createItem(index));
}

/** Compresses twice, so that `repeatCount` can be in the hundreds of millions. */
export function formatBombStream(
  prefix: string,
  text: string,
  repeatCount: number,
  entries = '',
): string {
  const data = Buffer.alloc(prefix.length + text.length * repeatCount, text);
  data.write(prefix);
  const compressed = deflateSync(deflateSync(data, { level: 1 })).toString('latin1');
  return formatRawStream(compressed, `${entries} /Filter [/FlateDecode /FlateDecode]`);
}

function buildPagePdf(pageEntries: string, otherObjects: string[] = []): Uint8Array {
  return buildRawPdf([CATALOG, PAGE_TREE, `<< /Type /Page ${pageEntries} >>`, ...otherObjects]);
}

function buildNestedTree(depth: number, kidsPerNode: number): Uint8Array {
  const nodes = createList(
    depth,
    (index) => `<< /Kids [${`${index + 3} 0 R `.repeat(kidsPerNode)}] >>`,
  );
  return buildRawPdf([CATALOG, ...nodes, '<< /Type /Page >>']);
}

/** The page tree is object 2, inside an object stream that a scan of the file finds. */
function buildObjectStreamPdf(text: string, repeatCount: number): Uint8Array {
  const stream = formatBombStream('2 0 [ ', text, repeatCount, '/Type /ObjStm /N 1 /First 4');
  return replaceText(buildRawPdf([CATALOG, 'null', stream]), /startxref\s+\d+/, '');
}

function buildXrefStreamPdf(): Uint8Array {
  const stream = formatBombStream('', '\x01', 15_000_000, '/Type /XRef /W [0 1 0] /Size 15000000');
  return new Uint8Array(Buffer.from(`%PDF-1.7\n1 0 obj${stream} endobj startxref 9`, 'latin1'));
}

/** Every string is closed only at the end of the file, so each contains all later objects. */
function buildOverlappingPdf(objectCount: number): Uint8Array {
  const refs = createList(objectCount, (index) => `${index + 4} 0 R`).join(' ');
  const objects = createList(objectCount, () => `(${'x'.repeat(100)}`);
  return buildPagePdf(`/B [${refs}]`, [...objects, ')'.repeat(objectCount)]);
}

/** The root has 2,000 kids with `kidEntries`. Object 3 lists 10,000 missing objects. */
function buildSharedArrayPdf(kidEntries: string): Uint8Array {
  const kids = createList(2_000, (index) => `${index + 4} 0 R`);
  return buildRawPdf([
    CATALOG,
    `<< /Kids [${kids.join(' ')}] /Count ${kids.length} >>`,
    `[${'99999 0 R '.repeat(10_000)}]`,
    ...kids.map(() => `<< ${kidEntries} >>`),
  ]);
}

export const BOMB_BUILDERS: Record<string, () => Uint8Array> = {
  'a cyclic page tree': () => buildRawPdf([CATALOG, PAGE_TREE, '<< /Kids [2 0 R] >>']),
  'a page tree 5,000 levels deep': () => buildNestedTree(5_000, 1),
  'a page tree that doubles 60 times': () => buildNestedTree(60, 2),
  'page tree nodes that share their kids': () => buildSharedArrayPdf('/Kids 3 0 R'),
  'pages that share their annotations': () => buildSharedArrayPdf('/Annots 3 0 R'),
  'arrays nested 100,000 deep': () => buildPagePdf(`/B ${'['.repeat(100_000)}`),
  'content that inflates to 200 MB': () =>
    buildPagePdf('/Contents 4 0 R', [formatBombStream('', ' ', 200_000_000)]),
  'a 10 MB content stream used 1,000 times': () =>
    buildPagePdf(`/Contents [${'4 0 R '.repeat(1_000)}]`, [formatBombStream('', ' ', 10_000_000)]),
  'an object stream of 20 million dictionaries': () => buildObjectStreamPdf('<<>>', 20_000_000),
  'an object stream of 900,000 dictionaries': () => buildObjectStreamPdf('<<>>', 900_000),
  'a cross-reference of 15 million objects': buildXrefStreamPdf,
  'overlapping objects': () => buildOverlappingPdf(5_000),
  '5,001 pages': () => buildContentPdf(createList(5_001, () => '')),
};
