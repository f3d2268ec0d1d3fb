import {findNight, NOON} from 'domain/night';
import {clampValue} from 'utils/math';
import {addDaysToDate, formatZonedTime, type IsoDate, parseZonedTime} from 'utils/timeZone';

export const MIN_NIGHT_COUNT = 1;
export const MAX_NIGHT_COUNT = 14;

const DEFAULT_NIGHT_COUNT = 5;
const DEFAULT_TIME_OF_DAY = '23:00';

/** A stay and the simulated time in it, as wall-clock values, so that a new destination keeps them. */
export interface Schedule {
  firstNightDate: IsoDate;
  nightCount: number;
  /** The simulated night. */
  nightIndex: number;
  /** `HH:mm`. A time before noon is in the morning after the night's date. */
  timeOfDay: string;
}

export function createSchedule(firstNightDate: IsoDate): Schedule {
  return {firstNightDate, nightCount: DEFAULT_NIGHT_COUNT, nightIndex: 0, timeOfDay: DEFAULT_TIME_OF_DAY};
}

export function getScheduleTime({firstNightDate, nightIndex, timeOfDay}: Schedule, timeZone: string): number {
  const dayOffset = timeOfDay < NOON ? nightIndex + 1 : nightIndex;
  return parseZonedTime(addDaysToDate(firstNightDate, dayOffset), timeOfDay, timeZone);
}

/** A `time` outside the simulated night moves the stay, so that it starts with the night of `time`. */
export function changeScheduleTime(schedule: Schedule, time: number, timeZone: string): Schedule {
  const nightDate = findNight(time, timeZone).date;
  const timeOfDay = formatZonedTime(time, timeZone, 'HH:mm');
  if (nightDate === addDaysToDate(schedule.firstNightDate, schedule.nightIndex)) {
    return {...schedule, timeOfDay};
  }
  return {...schedule, firstNightDate: nightDate, nightIndex: 0, timeOfDay};
}

export function changeNightCount(schedule: Schedule, requestedCount: number): Schedule {
  const nightCount = clampValue(requestedCount, MIN_NIGHT_COUNT, MAX_NIGHT_COUNT);
  return {...schedule, nightCount, nightIndex: Math.min(schedule.nightIndex, nightCount - 1)};
}
