import {computeMagLat, computePoleBearing} from 'domain/dipole';
import {computeCorrectedCoordinates, type CorrectedCoordinates} from 'domain/geomagnetic';
import {KP_VALUES, MAX_KP} from 'domain/kp';
import {createModelSampler, type OvalSampler} from 'domain/oval';
import {computeSectorIntensity, findSectorCells, type SectorCells} from 'domain/ovalView';
import {type Coordinates, DEGREES_PER_HOUR} from 'domain/sphere';
import {type KpThresholds, VISIBLE_VIEW_PROBABILITY} from 'domain/verdict';
import {clampValue} from 'utils/math';

const MIN_VISIBLE_KP = 1;
/** Kp 1 at 66°, rising by 1 every 2°. Below `minLat`, the Kp 9 oval edge is more than 9° away. */
const KP_TABLE = {kp1Lat: 66, degreesPerKp: 2, minLat: 39.5};
const OVAL_EDGE = {kp0Lat: 66.5, degreesPerKp: 2};
const CAMERA_LIMIT = {kp0Lat: 63.5, degreesPerKp: 3};
const PEAK_MAGNETIC_LOCAL_TIME = 23;

/** Everything about a location that does not change with time. Create it once and evaluate it many times. */
export interface Observer extends Coordinates, CorrectedCoordinates, KpThresholds {
  magLat: number;
  poleBearing: number;
  /** Shown as "Visible here from about Kp …". Null where no Kp makes the aurora visible. */
  visibleKp: number | null;
  sectorCells: SectorCells;
}

function computeTableKp(magLat: number): number | null {
  if (Math.abs(magLat) < KP_TABLE.minLat) {
    return null;
  }
  return clampValue(1 + (KP_TABLE.kp1Lat - Math.abs(magLat)) / KP_TABLE.degreesPerKp, 1, MAX_KP);
}

/** Samples the modeled oval at the time of night when it is strongest at `correctedLon`. */
export function createPeakSampler(kp: number, correctedLon: number): OvalSampler {
  return createModelSampler(kp, correctedLon - DEGREES_PER_HOUR * (PEAK_MAGNETIC_LOCAL_TIME - 12));
}

function computeVisibleKp(sectorCells: SectorCells, correctedLon: number, tableKp: number | null): number | null {
  const modelKp = KP_VALUES.filter(kp => tableKp === null || kp < tableKp).find(kp =>
    computeSectorIntensity(sectorCells, createPeakSampler(kp, correctedLon)).some(
      intensity => intensity >= VISIBLE_VIEW_PROBABILITY,
    ),
  );
  const lowestKp = modelKp ?? tableKp;
  return lowestKp === null ? null : Math.max(MIN_VISIBLE_KP, lowestKp);
}

export function createObserver({lat, lon}: Coordinates): Observer {
  const magLat = computeMagLat({lat, lon});
  const {correctedLat, correctedLon} = computeCorrectedCoordinates({lat, lon});
  const sectorCells = findSectorCells({lat, lon});
  const tableKp = computeTableKp(magLat);
  return {
    lat,
    lon,
    magLat,
    correctedLat,
    correctedLon,
    poleBearing: computePoleBearing({lat, lon}),
    tableKp,
    overheadKp: (OVAL_EDGE.kp0Lat - Math.abs(magLat)) / OVAL_EDGE.degreesPerKp,
    possibleKp: (CAMERA_LIMIT.kp0Lat - Math.abs(correctedLat)) / CAMERA_LIMIT.degreesPerKp,
    visibleKp: computeVisibleKp(sectorCells, correctedLon, tableKp),
    sectorCells,
  };
}

const observersByCoordinates = new WeakMap<Coordinates, Observer>();

/** Like createObserver, but memoized on the identity of `coordinates`, which must not be mutated. */
export function getObserver(coordinates: Coordinates): Observer {
  const observer = observersByCoordinates.get(coordinates) ?? createObserver(coordinates);
  observersByCoordinates.set(coordinates, observer);
  return observer;
}
