import { PDFDict } from '@cantoo/pdf-lib';

import { AppError } from '../../core/errors';
import type { Task } from '../../core/task';
import { decodeBinaryTextInSteps } from '../binaryText';
import { decodeStreamInSteps } from '../filters/decodeStream';
import { getNumber, getNumbers } from '../objects';
import { runStepsInTask } from '../steps';
import { SourceStream } from '../streams';
import type { IndirectObjectReader } from './indirectObjectReader';

const MAX_OBJECT_COUNT = 1_000_000;
const MAX_XREF_BYTES = MAX_OBJECT_COUNT * 20;
const TAIL_LENGTH = 2048;
const SEARCH_LENGTH = 262_144;

/** An object is at an offset of the file or inside an object stream. Null marks a free number. */
export type XrefEntry = { offset: number } | { objectStreamNumber: number } | null;

/** The cross-reference: where each object is stored. */
export interface Xref {
  entries: Map<number, XrefEntry>;
  trailer: PDFDict;
}

export function checkObjectCount(objectCount: number): void {
  if (objectCount > MAX_OBJECT_COUNT) {
    throw new AppError('tooComplex', `objectCount ${objectCount} exceeds ${MAX_OBJECT_COUNT}`);
  }
}

function createXrefError(offset: number): AppError {
  return new AppError('damagedPdf', `no valid cross-reference section at offset ${offset}`);
}

async function findTrailer({ source }: IndirectObjectReader, tableOffset: number, task: Task) {
  const end = Math.min(tableOffset + MAX_XREF_BYTES, source.size);
  for (let start = tableOffset; start < end; start += SEARCH_LENGTH) {
    const offset = source.search(/trailer/, start, Math.min(start + SEARCH_LENGTH, end));
    if (offset !== undefined) return offset;
    await task.checkpoint();
  }
  return undefined;
}

async function readTable(reader: IndirectObjectReader, offset: number, task: Task): Promise<Xref> {
  const end = await findTrailer(reader, offset, task);
  if (end === undefined) throw createXrefError(offset);
  const trailer = reader.readBody(end + 'trailer'.length).object;
  if (!(trailer instanceof PDFDict)) throw createXrefError(offset);

  const bytes = reader.source.read(offset, end - offset);
  const text = await runStepsInTask(decodeBinaryTextInSteps(bytes), task);
  // A line is an entry or, without its type, the header of a subsection.
  const linePattern = /(\d{1,10})\s+\d+(?:\s+([nf]))?/g;
  const entries: Xref['entries'] = new Map();
  let objectNumber = 0;
  for (let line = linePattern.exec(text); line; line = linePattern.exec(text)) {
    const value = Number(line[1]);
    if (!line[2]) objectNumber = value;
    else entries.set(objectNumber++, line[2] === 'n' && value > 0 ? { offset: value } : null);
    if (task.isCheckpointDue()) await task.checkpoint();
  }
  return { entries, trailer };
}

async function readStream(reader: IndirectObjectReader, offset: number, task: Task): Promise<Xref> {
  const header = reader.readHeader(offset);
  const body = header && reader.readBody(header.bodyOffset);
  if (!body?.isStream || !(body.object instanceof PDFDict)) throw createXrefError(offset);
  const trailer = body.object;
  const widths = getNumbers(trailer, 'W') ?? [];
  const [typeWidth = 0, valueWidth = 0, indexWidth = 0] = widths;
  if (valueWidth < 1 || widths.some((width) => width < 0 || width > 8)) {
    throw createXrefError(offset);
  }

  const data = reader.findStreamData(body.endOffset, getNumber(trailer, 'Length'));
  const stream = new SourceStream(trailer, data, null);
  const bytes = await runStepsInTask(decodeStreamInSteps(stream, MAX_XREF_BYTES), task);
  let position = 0;
  const readField = (width: number) => {
    let value = 0;
    for (const end = position + width; position < end; position++) {
      value = value * 256 + bytes[position]!;
    }
    return value;
  };

  const subsections = getNumbers(trailer, 'Index') ?? [0, getNumber(trailer, 'Size') ?? 0];
  const entries: Xref['entries'] = new Map();
  for (let index = 0; index + 1 < subsections.length; index += 2) {
    const [firstNumber = 0, entryCount = 0] = subsections.slice(index, index + 2);
    checkObjectCount(entries.size + entryCount);
    for (let entryIndex = 0; entryIndex < entryCount && position < bytes.length; entryIndex++) {
      const type = typeWidth === 0 ? 1 : readField(typeWidth);
      const value = readField(valueWidth);
      position += indexWidth;
      let entry: XrefEntry = null;
      if (type === 1 && value > 0) entry = { offset: value };
      if (type === 2) entry = { objectStreamNumber: value };
      entries.set(firstNumber + entryIndex, entry);
      if (task.isCheckpointDue()) await task.checkpoint();
    }
  }
  return { entries, trailer };
}

async function readSection(reader: IndirectObjectReader, offset: number, task: Task) {
  if (!/^\s*xref/.test(reader.source.readText(offset, 16))) return readStream(reader, offset, task);
  const table = await readTable(reader, offset, task);

  // A hybrid file lists its compressed objects in a stream, and as free in the table.
  const streamOffset = getNumber(table.trailer, 'XRefStm');
  if (streamOffset !== undefined) {
    for (const [objectNumber, entry] of (await readStream(reader, streamOffset, task)).entries) {
      if (!table.entries.get(objectNumber)) table.entries.set(objectNumber, entry);
      if (task.isCheckpointDue()) await task.checkpoint();
    }
  }
  return table;
}

/** Reads the newest cross-reference section and those that it updates. */
export async function readXref(reader: IndirectObjectReader, task: Task): Promise<Xref> {
  const { source } = reader;
  const tail = source.readText(Math.max(source.size - TAIL_LENGTH, 0), TAIL_LENGTH);
  const match = /^startxref\s+(\d+)/.exec(tail.slice(tail.lastIndexOf('startxref')));
  if (!match) throw new AppError('damagedPdf', 'startxref is missing');

  const xref = await readSection(reader, Number(match[1]), task);
  const visitedOffsets = new Set<number>();
  let offset = getNumber(xref.trailer, 'Prev');
  while (offset && !visitedOffsets.has(offset)) {
    visitedOffsets.add(offset);
    const olderSection = await readSection(reader, offset, task);
    for (const [objectNumber, entry] of olderSection.entries) {
      if (!xref.entries.has(objectNumber)) xref.entries.set(objectNumber, entry);
      if (task.isCheckpointDue()) await task.checkpoint();
    }
    checkObjectCount(xref.entries.size);
    offset = getNumber(olderSection.trailer, 'Prev');
  }
  return xref;
}
