import {memo, type ReactNode} from 'react';
import {Polygon} from 'react-native-maps';

import type {OvalBands} from 'domain/map/bands';
import {createBandStrips, createDaySideStrips, type Strip} from 'domain/map/strips';
import type {NativeMapProps} from 'services/map';
import {formatBandFill, getBandStyles, MAP_COLORS} from 'theme/map';

/** The base map and its place names lie beneath the bands, so these are more translucent than on the polar map. */
const OPACITY_FACTOR = 0.5;

interface FilledStrip {
  coordinates: Strip;
  fillColor: string;
  zIndex: number;
}

/**
 * Apple Maps ignores zIndex and stacks overlays in the order of their last change. With the index as the key, a new
 * frame changes them from the lowest band to the highest, and appends any extra ones on top.
 */
function renderStrip(strip: FilledStrip, index: number): ReactNode {
  return <Polygon key={index} {...strip} strokeColor="transparent" strokeWidth={0} />;
}

export const DaySidePolygons = memo(function DaySidePolygons({time}: Pick<NativeMapProps, 'time'>): ReactNode {
  return createDaySideStrips(time)
    .map(coordinates => ({coordinates, fillColor: MAP_COLORS.daySide, zIndex: 0}))
    .map(renderStrip);
});

interface BandPolygonsProps {
  oval: OvalBands;
  isStale: boolean;
}

export const BandPolygons = memo(function BandPolygons({oval, isStale}: BandPolygonsProps): ReactNode {
  const fillColors = getBandStyles(isStale).map(({color, opacity}) =>
    formatBandFill({color, opacity: OPACITY_FACTOR * opacity}),
  );
  return oval.bands
    .flatMap((band, bandIndex) =>
      createBandStrips(band, oval.hemisphere).map(coordinates => ({
        coordinates,
        fillColor: fillColors[bandIndex],
        zIndex: 1 + bandIndex,
      })),
    )
    .map(renderStrip);
});
