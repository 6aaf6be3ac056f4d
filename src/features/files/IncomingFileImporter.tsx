import { StackActions, useNavigation } from '@react-navigation/native';
import { Mutex } from 'async-mutex';
import { useEffect, useEffectEvent } from 'react';

import { showErrorToast } from '../../components/Toast';
import { AppError } from '../../core/errors';
import { useLibrary } from '../../documents/hooks';
import type { Document } from '../../documents/model';
import { useServices } from '../../services/context';
import type { IncomingFile } from '../../services/incomingFiles';
import { useImport } from './useImport';

/** Imports and opens each PDF that another app hands over. Mounted once, beside the navigator. */
export function IncomingFileImporter() {
  const { incomingFiles } = useServices();
  const library = useLibrary();
  const navigation = useNavigation();
  const { importFiles, sheets } = useImport();

  async function findOrImport(file: IncomingFile): Promise<Document | undefined> {
    if (file.origin === 'external') return (await importFiles([file]))[0];
    await library.refresh();
    // iOS can report a name in either Unicode form.
    const fileName = file.name.normalize();
    const document = library
      .getDocuments()
      .find(({ filePath }) => filePath.normalize() === fileName);
    if (!document) showErrorToast(new AppError('fileMissing', `name ${file.name} is not listed`));
    return document;
  }

  const openFile = useEffectEvent(async (file: IncomingFile) => {
    const document = await findOrImport(file);
    // Pushing keeps any unsaved work on the screens below.
    if (document) navigation.dispatch(StackActions.push('Viewer', { documentId: document.id }));
  });

  useEffect(() => {
    const mutex = new Mutex();
    return incomingFiles.subscribe((file) => void mutex.runExclusive(() => openFile(file)));
  }, [incomingFiles]);

  return sheets;
}
