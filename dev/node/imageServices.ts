import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { ImageServices } from '../../src/services/imageServices';
import { createNodeFileSystem } from './fileSystem';
import { createNodeImageCodec } from './imageCodec';
import { createNodeRenderer } from './renderer';

/** The services that compression needs, on a temporary directory that `close` deletes. */
export function createNodeImageServices(): ImageServices & { close(): void } {
  const rootDirectory = mkdtempSync(join(tmpdir(), 'sheaf-images-'));
  const fileSystem = createNodeFileSystem(rootDirectory);
  return {
    fileSystem,
    imageCodec: createNodeImageCodec(fileSystem),
    renderer: createNodeRenderer(fileSystem),
    close: () => rmSync(rootDirectory, { recursive: true }),
  };
}
