import { createDictationSession, DOUBLE_TAP_MS } from './dictationSession';

function startSession() {
  const dictation = { start: jest.fn(async () => {}), stop: jest.fn() };
  const session = createDictationSession(dictation);
  session.toggle('en-GB');
  return { session, dictation };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a double tap on the microphone keeps listening', () => {
  const { session, dictation } = startSession();
  jest.advanceTimersByTime(DOUBLE_TAP_MS - 1);
  session.toggle('en-GB');

  expect(dictation.stop).not.toHaveBeenCalled();
});

test('a later tap stops listening', () => {
  const { session, dictation } = startSession();
  jest.advanceTimersByTime(DOUBLE_TAP_MS);
  session.toggle('en-GB');

  expect(dictation.stop).toHaveBeenCalledTimes(1);
});
