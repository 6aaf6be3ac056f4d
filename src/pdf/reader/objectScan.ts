import { PDFDict } from '@cantoo/pdf-lib';

import { AppError } from '../../core/errors';
import type { Task } from '../../core/task';
import { getName, getNumber, toName } from '../objects';
import { OBJECT_HEADER, type IndirectObjectReader } from './indirectObjectReader';
import { checkObjectCount, type Xref } from './xref';

const OBJECT_OR_TRAILER = new RegExp(`${OBJECT_HEADER}|trailer`);
const CHECKPOINT_INTERVAL_BYTES = 262_144;

export interface ScannedXref extends Xref {
  /** In file order. Their objects can be listed only once the file is decrypted. */
  objectStreams: { objectNumber: number; offset: number }[];
}

/** Rebuilds a damaged cross-reference from the objects in the file. Later definitions win. */
export async function scanObjects(reader: IndirectObjectReader, task: Task): Promise<ScannedXref> {
  const { source } = reader;
  const trailer = PDFDict.withContext(reader.context);
  const xref: ScannedXref = { entries: new Map(), trailer, objectStreams: [] };
  let hasEncryptionDict = false;

  /** Records the object or trailer at `offset` and returns the offset after it. */
  function scanObject(offset: number): number {
    const header = reader.readHeader(offset);
    const body = reader.readBody(header?.bodyOffset ?? offset + 'trailer'.length);
    const dict = body.object instanceof PDFDict ? body.object : undefined;
    const type = getName(dict, 'Type');
    if (!header || type === 'XRef') {
      for (const [key, value] of dict?.entries() ?? []) trailer.set(key, value);
    }
    if (header) {
      const { objectNumber } = header;
      xref.entries.set(objectNumber, { offset });
      if (type === 'ObjStm') xref.objectStreams.push({ objectNumber, offset });
      hasEncryptionDict ||= getName(dict, 'Filter') === 'Standard';
    }
    // Stream data is skipped because it can hold the objects of an attached PDF.
    const length = getNumber(dict, 'Length');
    const canSkipData = body.isStream && reader.hasStreamLength(body.endOffset, length);
    return body.endOffset + (canSkipData ? length : 0);
  }

  for (let position = 0; position < source.size;) {
    const end = Math.min(position + CHECKPOINT_INTERVAL_BYTES, source.size);
    const offset = source.search(OBJECT_OR_TRAILER, position, end);
    position = offset === undefined ? end : scanObject(offset);
    checkObjectCount(xref.entries.size);
    if (task.isCheckpointDue()) await task.checkpoint();
  }
  if (hasEncryptionDict && !trailer.has(toName('Root'))) {
    throw new AppError('damagedPdf', 'the trailer of an encrypted file is missing');
  }
  return xref;
}
