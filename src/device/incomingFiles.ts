import { Linking } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { DocumentStorage } from '../../modules/document-storage';
import type { IncomingFile, IncomingFiles } from '../services/incomingFiles';
import { getFileUri } from './directories';

/** iOS delivers `file:` URLs and Android `content:` URLs. Others are the app's own links. */
const FILE_URL = /^(file|content):/;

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

export function createDeviceIncomingFiles(): IncomingFiles {
  let hasReadLaunchUrl = false;
  return {
    subscribe(listener) {
      function handleUrl(url: string | null): void {
        if (url !== null && FILE_URL.test(url)) void receiveFile(url).then(listener);
      }

      if (!hasReadLaunchUrl && !DocumentStorage.isLaunchedFromHistory()) {
        void Linking.getInitialURL().then(handleUrl);
      }
      hasReadLaunchUrl = true;
      const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
      return () => subscription.remove();
    },
  };
}
