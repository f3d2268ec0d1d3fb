import {range} from 'd3-array';

import {getDayDate} from 'domain/history/kpArchive';

/** Returns a line in the format of GFZ's file. `kpColumns` are its eight Kp values. */
export function createKpSourceLine(dayIndex, kpColumns = '1.000 1.000 1.000 2.333 1.000 1.000 1.000 1.000') {
  return `${getDayDate(dayIndex).replaceAll('-', ' ')} 0 0.5 1352 10  ${kpColumns}  9 9 9 9 9 9 9 9  9 22 -1.0 -1.0 2`;
}

/** Returns one comment line and `dayCount` data lines. */
export function createKpSourceLines(dayCount) {
  return ['# Comment', ...range(dayCount).map(dayIndex => createKpSourceLine(dayIndex))];
}
