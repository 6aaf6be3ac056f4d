import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '../../theme';

/** The row above the pages, which has the same height in every mode. */
export function ViewerBar({ children }: { children: ReactNode }) {
  return <View style={useStyles().bar}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 58,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
