import { PDFDict, type PDFObject } from '@cantoo/pdf-lib';

import { getBoundingRect, type Rect } from '../../core/geometry';
import { isOverlapping } from '../../core/overlap';
import type { Task } from '../../core/task';
import { assertNestingDepth } from '../assemble/pageLinkedTree';
import { getDict, getItems, getName, getNumber, getNumbers, getText, getValue } from '../objects';
import { getPageTransform } from '../pageTransform';
import type { PdfFile } from '../pdfFile';
import type { FieldLocation } from './model';

/** Bits of a field's /Ff. */
export const FieldFlag = {
  readOnly: 1 << 0,
  required: 1 << 1,
  multiline: 1 << 12,
  password: 1 << 13,
  radio: 1 << 15,
  pushButton: 1 << 16,
  combo: 1 << 17,
  edit: 1 << 18,
  multiSelect: 1 << 21,
  comb: 1 << 24,
} as const;

/** The Hidden and NoView bits of an annotation's /F. */
const INVISIBLE_FLAGS = (1 << 1) | (1 << 5);

/** One appearance of a field on a page. */
export interface Widget {
  dict: PDFDict;
  /** `dict` and its ancestors, nearest first. */
  lineage: PDFDict[];
  /** The dictionary that holds the field's name and value, which can be `dict` itself. */
  fieldDict: PDFDict;
  /** User space, from the bottom left corner. */
  bounds: Rect;
  location: FieldLocation;
  isVisible: boolean;
}

/** The widgets that share a fully qualified name, and so a value. Visible widgets come first. */
export type FieldWidgets = readonly [Widget, ...Widget[]];

/** Reads `key` from the nearest dictionary that has it, with a getter such as `getNumber`. */
export function getInherited<Value>(
  { lineage }: Widget,
  key: string,
  getEntry: (dict: PDFDict | undefined, key: string) => Value,
): Value {
  const owner = lineage.find((dict) => getValue(dict, key) !== undefined);
  return getEntry(owner, key);
}

export function hasFieldFlag(widget: Widget, flag: number): boolean {
  return ((getInherited(widget, 'Ff', getNumber) ?? 0) & flag) !== 0;
}

function getLineage(widgetDict: PDFDict): PDFDict[] {
  const lineage = new Set<PDFDict>();
  let dict: PDFDict | undefined = widgetDict;
  while (dict && !lineage.has(dict)) {
    assertNestingDepth(lineage.size);
    lineage.add(dict);
    dict = getDict(dict, 'Parent');
  }
  return [...lineage];
}

function isWidgetDict(annotation: PDFObject): annotation is PDFDict {
  return annotation instanceof PDFDict && getName(annotation, 'Subtype') === 'Widget';
}

function readWidget(pdf: PdfFile, pageIndex: number, dict: PDFDict): Widget {
  const { size, toDisplayed } = getPageTransform(pdf.getPage(pageIndex));
  const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = getNumbers(dict, 'Rect') ?? [];
  const corners = [
    { x: x1, y: y1 },
    { x: x2, y: y2 },
  ];
  const rect = getBoundingRect(corners.map(toDisplayed));
  const isOnPage = isOverlapping(rect, { x: 0, y: 0, ...size });
  const lineage = getLineage(dict);
  return {
    dict,
    lineage,
    fieldDict: lineage.find((ancestor) => getText(ancestor, 'T') !== undefined) ?? dict,
    bounds: getBoundingRect(corners),
    location: { pageIndex, rect },
    isVisible: isOnPage && ((getNumber(dict, 'F') ?? 0) & INVISIBLE_FLAGS) === 0,
  };
}

export function readPageWidgets(pdf: PdfFile, pageIndex: number): Widget[] {
  const annotations = getItems(pdf.getPage(pageIndex).dict, 'Annots');
  return annotations.filter(isWidgetDict).map((dict) => readWidget(pdf, pageIndex, dict));
}

function getQualifiedName({ lineage }: Widget): string {
  return lineage
    .flatMap((dict) => getText(dict, 'T') ?? [])
    .reverse()
    .join('.');
}

/**
 * Finds the fields by `fieldName`. It starts from the pages, as readers do when they draw a form,
 * so a field that /AcroForm omits is included and one that is on no page is not.
 */
export async function collectFields(pdf: PdfFile, task: Task): Promise<Map<string, FieldWidgets>> {
  const fields = new Map<string, [Widget, ...Widget[]]>();
  const getType = (widget: Widget) => getInherited(widget, 'FT', getName);
  for (const pageIndex of pdf.getPages().keys()) {
    if (task.isCheckpointDue()) await task.checkpoint();
    for (const widget of readPageWidgets(pdf, pageIndex)) {
      const name = getQualifiedName(widget) || `Field ${fields.size + 1}`;
      // Fields of different types cannot share a value, even if a file gives them one name.
      const hasOtherType = getType(fields.get(name)?.[0] ?? widget) !== getType(widget);
      const fieldName = hasOtherType ? `${name} (${getType(widget)})` : name;
      const widgets = fields.get(fieldName);
      if (!widgets) fields.set(fieldName, [widget]);
      else if (widget.isVisible && !widgets[0].isVisible) widgets.unshift(widget);
      else widgets.push(widget);
    }
  }
  return fields;
}
