import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { SCAN_FILTERS, type ScanFilter, type ScanSettings } from '../../services/scanImageCalls';
import { createThemedStyles, radii, spacing } from '../../theme';
import { areCornersValid } from './corners';
import { usePanelTileHeight } from './EditorPanel';
import type { Photo } from './photo';
import { useScanPreview } from './useScanPreview';

const FILTER_LABELS: Record<ScanFilter, string> = {
  original: 'Original',
  color: 'Colour',
  grayscale: 'Greyscale',
  blackAndWhite: 'Black and white',
};
const SWATCH_SIDE_PX = 320;

interface FilterPickerProps {
  photo: Photo;
  settings: ScanSettings;
  onChange: (filter: ScanFilter) => void;
}

function FilterOption({
  photo,
  settings,
  filter,
  onChange,
}: FilterPickerProps & { filter: ScanFilter }) {
  const styles = useStyles();
  const height = usePanelTileHeight();
  const canRender = !settings.corners || areCornersValid(settings.corners);
  const { uri } = useScanPreview(photo, canRender ? { ...settings, filter } : null, SWATCH_SIDE_PX);
  const isSelected = filter === settings.filter;
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={FILTER_LABELS[filter]}
      onPress={() => onChange(filter)}
      style={styles.option}
    >
      <View style={[styles.swatch, { height }, isSelected && styles.selectedSwatch]}>
        {uri ? (
          <Image
            accessibilityLabel=""
            source={{ uri }}
            contentPosition="top"
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        ) : null}
      </View>
      <Text
        variant="caption"
        color={isSelected ? 'primary' : 'textSecondary'}
        isCentered
        maxFontSizeMultiplier={1.2}
      >
        {FILTER_LABELS[filter]}
      </Text>
    </Pressable>
  );
}

export function FilterPicker(props: FilterPickerProps) {
  return (
    <View role="radiogroup" accessibilityLabel="Filter" style={useStyles().row}>
      {SCAN_FILTERS.map((filter) => (
        <FilterOption key={filter} filter={filter} {...props} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  option: { flex: 1, gap: spacing.xs },
  swatch: {
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  selectedSwatch: { borderColor: colors.primary },
}));
