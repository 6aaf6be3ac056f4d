import { zlibSync } from 'fflate';

import type { OutputBuffer } from './outputBuffer';

/** The offset of an object in the file, or its position in an object stream. */
export type ObjectLocation = number | { objectStreamNumber: number; index: number };

/** The type, a value of four bytes and an index of two. */
const STREAM_ENTRY_LENGTH = 7;

/** `offsets` starts with that of object 1. `trailerEntries` lacks only /Size. */
export function writeXrefTable(
  output: OutputBuffer,
  offsets: readonly number[],
  trailerEntries: string,
): void {
  const size = offsets.length + 1;
  output.writeText(`xref\n0 ${size}\n0000000000 65535 f \n`);
  output.writeText(
    offsets.map((offset) => `${String(offset).padStart(10, '0')} 00000 n \n`).join(''),
  );
  output.writeText(`trailer\n<</Size ${size}${trailerEntries}>>\n`);
}

/** `locations` starts with that of object 1. The stream is itself the last object. */
export function writeXrefStream(
  output: OutputBuffer,
  locations: readonly ObjectLocation[],
  trailerEntries: string,
): void {
  const size = locations.length + 2;
  const table = new DataView(new ArrayBuffer(size * STREAM_ENTRY_LENGTH));
  table.setUint16(5, 0xffff);
  [...locations, output.offset].forEach((location, index) => {
    const position = (index + 1) * STREAM_ENTRY_LENGTH;
    const isOffset = typeof location === 'number';
    table.setUint8(position, isOffset ? 1 : 2);
    table.setUint32(position + 1, isOffset ? location : location.objectStreamNumber);
    table.setUint16(position + 5, isOffset ? 0 : location.index);
  });
  const data = zlibSync(new Uint8Array(table.buffer), { level: 1 });
  const entries = `/Type/XRef/Size ${size}/W[1 4 2]/Filter/FlateDecode/Length ${data.length}`;
  output.writeText(`${size - 1} 0 obj\n<<${entries}${trailerEntries}>>\nstream\n`);
  output.writeBytes(data);
  output.writeText('\nendstream\nendobj\n');
}
