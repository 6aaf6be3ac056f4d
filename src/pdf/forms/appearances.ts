import { type PDFDict, PDFName, type PDFRef, PDFStream } from '@cantoo/pdf-lib';

import { hasErrorCode } from '../../core/errors';
import type { Rotation } from '../../core/geometry';
import { parseContentStream } from '../contentStream';
import { decodeStream } from '../filters/decodeStream';
import { createFormEntries } from '../formXObject';
import { getDict, getOrCreateDict, setEntries } from '../objects';
import { getOnState, OFF_STATE } from './buttonStates';
import { drawValue, type TextTools } from './drawValue';
import type { ChoiceField, TextField } from './model';
import { drawButtonMark, drawFrame } from './widgetGraphics';
import { FieldFlag, hasFieldFlag, type Widget } from './widgets';
import { readWidgetStyle, type WidgetStyle } from './widgetStyle';

/** Readers move the rotated box onto the widget's /Rect, so no translation is needed. */
const ROTATION_MATRICES: Record<Rotation, number[]> = {
  0: [1, 0, 0, 1, 0, 0],
  90: [0, 1, -1, 0, 0, 0],
  180: [-1, 0, 0, -1, 0, 0],
  270: [0, -1, 1, 0, 0, 0],
};

function createAppearance(
  { dict: { context } }: Widget,
  { size, rotation }: WidgetStyle,
  content: string,
  fonts?: PDFRef,
): PDFRef {
  return context.register(
    context.stream(content, {
      ...createFormEntries({ x: 0, y: 0, ...size }),
      Matrix: ROTATION_MATRICES[rotation],
      Resources: fonts ? { Font: fonts } : {},
    }),
  );
}

/** Replaces the appearance of a text or choice widget. /DA stays, so other readers can edit. */
export function setValueAppearance(
  widget: Widget,
  field: TextField | ChoiceField,
  acroForm: PDFDict,
  tools: TextTools,
): void {
  const style = readWidgetStyle(widget, acroForm);
  const cellCount = field.type === 'text' && field.isComb ? field.maxLength : 1;
  const content = `${drawFrame(style, cellCount)}\n${drawValue(field, style, tools)}`;
  const appearance = createAppearance(widget, style, content, tools.painter.fontResources);
  setEntries(widget.dict, { AP: { N: appearance }, AS: undefined });
}

/** Some producers draw the tick in a font that the file does not define, so readers show nothing. */
function isDrawable(appearance: PDFStream, acroForm: PDFDict): boolean {
  const resources = [getDict(appearance.dict, 'Resources'), getDict(acroForm, 'DR')];
  const hasFont = (name: PDFName) => resources.some((dict) => getDict(dict, 'Font')?.has(name));
  try {
    return [...parseContentStream(decodeStream(appearance))].every(
      ({ operator, operands: [name] }) =>
        operator !== 'Tf' || (name instanceof PDFName && hasFont(name)),
    );
  } catch (error) {
    if (hasErrorCode(error, 'damagedPdf')) return false;
    throw error;
  }
}

/** Draws whichever states of a checkbox or radio button have no drawable appearance. */
export function addButtonAppearances(widget: Widget, widgetIndex: number, acroForm: PDFDict): void {
  const style = readWidgetStyle(widget, acroForm);
  const frame = drawFrame(style);
  const mark = drawButtonMark(style, hasFieldFlag(widget, FieldFlag.radio) ? 'dot' : 'tick');
  const contents = new Map([
    [getOnState(widget, widgetIndex), `${frame}\n${mark}`],
    [OFF_STATE, frame],
  ]);
  const states = getOrCreateDict(getOrCreateDict(widget.dict, 'AP'), 'N');
  for (const [state, content] of contents) {
    const appearance = states.lookup(state);
    if (appearance instanceof PDFStream && isDrawable(appearance, acroForm)) continue;
    states.set(state, createAppearance(widget, style, content));
  }
}
