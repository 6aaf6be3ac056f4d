import Pencil from 'lucide-react-native/icons/pencil';
import { useRef, useState } from 'react';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/Toast';
import { describeError } from '../../documents/errorMessages';
import { describeNameProblem } from '../../documents/fileNames';
import { useLibrary } from '../../documents/hooks';
import type { Document } from '../../documents/model';

function RenameForm({ document, onClose }: { document: Document; onClose: () => void }) {
  const library = useLibrary();
  const [name, setName] = useState(document.name);
  const [error, setError] = useState<string>();
  // A second rename would finish later, and close whichever sheet is open by then.
  const isSavingRef = useRef(false);

  async function saveName() {
    const problem = describeNameProblem(name);
    if (problem) return setError(problem);
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    try {
      const renamedDocument = await library.renameDocument(document.id, name);
      if (renamedDocument.name !== document.name) showToast(`Renamed to “${renamedDocument.name}”`);
      onClose();
    } catch (renameError) {
      isSavingRef.current = false;
      setError(describeError(renameError).message);
    }
  }

  return (
    <>
      <TextField
        label="Name"
        value={name}
        error={error}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={(text) => {
          setName(text);
          setError(undefined);
        }}
        onSubmitEditing={saveName}
      />
      <Button label="Save" onPress={saveName} />
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </>
  );
}

interface RenameSheetProps {
  /** The sheet is open while this is set. */
  document: Document | undefined;
  onClose: () => void;
}

export function RenameSheet({ document, onClose }: RenameSheetProps) {
  return (
    <Sheet
      hidesCloseButton
      isOpen={document !== undefined}
      title="Rename"
      chip={{ icon: Pencil, color: 'blue' }}
      onClose={onClose}
    >
      {document && <RenameForm document={document} onClose={onClose} />}
    </Sheet>
  );
}
