import { createNodeRenderer } from '../../dev/node/renderer';
import type { RenderedDocument } from '../../src/services/renderer';

export function openRenderedBytes(bytes: Uint8Array, password?: string): Promise<RenderedDocument> {
  return createNodeRenderer({ readBytes: async () => bytes }).openDocument('test.pdf', password);
}
