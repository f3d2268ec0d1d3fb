import {computeGridBands, computeModelBands, type OvalBands} from 'domain/map/bands';
import type {OvalFrame} from 'domain/map/frames';
import type {Hemisphere} from 'domain/map/projection';

/** Holds the free frames of both hemispheres, so that a repeating replay traces each only once. */
export const FRAME_CACHE_CAPACITY = 64;

type FrameKeyFields = Pick<OvalFrame, 'time' | 'source'>;

/** Frames with equal keys have equal bands. */
export function getOvalKey({time, source}: FrameKeyFields): string {
  if (source === null) {
    return 'none';
  }
  return source.kind === 'grid' ? `grid:${source.grid.observedAt}` : `model:${source.kp}:${time}`;
}

function computeFrameBands({time, source}: FrameKeyFields, hemisphere: Hemisphere): OvalBands {
  if (source === null) {
    return {hemisphere, bands: []};
  }
  return source.kind === 'grid'
    ? computeGridBands(source.grid, hemisphere)
    : computeModelBands(source.kp, time, hemisphere);
}

/** Keeps the bands of the most recently used frames. */
export class FrameCache {
  /** In order of last use, oldest first. */
  private readonly bandsByKey = new Map<string, OvalBands>();

  getBands(frame: FrameKeyFields, hemisphere: Hemisphere): OvalBands {
    const key = `${hemisphere}:${getOvalKey(frame)}`;
    const bands = this.bandsByKey.get(key) ?? computeFrameBands(frame, hemisphere);
    this.bandsByKey.delete(key);
    this.bandsByKey.set(key, bands);
    if (this.bandsByKey.size > FRAME_CACHE_CAPACITY) {
      const [oldestKey] = this.bandsByKey.keys();
      this.bandsByKey.delete(oldestKey);
    }
    return bands;
  }
}
