import { type StyleSheet, type TextStyle, useColorScheme } from 'react-native';

import { type Colors, colorSchemes } from './colors';

export * from './colors';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, gutter: 12 };

export const radii = { page: 6, control: 12, button: 16, card: 18, sheet: 28, pill: 999 };

export const sizes = { touchTarget: 44, button: 52, tabBar: 58, icon: 22 };

export const typography = {
  display: { fontSize: 26, lineHeight: 32, fontWeight: '800', letterSpacing: -0.5 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '800', letterSpacing: -0.3 },
  section: { fontSize: 20, lineHeight: 26, fontWeight: '800', letterSpacing: -0.3 },
  header: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  button: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  strong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  reading: { fontSize: 17, lineHeight: 26, fontWeight: '400' },
  metadata: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export const springs = {
  press: { damping: 18, stiffness: 320, mass: 1 },
  tabIndicator: { damping: 20, stiffness: 210, mass: 0.85 },
};

export const floatingShadow = { boxShadow: '0 6px 16px rgba(15, 23, 42, 0.12)' };

export function useThemeName(): 'light' | 'dark' {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return colorSchemes[useThemeName()];
}

/** Builds a component's styles once per theme and returns the hook that selects them. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styles = { light: buildStyles(colorSchemes.light), dark: buildStyles(colorSchemes.dark) };
  return function useStyles() {
    return styles[useThemeName()];
  };
}
