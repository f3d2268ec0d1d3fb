import {groups, max} from 'd3-array';

import {formatCount, formatKp} from 'content/format';
import {findNight} from 'domain/night';
import type {Shot} from 'domain/shot';
import {formatIsoDate} from 'utils/timeZone';

export interface ShotGroup {
  title: string;
  summary: string;
  shots: Shot[];
}

export function getShotTitle({title}: Shot): string {
  return title === '' ? 'Untitled shot' : title;
}

/** Groups by night, so that a session that passes midnight stays together. Keeps the order of `allShots`. */
export function groupShots(allShots: Shot[], timeZone: string): ShotGroup[] {
  return groups(allShots, shot => findNight(shot.takenAt, timeZone).date).map(([date, shots]) => {
    const count = formatCount(shots.length, 'shot');
    const peakKp = max(shots, shot => shot.kp);
    return {
      title: formatIsoDate(date, 'EEE d MMM yyyy'),
      summary: peakKp === undefined ? count : `${count} · Kp ${formatKp(peakKp)}`,
      shots,
    };
  });
}

/** For example "Faint preset · Stack of 10 frames · JPEG\u00a0+\u00a0RAW". */
export function describeShotMethod({settings, preset, rawFileName}: Shot): string {
  if (settings === null) {
    return 'This photo was recovered without its settings.';
  }
  return [
    preset === null ? 'Custom settings' : `${preset} preset`,
    settings.frameCount > 1 ? `Stack of ${settings.frameCount} frames` : 'One exposure',
    rawFileName === null ? 'JPEG' : 'JPEG\u00a0+\u00a0RAW',
  ].join(' · ');
}
