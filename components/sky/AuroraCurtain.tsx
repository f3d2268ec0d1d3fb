import {range} from 'd3-array';
import {memo, type ReactNode, useId} from 'react';
import Animated, {type CSSAnimationProperties} from 'react-native-reanimated';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {SKY_COLORS} from 'theme/sky';

const RAY_COUNT = 150;
/** Each ray overlaps its neighbors, which blurs their edges. */
const RAY_WIDTH_STEPS = 4;
/** The curtain is this much wider than the sky on each side, so that its ends stay hidden while it drifts. */
const OVERSCAN = 28;

/** Positions and lengths are fractions of the sky's height. */
export interface CurtainShape {
  baseline: number;
  /** How much higher the right end is than the left. */
  slope: number;
  rayLength: number;
  phase: number;
  driftSeconds: number;
}

interface AuroraCurtainProps {
  width: number;
  height: number;
  shape: CurtainShape;
  opacity: number;
  /** Adds the pink lower edge of very active aurora. */
  hasFringe: boolean;
  isAnimated: boolean;
}

const DRIFT_ANIMATION: CSSAnimationProperties = {
  animationName: {
    from: {opacity: 1, transform: [{translateX: -12}, {skewX: '2deg'}, {scaleY: 1}]},
    '50%': {opacity: 0.78},
    to: {opacity: 1, transform: [{translateX: 12}, {skewX: '-2deg'}, {scaleY: 1.06}]},
  },
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

/** Returns the ray at `x`, from 0 to 1. Its base, length and brightness each follow a sum of sines. */
function computeRay(
  x: number,
  {baseline, slope, rayLength, phase}: CurtainShape,
): {base: number; length: number; brightness: number} {
  return {
    base: baseline - slope * (x - 0.5) + 0.055 * Math.sin(8 * x + phase) + 0.022 * Math.sin(19 * x + 2.3 * phase),
    length:
      rayLength *
      (1 + 0.26 * Math.sin(11 * x + 1.7 * phase) + 0.12 * Math.sin(29 * x + phase) + 0.05 * Math.sin(83 * x)),
    brightness:
      0.27 + 0.09 * Math.sin(13 * x + 3.1 * phase) + 0.05 * Math.sin(47 * x + phase) + 0.03 * Math.sin(131 * x),
  };
}

/** Drawn once. Only its transform and opacity are animated. */
export const AuroraCurtain = memo(function AuroraCurtain({
  width,
  height,
  shape,
  opacity,
  hasFringe,
  isAnimated,
}: AuroraCurtainProps): ReactNode {
  const gradientId = useId();
  const curtainWidth = width + 2 * OVERSCAN;
  const step = curtainWidth / RAY_COUNT;

  function renderRay(index: number): ReactNode {
    const {base, length, brightness} = computeRay(index / RAY_COUNT, shape);
    return (
      <Rect
        key={index}
        x={(index - RAY_WIDTH_STEPS / 2) * step}
        y={(base - length) * height}
        width={RAY_WIDTH_STEPS * step}
        height={length * height}
        fill={`url(#${gradientId})`}
        fillOpacity={brightness * opacity}
      />
    );
  }

  return (
    <Animated.View
      style={[
        {position: 'absolute', left: -OVERSCAN, top: 0},
        DRIFT_ANIMATION,
        {animationDuration: `${shape.driftSeconds}s`, animationPlayState: isAnimated ? 'running' : 'paused'},
      ]}>
      <Svg width={curtainWidth} height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={SKY_COLORS.curtainTop} stopOpacity={0} />
            <Stop offset={0.3} stopColor={SKY_COLORS.curtainTop} stopOpacity={0.3} />
            <Stop offset={0.6} stopColor={SKY_COLORS.curtainMiddle} stopOpacity={0.52} />
            <Stop offset={0.86} stopColor={SKY_COLORS.curtainBase} stopOpacity={1} />
            <Stop
              offset={0.93}
              stopColor={hasFringe ? SKY_COLORS.curtainFringe : SKY_COLORS.curtainBase}
              stopOpacity={0.55}
            />
            <Stop
              offset={1}
              stopColor={hasFringe ? SKY_COLORS.curtainFringe : SKY_COLORS.curtainMiddle}
              stopOpacity={0}
            />
          </LinearGradient>
        </Defs>
        {range(RAY_COUNT + 1).map(renderRay)}
      </Svg>
    </Animated.View>
  );
});
