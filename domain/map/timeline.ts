/** The player's frames: every 5 minutes from -1 h to +1 h, then every whole hour up to +72 h. */
import {HOUR_MS, MINUTE_MS} from 'utils/duration';

export const LIVE_FRAME_INDEX = 12;
export const LAST_FREE_FRAME_INDEX = 24;
const PRO_FRAME_COUNT = 71;
export const LAST_FRAME_INDEX = LAST_FREE_FRAME_INDEX + PRO_FRAME_COUNT;
/** The share of the track that the free frames occupy. */
export const FREE_TRACK_FRACTION = 0.42;

const FREE_FRAME_STEP_MS = 5 * MINUTE_MS;
const FREE_FRACTION_PER_FRAME = FREE_TRACK_FRACTION / LAST_FREE_FRAME_INDEX;
const PRO_FRACTION_PER_FRAME = (1 - FREE_TRACK_FRACTION) / PRO_FRAME_COUNT;

export function getMaxFrameIndex(isPro: boolean): number {
  return isPro ? LAST_FRAME_INDEX : LAST_FREE_FRAME_INDEX;
}

export function getFrameTime(frameIndex: number, currentTime: number): number {
  if (frameIndex <= LAST_FREE_FRAME_INDEX) {
    return currentTime + (frameIndex - LIVE_FRAME_INDEX) * FREE_FRAME_STEP_MS;
  }
  return (Math.floor(currentTime / HOUR_MS) + 1 + frameIndex - LAST_FREE_FRAME_INDEX) * HOUR_MS;
}

export function convertToTrackFraction(frameIndex: number): number {
  'worklet';
  return frameIndex <= LAST_FREE_FRAME_INDEX
    ? frameIndex * FREE_FRACTION_PER_FRAME
    : FREE_TRACK_FRACTION + (frameIndex - LAST_FREE_FRAME_INDEX) * PRO_FRACTION_PER_FRAME;
}

/** Returns the index of the nearest frame. `trackFraction` may lie outside [0, 1]. */
export function convertToFrameIndex(trackFraction: number): number {
  'worklet';
  const exactIndex =
    trackFraction <= FREE_TRACK_FRACTION
      ? trackFraction / FREE_FRACTION_PER_FRAME
      : LAST_FREE_FRAME_INDEX + (trackFraction - FREE_TRACK_FRACTION) / PRO_FRACTION_PER_FRAME;
  return Math.min(LAST_FRAME_INDEX, Math.max(0, Math.round(exactIndex)));
}
