import { View, type ViewProps } from 'react-native';

import { createThemedStyles, spacing } from '../../theme';

/** The row above the pages, which has the same height in every mode. */
export function ViewerBar({ style, ...props }: ViewProps) {
  return <View {...props} style={[useStyles().bar, style]} />;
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
