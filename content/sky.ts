import {CLEAR_BELOW_PERCENT, CLOUDY_FROM_PERCENT, isOvercast} from 'domain/cloud';
import type {Moon} from 'domain/sky';

/** In ascending order of the illuminated fraction at which each phase ends. The moon is full after the last. */
const MOON_PHASES = [
  {name: 'new moon', endFraction: 0.03},
  {name: 'crescent moon', endFraction: 0.4},
  {name: 'half moon', endFraction: 0.6},
  {name: 'gibbous moon', endFraction: 0.97},
];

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

export function describeMoonPhase({fraction}: Pick<Moon, 'fraction'>): string {
  return MOON_PHASES.find(phase => fraction < phase.endFraction)?.name ?? 'full moon';
}
