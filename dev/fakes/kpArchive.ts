import type {DevState} from 'dev/devState';
import {createSampleKpArchive} from 'dev/sampleKpArchive';
import {getDayIndex, type KpArchive} from 'domain/history/kpArchive';
import type {KpArchiveAdapters} from 'services/kpArchive';

/** The simulated release is this old, so that the newest days come from the daily indices, as on a phone. */
const BUILD_AGE_DAYS = 10;

let devArchive: KpArchive | undefined;

function readGeneratedArchive(): KpArchive | null {
  // The result of a test must not depend on a git-ignored file.
  if (process.env.NODE_ENV === 'test') {
    return null;
  }
  // Metro and esbuild treat a `require` inside `try` as optional.
  try {
    const {days} = require('assets/data/kpArchive.json') as Pick<KpArchive, 'days'>;
    return {days, isSample: false};
  } catch {
    return null;
  }
}

/** Returns the output of `npm run data:kp` if it exists, and otherwise a sample. */
export function loadDevKpArchive(): KpArchive {
  devArchive ??= readGeneratedArchive() ?? createSampleKpArchive();
  return devArchive;
}

export function createFakeKpArchiveAdapters(devState: DevState): KpArchiveAdapters {
  return {
    loadKpArchive() {
      const {days, isSample} = loadDevKpArchive();
      return {days: days.slice(0, getDayIndex(devState.scenario.startTime) - BUILD_AGE_DAYS), isSample};
    },
  };
}
