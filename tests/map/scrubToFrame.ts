import {act} from '@testing-library/react-native';
import {createGestureController} from 'react-native-gesture-handler/jest-utils';

import {DEFAULT_TRACK_WIDTH, THUMB_RADIUS} from 'components/map/Scrubber';
import {convertToTrackFraction} from 'domain/map/timeline';
import {MIN_FRAME_INTERVAL_MS} from 'hooks/map/useOvalFrame';
import {flushPendingWork} from 'tests/renderApp';

/** Drags or taps the player's track at `frameIndex`, and waits until the frame throttle has expired. */
export async function scrubToFrame(frameIndex, gestureName = 'pan') {
  const event = {x: THUMB_RADIUS + DEFAULT_TRACK_WIDTH * convertToTrackFraction(frameIndex)};
  const gesture = createGestureController(`scrubber-${gestureName}`);
  await act(() => {
    gesture.begin(event);
    gesture.activate(event);
    gesture.end(event);
  });
  await flushPendingWork();
  await act(() => new Promise(resolve => setTimeout(resolve, MIN_FRAME_INTERVAL_MS)));
}
