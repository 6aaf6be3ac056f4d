import { useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';

import { useSettings } from '../../documents/settings';
import { useServices } from '../../services/context';
import { findNearestLocale } from './locales';

/** The locale to dictate in: the one chosen in Settings, or the supported one nearest the device's. */
export function useDictationLocale() {
  const { dictation } = useServices();
  const [{ languageTag }] = useLocales();
  const chosenLocale = useSettings((settings) => settings.dictationLocale);
  const [supportedLocales, setSupportedLocales] = useState<string[]>();

  useEffect(() => {
    dictation.listLocales().then(setSupportedLocales, () => setSupportedLocales([]));
  }, [dictation]);

  const deviceLocale = findNearestLocale(languageTag, supportedLocales ?? []) ?? languageTag;
  return { locale: chosenLocale ?? deviceLocale, chosenLocale, deviceLocale, supportedLocales };
}

export type DictationLocale = ReturnType<typeof useDictationLocale>;
