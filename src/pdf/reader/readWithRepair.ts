import { hasErrorCode } from '../../core/errors';
import type { Task } from '../../core/task';
import { FileObjects } from './fileObjects';
import type { SourceReader } from './sourceReader';

/**
 * Runs `read` on the objects that the file's cross-reference lists. If the file turns out to be
 * damaged, runs it again on the objects that a scan of the whole file finds.
 */
export async function readWithRepair<Result>(
  source: SourceReader,
  task: Task,
  read: (objects: FileObjects) => Promise<Result>,
): Promise<Result> {
  try {
    const objects = new FileObjects(source);
    await objects.readIndex(task);
    return await read(objects);
  } catch (error) {
    if (!hasErrorCode(error, 'damagedPdf')) throw error;
  }
  const objects = new FileObjects(source);
  await objects.rebuildIndex(task);
  return read(objects);
}
