import { createEmitter } from '../../src/core/emitter';
import type { Dictation, DictationEvent } from '../../src/services/dictation';

const WORD_INTERVAL_MS = 160;
const LOCALES = ['en-GB', 'en-US', 'de-DE', 'es-ES', 'fr-FR', 'ja-JP'];
const SENTENCES = [
  'Notes from the site visit.',
  'The roof needs two new tiles and the gutter is blocked.',
  'We should ask for a quote before Friday.',
];

function* generateScript(): Generator<DictationEvent, undefined> {
  for (const sentence of SENTENCES) {
    const words = sentence.split(' ');
    for (let wordCount = 1; wordCount <= words.length; wordCount++) {
      yield { type: 'partial', text: words.slice(0, wordCount).join(' ') };
    }
    yield { type: 'final', text: sentence };
  }
}

/**
 * Dictates a fixed script. `scenario` is `denied`, `busy` (the microphone), `interrupted`,
 * `unsupported` (no offline recognition at all), `missing-language` (only English is installed)
 * or null.
 */
export function createFakeDictation(scenario: string | null): Dictation {
  const events = createEmitter<DictationEvent>();
  const installedLocales = new Set(
    LOCALES.filter((locale) => scenario !== 'missing-language' || locale.startsWith('en')),
  );
  const script = generateScript();
  let timer: ReturnType<typeof setInterval> | undefined;

  function emitNextWord() {
    const event = script.next().value;
    events.emit({ type: 'level', level: event ? 0.25 + Math.random() * 0.75 : 0 });
    if (event) events.emit(event);
  }

  return {
    isSupported: () => scenario !== 'unsupported',
    listLocales: async () => LOCALES,
    isOfflineAvailable: async (locale) => installedLocales.has(locale),
    async downloadModel(locale) {
      installedLocales.add(locale);
      return 'installed';
    },
    async start(locale) {
      if (!installedLocales.has(locale)) {
        events.emit({ type: 'end', failure: 'languageUnavailable' });
      } else if (scenario === 'denied') {
        events.emit({ type: 'end', failure: 'permissionDenied' });
      } else if (scenario === 'busy') {
        events.emit({ type: 'end', failure: 'microphoneUnavailable' });
      } else if (scenario === 'interrupted') {
        events.emit({ type: 'end', failure: 'interrupted' });
      } else {
        timer = setInterval(emitNextWord, WORD_INTERVAL_MS);
      }
    },
    stop() {
      clearInterval(timer);
      events.emit({ type: 'end' });
    },
    subscribe: events.subscribe,
  };
}
