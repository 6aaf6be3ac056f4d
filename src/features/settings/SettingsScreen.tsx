import Constants from 'expo-constants';
import Mic from 'lucide-react-native/icons/mic';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Signature from 'lucide-react-native/icons/signature';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { formatNumber } from '../../core/format';
import { PAGE_SIZE_NAMES } from '../../core/pageSizes';
import { useSignatures } from '../../documents/hooks';
import { updateSettings, useSettings } from '../../documents/settings';
import { spacing } from '../../theme';
import { OCR_CHIP } from '../ocr/chip';
import { ScanLanguageRow } from '../ocr/ScanLanguageRow';
import { useAppNavigation } from '../routes';
import { DictationLanguageSheet } from '../voice-creator/DictationLanguageSheet';
import { getLocaleName } from '../voice-creator/locales';
import { useDictationLocale } from '../voice-creator/useDictationLocale';
import { AdConsentRow } from './AdConsentRow';

const PAGE_SIZE_OPTIONS = PAGE_SIZE_NAMES.map((name) => ({ value: name, label: name }));

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="label" color="textSecondary" style={styles.sectionTitle}>
        {title}
      </Text>
      <Card hasDividers>{children}</Card>
    </View>
  );
}

function DictationLanguageRow() {
  const locales = useDictationLocale();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        chip={{ icon: Mic, color: 'pink' }}
        title="Dictation language"
        value={getLocaleName(locales.locale)}
        onPress={() => setIsOpen(true)}
      />
      <DictationLanguageSheet locales={locales} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

export function SettingsScreen() {
  const navigation = useAppNavigation();
  const defaultPageSize = useSettings((settings) => settings.defaultPageSize);
  const signatureCount = useSignatures().length;
  return (
    <Screen isTab layout="scroll" header={<ScreenHeader isTab title="Settings" />}>
      <Section title="Default page size">
        <View style={styles.control}>
          <SegmentedControl
            accessibilityLabel="Default page size"
            options={PAGE_SIZE_OPTIONS}
            value={defaultPageSize}
            onChange={(value) => updateSettings({ defaultPageSize: value })}
          />
        </View>
      </Section>
      <Section title="Tools">
        <DictationLanguageRow />
        <ScanLanguageRow title="Scan language" chip={OCR_CHIP} />
        <ListRow
          chip={{ icon: Signature, color: 'blue' }}
          title="Saved signatures"
          value={signatureCount === 0 ? 'None' : formatNumber(signatureCount)}
          onPress={() => navigation.navigate('Signatures')}
        />
      </Section>
      <Section title="Privacy">
        <AdConsentRow />
        <ListRow
          chip={{ icon: ShieldCheck, color: 'green' }}
          title="About privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
      </Section>
      <Section title="About">
        <ListRow
          chip={{ icon: Scale, color: 'slate' }}
          title="Open-source licences"
          onPress={() => navigation.navigate('Licences')}
        />
      </Section>
      <Text variant="metadata" color="textSecondary" isCentered>
        Sheaf {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.xs },
  sectionTitle: { paddingLeft: 6 },
  control: { padding: 10 },
});
