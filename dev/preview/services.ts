import { createWebViewRenderer } from '../../src/renderer/webViewRenderer';
import type { Services } from '../../src/services';
import { createFakeAdProvider } from '../fakes/adProvider';
import { createFakeDictation } from '../fakes/dictation';
import { createPreviewAssetLoader } from './assetLoader';
import { openPreviewDatabase } from './database';
import { createPreviewFileSystem } from './fileSystem';
import { createPreviewImageCodec } from './imageCodec';
import { createPreviewIncomingFiles } from './incomingFiles';
import { createPreviewOcr } from './ocr';
import { PreviewPdfView } from './PreviewPdfView';
import { PreviewWebViewHost } from './PreviewWebViewHost';
import { createPreviewSharing } from './sharing';

export async function createPreviewServices(): Promise<Services> {
  const parameters = new URLSearchParams(location.search);
  const fileSystem = await createPreviewFileSystem();
  return {
    ...createWebViewRenderer(PreviewWebViewHost, fileSystem),
    adProvider: createFakeAdProvider(parameters.get('ads')),
    assetLoader: createPreviewAssetLoader(),
    dictation: createFakeDictation(parameters.get('dictation')),
    fileSystem,
    imageCodec: createPreviewImageCodec(),
    incomingFiles: createPreviewIncomingFiles(),
    ocr: createPreviewOcr(parameters.get('ocr')),
    openDatabase: openPreviewDatabase,
    sharing: createPreviewSharing(),
    PdfView: PreviewPdfView,
    WebViewHost: PreviewWebViewHost,
  };
}
