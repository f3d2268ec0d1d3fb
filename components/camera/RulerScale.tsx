import {range} from 'd3-array';
import {type ReactNode, useId} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import Svg, {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';

import {Column} from 'components/core';
import {CAMERA_COLORS} from 'theme/camera';
import {PALETTE} from 'theme/colors';

export const STOP_WIDTH = 24;

const TICKS_PER_STOP = 3;
/** Keeps the strokes of the first and last tick inside the drawing. */
const END_PADDING = 2;
const FADE_STOPS = [
  {offset: 0, stopOpacity: 1},
  {offset: 0.25, stopOpacity: 0},
  {offset: 0.75, stopOpacity: 0},
  {offset: 1, stopOpacity: 1},
];

interface RulerScaleProps {
  height: number;
  stopCount: number;
  stopIndex: number;
}

function createTickPath(tickCount: number, spacing: number, centerY: number, length: number): string {
  return range(tickCount)
    .map(tickIndex => `M${END_PADDING + tickIndex * spacing} ${centerY - length / 2}v${length}`)
    .join('');
}

/** Draws the ticks with the one at `stopIndex` under the center marker. */
export function RulerScale({height, stopCount, stopIndex}: RulerScaleProps): ReactNode {
  const fadeId = useId();
  const isMotionReduced = useReducedMotion();
  const minorTicks = createTickPath((stopCount - 1) * TICKS_PER_STOP, STOP_WIDTH / TICKS_PER_STOP, height / 2, 9);
  const majorTicks = createTickPath(stopCount, STOP_WIDTH, height / 2, 18);
  return (
    <Column align="center" justify="center" style={{height, overflow: 'hidden', pointerEvents: 'none'}}>
      <Animated.View
        style={{
          position: 'absolute',
          left: '50%',
          transform: [{translateX: -END_PADDING - stopIndex * STOP_WIDTH}],
          transitionProperty: 'transform',
          transitionDuration: isMotionReduced ? 0 : 120,
        }}>
        <Svg width={(stopCount - 1) * STOP_WIDTH + 2 * END_PADDING} height={height}>
          <Path d={minorTicks} stroke={CAMERA_COLORS.rulerTick} strokeWidth={1.5} strokeLinecap="round" />
          <Path d={majorTicks} stroke={PALETTE['text.muted']} strokeWidth={1.5} strokeLinecap="round" />
        </Svg>
      </Animated.View>
      <Svg width="100%" height={height} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={fadeId} x1={0} y1={0} x2={1} y2={0}>
            {FADE_STOPS.map(stop => (
              <Stop key={stop.offset} {...stop} stopColor={PALETTE.background} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${fadeId})`} />
      </Svg>
      <Column background="accent" radius={2} style={{width: 4, height: 34}} />
    </Column>
  );
}
