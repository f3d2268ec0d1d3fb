import {max} from 'd3-array';
import {z} from 'zod';

import {getUtcDate} from 'domain/history/kpArchive';
import type {DateRange, StormEvent} from 'domain/history/storms';
import {KP_INTERVAL_MS, MAX_KP} from 'domain/kp';
import type {Feed} from 'network/feed';
import {fetchBody} from 'network/http';
import {createMeasurementSchema, parseRows, requireRows, utcTimeSchema} from 'network/parsing';
import {DAY_MS, MINUTE_MS} from 'utils/duration';
import type {IsoDate} from 'utils/timeZone';

const DONKI_STORMS_URL = 'https://ccmc.gsfc.nasa.gov/DONKI-API/get/GST';
/** DONKI answers a range without events with `[]` or with an empty body. */
const EMPTY_BODY = /^\s*(\[\s*\]\s*)?$/;
const RECENT_REFRESH_INTERVAL_MS = 30 * MINUTE_MS;
/** A range that ended this long ago is rarely revised, and is downloaded again only at this interval. */
const PAST_REFRESH_INTERVAL_MS = 7 * DAY_MS;

const readingSchema = z.object({
  kpIndex: createMeasurementSchema(0, MAX_KP),
  /** The end of the 3-hour interval. */
  observedTime: utcTimeSchema.nullable().catch(null),
});

const rowSchema = z.object({
  gstID: z.string(),
  startTime: utcTimeSchema,
  allKpIndex: z.array(readingSchema).catch([]),
  link: z.string().startsWith('https://').nullable().catch(null),
  linkedEvents: z.array(z.object({activityID: z.string()})).catch([]),
});

function convertRow({gstID, startTime, allKpIndex, link, linkedEvents}: z.infer<typeof rowSchema>): StormEvent {
  return {
    id: gstID,
    start: startTime,
    end: Math.max(startTime + KP_INTERVAL_MS, max(allKpIndex, reading => reading.observedTime) ?? startTime),
    peakKp: max(allKpIndex, reading => reading.kpIndex) ?? null,
    cmeCount: linkedEvents.filter(({activityID}) => activityID.includes('-CME-')).length,
    hasHighSpeedStream: linkedEvents.some(({activityID}) => activityID.includes('-HSS-')),
    linkUrl: link,
  };
}

export function parseStormEvents(text: string): StormEvent[] {
  return EMPTY_BODY.test(text) ? [] : requireRows(parseRows(text, rowSchema)).map(convertRow);
}

/** The storms that started from `startDate` to `endDate`, which must span at most 30 days. */
export function createStormEventsFeed({startDate, endDate}: DateRange, today: IsoDate): Feed<StormEvent[]> {
  const url = `${DONKI_STORMS_URL}?startDate=${startDate}&endDate=${endDate < today ? endDate : today}`;
  const isPast = Date.parse(today) - Date.parse(endDate) > PAST_REFRESH_INTERVAL_MS;
  return {
    queryKey: ['stormEvents', startDate, endDate],
    label: 'storm reports',
    refreshIntervalMs: isPast ? PAST_REFRESH_INTERVAL_MS : RECENT_REFRESH_INTERVAL_MS,
    async downloadValue(services) {
      const events = await fetchBody(services, url, parseStormEvents);
      return events.filter(({start}) => getUtcDate(start) >= startDate && getUtcDate(start) <= endDate);
    },
  };
}
