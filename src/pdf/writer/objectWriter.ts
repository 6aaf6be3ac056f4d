import {
  PDFNumber,
  type PDFDict,
  type PDFObject,
  type PDFRef,
  type PDFStream,
} from '@cantoo/pdf-lib';

import { createSyntaxStream } from '../filters/deflate';
import type { ObjectLoader } from '../lazyContext';
import { getNumber, toName } from '../objects';
import type { PdfFile } from '../pdfFile';
import { runSteps, type Steps } from '../steps';
import type { OutputBuffer } from './outputBuffer';
import { serializeObject } from './serializeObject';
import { convertStreamData, getStoredData, type StoredData } from './streamData';
import { FREE_LOCATION, type ObjectLocation } from './xrefWriter';

/** Keeps the compression of one object stream to about 20 ms on Hermes. */
const OBJECT_STREAM_LENGTH = 32_768;

export interface NumberedRef {
  ref: PDFRef;
  objectNumber: number;
}

/** Writes indirect objects, and numbers each object when the first reference to it is written. */
export class ObjectWriter {
  /** Every object that has been referred to, in that order. */
  readonly referencedObjects: NumberedRef[] = [];
  /** Where each object was written, starting with object 1. */
  readonly locations: ObjectLocation[];

  private readonly pdf: PdfFile;
  private readonly output: OutputBuffer;
  private readonly numberedSource: ObjectLoader | undefined;
  private lastAllocatedNumber = 0;
  private readonly referenceTexts = new Map<PDFRef, string>();
  private packedObjects = { objectNumbers: [] as number[], header: '', body: '' };

  /** The objects of `numberedSource` keep their numbers. */
  constructor(pdf: PdfFile, output: OutputBuffer, numberedSource?: ObjectLoader) {
    this.pdf = pdf;
    this.output = output;
    this.numberedSource = numberedSource;
    this.locations = new Array(numberedSource?.highestNumber ?? 0).fill(FREE_LOCATION);
  }

  readonly formatReference = (ref: PDFRef): string => {
    let text = this.referenceTexts.get(ref);
    if (text === undefined) {
      if (!this.pdf.context.hasObject(ref)) return 'null';
      const keepsNumber = this.numberedSource?.hasObject(ref.objectNumber);
      const objectNumber = keepsNumber ? ref.objectNumber : this.allocateNumber();
      this.referencedObjects.push({ ref, objectNumber });
      text = `${objectNumber} 0 R`;
      this.referenceTexts.set(ref, text);
    }
    return text;
  };

  writeObject(objectNumber: number, object: PDFObject): void {
    if (!this.pdf.usesObjectStreams) {
      this.startObject(objectNumber, `${this.serialize(objectNumber, object)}\nendobj\n`);
      return;
    }
    // An object stream is encrypted as a whole, so its strings are not.
    const { packedObjects } = this;
    packedObjects.objectNumbers.push(objectNumber);
    packedObjects.header += `${objectNumber} ${packedObjects.body.length} `;
    packedObjects.body += `${serializeObject(object, this.formatReference, null)}\n`;
    if (packedObjects.body.length >= OBJECT_STREAM_LENGTH) this.flushObjectStream();
  }

  /** Writes the encryption dictionary, which is never encrypted or packed. Returns its number. */
  writeEncryptionDict(dict: PDFDict): number {
    const objectNumber = this.allocateNumber();
    this.startObject(objectNumber, `${serializeObject(dict, () => 'null', null)}\nendobj\n`);
    return objectNumber;
  }

  /** Pauses after each chunk, and yields the share of the data that has been written. */
  *writeStream(objectNumber: number, dict: PDFDict, data: StoredData): Generator<number> {
    const { output } = this;
    const cipher = this.pdf.security?.getStreamCipher({ objectNumber, generation: 0 }, dict);
    const { length, chunks } = convertStreamData(data, cipher ?? null);
    dict.set(toName('Length'), PDFNumber.of(length));
    this.startObject(objectNumber, `${this.serialize(objectNumber, dict)}\nstream\n`);
    const dataOffset = output.offset;
    for (const chunk of chunks) {
      output.writeBytes(chunk);
      yield (output.offset - dataOffset) / length;
    }
    output.writeText('\nendstream\nendobj\n');
  }

  flushObjectStream(): void {
    const { objectNumbers, header, body } = this.packedObjects;
    if (objectNumbers.length === 0) return;
    this.packedObjects = { objectNumbers: [], header: '', body: '' };
    const stream = createSyntaxStream(this.pdf.context, header + body, { First: header.length });
    // The stream is short, so it is written without a pause.
    runSteps(this.writeObjectStream(stream, objectNumbers));
  }

  /** `stream` holds the objects with `objectNumbers`, in that order, and is only deflated. */
  *writeObjectStream(stream: PDFStream, objectNumbers: readonly number[]): Steps {
    const objectStreamNumber = this.allocateNumber();
    objectNumbers.forEach((objectNumber, index) => {
      this.locations[objectNumber - 1] = { objectStreamNumber, index };
    });
    const dict = this.pdf.context.obj({
      Type: 'ObjStm',
      N: objectNumbers.length,
      First: getNumber(stream.dict, 'First'),
      Filter: 'FlateDecode',
    });
    const chunks = this.writeStream(objectStreamNumber, dict, getStoredData(stream));
    while (!chunks.next().done) yield;
  }

  private allocateNumber(): number {
    let objectNumber = this.lastAllocatedNumber + 1;
    while (this.numberedSource?.hasObject(objectNumber)) objectNumber += 1;
    this.lastAllocatedNumber = objectNumber;
    this.locations[objectNumber - 1] = FREE_LOCATION;
    return objectNumber;
  }

  private serialize(objectNumber: number, object: PDFObject): string {
    const cipher = this.pdf.security?.getStringCipher({ objectNumber, generation: 0 });
    return serializeObject(object, this.formatReference, cipher ?? null);
  }

  private startObject(objectNumber: number, text: string): void {
    this.locations[objectNumber - 1] = this.output.offset;
    this.output.writeText(`${objectNumber} 0 obj\n${text}`);
  }
}
