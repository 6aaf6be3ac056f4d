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
import { undoPredictor } from './predictor';

export const MAX_DECODED_BYTES = 64_000_000;
const MAX_FILTER_COUNT = 8;

/** Deflate expands by at most 1,032 times, so the limit is checked at least every 17 MB. */
const INFLATE_CHUNK_LENGTH = 16_384;
const ZLIB_HEADER_LENGTH = 2;

type ChunkHandler = (chunk: Uint8Array) => void;

/** Like other readers, accepts data that is truncated or has a wrong checksum. */
function inflateChunks(input: Uint8Array, onChunk: ChunkHandler): void {
  const inflater = new Inflate(onChunk);
  const chunks = readChunks(createByteRange(input), INFLATE_CHUNK_LENGTH, ZLIB_HEADER_LENGTH);
  for (const chunk of chunks) inflater.push(chunk);
}

interface Filter {
  name: string;
  parameters: PDFDict | undefined;
}

function decodeWithPdfLib(
  context: PDFContext,
  input: Uint8Array,
  { name, parameters }: Filter,
  onChunk: ChunkHandler,
): void {
  const stream = context.stream(input, { Filter: name, DecodeParms: parameters });
  const decoder = decodePDFRawStream(stream);
  const readChunk = () => new Uint8Array(decoder.getBytes(INFLATE_CHUNK_LENGTH));
  for (let chunk = readChunk(); chunk.length > 0; chunk = readChunk()) onChunk(chunk);
}

function applyFilter(
  context: PDFContext,
  input: Uint8Array,
  filter: Filter,
  maxBytes: number,
): Uint8Array {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const onChunk = (chunk: Uint8Array) => {
    byteCount += chunk.length;
    if (byteCount > maxBytes) throw createLimitError(maxBytes);
    chunks.push(chunk);
  };
  try {
    if (filter.name === 'FlateDecode' || filter.name === 'Fl') inflateChunks(input, onChunk);
    else decodeWithPdfLib(context, input, filter, onChunk);
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError('damagedPdf', `filter ${filter.name} failed`, { cause: error });
  }
  return undoPredictor(concatBytes(...chunks), filter.parameters);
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
export function decodeStream(stream: PDFStream, maxBytes = MAX_DECODED_BYTES): Uint8Array {
  const names = getFilterNames(stream);
  if (names.length > MAX_FILTER_COUNT) {
    throw new AppError('tooComplex', `stream has ${names.length} filters`);
  }
  const parameterItems = getItems(stream.dict, 'DecodeParms');
  const bytes = names.reduce((input, name, index) => {
    const item = parameterItems[index];
    const parameters = item instanceof PDFDict ? item : undefined;
    return applyFilter(stream.dict.context, input, { name, parameters }, maxBytes);
  }, stream.getContents());
  if (bytes.length > maxBytes) throw createLimitError(maxBytes);
  return bytes;
}
