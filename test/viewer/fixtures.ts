import { buildContentPdf, buildRawPdf } from '../pdf/fixtures';

const LEASE_LINES = [
  'The tenant agrees to pay a deposit of 1,200 before moving in.',
  'The deposit is held for the length of the tenancy and returned',
  'within fourteen days of its end.',
  '',
  'Rent is due on the first day of each month. Repairs to the roof,',
  'heating and plumbing are carried out by the owner at no cost to',
  'the tenant.',
  '',
  'Either party may end this agreement with two months of writ-',
  'ten notice, sent to the Café Royal or to the address given above.',
];

function formatLeasePage(heading: string): string {
  const body = LEASE_LINES.map((line) => `(${line}) Tj T*`).join('\n');
  return `BT /F1 28 Tf 60 750 Td (${heading}) Tj /F1 16 Tf 26 TL 0 -52 Td\n${body}\nET`;
}

/** Each page has its own heading, the same paragraphs, and "deposit" twice. */
export function buildLeasePdf(pageCount: number, pageEntries = ''): Uint8Array {
  const headings = Array.from({ length: pageCount }, (_, pageIndex) =>
    pageIndex === 0 ? 'Lease agreement' : `Schedule ${pageIndex}`,
  );
  return buildContentPdf(headings.map(formatLeasePage), pageEntries);
}

/** Two pages of the lease and a signed field. The signature has the structure of one, and no hash. */
export function buildSignedLeasePdf(): Uint8Array {
  const content = formatLeasePage('Lease agreement');
  const page =
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R ' +
    '/Resources << /Font << /F1 3 0 R >> >> >>';
  return buildRawPdf([
    '<< /Type /Catalog /Pages 2 0 R /AcroForm << /Fields [7 0 R] /SigFlags 3 >> >>',
    '<< /Type /Pages /Kids [5 0 R 6 0 R] /Count 2 >>',
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    page,
    page,
    '<< /FT /Sig /T (Owner) /V << /ByteRange [0 1 2 3] /Contents <00> >> >>',
  ]);
}
