import { type PDFContext, type PDFDict, PDFNumber, type PDFRef } from '@cantoo/pdf-lib';

import type { Task } from '../../core/task';
import { getDict, getNumber } from '../objects';
import { runSteps } from '../steps';
import { type DestinationIndex, getLocalDestination } from './destinations';
import type { ObjectCopier } from './objectCopier';
import { indexTree, type PageLinkedTree, selectSubtree, type TreeNode } from './pageLinkedTree';
import type { Part } from './sourceIndex';

interface OutlineItem {
  dict: PDFDict;
  copier: ObjectCopier;
  children: OutlineItem[];
}

/** Stops at an item of `listedItems`, which is in a cycle or already has a parent. */
function listChildItems(parent: PDFDict | undefined, listedItems: Set<PDFDict>): PDFDict[] {
  const items: PDFDict[] = [];
  let item = getDict(parent, 'First');
  while (item && !listedItems.has(item)) {
    listedItems.add(item);
    items.push(item);
    item = getDict(item, 'Next');
  }
  return items;
}

export function indexOutline(
  catalog: PDFDict,
  destinations: DestinationIndex,
  task: Task,
): Promise<PageLinkedTree<PDFDict>> {
  const listedItems = new Set<PDFDict>();
  return indexTree<PDFDict>(
    {
      roots: listChildItems(getDict(catalog, 'Outlines'), listedItems),
      listChildren: (item) => listChildItems(item, listedItems),
      findPageIndex: (item) => destinations.resolve(getLocalDestination(item))?.pageIndex,
    },
    task,
  );
}

function selectItems(part: Part): OutlineItem[] {
  const { getChildren } = runSteps(selectSubtree(part.source.outline, part));
  const createItem = (node: TreeNode<PDFDict>): OutlineItem => ({
    dict: node.value,
    copier: part.copier,
    children: getChildren(node).map(createItem),
  });
  return getChildren(undefined).map(createItem);
}

/** Chains `items` under `parentRef`. `visibleCount` includes the descendants of open items. */
function linkItems(items: OutlineItem[], parentRef: PDFRef) {
  const refs = items.map(({ dict, copier }) => copier.include(dict));
  let visibleCount = items.length;
  for (const [index, { dict, copier, children }] of items.entries()) {
    const { First, Last, visibleCount: childCount } = linkItems(children, copier.include(dict));
    const isOpen = (getNumber(dict, 'Count') ?? 0) > 0;
    if (isOpen) visibleCount += childCount;
    copier.overrideEntries(dict, {
      Parent: parentRef,
      Prev: refs[index - 1],
      Next: refs[index + 1],
      First,
      Last,
      Count: First && PDFNumber.of(isOpen ? childCount : -childCount),
    });
  }
  return { First: refs[0], Last: refs[refs.length - 1], visibleCount };
}

/** Joins the outline items of the selected pages. Undefined if there are none. */
export function copyOutline(context: PDFContext, parts: readonly Part[]): PDFRef | undefined {
  const items = parts.flatMap(selectItems);
  if (items.length === 0) return undefined;
  const rootRef = context.nextRef();
  const { First, Last, visibleCount } = linkItems(items, rootRef);
  context.assign(rootRef, context.obj({ Type: 'Outlines', First, Last, Count: visibleCount }));
  return rootRef;
}
