import type {ReactNode} from 'react';
import {type Control, type FieldPathByValue, type FieldValues, useController} from 'react-hook-form';
import Animated, {useReducedMotion} from 'react-native-reanimated';

import {ListRow} from 'components/content/ListRow';
import {Column, TouchTarget} from 'components/core';
import {PALETTE} from 'theme/colors';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 2;
const THUMB_SIZE = 26;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;
const TRANSITION_MS = 150;

interface SwitchIndicatorProps {
  isOn: boolean;
}

interface SwitchFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, boolean>;
  title: string;
  subtitle: string;
}

function SwitchIndicator({isOn}: SwitchIndicatorProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Column
      background={isOn ? 'accent' : 'divider'}
      radius={THUMB_SIZE}
      padding={TRACK_PADDING}
      style={{width: TRACK_WIDTH}}>
      <Animated.View
        style={{
          width: THUMB_SIZE,
          height: THUMB_SIZE,
          borderRadius: THUMB_SIZE / 2,
          backgroundColor: PALETTE.text,
          transform: [{translateX: isOn ? THUMB_TRAVEL : 0}],
          transitionProperty: 'transform',
          transitionDuration: isMotionReduced ? 0 : TRANSITION_MS,
        }}
      />
    </Column>
  );
}

/** A list row bound to one boolean field of a react-hook-form form. The whole row is the switch. */
export function SwitchField<Values extends FieldValues>({
  control,
  name,
  title,
  subtitle,
}: SwitchFieldProps<Values>): ReactNode {
  const {value, onChange} = useController({control, name}).field;

  function handlePress(): void {
    onChange(!value);
  }

  return (
    <TouchTarget
      role="switch"
      aria-checked={value}
      aria-label={title}
      accessibilityHint={subtitle}
      onPress={handlePress}>
      <ListRow title={title} subtitle={subtitle} accessory={<SwitchIndicator isOn={value} />} />
    </TouchTarget>
  );
}
