import type {ReactNode} from 'react';
import type {DimensionValue} from 'react-native';
import Animated, {type CSSAnimationProperties, useReducedMotion} from 'react-native-reanimated';

import {type ColorToken, PALETTE} from 'theme/colors';
import {CARD_RADIUS} from 'theme/layout';

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: {from: {opacity: 1}, to: {opacity: 0.5}},
  animationDuration: '900ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  color?: ColorToken;
}

/** Holds the position of a card or a line of text that is loading. */
export function Skeleton({height, width = '100%', color = 'surface'}: SkeletonProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        {height, width, flexShrink: 1, borderRadius: CARD_RADIUS, backgroundColor: PALETTE[color]},
        !isMotionReduced && PULSE_ANIMATION,
      ]}
    />
  );
}
