import { PDFName } from '@cantoo/pdf-lib';

import { getDict, getValue, toName } from '../objects';
import { FieldFlag, type FieldWidgets, getInherited, hasFieldFlag, type Widget } from './widgets';

export const OFF_STATE = toName('Off');

/** Returns the /AS value that turns the widget on. A file may choose any name but /Off. */
export function getOnState(widget: Widget, widgetIndex: number): PDFName {
  const appearances = getDict(widget.dict, 'AP');
  const states = [
    ...(getDict(appearances, 'N')?.keys() ?? []),
    ...(getDict(appearances, 'D')?.keys() ?? []),
    getValue(widget.dict, 'AS'),
  ];
  const onState = states.find((state) => state instanceof PDFName && state !== OFF_STATE);
  if (onState instanceof PDFName) return onState;
  return toName(hasFieldFlag(widget, FieldFlag.radio) ? String(widgetIndex) : 'Yes');
}

/** Returns the on-state that /V names, else the one that a widget shows, else /Off. */
export function getCurrentState(widgets: FieldWidgets): PDFName {
  const onStates = widgets.map(getOnState);
  const value = getInherited(widgets[0], 'V', getValue);
  if (value === OFF_STATE) return OFF_STATE;
  return (
    onStates.find((state) => state === value) ??
    onStates.find((state, index) => state === getValue(widgets[index]?.dict, 'AS')) ??
    OFF_STATE
  );
}
