import {range} from 'd3-array';
import {randomLcg} from 'd3-random';
import {type ReactNode, useId} from 'react';
import {Defs, Ellipse, G, RadialGradient, Rect, Stop} from 'react-native-svg';

import {SKY_COLORS} from 'theme/sky';

const MAX_CLOUD_COUNT = 22;

const getRandom = randomLcg(0.17);
/** The first clouds sit near the horizon, and later ones climb towards the zenith. */
const CLOUDS = range(MAX_CLOUD_COUNT).map(index => ({
  x: (0.8 + 0.382 * index) % 1,
  y: 0.7 - (0.62 * index) / MAX_CLOUD_COUNT + 0.06 * getRandom(),
  size: 0.7 + 0.6 * getRandom(),
}));

interface CloudLayerProps {
  width: number;
  height: number;
  /** In percent. */
  cloudTotal: number;
  isDaytime: boolean;
}

/** Clouds, as elements inside an Svg. */
export function CloudLayer({width, height, cloudTotal, isDaytime}: CloudLayerProps): ReactNode {
  const gradientId = useId();
  const cover = cloudTotal / 100;
  const color = isDaytime ? SKY_COLORS.dayCloud : SKY_COLORS.nightCloud;
  const peakOpacity = isDaytime ? 0.3 : 0.85;
  return (
    <G>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={color} stopOpacity={peakOpacity} />
          <Stop offset={0.5} stopColor={color} stopOpacity={0.55 * peakOpacity} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={width} height={height} fill={SKY_COLORS.overcast} opacity={0.7 * cover ** 3} />
      {CLOUDS.slice(0, Math.round(cover ** 1.5 * MAX_CLOUD_COUNT)).map(({x, y, size}, index) => (
        <Ellipse
          key={index}
          cx={x * width}
          cy={y * height}
          rx={0.36 * size * width}
          ry={0.085 * size * height}
          fill={`url(#${gradientId})`}
        />
      ))}
    </G>
  );
}
