import { PDFDict, PDFRef, PDFStream } from '@cantoo/pdf-lib';
import { concatBytes } from '@noble/ciphers/utils.js';

import { decodeBinaryText, encodeBinaryText } from './binaryText';
import { skipInlineImage } from './contentStream';
import { decodeStream, MAX_DECODED_BYTES } from './filters/decodeStream';
import { ObjectParser, REGULAR_CHARACTER } from './objectParser';
import { getArray, getDict, setEntries, toName, type Entries } from './objects';
import type { PdfPage } from './pdfFile';

export type ResourceCategory = 'Font' | 'XObject' | 'ExtGState' | 'Properties';

const LINE_FEED = encodeBinaryText('\n');

/** Compressing less than this costs more time than the bytes are worth. */
const MIN_COMPRESSED_LENGTH = 512;

/** The operators q, Q and BI, and the comments, strings and names that can contain them. */
const STATE_TOKEN = new RegExp(
  String.raw`\([^()\\]*\)|\(|%[^\r\n]*|/${REGULAR_CHARACTER}*|[qQ](?![A-Za-z])|BI\b`,
  'g',
);

export function getContentRefs({ dict }: PdfPage): PDFRef[] {
  const items = getArray(dict, 'Contents')?.asArray() ?? [dict.get(toName('Contents'))];
  return items.filter(
    (item): item is PDFRef =>
      item instanceof PDFRef && dict.context.lookup(item) instanceof PDFStream,
  );
}

/** Returns the page's content streams, decoded and joined. */
export function readPageContent(page: PdfPage): Uint8Array {
  const parts: Uint8Array[] = [];
  let remainingBytes = MAX_DECODED_BYTES;
  for (const ref of getContentRefs(page)) {
    const bytes = decodeStream(page.dict.context.lookup(ref, PDFStream), remainingBytes);
    remainingBytes -= bytes.length;
    parts.push(bytes, LINE_FEED);
  }
  return concatBytes(...parts);
}

/** Follows the depth of the graphics state stack, several times faster than a full parse. */
function measureStateDepth(page: PdfPage): { minimum: number; final: number } {
  const text = decodeBinaryText(readPageContent(page));
  const parser = new ObjectParser(page.dict.context);
  const depth = { minimum: 0, final: 0 };
  STATE_TOKEN.lastIndex = 0;
  for (let match = STATE_TOKEN.exec(text); match; match = STATE_TOKEN.exec(text)) {
    const token = match[0];
    if (token === 'q') {
      depth.final += 1;
    } else if (token === 'Q') {
      depth.final -= 1;
      depth.minimum = Math.min(depth.minimum, depth.final);
    } else if (token === 'BI') {
      STATE_TOKEN.lastIndex = skipInlineImage(text, STATE_TOKEN.lastIndex);
    } else if (token === '(') {
      parser.setText(text, STATE_TOKEN.lastIndex);
      parser.parseObject(token);
      STATE_TOKEN.lastIndex = parser.position;
    }
  }
  return depth;
}

function registerContent({ dict }: PdfPage, bytes: Uint8Array, entries?: Entries): PDFRef {
  const { context } = dict;
  return context.register(
    bytes.length < MIN_COMPRESSED_LENGTH
      ? context.stream(bytes, entries)
      : context.flateStream(bytes, entries),
  );
}

/** Returns the page's content streams between others that save and restore the graphics state. */
function isolateContent(page: PdfPage): PDFRef[] {
  const refs = getContentRefs(page);
  if (refs.length === 0) return refs;
  const depth = measureStateDepth(page);
  const saveCount = 1 - depth.minimum;
  return [
    registerContent(page, encodeBinaryText('q\n'.repeat(saveCount))),
    ...refs,
    registerContent(page, encodeBinaryText('\nQ'.repeat(saveCount + depth.final))),
  ];
}

/**
 * Draws `content` over the page, in user space and starting from the default graphics state.
 * `entries` go in the dictionary of the new stream, whose reference is returned.
 */
export function appendPageContent(
  page: PdfPage,
  content: string | Uint8Array,
  entries?: Entries,
): PDFRef {
  const bytes = concatBytes(...['\nq\n', content, '\nQ\n'].map(encodeBinaryText));
  const ref = registerContent(page, bytes, entries);
  setEntries(page.dict, { Contents: [...isolateContent(page), ref] });
  return ref;
}

/** Replaces a child dictionary, which other pages may share, by a copy. */
export function detachDict(parent: PDFDict, key: string): PDFDict {
  const copy = getDict(parent, key)?.clone() ?? PDFDict.withContext(parent.context);
  parent.set(toName(key), copy);
  return copy;
}

/** Adds a resource to this page only, and returns its name with the slash. */
export function addPageResource(page: PdfPage, category: ResourceCategory, ref: PDFRef): string {
  const resources = detachDict(detachDict(page.dict, 'Resources'), category);
  let suffix = 1;
  while (resources.has(toName(`Sheaf${suffix}`))) suffix += 1;
  const name = toName(`Sheaf${suffix}`);
  resources.set(name, ref);
  return name.asString();
}
