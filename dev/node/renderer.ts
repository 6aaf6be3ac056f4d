import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

import { AppError } from '../../src/core/errors';
import { createRendererClient } from '../../src/renderer/rendererClient';
import type { FileSystem } from '../../src/services/fileSystem';
import { DEFAULT_JPEG_QUALITY } from '../../src/services/imageCodec';
import type { Renderer } from '../../src/services/renderer';
import { parseFontUri } from '../../src/services/rendererProtocol';
import {
  createDispatcher,
  loadPdfEngine,
  type PdfEngine,
} from '../../webviews/renderer/dispatcher';
import type { WorkerContext } from '../../webviews/renderer/handlerTypes';
import { createNodeAssetLoader } from './assetLoader';

type FileReader = Pick<FileSystem, 'readBytes'>;

const diskReader: FileReader = {
  readBytes: (uri) =>
    readFile(uri.startsWith('file:') ? fileURLToPath(uri) : uri).catch((cause: unknown) => {
      throw new AppError('fileMissing', `cannot read uri ${uri}`, { cause });
    }),
};

export function createNodeWorkerContext(fileReader: FileReader = diskReader): WorkerContext {
  return {
    async readFile(uri) {
      const fontName = parseFontUri(uri);
      const bytes = fontName
        ? createNodeAssetLoader().loadFont(fontName)
        : fileReader.readBytes(uri);
      return new Uint8Array(await bytes);
    },
    readFileDirectly: async (uri) => new Uint8Array(await fileReader.readBytes(uri)).buffer,
    async decodeImage(bytes, maxSidePx) {
      try {
        const { data, info } = await sharp(bytes)
          .autoOrient()
          .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
          .toColourspace('srgb')
          .ensureAlpha()
          .raw()
          .toBuffer({ resolveWithObject: true });
        return { data: new Uint8ClampedArray(data), width: info.width, height: info.height };
      } catch (cause) {
        throw new AppError('unreadableImage', 'sharp cannot decode bytes', { cause });
      }
    },
    async encodeImage({ data, width, height }, format, quality = DEFAULT_JPEG_QUALITY) {
      const image = sharp(data, { raw: { width, height, channels: 4 } });
      const encoder =
        format === 'png'
          ? image.png({ compressionLevel: 1 })
          : image.jpeg({ quality: Math.round(quality * 100) });
      const base64 = (await encoder.toBuffer()).toString('base64');
      return { base64, format, widthPx: width, heightPx: height };
    },
  };
}

let enginePromise: Promise<PdfEngine> | undefined;

/** Copies a value as the WebView bridge does. */
function copyAsJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value)) as Value;
}

/** Runs the worker's handlers in this process. By default, a URI is a path or a `file:` URL. */
export function createNodeRenderer(fileReader?: FileReader): Renderer {
  enginePromise ??= readFile(require.resolve('@embedpdf/pdfium/pdfium.wasm')).then((wasm) =>
    loadPdfEngine(new Uint8Array(wasm).buffer),
  );
  const dispatcher = createDispatcher(enginePromise, createNodeWorkerContext(fileReader));
  return createRendererClient({
    execute: async (request) => copyAsJson(await dispatcher.execute(copyAsJson(request))),
    closeDocument: dispatcher.closeDocument,
  });
}
