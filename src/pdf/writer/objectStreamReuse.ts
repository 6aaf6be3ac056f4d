import { PDFNull, PDFRef } from '@cantoo/pdf-lib';

import { appendToGroup } from '../groups';
import type { LazyContext, ObjectLoader } from '../lazyContext';
import { REFERENCE } from '../objectParser';
import type { PdfFile } from '../pdfFile';
import { getObjectText, type ObjectStream } from '../reader/objectStream';
import type { Steps } from '../steps';
import type { ObjectWriter } from './objectWriter';

/*
 * Most objects of a tagged file are in object streams that an edit never reads. Parsing, writing
 * and compressing them again takes many times as long as copying those streams. A copied stream
 * fixes the numbers in it, so the output then keeps the object numbers of its source.
 */

const MIN_UNREAD_OBJECT_COUNT = 1000;
const REFERENCES = new RegExp(REFERENCE, 'g');
const UNNESTED_STRING = /\([^()\\]*(?:\\[^][^()\\]*)*\)/g;
const STRING_OR_COMMENT_START = /[(%]/;

/** Returns the source of `pdf` if most of its object numbers are of packed, unread objects. */
export function findReusableSource({ context, usesObjectStreams }: PdfFile) {
  const { loader } = context;
  if (!loader || !usesObjectStreams) return undefined;
  const unreadCount = loader.packedObjectCount - context.countObjectsInMemory();
  const isWorthwhile = unreadCount >= Math.max(MIN_UNREAD_OBJECT_COUNT, loader.highestNumber / 2);
  return isWorthwhile ? loader : undefined;
}

/** Returns the references in an object's text, or undefined if the text has to be rewritten. */
function findReferences(text: string, context: LazyContext): PDFRef[] | undefined {
  const syntax = text.includes('(') ? text.replace(UNNESTED_STRING, '') : text;
  if (STRING_OR_COMMENT_START.test(syntax)) return undefined;
  const refs: PDFRef[] = [];
  for (const token of syntax.match(REFERENCES) ?? []) {
    const objectNumber = parseInt(token, 10);
    if (!context.loader?.hasObject(objectNumber)) return undefined;
    const ref = PDFRef.of(objectNumber);
    // The output has only generation 0.
    if (token !== ref.tag || !context.hasObject(ref)) return undefined;
    refs.push(ref);
  }
  return refs;
}

/** Holds back unread objects until it is known whether all of their object stream is needed. */
export class ObjectStreamReuse {
  private readonly heldRefs = new Map<ObjectStream, PDFRef[]>();

  constructor(
    private readonly context: LazyContext,
    private readonly source: ObjectLoader,
    private readonly writer: ObjectWriter,
  ) {}

  get hasHeldObjects(): boolean {
    return this.heldRefs.size > 0;
  }

  /** Schedules what the object refers to. Returns false if the caller has to write the object. */
  holdObject(ref: PDFRef): boolean {
    const { context } = this;
    if (context.isInMemory(ref)) return false;
    const objectStream = this.source.findObjectStream(ref.objectNumber);
    if (!objectStream?.isRegular) return false;
    const text = getObjectText(objectStream, ref.objectNumber);
    const refs = text === undefined ? undefined : findReferences(text, context);
    if (!refs) return false;
    refs.forEach(this.writer.formatReference);
    appendToGroup(this.heldRefs, objectStream, ref);
    return true;
  }

  /** A stream with a changed, replaced or unreachable object is not copied, as it would keep it. */
  *writeHeldObjects(): Steps {
    const { context, writer } = this;
    for (const [{ stream, ranges }, refs] of this.heldRefs) {
      if (refs.length === ranges.size) {
        yield* writer.writeObjectStream(stream, [...ranges.keys()]);
        continue;
      }
      for (const ref of refs) {
        writer.writeObject(ref.objectNumber, context.peek(ref) ?? PDFNull);
        yield;
      }
    }
    this.heldRefs.clear();
  }
}
