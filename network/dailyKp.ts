import {max, sort} from 'd3-array';
import {z} from 'zod';

import {getUtcDate, type MeasuredDay} from 'domain/history/kpArchive';
import {KP_INTERVAL_MS} from 'domain/kp';
import type {Feed} from 'network/feed';
import {fetchBody} from 'network/http';
import {kpValueSchema} from 'network/kp';
import {requireRows} from 'network/parsing';
import {SWPC_BASE_URL} from 'network/swpc';
import {DAY_MS, HOUR_MS} from 'utils/duration';

const INTERVALS_PER_DAY = DAY_MS / KP_INTERVAL_MS;
const DATE_TOKEN_COUNT = 3;
/** Only the planetary columns have decimals, which distinguishes a complete row from a truncated one. */
const PLANETARY_KP_TOKEN = /^-?\d+\.\d\d$/;
const MAX_STORED_DAY_COUNT = 3 * 366;

const dateSchema = z.iso.date();

export interface RecentDay extends MeasuredDay {
  /** False while the last interval of the day has no value, so that `maxKp` can still rise. */
  hasEnded: boolean;
}

/** Returns null for a header line, an invalid row and a day without any value. */
function parseDayLine(line: string): RecentDay | null {
  const tokens = line.trim().split(/\s+/);
  const date = dateSchema.safeParse(tokens.slice(0, DATE_TOKEN_COUNT).join('-')).data;
  const kpTokens = tokens.slice(-INTERVALS_PER_DAY);
  if (date === undefined || !kpTokens.every(token => PLANETARY_KP_TOKEN.test(token))) {
    return null;
  }
  const intervals = kpTokens.map(token => kpValueSchema.safeParse(token).data);
  const maxKp = max(intervals, kp => kp);
  return maxKp === undefined ? null : {date, maxKp, hasEnded: intervals.at(-1) !== undefined};
}

export function parseDailyKp(text: string): RecentDay[] {
  const days = text.split('\n').map(parseDayLine);
  return requireRows(days.filter(day => day !== null));
}

function mergeDays(storedDays: RecentDay[], downloadedDays: RecentDay[]): RecentDay[] {
  const days = [...storedDays.filter(day => day.hasEnded), ...downloadedDays];
  const daysByDate = new Map(days.map(day => [day.date, day]));
  return sort(daysByDate.values(), day => day.date).slice(-MAX_STORED_DAY_COUNT);
}

/** SWPC serves 30 days. Each download is merged into the stored days, which extend the bundled archive. */
export const dailyKpFeed: Feed<RecentDay[]> = {
  queryKey: ['dailyKp'],
  label: 'recent days',
  refreshIntervalMs: HOUR_MS,
  async downloadValue(services, storedDays = []) {
    const days = await fetchBody(services, `${SWPC_BASE_URL}/text/daily-geomagnetic-indices.txt`, parseDailyKp);
    const today = getUtcDate(services.clock.getTime());
    const startedDays = days.filter(day => day.date <= today);
    return mergeDays(storedDays, startedDays);
  },
};
