import Languages from 'lucide-react-native/icons/languages';

import { OptionSheet } from '../../components/OptionSheet';
import { updateSettings } from '../../documents/settings';
import { getLocaleName } from './locales';
import type { DictationLocale } from './useDictationLocale';

interface DictationLanguageSheetProps {
  locales: DictationLocale;
  isOpen: boolean;
  onClose: () => void;
}

export function DictationLanguageSheet({ locales, ...props }: DictationLanguageSheetProps) {
  const { chosenLocale, deviceLocale, supportedLocales = [] } = locales;
  const options = supportedLocales
    .map((locale) => ({ value: locale, label: getLocaleName(locale) }))
    .sort((first, second) => (first.label < second.label ? -1 : 1));
  return (
    <OptionSheet<string | null>
      {...props}
      title="Dictation language"
      chip={{ icon: Languages, color: 'pink' }}
      options={[
        { value: null, label: 'Same as this phone', description: getLocaleName(deviceLocale) },
        ...options,
      ]}
      value={chosenLocale}
      onChange={(dictationLocale) => updateSettings({ dictationLocale })}
    />
  );
}
