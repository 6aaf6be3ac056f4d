import { useEffect, useState } from 'react';

import type { Chip } from '../../components/IconChip';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { showErrorToast } from '../../components/Toast';
import { updateSettings, useSettings } from '../../documents/settings';
import { getLanguageName } from '../../ocr/languages';
import { useServices } from '../../services/context';
import { resolveScanLanguages } from './scanLanguages';

export function ScanLanguageRow({ title, chip }: { title: string; chip: Chip }) {
  const { ocr } = useServices();
  const chosenLanguage = useSettings((settings) => settings.scanLanguage);
  const [supportedLanguages, setSupportedLanguages] = useState<string[]>([]);
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    ocr.listLanguages().then(setSupportedLanguages, showErrorToast);
  }, [ocr]);

  const automaticNames = resolveScanLanguages(null, supportedLanguages).map(getLanguageName);
  const options = supportedLanguages
    .map((language) => ({ value: language, label: getLanguageName(language) }))
    .sort((first, second) => (first.label < second.label ? -1 : 1));
  return (
    <>
      <ListRow
        chip={chip}
        title={title}
        value={chosenLanguage ? getLanguageName(chosenLanguage) : 'Automatic'}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<string | null>
        isOpen={isOpen}
        title="Scan language"
        subtitle="English is always recognised as well"
        chip={chip}
        options={[
          { value: null, label: 'Automatic', description: automaticNames.join(' and ') },
          ...options,
        ]}
        value={chosenLanguage}
        onChange={(scanLanguage) => updateSettings({ scanLanguage })}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
