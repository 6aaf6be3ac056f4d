import { createCallQueue } from './callQueue';

function createRecordingQueue() {
  const enqueue = createCallQueue();
  const startedNames = [];
  const addCall = (name, priority, signals = []) =>
    enqueue(async () => startedNames.push(name), priority, signals);
  return { enqueue, startedNames, addCall };
}

test('runs waiting calls by priority, then in order of arrival', async () => {
  const { startedNames, addCall } = createRecordingQueue();
  await Promise.all([
    addCall('running', 'low'),
    addCall('index', 'low'),
    addCall('search', 'normal'),
    addCall('page 1', 'high'),
    addCall('page 2', 'high'),
  ]);
  expect(startedNames).toEqual(['running', 'page 1', 'page 2', 'search', 'index']);
});

test('never starts a call that was aborted while it waited', async () => {
  const { startedNames, addCall } = createRecordingQueue();
  const controller = new AbortController();
  addCall('running', 'high');
  const staleCall = addCall('stale', 'high', [controller.signal]);
  controller.abort();

  await expect(staleCall).rejects.toMatchObject({ code: 'cancelled' });
  await addCall('visible', 'high');
  expect(startedNames).toEqual(['running', 'visible']);
});

test('rejects a running call at once, and starts the next only when it has ended', async () => {
  const { enqueue, startedNames, addCall } = createRecordingQueue();
  const controller = new AbortController();
  let finishCall;
  const runningCall = enqueue(() => new Promise((resolve) => (finishCall = resolve)), 'high', [
    controller.signal,
  ]);
  const nextCall = addCall('next', 'high');
  controller.abort();

  await expect(runningCall).rejects.toMatchObject({ code: 'cancelled' });
  expect(startedNames).toEqual([]);
  finishCall();
  await nextCall;
  expect(startedNames).toEqual(['next']);
});

test('continues after a call fails', async () => {
  const { enqueue } = createRecordingQueue();
  await expect(enqueue(() => Promise.reject(new Error('broken')), 'high', [])).rejects.toThrow(
    'broken',
  );
  expect(await enqueue(async () => 'done', 'high', [])).toBe('done');
});
