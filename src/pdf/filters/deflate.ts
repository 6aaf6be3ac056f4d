import type { PDFContext, PDFRawStream } from '@cantoo/pdf-lib';
import { zlibSync } from 'fflate';

import { encodeBinaryText } from '../binaryText';
import type { Entries } from '../objects';

/** PDF syntax is mostly digits, on which the default level takes several times as long. */
export const SYNTAX_DEFLATE_OPTIONS = { level: 1 } as const;

/** Returns a compressed stream of operators or objects. A string is binary text. */
export function createSyntaxStream(
  context: PDFContext,
  syntax: string | Uint8Array,
  entries?: Entries,
): PDFRawStream {
  const data = zlibSync(encodeBinaryText(syntax), SYNTAX_DEFLATE_OPTIONS);
  return context.stream(data, { ...entries, Filter: 'FlateDecode' });
}
