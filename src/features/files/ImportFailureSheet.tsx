import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { formatCount } from '../../core/format';
import { describeError } from '../../documents/errorMessages';
import type { ImportResult } from '../../documents/files/importFiles';

interface ImportFailureSheetProps {
  /** The sheet is open while this has failures. */
  result: ImportResult | undefined;
  onClose: () => void;
}

export function ImportFailureSheet({ result, onClose }: ImportFailureSheetProps) {
  const { documents = [], failures = [] } = result ?? {};
  return (
    <Sheet
      hidesCloseButton
      isOpen={failures.length > 0}
      title={`${formatCount(failures.length, 'file')} could not be imported`}
      subtitle={
        documents.length > 0 ? `Imported ${formatCount(documents.length, 'PDF')}` : undefined
      }
      chip={{ icon: TriangleAlert, color: 'orange' }}
      onClose={onClose}
    >
      <Card hasDividers>
        {failures.map(({ name, error }, index) => {
          const { message, advice } = describeError(error);
          return <ListRow key={index} title={name} subtitle={`${message}. ${advice}`} />;
        })}
      </Card>
      <Button label="Close" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
