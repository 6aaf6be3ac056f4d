import { isUnspacedBoundary } from '../../core/scripts';

/** After this long without a result, text that differs from the interim text is a new segment. */
const PAUSE_MS = 1500;
/** Shorter interim text is often replaced whole while the recognizer makes up its mind. */
const MIN_SETTLED_LENGTH = 12;

export interface Transcript {
  committedText: string;
  /** The segment in progress, which the recognizer may still revise. */
  interimText: string;
}

export const EMPTY_TRANSCRIPT: Transcript = { committedText: '', interimText: '' };

export function getTranscriptText({ committedText, interimText }: Transcript): string {
  if (!committedText || !interimText) return committedText + interimText;
  const separator = isUnspacedBoundary(committedText, interimText) ? '' : ' ';
  return committedText + separator + interimText;
}

export function commitInterimText(transcript: Transcript): Transcript {
  return { committedText: getTranscriptText(transcript), interimText: '' };
}

/** Character pairs compare text in scripts with and without spaces alike. */
function getBigrams(text: string): string[] {
  const padded = ` ${text.toLowerCase()}`;
  return Array.from({ length: padded.length - 1 }, (_, index) => padded.slice(index, index + 2));
}

/** iOS 17 and older can start a new segment without a final result for the previous one. */
function isNewSegment(interimText: string, text: string, pauseMs: number): boolean {
  if (interimText.length >= MIN_SETTLED_LENGTH && text.length <= interimText.length / 2) {
    // A spoken number collapses into digits.
    return pauseMs >= PAUSE_MS || !/\d/.test(text);
  }
  if (pauseMs < PAUSE_MS) return false;
  const bigrams = new Set(getBigrams(text));
  const sharedCount = getBigrams(interimText).filter((bigram) => bigrams.has(bigram)).length;
  return sharedCount < interimText.length / 2;
}

/** `pauseMs` is the time since the previous result. */
export function applyPartialResult(
  transcript: Transcript,
  text: string,
  pauseMs: number,
): Transcript {
  const interimText = text.trim();
  if (!interimText) return transcript;
  const { committedText } = isNewSegment(transcript.interimText, interimText, pauseMs)
    ? commitInterimText(transcript)
    : transcript;
  return { committedText, interimText };
}

export function applyFinalResult(transcript: Transcript, text: string): Transcript {
  // A final result always follows a pause, so the pause says nothing about its segment.
  return commitInterimText(applyPartialResult(transcript, text, 0));
}
