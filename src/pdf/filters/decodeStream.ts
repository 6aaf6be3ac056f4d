import {
  decodePDFRawStream,
  PDFDict,
  PDFName,
  type PDFContext,
  type PDFStream,
} from '@cantoo/pdf-lib';
import { concatBytes } from '@noble/ciphers/utils.js';
import { Inflate } from 'fflate';

import { AppError } from '../../core/errors';
import { createByteRange, readChunks } from '../byteRange';
import { decodeName, getItems } from '../objects';
import { decryptData } from '../security/cipher';
import { runSteps, type Steps } from '../steps';
import { SourceStream } from '../streams';
import { undoPredictor } from './predictor';

export const MAX_DECODED_BYTES = 64_000_000;
const MAX_FILTER_COUNT = 8;

/** Deflate expands by at most 1,032 times, so the limit is checked at least every 5 MB. */
const INFLATE_CHUNK_LENGTH = 4096;
const DECODED_CHUNK_LENGTH = 16_384;
const ZLIB_HEADER_LENGTH = 2;

/** Like other readers, accepts data that is truncated or has a wrong checksum. */
function* inflateChunks(input: Uint8Array): Generator<Uint8Array> {
  const outputChunks: Uint8Array[] = [];
  const inflater = new Inflate((chunk) => outputChunks.push(chunk));
  const chunks = readChunks(createByteRange(input), INFLATE_CHUNK_LENGTH, ZLIB_HEADER_LENGTH);
  for (const chunk of chunks) {
    inflater.push(chunk);
    yield* outputChunks.splice(0);
  }
}

interface Filter {
  name: string;
  parameters: PDFDict | undefined;
}

function* decodeWithPdfLib(
  context: PDFContext,
  input: Uint8Array,
  { name, parameters }: Filter,
): Generator<Uint8Array> {
  const stream = context.stream(input, { Filter: name, DecodeParms: parameters });
  const decoder = decodePDFRawStream(stream);
  const readChunk = () => new Uint8Array(decoder.getBytes(DECODED_CHUNK_LENGTH));
  for (let chunk = readChunk(); chunk.length > 0; chunk = readChunk()) yield chunk;
}

function* joinChunks(chunks: Iterable<Uint8Array>, maxBytes: number): Steps<Uint8Array> {
  const parts: Uint8Array[] = [];
  let byteCount = 0;
  for (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) throw createLimitError(maxBytes);
    if (chunk.length > 0) parts.push(chunk);
    yield;
  }
  return parts.length === 1 ? parts[0]! : concatBytes(...parts);
}

function* applyFilter(
  context: PDFContext,
  input: Uint8Array,
  filter: Filter,
  maxBytes: number,
): Steps<Uint8Array> {
  const isFlate = filter.name === 'FlateDecode' || filter.name === 'Fl';
  const chunks = isFlate ? inflateChunks(input) : decodeWithPdfLib(context, input, filter);
  try {
    return yield* undoPredictor(yield* joinChunks(chunks, maxBytes), filter.parameters);
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError('damagedPdf', `filter ${filter.name} failed`, { cause: error });
  }
}

function createLimitError(maxBytes: number): AppError {
  return new AppError('tooComplex', `stream decodes to more than maxBytes ${maxBytes}`);
}

export function getFilterNames(stream: PDFStream): string[] {
  return getItems(stream.dict, 'Filter')
    .filter((item) => item instanceof PDFName)
    .map(decodeName);
}

/** Fails with `tooComplex` past `maxBytes`, and with `damagedPdf` for an image filter. */
export function* decodeStreamInSteps(
  stream: PDFStream,
  maxBytes = MAX_DECODED_BYTES,
): Steps<Uint8Array> {
  const names = getFilterNames(stream);
  if (names.length > MAX_FILTER_COUNT) {
    throw new AppError('tooComplex', `stream has ${names.length} filters`);
  }
  const parameterItems = getItems(stream.dict, 'DecodeParms');
  let bytes =
    stream instanceof SourceStream && stream.cipher
      ? yield* joinChunks(decryptData(stream.cipher, stream.storedData), Infinity)
      : stream.getContents();
  for (const [index, name] of names.entries()) {
    const item = parameterItems[index];
    const parameters = item instanceof PDFDict ? item : undefined;
    bytes = yield* applyFilter(stream.dict.context, bytes, { name, parameters }, maxBytes);
  }
  if (bytes.length > maxBytes) throw createLimitError(maxBytes);
  return bytes;
}

/** `decodeStreamInSteps` without pauses, for streams that are normally short. */
export function decodeStream(stream: PDFStream, maxBytes?: number): Uint8Array {
  return runSteps(decodeStreamInSteps(stream, maxBytes));
}
