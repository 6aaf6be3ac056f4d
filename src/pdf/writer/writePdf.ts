import { PDFDict, PDFNull, PDFStream } from '@cantoo/pdf-lib';
import { bytesToHex, randomBytes } from '@noble/ciphers/utils.js';

import type { Task } from '../../core/task';
import type { ByteSink } from '../../services/fileSystem';
import { getDict, getOrCreateDict, setEntries, toName } from '../objects';
import type { PdfFile } from '../pdfFile';
import { readFileId } from '../security/encryptionSettings';
import { runStepsInTask } from '../steps';
import { DeferredStream } from '../streams';
import { findReusableSource, ObjectStreamReuse } from './objectStreamReuse';
import { type NumberedRef, ObjectWriter } from './objectWriter';
import { OutputBuffer } from './outputBuffer';
import { serializeObject } from './serializeObject';
import { createPlainData, getStoredData } from './streamData';
import { writeXrefStream, writeXrefTable } from './xrefWriter';

/** Marks the file as binary for programs that inspect its first bytes. */
const BINARY_COMMENT = '%\xe2\xe3\xcf\xd3\n';

/** For progress, the work on one object and on one deferred stream, in bytes of stream data. */
const OBJECT_WEIGHT = 2_000;
const DEFERRED_STREAM_WEIGHT = 1_000_000;

function getStreamWeight(stream: PDFStream): number {
  if (stream instanceof DeferredStream) return DEFERRED_STREAM_WEIGHT;
  return getStoredData(stream).storedData.length;
}

/** Streams wait until no other object is left, so that most of the work is known in advance. */
async function writeReachableObjects(
  pdf: PdfFile,
  writer: ObjectWriter,
  reuse: ObjectStreamReuse | undefined,
  task: Task,
) {
  const { referencedObjects } = writer;
  const streams: { objectNumber: number; stream: PDFStream; weight: number }[] = [];
  let objectIndex = 0;
  let streamIndex = 0;
  let totalStreamWeight = 0;
  let writtenStreamWeight = 0;
  let fraction = 0;

  function pauseWithProgress(currentStreamWeight: number) {
    const total = referencedObjects.length * OBJECT_WEIGHT + totalStreamWeight;
    const written = objectIndex * OBJECT_WEIGHT + writtenStreamWeight + currentStreamWeight;
    // The total is unknown before the first stream, and can still grow after it.
    fraction = Math.max(fraction, (written / total) * (streamIndex === 0 ? 0.1 : 1));
    task.reportProgress({ fraction });
    return task.checkpoint();
  }

  function writeOrSchedule({ ref, objectNumber }: NumberedRef) {
    if (reuse?.holdObject(ref)) return;
    const object = pdf.context.peek(ref) ?? PDFNull;
    if (!(object instanceof PDFStream)) return writer.writeObject(objectNumber, object);
    const weight = getStreamWeight(object);
    streams.push({ objectNumber, stream: object, weight });
    totalStreamWeight += weight;
  }

  for (;;) {
    if (objectIndex < referencedObjects.length) {
      writeOrSchedule(referencedObjects[objectIndex++]!);
    } else if (streamIndex < streams.length) {
      const { objectNumber, stream, weight } = streams[streamIndex++]!;
      const data =
        stream instanceof DeferredStream
          ? createPlainData(await stream.load())
          : getStoredData(stream);
      for (const share of writer.writeStream(objectNumber, stream.dict, data)) {
        if (task.isCheckpointDue()) await pauseWithProgress(share * weight);
      }
      writtenStreamWeight += weight;
    } else if (reuse?.hasHeldObjects) {
      await runStepsInTask(reuse.writeHeldObjects(), task);
    } else {
      break;
    }
    if (task.isCheckpointDue()) await pauseWithProgress(0);
  }
  writer.flushObjectStream();
}

/** Before PDF 2.0, revision 6 was an extension of PDF 1.7 that a file has to declare. */
function declareEncryptionExtension({ security, version, catalog }: PdfFile): void {
  if (security?.revision !== 6 || version >= '2.0') return;
  const extensions = getOrCreateDict(catalog, 'Extensions');
  if (getDict(extensions, 'ADBE')) return;
  setEntries(extensions, { ADBE: { BaseVersion: '1.7', ExtensionLevel: 8 } });
}

/** Acrobat Reader disables filling when a usage rights signature no longer matches the file. */
function removeUsageRights({ catalog }: PdfFile): void {
  const permissions = getDict(catalog, 'Perms');
  if (permissions) setEntries(permissions, { UR: undefined, UR3: undefined });
}

/** Returns the trailer's /Root and /Info, which must be indirect. */
function formatRootEntries(pdf: PdfFile, trailer: PDFDict, writer: ObjectWriter): string {
  const formatEntry = (key: string) => {
    const value = trailer.get(toName(key));
    if (!value || !getDict(trailer, key)) return '';
    const ref = value instanceof PDFDict ? pdf.context.register(value) : value;
    return `/${key} ${serializeObject(ref, writer.formatReference, null)}`;
  };
  return formatEntry('Root') + formatEntry('Info');
}

/** The first identifier stays the same for the life of a file; the second marks this version. */
function formatIdEntry(pdf: PdfFile, trailer: PDFDict): string {
  const versionId = randomBytes(16);
  const storedId = readFileId(trailer);
  const fileId = pdf.security?.fileId ?? (storedId.length > 0 ? storedId : versionId);
  return `/ID[<${bytesToHex(fileId)}><${bytesToHex(versionId)}>]`;
}

/** Writes the objects that the catalog and the Info dictionary reach. Leaves `sink` open. */
export async function writePdf(pdf: PdfFile, sink: ByteSink, task: Task): Promise<void> {
  await task.checkpoint();
  const output = new OutputBuffer(sink);
  const source = findReusableSource(pdf);
  const writer = new ObjectWriter(pdf, output, source);
  const reuse = source && new ObjectStreamReuse(pdf.context, source, writer);
  const trailer = pdf.buildTrailer();
  declareEncryptionExtension(pdf);
  removeUsageRights(pdf);

  output.writeText(`%PDF-${pdf.version}\n${BINARY_COMMENT}`);
  let trailerEntries = formatRootEntries(pdf, trailer, writer) + formatIdEntry(pdf, trailer);
  if (pdf.security) {
    trailerEntries += `/Encrypt ${writer.writeEncryptionDict(pdf.security.dict)} 0 R`;
  }
  await writeReachableObjects(pdf, writer, reuse, task);

  const xrefOffset = output.offset;
  const { locations } = writer;
  if (locations.every((location) => typeof location === 'number')) {
    await writeXrefTable(output, locations, trailerEntries, task);
  } else {
    await writeXrefStream(output, locations, trailerEntries, task);
  }
  output.writeText(`startxref\n${xrefOffset}\n%%EOF\n`);
  output.flush();
  task.reportProgress({ fraction: 1 });
}
