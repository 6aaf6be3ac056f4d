import { buildRawPdf, formatRawStream } from '../pdf/fixtures';

/** The objects of each page, in the order of their numbers. */
const PAGE_OBJECTS = [
  'page',
  'content',
  'image',
  'form',
  'thumbnail',
  'widget',
  'link',
  'bookmark',
  'element',
  'layer',
] as const;
const DOCUMENT_OBJECTS = [
  'catalog',
  'pageTree',
  'resources',
  'font',
  'outline',
  'structureRoot',
  'section',
  'attachment',
  'xfa',
  'metadata',
] as const;

type PageObject = (typeof PAGE_OBJECTS)[number];
type DocumentObject = (typeof DOCUMENT_OBJECTS)[number];

function formatRef(name: DocumentObject): string {
  return `${DOCUMENT_OBJECTS.indexOf(name) + 1} 0 R`;
}

function formatPageRef(name: PageObject, pageIndex: number): string {
  const firstNumber = DOCUMENT_OBJECTS.length + pageIndex * PAGE_OBJECTS.length + 1;
  return `${firstNumber + PAGE_OBJECTS.indexOf(name)} 0 R`;
}

function formatGrayImage(samples: string): string {
  const entries = `/Width ${samples.length} /Height 1 /ColorSpace /DeviceGray /BitsPerComponent 8`;
  return formatRawStream(samples, `/Subtype /Image ${entries}`);
}

function buildPageObjects(words: string[], index: number): Record<PageObject, string> {
  const word = words[index];
  const formatNearbyRef = (name: PageObject, offset = 0) => formatPageRef(name, index + offset);
  const previous = index > 0 ? `/Prev ${formatNearbyRef('bookmark', -1)}` : '';
  const next = index < words.length - 1 ? `/Next ${formatNearbyRef('bookmark', 1)}` : '';
  return {
    page: `<< /Type /Page /Parent ${formatRef('pageTree')} /Contents ${formatNearbyRef('content')}
      /Annots [${formatNearbyRef('widget')} ${formatNearbyRef('link')}] /Thumb ${formatNearbyRef('thumbnail')} /StructParents ${index} >>`,
    content: formatRawStream(
      `/P << /MCID 0 >> BDC BT /F1 14 Tf 20 170 Td (${word}) Tj ET EMC
      /OC /Layer${index} BDC /Form${index} Do EMC`,
    ),
    image: formatGrayImage(`${word} image`),
    form: formatRawStream(
      `160 0 0 40 20 20 cm /Image${index} Do`,
      `/Subtype /Form /BBox [0 0 200 200] /Resources ${formatRef('resources')}`,
    ),
    thumbnail: formatGrayImage(`${word} thumbnail`),
    widget: `<< /Subtype /Widget /FT /Tx /T (field${index}) /V (${word} value) /P ${formatNearbyRef('page')}
      /F 2 /Rect [20 100 180 120] >>`,
    link: `<< /Subtype /Link /Rect [20 130 180 150] /Border [0 0 0]
      /A << /S /GoTo /D (page${(index + 1) % words.length}) >> >>`,
    bookmark: `<< /Title (${word} title) /Parent ${formatRef('outline')} ${previous} ${next}
      /Dest (page${index}) /SE ${formatNearbyRef('element')} >>`,
    element: `<< /S /P /P ${formatRef('section')} /Pg ${formatNearbyRef('page')} /K 0 /Alt (${word} tag) >>`,
    layer: `<< /Type /OCG /Name (${word} layer) >>`,
  };
}

function buildDocumentObjects(words: string[]): Record<DocumentObject, string> {
  const joinWords = (format: (index: number) => string) => words.map((_, n) => format(n)).join(' ');
  const listRefs = (name: PageObject) => joinWords((index) => formatPageRef(name, index));
  const listResources = (name: PageObject, prefix: string) =>
    joinWords((index) => `/${prefix}${index} ${formatPageRef(name, index)}`);
  const destinations = joinWords(
    (n) => `(page${n}) [${formatPageRef('page', n)} /Fit] (${words[n]}) [${n} /Fit]`,
  );
  return {
    catalog: `<< /Type /Catalog /Pages ${formatRef('pageTree')} /Outlines ${formatRef('outline')}
      /StructTreeRoot ${formatRef('structureRoot')} /MarkInfo << /Marked true >>
      /Metadata ${formatRef('metadata')} /OpenAction [${formatPageRef('page', 0)} /Fit]
      /PageLabels << /Nums [0 << /S /r >>] >>
      /Names << /Dests << /Names [${destinations}] >> /EmbeddedFiles << /Names [(notes.txt)
        << /Type /Filespec /F (notes.txt) /EF << /F ${formatRef('attachment')} >> >>] >> >>
      /AcroForm << /Fields [${listRefs('widget')}] /CO [${listRefs('widget')}] /DA (/F1 9 Tf)
        /DR ${formatRef('resources')} /XFA ${formatRef('xfa')} >>
      /OCProperties << /OCGs [${listRefs('layer')}]
        /D << /Order [${listRefs('layer')}] /OFF [${formatPageRef('layer', 0)}] >> >> >>`,
    pageTree: `<< /Type /Pages /Kids [${listRefs('page')}] /Count ${words.length}
      /MediaBox [0 0 200 200] /Resources ${formatRef('resources')} >>`,
    resources: `<< /Font << /F1 ${formatRef('font')} >> /Properties << ${listResources('layer', 'Layer')} >>
      /XObject << ${listResources('image', 'Image')} ${listResources('form', 'Form')} >> >>`,
    font: '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    outline: `<< /First ${formatPageRef('bookmark', 0)} /Count ${words.length}
      /Last ${formatPageRef('bookmark', words.length - 1)} >>`,
    structureRoot: `<< /Type /StructTreeRoot /K ${formatRef('section')}
      /ParentTree << /Nums [${joinWords((n) => `${n} [${formatPageRef('element', n)}]`)}] >> >>`,
    section: `<< /S /Sect /P ${formatRef('structureRoot')} /K [${listRefs('element')}]
      /ActualText (${words.join(' ')}) >>`,
    attachment: formatRawStream('attached notes'),
    xfa: formatRawStream(`<data>${words.join(' ')}</data>`),
    metadata: formatRawStream(
      `<x><xmp:Thumbnails>${words.join(' ')}</xmp:Thumbnails></x>`,
      '/Type /Metadata /Subtype /XML',
    ),
  };
}

/**
 * Returns one page for each word. The word is the page's text, and occurs in everything else that
 * belongs to the page: image, thumbnail, field value, bookmark, tag, layer and named destination.
 * The pages share one resource dictionary, each links to the next, their labels are roman
 * numerals, and the first page's layer is hidden.
 */
export function buildLinkedPdf(words: string[]): Uint8Array {
  const documentObjects = buildDocumentObjects(words);
  return buildRawPdf([
    ...DOCUMENT_OBJECTS.map((name) => documentObjects[name]),
    ...words.flatMap((_, pageIndex) => {
      const pageObjects = buildPageObjects(words, pageIndex);
      return PAGE_OBJECTS.map((name) => pageObjects[name]);
    }),
  ]);
}

/** Returns two blank pages, objects 3 and 4. `objects` are numbered from 5. */
export function buildTwoPagePdf(
  catalogEntries: string,
  pageEntries: [string, string],
  objects: string[],
): Uint8Array {
  return buildRawPdf([
    `<< /Type /Catalog /Pages 2 0 R ${catalogEntries} >>`,
    '<< /Type /Pages /Kids [3 0 R 4 0 R] /Count 2 /MediaBox [0 0 200 200] /Resources << >> >>',
    ...pageEntries.map((entries) => `<< /Type /Page /Parent 2 0 R ${entries} >>`),
    ...objects,
  ]);
}
