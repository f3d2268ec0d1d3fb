import type {NamedLocation} from 'domain/location';
import {findTonight} from 'domain/night';
import {createSchedule, type Schedule} from 'domain/planning/schedule';
import {addDaysToDate} from 'utils/timeZone';

export interface Trip {
  location: NamedLocation;
  schedule: Schedule;
}

/** Returns the trip that Planning opens with. A `lastTrip` whose last night has passed starts from tonight. */
export function selectInitialTrip(lastTrip: Trip | null, selectedLocation: NamedLocation, time: number): Trip {
  const location = lastTrip?.location ?? selectedLocation;
  const tonightDate = findTonight(location, time, location.timeZone).date;
  const schedule = lastTrip?.schedule ?? createSchedule(tonightDate);
  const hasPassed = addDaysToDate(schedule.firstNightDate, schedule.nightCount) <= tonightDate;
  return {location, schedule: hasPassed ? {...schedule, firstNightDate: tonightDate, nightIndex: 0} : schedule};
}
