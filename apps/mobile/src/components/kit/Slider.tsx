import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, useColors } from '../../theme';

export interface SliderProps {
  label: string;
  /** The value in words, for screen readers. */
  valueText: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

/** Whole numbers only. It takes the rest of its row. */
export function Slider({ label, valueText, value, min, max, onChange }: SliderProps): ReactElement {
  const colors = useColors();
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={1}
      tapToSeek
      onValueChange={onChange}
      minimumTrackTintColor={colors.brand}
      maximumTrackTintColor={colors.fieldLine}
      thumbTintColor={colors.brand}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: TOUCH_TARGET } });
