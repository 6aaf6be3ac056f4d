import type { Rect } from '../../core/geometry';

export interface FieldLocation {
  pageIndex: number;
  /** Displayed coordinates. */
  rect: Rect;
}

interface FieldBase {
  /** The fully qualified name, which is unique in a form. */
  fieldName: string;
  tooltip: string;
  isReadOnly: boolean;
  isRequired: boolean;
  /** Of the field's first visible widget. */
  location: FieldLocation;
}

export interface TextField extends FieldBase {
  type: 'text';
  value: string;
  isMultiline: boolean;
  isPassword: boolean;
  /** One character per printed cell; `maxLength` is the cell count. */
  isComb: boolean;
  isNumeric: boolean;
  maxLength?: number;
  /** Such as "dd/mm/yyyy". */
  datePattern?: string;
}

export interface CheckboxField extends FieldBase {
  type: 'checkbox';
  value: boolean;
}

export interface ChoiceOption {
  /** Stored in the file. */
  exportValue: string;
  /** Shown to the user. */
  label: string;
  /** Only radio buttons have their own location. */
  location?: FieldLocation;
}

export interface ChoiceField extends FieldBase {
  type: 'choice';
  control: 'radio' | 'dropdown' | 'list';
  /** The selected export values, or the text typed into an editable dropdown. */
  value: readonly string[];
  options: ChoiceOption[];
  isEditable: boolean;
  isMultiSelect: boolean;
}

export type FormField = TextField | CheckboxField | ChoiceField;

export type FieldValue = FormField['value'];

/** Values by `fieldName`. */
export type FormValues = ReadonlyMap<string, FieldValue>;

export interface Form {
  fields: FormField[];
  /** True if scripts compute some values. The app runs no script from a document. */
  hasCalculations: boolean;
  /** True if the fields exist only as XFA data, which has no widgets on the pages. */
  isXfaOnly: boolean;
}

/** Returns the displayed text of each item of `value`. */
export function getChoiceLabels({ options }: ChoiceField, value: readonly string[]): string[] {
  return value.map(
    (item) => options.find(({ exportValue }) => exportValue === item)?.label ?? item,
  );
}
