import { PDFDict, PDFRef, type PDFName, type PDFObject } from '@cantoo/pdf-lib';

import { AppError } from '../../core/errors';
import type { Task } from '../../core/task';
import { getArray, getDict, getNumber, toName } from '../objects';
import type { PdfPage } from '../pdfFile';
import { createSharedArrayCheck } from '../sharedArrays';

const MAX_TREE_DEPTH = 256;
const INHERITED_KEYS = ['Resources', 'MediaBox', 'CropBox', 'Rotate'].map(toName);

type Attributes = [key: PDFName, value: PDFObject][];

interface PendingNode {
  value: PDFObject | undefined;
  inherited: Attributes;
  depth: number;
}

/** Returns the attributes that the kids of `node` inherit. */
function collectAttributes(node: PDFDict, inherited: Attributes): Attributes {
  const attributes = new Map(inherited);
  for (const key of INHERITED_KEYS) {
    const value = node.get(key);
    // As an indirect object, a dictionary is written once for all pages.
    if (value) attributes.set(key, value instanceof PDFDict ? node.context.register(value) : value);
  }
  return [...attributes];
}

function createPage(value: PDFObject | undefined, node: PDFDict, isRepeated: boolean): PdfPage {
  if (value instanceof PDFRef && !isRepeated) return { ref: value, dict: node };
  const dict = node.clone();
  return { ref: node.context.register(dict), dict };
}

/** Lists the pages in order, each with its inherited attributes and an object of its own. */
export async function readPageTree(
  trailer: PDFDict,
  maxPageCount: number,
  task: Task,
): Promise<PdfPage[]> {
  const catalog = getDict(trailer, 'Root');
  const pages: PdfPage[] = [];
  const visitedNodes = new Set<PDFDict>();
  const stack: PendingNode[] = [{ value: catalog?.get(toName('Pages')), inherited: [], depth: 0 }];
  const checkArray = createSharedArrayCheck();
  let hasMissingNode = false;

  for (let pending = stack.pop(); pending; pending = stack.pop()) {
    const { value, inherited, depth } = pending;
    const node = trailer.context.lookup(value);
    if (!(node instanceof PDFDict)) {
      hasMissingNode = true;
      continue;
    }
    const isRepeated = visitedNodes.has(node);
    visitedNodes.add(node);
    const kids = getArray(node, 'Kids')?.asArray();
    if (kids) {
      if (isRepeated) throw new AppError('damagedPdf', 'the page tree has a cycle');
      if (depth >= MAX_TREE_DEPTH) {
        throw new AppError('tooComplex', `the page tree is deeper than ${MAX_TREE_DEPTH}`);
      }
      checkArray(getArray(node, 'Kids'));
      const attributes = collectAttributes(node, inherited);
      for (const kid of kids.reverse()) {
        stack.push({ value: kid, inherited: attributes, depth: depth + 1 });
      }
    } else if (node.get(toName('Type')) !== toName('Pages')) {
      const page = createPage(value, node, isRepeated);
      page.dict.set(toName('Type'), toName('Page'));
      for (const [key, attribute] of inherited) {
        if (!page.dict.has(key)) page.dict.set(key, attribute);
      }
      if (pages.push(page) > maxPageCount) {
        throw new AppError('tooManyPages', `the file has more than ${maxPageCount} pages`);
      }
    }
    if (task.isCheckpointDue()) await task.checkpoint();
  }

  const declaredCount = getNumber(getDict(catalog, 'Pages'), 'Count');
  if (pages.length === 0 || (hasMissingNode && pages.length !== declaredCount)) {
    throw new AppError('damagedPdf', `found ${pages.length} of ${declaredCount} pages`);
  }
  return pages;
}
