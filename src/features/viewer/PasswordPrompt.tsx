import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconChip } from '../../components/IconChip';
import { PasswordField } from '../../components/PasswordField';
import { Text } from '../../components/Text';
import { describeError } from '../../documents/errorMessages';
import { useLibrary } from '../../documents/hooks';
import { spacing } from '../../theme';

interface PasswordPromptProps {
  documentId: string;
  onUnlocked: () => void;
}

export function PasswordPrompt({ documentId, onUnlocked }: PasswordPromptProps) {
  const library = useLibrary();
  const [password, setPassword] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isChecking, setIsChecking] = useState(false);
  const canSubmit = password !== '' && !isChecking;

  function submitPassword() {
    if (!canSubmit) return;
    setIsChecking(true);
    library
      .unlockDocument(documentId, password)
      .then(onUnlocked, (error: unknown) => setErrorMessage(describeError(error).message))
      .finally(() => setIsChecking(false));
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={styles.introduction}>
        <IconChip icon={LockKeyhole} color="indigo" size="large" />
        <Text role="heading" variant="section" isCentered>
          This PDF is protected
        </Text>
        <Text color="textSecondary" isCentered>
          Enter its password to open it. Sheaf never stores it.
        </Text>
      </View>
      <PasswordField
        label="Password"
        value={password}
        error={errorMessage}
        autoFocus
        returnKeyType="go"
        submitBehavior="submit"
        onChangeText={(text) => {
          setPassword(text);
          setErrorMessage(undefined);
        }}
        onSubmitEditing={submitPassword}
      />
      <Button
        label={isChecking ? 'Opening…' : 'Open'}
        disabled={!canSubmit}
        onPress={submitPassword}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.xl },
  introduction: { alignItems: 'center', gap: spacing.sm },
});
