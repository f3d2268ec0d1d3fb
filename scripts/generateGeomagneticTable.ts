/** Writes the table of corrected geomagnetic coordinates by tracing field lines of the World Magnetic Model. */
import {writeFileSync} from 'node:fs';

import {range} from 'd3-array';
import {model} from 'geomagnetism';

import {computeMagLat, computeMagLon} from 'domain/dipole';
import {
  computeCosine,
  convertToCoordinates,
  convertToVector,
  type Coordinates,
  EARTH_RADIUS_KM,
  RADIANS_PER_DEGREE,
  type Vector,
} from 'domain/sphere';
import {roundToDigits} from 'utils/math';

const OUTPUT_PATH = 'assets/data/geomagneticTable.json';
const LAT_STEP = 5;
const LON_STEP = 10;
/** Corrected coordinates are undefined near the equator. Nodes below this latitude take dipole coordinates. */
const MIN_TRACED_LAT = 20;
const START_ALTITUDE_KM = 110;
const MAX_RADIUS_KM = 12 * EARTH_RADIUS_KM;
const STEP_FRACTION = 0.02;

const fieldModel = model(new Date('2025-01-01T00:00:00Z'));

function addScaledVector(base: Vector, vector: Vector, factor: number): Vector {
  return [base[0] + vector[0] * factor, base[1] + vector[1] * factor, base[2] + vector[2] * factor];
}

/** Returns the unit vector of the field at `position`, which is in km from the Earth's center. */
function computeFieldDirection(position: Vector): Vector {
  const {lat, lon} = convertToCoordinates(position);
  const field = fieldModel.point([lat, lon, Math.hypot(...position) - EARTH_RADIUS_KM]);
  const north = addScaledVector([0, 0, 0], convertToVector({lat: lat + 90, lon}), field.x / field.f);
  const horizontal = addScaledVector(north, convertToVector({lat: 0, lon: lon + 90}), field.y / field.f);
  return addScaledVector(horizontal, convertToVector({lat, lon}), -field.z / field.f);
}

/** Follows the field line above `node` outward, to MAX_RADIUS_KM or the dipole equator. */
function traceFieldLine(node: Coordinates, hemisphereSign: number): Vector {
  let position = addScaledVector([0, 0, 0], convertToVector(node), EARTH_RADIUS_KM + START_ALTITUDE_KM);
  while (
    Math.hypot(...position) < MAX_RADIUS_KM &&
    computeMagLat(convertToCoordinates(position)) * hemisphereSign > 0
  ) {
    // The field points into the ground in the north, so the trace runs against it there.
    const stepKm = -hemisphereSign * STEP_FRACTION * Math.hypot(...position);
    const midpoint = addScaledVector(position, computeFieldDirection(position), stepKm / 2);
    position = addScaledVector(position, computeFieldDirection(midpoint), stepKm);
  }
  return position;
}

function computeCorrectedNode(node: Coordinates): Coordinates {
  const dipole = {lat: computeMagLat(node), lon: computeMagLon(node)};
  if (Math.abs(node.lat) < MIN_TRACED_LAT) {
    return dipole;
  }
  const hemisphereSign = Math.sign(dipole.lat);
  const endPosition = traceFieldLine(node, hemisphereSign);
  const end = convertToCoordinates(endPosition);
  const squaredCosine = (EARTH_RADIUS_KM * computeCosine(computeMagLat(end)) ** 2) / Math.hypot(...endPosition);
  const lat = (hemisphereSign * Math.acos(Math.sqrt(Math.min(1, squaredCosine)))) / RADIANS_PER_DEGREE;
  return Number.isFinite(lat) ? {lat, lon: computeMagLon(end)} : dipole;
}

const nodes = range(-90, 90 + LAT_STEP, LAT_STEP).map(lat =>
  range(0, 360, LON_STEP).map(lon => {
    const corrected = computeCorrectedNode({lat, lon});
    return [roundToDigits(corrected.lat, 2), roundToDigits(corrected.lon, 2)];
  }),
);
writeFileSync(OUTPUT_PATH, JSON.stringify({latStep: LAT_STEP, lonStep: LON_STEP, nodes}));
console.log(`Wrote ${nodes.flat().length} nodes to ${OUTPUT_PATH}`);
