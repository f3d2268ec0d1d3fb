import {useEffect, useMemo, useState} from 'react';
import {
  type ComposedGesture,
  type PanGestureConfig,
  type TapGestureConfig,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import {SECOND_MS} from 'utils/duration';

export const READOUT_TIMEOUT_MS = 3 * SECOND_MS;

const DRAG_MIN_OFFSET_X = 6;
const SCROLL_MIN_OFFSET_Y = 10;
const LONG_PRESS_MS = 200;

interface Touch {
  x: number;
  isReleased: boolean;
}

interface GestureConfigs {
  drag: PanGestureConfig;
  longPress: PanGestureConfig;
  tap: TapGestureConfig;
}

function createGestureConfigs(onTouchChange: (touch: Touch) => void, testID: string): GestureConfigs {
  function handleMove({x}: Pick<Touch, 'x'>): void {
    onTouchChange({x, isReleased: false});
  }

  function handleRelease({x}: Pick<Touch, 'x'>): void {
    onTouchChange({x, isReleased: true});
  }

  const pan = {runOnJS: true, onActivate: handleMove, onUpdate: handleMove, onDeactivate: handleRelease};
  return {
    drag: {
      ...pan,
      activeOffsetX: [-DRAG_MIN_OFFSET_X, DRAG_MIN_OFFSET_X],
      failOffsetY: [-SCROLL_MIN_OFFSET_Y, SCROLL_MIN_OFFSET_Y],
      testID: `${testID}-drag`,
    },
    longPress: {...pan, activateAfterLongPress: LONG_PRESS_MS},
    tap: {runOnJS: true, maxDistance: SCROLL_MIN_OFFSET_Y, onActivate: handleRelease, testID: `${testID}-tap`},
  };
}

/**
 * `touchX` follows a tap, a long press or a horizontal drag, and becomes null READOUT_TIMEOUT_MS after its end.
 * A vertical drag is left to the enclosing scroll view.
 */
export function useReadoutGesture(testID: string): {gesture: ComposedGesture; touchX: number | null} {
  const [touch, setTouch] = useState<Touch | null>(null);
  // A new configuration object would reset the handlers' settings on every step of a drag.
  const configs = useMemo(() => createGestureConfigs(setTouch, testID), [testID]);
  const gesture = useCompetingGestures(
    usePanGesture(configs.drag),
    usePanGesture(configs.longPress),
    useTapGesture(configs.tap),
  );

  useEffect(() => {
    if (touch?.isReleased) {
      const timer = setTimeout(() => setTouch(null), READOUT_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [touch]);

  return {gesture, touchX: touch?.x ?? null};
}
