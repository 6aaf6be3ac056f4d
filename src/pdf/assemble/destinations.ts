import { PDFArray, PDFDict, PDFName, PDFNumber, type PDFObject } from '@cantoo/pdf-lib';

import type { Task } from '../../core/task';
import { decodeBinaryText } from '../binaryText';
import { appendToGroup } from '../groups';
import { getArray, getDict, getName, getValue, isString } from '../objects';
import type { PdfFile } from '../pdfFile';
import { readNameTree } from './keyedTrees';

export interface Destination {
  pageIndex: number;
  /** An explicit destination: a reference to the page, then the view of it. */
  array: PDFArray;
}

export interface DestinationIndex {
  /**
   * Resolves a name or an explicit destination. Undefined if it leads to no page. A page number,
   * which some producers write in place of a reference, is replaced by the reference.
   */
  resolve(value: PDFObject | undefined): Destination | undefined;
  namedByPage: Map<number, [name: string, array: PDFArray][]>;
}

export function isGoToAction(dict: PDFDict | undefined): boolean {
  return getName(dict, 'S') === 'GoTo';
}

/** Returns the destination within the file of a link annotation or an outline item. */
export function getLocalDestination(dict: PDFDict): PDFObject | undefined {
  const action = getDict(dict, 'A');
  return getValue(dict, 'Dest') ?? (isGoToAction(action) ? getValue(action, 'D') : undefined);
}

export async function indexDestinations(
  pdf: PdfFile,
  pageIndexes: ReadonlyMap<PDFObject | undefined, number>,
  task: Task,
): Promise<DestinationIndex> {
  const { catalog, context } = pdf;
  const pages = pdf.getPages();

  function resolveExplicit(value: PDFObject | undefined): Destination | undefined {
    const array = value instanceof PDFDict ? getArray(value, 'D') : value;
    if (!(array instanceof PDFArray)) return undefined;
    const target = array.lookup(0);
    const numberedPage = target instanceof PDFNumber && pages[target.asNumber()];
    if (numberedPage) array.set(0, numberedPage.ref);
    const pageIndex = pageIndexes.get(array.lookup(0));
    return pageIndex === undefined ? undefined : { pageIndex, array };
  }

  const values = new Map([
    ...(getDict(catalog, 'Dests')?.entries() ?? []).map(
      ([name, value]) => [name.decodeText(), value] as const,
    ),
    ...readNameTree(getDict(getDict(catalog, 'Names'), 'Dests')),
  ]);
  const destinationsByName = new Map<string, Destination>();
  const namedByPage: DestinationIndex['namedByPage'] = new Map();
  for (const [name, value] of values) {
    const destination = resolveExplicit(context.lookup(value));
    if (!destination) continue;
    destinationsByName.set(name, destination);
    appendToGroup(namedByPage, destination.pageIndex, [name, destination.array]);
    if (task.isCheckpointDue()) await task.checkpoint();
  }

  return {
    namedByPage,
    resolve(value) {
      if (value instanceof PDFName) return destinationsByName.get(value.decodeText());
      if (isString(value)) return destinationsByName.get(decodeBinaryText(value.asBytes()));
      return resolveExplicit(value);
    },
  };
}
