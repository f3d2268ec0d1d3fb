import type {ReactNode} from 'react';
import {StyleSheet, type ViewStyle} from 'react-native';
import Animated, {type CSSAnimationProperties, useReducedMotion} from 'react-native-reanimated';

import type {ForecastSection} from 'routes';
import {PALETTE} from 'theme/colors';
import {CARD_RADIUS} from 'theme/layout';

export const HIGHLIGHT_DURATION_MS = 2500;

const CARD_BOUNDS: ViewStyle = {top: 0, right: 0, bottom: 0, left: 0, borderRadius: CARD_RADIUS};
const FADE_ANIMATION: CSSAnimationProperties = {
  animationName: {'0%': {opacity: 1}, '70%': {opacity: 1}, '100%': {opacity: 0}},
  animationDuration: HIGHLIGHT_DURATION_MS,
  animationFillMode: 'forwards',
};

const styles = StyleSheet.create({
  outline: {position: 'absolute', borderWidth: 1.5, borderColor: PALETTE.accent, pointerEvents: 'none'},
});

interface SectionHighlightProps {
  section: ForecastSection;
  /** Relative to the parent view. The default outlines a card. */
  bounds?: ViewStyle;
}

/** An outline that fades out. */
export function SectionHighlight({section, bounds = CARD_BOUNDS}: SectionHighlightProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      testID={`highlight-${section}`}
      style={[styles.outline, bounds, !isMotionReduced && FADE_ANIMATION]}
    />
  );
}
