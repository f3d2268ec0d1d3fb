/** The rules of the daytime heads-up. */
import type {EffectiveAlertSettings} from 'domain/alerts/settings';
import {isKpAtLeast} from 'domain/kp';
import type {NamedLocation} from 'domain/location';
import type {Observer} from 'domain/observer';
import {isDarkAt} from 'domain/sky';
import {addDaysToDate, getZonedDate, type IsoDate, parseZonedTime} from 'utils/timeZone';

const DELIVERY_WINDOW = {start: '12:00', end: '16:00'};
/** With EXCEPTIONAL_KP_MARGIN, this makes "exceptional" at least a G1 storm at every latitude. */
const MIN_THRESHOLD_KP = 2.67;
const EXCEPTIONAL_KP_MARGIN = 2;
const CLOUD_LIMIT_PERCENT = 50;

/** The Kp that tonight's forecast must reach. */
export function computeHeadsUpKp(
  {overheadKp, visibleKp}: Pick<Observer, 'overheadKp' | 'visibleKp'>,
  {customKp}: Pick<EffectiveAlertSettings, 'customKp'>,
): number {
  const thresholdKp = customKp ?? Math.min(overheadKp, visibleKp ?? Infinity);
  return Math.max(MIN_THRESHOLD_KP, thresholdKp) + EXCEPTIONAL_KP_MARGIN;
}

/** `peakKp` and `meanCloud` cover the night's dark hours. Unknown cloud cover does not prevent a heads-up. */
export function isNightExceptional(peakKp: number | null, meanCloud: number | null, headsUpKp: number): boolean {
  return peakKp !== null && isKpAtLeast(peakKp, headsUpKp) && (meanCloud === null || meanCloud < CLOUD_LIMIT_PERCENT);
}

/**
 * Returns when the next heads-up can be shown: at 12:00, at once until 16:00, and after that at 12:00 tomorrow.
 * Returns null while that day is `lastSentDate`.
 */
export function findHeadsUpTime(time: number, timeZone: string, lastSentDate: IsoDate | null): number | null {
  const today = getZonedDate(time, timeZone);
  const date = time < parseZonedTime(today, DELIVERY_WINDOW.end, timeZone) ? today : addDaysToDate(today, 1);
  return date === lastSentDate ? null : Math.max(time, parseZonedTime(date, DELIVERY_WINDOW.start, timeZone));
}

/** The device's midday can be night at a remote location. The dark afternoon of a polar winter does not count. */
export function isNightUnderWay(location: NamedLocation, time: number): boolean {
  return isDarkAt(location, time) && findHeadsUpTime(time, location.timeZone, null) !== time;
}
