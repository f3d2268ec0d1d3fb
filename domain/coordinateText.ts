/** Reads coordinates as people type or paste them. */
import type {Coordinates} from 'domain/sphere';

export type Axis = keyof Coordinates;
export type CoordinateProblem = 'empty' | 'unreadable' | 'outOfRange' | 'wrongHemisphere' | 'conflictingSign';
type CoordinateResult = {degrees: number} | {problem: CoordinateProblem};

export const AXES = {lat: {maxDegrees: 90, hemispheres: 'NS'}, lon: {maxDegrees: 180, hemispheres: 'EW'}};

const MAX_TEXT_LENGTH = 80;
const NUMBER_PATTERN = String.raw`(\d+(?:[.,]\d+)?|\.\d+)`;
/** Groups: leading hemisphere, sign, degrees, minutes, seconds, trailing hemisphere. */
const COORDINATE_PATTERN = new RegExp(
  `^([NSEW])? ?([+-])? ?${NUMBER_PATTERN} ?(?:° ?(?:${NUMBER_PATTERN} ?' ?(?:${NUMBER_PATTERN} ?")?)?)? ?([NSEW])?$`,
);
const PAIR_SEPARATOR = / ?[,;/] ?| /g;

function normalizeSymbols(text: string): string {
  return text
    .replace(/[−–—‐]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[\s()]+/g, ' ')
    .trim()
    .toUpperCase();
}

function parseDecimal(text: string = '0'): number {
  return Number(text.replace(',', '.'));
}

/** Accepts `64.15`, `64,15`, `−21.9`, `64.15 N` and `64°09'00"N`. */
export function parseCoordinate(text: string, axis: Axis): CoordinateResult {
  if (text.trim() === '') {
    return {problem: 'empty'};
  }
  const match = text.length <= MAX_TEXT_LENGTH && COORDINATE_PATTERN.exec(normalizeSymbols(text));
  if (!match) {
    return {problem: 'unreadable'};
  }
  const [, leadingHemisphere, sign, degreesText, minutesText, secondsText, trailingHemisphere] = match;
  const minutes = parseDecimal(minutesText);
  const seconds = parseDecimal(secondsText);
  if ((leadingHemisphere && trailingHemisphere) || minutes >= 60 || seconds >= 60) {
    return {problem: 'unreadable'};
  }
  const hemisphere = leadingHemisphere ?? trailingHemisphere;
  if (hemisphere && !AXES[axis].hemispheres.includes(hemisphere)) {
    return {problem: 'wrongHemisphere'};
  }
  const isNegativeHemisphere = hemisphere === 'S' || hemisphere === 'W';
  if (hemisphere && sign && (sign === '-') !== isNegativeHemisphere) {
    return {problem: 'conflictingSign'};
  }
  const magnitude = parseDecimal(degreesText) + minutes / 60 + seconds / 3600;
  if (magnitude > AXES[axis].maxDegrees) {
    return {problem: 'outOfRange'};
  }
  return {degrees: sign === '-' || isNegativeHemisphere ? 0 - magnitude : magnitude};
}

function parseAxes(latText: string, lonText: string): Coordinates | null {
  const lat = parseCoordinate(latText, 'lat');
  const lon = parseCoordinate(lonText, 'lon');
  return 'degrees' in lat && 'degrees' in lon ? {lat: lat.degrees, lon: lon.degrees} : null;
}

/**
 * Accepts `64.15, -21.94`, `64,15 −21,94` and `21.94 W 64.15 N`. Returns null unless `text` has exactly one reading as
 * a pair. `64,15` is a single number with a decimal comma.
 */
export function parseCoordinatePair(text: string): Coordinates | null {
  const normalized = text.length <= MAX_TEXT_LENGTH ? normalizeSymbols(text) : '';
  if (COORDINATE_PATTERN.test(normalized)) {
    return null;
  }
  const readings = [...normalized.matchAll(PAIR_SEPARATOR)].flatMap(separator => {
    const first = normalized.slice(0, separator.index);
    const second = normalized.slice(separator.index + separator[0].length);
    return (/[EW]/.test(first) ? parseAxes(second, first) : parseAxes(first, second)) ?? [];
  });
  return readings.length === 1 ? readings[0] : null;
}
