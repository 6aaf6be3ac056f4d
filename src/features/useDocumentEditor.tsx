import { StackActions } from '@react-navigation/native';
import BadgeAlert from 'lucide-react-native/icons/badge-alert';
import { type ComponentProps, useState } from 'react';

import { Button } from '../components/Button';
import { OperationSheet } from '../components/OperationSheet';
import { Sheet } from '../components/Sheet';
import { Text } from '../components/Text';
import { AppError } from '../core/errors';
import { useDocument, useLibrary } from '../documents/hooks';
import type { Document } from '../documents/model';
import type { DocumentEdit } from '../documents/types';
import { useOperation } from '../documents/useOperation';
import { isDigitallySigned } from '../pdf/digitalSignature';
import { useAppNavigation } from './routes';

type SaveTarget = 'copy' | 'original';
type SheetOptions = Omit<ComponentProps<typeof OperationSheet>, 'operation'>;

/**
 * Saves a tool's edit through the operation runner. Render `sheets`. A digitally signed document
 * is saved to a copy unless the user chooses otherwise.
 */
export function useDocumentEditor(documentId: string, sheetOptions: SheetOptions = {}) {
  const library = useLibrary();
  const document = useDocument(documentId);
  const navigation = useAppNavigation();
  const operation = useOperation();
  const [question, setQuestion] = useState<{ answer: (target?: SaveTarget) => void }>();

  async function askForTarget() {
    const target = await new Promise<SaveTarget | undefined>((answer) => setQuestion({ answer }));
    setQuestion(undefined);
    return target;
  }

  /** Resolves to the saved document, or to undefined after a failure or Cancel. */
  async function save(title: string, edit: DocumentEdit): Promise<Document | undefined> {
    const result = await operation.run(title, async (task) => {
      if (!document) throw new AppError('fileMissing', `documentId ${documentId} is not indexed`);
      const isSigned =
        !edit.copy && (await library.readDocument(documentId, isDigitallySigned, task));
      return isSigned ? ('signed' as const) : library.editDocument(documentId, edit, task);
    });
    if (result !== 'signed') return result;

    const target = await askForTarget();
    if (!target || !document) return undefined;
    const copy = target === 'copy' ? { name: document.name, source: document.source } : undefined;
    return operation.run(title, (task) =>
      library.editDocument(documentId, { ...edit, copy }, task),
    );
  }

  /** Shows `savedDocument` in the Viewer, closing the tool's screen if it has one. */
  function showInViewer(savedDocument: Document) {
    navigation.dispatch(StackActions.popTo('Viewer', { documentId: savedDocument.id }));
  }

  const sheets = (
    <>
      <OperationSheet {...sheetOptions} operation={operation} />
      <Sheet
        isOpen={question !== undefined}
        title="This PDF is digitally signed"
        chip={{ icon: BadgeAlert, color: 'orange' }}
        onClose={() => question?.answer()}
      >
        <Text color="textSecondary">
          Its signature will stop being valid once it is changed. Save a copy to keep the signed
          original as it is.
        </Text>
        <Button label="Save a copy" onPress={() => question?.answer('copy')} />
        <Button
          label="Change the original"
          variant="secondary"
          onPress={() => question?.answer('original')}
        />
      </Sheet>
    </>
  );
  return { save, showInViewer, operation, sheets };
}
