import Slider from '@react-native-community/slider';
import { sizes } from '@senda/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SliderProps } from '../services/inputViews';

export function NativeSlider({
  label,
  activeColor,
  trackColor,
  onChange,
  ...rangeProps
}: SliderProps): ReactElement {
  return (
    <Slider
      {...rangeProps}
      accessibilityLabel={label}
      minimumTrackTintColor={activeColor}
      maximumTrackTintColor={trackColor}
      thumbTintColor={activeColor}
      tapToSeek
      onValueChange={onChange}
      // Also reports a touch that leaves the thumb at its start, which is an answer of the minimum.
      onSlidingComplete={onChange}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.minTarget },
});
