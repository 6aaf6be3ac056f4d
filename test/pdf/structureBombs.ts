import { buildTwoPagePdf } from '../pages/linkedPdf';
import { createList, formatBombStream } from './bombs';
import { formatRawStream } from './fixtures';

/* Small files that open, and describe a huge or endless structure that only some tools follow. */

/** `buildTwoPagePdf` numbers its objects from here. */
const FIRST_NUMBER = 5;
const SHARED_COUNT = 5_000;
const FORM_ENTRIES = '/Subtype /Form /BBox [0 0 1 1]';

const formatRef = (index: number) => `${FIRST_NUMBER + index} 0 R`;

function formatRefs(startIndex: number, count: number): string {
  return `[${createList(count, (index) => formatRef(startIndex + index)).join(' ')}]`;
}

function buildOutlinePdf(items: string[]): Uint8Array {
  return buildTwoPagePdf(`/Outlines << /First ${formatRef(0)} >>`, ['', ''], items);
}

function buildSharedOutlinePdf(): Uint8Array {
  const formatNext = (index: number) =>
    (index + 1) % SHARED_COUNT === 0 ? '' : `/Next ${formatRef(index + 1)}`;
  const first = `/First ${formatRef(SHARED_COUNT)}`;
  return buildOutlinePdf(
    createList(
      2 * SHARED_COUNT,
      (index) => `<< ${formatNext(index)} ${index < SHARED_COUNT ? first : ''} >>`,
    ),
  );
}

/** Object 5 lists the parents, and object 6 the children that every parent has under `key`. */
function buildSharedChildrenPdf(catalogEntries: string, key: string): Uint8Array {
  return buildTwoPagePdf(
    catalogEntries,
    ['', ''],
    [
      formatRefs(2, SHARED_COUNT),
      formatRefs(2 + SHARED_COUNT, SHARED_COUNT),
      ...createList(SHARED_COUNT, () => `<< /${key} ${formatRef(1)} >>`),
      ...createList(SHARED_COUNT, () => '<< >>'),
    ],
  );
}

function buildDeepFieldsPdf(): Uint8Array {
  const formatWidget = (index: number) =>
    `<< /Subtype /Widget /FT /Tx /T (a) /Rect [0 0 9 9] /Parent ${formatRef(index + 1)} >>`;
  const annotations = `/Annots ${formatRefs(0, SHARED_COUNT)}`;
  return buildTwoPagePdf('', [annotations, ''], createList(SHARED_COUNT, formatWidget));
}

/** The page has an XObject, so that every tool has a reason to read its content. */
function buildContentPdf(prefix: string, text: string, repeatCount: number): Uint8Array {
  const pageEntries = `/Contents ${formatRef(0)} /Resources << /XObject << /X ${formatRef(1)} >> >>`;
  return buildTwoPagePdf(
    '',
    [pageEntries, ''],
    [formatBombStream(prefix, text, repeatCount), formatRawStream('', FORM_ENTRIES)],
  );
}

const formatNumberOrOperator = (index: number) => (index % 1000 ? String(index) : 'w');

function buildNestedFormsPdf(depth: number, content: string): Uint8Array {
  const formatResources = (index: number) =>
    `/Resources << /XObject << /X ${formatRef(index)} >> >>`;
  const forms = createList(depth, (index) =>
    formatRawStream(content, `${FORM_ENTRIES} ${formatResources(index + 1)}`),
  );
  return buildTwoPagePdf('', [`/Contents ${formatRef(0)} ${formatResources(1)}`, ''], forms);
}

export const STRUCTURE_BOMB_BUILDERS: Record<string, () => Uint8Array> = {
  'a cyclic outline': () => buildOutlinePdf([`<< /First ${formatRef(0)} /Next ${formatRef(0)} >>`]),
  'an outline 5,000 levels deep': () =>
    buildOutlinePdf(createList(5_000, (index) => `<< /First ${formatRef(index + 1)} >>`)),
  'outline items that share their children': buildSharedOutlinePdf,
  'fields that share their kids': () =>
    buildSharedChildrenPdf(`/AcroForm << /Fields ${formatRef(0)} >>`, 'Kids'),
  'structure elements that share their kids': () =>
    buildSharedChildrenPdf(`/StructTreeRoot << /K ${formatRef(0)} >>`, 'K'),
  'name tree nodes that share their kids': () =>
    buildSharedChildrenPdf(`/Names << /Dests << /Kids ${formatRef(0)} >> >>`, 'Kids'),
  'fields 5,000 levels deep': buildDeepFieldsPdf,
  'forms 5,000 levels deep': () => buildNestedFormsPdf(5_000, '/X Do'),
  'forms that double 60 times': () => buildNestedFormsPdf(60, '/X Do /X Do'),
  'content of 5 million operands': () => buildContentPdf('3 Tr ', '1 ', 5_000_000),
  'content with an array of 5 million strings': () => buildContentPdf('3 Tr [', '()', 5_000_000),
  'content that saves its state 5 million times': () => buildContentPdf('3 Tr ', 'q ', 5_000_000),
  'content of a million different numbers': () =>
    buildContentPdf(createList(1_000_000, formatNumberOrOperator).join(' '), ' ', 1),
  'content of 2 million invisible strings': () => buildContentPdf('3 Tr ', '()Tj ', 2_000_000),
  'content of 2 million draws': () => buildContentPdf('3 Tr ', '/X Do ', 2_000_000),
};
