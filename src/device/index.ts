import { Linking } from 'react-native';

import { createWebViewRenderer } from '../renderer/webViewRenderer';
import type { Services } from '../services';
import { createDeviceAdProvider } from './adProvider';
import { createDeviceAssetLoader } from './assetLoader';
import { openDeviceDatabase } from './database';
import { DevicePdfView } from './DevicePdfView';
import { DeviceWebViewHost } from './DeviceWebViewHost';
import { createDeviceDictation } from './dictation';
import { createDeviceFileSystem } from './fileSystem';
import { createDeviceImageCodec } from './imageCodec';
import { createDeviceIncomingFiles } from './incomingFiles';
import { createDeviceKeyboard } from './keyboard';
import { createDeviceOcr } from './ocr';
import { createDeviceSharing } from './sharing';

export function createDeviceServices(): Services {
  const fileSystem = createDeviceFileSystem();
  const assetLoader = createDeviceAssetLoader();
  return {
    ...createWebViewRenderer(DeviceWebViewHost, fileSystem, assetLoader),
    adProvider: createDeviceAdProvider(),
    assetLoader,
    dictation: createDeviceDictation(),
    fileSystem,
    imageCodec: createDeviceImageCodec(),
    incomingFiles: createDeviceIncomingFiles(),
    keyboard: createDeviceKeyboard(),
    ocr: createDeviceOcr(),
    openDatabase: openDeviceDatabase,
    openSystemSettings: () => void Linking.openSettings(),
    sharing: createDeviceSharing(),
    PdfView: DevicePdfView,
    WebViewHost: DeviceWebViewHost,
  };
}
