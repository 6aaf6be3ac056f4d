import BadgeAlert from 'lucide-react-native/icons/badge-alert';
import Check from 'lucide-react-native/icons/check';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import type { Chip } from '../../components/IconChip';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../components/Toast';
import { formatFileSize } from '../../core/format';
import { useLibrary } from '../../documents/hooks';
import type { Document } from '../../documents/model';
import type { CompressionLevel } from '../../pdf/compress/levels';
import { useServices } from '../../services/context';
import { useDocumentEditor } from '../useDocumentEditor';
import { compressDocument } from './compressDocument';
import { LevelOptions } from './LevelOptions';
import { SizeComparison } from './SizeComparison';
import { useJpegCache } from './useJpegCache';
import { useSizeEstimates } from './useSizeEstimates';

const COMPRESS_CHIP: Chip = { icon: Minimize2, color: 'green' };
const DONE_CHIP: Chip = { icon: Check, color: 'green' };

interface CompressSheetProps {
  document: Document;
  isOpen: boolean;
  onClose: () => void;
}

function describeSaving(copy: Document, original: Document): string {
  const percent = Math.floor(100 * (1 - copy.sizeBytes / original.sizeBytes));
  return `${Math.max(1, percent)}% smaller`;
}

export function CompressSheet({ document, isOpen, onClose }: CompressSheetProps) {
  const library = useLibrary();
  const services = useServices();
  const { operation, sheets, showInViewer } = useDocumentEditor(document.id, {
    chip: COMPRESS_CHIP,
  });
  const [level, setLevel] = useState<CompressionLevel>('medium');
  const [result, setResult] = useState<Document | 'alreadyOptimized'>();
  const copy = typeof result === 'object' ? result : undefined;
  const isOperationShown = useStore(
    operation.store,
    ({ state, isProgressVisible }) =>
      state === 'failed' || (state === 'working' && isProgressVisible),
  );
  const cache = useJpegCache(document, isOpen);
  const isEstimating = isOpen && !copy && operation.state !== 'working';
  const estimates = useSizeEstimates(document, isEstimating, cache);

  function closeSheet() {
    setResult(undefined);
    onClose();
  }

  async function saveCompressedCopy() {
    setResult(undefined);
    await operation.run('Compressing', async (task) => {
      const saved = await compressDocument(library, services, document, level, task, cache);
      // If the operation ended first, the levels would reopen until the result is set.
      setResult(saved ?? 'alreadyOptimized');
    });
  }

  function shareCopy(sharedCopy: Document) {
    const uri = library.getUri(sharedCopy);
    services.sharing.shareFile({ uri, type: 'pdf' }).catch(showErrorToast);
  }

  function openCopy(openedCopy: Document) {
    closeSheet();
    showInViewer(openedCopy);
  }

  return (
    <>
      <Sheet
        isOpen={isOpen && !copy && !isOperationShown}
        onClose={closeSheet}
        title="Compress"
        subtitle={`Now ${formatFileSize(document.sizeBytes)} · saves a copy`}
        chip={COMPRESS_CHIP}
      >
        <LevelOptions
          value={level}
          onChange={(nextLevel) => {
            setLevel(nextLevel);
            setResult(undefined);
          }}
          estimates={estimates}
          originalSizeBytes={document.sizeBytes}
        />
        {estimates.hasFailed && (
          <Text aria-live="polite" variant="metadata" color="textSecondary" isCentered>
            Sizes could not be estimated. You can still try a level.
          </Text>
        )}
        {result === 'alreadyOptimized' ? (
          <Banner
            chip={DONE_CHIP}
            title="Already optimised."
            message="This level cannot make it smaller, so no copy was saved."
          />
        ) : (
          estimates.isSigned && (
            <Banner
              chip={{ icon: BadgeAlert, color: 'orange' }}
              title="This PDF is digitally signed"
              message="The signature will not be valid in the copy."
            />
          )
        )}
        {result === 'alreadyOptimized' ? (
          <Button label="Done" variant="secondary" onPress={closeSheet} />
        ) : (
          <Button label="Compress" onPress={saveCompressedCopy} />
        )}
      </Sheet>
      <Sheet
        isOpen={isOpen && copy !== undefined}
        onClose={closeSheet}
        title={copy ? describeSaving(copy, document) : ''}
        subtitle={copy && `Saved as “${copy.name}”`}
        chip={DONE_CHIP}
      >
        {copy && (
          <>
            <SizeComparison originalSizeBytes={document.sizeBytes} sizeBytes={copy.sizeBytes} />
            <Button label="Share copy" icon={Share} onPress={() => shareCopy(copy)} />
            <Button label="Open copy" variant="secondary" onPress={() => openCopy(copy)} />
          </>
        )}
      </Sheet>
      {sheets}
    </>
  );
}
