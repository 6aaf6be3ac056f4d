import { readFileSync } from 'node:fs';

import { compressPdf, isSmaller } from '../../../src/pdf/compress/compressPdf';
import { withImageEncoder } from '../../../src/pdf/compress/imageEncoder';
import { writePdf } from '../../../src/pdf/writer/writePdf';
import { createNodeImageServices } from '../../node/imageServices';
import { createMemorySink } from '../../node/memoryIo';
import type { BatchOperation } from '../types';

const services = createNodeImageServices();

/** Compresses on High. The output is a copy of the input if that is already optimized. */
export const operation: BatchOperation = {
  async run({ inputPath, openInput, task }) {
    const pdf = await openInput();
    const sink = createMemorySink();
    await withImageEncoder(services, async (encoder) => {
      await compressPdf(pdf, 'high', encoder, task);
      await writePdf(pdf, sink, task);
    });
    const [input, output] = [readFileSync(inputPath), sink.getBytes()];
    return isSmaller(output.length, input.length) ? output : input;
  },
  close: async () => services.close(),
};
