import { showToast } from '../../src/components/Toast';
import { createWebViewRenderer } from '../../src/renderer/webViewRenderer';
import type { Services } from '../../src/services';
import { createFakeAdProvider } from '../fakes/adProvider';
import { createFakeDictation } from '../fakes/dictation';
import { createPreviewAssetLoader } from './assetLoader';
import { openPreviewDatabase } from './database';
import { createPreviewFileSystem } from './fileSystem';
import { createPreviewImageCodec } from './imageCodec';
import { createPreviewIncomingFiles } from './incomingFiles';
import { createPreviewKeyboard } from './keyboard';
import { createPreviewOcr } from './ocr';
import { PreviewPdfView } from './PreviewPdfView';
import { PreviewWebViewHost } from './PreviewWebViewHost';
import { addSampleDocuments } from './samples';
import { createPreviewSharing } from './sharing';

export async function createPreviewServices(): Promise<Services> {
  const parameters = new URLSearchParams(location.search);
  const fileSystem = await createPreviewFileSystem();
  if (parameters.has('samples')) await addSampleDocuments(fileSystem);
  const assetLoader = createPreviewAssetLoader();
  return {
    ...createWebViewRenderer(PreviewWebViewHost, fileSystem, assetLoader),
    adProvider: createFakeAdProvider(parameters.get('ads')),
    assetLoader,
    dictation: createFakeDictation(parameters.get('dictation')),
    fileSystem,
    imageCodec: createPreviewImageCodec(),
    incomingFiles: createPreviewIncomingFiles(),
    keyboard: createPreviewKeyboard(),
    ocr: createPreviewOcr(parameters.get('ocr')),
    openDatabase: openPreviewDatabase,
    openSystemSettings: () => showToast('On a phone, this opens Settings'),
    sharing: createPreviewSharing(),
    PdfView: PreviewPdfView,
    WebViewHost: PreviewWebViewHost,
  };
}
