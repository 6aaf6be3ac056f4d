import { readFileSync } from 'node:fs';

import { appendPageContent } from '../../src/pdf/pageContent';
import { editBytes } from './memoryFiles';

/* Edits the PDF on standard input and prints the outcome. Runs as a process with a memory limit. */

editBytes(new Uint8Array(readFileSync(0)), (pdf) => appendPageContent(pdf.getPage(0), '')).then(
  () => console.log(JSON.stringify({ outcome: 'written', peakMb: getPeakMb() })),
  (error) =>
    console.log(JSON.stringify({ outcome: error.code ?? error.stack, peakMb: getPeakMb() })),
);

function getPeakMb(): number {
  return process.resourceUsage().maxRSS / 1024;
}
