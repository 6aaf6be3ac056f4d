import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../theme';
import { FieldLabel } from './FieldLabel';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const note = error || hint;

  // VoiceOver and TalkBack do not announce a view with the role `alert`.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);
  return (
    <View style={styles.field}>
      {!isLabelHidden && <FieldLabel>{label}</FieldLabel>}
      <View
        style={[
          styles.frame,
          props.editable === false && styles.readOnlyFrame,
          isFocused && styles.focusedFrame,
          Boolean(error) && styles.invalidFrame,
        ]}
      >
        <TextInput
          accessibilityLabel={label}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multilineInput, style]}
        />
        {trailing}
      </View>
      {note ? (
        <Text
          variant="metadata"
          color={error ? 'dangerText' : 'textSecondary'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 3,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.control + 2,
    backgroundColor: colors.surface,
  },
  readOnlyFrame: { backgroundColor: colors.surfaceMuted },
  focusedFrame: { borderColor: colors.primary },
  invalidFrame: { borderColor: colors.danger },
  input: { flex: 1, paddingHorizontal: 10 },
  multilineInput: { minHeight: 96, paddingVertical: spacing.sm, textAlignVertical: 'top' },
}));
