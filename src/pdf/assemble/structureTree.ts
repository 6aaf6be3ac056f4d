import { type PDFContext, PDFDict, PDFNumber, type PDFObject, type PDFRef } from '@cantoo/pdf-lib';

import type { Task } from '../../core/task';
import { decodeBinaryText } from '../binaryText';
import { getArray, getBytes, getDict, getValue } from '../objects';
import { createSharedArrayCheck } from '../sharedArrays';
import type { Steps } from '../steps';
import { createNameTree, readNumberTree } from './keyedTrees';
import {
  indexTree,
  type PageLinkedTree,
  selectSubtree,
  type Subtree,
  type TreeNode,
} from './pageLinkedTree';
import type { PageIndexes, Part } from './sourceIndex';

/** The tags of an accessible PDF. Its leaves are marked content, annotations and empty elements. */
export interface StructureIndex {
  root: PDFDict | undefined;
  tree: PageLinkedTree<PDFObject>;
  parentTree: Map<number, PDFObject>;
}

type StructureNode = TreeNode<PDFObject>;

/** Entries that describe all of an element's content, including any on a removed page. */
const OMITTED_TEXT = { ActualText: undefined, Alt: undefined, E: undefined, T: undefined };

function isElement(value: PDFObject): value is PDFDict {
  return value instanceof PDFDict && getValue(value, 'S') !== undefined;
}

/** Loads the kids one at a time, because each can be in another object stream. */
function* loadKids(parent: PDFDict): Generator<PDFObject> {
  for (const item of getArray(parent, 'K')?.asArray() ?? [getValue(parent, 'K')]) {
    const kid = parent.context.lookup(item);
    if (kid instanceof PDFDict || kid instanceof PDFNumber) yield kid;
  }
}

export async function indexStructure(
  catalog: PDFDict,
  pageIndexes: PageIndexes,
  task: Task,
): Promise<StructureIndex> {
  const findDeclaredPage = (value: PDFObject, parent?: StructureNode): number | undefined => {
    const ownPageIndex =
      value instanceof PDFDict
        ? (pageIndexes.get(getDict(value, 'Obj')) ?? pageIndexes.get(getDict(value, 'Pg')))
        : undefined;
    return ownPageIndex ?? (parent && findDeclaredPage(parent.value, parent.parent));
  };
  // A leaf that names no page, such as an empty table cell, is on the page of the leaf before it.
  let leafPageIndex = 0;
  const root = getDict(catalog, 'StructTreeRoot');
  const checkArray = createSharedArrayCheck();
  const tree = await indexTree<PDFObject>(
    {
      roots: root ? loadKids(root) : [],
      listChildren(value) {
        if (!(value instanceof PDFDict)) return [];
        checkArray(getArray(value, 'K'));
        return loadKids(value);
      },
      findPageIndex(value, parent, isLeaf) {
        if (!isLeaf) return undefined;
        leafPageIndex = findDeclaredPage(value, parent) ?? leafPageIndex;
        return leafPageIndex;
      },
    },
    task,
  );
  return { root, tree, parentTree: readNumberTree(getDict(root, 'ParentTree')) };
}

function* findIncompleteNodes({
  nodes,
  getChildren,
}: Subtree<PDFObject>): Steps<Set<StructureNode>> {
  const incompleteNodes = new Set<StructureNode>();
  for (const node of nodes) {
    if (node.childCount === 0) continue;
    if (getChildren(node).length < node.childCount) incompleteNodes.add(node);
    yield;
  }
  for (const { parent } of incompleteNodes) if (parent) incompleteNodes.add(parent);
  return incompleteNodes;
}

/** Schedules the elements of the selected pages and returns them, with the new root's kids. */
function* includeElements(context: PDFContext, part: Part, rootRef: PDFRef) {
  const { copier, source } = part;
  const subtree = yield* selectSubtree(source.structure.tree, part);
  const incompleteNodes = yield* findIncompleteNodes(subtree);
  const copyKid = ({ value }: StructureNode) => {
    if (!(value instanceof PDFDict)) return [value];
    const annotation = getDict(value, 'Obj');
    return annotation && !copier.findRef(annotation) ? [] : [copier.include(value)];
  };

  const elements: PDFDict[] = [];
  for (const node of subtree.nodes) {
    if (!isElement(node.value)) continue;
    const parent = node.parent?.value;
    elements.push(node.value);
    copier.overrideEntries(node.value, {
      P: parent instanceof PDFDict ? copier.include(parent) : rootRef,
      K: context.obj(subtree.getChildren(node).flatMap(copyKid)),
      ...(incompleteNodes.has(node) && OMITTED_TEXT),
    });
    yield;
  }
  return { elements, rootKids: subtree.getChildren(undefined).flatMap(copyKid) };
}

/** Joins the `key` dictionaries of the structure roots. The first definition of a name is kept. */
function joinRootDicts(context: PDFContext, parts: readonly Part[], key: string): PDFDict {
  const joined = context.obj({});
  for (const { source, copier } of parts) {
    for (const [name, value] of getDict(source.structure.root, key)?.entries() ?? []) {
      const copy = joined.has(name) ? undefined : copier.copy(value);
      if (copy) joined.set(name, copy);
    }
  }
  return joined;
}

/**
 * Joins the tags of the selected pages. The parent tree is filled as the pages and annotations are
 * copied, each with a new key. Undefined if no source is tagged.
 */
export function* copyStructure(
  context: PDFContext,
  parts: readonly Part[],
): Steps<PDFRef | undefined> {
  const rootRef = context.nextRef();
  const parentTreeItems = context.obj([]);
  const kids: PDFObject[] = [];
  const idEntries: [string, PDFRef][] = [];

  for (const part of parts) {
    const { copier, source } = part;
    const renumberKey = (key: PDFObject) => {
      const parents = key instanceof PDFNumber && source.structure.parentTree.get(key.asNumber());
      const copy = parents && copier.copy(parents);
      if (!copy) return undefined;
      const newKey = PDFNumber.of(parentTreeItems.size() / 2);
      parentTreeItems.push(newKey);
      parentTreeItems.push(copy);
      return newKey;
    };
    copier.rewriteEntries('StructParent', renumberKey);
    copier.rewriteEntries('StructParents', renumberKey);

    const { elements, rootKids } = yield* includeElements(context, part, rootRef);
    for (const kid of rootKids) kids.push(kid);
    for (const element of elements) {
      const id = getBytes(element, 'ID');
      if (id) idEntries.push([decodeBinaryText(id), copier.include(element)]);
      yield;
    }
  }
  if (kids.length === 0) return undefined;

  const root = context.obj({
    Type: 'StructTreeRoot',
    K: kids,
    ParentTree: context.register(context.obj({ Nums: parentTreeItems })),
    IDTree: createNameTree(context, idEntries),
    RoleMap: joinRootDicts(context, parts, 'RoleMap'),
    ClassMap: joinRootDicts(context, parts, 'ClassMap'),
  });
  context.assign(rootRef, root);
  return rootRef;
}
