import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import { Keyboard, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Toolbar } from '../../components/Toolbar';
import { formatNumber } from '../../core/format';
import { spacing } from '../../theme';
import type { FormStore } from './formStore';

/** Previous and Next. The bar sits on top of the keyboard while that is open. */
export function FieldStepper({ store, fieldCount }: { store: FormStore; fieldCount: number }) {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const activeIndex = useStore(store, (state) => state.activeIndex);
  const previousIndex = useStore(store, (state) => state.findAdjacentIndex(-1));
  const nextIndex = useStore(store, (state) => state.findAdjacentIndex(1));
  const { focusField } = store.getState();
  return (
    <Toolbar style={styles.bar}>
      <Text variant="metadata" color="textSecondary" style={styles.position}>
        Field {formatNumber(activeIndex + 1)} of {formatNumber(fieldCount)}
      </Text>
      {isKeyboardVisible && (
        <IconButton
          icon={KeyboardOff}
          variant="muted"
          accessibilityLabel="Hide keyboard"
          onPress={Keyboard.dismiss}
        />
      )}
      <IconButton
        icon={ChevronUp}
        variant="secondary"
        accessibilityLabel="Previous field"
        disabled={previousIndex === undefined}
        onPress={() => focusField(previousIndex ?? activeIndex)}
      />
      <Button
        label="Next"
        accessibilityLabel="Next field"
        size="small"
        trailingIcon={ChevronDown}
        disabled={nextIndex === undefined}
        onPress={() => focusField(nextIndex ?? activeIndex)}
      />
    </Toolbar>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  position: { flex: 1 },
});
