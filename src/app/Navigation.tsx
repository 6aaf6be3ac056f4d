import { PortalProvider } from '@gorhom/portal';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StyleSheet, View } from 'react-native';

import { useOpenSheetIds } from '../components/SheetFrame';
import { useLibrary } from '../documents/hooks';
import { FilesScreen } from '../features/files/FilesScreen';
import { IncomingFileImporter } from '../features/files/IncomingFileImporter';
import { HomeScreen } from '../features/home/HomeScreen';
import type { StackRoutes, TabRoutes } from '../features/routes';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { useColors, useThemeName } from '../theme';
import { type LazyRouteName, SCREEN_LOADERS } from './lazyScreens';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

// Screens with drawing and dragging need horizontal swipes, so only the edge swipe goes back.
const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function Tabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Create" component={HomeScreen} />
      <Tab.Screen name="Files" component={FilesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

function renderLazyScreen<Name extends LazyRouteName>(name: Name) {
  return <Stack.Screen key={name} name={name} getComponent={SCREEN_LOADERS[name]} />;
}

export function Navigation() {
  const { background } = useColors();
  const baseTheme = useThemeName() === 'dark' ? DarkTheme : DefaultTheme;
  const library = useLibrary();
  const isSheetOpen = useOpenSheetIds((ids) => ids.length > 0);
  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
      documentTitle={{ enabled: false }}
      onStateChange={(state) => {
        const isOnTabs = state?.routes.length === 1;
        if (isOnTabs) library.forgetAllPasswords();
      }}
    >
      <PortalProvider>
        <View aria-hidden={isSheetOpen} collapsable={false} style={styles.screens}>
          <Stack.Navigator screenOptions={STACK_OPTIONS}>
            <Stack.Screen name="Tabs" component={Tabs} />
            {(Object.keys(SCREEN_LOADERS) as LazyRouteName[]).map(renderLazyScreen)}
          </Stack.Navigator>
        </View>
        <IncomingFileImporter />
      </PortalProvider>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
