import { fromByteArray } from 'base64-js';

import type { AssetLoader } from '../services/assetLoader';
import { type FileSystem, withSource } from '../services/fileSystem';
import { type HostFunctions, parseFontUri } from '../services/rendererProtocol';

/** One megabyte as base64. */
const CHUNK_BYTE_COUNT = 750_000;

/** Serves documents, images and bundled fonts to a page that cannot read them itself. */
export function createChunkReader(
  fileSystem: FileSystem,
  assetLoader: AssetLoader,
): HostFunctions['readFileChunk'] {
  async function readChunk(uri: string, offset: number) {
    const fontName = parseFontUri(uri);
    if (fontName) {
      const font = await assetLoader.loadFont(fontName);
      return { bytes: font.subarray(offset, offset + CHUNK_BYTE_COUNT), fileSize: font.length };
    }
    return withSource(fileSystem, uri, async (source) => ({
      bytes: source.read(offset, CHUNK_BYTE_COUNT),
      fileSize: source.size,
    }));
  }

  return (uri, offset) =>
    readChunk(uri, offset).then(
      ({ bytes, fileSize }) => ({ base64: fromByteArray(bytes), fileSize }),
      () => null,
    );
}
