import type { DocumentCalls, ImageCalls } from '../../src/services/renderer';
import type { DocumentHandlers, ImageHandlers } from './handlerTypes';
import { ocrHandlers } from './ocr/ocrHandlers';
import { pageHandlers } from './pageHandlers';
import { scanHandlers } from './scan/scanHandlers';

export const documentHandlers: DocumentHandlers<DocumentCalls> = {
  ...pageHandlers,
  ...ocrHandlers,
};

export const imageHandlers: ImageHandlers<ImageCalls> = scanHandlers;
