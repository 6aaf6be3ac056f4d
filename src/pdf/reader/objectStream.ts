import type { PDFObject, PDFStream } from '@cantoo/pdf-lib';

import { decodeBinaryText } from '../binaryText';
import { decodeStream } from '../filters/decodeStream';
import type { ObjectParser } from '../objectParser';
import { getName, getNumber, getValue } from '../objects';

/** The decoded text of an object stream, and the range of each object in it. */
export interface ObjectStream {
  stream: PDFStream;
  text: string;
  ranges: Map<number, { start: number; end: number }>;
  /** Whether the stream is only deflated, and holds its /N objects once each and in order. */
  isRegular: boolean;
}

export function decodeObjectStream(stream: PDFStream, maxBytes: number): ObjectStream {
  const text = decodeBinaryText(decodeStream(stream, maxBytes));
  const firstOffset = getNumber(stream.dict, 'First') ?? 0;
  const header = (text.slice(0, firstOffset).replace(/%.*/g, '').match(/\d+/g) ?? []).map(Number);
  const ranges: ObjectStream['ranges'] = new Map();
  let isOrdered = true;
  for (let index = 0; index + 1 < header.length; index += 2) {
    const start = firstOffset + header[index + 1]!;
    const nextStart = firstOffset + (header[index + 3] ?? Infinity);
    isOrdered &&= start < nextStart && start < text.length;
    ranges.set(header[index]!, { start, end: nextStart > start ? nextStart : text.length });
  }
  const isComplete =
    ranges.size === header.length / 2 && ranges.size === getNumber(stream.dict, 'N');
  const isDeflated =
    getName(stream.dict, 'Filter') === 'FlateDecode' && !getValue(stream.dict, 'DecodeParms');
  return { stream, text, ranges, isRegular: isOrdered && isComplete && isDeflated };
}

export function getObjectText(
  { text, ranges }: ObjectStream,
  objectNumber: number,
): string | undefined {
  const range = ranges.get(objectNumber);
  return range && text.slice(range.start, range.end);
}

export function parseCompressedObject(
  objectStream: ObjectStream,
  objectNumber: number,
  parser: ObjectParser,
): PDFObject | undefined {
  const text = getObjectText(objectStream, objectNumber);
  if (text === undefined) return undefined;
  parser.setText(text);
  return parser.parseObject(parser.readToken());
}
