import { PDFHexString, type PDFObject } from '@cantoo/pdf-lib';

import { setEntries } from '../objects';
import { getOnState, OFF_STATE } from './buttonStates';
import type { CheckboxField, ChoiceField, FieldValue, FormField, TextField } from './model';
import type { FieldWidgets } from './widgets';

// What a field already holds stays acceptable, even if it breaks the field's own rules.

function acceptsText(field: TextField, value: string): boolean {
  return value.length <= Math.max(field.maxLength ?? Infinity, field.value.length);
}

function acceptsChoice(field: ChoiceField, value: readonly string[]): boolean {
  if (value.length > 1 && !field.isMultiSelect) return false;
  const knownValues = [...field.value, ...field.options.map(({ exportValue }) => exportValue)];
  return field.isEditable || value.every((item) => knownValues.includes(item));
}

/** Returns `field` with `value`, or throws if the field does not accept it. */
export function assignValue(field: FormField, value: FieldValue): FormField {
  const { fieldName } = field;
  if (field.isReadOnly) throw new RangeError(`field "${fieldName}" is read-only`);
  if (field.type === 'checkbox' && typeof value === 'boolean') return { ...field, value };
  if (field.type === 'text' && typeof value === 'string') {
    if (acceptsText(field, value)) return { ...field, value };
    throw new RangeError(`value of field "${fieldName}" exceeds maxLength ${field.maxLength}`);
  }
  if (field.type === 'choice' && typeof value === 'object') {
    if (acceptsChoice(field, value)) return { ...field, value };
    throw new RangeError(`value of field "${fieldName}" does not match its options`);
  }
  throw new TypeError(`field "${fieldName}" of type ${field.type} cannot hold a ${typeof value}`);
}

function setFieldEntries(widgets: FieldWidgets, entries: Record<string, PDFObject | undefined>) {
  for (const { dict, fieldDict } of widgets) {
    // A value on the widget would hide the field's, and readers prefer rich text to /V.
    setEntries(dict, { V: undefined, RV: undefined });
    setEntries(fieldDict, { RV: undefined, ...entries });
  }
}

function storeButtonState(widgets: FieldWidgets, { value }: CheckboxField | ChoiceField): void {
  const onStates = widgets.map(getOnState);
  const state =
    onStates.find((onState) =>
      typeof value === 'boolean' ? value : value.includes(onState.decodeText()),
    ) ?? OFF_STATE;
  setFieldEntries(widgets, { V: state });
  widgets.forEach(({ dict }, index) =>
    setEntries(dict, { AS: onStates[index] === state ? state : OFF_STATE }),
  );
}

function storeChoice(widgets: FieldWidgets, { options, value }: ChoiceField): void {
  const { context } = widgets[0].dict;
  const indexes = value
    .map((item) => options.findIndex(({ exportValue }) => exportValue === item))
    .filter((index) => index >= 0)
    .sort((first, second) => first - second);
  const strings = value.map((item) => PDFHexString.fromText(item));
  setFieldEntries(widgets, {
    V: strings.length > 1 ? context.obj(strings) : (strings[0] ?? PDFHexString.of('')),
    I: indexes.length > 0 ? context.obj(indexes) : undefined,
  });
}

/** Writes the value of `field` to its dictionaries. */
export function storeValue(widgets: FieldWidgets, field: FormField): void {
  if (field.type === 'text') {
    // Acrobat ends lines with a carriage return, and every reader accepts that.
    setFieldEntries(widgets, { V: PDFHexString.fromText(field.value.replace(/\r?\n/g, '\r')) });
  } else if (field.type === 'checkbox' || field.control === 'radio') {
    storeButtonState(widgets, field);
  } else {
    storeChoice(widgets, field);
  }
}
