import { randomUUID } from 'node:crypto';

import { createNodeImageCodec } from '../../dev/node/imageCodec';
import { createTestLibrary } from '../documents/testLibrary';

/** A test library with the services of the Image Creator. */
export async function createImageTestContext() {
  const testLibrary = await createTestLibrary();
  const { fileSystem, renderer } = testLibrary;
  return {
    ...testLibrary,
    services: { fileSystem, renderer, imageCodec: createNodeImageCodec(fileSystem) },
    /** Stores `bytes` as Android's picker would: named `.jpeg`, whatever their format. */
    async writePickedFile(bytes: Uint8Array): Promise<string> {
      const uri = fileSystem.getUri('temporary', `${randomUUID()}.jpeg`);
      await fileSystem.writeBytes(uri, bytes);
      return uri;
    },
  };
}
