import {getForegroundPermissionsAsync, type LocationHeadingObject, watchHeadingAsync} from 'expo-location';
import {Accelerometer, Magnetometer} from 'expo-sensors';
import {Platform} from 'react-native';

import {computeMagneticHeading, isFieldStrengthValid} from 'domain/compass/heading';
import {normalizeBearing, type Vector} from 'domain/sphere';
import type {HeadingListener, HeadingReading, HeadingService} from 'services/map';
import {SECOND_MS} from 'utils/duration';
import {logWarning} from 'utils/logger';

/** Android reports no error for a source that cannot deliver. */
export const FIRST_READING_TIMEOUT_MS = 2 * SECOND_MS;

const SENSOR_INTERVAL_MS = 100;
/** On expo-location's scale from 0 to 3. */
const MIN_ACCURACY_LEVEL = 2;
/** Other negative values are valid: Android adds a westerly declination without normalizing the sum. */
const UNKNOWN_TRUE_HEADING = -1;

/** Starts a source of headings. Returns the function that stops it. */
type HeadingSource = (onReading: (reading: HeadingReading) => void) => () => void;

function convertSystemHeading({trueHeading, magHeading, accuracy}: LocationHeadingObject): HeadingReading {
  const isAccurate = accuracy >= MIN_ACCURACY_LEVEL;
  return trueHeading === UNKNOWN_TRUE_HEADING
    ? {degrees: normalizeBearing(magHeading), reference: 'magnetic', isAccurate}
    : {degrees: normalizeBearing(trueHeading), reference: 'true', isAccurate};
}

const watchSystemHeading: HeadingSource = onReading => {
  const pendingSubscription = watchHeadingAsync(heading => onReading(convertSystemHeading(heading))).catch(error =>
    logWarning('watchHeadingAsync failed', error),
  );
  return () => void pendingSubscription.then(subscription => subscription?.remove());
};

const watchMagnetometer: HeadingSource = onReading => {
  // At rest, the accelerometer's vector points down on iOS and up on Android.
  const upSign = Platform.OS === 'ios' ? -1 : 1;
  let up: Vector = [0, 0, 1];
  Accelerometer.setUpdateInterval(SENSOR_INTERVAL_MS);
  Magnetometer.setUpdateInterval(SENSOR_INTERVAL_MS);
  const subscriptions = [
    Accelerometer.addListener(({x, y, z}) => {
      up = [upSign * x, upSign * y, upSign * z];
    }),
    Magnetometer.addListener(({x, y, z}) => {
      const field: Vector = [x, y, z];
      onReading({
        degrees: computeMagneticHeading(field, up),
        reference: 'magnetic',
        isAccurate: isFieldStrengthValid(field),
      });
    }),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
};

/** Returns the usable sources, best first. */
async function listSources(): Promise<HeadingSource[]> {
  try {
    if (!(await Magnetometer.isAvailableAsync())) {
      return [];
    }
    const {granted} = await getForegroundPermissionsAsync();
    return granted ? [watchSystemHeading, watchMagnetometer] : [watchMagnetometer];
  } catch (error) {
    logWarning('heading sensor lookup failed', error);
    return [];
  }
}

/** Runs the first of `sources` that delivers a reading within FIRST_READING_TIMEOUT_MS. */
function watchFirstWorkingSource(sources: HeadingSource[], listener: HeadingListener): () => void {
  if (sources.length === 0) {
    listener(null);
    return () => undefined;
  }
  const [startSource, ...fallbackSources] = sources;
  const timer = setTimeout(() => {
    stopSource();
    stopSource = watchFirstWorkingSource(fallbackSources, listener);
  }, FIRST_READING_TIMEOUT_MS);
  let stopSource = startSource(reading => {
    clearTimeout(timer);
    listener(reading);
  });
  return () => {
    clearTimeout(timer);
    stopSource();
  };
}

export const deviceHeading: HeadingService = {
  subscribeToHeading(listener) {
    let isSubscribed = true;
    let stopWatching: (() => void) | undefined;
    void listSources().then(sources => {
      if (isSubscribed) {
        stopWatching = watchFirstWorkingSource(sources, listener);
      }
    });
    return () => {
      isSubscribed = false;
      stopWatching?.();
    };
  },
};
