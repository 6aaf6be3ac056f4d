import { Portal } from '@gorhom/portal';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useId, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { IconButton } from './IconButton';
import { type Chip, IconChip } from './IconChip';
import { SHEET_ANIMATION, SheetFrame } from './SheetFrame';
import { Text } from './Text';

export interface SheetProps {
  isOpen: boolean;
  /** Called on a swipe down, a tap outside or Android back. Omit it to prevent dismissal. */
  onClose?: () => void;
  title: string;
  subtitle?: string;
  chip?: Chip;
  /** Keeps `title` for screen readers only. */
  isTitleHidden?: boolean;
  /** For a sheet whose `children` include a button that closes it. */
  hidesCloseButton?: boolean;
  children: ReactNode;
}

/**
 * A modal bottom sheet. `children` render in a portal, one commit after their owner, so the state
 * of a text input must live in a component inside the sheet. That state resets on each opening.
 */
export function Sheet(props: SheetProps) {
  const { isOpen, onClose } = props;
  const sheetId = useId();
  // A closing sheet keeps showing what it showed last.
  const [shownProps, setShownProps] = useState<SheetProps | null>(null);
  const [opening, setOpening] = useState({ count: 0, isOpen: false });
  if (isOpen && shownProps !== props) setShownProps(props);
  if (isOpen !== opening.isOpen) setOpening({ count: opening.count + Number(isOpen), isOpen });

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      return undefined;
    }
    const timer = setTimeout(() => setShownProps(null), SHEET_ANIMATION.duration);
    return () => clearTimeout(timer);
  }, [isOpen]);

  if (!shownProps) return null;
  const { title, subtitle, chip, isTitleHidden, hidesCloseButton, children } = shownProps;
  const id = `${sheetId}-${opening.count}`;
  return (
    <Portal key={id} name={id}>
      <SheetFrame key={id} id={id} accessibilityLabel={title} isOpen={isOpen} onClose={onClose}>
        {!isTitleHidden && (
          <View style={styles.header}>
            {chip && <IconChip {...chip} size="large" />}
            <View style={styles.titles}>
              <Text role="heading" variant="section" numberOfLines={3}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="metadata" color="textSecondary">
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {onClose && !hidesCloseButton && (
              <IconButton
                icon={X}
                variant="muted"
                accessibilityLabel="Close sheet"
                onPress={onClose}
                style={styles.close}
              />
            )}
          </View>
        )}
        {children}
      </SheetFrame>
    </Portal>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  close: { alignSelf: 'flex-start', marginHorizontal: -spacing.sm },
});
