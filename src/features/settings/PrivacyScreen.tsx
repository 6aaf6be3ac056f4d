import { useState } from 'react';
import { Platform, useWindowDimensions } from 'react-native';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useServices } from '../../services/context';
import { useColors } from '../../theme';
import { buildPrivacyPage } from './privacyPage';

export function PrivacyScreen() {
  const { WebViewHost } = useServices();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const [terminationCount, setTerminationCount] = useState(0);
  return (
    <Screen layout="fill" header={<ScreenHeader title="About privacy" />}>
      <WebViewHost
        key={terminationCount}
        accessibilityLabel="About privacy"
        source={{ html: buildPrivacyPage(colors, Platform.OS === 'ios' ? fontScale : 1) }}
        onTerminated={() => setTerminationCount(terminationCount + 1)}
        style={{ flex: 1, backgroundColor: colors.background }}
      />
    </Screen>
  );
}
