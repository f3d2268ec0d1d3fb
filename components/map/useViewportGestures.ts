import {useState} from 'react';
import {
  type ComposedGesture,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {type SharedValue, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import type {Point} from 'domain/map/projection';
import {convertOffsetToPoint, panViewport, type Viewport, zoomViewport} from 'domain/map/viewport';

/** During a gesture, the map is redrawn after it has moved this many points or zoomed by this fraction. */
const REDRAW_DISTANCE = 48;
const REDRAW_ZOOM = 0.15;

interface ViewportGestureOptions {
  initialViewport: Viewport;
  width: number;
  height: number;
  isMovable: boolean;
  /** Receives the tapped point in the rotated polar plane. */
  onTap: (point: Point) => void;
}

interface ViewportGestures {
  gesture: ComposedGesture;
  /** Follows the fingers on the UI thread. */
  liveViewport: SharedValue<Viewport>;
  /** The viewport to draw. It equals `liveViewport` between gestures. */
  drawnViewport: Viewport;
}

function needsRedraw(drawn: Viewport, live: Viewport): boolean {
  'worklet';
  const zoom = live.scale / drawn.scale;
  const distance = Math.hypot(live.x - zoom * drawn.x, live.y - zoom * drawn.y);
  return distance > REDRAW_DISTANCE || Math.abs(zoom - 1) > REDRAW_ZOOM;
}

export function useViewportGestures(options: ViewportGestureOptions): ViewportGestures {
  const {initialViewport, width, height, isMovable, onTap} = options;
  const [drawnViewport, setDrawnViewport] = useState(initialViewport);
  const liveViewport = useSharedValue(initialViewport);
  const requestedViewport = useSharedValue(initialViewport);

  function requestRedraw(): void {
    'worklet';
    requestedViewport.set(liveViewport.get());
    scheduleOnRN(setDrawnViewport, liveViewport.get());
  }

  function moveViewport(viewport: Viewport): void {
    'worklet';
    liveViewport.set(viewport);
    if (needsRedraw(requestedViewport.get(), viewport)) {
      requestRedraw();
    }
  }

  const pan = usePanGesture({
    testID: 'polar-map-pan',
    enabled: isMovable,
    averageTouches: true,
    onUpdate: ({changeX, changeY}) => {
      'worklet';
      moveViewport(panViewport(liveViewport.get(), changeX, changeY));
    },
    onDeactivate: requestRedraw,
  });
  const pinch = usePinchGesture({
    testID: 'polar-map-pinch',
    enabled: isMovable,
    onUpdate: ({scaleChange, focalX, focalY}) => {
      'worklet';
      moveViewport(zoomViewport(liveViewport.get(), scaleChange, [focalX - width / 2, focalY - height / 2]));
    },
    onDeactivate: requestRedraw,
  });
  const tap = useTapGesture({
    testID: 'polar-map-tap',
    maxDistance: 10,
    onActivate: ({x, y}) => {
      'worklet';
      scheduleOnRN(onTap, convertOffsetToPoint(liveViewport.get(), [x - width / 2, y - height / 2]));
    },
  });

  return {gesture: useCompetingGestures(useSimultaneousGestures(pan, pinch), tap), liveViewport, drawnViewport};
}
