import { Platform, StyleSheet } from 'react-native';

import { PasswordField } from '../../components/PasswordField';
import { TextField } from '../../components/TextField';
import { formatNumber } from '../../core/format';
import type { TextField as TextFormField } from '../../pdf/forms/model';
import { getStatusHint, type InputProps } from './inputProps';

/** Both keyboards have a minus sign, a decimal separator and a return key. */
const NUMERIC_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** Some editors give every field a limit that nobody could reach. */
const MAX_COUNTED_LENGTH = 5000;

function getHint(field: TextFormField, value: string): string {
  const { maxLength = Infinity, isPassword, isReadOnly } = field;
  const hints = [
    getStatusHint(field),
    maxLength <= MAX_COUNTED_LENGTH &&
      !isReadOnly &&
      `${value.length} of ${formatNumber(maxLength)} characters`,
    isPassword && !isReadOnly && 'Shown as dots, but stored in the PDF as typed',
  ];
  return hints.filter(Boolean).join(' · ');
}

export function TextFieldInput({
  field,
  value,
  textInputRef,
  ...props
}: InputProps<TextFormField>) {
  const Input = field.isPassword ? PasswordField : TextField;
  return (
    <Input
      ref={textInputRef}
      label={field.label}
      hint={getHint(field, value)}
      error={props.error}
      value={value}
      placeholder={field.datePattern?.toUpperCase()}
      editable={!field.isReadOnly}
      maxLength={field.maxLength}
      multiline={field.isMultiline}
      keyboardType={field.isNumeric ? NUMERIC_KEYBOARD : 'default'}
      // Single lines hold names and reference numbers, which autocorrection would change.
      autoCorrect={field.isMultiline}
      returnKeyType={field.isMultiline ? 'default' : 'next'}
      submitBehavior={field.isMultiline ? 'newline' : 'submit'}
      onChangeText={props.onChange}
      onFocus={props.onActivate}
      onSubmitEditing={props.onNext}
      style={[field.isComb && styles.comb, field.isMultiline && styles.multiline]}
    />
  );
}

const styles = StyleSheet.create({
  comb: { letterSpacing: 4, fontVariant: ['tabular-nums'] },
  // Longer text scrolls inside the input, so that the caret stays above the keyboard.
  multiline: { maxHeight: 120 },
});
