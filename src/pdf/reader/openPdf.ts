import type { PDFObject } from '@cantoo/pdf-lib';

import { AppError } from '../../core/errors';
import { MAX_EDITABLE_BYTES, MAX_EDITABLE_PAGE_COUNT } from '../../core/limits';
import { createTask, type Task } from '../../core/task';
import type { ByteSource } from '../../services/fileSystem';
import { getArray, toName } from '../objects';
import { PdfFile, type PdfPage } from '../pdfFile';
import { unlockSecurity } from '../security/security';
import { createSharedArrayCheck } from '../sharedArrays';
import { readPageTree } from './pageTree';
import { readWithRepair } from './readWithRepair';
import { SourceReader } from './sourceReader';

interface OpenOptions {
  password?: string;
  task?: Task;
}

/** Loads an /Annots array only if a second page refers to it. */
function checkSharedAnnotations(pages: readonly PdfPage[]): void {
  const checkArray = createSharedArrayCheck();
  const entries = new Set<PDFObject | undefined>();
  for (const { dict } of pages) {
    const entry = dict.get(toName('Annots'));
    if (entries.has(entry)) checkArray(getArray(dict, 'Annots'));
    entries.add(entry);
  }
}

/** Opens a PDF for editing. `source` must stay open for as long as the result is used. */
export async function openPdf(
  source: ByteSource,
  { password, task = createTask() }: OpenOptions = {},
): Promise<PdfFile> {
  const reader = new SourceReader(source);
  if (source.size > MAX_EDITABLE_BYTES) {
    throw new AppError('fileTooLarge', `size ${source.size} exceeds ${MAX_EDITABLE_BYTES}`);
  }
  return readWithRepair(reader, task, async (objects) => {
    await objects.verifyIndex(task);
    objects.security = await unlockSecurity(objects.trailer, password, task);
    await objects.completeIndex(task);
    const pages = await readPageTree(objects.trailer, MAX_EDITABLE_PAGE_COUNT, task);
    checkSharedAnnotations(pages);

    const pdf = new PdfFile(objects.context, objects.trailer);
    pdf.setPages(pages);
    pdf.security = objects.security;
    pdf.usesObjectStreams = objects.usesObjectStreams;
    if (reader.version && reader.version > pdf.version) pdf.version = reader.version;
    return pdf;
  });
}
