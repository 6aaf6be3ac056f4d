import fc from 'fast-check';

import {
  applyFinalResult,
  applyPartialResult,
  EMPTY_TRANSCRIPT,
  getTranscriptText,
} from './transcript';

function applyPartials(texts, pauseMs = 200) {
  return texts.reduce(
    (transcript, text) => applyPartialResult(transcript, text, pauseMs),
    EMPTY_TRANSCRIPT,
  );
}

test('a partial result replaces the one that it revises', () => {
  expect(getTranscriptText(applyPartials(['ice cream', 'I scream for']))).toBe('I scream for');
});

test('a number that collapses into digits is not repeated', () => {
  expect(getTranscriptText(applyPartials(['twelve hundred', '1,200']))).toBe('1,200');
});

test('a different word after a pause starts a new segment', () => {
  expect(getTranscriptText(applyPartials(['Yes', 'No'], 2000))).toBe('Yes No');
});

test('a segment that continues after a pause is not repeated', () => {
  expect(getTranscriptText(applyPartials(['The roof', 'The roof leaks'], 2000))).toBe(
    'The roof leaks',
  );
});

test('a new segment may start with the same word as the previous one', () => {
  expect(getTranscriptText(applyPartials(['The roof leaks badly', 'The']))).toBe(
    'The roof leaks badly The',
  );
});

test('Japanese segments are joined without a space', () => {
  const transcript = ['東京です。', 'はい'].reduce(applyFinalResult, EMPTY_TRANSCRIPT);
  expect(transcript.committedText).toBe('東京です。はい');
});

test('segments that grow word by word are each kept once', () => {
  const segments = fc.array(fc.lorem({ maxCount: 12 }), { minLength: 1, maxLength: 6 });
  fc.assert(
    fc.property(segments, (sentences) => {
      let transcript = EMPTY_TRANSCRIPT;
      for (const sentence of sentences) {
        const words = sentence.split(' ');
        for (let count = 1; count <= words.length; count++) {
          transcript = applyPartialResult(transcript, words.slice(0, count).join(' '), 2000);
        }
        transcript = applyFinalResult(transcript, ` ${sentence}`);
      }
      expect(transcript.committedText).toBe(sentences.join(' '));
    }),
  );
});
