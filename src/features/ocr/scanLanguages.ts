import { getLocales } from 'expo-localization';

import { resolveLanguages } from '../../ocr/languages';

/** The engine's languages for `chosenLanguage`, which is null to follow the device. */
export function resolveScanLanguages(chosenLanguage: string | null, supportedLanguages: string[]) {
  const deviceLocales = getLocales().map(({ languageTag }) => languageTag);
  return resolveLanguages(chosenLanguage, deviceLocales, supportedLanguages);
}
