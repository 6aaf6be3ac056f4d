import { type FileInfo, type FileSystem, writeAtomically } from '../../services/fileSystem';

/*
 * Each move is atomic, but a series of moves is not. A journal lists the batch's destinations
 * until the last move is done, so that an interrupted batch can be undone, also after a crash.
 */

const JOURNAL_FILE_NAME = 'pending-batch.json';

/** A staged file's `uri`, size and timestamp, with the `name` that it gets in `documents`. */
export type Move = FileInfo;

type JournalEntry = Pick<FileInfo, 'name' | 'sizeBytes' | 'modifiedAt'>;

async function writeJournal(fileSystem: FileSystem, entries: readonly JournalEntry[]) {
  const journalUri = fileSystem.getUri('private', JOURNAL_FILE_NAME);
  const bytes = new TextEncoder().encode(JSON.stringify(entries));
  await writeAtomically(fileSystem, journalUri, (uri) => fileSystem.writeBytes(uri, bytes));
}

/** Deletes the files of an unfinished batch, except any that has been changed since. */
export async function undoInterruptedBatch(fileSystem: FileSystem): Promise<void> {
  const journalUri = fileSystem.getUri('private', JOURNAL_FILE_NAME);
  if (!(await fileSystem.getInfo(journalUri))) return;
  const journalText = new TextDecoder().decode(await fileSystem.readBytes(journalUri));
  for (const { name, sizeBytes, modifiedAt } of JSON.parse(journalText) as JournalEntry[]) {
    const file = await fileSystem.getInfo(fileSystem.getUri('documents', name));
    if (file?.sizeBytes === sizeBytes && file.modifiedAt === modifiedAt) {
      await fileSystem.delete(file.uri);
    }
  }
  await fileSystem.delete(journalUri);
}

/** Moves all of the files into the documents directory, or none. */
export async function moveBatch(fileSystem: FileSystem, moves: readonly Move[]): Promise<void> {
  async function moveFiles() {
    for (const { uri, name } of moves) {
      await fileSystem.replace(uri, fileSystem.getUri('documents', name));
    }
  }

  if (moves.length < 2) return moveFiles();
  await writeJournal(fileSystem, moves);
  try {
    await moveFiles();
    await fileSystem.delete(fileSystem.getUri('private', JOURNAL_FILE_NAME));
  } catch (error) {
    await undoInterruptedBatch(fileSystem);
    throw error;
  }
}
