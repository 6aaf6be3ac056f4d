import { hasErrorCode } from '../../core/errors';
import { createTask, type Task } from '../../core/task';
import type { ByteSource } from '../../services/fileSystem';
import { getDict, getNumber } from '../objects';
import { unlockSecurity } from '../security/security';
import type { FileObjects } from './fileObjects';
import { readPageTree } from './pageTree';
import { readWithRepair } from './readWithRepair';
import { SourceReader } from './sourceReader';

/** Trusts /Count unless it is impossible or the file is damaged and may have lost pages. */
async function countPages(objects: FileObjects, fileSize: number, task: Task): Promise<number> {
  const count = getNumber(getDict(getDict(objects.trailer, 'Root'), 'Pages'), 'Count') ?? 0;
  const isPlausible = Number.isInteger(count) && count > 0 && count < fileSize;
  if (isPlausible && !objects.isRebuilt) return count;
  return (await readPageTree(objects.trailer, Infinity, task)).length;
}

export interface PdfSummary {
  /** Null if the file is locked and its page tree is encrypted. */
  pageCount: number | null;
  /** False for a file that has only an owner password. */
  needsPassword: boolean;
  /** True if the cross-reference was damaged and had to be rebuilt. */
  isRepaired: boolean;
  /**
   * The spelling of `password` that the file accepts, which can differ in Unicode normalization.
   * Other readers do not normalize, so they must be given this one.
   */
  acceptedPassword?: string;
}

/** Reads only the cross-reference and a few objects, so the file can have any size. */
export async function inspectPdf(source: ByteSource, password?: string): Promise<PdfSummary> {
  const task = createTask();
  return readWithRepair(new SourceReader(source), task, async (objects) => {
    try {
      objects.security = await unlockSecurity(objects.trailer, password, task);
    } catch (error) {
      if (!hasErrorCode(error, 'passwordRequired')) throw error;
      const isReadable = !objects.usesObjectStreams;
      const pageCount = isReadable ? await countPages(objects, source.size, task) : null;
      return { pageCount, needsPassword: true, isRepaired: objects.isRebuilt };
    }
    await objects.completeIndex(task);
    return {
      pageCount: await countPages(objects, source.size, task),
      needsPassword: objects.security?.needsPassword ?? false,
      isRepaired: objects.isRebuilt,
      acceptedPassword: objects.security?.acceptedPassword,
    };
  });
}
