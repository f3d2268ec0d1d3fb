import {type ReactNode, useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {Easing, useAnimatedProps, useSharedValue, withTiming} from 'react-native-reanimated';
import Svg, {Circle, G} from 'react-native-svg';

import {type ColorToken, PALETTE} from 'theme/colors';
import {SECOND_MS} from 'utils/duration';

const STROKE_WIDTH = 5;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  size: number;
  completedCount: number;
  /** 0 leaves the ring empty. */
  totalCount: number;
  color: ColorToken;
}

/** A step lasts about one second, during which the arc grows to the end of that step. */
export function ProgressRing({size, completedCount, totalCount, color}: ProgressRingProps): ReactNode {
  const center = size / 2;
  const circle = {cx: center, cy: center, r: center - STROKE_WIDTH / 2, fill: 'none', strokeWidth: STROKE_WIDTH};
  const circumference = 2 * Math.PI * circle.r;
  const stepFraction = totalCount === 0 ? 0 : 1 / totalCount;
  const targetFraction = Math.min(1, (completedCount + 1) * stepFraction);
  const fraction = useSharedValue(completedCount * stepFraction);
  const animatedProps = useAnimatedProps(() => ({strokeDashoffset: circumference * (1 - fraction.get())}));

  useEffect(() => {
    fraction.set(withTiming(targetFraction, {duration: SECOND_MS, easing: Easing.linear}));
  }, [fraction, targetFraction]);

  return (
    <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
      <Circle {...circle} stroke={PALETTE.divider} />
      <G transform={`rotate(-90 ${center} ${center})`}>
        <AnimatedCircle
          {...circle}
          stroke={PALETTE[color]}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          animatedProps={animatedProps}
        />
      </G>
    </Svg>
  );
}
