import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (value: string) => void;
  /** Shown in place of the clear button. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ trailing, style, ...props }: SearchFieldProps) {
  const styles = useStyles();
  const clearButton = props.value !== '' && (
    <IconButton
      icon={X}
      variant="muted"
      accessibilityLabel="Clear search"
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <View style={[styles.frame, style]}>
      <Icon icon={Search} color="textSecondary" size={20} />
      <TextInput
        role="searchbox"
        accessibilityLabel={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...props}
        style={styles.input}
      />
      {trailing ?? clearButton}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control + 2,
    backgroundColor: colors.surface,
  },
  input: { flex: 1 },
}));
