import { v4 as createUuid } from 'uuid';

import { AppError } from '../../core/errors';
import type { Task } from '../../core/task';
import type { PdfFile } from '../../pdf/pdfFile';
import { type FileSystem, withSink, withSource } from '../../services/fileSystem';
import { findLimitError } from '../documentLimits';
import type { PdfSummary } from './entries';

// The PDF modules are imported on first use, so that launch does not evaluate them.

interface OpenedSummary extends PdfSummary {
  /** The password that opened a protected file, in the Unicode form that the file accepts. */
  password: string | undefined;
  /** The file's cross-reference was unusable and had to be rebuilt. */
  isRepaired: boolean;
}

/** A complete, verified PDF in the temporary directory. */
export interface StagedFile extends OpenedSummary {
  uri: string;
}

export async function withPdf<Result>(
  fileSystem: FileSystem,
  uri: string,
  options: { password?: string; task: Task },
  read: (pdf: PdfFile) => Result | Promise<Result>,
): Promise<Result> {
  const { openPdf } = await import('../../pdf/reader/openPdf');
  return withSource(fileSystem, uri, async (source) => read(await openPdf(source, options)));
}

export async function summarizePdf(
  fileSystem: FileSystem,
  uri: string,
  password?: string,
): Promise<OpenedSummary> {
  const { inspectPdf } = await import('../../pdf/reader/inspectPdf');
  const { pageCount, needsPassword, acceptedPassword, isRepaired } = await withSource(
    fileSystem,
    uri,
    (source) => inspectPdf(source, password),
  );
  return {
    pageCount: pageCount ?? 0,
    isProtected: needsPassword,
    isRepaired,
    password: needsPassword ? acceptedPassword : undefined,
  };
}

export async function writePdfFile(fileSystem: FileSystem, uri: string, pdf: PdfFile, task: Task) {
  const { writePdf } = await import('../../pdf/writer/writePdf');
  await withSink(fileSystem, uri, (sink) => writePdf(pdf, sink, task));
}

/** The temporary files of one save. */
export interface StagingArea {
  /** Writes `pdf`, then reopens the file and checks its cross-reference and page count. */
  stagePdf(
    pdf: PdfFile,
    password: string | undefined,
    task: Task,
  ): Promise<StagedFile & { sizeBytes: number }>;
  /** Copies the file at `sourceUri` and checks that it opens as a PDF. */
  stageCopy(sourceUri: string): Promise<StagedFile>;
}

/** Deletes whatever `save` staged and did not move away, whether or not it succeeds. */
export async function withStagingArea<Result>(
  fileSystem: FileSystem,
  save: (stagingArea: StagingArea) => Promise<Result>,
): Promise<Result> {
  const uris: string[] = [];

  function createUri(): string {
    const uri = fileSystem.getUri('temporary', `${createUuid()}.pdf`);
    uris.push(uri);
    return uri;
  }

  try {
    return await save({
      async stagePdf(pdf, password, task) {
        const pageCount = pdf.getPages().length;
        if (pageCount === 0) throw new AppError('noPagesLeft', 'pageCount is 0');
        const uri = createUri();
        await writePdfFile(fileSystem, uri, pdf, task);
        const sizeBytes = (await fileSystem.getInfo(uri))?.sizeBytes ?? 0;
        const limitError = findLimitError({ sizeBytes, pageCount });
        if (limitError) throw limitError;
        const summary = await summarizePdf(fileSystem, uri, password);
        if (summary.isRepaired) throw new Error('written file has an invalid cross-reference');
        if (summary.pageCount !== pageCount) {
          throw new Error(`written file has pageCount ${summary.pageCount}, expected ${pageCount}`);
        }
        return { ...summary, uri, sizeBytes };
      },
      async stageCopy(sourceUri) {
        const uri = createUri();
        await fileSystem.copy(sourceUri, uri);
        return { ...(await summarizePdf(fileSystem, uri)), uri };
      },
    });
  } finally {
    for (const uri of uris) await fileSystem.delete(uri);
  }
}
