import {isFresh, STALE_AFTER_MS} from 'domain/freshness';
import {roundToNearestThird} from 'domain/kp';
import {DAY_MS, HOUR_MS, MINUTE_MS} from 'utils/duration';
import {roundToDigits} from 'utils/math';
import {addDaysToDate, formatZonedTime, getUtcOffsetMs, getZonedDate} from 'utils/timeZone';

export const MISSING_VALUE = '—';

const KM_PER_MILE = 1.609344;
/** The smallest magnitude that rounds to 10.0. From here, Bz is shown without a decimal. */
const MIN_INTEGER_BZ_NT = 9.95;
/** Within this age, a time of day is unambiguous without its date. */
const MAX_DATELESS_AGE_MS = 12 * HOUR_MS;
// The no-break space keeps a time on one line.
const TIME_PATTERNS = {'24h': {time: 'HH:mm', hour: 'HH'}, '12h': {time: 'h:mm\u00a0aaa', hour: 'haaa'}};

export interface DisplaySettings {
  units: 'metric' | 'imperial';
  timeFormat: '24h' | '12h';
}

interface FormatterOptions extends DisplaySettings {
  timeZone: string;
  deviceTimeZone: string;
  currentTime: number;
}

/** Formats times, speeds and distances in the user's units and in one time zone. */
export interface Formatter {
  /** "22:41" or "10:41 pm" */
  formatTime: (time: number) => string;
  /** "22:41 (UTC+2)", or "22:41" when the device's clock shows the same time. */
  formatTimeWithZone: (time: number) => string;
  /** "22" or "10pm", for an axis. */
  formatHour: (time: number) => string;
  /** "22:41", "yesterday 22:41" or "3 Oct, 22:41" */
  formatRecentTime: (time: number) => string;
  /** Takes a date-fns pattern. */
  formatDate: (time: number, pattern: string) => string;
  /** "UTC+2", or null when the device's clock shows the same time. */
  formatForeignZone: () => string | null;
  /** The number alone, in `speedUnit`. */
  formatSpeed: (speedKmPerS: number | null | undefined) => string;
  speedUnit: string;
  /** "120 km" or "75 mi" */
  formatDistance: (distanceKm: number) => string;
}

export function resolveDisplaySettings(
  chosen: {[Key in keyof DisplaySettings]: DisplaySettings[Key] | null},
  defaults: DisplaySettings,
): DisplaySettings {
  return {units: chosen.units ?? defaults.units, timeFormat: chosen.timeFormat ?? defaults.timeFormat};
}

/** Writes a typographic minus, and MISSING_VALUE for a missing value. */
export function formatNumber(value: number | null | undefined, digitCount = 0): string {
  return value === null || value === undefined
    ? MISSING_VALUE
    : roundToDigits(value, digitCount).toFixed(digitCount).replace('-', '−');
}

function formatSignedNumber(value: number | null | undefined, digitCount = 0): string {
  return (roundToDigits(value ?? 0, digitCount) > 0 ? '+' : '') + formatNumber(value, digitCount);
}

export function formatKp(kp: number | null | undefined): string {
  return formatNumber(kp, 1);
}

/** Rounds to thirds, as the rules do: a threshold of 4.93 is reached at Kp 5.0. */
export function formatThresholdKp(kp: number): string {
  return formatKp(roundToNearestThird(kp));
}

export function formatBz(bz: number | null | undefined): string {
  return formatSignedNumber(bz, Math.abs(bz ?? 0) < MIN_INTEGER_BZ_NT ? 1 : 0);
}

export function formatPercent(percent: number | null | undefined): string {
  return percent === null || percent === undefined ? MISSING_VALUE : `${formatNumber(percent)}%`;
}

/** "48 min", "3 h" or "2 d" */
export function formatDuration(durationMs: number): string {
  if (durationMs < 2 * HOUR_MS) {
    return `${Math.floor(durationMs / MINUTE_MS)} min`;
  }
  return durationMs < 2 * DAY_MS ? `${Math.floor(durationMs / HOUR_MS)} h` : `${Math.floor(durationMs / DAY_MS)} d`;
}

/** "now", "5 min" and so on. A time well after `currentTime` has no meaningful age. */
export function formatAge(updatedAt: number, currentTime: number): string {
  const ageMs = currentTime - updatedAt;
  if (ageMs < -STALE_AFTER_MS) {
    return MISSING_VALUE;
  }
  return ageMs < MINUTE_MS ? 'now' : formatDuration(ageMs);
}

/** "1 day" or "2 days" */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function formatUtcOffset(offsetMs: number): string {
  const minutes = Math.abs(offsetMs) / MINUTE_MS;
  const magnitude = Math.floor(minutes / 60) + (minutes % 60 === 0 ? '' : `:${minutes % 60}`);
  return offsetMs === 0 ? 'UTC' : `UTC${offsetMs < 0 ? '−' : '+'}${magnitude}`;
}

export function createFormatter({
  units,
  timeFormat,
  timeZone,
  deviceTimeZone,
  currentTime,
}: FormatterOptions): Formatter {
  const patterns = TIME_PATTERNS[timeFormat];
  const {kmPerUnit, unit} = units === 'metric' ? {kmPerUnit: 1, unit: 'km'} : {kmPerUnit: KM_PER_MILE, unit: 'mi'};

  function formatDate(time: number, pattern: string): string {
    return formatZonedTime(time, timeZone, pattern);
  }

  function formatRecentTime(time: number): string {
    const date = getZonedDate(time, timeZone);
    const today = getZonedDate(currentTime, timeZone);
    if (date === today || isFresh(time, currentTime, MAX_DATELESS_AGE_MS)) {
      return formatDate(time, patterns.time);
    }
    return formatDate(time, `${date === addDaysToDate(today, -1) ? "'yesterday'" : 'd MMM,'} ${patterns.time}`);
  }

  function formatForeignZone(): string | null {
    const offsetMs = getUtcOffsetMs(currentTime, timeZone);
    return offsetMs === getUtcOffsetMs(currentTime, deviceTimeZone) ? null : formatUtcOffset(offsetMs);
  }

  function formatTimeWithZone(time: number): string {
    const foreignZone = formatForeignZone();
    return formatDate(time, patterns.time) + (foreignZone ? ` (${foreignZone})` : '');
  }

  return {
    formatDate,
    formatTimeWithZone,
    formatRecentTime,
    formatForeignZone,
    formatTime: time => formatDate(time, patterns.time),
    formatHour: time => formatDate(time, patterns.hour),
    formatSpeed: speedKmPerS => formatNumber(speedKmPerS && speedKmPerS / kmPerUnit),
    speedUnit: `${unit}/s`,
    formatDistance: distanceKm => `${formatNumber(distanceKm / kmPerUnit)} ${unit}`,
  };
}
