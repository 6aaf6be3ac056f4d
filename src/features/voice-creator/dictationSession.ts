import { createStore } from 'zustand/vanilla';

import type { Dictation, DictationEvent, DictationFailure } from '../../services/dictation';
import {
  applyFinalResult,
  applyPartialResult,
  commitInterimText,
  EMPTY_TRANSCRIPT,
  type Transcript,
} from './transcript';

/** A recognizer that ends this quickly, this many times in a row, is not going to recover. */
const MIN_RUN_DURATION_MS = 1000;
const MAX_SHORT_RUN_COUNT = 3;
export const DOUBLE_TAP_MS = 300;

export interface SessionState {
  /** `paused` follows an interruption; `finished` follows the user's own stop. */
  status: 'idle' | 'listening' | 'stopping' | 'paused' | 'finished';
  transcript: Transcript;
  failure?: DictationFailure;
}

/** Collects one transcript over any number of the recognizer's runs. */
export function createDictationSession(dictation: Dictation) {
  const store = createStore<SessionState>(() => ({ status: 'idle', transcript: EMPTY_TRANSCRIPT }));
  let locale = '';
  let statusAfterStop: 'paused' | 'finished' = 'finished';
  let userStartTime = 0;
  let runStartTime = 0;
  let resultTime = 0;
  let shortRunCount = 0;
  let isStarting = false;

  function startRun() {
    runStartTime = Date.now();
    isStarting = true;
    dictation
      .start(locale)
      .finally(() => (isStarting = false))
      .catch(() => handleEnd('interrupted'));
  }

  function handleEnd(failure: DictationFailure | undefined) {
    const { status, transcript } = store.getState();
    if (status !== 'listening' && status !== 'stopping') return;
    store.setState({ transcript: commitInterimText(transcript) });
    shortRunCount = Date.now() - runStartTime < MIN_RUN_DURATION_MS ? shortRunCount + 1 : 0;
    if (failure) store.setState({ status: 'paused', failure });
    else if (status === 'stopping') store.setState({ status: statusAfterStop });
    else if (shortRunCount < MAX_SHORT_RUN_COUNT) startRun();
    else store.setState({ status: 'paused', failure: 'interrupted' });
  }

  function handleEvent(event: DictationEvent) {
    const { transcript } = store.getState();
    if (event.type === 'partial') {
      const pauseMs = Date.now() - resultTime;
      resultTime = Date.now();
      store.setState({ transcript: applyPartialResult(transcript, event.text, pauseMs) });
    } else if (event.type === 'final') {
      store.setState({ transcript: applyFinalResult(transcript, event.text) });
    } else if (event.type === 'end') {
      handleEnd(event.failure);
    }
  }

  function stopListening(nextStatus: typeof statusAfterStop) {
    if (store.getState().status !== 'listening') return;
    statusAfterStop = nextStatus;
    store.setState({ status: 'stopping' });
    dictation.stop();
  }

  function start(newLocale: string) {
    const { status } = store.getState();
    if (status === 'listening' || status === 'stopping') return;
    locale = newLocale;
    userStartTime = Date.now();
    shortRunCount = 0;
    store.setState({ status: 'listening', failure: undefined });
    startRun();
  }

  return {
    store,
    /** Starts to receive events. The returned function releases the microphone. */
    connect(): () => void {
      const unsubscribe = dictation.subscribe(handleEvent);
      return () => {
        stopListening('paused');
        unsubscribe();
      };
    },
    start,
    /** Ignored while starting, because Android's permission prompt puts the app in the background. */
    pause() {
      if (!isStarting) stopListening('paused');
    },
    finish: () => stopListening('finished'),
    /** Starts or finishes. The second tap of a double tap does not undo the start. */
    toggle(newLocale: string) {
      if (store.getState().status !== 'listening') return start(newLocale);
      const hasResult = resultTime >= userStartTime;
      if (hasResult || Date.now() - userStartTime >= DOUBLE_TAP_MS) stopListening('finished');
    },
    clearFailure: () => store.setState({ failure: undefined }),
  };
}

export type DictationSession = ReturnType<typeof createDictationSession>;
