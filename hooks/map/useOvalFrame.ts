import {useMemo} from 'react';

import {createOvalFrame, type OvalFrame} from 'domain/map/frames';
import {useConditions} from 'hooks/useConditions';
import {useThrottledValue} from 'hooks/useThrottledValue';

/** Apple Maps removes and adds an overlay on every change, which limits it to about 8 frames a second. */
export const MIN_FRAME_INTERVAL_MS = 125;

/** Returns the frame at `frameIndex` for the selected location. During a fast scrub it skips frames. */
export function useOvalFrame(frameIndex: number): OvalFrame {
  const {conditions, feedData} = useConditions();
  const throttledIndex = useThrottledValue(frameIndex, MIN_FRAME_INTERVAL_MS);
  const cachedGrid = feedData.oval?.value ?? null;
  return useMemo(
    () => createOvalFrame(conditions, cachedGrid, throttledIndex),
    [conditions, cachedGrid, throttledIndex],
  );
}
