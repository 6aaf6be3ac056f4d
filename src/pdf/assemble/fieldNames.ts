import { PDFArray, type PDFDict, PDFHexString, type PDFObject, PDFStream } from '@cantoo/pdf-lib';

import { decodeBinaryText } from '../binaryText';
import { decodeStream } from '../filters/decodeStream';
import { getName, getText, isString } from '../objects';
import { createBinaryString, findFreeSuffix } from './keyedTrees';
import { getOwnerDict, type ObjectCopier } from './objectCopier';
import type { TreeNode } from './pageLinkedTree';

/** The calls of Acrobat's form API that take field names. */
const FIELD_LOOKUP_CALL = /\b(?:getField|AFSimple_Calculate)\s*\([^)]*\)/g;
const STRING_LITERAL = /(["'])(.*?)\1/g;
/** AFSimple_Calculate also takes its field names as one comma-separated string. */
const LISTED_NAME = /[^,\s][^,]*/g;

function getFirstSegment(fieldName: string): string {
  return fieldName.split('.', 1)[0] ?? '';
}

function hasNamedAncestor({ parent }: TreeNode<PDFDict>): boolean {
  return parent !== undefined && (!!getText(parent.value, 'T') || hasNamedAncestor(parent));
}

function readScript(value: PDFObject): string {
  if (isString(value)) return value.decodeText();
  if (!(value instanceof PDFStream)) return '';
  return createBinaryString(decodeBinaryText(decodeStream(value))).decodeText();
}

/** Keeps scripts and the Reset, Submit and Hide actions pointing at their own fields. */
function rewriteNameReferences(copier: ObjectCopier, renameField: (name: string) => string): void {
  const renameTargets = (value: PDFObject): PDFObject => {
    if (isString(value)) return PDFHexString.fromText(renameField(value.decodeText()));
    if (!(value instanceof PDFArray)) return value;
    const renamed = value.clone();
    value.asArray().forEach((item, index) => renamed.set(index, renameTargets(item)));
    return renamed;
  };
  copier.rewriteEntries('Fields', renameTargets);
  copier.rewriteEntries('T', (value, owner) =>
    getName(getOwnerDict(owner), 'S') === 'Hide' ? renameTargets(value) : value,
  );
  copier.rewriteEntries('JS', (value) => {
    const script = readScript(value);
    const rewritten = script.replace(FIELD_LOOKUP_CALL, (call) =>
      call.replace(
        STRING_LITERAL,
        (_, quote: string, names: string) =>
          quote + names.replace(LISTED_NAME, renameField) + quote,
      ),
    );
    return rewritten === script ? value : PDFHexString.fromText(rewritten);
  });
}

/**
 * Fields with one name share one value. This gives a suffix to each top-level name of `nodes` that
 * is in `usedNames`, and adds the resulting names to `usedNames`.
 */
export function renameClashingFields(
  nodes: readonly TreeNode<PDFDict>[],
  usedNames: Set<string>,
  copier: ObjectCopier,
): void {
  const topLevelFields = nodes.flatMap((node) => {
    const name = hasNamedAncestor(node) ? undefined : getText(node.value, 'T');
    return name ? [{ dict: node.value, name }] : [];
  });
  const ownNames = new Set(topLevelFields.map(({ name }) => getFirstSegment(name)));
  const clashingNames = [...ownNames].filter((name) => usedNames.has(name));
  for (const name of ownNames) usedNames.add(name);
  if (clashingNames.length === 0) return;

  const newNames = new Map<string, string>();
  for (const name of clashingNames) {
    const newName = name + findFreeSuffix((suffix) => usedNames.has(name + suffix));
    usedNames.add(newName);
    newNames.set(name, newName);
  }
  const renameField = (name: string) => {
    const segment = getFirstSegment(name);
    return (newNames.get(segment) ?? segment) + name.slice(segment.length);
  };
  for (const { dict, name } of topLevelFields) {
    copier.overrideEntries(dict, { T: PDFHexString.fromText(renameField(name)) });
  }
  rewriteNameReferences(copier, renameField);
}
