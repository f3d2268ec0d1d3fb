import Slider from '@react-native-community/slider';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {createStepActionProps} from 'components/core';
import {formatKp} from 'content/format';
import {convertToThirds, MAX_KP} from 'domain/kp';
import {PALETTE} from 'theme/colors';
import {MIN_TOUCH_SIZE} from 'theme/layout';
import {clampValue} from 'utils/math';

interface KpSliderProps {
  /** Spoken by screen readers. */
  label: string;
  value: number;
  min?: number;
  /** Called for every step of a drag. */
  onChange: (kp: number) => void;
  /** Called when a drag ends, and after each screen reader step. */
  onChangeEnd?: (kp: number) => void;
}

/** Selects a Kp value in thirds. */
export function KpSlider({label, value, min = 0, onChange, onChangeEnd}: KpSliderProps): ReactNode {
  function handleValueChange(thirds: number): void {
    onChange(thirds / 3);
  }

  function handleSlidingComplete(thirds: number): void {
    onChangeEnd?.(thirds / 3);
  }

  function handleStep(step: number): void {
    const thirds = clampValue(convertToThirds(value) + step, convertToThirds(min), convertToThirds(MAX_KP));
    handleValueChange(thirds);
    handleSlidingComplete(thirds);
  }

  // The wrapper is the accessibility element, because the native slider announces a percentage instead of Kp.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={`Kp ${formatKp(value)}`}
      {...createStepActionProps(handleStep)}>
      <View aria-hidden>
        <Slider
          tapToSeek
          step={1}
          value={convertToThirds(value)}
          minimumValue={convertToThirds(min)}
          maximumValue={convertToThirds(MAX_KP)}
          onValueChange={handleValueChange}
          onSlidingComplete={handleSlidingComplete}
          minimumTrackTintColor={PALETTE.accent}
          maximumTrackTintColor={PALETTE.divider}
          thumbTintColor={PALETTE.text}
          style={{height: MIN_TOUCH_SIZE}}
        />
      </View>
    </View>
  );
}
