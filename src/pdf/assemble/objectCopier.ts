import {
  PDFArray,
  type PDFContext,
  PDFDict,
  type PDFName,
  PDFNull,
  type PDFObject,
  PDFRef,
  PDFStream,
} from '@cantoo/pdf-lib';

import type { Task } from '../../core/task';
import { toName } from '../objects';
import { copyStream } from '../streams';

export type EntryOwner = PDFDict | PDFStream;

/** Given a resolved value, returns the source object to copy in its stead, or undefined to omit it. */
export type EntryRewriter = (value: PDFObject, owner: EntryOwner) => PDFObject | undefined;

/** Objects of the target file by key. Undefined omits the entry. */
export type EntryOverrides = Record<string, PDFObject | undefined>;

type Container = PDFDict | PDFArray | PDFStream;

const LENGTH = toName('Length');

export function getOwnerDict(owner: EntryOwner): PDFDict {
  return owner instanceof PDFStream ? owner.dict : owner;
}

/**
 * Copies objects and everything that they refer to. A restricted dictionary is copied only if it
 * was passed to `include`; any other reference to it is dropped, so that no path through the object
 * graph can bring along a page that was left out. Stream data is not read.
 */
export class ObjectCopier {
  private readonly refs = new Map<Container, PDFRef>();
  private readonly overrides = new Map<PDFDict, EntryOverrides>();
  private readonly rewriters = new Map<PDFName, EntryRewriter>();
  private pendingObjects: [Container, PDFRef][] = [];

  constructor(
    private readonly source: PDFContext,
    private readonly target: PDFContext,
    private readonly isRestricted: (dict: PDFDict) => boolean,
  ) {}

  /** Schedules `object` for the next `flush` and returns the reference that its copy will have. */
  include(object: Container): PDFRef {
    let ref = this.refs.get(object);
    if (!ref) {
      ref = this.target.nextRef();
      this.refs.set(object, ref);
      this.pendingObjects.push([object, ref]);
    }
    return ref;
  }

  /** Returns the reference to the copy of `dict`, if it has been included or reached so far. */
  findRef(dict: PDFDict): PDFRef | undefined {
    return this.refs.get(dict);
  }

  /** Returns the indirect dictionaries of the source that have been included or reached so far. */
  listDicts(): PDFDict[] {
    return [...this.refs.keys()].filter((object) => object instanceof PDFDict);
  }

  overrideEntries(dict: PDFDict, entries: EntryOverrides): void {
    this.overrides.set(dict, { ...this.overrides.get(dict), ...entries });
  }

  /** Applies `rewriter` to the entry `key` of every dictionary that is copied. */
  rewriteEntries(key: string, rewriter: EntryRewriter): void {
    this.rewriters.set(toName(key), rewriter);
  }

  /** Copies a direct object now and schedules the indirect objects that it refers to. */
  copy(value: PDFObject | undefined): PDFObject | undefined {
    const object = value instanceof PDFRef ? this.source.lookup(value) : value;
    if (object instanceof PDFDict) {
      const ref = this.refs.get(object);
      if (ref || this.isRestricted(object)) return ref;
      return object === value ? this.copyDict(object) : this.include(object);
    }
    if (object instanceof PDFArray) {
      return object === value ? this.copyArray(object) : this.include(object);
    }
    return object instanceof PDFStream ? this.include(object) : object;
  }

  /** Copies the values that can be copied and omits the others. */
  copyAll(values: readonly PDFObject[]): PDFObject[] {
    return values.flatMap((value) => this.copy(value) ?? []);
  }

  async flush(task: Task): Promise<void> {
    while (this.pendingObjects.length > 0) {
      const batch = this.pendingObjects;
      this.pendingObjects = [];
      for (const [object, ref] of batch) {
        this.target.assign(ref, this.copyContainer(object));
        if (task.isCheckpointDue()) await task.checkpoint();
      }
    }
  }

  private copyContainer(object: Container): PDFObject {
    if (object instanceof PDFArray) return this.copyArray(object);
    const dict = this.copyDict(object);
    return object instanceof PDFStream ? copyStream(object, dict) : dict;
  }

  private copyArray(array: PDFArray): PDFArray {
    const copy = PDFArray.withContext(this.target);
    for (let index = 0; index < array.size(); index += 1) {
      copy.push(this.copy(array.get(index)) ?? PDFNull);
    }
    return copy;
  }

  private copyDict(owner: EntryOwner): PDFDict {
    const dict = getOwnerDict(owner);
    const entries = dict.asMap();
    if (owner !== dict) entries.delete(LENGTH);
    const overrides = Object.entries(this.overrides.get(dict) ?? {});
    for (const [key] of overrides) entries.delete(toName(key));

    entries.forEach((value, key) => {
      const rewriter = this.rewriters.get(key);
      const copy = this.copy(rewriter ? this.rewrite(rewriter, value, owner) : value);
      if (copy) entries.set(key, copy);
      else entries.delete(key);
    });
    for (const [key, value] of overrides) if (value) entries.set(toName(key), value);
    return PDFDict.fromMapWithContext(entries, this.target);
  }

  private rewrite(rewriter: EntryRewriter, value: PDFObject, owner: EntryOwner) {
    const resolved = this.source.lookup(value);
    const rewritten = resolved && rewriter(resolved, owner);
    // An unchanged indirect object stays shared between its owners.
    return rewritten === resolved ? value : rewritten;
  }
}
