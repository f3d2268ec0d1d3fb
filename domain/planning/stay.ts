import {range} from 'd3-array';
import {getTimes} from 'suncalc';

import type {NamedLocation} from 'domain/location';
import {createNight, type Night} from 'domain/night';
import {getMidpoint, type Interval} from 'domain/series';
import {computeMoon, findDarkInterval, type Moon} from 'domain/sky';
import {HOUR_MS} from 'utils/duration';
import {addDaysToDate, type IsoDate} from 'utils/timeZone';

export interface StayNight extends Night {
  /** Null when it never gets dark. */
  darkness: Interval | null;
  darkHours: number;
  isMidnightSun: boolean;
  /** The sun does not rise. Most of the Arctic still has twilight around noon. */
  isPolarNight: boolean;
  /** The moon at midnight. */
  moon: Moon;
}

function computeStayNight(location: NamedLocation, date: IsoDate): StayNight {
  const night = createNight(date, location.timeZone);
  const darkness = findDarkInterval(location, night);
  const {alwaysUp = false, alwaysDown = false} = getTimes(new Date(night.start), location.lat, location.lon);
  return {
    ...night,
    darkness,
    darkHours: darkness ? (darkness.end - darkness.start) / HOUR_MS : 0,
    isMidnightSun: alwaysUp,
    isPolarNight: alwaysDown,
    moon: computeMoon(location, getMidpoint(night)),
  };
}

export function computeStayNights(location: NamedLocation, firstNightDate: IsoDate, nightCount: number): StayNight[] {
  return range(nightCount).map(nightIndex => computeStayNight(location, addDaysToDate(firstNightDate, nightIndex)));
}
