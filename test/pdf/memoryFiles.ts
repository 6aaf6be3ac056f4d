import { createMemorySink, createMemorySource } from '../../dev/node/memoryIo';
import { createTask, type Task } from '../../src/core/task';
import type { PdfFile } from '../../src/pdf/pdfFile';
import { openPdf } from '../../src/pdf/reader/openPdf';
import { writePdf } from '../../src/pdf/writer/writePdf';

export function openBytes(bytes: Uint8Array, password?: string): Promise<PdfFile> {
  return openPdf(createMemorySource(bytes), { password });
}

export async function writeBytes(pdf: PdfFile): Promise<Uint8Array> {
  const sink = createMemorySink();
  await writePdf(pdf, sink, createTask());
  return sink.getBytes();
}

export async function editBytes(
  bytes: Uint8Array,
  edit: (pdf: PdfFile, task: Task) => unknown,
  password?: string,
): Promise<Uint8Array> {
  const pdf = await openBytes(bytes, password);
  await edit(pdf, createTask());
  return writeBytes(pdf);
}
