import type { Rect } from '../../core/geometry';
import { formatOperand, formatOperands } from '../numberFormat';
import type { Border, DeviceColor, WidgetStyle } from './widgetStyle';

// Content stream fragments in an appearance's space: the origin is at the bottom left.

const FILL_OPERATOR_BY_COMPONENT_COUNT: Record<number, string> = { 1: 'g', 3: 'rg', 4: 'k' };

/** The light and dark edges of the two three-dimensional border styles. */
const BEVEL_COLORS: Record<string, [DeviceColor, DeviceColor] | undefined> = {
  B: [[1], [0.5]],
  I: [[0.5], [0.75]],
};

/** Sets both the fill color and the stroke color. */
export function formatColor(color: DeviceColor): string {
  const fill = `${formatOperands(color)} ${FILL_OPERATOR_BY_COMPONENT_COUNT[color.length]}`;
  return `${fill} ${fill.toUpperCase()}`;
}

export function formatRect({ x, y, width, height }: Rect): string {
  return `${formatOperands([x, y, width, height])} re`;
}

function formatPolyline(points: [x: number, y: number][]): string {
  return points.map((point, index) => `${formatOperands(point)} ${index ? 'l' : 'm'}`).join(' ');
}

function getInsetRect({ size }: WidgetStyle, inset: number): Rect {
  return { x: inset, y: inset, width: size.width - 2 * inset, height: size.height - 2 * inset };
}

function getBorderThickness({ width, style }: Border): number {
  return BEVEL_COLORS[style] ? 2 * width : width;
}

/** Returns the area inside the border. */
export function getContentRect(style: WidgetStyle): Rect {
  const rect = getInsetRect(style, getBorderThickness(style.border));
  return rect.width > 0 && rect.height > 0 ? rect : getInsetRect(style, 0);
}

function drawBevel(style: WidgetStyle, [topColor, bottomColor]: [DeviceColor, DeviceColor]) {
  const { x, y, width, height } = getInsetRect(style, 1.5 * style.border.width);
  const drawCorner = (color: DeviceColor, corner: [number, number]) =>
    `${formatColor(color)} ${formatPolyline([[x, y], corner, [x + width, y + height]])} S`;
  return `${drawCorner(topColor, [x, y + height])}\n${drawCorner(bottomColor, [x + width, y])}`;
}

function drawBorder(style: WidgetStyle, cellCount: number): string[] {
  const { size, border } = style;
  if (!border.color || border.width === 0) return [];
  const edge = getInsetRect(style, border.width / 2);
  const dashPattern = border.style === 'D' ? formatOperands(border.dashPattern) : '';
  const operations = [
    `${formatColor(border.color)} ${formatOperand(border.width)} w [${dashPattern}] 0 d`,
  ];
  if (border.style === 'U') {
    return [
      ...operations,
      `0 ${formatOperand(edge.y)} m ${formatOperands([size.width, edge.y])} l S`,
    ];
  }
  operations.push(`${formatRect(edge)} S`);
  // Dividers closer together than their own width would fill the whole field.
  if (size.width / cellCount > 2 * border.width) {
    for (let index = 1; index < cellCount; index++) {
      const x = (index * size.width) / cellCount;
      operations.push(`${formatOperand(x)} 0 m ${formatOperands([x, size.height])} l S`);
    }
  }
  const bevelColors = BEVEL_COLORS[border.style];
  return bevelColors ? [...operations, drawBevel(style, bevelColors)] : operations;
}

/** Draws the background and the border, with dividers between the cells of a comb field. */
export function drawFrame(style: WidgetStyle, cellCount = 1): string {
  const { backgroundColor } = style;
  const background = backgroundColor
    ? [`${formatColor(backgroundColor)} ${formatRect(getInsetRect(style, 0))} f`]
    : [];
  return ['q', ...background, ...drawBorder(style, cellCount), 'Q'].join('\n');
}

/** Paths in a unit square. The dot is a line of no length with round caps. */
const BUTTON_MARKS = {
  tick: '0.13 w 0.22 0.5 m 0.42 0.28 l 0.78 0.74 l S',
  dot: '0.5 w 0.5 0.5 m 0.501 0.5 l S',
};

export function drawButtonMark(style: WidgetStyle, mark: keyof typeof BUTTON_MARKS): string {
  const { width, height } = style.size;
  const side = Math.min(width, height);
  const matrix = formatOperands([side, 0, 0, side, (width - side) / 2, (height - side) / 2]);
  return `q ${matrix} cm ${formatColor(style.textColor)} 1 J 1 j ${BUTTON_MARKS[mark]} Q`;
}
