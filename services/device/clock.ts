import {getCalendars} from 'expo-localization';

import type {Clock} from 'services/clock';
import {resolveTimeZone} from 'utils/timeZone';

let cachedZone: {offsetMinutes: number; timeZone: string} | undefined;

/** Screens ask on each render, so the native lookup is repeated only when the device's UTC offset changes. */
function getTimeZone(): string {
  const offsetMinutes = -new Date().getTimezoneOffset();
  if (cachedZone?.offsetMinutes !== offsetMinutes) {
    cachedZone = {offsetMinutes, timeZone: resolveTimeZone(getCalendars()[0].timeZone, offsetMinutes)};
  }
  return cachedZone.timeZone;
}

export const deviceClock: Clock = {
  getTime: () => Date.now(),
  getTimeZone,
  sleep: durationMs => new Promise(resolve => setTimeout(resolve, durationMs)),
};
