import {useEffect, useState} from 'react';

import {advanceHeading, computeDeclination} from 'domain/compass/heading';
import type {Coordinates} from 'domain/sphere';
import {useIsScreenActive} from 'hooks/useIsScreenActive';
import {useServices} from 'hooks/useServices';
import type {HeadingReading} from 'services/map';

export type SensorStatus = 'starting' | 'accurate' | 'inaccurate' | 'unavailable';

/** Holds the heading outside React state, so that a reading renders only the components that subscribe to it. */
export class HeadingStore {
  status: SensorStatus = 'starting';
  /** Degrees from true north, unwrapped: it passes 360 instead of returning to 0. Null without a reading. */
  heading: number | null = null;

  private readonly listeners = new Set<() => void>();

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  applyReading(reading: HeadingReading | null, declination: number): void {
    if (reading === null) {
      this.status = 'unavailable';
      this.heading = null;
    } else {
      const trueHeading = reading.reference === 'true' ? reading.degrees : reading.degrees + declination;
      this.status = reading.isAccurate ? 'accurate' : 'inaccurate';
      this.heading = advanceHeading(this.heading ?? 0, trueHeading);
    }
    this.listeners.forEach(listener => listener());
  }
}

/** Runs the heading sensor while the screen is visible. A magnetic heading is corrected for `coordinates`. */
export function useHeadingStore({lat, lon}: Coordinates): HeadingStore {
  const {heading, clock} = useServices();
  const isScreenActive = useIsScreenActive();
  const [store] = useState(() => new HeadingStore());

  useEffect(() => {
    if (!isScreenActive) {
      return;
    }
    const declination = computeDeclination({lat, lon}, clock.getTime());
    return heading.subscribeToHeading(reading => store.applyReading(reading, declination));
  }, [isScreenActive, heading, clock, store, lat, lon]);

  return store;
}
