import {SECTOR_COUNT, SECTOR_WIDTH} from 'domain/ovalView';
import {normalizeBearing} from 'domain/sphere';

const COMPASS_POINTS = [
  'N',
  'NNE',
  'NE',
  'ENE',
  'E',
  'ESE',
  'SE',
  'SSE',
  'S',
  'SSW',
  'SW',
  'WSW',
  'W',
  'WNW',
  'NW',
  'NNW',
];
const CARDINAL_NAMES: Record<string, string> = {N: 'north', E: 'east', S: 'south', W: 'west'};
/** A fist at arm's length covers about 10°. */
const DEGREES_PER_FIST = 10;
const MIN_OVERHEAD_ELEVATION = 70;
const FIST_COUNTS = ['one fist', 'two fists', 'three fists'];

/** "NNE" */
export function formatCompassPoint(bearing: number): string {
  return COMPASS_POINTS[Math.round(normalizeBearing(bearing) / SECTOR_WIDTH) % SECTOR_COUNT];
}

/** "north", "northeast" or "north-northeast" */
export function describeBearing(bearing: number): string {
  const [first, ...rest] = [...formatCompassPoint(bearing)].map(letter => CARDINAL_NAMES[letter]);
  return first + (rest.length === 2 ? '-' : '') + rest.join('');
}

/** "about two fists above the horizon" */
export function describeElevation(elevation: number): string {
  const fistCount = Math.round(elevation / DEGREES_PER_FIST);
  if (fistCount < 1) {
    return 'low on the horizon';
  }
  if (fistCount <= FIST_COUNTS.length) {
    return `about ${FIST_COUNTS[fistCount - 1]} above the horizon`;
  }
  return elevation < MIN_OVERHEAD_ELEVATION ? 'about halfway up the sky' : 'straight up';
}
