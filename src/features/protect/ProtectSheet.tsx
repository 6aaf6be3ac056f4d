import Lock from 'lucide-react-native/icons/lock';

import type { Chip } from '../../components/IconChip';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/Toast';
import { useLibrary } from '../../documents/hooks';
import type { Document } from '../../documents/model';
import { useDocumentEditor } from '../useDocumentEditor';
import { createPasswordEdit } from './passwordEdit';
import { PasswordForm } from './PasswordForm';
import type { ProtectAction } from './passwordRules';

const CHIP: Chip = { icon: Lock, color: 'indigo' };

const MESSAGES: Record<ProtectAction, { working: string; done: string }> = {
  set: { working: 'Protecting', done: 'Protected with a password' },
  change: { working: 'Changing the password', done: 'Password changed' },
  remove: { working: 'Removing the password', done: 'Password removed' },
};

interface ProtectSheetProps {
  document: Document;
  isOpen: boolean;
  onClose: () => void;
}

export function ProtectSheet({ document, isOpen, onClose }: ProtectSheetProps) {
  const library = useLibrary();
  const editor = useDocumentEditor(document.id, { chip: CHIP });

  // The sheet stays open while saving, so that a failure or Cancel keeps what was typed.
  async function savePassword(action: ProtectAction, newPassword: string) {
    const edit = createPasswordEdit(action === 'remove' ? null : newPassword);
    const savedDocument = await editor.save(MESSAGES[action].working, edit);
    if (!savedDocument) return;
    onClose();
    showToast(MESSAGES[action].done);
    editor.showInViewer(savedDocument);
  }

  return (
    <>
      <Sheet
        isOpen={isOpen}
        title="Protect"
        subtitle={document.isProtected ? 'This PDF has a password' : 'Locks this PDF with AES-256'}
        chip={CHIP}
        onClose={onClose}
      >
        <PasswordForm
          isProtected={document.isProtected}
          verifyPassword={(password) => library.unlockDocument(document.id, password)}
          onSubmit={savePassword}
        />
      </Sheet>
      {editor.sheets}
    </>
  );
}
