import { expandPdf, readQpdfJson } from '../pdf/readers';

/* Reads the navigation and form structure of a PDF from qpdf's JSON. */

type Json = ReturnType<typeof readQpdfJson>;

export interface Bookmark {
  title: string;
  /** Null if the bookmark leads to no page. */
  pageIndex: number | null;
  children: Bookmark[];
}

function toBookmark(item: Json): Bookmark {
  const pageIndex = item.destpageposfrom1 ? item.destpageposfrom1 - 1 : null;
  return { title: item.title, pageIndex, children: item.kids.map(toBookmark) };
}

/** Removes qpdf's prefix for text strings. */
export function decodeText(value: string | null | undefined): string | undefined {
  return value?.replace(/^u:/, '');
}

export function readStructure(bytes: Uint8Array, options?: { password?: string }) {
  const json = readQpdfJson(bytes, options);
  const objects = json.qpdf[1];
  const resolve = (value: Json): Json => {
    const object = typeof value === 'string' && objects[`obj:${value}`];
    return object ? (object.value ?? object.stream.dict) : value;
  };
  const pageRefs: string[] = json.pages.map((page: Json) => page.object);
  const pages = pageRefs.map(resolve);
  const listLinkTargets = (page: Json): number[] =>
    (resolve(page['/Annots']) ?? [])
      .map(resolve)
      .filter((annotation: Json) => annotation['/Subtype'] === '/Link')
      .map((link: Json) => resolve(link['/Dest'] ?? resolve(link['/A'])?.['/D']))
      .map((destination: Json) => pageRefs.indexOf(destination?.[0]));

  return {
    resolve,
    pages,
    catalog: resolve(objects.trailer.value['/Root']),
    rotations: pages.map((page) => page['/Rotate'] ?? 0),
    /** For each page, the index of the page that each link leads to, or -1. */
    linkTargets: pages.map(listLinkTargets),
    bookmarks: json.outlines.map(toBookmark) as Bookmark[],
    labels: json.pages.map(({ label }: Json) => label && `${label['/S']} ${label['/St']}`),
    attachmentNames: Object.keys(json.attachments),
    fields: json.acroform.fields.map((field: Json) => ({
      name: field.fullname,
      value: decodeText(field.value),
      pageIndex: field.pageposfrom1 - 1,
    })),
  };
}

/** Returns those of `words` that occur anywhere in the file, once it is decoded. */
export function findWords(bytes: Uint8Array, words: string[], options?: { password?: string }) {
  const text = expandPdf(bytes, options);
  const objectText = JSON.stringify(readQpdfJson(bytes, options).qpdf);
  return words.filter((word) => text.includes(word) || objectText.includes(word));
}
