import { PDFDict, PDFRef, PDFStream, type PDFObject } from '@cantoo/pdf-lib';

import { AppError } from '../../core/errors';
import type { Task } from '../../core/task';
import { createLazyContext, type LazyContext, type ObjectLoader } from '../lazyContext';
import { ObjectParser } from '../objectParser';
import { getDict, getName, getNumber, setEntries, toName } from '../objects';
import { decryptStrings, takeCryptFilterName } from '../security/objectEncryption';
import type { Security } from '../security/security';
import { SourceStream } from '../streams';
import { IndirectObjectReader, type ObjectHeader } from './indirectObjectReader';
import { scanObjects, type ScannedXref } from './objectScan';
import { decodeObjectStream, parseCompressedObject, type ObjectStream } from './objectStream';
import { ReadBudget } from './readBudget';
import type { SourceReader } from './sourceReader';
import { checkObjectCount, readXref, type Xref } from './xref';

/** A stream's /Length can be in an object stream, whose own /Length can be indirect. */
const MAX_LOAD_DEPTH = 8;

/** Finds, parses and decrypts the objects of one file. */
export class FileObjects implements ObjectLoader {
  readonly context: LazyContext = createLazyContext(this);
  trailer = PDFDict.withContext(this.context);
  /** Objects that are loaded before this is set are not decrypted. */
  security: Security | null = null;
  isRebuilt = false;
  /** These two are set by `verifyIndex`. */
  highestNumber = 0;
  packedObjectCount = 0;

  private readonly reader: IndirectObjectReader;
  private readonly parser = new ObjectParser(this.context);
  private readonly objectStreams = new Map<number, ObjectStream>();
  private entries: Xref['entries'] = new Map();
  private scannedObjectStreams: ScannedXref['objectStreams'] = [];
  private loadDepth = 0;
  private readonly budget: ReadBudget;

  constructor(source: SourceReader) {
    this.reader = new IndirectObjectReader(source, this.context);
    this.budget = new ReadBudget(source.size);
  }

  get usesObjectStreams(): boolean {
    if (this.scannedObjectStreams.length > 0) return true;
    for (const entry of this.entries.values()) {
      if (entry && 'objectStreamNumber' in entry) return true;
    }
    return false;
  }

  async readIndex(task: Task): Promise<void> {
    this.setXref(await readXref(this.reader, task));
  }

  async rebuildIndex(task: Task): Promise<void> {
    const xref = await scanObjects(this.reader, task);
    this.isRebuilt = true;
    this.scannedObjectStreams = xref.objectStreams;
    this.setXref(xref);
  }

  /** Completes a rebuilt index with the objects in object streams and a lost catalog. */
  async completeIndex(task: Task): Promise<void> {
    for (const { objectNumber: objectStreamNumber, offset } of this.scannedObjectStreams) {
      for (const objectNumber of this.getObjectStream(objectStreamNumber).ranges.keys()) {
        const entry = this.entries.get(objectNumber);
        const isSuperseded = entry && 'offset' in entry && entry.offset >= offset;
        if (!isSuperseded) this.entries.set(objectNumber, { objectStreamNumber });
      }
      checkObjectCount(this.entries.size);
      await task.checkpoint();
    }
    if (getDict(this.trailer, 'Root')) return;
    for (const objectNumber of this.entries.keys()) {
      const object = this.loadObject(objectNumber);
      if (object instanceof PDFDict && getName(object, 'Type') === 'Catalog') {
        setEntries(this.trailer, { Root: PDFRef.of(objectNumber) });
      }
      if (task.isCheckpointDue()) await task.checkpoint();
    }
  }

  /** Fails with `damagedPdf` unless every offset in the index leads to its object. */
  async verifyIndex(task: Task): Promise<void> {
    for (const [objectNumber, entry] of this.entries) {
      if (!entry) continue;
      if (objectNumber > this.highestNumber) this.highestNumber = objectNumber;
      if ('offset' in entry) this.readHeader(objectNumber, entry.offset);
      else this.packedObjectCount += 1;
      if (task.isCheckpointDue()) await task.checkpoint();
    }
  }

  hasObject(objectNumber: number): boolean {
    return Boolean(this.entries.get(objectNumber));
  }

  loadObject(objectNumber: number): PDFObject | undefined {
    const entry = this.entries.get(objectNumber);
    if (!entry || this.loadDepth >= MAX_LOAD_DEPTH) return undefined;
    this.loadDepth += 1;
    try {
      if ('offset' in entry) return this.readObject(this.readHeader(objectNumber, entry.offset));
      const objectStream = this.getObjectStream(entry.objectStreamNumber);
      const object = parseCompressedObject(objectStream, objectNumber, this.parser);
      this.budget.countCompressedObject(objectNumber, this.parser);
      return object;
    } finally {
      this.loadDepth -= 1;
    }
  }

  findObjectStream(objectNumber: number): ObjectStream | undefined {
    const entry = this.entries.get(objectNumber);
    const isPacked = entry && 'objectStreamNumber' in entry;
    return isPacked ? this.getObjectStream(entry.objectStreamNumber) : undefined;
  }

  private setXref({ entries, trailer }: Xref): void {
    this.entries = entries;
    this.trailer = trailer;
  }

  private readHeader(objectNumber: number, offset: number): ObjectHeader {
    const header = this.reader.readHeader(offset);
    if (header?.objectNumber === objectNumber) return header;
    throw new AppError('damagedPdf', `object ${objectNumber} is not at offset ${offset}`);
  }

  private readObject(header: ObjectHeader): PDFObject {
    const { security } = this;
    const body = this.reader.readBody(header.bodyOffset);

    const stringCipher = security?.getStringCipher(header);
    const object = stringCipher ? decryptStrings(body.object, stringCipher) : body.object;
    const textLength = body.endOffset - header.bodyOffset;
    if (!body.isStream || !(object instanceof PDFDict)) {
      this.budget.countStoredObject(header.objectNumber, textLength);
      return object;
    }

    const data = this.reader.findStreamData(body.endOffset, getNumber(object, 'Length'));
    this.budget.countStoredObject(header.objectNumber, textLength + data.length);
    object.delete(toName('Length'));
    // A file that another tool decrypted can still name a Crypt filter.
    const cryptFilterName = takeCryptFilterName(object);
    const cipher = security?.getStreamCipher(header, object, cryptFilterName);
    return new SourceStream(object, data, cipher ?? null);
  }

  private getObjectStream(objectNumber: number): ObjectStream {
    let objectStream = this.objectStreams.get(objectNumber);
    if (!objectStream) {
      const stream = this.loadObject(objectNumber);
      if (!(stream instanceof PDFStream)) {
        throw new AppError('damagedPdf', `object ${objectNumber} is not an object stream`);
      }
      objectStream = decodeObjectStream(stream, this.budget.expansionBytes);
      this.budget.countExpansion(objectStream.text.length);
      this.objectStreams.set(objectNumber, objectStream);
    }
    return objectStream;
  }
}
