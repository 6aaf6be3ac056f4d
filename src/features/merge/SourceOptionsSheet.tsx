import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import type { Document } from '../../documents/model';

interface SourceOptionsSheetProps {
  documents: readonly Document[];
  /** The sheet is closed while this is undefined. */
  document: Document | undefined;
  onChange: (documents: Document[]) => void;
  onClose: () => void;
}

/** The button alternative to dragging. It stays open, so that a PDF can move several steps. */
export function SourceOptionsSheet({
  documents,
  document,
  onChange,
  onClose,
}: SourceOptionsSheetProps) {
  const index = documents.findIndex(({ id }) => id === document?.id);
  const others = documents.filter(({ id }) => id !== document?.id);

  function moveTo(toIndex: number) {
    if (document) onChange([...others.slice(0, toIndex), document, ...others.slice(toIndex)]);
  }

  return (
    <Sheet
      isOpen={index >= 0}
      onClose={onClose}
      title={document?.name ?? ''}
      subtitle={`Position ${index + 1} of ${documents.length}`}
    >
      <Card hasDividers>
        <ListRow
          title="Move up"
          chip={{ icon: ArrowUp, color: 'blue' }}
          trailing={null}
          disabled={index === 0}
          onPress={() => moveTo(index - 1)}
        />
        <ListRow
          title="Move down"
          chip={{ icon: ArrowDown, color: 'blue' }}
          trailing={null}
          disabled={index === others.length}
          onPress={() => moveTo(index + 1)}
        />
        <ListRow
          title="Leave out of this merge"
          chip={{ icon: X, color: 'slate' }}
          trailing={null}
          onPress={() => {
            onClose();
            onChange(others);
          }}
        />
      </Card>
    </Sheet>
  );
}
