import { createNodeAssetLoader } from '../../dev/node/assetLoader';
import { createTask } from '../../src/core/task';
import { createTextPdf, type TextDocument } from '../../src/pdf/text/createTextPdf';
import { writeBytes } from '../pdf/memoryFiles';

export async function exportHtml(
  bodyHtml: string,
  options: Partial<TextDocument> = {},
): Promise<Uint8Array> {
  const textDocument: TextDocument = {
    title: '',
    pageSize: 'A4',
    margin: 'normal',
    bodyHtml,
    ...options,
  };
  return writeBytes(await createTextPdf(textDocument, createNodeAssetLoader(), createTask()));
}
