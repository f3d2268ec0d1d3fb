import {model} from 'geomagnetism';

import {computeArctangent, type Coordinates, normalizeBearing, normalizeSignedAngle, type Vector} from 'domain/sphere';
import {clampValue} from 'utils/math';

/** The bundled World Magnetic Models throw outside this period. */
const MAGNETIC_MODEL_PERIOD = {start: Date.UTC(2015, 0), end: Date.UTC(2029, 10)};
/** Earth's field is 22 to 67 µT. A reading outside this range is uncalibrated or disturbed. */
const VALID_FIELD_MICROTESLA = {min: 20, max: 70};
/** A smaller change is sensor noise. */
const MIN_HEADING_CHANGE = 1.5;
const TURN_STEP = 5;
/** Alignment ends at a wider angle than it starts, so that a shaking hand does not repeat the haptic tick. */
const MAX_ALIGNED_TURN = {entering: 5, leaving: 15};

/** Returns the angle from true north to magnetic north, positive to the east. */
export function computeDeclination({lat, lon}: Coordinates, time: number): number {
  const modelTime = clampValue(time, MAGNETIC_MODEL_PERIOD.start, MAGNETIC_MODEL_PERIOD.end);
  return model(new Date(modelTime)).point([lat, lon]).decl;
}

function computeCrossProduct([ax, ay, az]: Vector, [bx, by, bz]: Vector): Vector {
  return [ay * bz - az * by, az * bx - ax * bz, ax * by - ay * bx];
}

/**
 * Returns the magnetic heading of the phone's top edge. Both vectors are in the phone's axes, and `up` points away
 * from the ground. At auroral latitudes the field is so steep that 5° of uncompensated tilt is an error of 20°.
 */
export function computeMagneticHeading(field: Vector, up: Vector): number {
  const east = computeCrossProduct(field, up);
  const north = computeCrossProduct(up, east);
  return normalizeBearing(computeArctangent(east[1] * Math.hypot(...up), north[1]));
}

export function isFieldStrengthValid(field: Vector): boolean {
  const strength = Math.hypot(...field);
  return strength >= VALID_FIELD_MICROTESLA.min && strength <= VALID_FIELD_MICROTESLA.max;
}

/** Moves `unwrappedHeading` to `heading` by the shorter way, so that 359° to 3° gives 363° and the dial does not spin. */
export function advanceHeading(unwrappedHeading: number, heading: number): number {
  const change = normalizeSignedAngle(heading - unwrappedHeading);
  return Math.abs(change) < MIN_HEADING_CHANGE ? unwrappedHeading : unwrappedHeading + change;
}

/** Returns the turn from `heading` to `bearing`, positive to the right, in steps of TURN_STEP. */
export function computeTurn(heading: number, bearing: number): number {
  return TURN_STEP * Math.round(normalizeSignedAngle(bearing - heading) / TURN_STEP);
}

export function isTurnAligned(turn: number, wasAligned: boolean): boolean {
  return Math.abs(turn) <= (wasAligned ? MAX_ALIGNED_TURN.leaving : MAX_ALIGNED_TURN.entering);
}
