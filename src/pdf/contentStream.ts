import { PDFContext, type PDFObject } from '@cantoo/pdf-lib';

import { AppError } from '../core/errors';
import { decodeBinaryText } from './binaryText';
import { ObjectParser, SPACE } from './objectParser';

export const SHOW_TEXT_OPERATORS = new Set(['Tj', 'TJ', "'", '"']);
/** The operand of `Tr` that neither fills nor strokes. */
export const INVISIBLE_TEXT_MODE = 3;

/** Far more than valid content has. A compressed stream of 1 kB can hold millions of either. */
const MAX_OPERAND_COUNT = 10_000;
const MAX_STATE_DEPTH = 100_000;

export interface ContentOperation {
  operator: string;
  operands: PDFObject[];
  /** The byte range of the operands and the operator. */
  start: number;
  end: number;
}

/** A null byte is white space, but a run of them is more likely image data. */
const TEXT_BYTE = String.raw`(?:[\t\n\r -~]|\0(?!\0))`;

/** Image data can contain "EI", so the bytes after it must also look like operators. */
const INLINE_IMAGE_END = new RegExp(
  String.raw`(?:${SPACE}|>)EI(?=$|${SPACE}(?:${TEXT_BYTE}{10}|${TEXT_BYTE}*$))`,
  'g',
);

/** Returns the position after the inline image whose BI operator ends at `position`. */
export function skipInlineImage(text: string, position: number): number {
  INLINE_IMAGE_END.lastIndex = position;
  return INLINE_IMAGE_END.test(text) ? INLINE_IMAGE_END.lastIndex : text.length;
}

/** Lists the operations of decoded content. An inline image is one BI operation. */
export function* parseContentStream(bytes: Uint8Array): Generator<ContentOperation> {
  const parser = new ObjectParser(PDFContext.create());
  parser.setText(decodeBinaryText(bytes));
  let operands: PDFObject[] = [];
  let start = 0;
  let stateDepth = 0;
  for (let token = parser.readToken(); token !== ''; token = parser.readToken()) {
    if (operands.length === 0) start = parser.position - token.length;
    const operand = parser.parseObject(token);
    if (operand) {
      if (operands.push(operand) <= MAX_OPERAND_COUNT) continue;
      throw new AppError('tooComplex', `operand count exceeds ${MAX_OPERAND_COUNT}`);
    }
    if (token === 'Q') stateDepth = Math.max(stateDepth - 1, 0);
    if (token === 'q' && ++stateDepth > MAX_STATE_DEPTH) {
      throw new AppError('tooComplex', `stateDepth exceeds ${MAX_STATE_DEPTH}`);
    }
    if (token === 'BI') parser.position = skipInlineImage(parser.text, parser.position);
    yield { operator: token, operands, start, end: parser.position };
    operands = [];
  }
}
