import { AppError } from './errors';

const YIELD_INTERVAL_MS = 40;

export interface Progress {
  /** Completed share of the work, from 0 to 1. */
  fraction: number;
  /** Shown to the user, such as "Page 3 of 6". */
  label?: string;
}

/** Cancellation, progress and cooperative yielding for one long operation. */
export interface Task {
  readonly signal: AbortSignal;
  reportProgress(progress: Progress): void;
  /** Lets a hot loop skip the cost of `await checkpoint()` on most iterations. */
  isCheckpointDue(): boolean;
  /** Yields to the event loop if a yield is due, and throws `cancelled` if `signal` is aborted. */
  checkpoint(): Promise<void>;
}

interface TaskOptions {
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
}

export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new AppError('cancelled', 'signal was aborted');
}

export function createTask({
  signal = new AbortController().signal,
  onProgress,
}: TaskOptions = {}): Task {
  let lastYieldTime = Date.now();
  const isYieldDue = () => Date.now() - lastYieldTime >= YIELD_INTERVAL_MS;
  return {
    signal,
    reportProgress: (progress) => onProgress?.(progress),
    isCheckpointDue: () => signal.aborted || isYieldDue(),
    async checkpoint() {
      if (isYieldDue()) {
        await new Promise((resolve) => setTimeout(resolve, 0));
        lastYieldTime = Date.now();
      }
      throwIfCancelled(signal);
    },
  };
}

/** Returns a task whose progress from 0 to 1 is reported as `start` to `end` of `task`. */
export function createSubtask(task: Task, start: number, end: number): Task {
  return {
    ...task,
    reportProgress: (progress) =>
      task.reportProgress({ ...progress, fraction: start + progress.fraction * (end - start) }),
  };
}
