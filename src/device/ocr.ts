import { Platform } from 'react-native';

import { getTesseractEngine, getVisionEngine } from '../../modules/ocr-engine';
import { createTesseractOcr } from '../ocr/engines/tesseract';
import { createVisionOcr } from '../ocr/engines/vision';
import type { Ocr } from '../services/ocr';

export function createDeviceOcr(): Ocr {
  return Platform.OS === 'ios'
    ? createVisionOcr(getVisionEngine())
    : createTesseractOcr(getTesseractEngine());
}
