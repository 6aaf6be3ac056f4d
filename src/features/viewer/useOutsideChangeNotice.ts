import { useEffect } from 'react';
import { AppState } from 'react-native';

import { showToast } from '../../components/Toast';
import { useLibrary } from '../../documents/hooks';
import { getRevision } from '../../documents/model';

/** Explains why the pages are different when another app changed the file in the meantime. */
export function useOutsideChangeNotice(documentId: string): void {
  const library = useLibrary();
  useEffect(() => {
    async function checkForChange() {
      const previous = library.getDocument(documentId);
      await library.refresh();
      const current = library.getDocument(documentId);
      if (previous && current && getRevision(previous) !== getRevision(current)) {
        showToast('Updated with changes made outside Sheaf');
      }
    }
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void checkForChange();
    });
    return () => subscription.remove();
  }, [library, documentId]);
}
