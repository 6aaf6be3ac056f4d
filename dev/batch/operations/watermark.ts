import { TextShaper } from '../../../src/pdf/text/shaper';
import { addWatermark } from '../../../src/pdf/watermark/addWatermark';
import { createNodeAssetLoader } from '../../node/assetLoader';
import type { BatchOperation } from '../types';

const STYLE = { text: 'DRAFT', opacity: 0.3, rotationDeg: 45 };

const shaper = new TextShaper(createNodeAssetLoader());

export const operation: BatchOperation = {
  async run({ openInput, task }) {
    const pdf = await openInput();
    await addWatermark(pdf, { ...STYLE, pageFrom: 1, pageTo: pdf.getPages().length }, shaper, task);
    return pdf;
  },
};
