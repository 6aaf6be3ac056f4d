import Trash2 from 'lucide-react-native/icons/trash-2';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { showErrorToast, showToast } from '../../components/Toast';
import { formatCount } from '../../core/format';
import { useLibrary } from '../../documents/hooks';
import type { Document } from '../../documents/model';

interface DeleteSheetProps {
  /** The sheet is open while this is not empty. */
  documents: readonly Document[];
  onClose: () => void;
}

export function DeleteSheet({ documents, onClose }: DeleteSheetProps) {
  const library = useLibrary();
  const isSingle = documents.length === 1;
  const countText = formatCount(documents.length, 'PDF');

  function deleteDocuments() {
    onClose();
    library
      .deleteDocuments(documents.map(({ id }) => id))
      .then(() => showToast(`Deleted ${countText}`), showErrorToast);
  }

  return (
    <ConfirmSheet
      isOpen={documents.length > 0}
      title={isSingle ? 'Delete this PDF?' : `Delete ${countText}?`}
      chip={{ icon: Trash2, color: 'red' }}
      message={`${isSingle ? `“${documents[0]?.name}”` : 'They'} will be removed from this phone. This cannot be undone.`}
      confirmLabel="Delete"
      isDestructive
      onConfirm={deleteDocuments}
      onClose={onClose}
    />
  );
}
