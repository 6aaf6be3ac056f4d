import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Lock from 'lucide-react-native/icons/lock';
import Search from 'lucide-react-native/icons/search';
import SquareDashedText from 'lucide-react-native/icons/square-dashed-text';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { sizes, spacing } from '../../theme';
import { useAppNavigation } from '../routes';
import { ViewerBar } from './ViewerBar';

interface ViewerHeaderProps {
  title: string;
  /** Omitted while the document cannot be read. */
  controls?: {
    pageLabel: string;
    isProtected: boolean;
    onGoToPage: () => void;
    onSelectText: () => void;
    onSearch: () => void;
  };
}

export function ViewerHeader({ title, controls }: ViewerHeaderProps) {
  const navigation = useAppNavigation();
  return (
    <ViewerBar>
      <View style={styles.side}>
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel="Back"
          onPress={() => navigation.goBack()}
        />
      </View>
      <View style={styles.titles}>
        <Text role="heading" variant="header" numberOfLines={1} isCentered>
          {title}
        </Text>
        {controls && (
          <>
            <View style={styles.pageLabel}>
              {controls.isProtected && (
                <View role="img" accessible accessibilityLabel="Protected" style={styles.lock}>
                  <Icon icon={Lock} color="textSecondary" size={13} />
                </View>
              )}
              <Text
                variant="metadata"
                color="textSecondary"
                numberOfLines={1}
                style={styles.shrinking}
              >
                {controls.pageLabel}
              </Text>
              <Icon icon={ChevronDown} color="textSecondary" size={14} />
            </View>
            <Pressable
              accessibilityLabel="Go to page"
              onPress={controls.onGoToPage}
              style={StyleSheet.absoluteFill}
            />
          </>
        )}
      </View>
      <View style={[styles.side, styles.actions]}>
        {controls && (
          <>
            <IconButton
              icon={SquareDashedText}
              accessibilityLabel="Select text"
              onPress={controls.onSelectText}
            />
            <IconButton icon={Search} accessibilityLabel="Search" onPress={controls.onSearch} />
          </>
        )}
      </View>
    </ViewerBar>
  );
}

const styles = StyleSheet.create({
  // The sides share the free width, which centres the title for as long as it fits.
  side: { flexGrow: 1, flexBasis: 0, minWidth: sizes.touchTarget },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', minWidth: sizes.touchTarget * 2 },
  pageLabel: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2 },
  lock: { marginRight: 2 },
  shrinking: { flexShrink: 1 },
  titles: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
});
