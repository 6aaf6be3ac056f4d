import type { PDFDict, PDFObject, PDFRef, PDFStream } from '@cantoo/pdf-lib';
import { zlibSync } from 'fflate';

import type { Task } from '../../core/task';
import { encodeBinaryText } from '../binaryText';
import { setEntries } from '../objects';
import type { PdfFile } from '../pdfFile';
import { DeferredStream, SourceStream } from '../streams';
import type { OutputBuffer } from './outputBuffer';
import { serializeObject } from './serializeObject';
import { convertStreamData, createPlainData, type StoredData } from './streamData';
import type { ObjectLocation } from './xrefWriter';

/** Keeps the compression of one object stream to about 20 ms on Hermes. */
const OBJECT_STREAM_LENGTH = 32_768;

export interface NumberedRef {
  ref: PDFRef;
  objectNumber: number;
}

async function loadStoredData(stream: PDFStream): Promise<StoredData> {
  if (stream instanceof SourceStream) return stream;
  const isDeferred = stream instanceof DeferredStream;
  return createPlainData(isDeferred ? await stream.load() : stream.getContents());
}

/** Writes indirect objects, and numbers each object when the first reference to it is written. */
export class ObjectWriter {
  /** Every object that has been referred to, in that order. */
  readonly referencedObjects: NumberedRef[] = [];
  /** Where each object was written, starting with object 1. */
  readonly locations: ObjectLocation[] = [];

  private readonly pdf: PdfFile;
  private readonly output: OutputBuffer;
  private readonly task: Task;
  private readonly referenceTexts = new Map<PDFRef, string>();
  private packedObjects = { objectNumbers: [] as number[], header: '', body: '' };

  constructor(pdf: PdfFile, output: OutputBuffer, task: Task) {
    this.pdf = pdf;
    this.output = output;
    this.task = task;
  }

  readonly formatReference = (ref: PDFRef): string => {
    let text = this.referenceTexts.get(ref);
    if (text === undefined) {
      if (!this.pdf.context.hasObject(ref)) return 'null';
      const objectNumber = this.allocateNumber();
      this.referencedObjects.push({ ref, objectNumber });
      text = `${objectNumber} 0 R`;
      this.referenceTexts.set(ref, text);
    }
    return text;
  };

  get isObjectStreamFull(): boolean {
    return this.packedObjects.body.length >= OBJECT_STREAM_LENGTH;
  }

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
  }

  /** Writes the encryption dictionary, which is never encrypted or packed. Returns its number. */
  writeEncryptionDict(dict: PDFDict): number {
    const objectNumber = this.allocateNumber();
    this.startObject(objectNumber, `${serializeObject(dict, () => 'null', null)}\nendobj\n`);
    return objectNumber;
  }

  /** `onProgress` receives the share of the stream that has been written. */
  async writeStream(
    objectNumber: number,
    stream: PDFStream,
    onProgress?: (fraction: number) => void,
  ): Promise<void> {
    const { output, task } = this;
    const storedData = await loadStoredData(stream);
    const cipher = this.pdf.security?.getStreamCipher({ objectNumber, generation: 0 }, stream.dict);
    const { length, chunks } = convertStreamData(storedData, cipher ?? null);
    setEntries(stream.dict, { Length: length });
    this.startObject(objectNumber, `${this.serialize(objectNumber, stream.dict)}\nstream\n`);
    const dataOffset = output.offset;
    for (const chunk of chunks) {
      output.writeBytes(chunk);
      if (task.isCheckpointDue()) {
        onProgress?.((output.offset - dataOffset) / length);
        await task.checkpoint();
      }
    }
    output.writeText('\nendstream\nendobj\n');
  }

  async flushObjectStream(): Promise<void> {
    const { objectNumbers, header, body } = this.packedObjects;
    if (objectNumbers.length === 0) return;
    this.packedObjects = { objectNumbers: [], header: '', body: '' };
    const objectStreamNumber = this.allocateNumber();
    objectNumbers.forEach((objectNumber, index) => {
      this.locations[objectNumber - 1] = { objectStreamNumber, index };
    });
    const stream = this.pdf.context.stream(zlibSync(encodeBinaryText(header + body)), {
      Type: 'ObjStm',
      N: objectNumbers.length,
      First: header.length,
      Filter: 'FlateDecode',
    });
    await this.writeStream(objectStreamNumber, stream);
  }

  private allocateNumber(): number {
    return this.locations.push(0);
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
