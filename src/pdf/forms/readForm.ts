import {
  PDFArray,
  PDFHexString,
  PDFName,
  type PDFObject,
  PDFStream,
  PDFString,
} from '@cantoo/pdf-lib';

import type { Task } from '../../core/task';
import { decodeStream } from '../filters/decodeStream';
import { getDict, getItems, getName, getNumber, getText, getValue } from '../objects';
import type { PdfFile } from '../pdfFile';
import { getCurrentState, getOnState, OFF_STATE } from './buttonStates';
import type { CheckboxField, ChoiceField, ChoiceOption, Form, FormField, TextField } from './model';
import {
  collectFields,
  FieldFlag,
  type FieldWidgets,
  getInherited,
  hasFieldFlag,
  type Widget,
} from './widgets';

/** A value can be a string or a stream, and some writers use a name. */
function decodeText(object: PDFObject | undefined): string {
  if (object instanceof PDFStream) {
    return PDFHexString.fromBytes(decodeStream(object)).decodeText();
  }
  const isText =
    object instanceof PDFString || object instanceof PDFHexString || object instanceof PDFName;
  return isText ? object.decodeText() : '';
}

function readCommonProperties(fieldName: string, widget: Widget) {
  return {
    fieldName,
    tooltip: getText(widget.fieldDict, 'TU') ?? getText(widget.dict, 'TU') ?? '',
    isReadOnly: hasFieldFlag(widget, FieldFlag.readOnly),
    isRequired: hasFieldFlag(widget, FieldFlag.required),
    location: widget.location,
  };
}

function readTextField(fieldName: string, [widget]: FieldWidgets): TextField {
  const maxLength = Math.floor(getInherited(widget, 'MaxLen', getNumber) ?? 0);
  const isPassword = hasFieldFlag(widget, FieldFlag.password);
  const isMultiline = hasFieldFlag(widget, FieldFlag.multiline) && !isPassword;
  const formatScript = getText(getDict(getDict(widget.fieldDict, 'AA'), 'F'), 'JS') ?? '';
  return {
    ...readCommonProperties(fieldName, widget),
    type: 'text',
    value: decodeText(getInherited(widget, 'V', getValue)).replace(/\r\n?/g, '\n'),
    isMultiline,
    isPassword,
    isComb: hasFieldFlag(widget, FieldFlag.comb) && maxLength > 0 && !isMultiline,
    isNumeric: /AF(Number|Percent)_Format/.test(formatScript),
    maxLength: maxLength > 0 ? maxLength : undefined,
    datePattern: /AFDate_FormatEx\(\s*["']([^"']+)/.exec(formatScript)?.[1],
  };
}

/** An /Opt item is one string, or a pair of the export value and the displayed text. */
function readOption(item: PDFObject): ChoiceOption {
  const [exportValue, label] = item instanceof PDFArray ? [item.lookup(0), item.lookup(1)] : [item];
  return { exportValue: decodeText(exportValue), label: decodeText(label ?? exportValue) };
}

function readChoiceField(fieldName: string, [widget]: FieldWidgets): ChoiceField {
  const options = getInherited(widget, 'Opt', getItems).map(readOption);
  const isDropdown = hasFieldFlag(widget, FieldFlag.combo);
  // Some writers store the displayed text in place of the export value.
  const findExportValue = (text: string) =>
    options.some(({ exportValue }) => exportValue === text)
      ? text
      : (options.find(({ label }) => label === text)?.exportValue ?? text);
  return {
    ...readCommonProperties(fieldName, widget),
    type: 'choice',
    control: isDropdown ? 'dropdown' : 'list',
    value: getInherited(widget, 'V', getItems).map(decodeText).filter(Boolean).map(findExportValue),
    options,
    isEditable: isDropdown && hasFieldFlag(widget, FieldFlag.edit),
    isMultiSelect: !isDropdown && hasFieldFlag(widget, FieldFlag.multiSelect),
  };
}

function readRadioOptions(widgets: FieldWidgets): ChoiceOption[] {
  const labels = getInherited(widgets[0], 'Opt', getItems).map(decodeText);
  const siblings = getItems(widgets[0].fieldDict, 'Kids');
  const options = new Map<string, ChoiceOption>();
  widgets.forEach((widget, index) => {
    const exportValue = getOnState(widget, index).decodeText();
    if (!widget.isVisible || options.has(exportValue)) return;
    const label = labels[siblings.indexOf(widget.dict)] || exportValue;
    options.set(exportValue, { exportValue, label, location: widget.location });
  });
  return [...options.values()];
}

function readButtonField(fieldName: string, widgets: FieldWidgets): CheckboxField | ChoiceField {
  const commonProperties = readCommonProperties(fieldName, widgets[0]);
  const state = getCurrentState(widgets);
  const options = readRadioOptions(widgets);
  // Checkboxes of one field with different on-states exclude each other, like radio buttons.
  if (options.length <= 1) {
    return { ...commonProperties, type: 'checkbox', value: state !== OFF_STATE };
  }
  return {
    ...commonProperties,
    type: 'choice',
    control: 'radio',
    value: state === OFF_STATE ? [] : [state.decodeText()],
    options,
    isEditable: false,
    isMultiSelect: false,
  };
}

/** Returns undefined for push buttons and digital signature fields, which take no typed value. */
export function readField(fieldName: string, widgets: FieldWidgets): FormField | undefined {
  switch (getInherited(widgets[0], 'FT', getName)) {
    case 'Tx':
      return readTextField(fieldName, widgets);
    case 'Ch':
      return readChoiceField(fieldName, widgets);
    case 'Btn':
      if (hasFieldFlag(widgets[0], FieldFlag.pushButton)) return undefined;
      return readButtonField(fieldName, widgets);
    default:
      return undefined;
  }
}

function hasPossibleValues(field: FormField): boolean {
  return field.type !== 'choice' || field.isEditable || field.options.length > 0;
}

/** Reads the visible fields that take a value, in page order. */
export async function readForm(pdf: PdfFile, task: Task): Promise<Form> {
  const fields = [...(await collectFields(pdf, task))]
    .filter(([, [widget]]) => widget.isVisible)
    .flatMap(([fieldName, widgets]) => readField(fieldName, widgets) ?? [])
    .filter(hasPossibleValues)
    .sort((first, second) => first.location.pageIndex - second.location.pageIndex);
  const acroForm = getDict(pdf.catalog, 'AcroForm');
  return {
    fields,
    hasCalculations: getItems(acroForm, 'CO').length > 0,
    isXfaOnly: fields.length === 0 && getValue(acroForm, 'XFA') !== undefined,
  };
}
