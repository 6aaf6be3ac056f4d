import type { FileSystem } from '../../src/services/fileSystem';

/** Adds the sample documents that are not in the documents directory yet. */
export async function addSampleDocuments(fileSystem: FileSystem): Promise<void> {
  const response = await fetch('/generated/samples.json');
  for (const { name, base64 } of (await response.json()) as { name: string; base64: string }[]) {
    const uri = fileSystem.getUri('documents', name);
    if (!(await fileSystem.getInfo(uri))) await fileSystem.writeBase64(uri, base64);
  }
}
