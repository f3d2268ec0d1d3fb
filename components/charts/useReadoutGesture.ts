import {useEffect, useEffectEvent, useState} from 'react';
import {type ComposedGesture, useCompetingGestures, usePanGesture, useTapGesture} from 'react-native-gesture-handler';

import {SECOND_MS} from 'utils/duration';

export const READOUT_TIMEOUT_MS = 3 * SECOND_MS;

const DRAG_MIN_OFFSET_X = 6;
const SCROLL_MIN_OFFSET_Y = 10;
const LONG_PRESS_MS = 200;

interface TouchPosition {
  x: number;
}

/**
 * Reports the x of a tap, a long press or a horizontal drag, and null READOUT_TIMEOUT_MS after its end.
 * A vertical drag is left to the enclosing scroll view.
 */
export function useReadoutGesture(onPositionChange: (x: number | null) => void, testID: string): ComposedGesture {
  const [release, setRelease] = useState<TouchPosition | null>(null);
  const handleTimeout = useEffectEvent(() => onPositionChange(null));

  useEffect(() => {
    if (release) {
      const timer = setTimeout(() => handleTimeout(), READOUT_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [release]);

  function handleMove({x}: TouchPosition): void {
    setRelease(null);
    onPositionChange(x);
  }

  function handleRelease({x}: TouchPosition): void {
    setRelease({x});
    onPositionChange(x);
  }

  // The worklets Babel plugin rejects a spread in a gesture's configuration.
  const drag = usePanGesture({
    runOnJS: true,
    onActivate: handleMove,
    onUpdate: handleMove,
    onDeactivate: handleRelease,
    activeOffsetX: [-DRAG_MIN_OFFSET_X, DRAG_MIN_OFFSET_X],
    failOffsetY: [-SCROLL_MIN_OFFSET_Y, SCROLL_MIN_OFFSET_Y],
    testID: `${testID}-drag`,
  });
  const longPress = usePanGesture({
    runOnJS: true,
    onActivate: handleMove,
    onUpdate: handleMove,
    onDeactivate: handleRelease,
    activateAfterLongPress: LONG_PRESS_MS,
  });
  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: SCROLL_MIN_OFFSET_Y,
    onActivate: handleRelease,
    testID: `${testID}-tap`,
  });
  return useCompetingGestures(drag, longPress, tap);
}
