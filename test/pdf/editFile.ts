import { readFileSync } from 'node:fs';

import { createNodeAssetLoader } from '../../dev/node/assetLoader';
import { createTask, type Task } from '../../src/core/task';
import { listCompressibleImages } from '../../src/pdf/compress/compressibleImages';
import { isDigitallySigned } from '../../src/pdf/digitalSignature';
import { readForm } from '../../src/pdf/forms/readForm';
import { mergePdfs } from '../../src/pdf/merge/mergePdfs';
import { organizePages } from '../../src/pdf/organize/organizePages';
import { createPageExtractor } from '../../src/pdf/organize/splitPages';
import { appendPageContent } from '../../src/pdf/pageContent';
import type { PdfFile } from '../../src/pdf/pdfFile';
import { removeInvisibleText } from '../../src/pdf/text-layer/removeInvisibleText';
import { editBytes, writeBytes } from './memoryFiles';

/*
 * Gives standard input to each tool that the arguments name, and prints the outcomes. Runs as a
 * process with a memory limit.
 */

const input = new Uint8Array(readFileSync(0));
const createEdit = (apply: (pdf: PdfFile, task: Task) => unknown) => () => editBytes(input, apply);

const TOOLS: Record<string, () => Promise<unknown>> = {
  draw: createEdit((pdf) => appendPageContent(pdf.getPage(0), '')),
  organize: createEdit((pdf, task) => organizePages(pdf, [{ sourceIndex: 0, rotation: 0 }], task)),
  split: createEdit(async (pdf, task) =>
    writeBytes(await (await createPageExtractor(pdf, task))(0)),
  ),
  merge: createEdit(async (pdf, task) => writeBytes(await mergePdfs([pdf, pdf], task))),
  fill: createEdit(readForm),
  findSignature: createEdit(isDigitallySigned),
  compress: createEdit(listCompressibleImages),
  recognize: createEdit((pdf) => removeInvisibleText(pdf.getPage(0))),
  async exportText() {
    // Loading the font engine takes longer than most of the other tools run.
    const { createTextPdf } = await import('../../src/pdf/text/createTextPdf');
    const bodyHtml = new TextDecoder().decode(input);
    const textDocument = { title: '', pageSize: 'A4', margin: 'normal', bodyHtml } as const;
    return createTextPdf(textDocument, createNodeAssetLoader(), createTask());
  },
};

async function runTools(toolNames: string[]) {
  const outcomes: Record<string, string> = {};
  for (const name of toolNames) {
    outcomes[name] = await TOOLS[name]!().then(
      () => 'done',
      (error) => error.code ?? error.stack,
    );
  }
  console.log(JSON.stringify({ outcomes, peakMb: process.resourceUsage().maxRSS / 1024 }));
}

void runTools(process.argv.slice(2));
