import languages from 'iso-639-1';

/** Languages that the recognizers offer and ISO 639-1 lacks. */
const EXTRA_LANGUAGE_NAMES: Record<string, string> = {
  cmn: 'Mandarin',
  fil: 'Filipino',
  wuu: 'Shanghainese',
  yue: 'Cantonese',
};

const SUBTAG_NAMES: Record<string, string> = {
  GB: 'UK',
  Hans: 'Simplified',
  Hant: 'Traditional',
  '419': 'Latin America',
};

/** "en-GB" gives "English (UK)". Hermes has no `Intl.DisplayNames`. */
export function getLocaleName(locale: string): string {
  const [language = '', ...subtags] = locale.split(/[-_]/);
  const name = EXTRA_LANGUAGE_NAMES[language] ?? (languages.getName(language) || language);
  const details = subtags.map((subtag) => SUBTAG_NAMES[subtag] ?? subtag).join(', ');
  return details ? `${name} (${details})` : name;
}

function splitLocale(locale: string) {
  const [language = '', ...subtags] = locale.toLowerCase().split(/[-_]/);
  // Android's recognizer lists Chinese as Mandarin.
  return { language: language === 'cmn' ? 'zh' : language, subtags };
}

/** The region to prefer where it does not have the language's own code, as de-DE does. */
const PRIMARY_REGIONS: Record<string, string> = { en: 'us', zh: 'cn', pt: 'br' };

/** Returns the supported locale nearest to `locale`, or undefined if none has its language. */
export function findNearestLocale(locale: string, supportedLocales: string[]): string | undefined {
  const { language, subtags } = splitLocale(locale);
  const candidates = supportedLocales.filter((tag) => splitLocale(tag).language === language);
  const preferredSubtags = [...subtags].reverse().concat(PRIMARY_REGIONS[language] ?? language);
  const matches = preferredSubtags.flatMap((subtag) =>
    candidates.filter((tag) => splitLocale(tag).subtags.includes(subtag)),
  );
  return matches[0] ?? candidates[0];
}
