import { AppError } from '../core/errors';
import type { CallPriority } from '../services/renderer';

const PRIORITIES: readonly CallPriority[] = ['high', 'normal', 'low'];

export type CallQueue = <Result>(
  run: () => Promise<Result>,
  priority: CallPriority,
  signals: readonly AbortSignal[],
) => Promise<Result>;

/** Runs one call at a time, by priority and then in order of arrival. */
export function createCallQueue(): CallQueue {
  const pendingCalls: Record<CallPriority, Set<() => Promise<void>>> = {
    high: new Set(),
    normal: new Set(),
    low: new Set(),
  };
  let isRunning = false;

  function runNextCall() {
    if (isRunning) return;
    for (const priority of PRIORITIES) {
      for (const call of pendingCalls[priority]) {
        pendingCalls[priority].delete(call);
        isRunning = true;
        void call().finally(() => {
          isRunning = false;
          runNextCall();
        });
        return;
      }
    }
  }

  return (run, priority, signals) =>
    new Promise((resolve, reject) => {
      const startCall = () => run().then(resolve, reject).finally(removeListeners);
      const removeListeners = () =>
        signals.forEach((signal) => signal.removeEventListener('abort', cancelCall));
      const cancelCall = () => {
        pendingCalls[priority].delete(startCall);
        removeListeners();
        reject(new AppError('cancelled', 'renderer call was aborted'));
      };
      if (signals.some((signal) => signal.aborted)) return cancelCall();
      signals.forEach((signal) => signal.addEventListener('abort', cancelCall));
      pendingCalls[priority].add(startCall);
      runNextCall();
    });
}
