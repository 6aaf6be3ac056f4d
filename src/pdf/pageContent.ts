import { type PDFContext, PDFDict, PDFNull, PDFRef, PDFStream } from '@cantoo/pdf-lib';
import { concatBytes } from '@noble/ciphers/utils.js';

import { AppError } from '../core/errors';
import { decodeBinaryTextInSteps, encodeBinaryText } from './binaryText';
import { skipInlineImage } from './contentStream';
import { decodeStreamInSteps, MAX_DECODED_BYTES } from './filters/decodeStream';
import { createSyntaxStream } from './filters/deflate';
import { ObjectParser, REGULAR_CHARACTER } from './objectParser';
import { getArray, getDict, setEntries, toName, type Entries } from './objects';
import type { PdfPage } from './pdfFile';
import { runSteps, type Steps } from './steps';

export type ResourceCategory = 'Font' | 'XObject' | 'ExtGState' | 'Properties';

const LINE_FEED = encodeBinaryText('\n');

/** Compressing less than this costs more time than the bytes are worth. */
const MIN_COMPRESSED_LENGTH = 512;

/** Tokens that open or close a scope, and the comments, strings and names that can contain them. */
const SCOPE_TOKEN =
  String.raw`\([^()\\]*\)|[([\]]|%[^\r\n]*|/${REGULAR_CHARACTER}*|` +
  String.raw`[qQ](?![A-Za-z])|BI\b|\b(?:B[DM]C|EMC)\b(?!>)`;

/** Skips a limited length of text that starts no scope token, so that every match is quick. */
const NEXT_SCOPE_TOKEN = new RegExp(String.raw`[^([\]%/qQBE]{0,1024}(?:(${SCOPE_TOKEN})|[^])`, 'y');
const SCANNED_LENGTH_PER_STEP = 16_384;

/** The results of `getExtendedCopy`, by original and added entry. The context stands for none. */
const extendedCopies = new WeakMap<PDFDict | PDFContext, Map<string, PDFRef>>();

function getContentRefs({ dict }: PdfPage): PDFRef[] {
  const items = getArray(dict, 'Contents')?.asArray() ?? [dict.get(toName('Contents'))];
  return items.filter(
    (item): item is PDFRef =>
      item instanceof PDFRef && dict.context.lookup(item) instanceof PDFStream,
  );
}

/** Returns the page's content streams, decoded and joined. */
export function* readPageContentInSteps(page: PdfPage): Steps<Uint8Array> {
  const parts: Uint8Array[] = [];
  let remainingBytes = MAX_DECODED_BYTES;
  for (const ref of getContentRefs(page)) {
    const bytes = yield* decodeStreamInSteps(
      page.dict.context.lookup(ref, PDFStream),
      remainingBytes,
    );
    remainingBytes -= bytes.length;
    parts.push(bytes, LINE_FEED);
  }
  return concatBytes(...parts);
}

export function readPageContent(page: PdfPage): Uint8Array {
  return runSteps(readPageContentInSteps(page));
}

/** Finds what the content leaves unbalanced, several times faster than a full parse. */
function* measureScopes(page: PdfPage) {
  const text = yield* decodeBinaryTextInSteps(yield* readPageContentInSteps(page));
  const parser = new ObjectParser(page.dict.context);
  const scopes = { stateDepth: 0, minStateDepth: 0, markedContentDepth: 0, isInArray: false };
  let stepEnd = SCANNED_LENGTH_PER_STEP;
  for (let position = 0; position < text.length;) {
    if (position > stepEnd) {
      stepEnd = position + SCANNED_LENGTH_PER_STEP;
      yield;
    }
    NEXT_SCOPE_TOKEN.lastIndex = position;
    const token = NEXT_SCOPE_TOKEN.exec(text)?.[1];
    position = NEXT_SCOPE_TOKEN.lastIndex;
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
      position = skipInlineImage(text, position);
    } else if (token === '(') {
      parser.setText(text, position);
      // Readers would take any appended content for the rest of the string.
      if (parser.parseObject(token) === PDFNull) {
        throw new AppError('damagedPdf', `content string at offset ${position - 1} has no end`);
      }
      position = parser.position;
    }
  }
  return scopes;
}

function registerContent({ dict }: PdfPage, bytes: Uint8Array, entries?: Entries): PDFRef {
  const { context } = dict;
  return context.register(
    bytes.length < MIN_COMPRESSED_LENGTH
      ? context.stream(bytes, entries)
      : createSyntaxStream(context, bytes, entries),
  );
}

/** Returns the page's content streams between others that save the state and close every scope. */
function* isolateContent(page: PdfPage): Steps<PDFRef[]> {
  const refs = getContentRefs(page);
  if (refs.length === 0) return refs;
  const { stateDepth, minStateDepth, markedContentDepth, isInArray } = yield* measureScopes(page);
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
export function* appendPageContentInSteps(
  page: PdfPage,
  content: string | Uint8Array,
  entries?: Entries,
): Steps<PDFRef> {
  const bytes = concatBytes(...['\nq\n', content, '\nQ\n'].map(encodeBinaryText));
  const ref = registerContent(page, bytes, entries);
  setEntries(page.dict, { Contents: [...(yield* isolateContent(page)), ref] });
  return ref;
}

export function appendPageContent(
  page: PdfPage,
  content: string | Uint8Array,
  entries?: Entries,
): PDFRef {
  return runSteps(appendPageContentInSteps(page, content, entries));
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
