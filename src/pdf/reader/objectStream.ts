import type { PDFObject, PDFStream } from '@cantoo/pdf-lib';

import { decodeBinaryText } from '../binaryText';
import { decodeStream } from '../filters/decodeStream';
import type { ObjectParser } from '../objectParser';
import { getNumber } from '../objects';

/** The decoded text of an object stream, and the range of each object in it. */
export interface ObjectStream {
  text: string;
  ranges: Map<number, { start: number; end: number }>;
}

export function decodeObjectStream(stream: PDFStream, maxBytes: number): ObjectStream {
  const text = decodeBinaryText(decodeStream(stream, maxBytes));
  const firstOffset = getNumber(stream.dict, 'First') ?? 0;
  const header = (text.slice(0, firstOffset).replace(/%.*/g, '').match(/\d+/g) ?? []).map(Number);
  const ranges: ObjectStream['ranges'] = new Map();
  for (let index = 0; index + 1 < header.length; index += 2) {
    const start = firstOffset + header[index + 1]!;
    const nextStart = firstOffset + (header[index + 3] ?? Infinity);
    ranges.set(header[index]!, { start, end: nextStart > start ? nextStart : text.length });
  }
  return { text, ranges };
}

export function parseCompressedObject(
  { text, ranges }: ObjectStream,
  objectNumber: number,
  parser: ObjectParser,
): PDFObject | undefined {
  const range = ranges.get(objectNumber);
  if (!range) return undefined;
  parser.setText(text.slice(range.start, range.end));
  return parser.parseObject(parser.readToken());
}
