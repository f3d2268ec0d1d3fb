import {range} from 'd3-array';
import type {ReactNode} from 'react';
import Svg, {Circle, G, Path} from 'react-native-svg';

import {createSectorPaths} from 'components/compass/sectorPaths';
import type {LookTarget} from 'domain/compass/lookTarget';
import {rotatePoint} from 'domain/map/projection';
import {PALETTE} from 'theme/colors';
import {createIntensityScale} from 'theme/map';

/** Every length in this file is in percent of the dial's radius. */
const VIEW_BOX = '-100 -100 200 200';
const ARROW_PATH = 'M0,-41L18,30L0,20L-18,30Z';

const SECTOR_PATHS = createSectorPaths({innerRadius: 83, outerRadius: 100, cornerRadius: 1.5, padAngle: 0.022});

function createTickPath(stepDegrees: number, innerRadius: number): string {
  return range(0, 360, stepDegrees)
    .map(bearing => `M${rotatePoint([0, -innerRadius], bearing).join()}L${rotatePoint([0, -74], bearing).join()}`)
    .join('');
}

const MINOR_TICK_PATH = createTickPath(5, 71.5);
const MAJOR_TICK_PATH = createTickPath(45, 68);

export interface CompassFaceProps {
  size: number;
  /** Null when there is no data. */
  sectorIntensity: number[] | null;
  target: LookTarget;
  isStale: boolean;
}

/** The intensity ring, the scale and the arrow, with north up. The arrow is hollow when there is nothing to see. */
export function CompassFace({size, sectorIntensity, target, isStale}: CompassFaceProps): ReactNode {
  const hasAurora = target.kind === 'aurora';
  const arrowColor = hasAurora && !isStale ? PALETTE.accent : PALETTE['text.stale'];
  const getColor = createIntensityScale(isStale || target.kind === 'daylight');
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      {SECTOR_PATHS.map((path, index) => (
        <Path key={index} testID="compass-sector" d={path} fill={getColor(sectorIntensity?.[index] ?? 0)} />
      ))}
      <Circle r={77} fill={PALETTE.surface} />
      <Path d={MINOR_TICK_PATH} stroke={PALETTE.divider} strokeWidth={0.8} />
      <Path d={MAJOR_TICK_PATH} stroke={PALETTE['text.stale']} strokeWidth={0.9} />
      {target.kind === 'tooFar' ? (
        <Circle r={3} fill={arrowColor} />
      ) : (
        <G transform={`rotate(${target.bearing})`}>
          <Path
            d={ARROW_PATH}
            fill={hasAurora ? arrowColor : 'none'}
            stroke={arrowColor}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
        </G>
      )}
    </Svg>
  );
}
