import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Folder from 'lucide-react-native/icons/folder';
import Settings from 'lucide-react-native/icons/settings';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { Gradient } from '../components/Gradient';
import { Icon, type LucideIcon } from '../components/Icon';
import { Pressable } from '../components/Pressable';
import { Text } from '../components/Text';
import { AdStrip } from '../features/ads/AdStrip';
import type { TabRoutes } from '../features/routes';
import { createThemedStyles, floatingShadow, radii, sizes, spacing, springs } from '../theme';

const TAB_ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Create: SquarePlus,
  Files: Folder,
  Settings,
};

const TAB_WIDTH = 68;
const ACTIVE_TAB_WIDTH = 132;
const BAR_PADDING = 5;
const TAB_HEIGHT = sizes.tabBar - 2 * (BAR_PADDING + 1);

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const activeIndex = state.index;
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(activeIndex * TAB_WIDTH, springs.tabIndicator) }],
  }));
  return (
    <View style={{ paddingBottom: Math.max(insets.bottom - spacing.sm, spacing.sm) }}>
      <AdStrip />
      <View role="tablist" style={styles.bar}>
        <Animated.View style={[styles.indicator, indicatorStyle]}>
          <Gradient style={styles.gradient} />
        </Animated.View>
        {state.routes.map(({ key, name }, index) => {
          const isActive = index === activeIndex;
          return (
            <Pressable
              key={key}
              role="tab"
              aria-selected={isActive}
              accessibilityLabel={name}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, { width: isActive ? ACTIVE_TAB_WIDTH : TAB_WIDTH }]}
            >
              <Icon
                icon={TAB_ICONS[name as keyof TabRoutes]}
                color={isActive ? 'onAccent' : 'text'}
              />
              {isActive && (
                <Text variant="strong" color="onAccent" maxFontSizeMultiplier={1.3}>
                  {name}
                </Text>
              )}
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    ...floatingShadow,
    flexDirection: 'row',
    alignSelf: 'center',
    marginTop: spacing.sm,
    padding: BAR_PADDING,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  indicator: { position: 'absolute', top: BAR_PADDING, left: BAR_PADDING },
  gradient: { width: ACTIVE_TAB_WIDTH, height: TAB_HEIGHT, borderRadius: TAB_HEIGHT / 2 },
  tab: {
    height: TAB_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
}));
