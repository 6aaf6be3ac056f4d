import { PDFDict, type PDFObject } from '@cantoo/pdf-lib';

import { AppError } from '../../core/errors';
import type { Task } from '../../core/task';
import { appendToGroup } from '../groups';
import { runStepsInTask, type Steps } from '../steps';

const MAX_NESTING_DEPTH = 256;
const MAX_SORTED_NODE_COUNT = 5000;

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
  /** The values that are dictionaries. */
  dicts: ReadonlySet<PDFDict>;
  nodesByPage: Map<number, TreeNode<Value>[]>;
  /** Leaves that belong to no page. */
  documentLeaves: TreeNode<Value>[];
}

interface TreeDefinition<Value> {
  roots: Iterable<Value>;
  listChildren(value: Value): Iterable<Value>;
  /** Called once for each node, in depth-first order. */
  findPageIndex(
    value: Value,
    parent: TreeNode<Value> | undefined,
    isLeaf: boolean,
  ): number | undefined;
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

function* buildTree<Value extends PDFObject>({
  roots,
  listChildren,
  findPageIndex,
}: TreeDefinition<Value>): Steps<PageLinkedTree<Value>> {
  const nodes: TreeNode<Value>[] = [];
  const nodesByPage = new Map<number, TreeNode<Value>[]>();
  const visited = new Set<PDFDict>();
  const stack: { value: Value; parent?: TreeNode<Value> }[] = [];
  for (const value of roots) {
    stack.push({ value });
    yield;
  }
  stack.reverse();

  for (let entry = stack.pop(); entry; entry = stack.pop()) {
    const { value, parent } = entry;
    if (value instanceof PDFDict) {
      if (visited.has(value)) continue;
      visited.add(value);
    }
    const depth = parent ? parent.depth + 1 : 0;
    assertNestingDepth(depth);
    const children: Value[] = [];
    for (const child of listChildren(value)) {
      children.push(child);
      yield;
    }
    const pageIndex = findPageIndex(value, parent, children.length === 0);
    const node = { value, parent, depth, order: nodes.length, childCount: 0, pageIndex };
    nodes.push(node);
    if (parent) parent.childCount += 1;
    if (pageIndex !== undefined) appendToGroup(nodesByPage, pageIndex, node);
    for (const child of children.reverse()) stack.push({ value: child, parent: node });
    yield;
  }
  const documentLeaves = nodes.filter((node) => node.pageIndex === undefined && !node.childCount);
  return { nodes, dicts: visited, nodesByPage, documentLeaves };
}

/** A dictionary that is reached twice, as in a cycle, keeps its first position. */
export function indexTree<Value extends PDFObject>(
  definition: TreeDefinition<Value>,
  task: Task,
): Promise<PageLinkedTree<Value>> {
  return runStepsInTask(buildTree(definition), task);
}

/**
 * Returns the nodes of the selected pages with their ancestors. An ancestor that belongs to
 * another page is left out, and its children take its position.
 */
export function* selectSubtree<Value>(
  tree: PageLinkedTree<Value>,
  { pageIndexes, includesDocumentData }: PageSelection,
): Steps<Subtree<Value>> {
  const selected = new Set(includesDocumentData ? tree.documentLeaves : []);
  for (const pageIndex of pageIndexes) {
    for (const node of tree.nodesByPage.get(pageIndex) ?? []) selected.add(node);
    yield;
  }
  const getParent = (node: TreeNode<Value>) => {
    let { parent } = node;
    while (parent?.pageIndex !== undefined && !selected.has(parent)) parent = parent.parent;
    return parent;
  };
  // Iterating over a Set also visits the members that are added meanwhile.
  for (const node of selected) {
    const parent = getParent(node);
    if (parent) selected.add(parent);
    yield;
  }

  const nodes: TreeNode<Value>[] = [];
  const children = new Map<TreeNode<Value> | undefined, TreeNode<Value>[]>();
  // A sort cannot pause, so a large selection is put in order by a pass over the whole tree.
  const candidates =
    selected.size > MAX_SORTED_NODE_COUNT
      ? tree.nodes
      : [...selected].sort((first, second) => first.order - second.order);
  for (const node of candidates) {
    if (!selected.has(node)) continue;
    nodes.push(node);
    appendToGroup(children, getParent(node), node);
    yield;
  }
  return { nodes, getParent, getChildren: (node) => children.get(node) ?? [] };
}
