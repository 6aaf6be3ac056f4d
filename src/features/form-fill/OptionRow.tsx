import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';

interface OptionRowProps {
  role: 'checkbox' | 'radio';
  label: string;
  isChecked: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function OptionRow({ label, isChecked, ...props }: OptionRowProps) {
  const styles = useStyles();
  const isRadio = props.role === 'radio';
  const mark = isRadio ? (
    <View style={styles.dot} />
  ) : (
    <Icon icon={Check} color="onPrimary" size={16} />
  );
  return (
    <Pressable {...props} aria-checked={isChecked} accessibilityLabel={label} style={styles.row}>
      <View style={[styles.box, isRadio && styles.circle, isChecked && styles.checked]}>
        {isChecked && mark}
      </View>
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget + 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.borderStrong,
    borderRadius: 7,
  },
  circle: { borderRadius: radii.pill },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.onPrimary },
  label: { flex: 1 },
}));
