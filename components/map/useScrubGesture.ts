import {useEffect} from 'react';
import {type ComposedGesture, useCompetingGestures, usePanGesture, useTapGesture} from 'react-native-gesture-handler';
import {clamp, Easing, type SharedValue, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {convertToFrameIndex, convertToTrackFraction, LIVE_FRAME_INDEX} from 'domain/map/timeline';
import {type OvalPlayer, PLAYBACK_INTERVAL_MS} from 'hooks/map/useOvalPlayer';

/** Frames are a few points apart, so a tap this near to the live frame selects it. */
const LIVE_SNAP_FRAME_COUNT = 3;

interface TrackLayout {
  /** The distance from the left edge of the gesture's view to the start of the track. */
  left: number;
  width: number;
}

interface ScrubGesture {
  gesture: ComposedGesture;
  /** The thumb's position along the track, from 0 to 1. During a drag it follows the finger on the UI thread. */
  thumbFraction: SharedValue<number>;
}

export function useScrubGesture(player: OvalPlayer, {left, width}: TrackLayout): ScrubGesture {
  const {frameIndex, maxFrameIndex, seekFrame} = player;
  const thumbFraction = useSharedValue(convertToTrackFraction(frameIndex));
  /** Null between drags. */
  const draggedIndex = useSharedValue<number | null>(null);

  useEffect(() => {
    if (draggedIndex.get() === null) {
      const timing = {duration: PLAYBACK_INTERVAL_MS, easing: Easing.linear};
      thumbFraction.set(withTiming(convertToTrackFraction(frameIndex), timing));
    }
  }, [frameIndex, draggedIndex, thumbFraction]);

  function handleDrag({x}: {x: number}): void {
    'worklet';
    const fraction = (x - left) / width;
    const index = convertToFrameIndex(fraction);
    thumbFraction.set(clamp(fraction, 0, convertToTrackFraction(maxFrameIndex)));
    if (index !== draggedIndex.get()) {
      draggedIndex.set(index);
      scheduleOnRN(seekFrame, index);
    }
  }

  function handleDragEnd(): void {
    'worklet';
    const index = Math.min(draggedIndex.get() ?? 0, maxFrameIndex);
    thumbFraction.set(withTiming(convertToTrackFraction(index)));
    draggedIndex.set(null);
  }

  function handleTap({x}: {x: number}): void {
    'worklet';
    const index = convertToFrameIndex((x - left) / width);
    scheduleOnRN(seekFrame, Math.abs(index - LIVE_FRAME_INDEX) <= LIVE_SNAP_FRAME_COUNT ? LIVE_FRAME_INDEX : index);
  }

  const pan = usePanGesture({
    testID: 'scrubber-pan',
    minDistance: 2,
    onActivate: handleDrag,
    onUpdate: handleDrag,
    onDeactivate: handleDragEnd,
  });
  const tap = useTapGesture({testID: 'scrubber-tap', onActivate: handleTap});
  return {gesture: useCompetingGestures(pan, tap), thumbFraction};
}
