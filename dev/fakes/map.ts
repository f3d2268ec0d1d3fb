import type {DevState} from 'dev/devState';
import {ListenerSet} from 'dev/fakes/ListenerSet';
import {normalizeBearing} from 'domain/sphere';
import type {HapticsService, HeadingListener, HeadingReading, HeadingService, MapAdapters} from 'services/map';

const INITIAL_HEADING = 325;
const TURN_INTERVAL_MS = 100;
const DEGREES_PER_INTERVAL = 2;

/** Behaves as the `headingSensor` developer option says. A test emits further readings through `listeners`. */
class FakeHeading implements HeadingService {
  readonly listeners = new ListenerSet<HeadingReading | null>();

  constructor(private readonly devState: DevState) {}

  subscribeToHeading(listener: HeadingListener): () => void {
    const {headingSensor} = this.devState.settings;
    let reading: HeadingReading = {
      degrees: INITIAL_HEADING,
      reference: 'true',
      isAccurate: headingSensor !== 'lowAccuracy',
    };

    function turnDevice(): void {
      reading = {...reading, degrees: normalizeBearing(reading.degrees + DEGREES_PER_INTERVAL)};
      listener(reading);
    }

    listener(headingSensor === 'none' ? null : reading);
    const timer = headingSensor === 'turning' ? setInterval(turnDevice, TURN_INTERVAL_MS) : undefined;
    const removeListener = this.listeners.addListener(listener);
    return () => {
      clearInterval(timer);
      removeListener();
    };
  }
}

class FakeHaptics implements HapticsService {
  tickCount = 0;

  playTick(): void {
    this.tickCount += 1;
  }
}

export interface FakeMapAdapters extends MapAdapters {
  heading: FakeHeading;
  haptics: FakeHaptics;
}

export function createFakeMapAdapters(devState: DevState): FakeMapAdapters {
  return {heading: new FakeHeading(devState), haptics: new FakeHaptics(), NativeMap: null};
}
