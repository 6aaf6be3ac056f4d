import { buildContentPdf } from '../pdf/fixtures';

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
