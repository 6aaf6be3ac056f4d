import NativeSlider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { sizes, useColors } from '../theme';
import { Text } from './Text';

interface SliderProps {
  label: string;
  value: number;
  /** `value` as the user reads it, such as "30%". */
  valueText: string;
  minimum: number;
  maximum: number;
  step: number;
  onChange: (value: number) => void;
}

export function Slider({ label, value, valueText, minimum, maximum, step, onChange }: SliderProps) {
  const colors = useColors();
  return (
    <View>
      <View style={styles.labels}>
        <Text variant="strong">{label}</Text>
        <Text variant="strong" color="textSecondary">
          {valueText}
        </Text>
      </View>
      <NativeSlider
        accessibilityLabel={label}
        aria-valuemin={minimum}
        aria-valuemax={maximum}
        aria-valuenow={value}
        aria-valuetext={valueText}
        value={value}
        minimumValue={minimum}
        maximumValue={maximum}
        step={step}
        tapToSeek
        onValueChange={onChange}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.borderStrong}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  slider: { height: sizes.touchTarget },
});
