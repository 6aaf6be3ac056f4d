import { type FileRecognitionOptions, recognizeFile } from '../../dev/node/recognizeFile';
import { createNodeRenderer } from '../../dev/node/renderer';
import { createTask } from '../../src/core/task';
import { openBytes, writeBytes } from '../pdf/memoryFiles';

type Options = Pick<FileRecognitionOptions, 'ocr'> & Partial<FileRecognitionOptions>;

export async function recognizeBytes(bytes: Uint8Array, options: Options, task = createTask()) {
  const pdf = await openBytes(bytes);
  const renderer = createNodeRenderer({ readBytes: async () => bytes });
  const result = await recognizeFile(
    pdf,
    { uri: 'input', renderer, languages: ['en'], ...options },
    task,
  );
  return { result, output: await writeBytes(pdf) };
}
