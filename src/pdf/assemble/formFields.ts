import { type PDFContext, PDFDict, type PDFObject, type PDFRef } from '@cantoo/pdf-lib';

import type { Task } from '../../core/task';
import { decodeBinaryText } from '../binaryText';
import {
  getArray,
  getBoolean,
  getDict,
  getName,
  getNumber,
  getValue,
  isString,
  toName,
} from '../objects';
import { appendToGroup } from '../groups';
import { createSharedArrayCheck } from '../sharedArrays';
import { runSteps } from '../steps';
import { renameClashingFields } from './fieldNames';
import { createBinaryString, findFreeSuffix, listDicts } from './keyedTrees';
import {
  indexTree,
  type PageLinkedTree,
  selectSubtree,
  type Subtree,
  type TreeNode,
} from './pageLinkedTree';
import type { PageIndexes, Part } from './sourceIndex';

const FONT_SELECTION = /\/([^\s/]+)(?=\s+[\d.+-]+\s+Tf)/g;

/** Follows /Parent as well as /Kids, since many files list a widget in only one direction. */
export function indexFields(
  catalog: PDFDict,
  widgetsByPage: PDFDict[][],
  pageIndexes: PageIndexes,
  task: Task,
): Promise<PageLinkedTree<PDFDict>> {
  const fields = new Set([
    ...listDicts(getDict(catalog, 'AcroForm'), 'Fields'),
    ...widgetsByPage.flat(),
  ]);
  const childrenByParent = new Map<PDFDict | undefined, PDFDict[]>();
  for (const field of fields) {
    const parent = getDict(field, 'Parent');
    const isParentField = parent && !pageIndexes.has(parent);
    appendToGroup(childrenByParent, isParentField ? parent : undefined, field);
    if (isParentField) fields.add(parent);
  }
  const checkArray = createSharedArrayCheck();
  return indexTree(
    {
      // The fields of a /Parent cycle are under no root.
      roots: [...(childrenByParent.get(undefined) ?? []), ...fields],
      listChildren(field) {
        checkArray(getArray(field, 'Kids'));
        return [...listDicts(field, 'Kids'), ...(childrenByParent.get(field) ?? [])];
      },
      findPageIndex: (field) =>
        pageIndexes.get(field) ??
        (getValue(field, 'Kids') ? undefined : pageIndexes.get(getDict(field, 'P'))),
    },
    task,
  );
}

function getForm({ source }: Part): PDFDict | undefined {
  return getDict(source.pdf.catalog, 'AcroForm');
}

function isSameFont(first: PDFDict, second: PDFDict): boolean {
  const baseFont = getName(first, 'BaseFont');
  const isSubset = baseFont?.includes('+');
  return !isSubset && baseFont === getName(second, 'BaseFont');
}

/** The fonts that fields are drawn with. A different font under a name in use gets a new name. */
class FormFonts {
  readonly dict: PDFDict;
  private readonly sourceFonts = new Map<string, PDFDict>();

  constructor(context: PDFContext) {
    this.dict = context.obj({});
  }

  /** Returns a function that updates the font name in a default appearance string of `part`. */
  add(part: Part): (appearance: PDFObject) => PDFObject {
    const fonts = getDict(getDict(getForm(part), 'DR'), 'Font');
    const suffixes = new Map<string, string>();
    for (const [key, value] of fonts?.entries() ?? []) {
      const font = fonts?.lookup(key);
      if (!(font instanceof PDFDict)) continue;
      const name = key.asString().slice(1);
      const suffix = findFreeSuffix((candidate) => {
        const existingFont = this.sourceFonts.get(name + candidate);
        return existingFont !== undefined && !isSameFont(font, existingFont);
      });
      suffixes.set(name, suffix);
      const copy = this.sourceFonts.has(name + suffix) ? undefined : part.copier.copy(value);
      if (!copy) continue;
      this.sourceFonts.set(name + suffix, font);
      this.dict.set(toName(name + suffix), copy);
    }
    return (appearance) => {
      if (!isString(appearance)) return appearance;
      const text = decodeBinaryText(appearance.asBytes());
      const renamed = text.replace(
        FONT_SELECTION,
        (token, name: string) => token + (suffixes.get(name) ?? ''),
      );
      return renamed === text ? appearance : createBinaryString(renamed);
    };
  }
}

/**
 * Some editors list copies of the pages' widgets in /Fields. No page shows such a copy, and it can
 * hold the value from a page that is left out.
 */
function selectFields(part: Part): Subtree<PDFDict> {
  const { fields } = part.source;
  if (!part.omitsPages || !part.includesDocumentData) return runSteps(selectSubtree(fields, part));
  const documentLeaves = fields.documentLeaves.filter(
    ({ value }) => getName(value, 'Subtype') !== 'Widget',
  );
  return runSteps(selectSubtree({ ...fields, documentLeaves }, part));
}

/** Schedules the fields of the selected pages and returns the top-level ones. */
function includeFields(context: PDFContext, part: Part, fonts: FormFonts, usedNames: Set<string>) {
  const { copier } = part;
  const { nodes, getChildren, getParent } = selectFields(part);
  if (nodes.length === 0) return [];
  const includeNode = (node: TreeNode<PDFDict>) => copier.include(node.value);

  for (const node of nodes) {
    const parent = getParent(node);
    const kids = getChildren(node).map(includeNode);
    copier.overrideEntries(node.value, {
      Parent: parent && includeNode(parent),
      Kids: kids.length > 0 ? context.obj(kids) : undefined,
    });
  }
  renameClashingFields(nodes, usedNames, copier);

  const renameFont = fonts.add(part);
  copier.rewriteEntries('DA', renameFont);
  // The joined form has one set of defaults, so each field takes its own form's along.
  const form = getForm(part);
  const roots = getChildren(undefined);
  for (const { value: field } of roots) {
    const appearance = getValue(field, 'DA') ?? getValue(form, 'DA');
    copier.overrideEntries(field, {
      DA: appearance && copier.copy(renameFont(appearance)),
      Q: copier.copy(getValue(field, 'Q') ?? getValue(form, 'Q')),
    });
  }
  return roots.map(includeNode);
}

function listCalculatedFields({ source, copier }: Part): PDFRef[] {
  const { calculationOrder } = source;
  return copier
    .listDicts()
    .filter((dict) => calculationOrder.has(dict))
    .sort((first, second) => calculationOrder.get(first)! - calculationOrder.get(second)!)
    .map((field) => copier.include(field));
}

/**
 * Joins the form fields of the selected pages. An XFA copy of the form is dropped, since it holds
 * every page and value. Undefined if there are no fields.
 */
export function copyForm(context: PDFContext, parts: readonly Part[]): PDFRef | undefined {
  const fonts = new FormFonts(context);
  const usedNames = new Set<string>();
  const fields = parts.flatMap((part) => includeFields(context, part, fonts, usedNames));
  if (fields.length === 0) return undefined;

  const forms = parts.map(getForm);
  const calculationOrder = parts.flatMap(listCalculatedFields);
  return context.register(
    context.obj({
      Fields: fields,
      DR: { Font: fonts.dict },
      DA: forms.map((form) => getValue(form, 'DA')).find(isString),
      CO: calculationOrder.length > 0 ? calculationOrder : undefined,
      NeedAppearances: forms.some((form) => getBoolean(form, 'NeedAppearances')) || undefined,
      SigFlags: forms.map((form) => getNumber(form, 'SigFlags')).find(Boolean),
    }),
  );
}
