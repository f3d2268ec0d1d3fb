import {getMoonIllumination, getMoonPosition, getPosition, getTimes} from 'suncalc';

import {intersectIntervals, type Interval} from 'domain/series';
import {computeDestination, type Coordinates} from 'domain/sphere';
import {DAY_MS, SECOND_MS} from 'utils/duration';

export const DARK_SUN_ALTITUDE = -12;

/** suncalc adds this refraction to every altitude below the horizon. */
const HORIZON_REFRACTION = 0.484;
const BRIGHT_MOON_FRACTION = 0.6;

export interface Moon {
  altitude: number;
  /** The illuminated share of the disc, from 0 to 1. */
  fraction: number;
  isWaxing: boolean;
}

/** Returns the geometric altitude. It is exact below the horizon and up to 0.5° low above it. */
export function computeSunAltitude({lat, lon}: Coordinates, time: number): number {
  return getPosition(new Date(time), lat, lon).altitude - HORIZON_REFRACTION;
}

export function isDarkAt(coordinates: Coordinates, time: number): boolean {
  return computeSunAltitude(coordinates, time) <= DARK_SUN_ALTITUDE;
}

export function computeSubsolarPoint(time: number): Coordinates {
  // The sun is measured from the midnight meridian, where computeSunAltitude is exact.
  const origin = {lat: 0, lon: (-360 * (time % DAY_MS)) / DAY_MS};
  const {azimuth} = getPosition(new Date(time), origin.lat, origin.lon);
  return computeDestination(origin, azimuth, 90 - computeSunAltitude(origin, time));
}

export function computeMoon({lat, lon}: Coordinates, time: number): Moon {
  const date = new Date(time);
  const {fraction, waxing} = getMoonIllumination(date);
  return {altitude: getMoonPosition(date, lat, lon).altitude, fraction, isWaxing: waxing};
}

/** True when the moon is up and bright enough to hide faint aurora. */
export function isMoonBright(moon: Moon): boolean {
  return moon.altitude > 0 && moon.fraction >= BRIGHT_MOON_FRACTION;
}

/** Bisects for the edge of darkness between solar midnight and an adjacent solar noon. */
function findDarknessEdge(coordinates: Coordinates, solarMidnight: number, solarNoon: number): number {
  let darkTime = solarMidnight;
  let lightTime = solarNoon;
  while (Math.abs(darkTime - lightTime) > SECOND_MS) {
    const middleTime = Math.round((darkTime + lightTime) / 2);
    if (isDarkAt(coordinates, middleTime)) {
      darkTime = middleTime;
    } else {
      lightTime = middleTime;
    }
  }
  return darkTime;
}

/** Returns the dark part of `night`, which runs from noon to noon, or null when it never gets dark. */
export function findDarkInterval(coordinates: Coordinates, night: Interval): Interval | null {
  const solarNoon = getTimes(new Date(night.start), coordinates.lat, coordinates.lon).solarNoon.getTime();
  const solarMidnight = solarNoon + DAY_MS / 2;
  const nextSolarNoon = solarNoon + DAY_MS;
  if (!isDarkAt(coordinates, solarMidnight)) {
    return null;
  }
  return intersectIntervals(night, {
    start: isDarkAt(coordinates, solarNoon) ? night.start : findDarknessEdge(coordinates, solarMidnight, solarNoon),
    end: isDarkAt(coordinates, nextSolarNoon) ? night.end : findDarknessEdge(coordinates, solarMidnight, nextSolarNoon),
  });
}
