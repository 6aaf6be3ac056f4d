import { ExpoSpeechRecognitionModule as Recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { createDictationSession } from '../features/voice-creator/dictationSession';
import { createDeviceDictation } from './dictation';

const mockListeners = {};

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    addListener: (name, listener) => (mockListeners[name] = listener),
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: async () => {
      const locales = ['en-GB', 'de-DE'];
      // iOS lists every locale as installed.
      const isIos = require('react-native').Platform.OS === 'ios';
      return { locales, installedLocales: isIos ? locales : ['en-GB'] };
    },
    getMicrophonePermissionsAsync: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(),
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
  },
}));
jest.mock('../../modules/speech-availability', () => ({
  supportsOnDeviceRecognition: async (locale) => locale !== 'de-DE',
}));

const emitResult = (isFinal, ...transcripts) =>
  mockListeners.result({ isFinal, results: transcripts.map((transcript) => ({ transcript })) });
const emitError = (error) => mockListeners.error({ error });
const emitEnd = () => mockListeners.end();
const setApiLevel = (level) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level);

async function startSession(locale = 'en-GB') {
  const session = createDictationSession(createDeviceDictation());
  session.connect();
  session.start(locale);
  await jest.advanceTimersByTimeAsync(0);
  return { ...session, getText: () => session.store.getState().transcript.committedText };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  setApiLevel(34);
  Recognizer.getMicrophonePermissionsAsync.mockResolvedValue({ granted: false });
  Recognizer.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: true });
});

test('starts the recognizer on the device', async () => {
  await startSession();
  expect(Recognizer.start).toHaveBeenCalledWith(
    expect.objectContaining({ lang: 'en-GB', requiresOnDeviceRecognition: true }),
  );
});

test.each(['de-DE', 'xx-XX'])('never starts in %s, which has no offline model', async (locale) => {
  const session = await startSession(locale);
  expect(Recognizer.start).not.toHaveBeenCalled();
  expect(session.store.getState().failure).toBe('languageUnavailable');
});

test('only Android depends on the system version', () => {
  setApiLevel(32);
  expect(createDeviceDictation().isSupported()).toBe(Platform.OS === 'ios');
});

test('reports a denied permission', async () => {
  Recognizer.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: false });
  const session = await startSession();
  expect(session.store.getState().failure).toBe('permissionDenied');
});

test('does not request a permission that is already granted', async () => {
  Recognizer.getMicrophonePermissionsAsync.mockResolvedValue({ granted: true });
  await startSession();
  expect(Recognizer.requestMicrophonePermissionsAsync).not.toHaveBeenCalled();
  expect(Recognizer.start).toHaveBeenCalledTimes(1);
});

test('starts although the permission prompt put the app in the background', async () => {
  let answerPrompt;
  Recognizer.requestMicrophonePermissionsAsync.mockReturnValue(
    new Promise((resolve) => (answerPrompt = resolve)),
  );
  const session = await startSession();
  session.pause();
  answerPrompt({ granted: true });
  await jest.advanceTimersByTimeAsync(0);
  expect(Recognizer.start).toHaveBeenCalledTimes(1);
});

test('stops the recognizer on pause', async () => {
  const session = await startSession();
  session.pause();
  expect(Recognizer.stop).toHaveBeenCalledTimes(1);
});

test('keeps the interim text when stop is answered by the error "client"', async () => {
  const session = await startSession();
  emitResult(false, 'hello world');
  session.finish();
  emitError('client');
  emitEnd();
  expect(session.getText()).toBe('hello world');
  expect(session.store.getState()).toMatchObject({ status: 'finished', failure: undefined });
});

test('keeps a segment that gets no final result', async () => {
  const session = await startSession();
  emitResult(false, 'first sentence');
  emitResult(false, 'second');
  emitResult(true);
  expect(session.getText()).toBe('first sentence second');
});

test('restarts after an unrequested end', async () => {
  const session = await startSession();
  emitResult(true, 'one');
  emitEnd();
  await jest.advanceTimersByTimeAsync(0);
  emitResult(true, 'two');
  expect(Recognizer.start).toHaveBeenCalledTimes(2);
  expect(session.getText()).toBe('one two');
});

test('keeps listening through silence', async () => {
  const session = await startSession();
  emitError('no-speech');
  emitEnd();
  expect(session.store.getState().status).toBe('listening');
});

test('stops restarting a recognizer that always ends at once', async () => {
  Recognizer.start.mockImplementation(emitEnd);
  const session = await startSession();
  Recognizer.start.mockReset();
  expect(session.store.getState()).toMatchObject({ status: 'paused', failure: 'interrupted' });
});

test('pauses with the text kept after an interruption', async () => {
  const session = await startSession();
  emitResult(false, 'hello');
  emitError('interrupted');
  emitEnd();
  expect(session.getText()).toBe('hello');
  expect(session.store.getState()).toMatchObject({ status: 'paused', failure: 'interrupted' });
});

test('finishes although the recognizer never sends its end event', async () => {
  const session = await startSession();
  session.finish();
  await jest.runAllTimersAsync();
  expect(session.store.getState().status).toBe('finished');
});
