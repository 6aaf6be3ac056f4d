import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconChip } from '../../components/IconChip';
import { Text } from '../../components/Text';
import { UnlockForm } from '../../components/UnlockForm';
import { useIsSpaceTight } from '../../components/useVisibleHeight';
import { spacing } from '../../theme';

interface PasswordPromptProps {
  documentId: string;
  onUnlocked: () => void;
}

export function PasswordPrompt({ documentId, onUnlocked }: PasswordPromptProps) {
  const isSpaceTight = useIsSpaceTight();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={styles.introduction}>
        {!isSpaceTight && <IconChip icon={LockKeyhole} color="indigo" size="large" />}
        <Text role="heading" variant="section" isCentered>
          This PDF is protected
        </Text>
        {!isSpaceTight && (
          <Text color="textSecondary" isCentered>
            Enter its password to open it.
          </Text>
        )}
      </View>
      <UnlockForm documentId={documentId} submitLabel="Open" autoFocus onUnlocked={onUnlocked} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  introduction: { alignItems: 'center', gap: spacing.sm },
});
