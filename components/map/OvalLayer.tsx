import {type ReactNode, useMemo} from 'react';
import {Circle, Path} from 'react-native-svg';

import {PolarLayer, type PolarLayerLayout} from 'components/map/PolarLayer';
import type {OvalBands} from 'domain/map/bands';
import {createBandPath, createDaySidePaths, POLAR_MAP_RADIUS} from 'domain/map/polarPaths';
import {getBandStyles, MAP_COLORS} from 'theme/map';

/** Both factors apply to the opacity of a band. */
const FILL_OPACITY_FACTOR = 0.72;
const GLOW_OPACITY_FACTOR = 0.2;
/** A translucent stroke softens each edge, without the offscreen bitmap that a blur filter needs for every frame. */
const GLOW_WIDTH_DEGREES = 2.4;

interface OvalLayerProps extends PolarLayerLayout {
  oval: OvalBands;
  time: number;
  isStale: boolean;
}

/** The parts of the polar map that change with time: the day side and the bands. */
export function OvalLayer({oval, time, isStale, ...layout}: OvalLayerProps): ReactNode {
  const daySidePaths = useMemo(() => createDaySidePaths(time, oval.hemisphere), [time, oval.hemisphere]);
  const bandPaths = useMemo(() => oval.bands.map(createBandPath), [oval.bands]);
  const bandStyles = getBandStyles(isStale);
  return (
    <PolarLayer {...layout}>
      <Circle r={POLAR_MAP_RADIUS} fill={MAP_COLORS.ocean} />
      {daySidePaths.map((path, index) => (
        <Path key={index} d={path} fill={MAP_COLORS.daySide} fillRule="evenodd" />
      ))}
      {bandPaths.map((path, index) => (
        <Path
          key={index}
          testID="polar-map-band"
          d={path}
          fill={bandStyles[index].color}
          fillOpacity={FILL_OPACITY_FACTOR * bandStyles[index].opacity}
          fillRule="evenodd"
          stroke={bandStyles[index].color}
          strokeOpacity={GLOW_OPACITY_FACTOR * bandStyles[index].opacity}
          strokeWidth={GLOW_WIDTH_DEGREES}
          strokeLinejoin="round"
        />
      ))}
    </PolarLayer>
  );
}
