import { showToast } from '../../components/Toast';
import { useLibrary } from '../../documents/hooks';
import { getRevision } from '../../documents/model';
import { useAppStateChange } from '../useAppStateChange';

/** Explains why the pages are different when another app changed the file in the meantime. */
export function useOutsideChangeNotice(documentId: string): void {
  const library = useLibrary();

  async function checkForChange() {
    const previous = library.getDocument(documentId);
    await library.refresh();
    const current = library.getDocument(documentId);
    if (previous && current && getRevision(previous) !== getRevision(current)) {
      showToast('Updated with changes made outside Sheaf');
    }
  }

  useAppStateChange('active', () => void checkForChange());
}
