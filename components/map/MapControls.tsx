import type {ReactNode} from 'react';

import {Row} from 'components/core';
import {MapButton} from 'components/map/MapButton';
import {capitalizeText} from 'content/format';
import {OPPOSITE_HEMISPHERES} from 'domain/map/projection';
import type {MapDisplay} from 'hooks/map/useMapDisplay';

interface MapControlsProps {
  display: MapDisplay;
}

export function MapControls({display}: MapControlsProps): ReactNode {
  const {isPolar, hemisphere, toggleMapType, toggleHemisphere, recenterMap} = display;
  return (
    <Row justify="flex-end" gap={8} wrap style={{flexShrink: 1, marginLeft: 'auto'}}>
      {isPolar && (
        <MapButton
          icon="swap-vertical"
          label={`Show the ${OPPOSITE_HEMISPHERES[hemisphere]}ern hemisphere`}
          text={capitalizeText(hemisphere)}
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
