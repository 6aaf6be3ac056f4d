import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, type LucideIcon } from '../../components/Icon';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { createThemedStyles, spacing } from '../../theme';

const ACTION_WIDTH = 76;

interface ActionButtonProps {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress: () => void;
}

function ActionButton({ label, icon, isDestructive, onPress }: ActionButtonProps) {
  const styles = useStyles();
  const color = isDestructive ? 'onDanger' : 'onPrimary';
  return (
    <Pressable
      accessibilityLabel={label}
      onPress={onPress}
      style={[styles.action, isDestructive && styles.destructiveAction]}
    >
      <Icon icon={icon} color={color} size={20} />
      <Text variant="caption" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Pressable>
  );
}

interface SwipeActionsProps {
  isEnabled: boolean;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onRename: () => void;
  onDelete: () => void;
  children: ReactNode;
}

/** Reveals Rename and Delete behind `children` on a swipe to the left. */
export function SwipeActions({
  isEnabled,
  isOpen,
  onOpenChange,
  onRename,
  onDelete,
  children,
}: SwipeActionsProps) {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => {
    const swipeable = swipeableRef.current;
    return isOpen ? () => swipeable?.reset() : undefined;
  }, [isOpen]);

  // The buttons exist only while they show, so that screen readers skip them in closed rows.
  const renderActions = () => (
    <View style={styles.actions}>
      {isOpen && (
        <>
          <ActionButton label="Rename" icon={Pencil} onPress={onRename} />
          <ActionButton label="Delete" icon={Trash2} isDestructive onPress={onDelete} />
        </>
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => onOpenChange(true)}
      onSwipeableClose={() => onOpenChange(false)}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  actions: { flexDirection: 'row', width: 2 * ACTION_WIDTH },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.primary,
  },
  destructiveAction: { backgroundColor: colors.danger },
}));
