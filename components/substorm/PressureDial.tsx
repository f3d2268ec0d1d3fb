import {scaleSqrt} from 'd3-scale';
import {pointRadial} from 'd3-shape';
import {type ReactNode, useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {type SharedValue, useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';

import {Column} from 'components/core';
import {CaptionText, TitleText} from 'components/text';
import {formatNumber} from 'content/format';
import {RADIANS_PER_DEGREE} from 'domain/sphere';
import {type ColorToken, PALETTE} from 'theme/colors';

const DIAL_DIAMETER = 132;
const VISIBLE_HEIGHT = 98;
const ARC_RADIUS = 58;
const STROKE_WIDTH = 12;
const SWEEP_DEGREES = 220;
const HALF_SWEEP_DEGREES = SWEEP_DEGREES / 2;
/** A round line cap extends a stroke by less than this. */
const CAP_DEGREES = 10;
const MAX_PRESSURE_NPA = 20;
const ANIMATION_MS = 800;

/** The square root spreads out the usual range of 1 to 4 nPa. */
const getFillDegrees = scaleSqrt([0, MAX_PRESSURE_NPA], [0, SWEEP_DEGREES]).clamp(true);

const styles = StyleSheet.create({
  dial: {width: DIAL_DIAMETER, height: VISIBLE_HEIGHT, overflow: 'hidden'},
  layer: {position: 'absolute', top: 0, left: 0, width: DIAL_DIAMETER, height: DIAL_DIAMETER},
});

interface DialArcProps {
  /** Degrees clockwise from the dial's zero. */
  start: number;
  end: number;
  color: ColorToken;
  /** Draws a wider stroke with flat ends, which hides the arcs beneath it. */
  isMask?: boolean;
}

interface RotatingArcProps {
  fillDegrees: SharedValue<number>;
  maxDegrees: number;
  color: ColorToken;
}

interface PressureDialProps {
  pressureNpa: number | null;
  color: ColorToken;
  valueColor: ColorToken;
}

function formatArcPoint(degrees: number): string {
  return pointRadial((degrees - HALF_SWEEP_DEGREES) * RADIANS_PER_DEGREE, ARC_RADIUS).join(' ');
}

function DialArc({start, end, color, isMask = false}: DialArcProps): ReactNode {
  const largeArcFlag = end - start > 180 ? 1 : 0;
  return (
    <Svg width={DIAL_DIAMETER} height={DIAL_DIAMETER} style={styles.layer}>
      <Path
        d={`M${formatArcPoint(start)}A${ARC_RADIUS} ${ARC_RADIUS} 0 ${largeArcFlag} 1 ${formatArcPoint(end)}`}
        transform={`translate(${DIAL_DIAMETER / 2} ${DIAL_DIAMETER / 2})`}
        fill="none"
        stroke={PALETTE[color]}
        strokeWidth={isMask ? STROKE_WIDTH + 3 : STROKE_WIDTH}
        strokeLinecap={isMask ? 'butt' : 'round'}
      />
    </Svg>
  );
}

function RotatingArc({fillDegrees, maxDegrees, color}: RotatingArcProps): ReactNode {
  const rotation = useAnimatedStyle(() => ({transform: [{rotate: `${Math.min(fillDegrees.get(), maxDegrees)}deg`}]}));
  return (
    <Animated.View style={[styles.layer, rotation]}>
      <DialArc start={-HALF_SWEEP_DEGREES} end={0} color={color} />
    </Animated.View>
  );
}

/** The fill is two arcs that rotate out from beneath a mask, so that only transforms animate. */
export function PressureDial({pressureNpa, color, valueColor}: PressureDialProps): ReactNode {
  const fillDegrees = useSharedValue(0);

  useEffect(() => {
    // Under Reduce Motion, withTiming sets the target at once.
    fillDegrees.set(withTiming(getFillDegrees(pressureNpa ?? 0), {duration: ANIMATION_MS}));
  }, [fillDegrees, pressureNpa]);

  return (
    <Column align="center" justify="flex-end" style={styles.dial}>
      <DialArc start={0} end={SWEEP_DEGREES} color="divider" />
      {pressureNpa !== null && (
        <>
          <RotatingArc fillDegrees={fillDegrees} maxDegrees={HALF_SWEEP_DEGREES} color={color} />
          <RotatingArc fillDegrees={fillDegrees} maxDegrees={SWEEP_DEGREES} color={color} />
          <DialArc start={-HALF_SWEEP_DEGREES - CAP_DEGREES} end={0} color="surface" isMask />
          <DialArc start={0} end={1} color={color} />
        </>
      )}
      <TitleText color={valueColor} isCompact>
        {formatNumber(pressureNpa, 1)}
      </TitleText>
      <CaptionText color="text.stale" isCompact>
        nPa
      </CaptionText>
    </Column>
  );
}
