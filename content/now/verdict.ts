import {formatAge, formatKp} from 'content/format';
import type {Conditions} from 'domain/conditions';

/** The Kp behind the verdict and the age of its data. A 3-hourly Kp has no meaningful age in minutes. */
export function describeVerdictBasis({liveKp, kp, grid, time}: Conditions): string {
  if (liveKp === null) {
    return grid ? formatAge(grid.observedAt, time) : '';
  }
  return liveKp === kp
    ? `3-hour Kp ${formatKp(kp.value)}`
    : `Live Kp ${formatKp(liveKp.value)} · ${formatAge(liveKp.updatedAt, time)}`;
}
