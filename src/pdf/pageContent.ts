import { type PDFContext, PDFDict, PDFNull, PDFRef, PDFStream } from '@cantoo/pdf-lib';
import { concatBytes } from '@noble/ciphers/utils.js';

import { AppError } from '../core/errors';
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

/** Tokens that open or close a scope, and the comments, strings and names that can contain them. */
const SCOPE_TOKEN = new RegExp(
  String.raw`\([^()\\]*\)|[([\]]|%[^\r\n]*|/${REGULAR_CHARACTER}*|` +
    String.raw`[qQ](?![A-Za-z])|BI\b|\b(?:B[DM]C|EMC)\b(?!>)`,
  'g',
);

/** The results of `getExtendedCopy`, by original and added entry. The context stands for none. */
const extendedCopies = new WeakMap<PDFDict | PDFContext, Map<string, PDFRef>>();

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

/** Finds what the content leaves unbalanced, several times faster than a full parse. */
function measureScopes(page: PdfPage) {
  const text = decodeBinaryText(readPageContent(page));
  const parser = new ObjectParser(page.dict.context);
  const scopes = { stateDepth: 0, minStateDepth: 0, markedContentDepth: 0, isInArray: false };
  SCOPE_TOKEN.lastIndex = 0;
  for (let match = SCOPE_TOKEN.exec(text); match; match = SCOPE_TOKEN.exec(text)) {
    const token = match[0];
    if (token === 'q') {
      scopes.stateDepth += 1;
    } else if (token === 'Q') {
      scopes.stateDepth -= 1;
      scopes.minStateDepth = Math.min(scopes.minStateDepth, scopes.stateDepth);
    } else if (token === '[' || token === ']') {
      scopes.isInArray = token === '[';
    } else if (token === 'BDC' || token === 'BMC') {
      scopes.markedContentDepth += 1;
    } else if (token === 'EMC') {
      scopes.markedContentDepth = Math.max(scopes.markedContentDepth - 1, 0);
    } else if (token === 'BI') {
      SCOPE_TOKEN.lastIndex = skipInlineImage(text, SCOPE_TOKEN.lastIndex);
    } else if (token === '(') {
      parser.setText(text, SCOPE_TOKEN.lastIndex);
      // Readers would take any appended content for the rest of the string.
      if (parser.parseObject(token) === PDFNull) {
        throw new AppError('damagedPdf', `content string at offset ${match.index} has no end`);
      }
      SCOPE_TOKEN.lastIndex = parser.position;
    }
  }
  return scopes;
}

function registerContent({ dict }: PdfPage, bytes: Uint8Array, entries?: Entries): PDFRef {
  const { context } = dict;
  return context.register(
    bytes.length < MIN_COMPRESSED_LENGTH
      ? context.stream(bytes, entries)
      : context.flateStream(bytes, entries),
  );
}

/** Returns the page's content streams between others that save the state and close every scope. */
function isolateContent(page: PdfPage): PDFRef[] {
  const refs = getContentRefs(page);
  if (refs.length === 0) return refs;
  const { stateDepth, minStateDepth, markedContentDepth, isInArray } = measureScopes(page);
  const saveCount = 1 - minStateDepth;
  const closingText =
    (isInArray ? '\n] TJ' : '') +
    '\nEMC'.repeat(markedContentDepth) +
    '\nQ'.repeat(saveCount + stateDepth);
  return [
    registerContent(page, encodeBinaryText('q\n'.repeat(saveCount))),
    ...refs,
    registerContent(page, encodeBinaryText(closingText)),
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

/**
 * Returns a copy of `dict` with one more entry. Equal calls share one copy: many producers list
 * every page's images in one dictionary, and a copy for each page would grow quadratically.
 */
function getExtendedCopy(context: PDFContext, dict: PDFDict | undefined, key: string, ref: PDFRef) {
  const copies = extendedCopies.get(dict ?? context) ?? new Map<string, PDFRef>();
  extendedCopies.set(dict ?? context, copies);
  const entry = `${key} ${ref.tag}`;
  let copyRef = copies.get(entry);
  if (!copyRef) {
    const copy = dict?.clone() ?? PDFDict.withContext(context);
    copy.set(toName(key), ref);
    copyRef = context.register(copy);
    copies.set(entry, copyRef);
  }
  return copyRef;
}

/** Adds a resource to this page only, and returns its name with the slash. */
export function addPageResource(page: PdfPage, category: ResourceCategory, ref: PDFRef): string {
  const { context } = page.dict;
  const resources = getDict(page.dict, 'Resources');
  const categoryDict = getDict(resources, category);
  let suffix = 1;
  while (categoryDict?.has(toName(`Sheaf${suffix}`))) suffix += 1;
  const name = `Sheaf${suffix}`;
  const categoryRef = getExtendedCopy(context, categoryDict, name, ref);
  page.dict.set(toName('Resources'), getExtendedCopy(context, resources, category, categoryRef));
  return `/${name}`;
}
