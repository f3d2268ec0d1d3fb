import type {ReactNode} from 'react';

import {Row} from 'components/core';
import {MapButton} from 'components/map/MapButton';
import {OPPOSITE_HEMISPHERES} from 'domain/map/projection';
import type {MapDisplay} from 'hooks/map/useMapDisplay';

interface MapControlsProps {
  display: MapDisplay;
}

export function MapControls({display}: MapControlsProps): ReactNode {
  const {isPolar, hemisphere, toggleMapType, toggleHemisphere, recenterMap} = display;
  const otherHemisphere = OPPOSITE_HEMISPHERES[hemisphere];
  return (
    <Row justify="flex-end" gap={8} wrap style={{flexShrink: 1, marginLeft: 'auto'}}>
      {isPolar && (
        <MapButton
          icon="swap-vertical"
          label={`Show ${otherHemisphere}ern hemisphere`}
          text={`Show ${otherHemisphere}`}
          onPress={toggleHemisphere}
        />
      )}
      {toggleMapType && (
        <MapButton
          icon={isPolar ? 'map-outline' : 'globe-outline'}
          label={isPolar ? 'Show the standard map' : 'Show the polar map'}
          onPress={toggleMapType}
        />
      )}
      <MapButton icon="locate" label="Recenter the map" onPress={recenterMap} />
    </Row>
  );
}
