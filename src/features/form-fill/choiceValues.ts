import type { ChoiceField, ChoiceOption } from '../../pdf/forms/model';

/** Choosing a selected option clears it, since a form has no other way to take an answer back. */
export function toggleOption(
  field: ChoiceField,
  value: readonly string[],
  { exportValue }: ChoiceOption,
): readonly string[] {
  if (value.includes(exportValue)) return value.filter((item) => item !== exportValue);
  return field.isMultiSelect ? [...value, exportValue] : [exportValue];
}

/** Typed text that equals an option's label selects that option. */
export function parseTypedChoice({ options }: ChoiceField, text: string): readonly string[] {
  if (text === '') return [];
  return [options.find(({ label }) => label === text)?.exportValue ?? text];
}
