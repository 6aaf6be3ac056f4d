import { createMemorySink } from '../../dev/node/memoryIo';
import { createTask, type Task } from '../../src/core/task';
import type { PdfFile } from '../../src/pdf/pdfFile';
import { openPdf } from '../../src/pdf/reader/openPdf';
import { createSecurity } from '../../src/pdf/security/security';
import { writePdf } from '../../src/pdf/writer/writePdf';
import { createMemorySource } from '../../src/services/fileSystem';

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

/** Opens a file and writes it unchanged. */
export async function rewriteBytes(bytes: Uint8Array, password?: string): Promise<Uint8Array> {
  return writeBytes(await openBytes(bytes, password));
}

export function protectBytes(bytes: Uint8Array, newPassword: string, password?: string) {
  const setSecurity = async (pdf: PdfFile, task: Task) => {
    pdf.security = await createSecurity(newPassword, task);
  };
  return editBytes(bytes, setSecurity, password);
}
