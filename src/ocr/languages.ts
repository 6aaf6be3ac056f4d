const ENGLISH = 'en';

/** Every language of Tesseract's bundled data and of Vision. Hermes has no Intl.DisplayNames. */
const LANGUAGE_NAMES: Record<string, string> = {
  ar: 'Arabic',
  ars: 'Arabic (Najdi)',
  cs: 'Czech',
  da: 'Danish',
  de: 'German',
  en: 'English',
  es: 'Spanish',
  fi: 'Finnish',
  fr: 'French',
  hi: 'Hindi',
  id: 'Indonesian',
  it: 'Italian',
  ja: 'Japanese',
  ko: 'Korean',
  mr: 'Marathi',
  ms: 'Malay',
  nb: 'Norwegian Bokmål',
  nl: 'Dutch',
  nn: 'Norwegian Nynorsk',
  no: 'Norwegian',
  pl: 'Polish',
  pt: 'Portuguese',
  ro: 'Romanian',
  ru: 'Russian',
  sv: 'Swedish',
  th: 'Thai',
  tr: 'Turkish',
  uk: 'Ukrainian',
  vi: 'Vietnamese',
  'yue-Hans': 'Cantonese (Simplified)',
  'yue-Hant': 'Cantonese (Traditional)',
  'zh-Hans': 'Chinese (Simplified)',
  'zh-Hant': 'Chinese (Traditional)',
};

const TRADITIONAL_CHINESE_SUBTAGS = ['Hant', 'TW', 'HK', 'MO'];

export function getLanguageName(language: string): string {
  return LANGUAGE_NAMES[language] ?? language;
}

/** Drops a locale's region, and keeps the script only for Chinese: `zh-TW` gives `zh-Hant`. */
export function convertLocaleToLanguage(locale: string): string {
  const [language = '', ...subtags] = locale.split(/[-_]/);
  if (language !== 'zh' && language !== 'yue') return language;
  const isTraditional =
    !subtags.includes('Hans') && subtags.some((tag) => TRADITIONAL_CHINESE_SUBTAGS.includes(tag));
  return `${language}-${isTraditional ? 'Hant' : 'Hans'}`;
}

/**
 * Returns the main language, then English. The main language is the user's choice, or else that
 * of the first device locale that the engine supports.
 */
export function resolveLanguages(
  chosenLanguage: string | null,
  deviceLocales: readonly string[],
  supportedLanguages: readonly string[],
): string[] {
  const mainLanguage = [chosenLanguage, ...deviceLocales.map(convertLocaleToLanguage)].find(
    (language) => language !== null && supportedLanguages.includes(language),
  );
  return mainLanguage && mainLanguage !== ENGLISH ? [mainLanguage, ENGLISH] : [ENGLISH];
}
