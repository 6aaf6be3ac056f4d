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
import { runStepsInTask, type Steps } from '../steps';
import { copyStream } from '../streams';

export type EntryOwner = PDFDict | PDFStream;

/** Given a resolved value, returns the source object to copy in its stead, or undefined to omit it. */
export type EntryRewriter = (value: PDFObject, owner: EntryOwner) => PDFObject | undefined;

/** Returns the source dictionary to copy instead of `dict`. */
export type DeferredRewriter = (dict: PDFDict, owner: EntryOwner) => Steps<PDFDict>;

/** Objects of the target file by key. Undefined omits the entry. */
export type EntryOverrides = Record<string, PDFObject | undefined>;

type Container = PDFDict | PDFArray | PDFStream;

/** An entry of a copied dictionary that waits for its rewriter. */
interface PendingEntry {
  entries: Map<PDFName, PDFObject>;
  key: PDFName;
  value: PDFObject;
  rewriting: Steps<PDFDict>;
}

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
  private readonly deferredRewriters = new Map<PDFName, DeferredRewriter>();
  private readonly pendingObjects: [Container, PDFRef][] = [];
  private readonly pendingEntries: PendingEntry[] = [];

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

  /** For slow work on the dictionary at `key`. The copy has the entry after the next `flush`. */
  rewriteEntriesOnFlush(key: string, rewriter: DeferredRewriter): void {
    this.deferredRewriters.set(toName(key), rewriter);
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

  flush(task: Task): Promise<void> {
    return runStepsInTask(this.copyPending(), task);
  }

  private *copyPending(): Steps {
    while (this.pendingObjects.length > 0 || this.pendingEntries.length > 0) {
      for (const [object, ref] of this.pendingObjects.splice(0)) {
        this.target.assign(ref, this.copyContainer(object));
        yield;
      }
      for (const { entries, key, value, rewriting } of this.pendingEntries.splice(0)) {
        const copy = this.copyRewritten(value, yield* rewriting);
        if (copy) entries.set(key, copy);
        yield;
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
    const overrides = this.overrides.get(dict);
    for (const key in overrides) entries.delete(toName(key));

    entries.forEach((value, key) => {
      const copy = this.copyEntry(entries, key, value, owner);
      if (!copy) entries.delete(key);
      else if (copy !== value) entries.set(key, copy);
    });
    for (const key in overrides) {
      const value = overrides[key];
      if (value) entries.set(toName(key), value);
    }
    return PDFDict.fromMapWithContext(entries, this.target);
  }

  private copyEntry(
    entries: Map<PDFName, PDFObject>,
    key: PDFName,
    value: PDFObject,
    owner: EntryOwner,
  ): PDFObject | undefined {
    const rewriter = this.rewriters.get(key);
    const deferredRewriter = this.deferredRewriters.get(key);
    const resolved = (rewriter || deferredRewriter) && this.source.lookup(value);
    if (rewriter) return this.copyRewritten(value, resolved && rewriter(resolved, owner));
    if (!deferredRewriter || !(resolved instanceof PDFDict)) return this.copy(value);
    this.pendingEntries.push({ entries, key, value, rewriting: deferredRewriter(resolved, owner) });
    return undefined;
  }

  /** An unchanged indirect object stays shared between its owners. */
  private copyRewritten(value: PDFObject, rewritten: PDFObject | undefined) {
    return this.copy(rewritten === this.source.lookup(value) ? value : rewritten);
  }
}
