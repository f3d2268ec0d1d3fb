import {useMemo, useState} from 'react';

import {getHemisphere, type Hemisphere, OPPOSITE_HEMISPHERES} from 'domain/map/projection';
import {useConditions} from 'hooks/useConditions';
import {useServices} from 'hooks/useServices';

export interface MapDisplay {
  isPolar: boolean;
  /** The hemisphere of the polar map. */
  hemisphere: Hemisphere;
  pinHemisphere: Hemisphere;
  recenterCount: number;
  /** Null when the polar map is the only map. */
  toggleMapType: (() => void) | null;
  toggleHemisphere: () => void;
  recenterMap: () => void;
}

export function useMapDisplay(): MapDisplay {
  const hasNativeMap = useServices().NativeMap !== null;
  const pinHemisphere = getHemisphere(useConditions().location);
  const [isPolar, setIsPolar] = useState(!hasNativeMap);
  const [isOppositeShown, setIsOppositeShown] = useState(false);
  const [recenterCount, setRecenterCount] = useState(0);

  return useMemo(
    () => ({
      isPolar,
      hemisphere: isOppositeShown ? OPPOSITE_HEMISPHERES[pinHemisphere] : pinHemisphere,
      pinHemisphere,
      recenterCount,
      toggleMapType: hasNativeMap ? () => setIsPolar(!isPolar) : null,
      toggleHemisphere: () => setIsOppositeShown(!isOppositeShown),
      recenterMap: () => {
        setIsOppositeShown(false);
        setRecenterCount(recenterCount + 1);
      },
    }),
    [hasNativeMap, pinHemisphere, isPolar, isOppositeShown, recenterCount],
  );
}
