import ScanText from 'lucide-react-native/icons/scan-text';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Card } from '../../components/Card';
import { type Option, SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { TextInput } from '../../components/TextInput';
import { MAX_NAME_LENGTH } from '../../core/limits';
import { PAGE_SIZE_NAMES } from '../../core/pageSizes';
import { updateSettings, useSettings } from '../../documents/settings';
import type { ImagePageSize } from '../../pdf/images/pageLayout';
import { spacing } from '../../theme';

const PAGE_SIZE_OPTIONS: Option<ImagePageSize>[] = [
  { value: 'fit', label: 'Fit to image' },
  ...PAGE_SIZE_NAMES.map((name) => ({ value: name, label: name })),
];

interface ImageOptionsProps extends Pick<ViewProps, 'onLayout'> {
  name: string;
  defaultName: string;
  pageSize: ImagePageSize;
  onChangeName: (name: string) => void;
  onChangePageSize: (pageSize: ImagePageSize) => void;
}

export function ImageOptions({
  name,
  defaultName,
  pageSize,
  onChangeName,
  onChangePageSize,
  onLayout,
}: ImageOptionsProps) {
  const { isScanCleanupEnabled, isRecognitionEnabled } = useSettings();
  return (
    <Card hasDividers onLayout={onLayout}>
      <View style={styles.nameRow}>
        <Text variant="strong" color="textSecondary">
          Name
        </Text>
        <TextInput
          accessibilityLabel="Name"
          value={name}
          placeholder={defaultName}
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
          onChangeText={onChangeName}
          style={styles.nameInput}
        />
      </View>
      <View style={styles.pageSizeRow}>
        <SegmentedControl
          accessibilityLabel="Page size"
          options={PAGE_SIZE_OPTIONS}
          value={pageSize}
          onChange={onChangePageSize}
        />
      </View>
      <SwitchRow
        title="Clean up scans"
        subtitle="Crop, straighten and brighten"
        chip={{ icon: WandSparkles, color: 'blue' }}
        value={isScanCleanupEnabled}
        onChange={(value) => updateSettings({ isScanCleanupEnabled: value })}
      />
      <SwitchRow
        title="Run text recognition"
        subtitle="Search and copy the words"
        chip={{ icon: ScanText, color: 'violet' }}
        value={isRecognitionEnabled}
        onChange={(value) => updateSettings({ isRecognitionEnabled: value })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  nameRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
  },
  nameInput: { flex: 1 },
  pageSizeRow: { padding: spacing.sm },
});
