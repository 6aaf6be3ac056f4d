import { PDFHexString } from '@cantoo/pdf-lib';

import { AppError } from '../../core/errors';
import { MAX_EDITABLE_PAGE_COUNT, MAX_WORD_COUNT } from '../../core/limits';
import { type MarginName, MARGINS_MM } from '../../core/margins';
import { PAGE_SIZES, type PageSizeName } from '../../core/pageSizes';
import { createSubtask, type Task } from '../../core/task';
import { countWords } from '../../core/wordCount';
import type { AssetLoader } from '../../services/assetLoader';
import { createSyntaxStream } from '../filters/deflate';
import { setEntries } from '../objects';
import { createPdf, type PdfFile } from '../pdfFile';
import { normalizeCharacters, removeInvisible, splitLongText } from './characters';
import { getMinimumHeight, layOutRows } from './layOutRows';
import { paginateRows } from './paginate';
import { type Block, getBlockText, parseBlocks } from './parseBlocks';
import { TextShaper } from './shaper';
import { TextPainter } from './textPainter';

export interface TextDocument {
  /** Printed above the body and stored in the metadata. May be empty. */
  title: string;
  bodyHtml: string;
  pageSize: PageSizeName;
  margin: MarginName;
}

const POINTS_PER_MM = 72 / 25.4;
const LAYOUT_PROGRESS_SHARE = 0.6;

function isBlank(block: Block): boolean {
  return splitLongText(getBlockText(block)).every(
    (part) => removeInvisible(normalizeCharacters(part)).trim() === '',
  );
}

async function readBlocks({ title, bodyHtml }: TextDocument, task: Task): Promise<Block[]> {
  const blocks = await parseBlocks(bodyHtml, task);
  const lastTextIndex = blocks.findLastIndex((block) => !isBlank(block));
  if (lastTextIndex < 0) throw new AppError('emptyText', 'bodyHtml has no visible text');
  let wordCount = 0;
  for (const block of blocks) {
    for (const part of splitLongText(getBlockText(block))) {
      wordCount += countWords(part);
      if (task.isCheckpointDue()) await task.checkpoint();
    }
  }
  if (wordCount > MAX_WORD_COUNT) {
    throw new AppError('tooManyWords', `wordCount ${wordCount} exceeds ${MAX_WORD_COUNT}`);
  }
  const body = blocks.slice(0, lastTextIndex + 1);
  const titleBlock: Block = { kind: 'title', spans: [{ text: title, isBold: true }], listDepth: 0 };
  return isBlank(titleBlock) ? body : [titleBlock, ...body];
}

function checkPageCount(pageCount: number): void {
  if (pageCount <= MAX_EDITABLE_PAGE_COUNT) return;
  throw new AppError('tooManyPages', `pageCount ${pageCount} exceeds ${MAX_EDITABLE_PAGE_COUNT}`);
}

/** Typesets the editor's text. Fails with `emptyText`, `tooManyWords`, `tooManyPages` or `unsupportedCharacters`. */
export async function createTextPdf(
  textDocument: TextDocument,
  assetLoader: AssetLoader,
  task: Task,
): Promise<PdfFile> {
  const blocks = await readBlocks(textDocument, task);
  const size = PAGE_SIZES[textDocument.pageSize];
  const margin = MARGINS_MM[textDocument.margin] * POINTS_PER_MM;
  const columnHeight = size.height - 2 * margin;
  // Empty lines are not words, and laying out thousands of pages of them would exhaust memory.
  checkPageCount(Math.ceil(getMinimumHeight(blocks) / columnHeight));
  const shaper = new TextShaper(assetLoader);
  await shaper.loadFonts(
    blocks.flatMap(({ marker, spans }) => (marker ? [{ text: marker }, ...spans] : spans)),
    task,
  );

  const layoutTask = createSubtask(task, 0, LAYOUT_PROGRESS_SHARE);
  const rows = await layOutRows(shaper, blocks, size.width - 2 * margin, layoutTask);
  const pages = paginateRows(rows, columnHeight);
  checkPageCount(pages.length);

  const pdf = createPdf();
  const { context } = pdf;
  const painter = new TextPainter(context);
  const drawingTask = createSubtask(task, LAYOUT_PROGRESS_SHARE, 1);
  for (const [pageIndex, page] of pages.entries()) {
    const operators = page.flatMap(({ row, top }) =>
      row.items.map(({ line, x }) =>
        painter.drawLine(line, margin + x, size.height - margin - top - row.baseline),
      ),
    );
    setEntries(pdf.addPage(size).dict, {
      Contents: context.register(createSyntaxStream(context, operators.join(''))),
      Resources: context.obj({ Font: painter.fontResources }),
    });
    const label = `Page ${pageIndex + 1} of ${pages.length}`;
    drawingTask.reportProgress({ fraction: pageIndex / pages.length, label });
    await task.checkpoint();
  }
  painter.embedFonts();
  if (textDocument.title) {
    setEntries(pdf.getInfo(), { Title: PDFHexString.fromText(textDocument.title) });
  }
  return pdf;
}
