import {max} from 'd3-array';

import {encodeKp, getDayDate} from 'domain/history/kpArchive';
import {MAX_KP} from 'domain/kp';
import type {IsoDate} from 'utils/timeZone';

const COLUMN_COUNT = 28;
const DATE_COLUMN_COUNT = 3;
const KP_COLUMNS = {start: 7, end: 15};
const MISSING_KP = -1;
/** GFZ's file has reached this date, so a source that ends earlier was truncated between two lines. */
export const MIN_END_DATE = '2026-11-06';

function createLineError(lineNumber: number, problem: string): Error {
  return new Error(`line ${lineNumber}: ${problem}`);
}

function parseKp(token: string, lineNumber: number): number | null {
  const kp = Number(token);
  if (kp === MISSING_KP) {
    return null;
  }
  if (Number.isNaN(kp) || kp < 0 || kp > MAX_KP) {
    throw createLineError(lineNumber, `expected a Kp from 0 to ${MAX_KP} or ${MISSING_KP}, found "${token}"`);
  }
  return kp;
}

/** Returns the eight 3-hourly Kp values of one day. */
function parseDayLine(line: string, lineNumber: number, expectedDate: IsoDate): (number | null)[] {
  const columns = line.trim().split(/\s+/);
  if (columns.length !== COLUMN_COUNT) {
    throw createLineError(lineNumber, `expected ${COLUMN_COUNT} columns, found ${columns.length}`);
  }
  const date = columns.slice(0, DATE_COLUMN_COUNT).join('-');
  if (date !== expectedDate) {
    throw createLineError(lineNumber, `expected the date ${expectedDate}, found ${date}`);
  }
  return columns.slice(KP_COLUMNS.start, KP_COLUMNS.end).map(token => parseKp(token, lineNumber));
}

/** Converts GFZ's text file to the `days` of a KpArchive. Throws an error that names the first invalid line. */
export function parseKpSource(text: string, minEndDate: IsoDate = MIN_END_DATE): string {
  const lines = text.trimEnd().split('\n');
  const days: (number | null)[][] = [];
  lines.forEach((line, lineIndex) => {
    if (!line.startsWith('#') && line.trim() !== '') {
      days.push(parseDayLine(line, lineIndex + 1, getDayDate(days.length)));
    }
  });
  if (getDayDate(days.length) <= minEndDate) {
    throw createLineError(lines.length, `the source ends here, but must reach ${minEndDate}`);
  }
  // The maximum of a day in progress is not final. The app downloads that day instead.
  const endedDays = days.slice(0, days.findLastIndex(intervals => intervals.at(-1) !== null) + 1);
  return endedDays.map(intervals => encodeKp(max(intervals, kp => kp) ?? null)).join('');
}
