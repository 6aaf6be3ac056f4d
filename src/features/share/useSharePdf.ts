import { showErrorToast } from '../../components/Toast';
import { useLibrary } from '../../documents/hooks';
import type { Document } from '../../documents/model';
import { useServices } from '../../services/context';

/** Returns a function that shares the file as it is, so a protected PDF stays protected. */
export function useSharePdf(): (document: Document) => void {
  const library = useLibrary();
  const { sharing } = useServices();
  return (document) => {
    sharing.shareFile({ uri: library.getUri(document), type: 'pdf' }).catch(showErrorToast);
  };
}
