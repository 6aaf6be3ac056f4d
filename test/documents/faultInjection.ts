import { AppError } from '../../src/core/errors';
import type { OpenDatabase } from '../../src/services/database';
import type { FileSystem } from '../../src/services/fileSystem';

/** `allocate` steps need free space; `unlink` steps, which move or delete a file, do not. */
export type StepKind = 'allocate' | 'unlink';

export interface Faults {
  /** Runs before each write to the file system and each database commit. */
  onWriteStep: ((kind: StepKind) => void) | null;
  /** While set, every `allocate` step fails as it does on a full disk. */
  isDiskFull: boolean;
  /** Ends the process: no later write takes effect, and no caller resumes, not even to clean up. */
  crash(): void;
  readonly crashed: Promise<void>;
}

/** Wraps the storage services so that a test can fail or stop them at any write. */
export function injectFaults(realFileSystem: FileSystem, openRealDatabase: OpenDatabase) {
  let hasCrashed = false;
  let resolveCrashed: () => void;
  const faults: Faults = {
    onWriteStep: null,
    isDiskFull: false,
    crashed: new Promise((resolve) => (resolveCrashed = resolve)),
    crash() {
      hasCrashed = true;
      resolveCrashed();
    },
  };

  const createFileError = () => new AppError('notEnoughSpace', 'isDiskFull is set');
  const createSqliteError = () => new Error('database or disk is full');

  /** Returns false if the process has crashed. */
  function beginStep(kind: StepKind, createError: () => Error = createFileError): boolean {
    if (!hasCrashed) faults.onWriteStep?.(kind);
    if (hasCrashed) return false;
    if (faults.isDiskFull && kind === 'allocate') throw createError();
    return true;
  }

  function wrapWrite<Parameters extends unknown[], Result>(
    kind: StepKind,
    write: (...parameters: Parameters) => Promise<Result>,
    createError?: () => Error,
  ) {
    return async (...parameters: Parameters): Promise<Result> =>
      beginStep(kind, createError) ? write(...parameters) : new Promise(() => {});
  }

  const fileSystem: FileSystem = {
    ...realFileSystem,
    createSink: wrapWrite('allocate', async (uri: string) => {
      const sink = await realFileSystem.createSink(uri);
      return {
        // Two steps per write leave half of the bytes in the file when the second one fails.
        write(bytes: Uint8Array) {
          const middle = Math.floor(bytes.length / 2);
          if (beginStep('allocate')) sink.write(bytes.subarray(0, middle));
          if (beginStep('allocate')) sink.write(bytes.subarray(middle));
        },
        close: () => sink.close().then(wrapWrite('unlink', async () => {})),
      };
    }),
    writeBytes: wrapWrite('allocate', realFileSystem.writeBytes),
    writeBase64: wrapWrite('allocate', realFileSystem.writeBase64),
    copy: wrapWrite('allocate', realFileSystem.copy),
    replace: wrapWrite('unlink', realFileSystem.replace),
    delete: wrapWrite('unlink', realFileSystem.delete),
  };

  const openDatabase: OpenDatabase = async (...parameters) => {
    const database = await openRealDatabase(...parameters);
    const commit = wrapWrite('allocate', () => database.execAsync('COMMIT'), createSqliteError);
    return {
      ...database,
      execAsync: (sql) => (sql === 'COMMIT' ? commit() : database.execAsync(sql)),
    };
  };

  return { fileSystem, openDatabase, faults };
}
