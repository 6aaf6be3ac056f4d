import { buildRawPdf, formatRawStream } from './fixtures';

export const CONFIDENTIAL_STRINGS = {
  pageText: 'Salary review',
  title: 'Merger plan',
  fieldValue: 'GB29 NWBK 6016',
  note: 'Call (the) lawyer',
  metadata: 'Project Heron',
};

/** One page with a string in each kind of location that encryption has to cover. */
export function buildConfidentialPdf(): Uint8Array {
  const { pageText, title, fieldValue, note, metadata } = CONFIDENTIAL_STRINGS;
  return buildRawPdf(
    [
      '<< /Type /Catalog /Pages 2 0 R /AcroForm << /Fields [5 0 R] >> /Metadata 8 0 R >>',
      '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
      '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 300 300] /Contents 4 0 R /Annots [5 0 R 6 0 R] ' +
        '/Resources << /Font << /F1 << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >> >> >>',
      formatRawStream(`BT /F1 14 Tf 20 200 Td (${pageText}) Tj ET`),
      `<< /Subtype /Widget /FT /Tx /T (account) /V (${fieldValue}) /F 2 /Rect [0 0 90 20] /P 3 0 R >>`,
      `<< /Subtype /Text /Contents (${note}) /Rect [0 50 20 70] >>`,
      `<< /Title (${title}) >>`,
      formatRawStream(`<title>${metadata}</title>`, '/Type /Metadata /Subtype /XML'),
    ],
    '/Info 7 0 R',
  );
}

/** The arguments after the two passwords of qpdf's `--encrypt`. */
export const QPDF_ENCRYPTIONS = {
  'RC4-40': ['40'],
  'RC4-128': ['128', '--use-aes=n'],
  'RC4-128 in a crypt filter': ['128', '--use-aes=n', '--force-V4'],
  'AES-128': ['128', '--use-aes=y'],
  'AES-128 with plaintext metadata': ['128', '--use-aes=y', '--cleartext-metadata'],
  'AES-256 revision 5': ['256', '--force-R5'],
  'AES-256 revision 6': ['256'],
  'AES-256 with plaintext metadata': ['256', '--cleartext-metadata'],
};
