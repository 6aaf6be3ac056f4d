import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { Card } from '../../components/Card';
import type { Chip } from '../../components/IconChip';
import { ListRow } from '../../components/ListRow';
import { OperationSheet } from '../../components/OperationSheet';
import { Sheet } from '../../components/Sheet';
import { showErrorToast } from '../../components/Toast';
import { formatFileSize } from '../../core/format';
import { useLibrary } from '../../documents/hooks';
import type { Document } from '../../documents/model';
import { useOperation } from '../../documents/useOperation';
import { useServices } from '../../services/context';
import { RenameSheet } from '../files/RenameSheet';
import { ImageExportForm } from './ImageExportForm';
import { exportPageImages, type ImageExportRequest } from './pageImages';
import { createPrintCopy } from './printCopy';
import { useSharePdf } from './useSharePdf';

const SHARE_CHIP: Chip = { icon: Share, color: 'indigo' };
const IMAGES_CHIP: Chip = { icon: Images, color: 'violet' };

interface ShareSheetProps {
  document: Document;
  isOpen: boolean;
  onClose: () => void;
}

export function ShareSheet({ document, isOpen, onClose }: ShareSheetProps) {
  const library = useLibrary();
  const { fileSystem, sharing } = useServices();
  const operation = useOperation();
  const sharePdf = useSharePdf();
  const [step, setStep] = useState<'menu' | 'exportImages' | 'rename'>('menu');

  function closeSheet() {
    setStep('menu');
    onClose();
  }

  function deleteAfter(dialog: Promise<void>, temporaryUri: string) {
    dialog.finally(() => fileSystem.delete(temporaryUri)).catch(showErrorToast);
  }

  function shareDocument() {
    closeSheet();
    sharePdf(document);
  }

  async function printDocument() {
    closeSheet();
    const uri = await operation.run('Preparing to print', (task) =>
      createPrintCopy(library, fileSystem, document, task),
    );
    if (uri) deleteAfter(sharing.printPdf(uri), uri);
  }

  async function exportImages(request: ImageExportRequest) {
    closeSheet();
    const file = await operation.run('Exporting images', (task) =>
      exportPageImages(fileSystem, request, task),
    );
    if (!file) return;
    deleteAfter(sharing.shareFile({ ...file, isDecrypted: document.isProtected }), file.uri);
  }

  const size = formatFileSize(document.sizeBytes);
  return (
    <>
      <Sheet
        isOpen={isOpen && step === 'menu'}
        title="Share"
        subtitle={document.name}
        chip={SHARE_CHIP}
        onClose={closeSheet}
      >
        <Card hasDividers>
          <ListRow
            title="Share PDF"
            subtitle={document.isProtected ? `${size} · keeps its password` : size}
            chip={{ icon: FileText, color: 'indigo' }}
            onPress={shareDocument}
          />
          <ListRow title="Print" chip={{ icon: Printer, color: 'cyan' }} onPress={printDocument} />
          <ListRow
            title="Export pages as images"
            subtitle="PNG or JPEG"
            chip={IMAGES_CHIP}
            onPress={() => setStep('exportImages')}
          />
          <ListRow
            title="Rename"
            subtitle="The name that others will see"
            chip={{ icon: Pencil, color: 'blue' }}
            onPress={() => setStep('rename')}
          />
        </Card>
      </Sheet>
      <Sheet
        isOpen={isOpen && step === 'exportImages'}
        title="Export pages as images"
        chip={IMAGES_CHIP}
        onClose={closeSheet}
      >
        <ImageExportForm document={document} onExport={exportImages} />
      </Sheet>
      <RenameSheet
        document={isOpen && step === 'rename' ? document : undefined}
        onClose={() => setStep('menu')}
      />
      <OperationSheet operation={operation} chip={SHARE_CHIP} />
    </>
  );
}
