import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import type { Document } from '../../documents/model';
import { useSharePdf } from '../share/useSharePdf';
import { listDetails } from './describeDocument';

type DocumentAction = (document: Document) => void;

interface DocumentMenuSheetProps {
  /** The sheet is open while this is set. */
  document: Document | undefined;
  onRename: DocumentAction;
  onDelete: DocumentAction;
  onSelect: DocumentAction | undefined;
  onClose: () => void;
}

export function DocumentMenuSheet({
  document,
  onRename,
  onDelete,
  onSelect,
  onClose,
}: DocumentMenuSheetProps) {
  const sharePdf = useSharePdf();
  const getRowProps = (action: DocumentAction) => ({
    trailing: null,
    onPress() {
      onClose();
      if (document) action(document);
    },
  });
  return (
    <Sheet
      isOpen={document !== undefined}
      title={document?.name ?? ''}
      subtitle={document && listDetails(document).join(' · ')}
      onClose={onClose}
    >
      <Card hasDividers>
        <ListRow
          title="Share PDF"
          chip={{ icon: Share, color: 'indigo' }}
          {...getRowProps(sharePdf)}
        />
        <ListRow title="Rename" chip={{ icon: Pencil, color: 'blue' }} {...getRowProps(onRename)} />
        {onSelect && (
          <ListRow
            title="Select"
            subtitle="To merge or delete several PDFs"
            chip={{ icon: CircleCheck, color: 'green' }}
            {...getRowProps(onSelect)}
          />
        )}
        <ListRow
          title="Delete"
          chip={{ icon: Trash2, color: 'red' }}
          isDestructive
          {...getRowProps(onDelete)}
        />
      </Card>
    </Sheet>
  );
}
