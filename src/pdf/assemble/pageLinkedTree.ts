import { PDFDict, type PDFObject } from '@cantoo/pdf-lib';

import { AppError } from '../../core/errors';
import type { Task } from '../../core/task';

export const MAX_NESTING_DEPTH = 256;

export interface TreeNode<Value> {
  value: Value;
  parent: TreeNode<Value> | undefined;
  depth: number;
  /** Position in a depth-first traversal. */
  order: number;
  childCount: number;
  pageIndex: number | undefined;
}

/**
 * An outline, field or structure tree, indexed by page so that the nodes of one page are found
 * without visiting the others.
 */
export interface PageLinkedTree<Value> {
  nodes: TreeNode<Value>[];
  nodesByPage: Map<number, TreeNode<Value>[]>;
  /** Leaves that belong to no page. */
  documentLeaves: TreeNode<Value>[];
}

interface TreeDefinition<Value> {
  roots: Value[];
  listChildren(value: Value): Value[];
  /** Called once for each node, in depth-first order. */
  findPageIndex(value: Value, parent: TreeNode<Value> | undefined): number | undefined;
}

export interface PageSelection {
  pageIndexes: readonly number[];
  /** Whether to keep what belongs to no page: attachments, hidden fields, web bookmarks. */
  includesDocumentData: boolean;
}

export interface Subtree<Value> {
  /** In depth-first order. */
  nodes: TreeNode<Value>[];
  /** Returns the roots for `undefined`. */
  getChildren(node: TreeNode<Value> | undefined): TreeNode<Value>[];
  getParent(node: TreeNode<Value>): TreeNode<Value> | undefined;
}

export function assertNestingDepth(depth: number): void {
  if (depth > MAX_NESTING_DEPTH) {
    throw new AppError('tooComplex', `depth exceeds MAX_NESTING_DEPTH ${MAX_NESTING_DEPTH}`);
  }
}

export function appendToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** A dictionary that is reached twice, as in a cycle, keeps its first position. */
export async function indexTree<Value extends PDFObject>(
  { roots, listChildren, findPageIndex }: TreeDefinition<Value>,
  task: Task,
): Promise<PageLinkedTree<Value>> {
  const nodes: TreeNode<Value>[] = [];
  const nodesByPage = new Map<number, TreeNode<Value>[]>();
  const visited = new Set<PDFDict>();
  const stack: { value: Value; parent?: TreeNode<Value> }[] = roots.map((value) => ({ value }));
  stack.reverse();

  for (let entry = stack.pop(); entry; entry = stack.pop()) {
    const { value, parent } = entry;
    if (value instanceof PDFDict) {
      if (visited.has(value)) continue;
      visited.add(value);
    }
    const depth = parent ? parent.depth + 1 : 0;
    assertNestingDepth(depth);
    const pageIndex = findPageIndex(value, parent);
    const node = { value, parent, depth, order: nodes.length, childCount: 0, pageIndex };
    nodes.push(node);
    if (parent) parent.childCount += 1;
    if (pageIndex !== undefined) appendToGroup(nodesByPage, pageIndex, node);
    for (const child of listChildren(value).reverse()) stack.push({ value: child, parent: node });
    if (task.isCheckpointDue()) await task.checkpoint();
  }
  const documentLeaves = nodes.filter((node) => node.pageIndex === undefined && !node.childCount);
  return { nodes, nodesByPage, documentLeaves };
}

/**
 * Returns the nodes of the selected pages with their ancestors. An ancestor that belongs to
 * another page is left out, and its children take its position.
 */
export function selectSubtree<Value>(
  tree: PageLinkedTree<Value>,
  { pageIndexes, includesDocumentData }: PageSelection,
): Subtree<Value> {
  const selected = new Set([
    ...pageIndexes.flatMap((pageIndex) => tree.nodesByPage.get(pageIndex) ?? []),
    ...(includesDocumentData ? tree.documentLeaves : []),
  ]);
  const getParent = (node: TreeNode<Value>) => {
    let { parent } = node;
    while (parent?.pageIndex !== undefined && !selected.has(parent)) parent = parent.parent;
    return parent;
  };
  // Iterating over a Set also visits the members that are added meanwhile.
  for (const node of selected) {
    const parent = getParent(node);
    if (parent) selected.add(parent);
  }

  const nodes = [...selected].sort((first, second) => first.order - second.order);
  const children = new Map<TreeNode<Value> | undefined, TreeNode<Value>[]>();
  for (const node of nodes) appendToGroup(children, getParent(node), node);
  return { nodes, getParent, getChildren: (node) => children.get(node) ?? [] };
}
