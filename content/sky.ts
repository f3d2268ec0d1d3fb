import {isOvercast} from 'domain/cloud';
import type {Moon} from 'domain/sky';

const CLEAR_BELOW_PERCENT = 20;
export const CLOUDY_FROM_PERCENT = 50;

/** "clear", "some cloud", "cloudy" or "overcast" */
export function describeCloud(cloudTotal: number): string {
  if (isOvercast(cloudTotal)) {
    return 'overcast';
  }
  if (cloudTotal >= CLOUDY_FROM_PERCENT) {
    return 'cloudy';
  }
  return cloudTotal >= CLEAR_BELOW_PERCENT ? 'some cloud' : 'clear';
}

/** "new moon", "crescent moon", "half moon", "gibbous moon" or "full moon" */
export function describeMoonPhase({fraction}: Pick<Moon, 'fraction'>): string {
  if (fraction < 0.03) {
    return 'new moon';
  }
  if (fraction < 0.4) {
    return 'crescent moon';
  }
  if (fraction < 0.6) {
    return 'half moon';
  }
  return fraction < 0.97 ? 'gibbous moon' : 'full moon';
}
