import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { createThemedStyles, floatingShadow, radii, spacing } from '../../../theme';

interface ExtendButtonProps {
  /** The next tap on a word extends the selection to it. */
  isExtending: boolean;
  onChange: (isExtending: boolean) => void;
}

/** The alternative to dragging across words. It floats over the bottom of the pages. */
export function ExtendButton({ isExtending, onChange }: ExtendButtonProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Button
        label={isExtending ? 'Tap the last word' : 'Extend'}
        accessibilityLabel={isExtending ? 'Tap the last word, or cancel' : 'Extend'}
        icon={isExtending ? undefined : MoveHorizontal}
        trailingIcon={isExtending ? X : undefined}
        variant={isExtending ? 'primary' : 'plain'}
        size="small"
        onPress={() => onChange(!isExtending)}
        style={[styles.button, !isExtending && styles.idleButton]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  button: { ...floatingShadow, paddingHorizontal: spacing.lg, borderRadius: radii.pill },
  idleButton: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
}));
