import type { ComponentType } from 'react';

import type { AdProvider } from './adProvider';
import type { AssetLoader } from './assetLoader';
import type { OpenDatabase } from './database';
import type { Dictation } from './dictation';
import type { FileSystem } from './fileSystem';
import type { ImageCodec } from './imageCodec';
import type { IncomingFiles } from './incomingFiles';
import type { Keyboard } from './keyboard';
import type { Ocr } from './ocr';
import type { PdfView } from './pdfView';
import type { Renderer } from './renderer';
import type { Sharing } from './sharing';
import type { WebViewHost } from './webViewHost';

/** Everything that differs between the phone, the preview and tests. */
export interface Services {
  adProvider: AdProvider;
  assetLoader: AssetLoader;
  dictation: Dictation;
  fileSystem: FileSystem;
  imageCodec: ImageCodec;
  incomingFiles: IncomingFiles;
  keyboard: Keyboard;
  ocr: Ocr;
  openDatabase: OpenDatabase;
  /** Opens the app's page in the system's Settings. */
  openSystemSettings: () => void;
  renderer: Renderer;
  sharing: Sharing;
  PdfView: PdfView;
  /** The hidden WebView behind `renderer`. The root component mounts it once. */
  RendererHost: ComponentType;
  WebViewHost: WebViewHost;
}
