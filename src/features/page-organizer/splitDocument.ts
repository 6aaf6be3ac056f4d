import type { Task } from '../../core/task';
import { createFileName } from '../../documents/fileNames';
import type { DocumentLibrary } from '../../documents/library';
import type { Document } from '../../documents/model';
import { type PagePlacement, rotatePage } from '../../pdf/organize/organizePages';
import { createPageExtractor } from '../../pdf/organize/splitPages';
import type { PdfFile } from '../../pdf/pdfFile';

/** Saves each of `pages` as a new document, or none of them. The original is not changed. */
export function splitDocument(
  library: DocumentLibrary,
  document: Document,
  pages: readonly PagePlacement[],
  task: Task,
): Promise<Document[]> {
  const password = library.getPassword(document.id);
  let label: string | undefined;
  const labeledTask: Task = {
    ...task,
    reportProgress: ({ fraction }) => task.reportProgress({ fraction, label }),
  };

  async function savePages(pdf: PdfFile) {
    const extractPage = await createPageExtractor(pdf, task);
    const buildDocument = async (index: number) => {
      const { sourceIndex, rotation } = pages[index]!;
      label = `Page ${index + 1} of ${pages.length}`;
      const pagePdf = await extractPage(sourceIndex);
      rotatePage(pagePdf.getPage(0), rotation);
      // Equal lengths keep the files in page order when they are sorted by name.
      const pageNumber = String(index + 1).padStart(String(pages.length).length, '0');
      const name = createFileName(document.name, ` page ${pageNumber}`, '.pdf');
      return { name, source: 'split' as const, pdf: pagePdf, password };
    };
    return library.createDocuments(pages.length, buildDocument, labeledTask);
  }

  return library.readDocument(document.id, savePages, task);
}
