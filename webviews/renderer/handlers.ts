import type { DocumentCalls, ImageCalls } from '../../src/services/renderer';
import type { DocumentHandlers, ImageHandlers } from './handlerTypes';
import { pageHandlers } from './pageHandlers';
import { scanHandlers } from './scan/scanHandlers';

export const documentHandlers: DocumentHandlers<DocumentCalls> = { ...pageHandlers };

export const imageHandlers: ImageHandlers<ImageCalls> = scanHandlers;
