import { type PDFDict, PDFName, PDFNumber, PDFStream } from '@cantoo/pdf-lib';

import { AppError } from '../../core/errors';
import { decodeBinaryText, encodeBinaryText } from '../binaryText';
import {
  type ContentOperation,
  INVISIBLE_TEXT_MODE,
  parseContentStream,
  SHOW_TEXT_OPERATORS,
} from '../contentStream';
import { decodeStream } from '../filters/decodeStream';
import { getDict, getName, setEntries } from '../objects';
import { detachDict, readPageContent } from '../pageContent';
import type { PdfPage } from '../pdfFile';
import { narrowResources } from './narrowResources';
import { getLayerInfo } from './textLayer';

const MAX_FORM_VISIT_COUNT = 1000;
/** More than one operation for each character of a newspaper page. */
const MAX_REMOVED_COUNT = 100_000;
/** After these, the text position no longer depends on the width of earlier text. */
const POSITION_OPERATORS = ['BT', 'ET', 'Td', 'TD', 'Tm', 'T*', "'", '"'];

interface Traversal {
  /** The forms being visited, which a damaged file can draw from within themselves. */
  activeForms: Set<PDFStream>;
  visitCount: number;
}

/** Returns the side effects of a text-showing operation, without its text. */
function getReplacement({ operator, operands }: ContentOperation): string {
  if (operator === '"') return ` ${operands[0]} Tw ${operands[1]} Tc T* `;
  return operator === "'" ? ' T* ' : ' ';
}

function removeOperations(content: Uint8Array, operations: ContentOperation[]): Uint8Array {
  const text = decodeBinaryText(content);
  const parts = operations.map(
    (operation, index) =>
      text.slice(operations[index - 1]?.end ?? 0, operation.start) + getReplacement(operation),
  );
  return encodeBinaryText(parts.join('') + text.slice(operations.at(-1)?.end ?? 0));
}

/** Replaces the form `name` of `owner` by a cleaned copy, since other pages may share it. */
function cleanForm(owner: PDFDict, name: PDFName, mode: number, traversal: Traversal): boolean {
  const form = getDict(getDict(owner, 'Resources'), 'XObject')?.lookup(name);
  if (!(form instanceof PDFStream) || getName(form.dict, 'Subtype') !== 'Form') return false;
  if (getLayerInfo(form) || traversal.activeForms.has(form)) return false;
  if (++traversal.visitCount > MAX_FORM_VISIT_COUNT) {
    throw new AppError('tooComplex', `the page draws over ${MAX_FORM_VISIT_COUNT} forms`);
  }
  const dict = form.dict.clone();
  setEntries(dict, { Resources: getDict(dict, 'Resources') ?? getDict(owner, 'Resources') });
  traversal.activeForms.add(form);
  const content = cleanContent(decodeStream(form), dict, mode, traversal);
  traversal.activeForms.delete(form);
  if (!content) return false;

  const copy = owner.context.flateStream(content);
  setEntries(dict, { Filter: undefined, DecodeParms: undefined });
  for (const [key, value] of dict.entries()) copy.dict.set(key, value);
  detachDict(detachDict(owner, 'Resources'), 'XObject').set(name, owner.context.register(copy));
  return true;
}

/** Returns null if neither `content` nor a form that it draws has invisible text. */
function cleanContent(
  content: Uint8Array,
  owner: PDFDict,
  initialMode: number,
  traversal: Traversal,
): Uint8Array | null {
  const removable: ContentOperation[] = [];
  /** Invisible text that must stay if visible text continues from its end. */
  let pending: ContentOperation[] = [];
  const visitedNames = new Set<PDFName>();
  const savedModes: number[] = [];
  let mode = initialMode;
  let hasCleanedForm = false;
  for (const operation of parseContentStream(content)) {
    const { operator } = operation;
    const [operand] = operation.operands;
    if (removable.length + pending.length > MAX_REMOVED_COUNT) {
      throw new AppError('tooComplex', `invisible operation count exceeds ${MAX_REMOVED_COUNT}`);
    }
    if (POSITION_OPERATORS.includes(operator)) removable.push(...pending.splice(0));
    if (SHOW_TEXT_OPERATORS.has(operator)) {
      if (mode === INVISIBLE_TEXT_MODE) pending.push(operation);
      else pending = [];
    } else if (operator === 'q') savedModes.push(mode);
    else if (operator === 'Q') mode = savedModes.pop() ?? mode;
    else if (operator === 'Tr' && operand instanceof PDFNumber) mode = operand.asNumber();
    else if (operator === 'Do' && operand instanceof PDFName && !visitedNames.has(operand)) {
      visitedNames.add(operand);
      hasCleanedForm = cleanForm(owner, operand, mode, traversal) || hasCleanedForm;
    }
  }
  removable.push(...pending);
  return removable.length > 0 || hasCleanedForm ? removeOperations(content, removable) : null;
}

/** Removes the invisible text that other tools wrote, without changing how the page looks. */
export function removeInvisibleText(page: PdfPage): void {
  narrowResources(page);
  const { context } = page.dict;
  const traversal = { activeForms: new Set<PDFStream>(), visitCount: 0 };
  const content = cleanContent(readPageContent(page), page.dict, 0, traversal);
  if (content) setEntries(page.dict, { Contents: context.register(context.flateStream(content)) });
}
