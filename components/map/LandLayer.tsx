import {memo, type ReactNode} from 'react';
import {Circle, G, Path} from 'react-native-svg';

import {PolarLayer, type PolarLayerLayout} from 'components/map/PolarLayer';
import {createViewRangePath, getBaseMapPaths} from 'domain/map/polarPaths';
import {type Hemisphere, projectCoordinates} from 'domain/map/projection';
import type {Coordinates} from 'domain/sphere';
import {MAP_COLORS} from 'theme/map';

interface PinProps {
  pin: Coordinates;
  hemisphere: Hemisphere;
  scale: number;
}

function Pin({pin, hemisphere, scale}: PinProps): ReactNode {
  const [x, y] = projectCoordinates(pin, hemisphere);
  return (
    <>
      <Path
        d={createViewRangePath(pin, hemisphere)}
        fill="none"
        stroke={MAP_COLORS.viewRange}
        strokeWidth={1.2 / scale}
        strokeDasharray={[4 / scale, 4 / scale]}
      />
      <G testID="polar-map-pin" transform={`translate(${x} ${y}) scale(${1 / scale})`}>
        <Circle r={10} fill={MAP_COLORS.ocean} fillOpacity={0.35} />
        <Circle r={6.5} fill={MAP_COLORS.pin} stroke={MAP_COLORS.pinOutline} strokeWidth={2.5} />
      </G>
    </>
  );
}

interface LandLayerProps extends PolarLayerLayout {
  hemisphere: Hemisphere;
  pin: Coordinates | null;
}

/** The parts of the polar map that do not change with time. Memoized, so that a new frame does not repaint them. */
export const LandLayer = memo(function LandLayer({hemisphere, pin, ...layout}: LandLayerProps): ReactNode {
  const {land, borders, graticule} = getBaseMapPaths(hemisphere);
  const {scale} = layout.viewport;
  return (
    <PolarLayer {...layout}>
      <G fill="none" strokeWidth={0.7 / scale} strokeLinejoin="round">
        <Path d={graticule} stroke={MAP_COLORS.graticule} />
        <Path d={land} fill={MAP_COLORS.land} stroke={MAP_COLORS.coastline} />
        <Path d={borders} stroke={MAP_COLORS.border} />
      </G>
      {pin && <Pin pin={pin} hemisphere={hemisphere} scale={scale} />}
    </PolarLayer>
  );
});
