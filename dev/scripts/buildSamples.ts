// Writes the documents that the preview adds when its address has `?samples`.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSampleDocuments } from '../samples/sampleDocuments';

const OUTPUT_PATH = path.join(__dirname, '../public/generated/samples.json');

void buildSampleDocuments().then((documents) => {
  const samples = Object.entries(documents).map(([name, bytes]) => ({
    name,
    base64: Buffer.from(bytes).toString('base64'),
  }));
  mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
  writeFileSync(OUTPUT_PATH, JSON.stringify(samples));
});
