import { type PDFDict, PDFNumber, type PDFObject } from '@cantoo/pdf-lib';

import { normalizeRotation, type Rotation, type Size } from '../../core/geometry';
import { parseContentStream } from '../contentStream';
import { getBytes, getDict, getName, getNumber, getNumbers } from '../objects';
import { getInherited, type Widget } from './widgets';

/** One gray, three RGB or four CMYK components, from 0 to 1. */
export type DeviceColor = readonly number[];

export interface Border {
  width: number;
  /** S (solid), D (dashed), B (bevelled), I (inset) or U (underline). */
  style: string;
  dashPattern: number[];
  color?: DeviceColor;
}

export interface WidgetStyle {
  /** As the text is read, so after `rotation`. */
  size: Size;
  /** Counterclockwise, relative to the unrotated page. */
  rotation: Rotation;
  /** 0 means that the text is sized to fit. */
  fontSize: number;
  textColor: DeviceColor;
  /** The share of a line's unused width that precedes it: 0 left, 0.5 centred, 1 right. */
  alignment: number;
  backgroundColor?: DeviceColor;
  border: Border;
}

const BLACK = [0];
const FILL_COLOR_OPERATORS = ['g', 'rg', 'k'];

function validateColor(components: number[] | undefined): DeviceColor | undefined {
  return components && [1, 3, 4].includes(components.length) ? components : undefined;
}

function convertToNumber(operand: PDFObject | undefined): number {
  return operand instanceof PDFNumber ? operand.asNumber() : 0;
}

function parseDefaultAppearance(bytes: Uint8Array | undefined) {
  let fontSize = 0;
  let textColor: DeviceColor = BLACK;
  for (const { operator, operands } of bytes ? parseContentStream(bytes) : []) {
    if (operator === 'Tf') fontSize = Math.abs(convertToNumber(operands[1]));
    if (FILL_COLOR_OPERATORS.includes(operator)) {
      textColor = validateColor(operands.map(convertToNumber)) ?? BLACK;
    }
  }
  return { fontSize, textColor };
}

function readBorder(widgetDict: PDFDict): Border {
  const borderStyle = getDict(widgetDict, 'BS');
  const color = validateColor(getNumbers(getDict(widgetDict, 'MK'), 'BC'));
  const width = getNumber(borderStyle, 'W') ?? getNumbers(widgetDict, 'Border')?.[2] ?? 1;
  return {
    width: color ? Math.max(width, 0) : 0,
    style: getName(borderStyle, 'S') ?? 'S',
    dashPattern: getNumbers(borderStyle, 'D') ?? [3],
    color,
  };
}

export function readBackgroundColor(widgetDict: PDFDict): DeviceColor | undefined {
  return validateColor(getNumbers(getDict(widgetDict, 'MK'), 'BG'));
}

export function readWidgetStyle(widget: Widget, acroForm: PDFDict): WidgetStyle {
  const rotation = normalizeRotation(getNumber(getDict(widget.dict, 'MK'), 'R') ?? 0);
  const { width, height } = widget.bounds;
  const quadding = getInherited(widget, 'Q', getNumber) ?? getNumber(acroForm, 'Q');
  return {
    ...parseDefaultAppearance(getInherited(widget, 'DA', getBytes) ?? getBytes(acroForm, 'DA')),
    size: rotation % 180 === 0 ? { width, height } : { width: height, height: width },
    rotation,
    alignment: quadding === 1 || quadding === 2 ? quadding / 2 : 0,
    backgroundColor: readBackgroundColor(widget.dict),
    border: readBorder(widget.dict),
  };
}
