import {range} from 'd3-array';

import {encodeKp, getDayDate, getDayIndex} from 'domain/history/kpArchive';

/** Returns an archive up to `endDate` with Kp 1 on each day that `kpByDate` does not list. Null is a missing day. */
export function createKpArchive(endDate, kpByDate = {}) {
  const dates = range(getDayIndex(Date.parse(endDate)) + 1).map(getDayDate);
  return {days: dates.map(date => encodeKp(date in kpByDate ? kpByDate[date] : 1)).join(''), isSample: false};
}
