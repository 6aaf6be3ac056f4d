import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { FieldLabel } from '../../components/FieldLabel';
import { Text } from '../../components/Text';
import { createThemedStyles, radii } from '../../theme';

interface ControlFrameProps {
  label?: string;
  hint?: string;
  isActive: boolean;
  children: ReactNode;
}

/** Gives a control that takes no typing the label, outline and hint of a `TextField`. */
export function ControlFrame({ label, hint, isActive, children }: ControlFrameProps) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      {label ? <FieldLabel>{label}</FieldLabel> : null}
      <Card style={[styles.frame, isActive && styles.activeFrame]}>{children}</Card>
      {hint ? (
        <Text variant="metadata" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  frame: { borderWidth: 1.5, borderRadius: radii.control + 2 },
  activeFrame: { borderColor: colors.primary },
}));
