import { PDFContext, PDFRef, type PDFObject } from '@cantoo/pdf-lib';

import type { ObjectStream } from './reader/objectStream';

/** The highest object number that a file may use (ISO 32000-1, annex C). */
export const MAX_OBJECT_NUMBER = 8_388_607;

/** The objects of a file, which are parsed on first use. */
export interface ObjectLoader {
  readonly highestNumber: number;
  /** The number of objects in object streams. 0 for a file that had to be repaired. */
  readonly packedObjectCount: number;
  hasObject(objectNumber: number): boolean;
  loadObject(objectNumber: number): PDFObject | undefined;
  findObjectStream(objectNumber: number): ObjectStream | undefined;
}

export interface LazyContext extends PDFContext {
  readonly loader: ObjectLoader | undefined;
  /** Tells whether the object was looked up, assigned or deleted, and so may have changed. */
  isInMemory(ref: PDFRef): boolean;
  countObjectsInMemory(): number;
  /** Tells whether `ref` has a target, without loading it. */
  hasObject(ref: PDFRef): boolean;
  /** Like `lookup`, but an object that it has to load is not kept, nor is any change to it. */
  peek(ref: PDFRef): PDFObject | undefined;
}

/**
 * Returns a context whose lookups load missing objects from `loader`. The constructor of
 * `PDFContext` is private, so its public methods are overridden on the instance.
 */
export function createLazyContext(loader?: ObjectLoader): LazyContext {
  const context = PDFContext.create();
  const lookup = context.lookup.bind(context) as (...args: unknown[]) => PDFObject | undefined;
  const lookupMaybe = context.lookupMaybe.bind(context) as typeof lookup;
  /** Undefined marks a deleted object. */
  const objects = new Map<PDFRef, PDFObject | undefined>();

  function peek(ref: PDFRef): PDFObject | undefined {
    return objects.has(ref) ? objects.get(ref) : loader?.loadObject(ref.objectNumber);
  }

  function resolveValue(value: PDFObject | undefined): PDFObject | undefined {
    if (!(value instanceof PDFRef)) return value;
    const knownObject = objects.get(value);
    if (knownObject) return knownObject;
    const object = peek(value);
    if (object) objects.set(value, object);
    return object;
  }

  return Object.assign(context, {
    // New objects are numbered above the file's, so that no dangling reference can reach them.
    largestObjectNumber: MAX_OBJECT_NUMBER,
    lookup: (value: PDFObject | undefined, ...types: unknown[]) =>
      types.length === 0 ? resolveValue(value) : lookup(resolveValue(value), ...types),
    lookupMaybe: (value: PDFObject | undefined, ...types: unknown[]) =>
      lookupMaybe(resolveValue(value), ...types),
    assign: (ref: PDFRef, object: PDFObject) => void objects.set(ref, object),
    delete: (ref: PDFRef) => Boolean(objects.set(ref, undefined)),
    loader,
    isInMemory: (ref: PDFRef) => objects.has(ref),
    countObjectsInMemory: () => objects.size,
    peek,
    hasObject: (ref: PDFRef) =>
      objects.has(ref)
        ? objects.get(ref) !== undefined
        : (loader?.hasObject(ref.objectNumber) ?? false),
  });
}
