import { Children, Fragment, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radii, spacing } from '../theme';

interface CardProps extends ViewProps {
  isPadded?: boolean;
  /** Draws a line between the children. */
  hasDividers?: boolean;
}

export function Divider() {
  return <View style={useCardStyles().divider} />;
}

export function Card({ isPadded, hasDividers, style, children, ...props }: CardProps) {
  const styles = useCardStyles();
  return (
    <View {...props} style={[styles.card, isPadded && styles.padded, style]}>
      {hasDividers
        ? Children.toArray(children).map((child, index) => (
            <Fragment key={isValidElement(child) ? child.key : index}>
              {index > 0 && <Divider />}
              {child}
            </Fragment>
          ))
        : children}
    </View>
  );
}

export const useCardStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.md },
  divider: { height: 1, backgroundColor: colors.border },
}));
