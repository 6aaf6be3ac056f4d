import { concatBytes } from '@noble/ciphers/utils.js';
import { Zlib } from 'fflate';

import type { Task } from '../../core/task';
import { SYNTAX_DEFLATE_OPTIONS } from '../filters/deflate';
import type { OutputBuffer } from './outputBuffer';

/** The offset of an object in the file, or its position in an object stream. */
export type ObjectLocation = number | { objectStreamNumber: number; index: number };

/** The location of a number that no object has. Only a cross-reference stream can hold it. */
export const FREE_LOCATION = 0;

/** The type, a value of four bytes and an index of two. */
const STREAM_ENTRY_LENGTH = 7;
const FREE_STREAM_ENTRY = Uint8Array.of(0, 0, 0, 0, 0, 0xff, 0xff);

const ENTRIES_PER_CHUNK = 2048;

async function forEachChunk<Entry>(
  entries: readonly Entry[],
  task: Task,
  handleChunk: (chunk: Entry[]) => void,
): Promise<void> {
  for (let index = 0; index < entries.length; index += ENTRIES_PER_CHUNK) {
    handleChunk(entries.slice(index, index + ENTRIES_PER_CHUNK));
    await task.checkpoint();
  }
}

/** `offsets` starts with that of object 1. `trailerEntries` lacks only /Size. */
export async function writeXrefTable(
  output: OutputBuffer,
  offsets: readonly number[],
  trailerEntries: string,
  task: Task,
): Promise<void> {
  const size = offsets.length + 1;
  output.writeText(`xref\n0 ${size}\n0000000000 65535 f \n`);
  await forEachChunk(offsets, task, (chunk) => {
    for (const offset of chunk) output.writeText(`${String(offset).padStart(10, '0')} 00000 n \n`);
  });
  output.writeText(`trailer\n<</Size ${size}${trailerEntries}>>\n`);
}

function encodeStreamEntries(locations: ObjectLocation[]): Uint8Array {
  const table = new DataView(new ArrayBuffer(locations.length * STREAM_ENTRY_LENGTH));
  locations.forEach((location, index) => {
    if (location === FREE_LOCATION) return;
    const position = index * STREAM_ENTRY_LENGTH;
    const isOffset = typeof location === 'number';
    table.setUint8(position, isOffset ? 1 : 2);
    table.setUint32(position + 1, isOffset ? location : location.objectStreamNumber);
    table.setUint16(position + 5, isOffset ? 0 : location.index);
  });
  return new Uint8Array(table.buffer);
}

/** `locations` starts with that of object 1. The stream is itself the last object. */
export async function writeXrefStream(
  output: OutputBuffer,
  locations: readonly ObjectLocation[],
  trailerEntries: string,
  task: Task,
): Promise<void> {
  const compressedChunks: Uint8Array[] = [];
  const compressor = new Zlib(SYNTAX_DEFLATE_OPTIONS, (chunk) => compressedChunks.push(chunk));
  compressor.push(FREE_STREAM_ENTRY);
  await forEachChunk(locations, task, (chunk) => {
    compressor.push(encodeStreamEntries(chunk));
    // The compressor would otherwise collect several chunks and compress them in one block.
    compressor.flush();
  });
  compressor.push(encodeStreamEntries([output.offset]), true);

  const data = concatBytes(...compressedChunks);
  const size = locations.length + 2;
  const entries = `/Type/XRef/Size ${size}/W[1 4 2]/Filter/FlateDecode/Length ${data.length}`;
  output.writeText(`${size - 1} 0 obj\n<<${entries}${trailerEntries}>>\nstream\n`);
  output.writeBytes(data);
  output.writeText('\nendstream\nendobj\n');
}
