import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState } from 'react';

import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import type { Option } from '../../components/SegmentedControl';
import { updateSettings, useSettings } from '../../documents/settings';
import type { AdConsent } from '../../services/adProvider';

const CHIP = { icon: Megaphone, color: 'orange' } as const;

const OPTIONS: Option<AdConsent>[] = [
  {
    value: 'granted',
    label: 'On',
    description: 'An ad provider may use your advertising identifier',
  },
  { value: 'denied', label: 'Off', description: 'Ads are not based on you' },
  { value: 'unknown', label: 'Not chosen', description: 'Works like Off until you choose' },
];

export function AdConsentRow() {
  const adConsent = useSettings((settings) => settings.adConsent);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        chip={CHIP}
        title="Personalised ads"
        value={OPTIONS.find(({ value }) => value === adConsent)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title="Personalised ads"
        subtitle="Every tool works whatever you choose"
        chip={CHIP}
        options={OPTIONS}
        value={adConsent}
        onChange={(value) => updateSettings({ adConsent: value })}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
