import { PDFDict, PDFNull, type PDFContext, type PDFObject } from '@cantoo/pdf-lib';

import { AppError } from '../../core/errors';
import type { ByteRange } from '../byteRange';
import { ObjectParser, SPACE } from '../objectParser';
import type { SourceReader } from './sourceReader';

export const OBJECT_HEADER = String.raw`(\d{1,10})${SPACE}+(\d{1,5})${SPACE}*obj`;

const OBJECT_START = new RegExp(`^${SPACE}*${OBJECT_HEADER}`);
const STREAM_LINE_END = /^(?:[ \t]*(?:\r\n|\n|\r))?/;
const STREAM_END = new RegExp(`^${SPACE}*endstream`);

/** The length of text that holds an object's header, or a keyword with the space around it. */
const KEYWORD_LENGTH = 24;
const MIN_TEXT_LENGTH = 256;
const MAX_TEXT_LENGTH = 16_777_216;

export interface ObjectHeader {
  objectNumber: number;
  generation: number;
  /** The offset after the `obj` keyword. */
  bodyOffset: number;
}

export interface ObjectBody {
  object: PDFObject;
  /** The offset after the object or, for a stream, of its data. */
  endOffset: number;
  isStream: boolean;
}

/** Parses objects at given offsets of a file. */
export class IndirectObjectReader {
  readonly source: SourceReader;
  readonly context: PDFContext;
  private readonly parser: ObjectParser;

  constructor(source: SourceReader, context: PDFContext) {
    this.source = source;
    this.context = context;
    this.parser = new ObjectParser(context);
  }

  readHeader(offset: number): ObjectHeader | undefined {
    const match = OBJECT_START.exec(this.source.readText(offset, KEYWORD_LENGTH));
    if (!match) return undefined;
    return {
      objectNumber: Number(match[1]),
      generation: Number(match[2]),
      bodyOffset: offset + match[0].length,
    };
  }

  /** The object's length is unknown, so it is parsed from ever longer text until it fits. */
  readBody(offset: number): ObjectBody {
    const { parser, source } = this;
    for (let length = MIN_TEXT_LENGTH; length <= MAX_TEXT_LENGTH; length *= 4) {
      const text = source.readText(offset, length);
      parser.setText(text);
      const object = parser.parseObject(parser.readToken()) ?? PDFNull;
      const objectEnd = parser.position;
      const isStream = object instanceof PDFDict && parser.readToken().startsWith('stream');
      if (text.length === length && parser.position > length - KEYWORD_LENGTH) continue;
      if (!isStream) return { object, isStream, endOffset: offset + objectEnd };

      const keywordEnd = text.lastIndexOf('stream', parser.position - 1) + 'stream'.length;
      const lineEnd = STREAM_LINE_END.exec(text.slice(keywordEnd))?.[0] ?? '';
      return { object, isStream, endOffset: offset + keywordEnd + lineEnd.length };
    }
    throw new AppError('tooComplex', `object at offset ${offset} exceeds ${MAX_TEXT_LENGTH} bytes`);
  }

  /** Tells whether `endstream` follows a stream's data, which confirms its /Length. */
  hasStreamLength(dataOffset: number, length: number | undefined): length is number {
    if (length === undefined || !Number.isInteger(length) || length < 0) return false;
    return STREAM_END.test(this.source.readText(dataOffset + length, KEYWORD_LENGTH));
  }

  /** Returns a stream's data. If `declaredLength` is wrong, the data ends at the next keyword. */
  findStreamData(dataOffset: number, declaredLength: number | undefined): ByteRange {
    const { source } = this;
    if (this.hasStreamLength(dataOffset, declaredLength)) {
      return source.getRange(dataOffset, declaredLength);
    }
    const end = source.search(/endstream|endobj/, dataOffset);
    if (end === undefined) {
      throw new AppError('damagedPdf', `stream at offset ${dataOffset} has no end`);
    }
    const lineEnd = /\r?\n$|\r$/.exec(source.readText(end - 2, 2))?.[0] ?? '';
    return source.getRange(dataOffset, Math.max(end - lineEnd.length - dataOffset, 0));
  }
}
