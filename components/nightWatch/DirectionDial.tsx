import {scaleSqrt} from 'd3-scale';
import {pointRadial} from 'd3-shape';
import type {ReactNode} from 'react';
import Svg, {Circle, G, Path, Text} from 'react-native-svg';

import {createSectorPaths} from 'components/compass/sectorPaths';
import {Column} from 'components/core';
import {formatCompassPoint} from 'content/direction';
import type {OvalView} from 'domain/visibility';
import {NIGHT_WATCH_COLORS} from 'theme/nightWatch';
import {FONT_FAMILIES} from 'theme/typography';

const VIEW_BOX_SIZE = 200;
const CARDINAL_RADIUS = 70;
const MIN_LABEL_SIZE = 12;
const POINTER_PATH = 'M0 -58L8 -42L0 -45L-8 -42Z';

const SECTOR_PATHS = createSectorPaths({innerRadius: 86, outerRadius: 99, cornerRadius: 3, padAngle: 0.03});
const CARDINAL_LABELS = ['N', 'E', 'S', 'W'].map((label, index) => {
  const [x, y] = pointRadial((index * Math.PI) / 2, CARDINAL_RADIUS);
  return {label, x, y};
});
const getSectorOpacity = scaleSqrt([2, 60], [0.14, 1]).clamp(true);

interface DirectionDialProps {
  size: number;
  /** Null when there is nothing to look at. */
  view: OvalView | null;
}

/** The aurora's intensity by direction, with north at the top. The advice text is its accessible equivalent. */
export function DirectionDial({size, view}: DirectionDialProps): ReactNode {
  const labelSize = MIN_LABEL_SIZE * Math.max(1, VIEW_BOX_SIZE / size);
  return (
    <Column aria-hidden>
      <Svg width={size} height={size} viewBox="-100 -100 200 200">
        <Circle r={38} fill="none" stroke={NIGHT_WATCH_COLORS.line} />
        <G fill={NIGHT_WATCH_COLORS.mutedText}>
          {SECTOR_PATHS.map((path, index) => (
            <Path key={index} d={path} fillOpacity={getSectorOpacity(view?.sectorIntensity[index] ?? 0)} />
          ))}
          {CARDINAL_LABELS.map(({label, x, y}) => (
            <Text
              key={label}
              x={x}
              y={y + labelSize / 3}
              fontSize={labelSize}
              fontFamily={FONT_FAMILIES.bold}
              textAnchor="middle">
              {label}
            </Text>
          ))}
          {view ? (
            <>
              <Path d={POINTER_PATH} transform={`rotate(${view.bearing})`} />
              <Text y={8} fontSize={22} fontFamily={FONT_FAMILIES.black} textAnchor="middle">
                {formatCompassPoint(view.bearing)}
              </Text>
            </>
          ) : (
            <Circle r={2.5} />
          )}
        </G>
      </Svg>
    </Column>
  );
}
