import { AppError } from '../core/errors';
import { createOperationRunner } from './operationRunner';

async function workUntilCancelled(task) {
  task.reportProgress({ fraction: 0.5, label: 'Page 3 of 6' });
  await new Promise((resolve) => task.signal.addEventListener('abort', resolve));
  await task.checkpoint();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('resolves to the result and ends as done', async () => {
  const runner = createOperationRunner();
  expect(await runner.run('Saving', async () => 7)).toBe(7);
  expect(runner.store.getState().state).toBe('done');
});

test('hides progress for the first second', () => {
  const runner = createOperationRunner();
  void runner.run('Saving', workUntilCancelled);
  jest.advanceTimersByTime(999);
  expect(runner.store.getState()).toMatchObject({ state: 'working', isProgressVisible: false });
});

test('shows the latest progress after one second', () => {
  const runner = createOperationRunner();
  void runner.run('Saving', workUntilCancelled);
  jest.advanceTimersByTime(1000);
  expect(runner.store.getState()).toMatchObject({
    isProgressVisible: true,
    progress: { fraction: 0.5, label: 'Page 3 of 6' },
  });
});

test('returns to idle when it is cancelled', async () => {
  const runner = createOperationRunner();
  const result = runner.run('Saving', workUntilCancelled);
  runner.cancel();
  expect(await result).toBeUndefined();
  expect(runner.store.getState().state).toBe('idle');
});

test('ignores a second run while one is working', async () => {
  const runner = createOperationRunner();
  const work = jest.fn(async () => 'saved');
  await Promise.all([runner.run('Saving', work), runner.run('Saving', work)]);
  expect(work).toHaveBeenCalledTimes(1);
});

test('describes a full disk as "Not enough space"', async () => {
  const runner = createOperationRunner();
  await runner.run('Saving', () => Promise.reject(new AppError('notEnoughSpace', 'ENOSPC')));
  expect(runner.store.getState()).toMatchObject({
    state: 'failed',
    errorMessage: 'Not enough space',
  });
});
