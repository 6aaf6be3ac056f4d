import type { Ref } from 'react';
import type { TextInput } from 'react-native';

import type { LabeledField } from '../../pdf/forms/arrangeFields';
import type { FormField } from '../../pdf/forms/model';

export interface InputProps<Field extends FormField> {
  field: LabeledField<Field>;
  value: Field['value'];
  isActive: boolean;
  /** For the control's text input, if it has one. */
  textInputRef: Ref<TextInput>;
  error: string | undefined;
  onChange: (value: Field['value']) => void;
  onActivate: () => void;
  onNext: () => void;
}

export function getStatusHint({ isReadOnly, isRequired }: FormField): string | undefined {
  if (isReadOnly) return 'Read-only';
  return isRequired ? 'Required' : undefined;
}
