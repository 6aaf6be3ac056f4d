import { ExpoSpeechRecognitionModule as Recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { supportsOnDeviceRecognition } from '../../modules/speech-availability';
import { createEmitter } from '../core/emitter';
import { clamp } from '../core/geometry';
import type {
  Dictation,
  DictationEvent,
  DictationFailure,
  ModelDownloadResult,
} from '../services/dictation';

/** Before Android 13 the library uses the default recognizer, which may send audio to a server. */
const MIN_ANDROID_API_LEVEL = 33;
/** The recognizer does not always send `end` after an error or `stop`. */
const END_TIMEOUT_MS = 3000;
/** `volumechange` reports -2 to 10, and values below 0 are inaudible. */
const MAX_VOLUME = 10;

const SILENCE_ERROR_CODES = ['no-speech', 'speech-timeout'];

const FAILURES_BY_ERROR_CODE: Record<string, DictationFailure> = {
  'not-allowed': 'permissionDenied',
  'service-not-allowed': Platform.OS === 'ios' ? 'languageUnavailable' : 'permissionDenied',
  'language-not-supported': 'languageUnavailable',
  'audio-capture': 'microphoneUnavailable',
};

function isSupported(): boolean {
  if (Platform.OS !== 'android') return true;
  return Platform.Version >= MIN_ANDROID_API_LEVEL && Recognizer.supportsOnDeviceRecognition();
}

/** `requiresOnDeviceRecognition` is ignored where it cannot be met, so this check guards `start`. */
async function isOfflineAvailable(locale: string): Promise<boolean> {
  if (!isSupported()) return false;
  const { locales, installedLocales } = await Recognizer.getSupportedLocales({});
  if (Platform.OS === 'android') return installedLocales.includes(locale);
  // For an unlisted locale, iOS answers for the keyboard's language.
  return locales.includes(locale) && supportsOnDeviceRecognition(locale);
}

/** On Android a request pauses the activity even if the permission is already granted. */
async function ensureMicrophonePermission(): Promise<boolean> {
  if ((await Recognizer.getMicrophonePermissionsAsync()).granted) return true;
  return (await Recognizer.requestMicrophonePermissionsAsync()).granted;
}

async function downloadModel(locale: string): Promise<ModelDownloadResult> {
  const { status } = await Recognizer.androidTriggerOfflineModelDownload({ locale });
  return status === 'download_success' ? 'installed' : 'requested';
}

interface Session {
  isStopping: boolean;
  failure?: DictationFailure;
  endTimer?: ReturnType<typeof setTimeout>;
}

export function createDeviceDictation(): Dictation {
  const events = createEmitter<DictationEvent>();
  let session: Session | undefined;

  function endSession() {
    if (!session) return;
    const { failure, endTimer } = session;
    clearTimeout(endTimer);
    session = undefined;
    events.emit({ type: 'end', failure });
  }

  function startEndTimer(currentSession: Session) {
    currentSession.endTimer ??= setTimeout(() => {
      Recognizer.abort();
      endSession();
    }, END_TIMEOUT_MS);
  }

  Recognizer.addListener('result', ({ isFinal, results }) => {
    if (!session) return;
    events.emit({ type: isFinal ? 'final' : 'partial', text: results[0]?.transcript ?? '' });
  });
  Recognizer.addListener('volumechange', ({ value }) => {
    events.emit({ type: 'level', level: clamp(value / MAX_VOLUME, 0, 1) });
  });
  Recognizer.addListener('error', ({ error }) => {
    if (!session) return;
    // Android reports the error `client` in answer to `stop`.
    if (!session.isStopping && !SILENCE_ERROR_CODES.includes(error)) {
      session.failure ??= FAILURES_BY_ERROR_CODE[error] ?? 'interrupted';
    }
    startEndTimer(session);
  });
  Recognizer.addListener('end', endSession);

  async function findStartFailure(locale: string): Promise<DictationFailure | undefined> {
    if (!(await ensureMicrophonePermission())) return 'permissionDenied';
    const isAvailable = await isOfflineAvailable(locale).catch(() => false);
    return isAvailable ? undefined : 'languageUnavailable';
  }

  return {
    isSupported,
    isOfflineAvailable,
    listLocales: async () => (await Recognizer.getSupportedLocales({})).locales,
    downloadModel: Platform.OS === 'android' ? downloadModel : undefined,
    async start(locale) {
      const newSession: Session = { isStopping: false };
      clearTimeout(session?.endTimer);
      session = newSession;
      newSession.failure = await findStartFailure(locale);
      if (session !== newSession) return;
      if (newSession.failure || newSession.isStopping) {
        endSession();
        return;
      }
      Recognizer.start({
        lang: locale,
        requiresOnDeviceRecognition: true,
        continuous: true,
        interimResults: true,
        addsPunctuation: true,
        maxAlternatives: 1,
        iosTaskHint: 'dictation',
        androidIntentOptions: { EXTRA_MASK_OFFENSIVE_WORDS: false },
        volumeChangeEventOptions: { enabled: true, intervalMillis: 100 },
      });
    },
    stop() {
      if (!session) return;
      session.isStopping = true;
      startEndTimer(session);
      Recognizer.stop();
    },
    subscribe: events.subscribe,
  };
}
