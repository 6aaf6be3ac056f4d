import { StyleSheet, View } from 'react-native';

import { type ChipColor, chipColors } from '../theme';
import { Icon, type LucideIcon } from './Icon';

export interface Chip {
  icon: LucideIcon;
  color: ChipColor;
}

const CHIP_SIZES = { small: 32, medium: 38, large: 48 };

interface IconChipProps extends Chip {
  size?: keyof typeof CHIP_SIZES;
}

export function IconChip({ icon, color, size = 'medium' }: IconChipProps) {
  const side = CHIP_SIZES[size];
  return (
    <View
      style={[
        styles.chip,
        { width: side, height: side, borderRadius: side * 0.3, backgroundColor: chipColors[color] },
      ]}
    >
      <Icon icon={icon} color="onAccent" size={Math.round(side * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({ chip: { alignItems: 'center', justifyContent: 'center' } });
