import {MAX_KP} from 'domain/kp';
import {createPeakSampler, type Observer} from 'domain/observer';
import {computeSectorElevation, computeSectorIntensity, findBrightestSector, SECTOR_WIDTH} from 'domain/ovalView';
import {isVerdictAtLeast, POSSIBLE_VIEW_PROBABILITY} from 'domain/verdict';
import type {Visibility} from 'domain/visibility';

interface Direction {
  bearing: number;
  elevation: number;
}

/** Where the compass points. Every `kind` but `aurora` is a reason for having nothing to see. */
export interface LookTarget extends Direction {
  /** `tooFar` means that no Kp makes the aurora visible, so the direction is not shown. */
  kind: 'aurora' | 'tooFar' | 'outOfRange' | 'daylight' | 'unknown';
}

/** Returns the direction of the modeled oval at the lowest Kp that makes it visible. */
function findThresholdDirection({sectorCells, visibleKp, correctedLon, poleBearing}: Observer): Direction {
  const sampleOval = createPeakSampler(visibleKp ?? MAX_KP, correctedLon);
  const sectorIndex = findBrightestSector(computeSectorIntensity(sectorCells, sampleOval), poleBearing);
  const elevation = computeSectorElevation(sectorCells[sectorIndex], sampleOval, 1);
  return {bearing: sectorIndex * SECTOR_WIDTH, elevation};
}

function selectKind({visibleKp}: Observer, {isDark, verdict}: Visibility): LookTarget['kind'] {
  if (isVerdictAtLeast(verdict, 'Possible')) {
    return 'aurora';
  }
  if (visibleKp === null) {
    return 'tooFar';
  }
  if (!isDark) {
    return 'daylight';
  }
  return verdict === null ? 'unknown' : 'outOfRange';
}

export function findLookTarget(observer: Observer, visibility: Visibility): LookTarget {
  const {view} = visibility;
  const kind = selectKind(observer, visibility);
  const isOvalInRange = view !== null && (kind === 'aurora' || view.viewProbability >= POSSIBLE_VIEW_PROBABILITY);
  const {bearing, elevation} = isOvalInRange ? view : findThresholdDirection(observer);
  return {kind, bearing, elevation};
}
