import type { Task } from '../core/task';

/** Work that yields wherever it can pause, so that synchronous and asynchronous callers share it. */
export type Steps<Result = void> = Generator<void, Result, void>;

export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

export async function runStepsInTask<Result>(steps: Steps<Result>, task: Task): Promise<Result> {
  let step = steps.next();
  while (!step.done) {
    if (task.isCheckpointDue()) await task.checkpoint();
    step = steps.next();
  }
  return step.value;
}
