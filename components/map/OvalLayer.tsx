import {type ReactNode, useMemo} from 'react';
import {Circle, Path} from 'react-native-svg';

import {PolarLayer, type PolarLayerLayout} from 'components/map/PolarLayer';
import type {OvalBands} from 'domain/map/bands';
import {createBandPath, createDaySidePaths, POLAR_MAP_RADIUS} from 'domain/map/polarPaths';
import {getBandStyles, MAP_COLORS} from 'theme/map';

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
          fillOpacity={bandStyles[index].opacity}
          fillRule="evenodd"
        />
      ))}
    </PolarLayer>
  );
}
