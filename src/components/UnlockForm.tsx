import { useState } from 'react';

import { describeError } from '../documents/errorMessages';
import { useLibrary } from '../documents/hooks';
import { Button } from './Button';
import { PasswordField } from './PasswordField';

interface UnlockFormProps {
  documentId: string;
  submitLabel: string;
  autoFocus?: boolean;
  onUnlocked: () => void;
}

/** Asks for a document's password. The library holds a correct one until it is forgotten. */
export function UnlockForm({ documentId, submitLabel, autoFocus, onUnlocked }: UnlockFormProps) {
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
    <>
      <PasswordField
        label="Password"
        value={password}
        error={errorMessage}
        autoFocus={autoFocus}
        returnKeyType="go"
        submitBehavior="submit"
        onChangeText={(text) => {
          setPassword(text);
          setErrorMessage(undefined);
        }}
        onSubmitEditing={submitPassword}
      />
      <Button
        label={isChecking ? 'Checking…' : submitLabel}
        disabled={!canSubmit}
        onPress={submitPassword}
      />
    </>
  );
}
