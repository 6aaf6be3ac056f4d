import { Linking } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { DocumentStorage } from '../../modules/document-storage';
import type { IncomingFile, IncomingFiles } from '../services/incomingFiles';
import { getFileUri } from './directories';

async function receiveFile(openedUrl: string): Promise<IncomingFile> {
  let name = 'PDF';
  try {
    const description = await DocumentStorage.describeOpenedFile(openedUrl);
    name = description.name;
    if (description.isInDocuments) return { origin: 'documents', name };
    const uri = getFileUri('temporary', `${createUuid()}.pdf`);
    await DocumentStorage.copyOpenedFile(openedUrl, uri);
    return { origin: 'external', name, uri };
  } catch {
    return { origin: 'external', name, uri: null };
  }
}

/**
 * The native module queues the URLs, and `Linking` only signals that there are new ones. `Linking`
 * itself drops a URL that arrives before JavaScript runs, as when the system had ended the process.
 */
export function createDeviceIncomingFiles(): IncomingFiles {
  return {
    subscribe(listener) {
      function receiveOpenedFiles(): void {
        for (const url of DocumentStorage.takeOpenedUrls()) void receiveFile(url).then(listener);
      }

      const subscription = Linking.addEventListener('url', receiveOpenedFiles);
      receiveOpenedFiles();
      return () => subscription.remove();
    },
  };
}
