import type { FileSystem } from '../../services/fileSystem';

/** Runs `write`, and deletes what it left at `uri` if it fails or is cancelled. */
export async function writeOrDiscard(
  fileSystem: FileSystem,
  uri: string,
  write: () => Promise<void>,
): Promise<void> {
  try {
    await write();
  } catch (error) {
    await fileSystem.delete(uri);
    throw error;
  }
}
