import {range} from 'd3-array';
import {randomLcg} from 'd3-random';
import {scaleLinear} from 'd3-scale';
import {memo, type ReactNode, useId} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Circle, Defs, G, LinearGradient, Rect, Stop} from 'react-native-svg';

import {SKY_COLORS, SKY_GRADIENTS} from 'theme/sky';

const STAR_COUNT = 70;
const STOP_OFFSETS = [0, 0.62, 0.92];

const getRandom = randomLcg(0.42);
const STARS = range(STAR_COUNT).map(() => ({x: getRandom(), y: 0.85 * getRandom(), brightness: getRandom() ** 2}));

const getStopColors = scaleLinear(
  SKY_GRADIENTS.map(gradient => gradient.sunAltitude),
  SKY_GRADIENTS.map(gradient => gradient.colors),
).clamp(true);
const getStarOpacity = scaleLinear([-5, -14], [0, 1]).clamp(true);

interface SkyBackdropProps {
  width: number;
  height: number;
  sunAltitude: number;
}

/** The color of the sky and its stars. */
export const SkyBackdrop = memo(function SkyBackdrop({width, height, sunAltitude}: SkyBackdropProps): ReactNode {
  const gradientId = useId();
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          {getStopColors(sunAltitude).map((color, index) => (
            <Stop key={index} offset={STOP_OFFSETS[index]} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      <G opacity={getStarOpacity(sunAltitude)} fill={SKY_COLORS.star}>
        {STARS.map(({x, y, brightness}, index) => (
          <Circle
            key={index}
            cx={x * width}
            cy={y * height}
            r={0.5 + 0.7 * brightness}
            fillOpacity={0.3 + 0.6 * brightness}
          />
        ))}
      </G>
    </Svg>
  );
});
