import {
  PDFArray,
  PDFDict,
  type PDFObject,
  PDFRawStream,
  PDFRef,
  PDFStream,
} from '@cantoo/pdf-lib';
import { concatBytes } from '@noble/ciphers/utils.js';
import { Zlib } from 'fflate';

import type { Task } from '../../core/task';
import { type ByteRange, createByteRange, readChunks } from '../byteRange';
import { getFilterNames } from '../filters/decodeStream';
import { getName, setEntries } from '../objects';
import type { PdfFile } from '../pdfFile';
import { SourceStream } from '../streams';

const MIN_DEFLATED_BYTES = 256;
/** Takes about 20 ms on Hermes. */
const DEFLATE_CHUNK_LENGTH = 32_768;

/** Deflated data by its position in a source file, for streams that several files share. */
export type DeflateCache = Map<ByteRange, Uint8Array>;

function listChildren(object: PDFObject | undefined): PDFObject[] {
  if (object instanceof PDFStream) return object.dict.values();
  if (object instanceof PDFDict) return object.values();
  return object instanceof PDFArray ? object.asArray() : [];
}

/** XMP metadata stays uncompressed, so that programs that do not parse PDF can find it. */
function isUncompressed(object: PDFObject | undefined): object is SourceStream {
  return (
    object instanceof SourceStream &&
    object.storedData.length >= MIN_DEFLATED_BYTES &&
    getFilterNames(object).length === 0 &&
    getName(object.dict, 'Type') !== 'Metadata'
  );
}

export async function findUncompressedStreams(pdf: PdfFile, task: Task) {
  const streams = new Map<PDFRef, SourceStream>();
  const values = new Set<PDFObject>([pdf.buildTrailer()]);
  for (const value of values) {
    const object = pdf.context.lookup(value);
    if (value instanceof PDFRef && isUncompressed(object)) streams.set(value, object);
    for (const child of listChildren(object)) {
      const isContainer = child instanceof PDFDict || child instanceof PDFArray;
      if (isContainer || child instanceof PDFRef) values.add(child);
    }
    if (task.isCheckpointDue()) await task.checkpoint();
  }
  return streams;
}

async function deflateBytes(bytes: Uint8Array, task: Task): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const deflater = new Zlib((chunk) => chunks.push(chunk));
  for (const chunk of readChunks(createByteRange(bytes), DEFLATE_CHUNK_LENGTH)) {
    deflater.push(chunk);
    await task.checkpoint();
  }
  deflater.push(new Uint8Array(), true);
  return concatBytes(...chunks);
}

/** Compresses, without loss, the streams that the source file stored without a filter. */
export async function deflateStreams(
  pdf: PdfFile,
  task: Task,
  cache?: DeflateCache,
): Promise<void> {
  for (const [ref, stream] of await findUncompressedStreams(pdf, task)) {
    const bytes = cache?.get(stream.storedData) ?? (await deflateBytes(stream.getContents(), task));
    cache?.set(stream.storedData, bytes);
    const dict = stream.dict.clone();
    setEntries(dict, { Filter: 'FlateDecode', DecodeParms: undefined });
    pdf.context.assign(ref, PDFRawStream.of(dict, bytes));
  }
}
