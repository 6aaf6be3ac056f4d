import type { Sharp } from 'sharp';

import { buildApplicationForm } from '../../test/forms/fixtures';
import { scanPdf } from '../../test/ocr/scanPdf';
import { protectBytes } from '../../test/pdf/memoryFiles';
import { exportHtml } from '../../test/text/exportHtml';

const SAMPLE_PASSWORD = 'abcd';

const LEASE_HTML = `<p>The tenant agrees to pay a deposit of 1,200 before moving in. The deposit is held for the length of the tenancy and returned within fourteen days of its end.</p>
<p>Rent is due on the first day of each month. Repairs to the roof, heating and plumbing are carried out by the owner at no cost to the tenant.</p>
<h2>Ending the tenancy</h2>
<p>Either party may end this agreement with two months of written notice, sent to the address given above. The keys are handed back on the last day, when both parties read the meters together.</p>`;

const LETTER_HTML = `<p>I am writing to tell you that my address changes on <strong>1 February</strong>.</p>
<h2>What I need</h2>
<ul><li>Statements sent to the new address</li><li>A <em>new</em> card for the joint account</li></ul>
<p>Thank you for your help.</p>`;

const NOTES_HTML = `<h2>Decisions</h2>
<ol><li>The roof needs two new tiles, and the gutter is blocked.</li><li>We ask for three quotes before Friday.</li><li>The garden gate is painted in spring.</li></ol>`;

function buildTextSample(title: string, bodyHtml: string): Promise<Uint8Array> {
  return exportHtml(bodyHtml, { title, margin: 'wide' });
}

/** Ink blots on "deposit" and "first" in the lease's scan, which make the engine unsure of them. */
const INK_BLOTS_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="400" fill="#333">
<ellipse cx="512" cy="294" rx="13" ry="7" /><ellipse cx="396" cy="378" rx="10" ry="7" /></svg>`;

/** A two-page scan without a text layer. */
async function buildLeaseScan(): Promise<Uint8Array> {
  const transformImage = (image: Sharp) => image.removeAlpha().blur(0.6).linear(0.88, 16);
  const addInkBlots = (image: Sharp) =>
    transformImage(image).composite([{ input: Buffer.from(INK_BLOTS_SVG), left: 0, top: 0 }]);
  return scanPdf(
    await buildTextSample('Lease agreement', LEASE_HTML.repeat(4)),
    { transformImage: addInkBlots },
    { transformImage },
  );
}

/** Sample PDFs by file name, oldest first. */
export async function buildSampleDocuments(): Promise<Record<string, Uint8Array>> {
  return {
    'Tax return.pdf': await protectBytes(
      await buildTextSample('Tax return', LETTER_HTML),
      SAMPLE_PASSWORD,
    ),
    'Application form.pdf': buildApplicationForm(),
    'Meeting notes.pdf': await buildTextSample('Meeting notes', NOTES_HTML.repeat(12)),
    'Letter to the bank.pdf': await buildTextSample('Letter to the bank', LETTER_HTML),
    'Lease agreement.pdf': await buildLeaseScan(),
  };
}
