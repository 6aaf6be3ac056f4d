import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { PasswordField } from '../../components/PasswordField';
import { Sheet } from '../../components/Sheet';
import { describeError } from '../../documents/errorMessages';
import type { Document } from '../../documents/model';

function UnlockForm({ unlock }: { unlock: (password: string) => Promise<void> }) {
  const [password, setPassword] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isChecking, setIsChecking] = useState(false);

  async function submit() {
    if (!password || isChecking) return;
    setIsChecking(true);
    await unlock(password).catch((error) => setErrorMessage(describeError(error).message));
    setIsChecking(false);
  }

  return (
    <>
      <PasswordField
        label="Password"
        value={password}
        error={errorMessage}
        returnKeyType="done"
        onChangeText={(value) => {
          setPassword(value);
          setErrorMessage(undefined);
        }}
        onSubmitEditing={submit}
      />
      <Button label="Unlock" disabled={!password || isChecking} onPress={submit} />
    </>
  );
}

interface UnlockSheetProps {
  /** The sheet is closed while this is undefined. */
  document: Document | undefined;
  unlock: (document: Document, password: string) => Promise<void>;
  onClose: () => void;
}

export function UnlockSheet({ document, unlock, onClose }: UnlockSheetProps) {
  return (
    <Sheet
      isOpen={document !== undefined}
      onClose={onClose}
      title="Unlock to merge"
      subtitle={document?.name}
      chip={{ icon: LockOpen, color: 'indigo' }}
    >
      {document && (
        <UnlockForm
          key={document.id}
          unlock={(password) => unlock(document, password).then(onClose)}
        />
      )}
    </Sheet>
  );
}
