import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Text } from '../../components/Text';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';

interface EditorStageProps {
  /** Shown between the bottom corners, since a toast would cover the top ones. */
  problem?: string;
  children: ReactNode;
}

/** The card that holds the page editor's photo. */
export function EditorStage({ problem, children }: EditorStageProps) {
  const styles = useStyles();
  // VoiceOver and TalkBack do not announce a view with the role `alert`.
  useEffect(() => {
    if (problem) AccessibilityInfo.announceForAccessibility(problem);
  }, [problem]);
  return (
    <View style={styles.stage}>
      {children}
      {problem ? (
        <Text role="alert" variant="metadata" color="dangerText" isCentered style={styles.problem}>
          {problem}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stage: {
    flex: 1,
    marginTop: spacing.md,
    marginHorizontal: spacing.gutter,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.viewerBackground,
  },
  problem: {
    position: 'absolute',
    right: sizes.touchTarget,
    bottom: spacing.xs,
    left: sizes.touchTarget,
    padding: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.dangerMuted,
    pointerEvents: 'none',
  },
}));
