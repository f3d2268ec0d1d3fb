import {useCallback, useEffect, useState} from 'react';

import {getMaxFrameIndex, LIVE_FRAME_INDEX} from 'domain/map/timeline';
import {useIsPro} from 'hooks/useIsPro';
import {useIsScreenActive} from 'hooks/useIsScreenActive';

export const PLAYBACK_INTERVAL_MS = 200;

export interface OvalPlayer {
  frameIndex: number;
  maxFrameIndex: number;
  isPlaying: boolean;
  /** True while the requested frame lies beyond `maxFrameIndex`. */
  isAtLock: boolean;
  /** Also pauses playback. */
  seekFrame: (frameIndex: number) => void;
  togglePlayback: () => void;
}

/** Playback repeats, and is suspended while the screen is not visible. */
export function useOvalPlayer(): OvalPlayer {
  const maxFrameIndex = getMaxFrameIndex(useIsPro());
  const isScreenActive = useIsScreenActive();
  const [requestedIndex, setRequestedIndex] = useState(LIVE_FRAME_INDEX);
  const [isPlaying, setIsPlaying] = useState(false);

  // Each step is scheduled after the previous frame has rendered, so a slow phone plays slower and stays responsive.
  useEffect(() => {
    if (!isPlaying || !isScreenActive) {
      return;
    }
    const nextIndex = requestedIndex < maxFrameIndex ? requestedIndex + 1 : 0;
    const timer = setTimeout(() => setRequestedIndex(nextIndex), PLAYBACK_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isPlaying, isScreenActive, requestedIndex, maxFrameIndex]);

  const seekFrame = useCallback((frameIndex: number) => {
    setIsPlaying(false);
    setRequestedIndex(frameIndex);
  }, []);
  const togglePlayback = useCallback(() => setIsPlaying(wasPlaying => !wasPlaying), []);

  return {
    frameIndex: Math.min(requestedIndex, maxFrameIndex),
    maxFrameIndex,
    isPlaying,
    isAtLock: requestedIndex > maxFrameIndex,
    seekFrame,
    togglePlayback,
  };
}
