import type {Explanation} from 'content/explanation';
import {formatDuration, formatKp, type Formatter} from 'content/format';
import type {OvalFrame} from 'domain/map/frames';
import type {Visibility} from 'domain/visibility';
import {HOUR_MS, MINUTE_MS} from 'utils/duration';

export const MAP_EXPLANATION: Explanation = {
  title: 'Reading the map',
  paragraphs: [
    'The colors show the chance of aurora straight overhead, from 5% in dark green to 75% or more in pink.',
    'The ring around your pin is how far you can see. Aurora is so high up that any color inside the ring can be above your horizon.',
    'The lighter part of the map is in daylight or twilight, where the sky is too bright.',
    'Live is NOAA’s own oval. Every other time is modeled on your phone: the last hour and the next from measured solar wind, and later hours from NOAA’s Kp forecast.',
  ],
};

interface FrameText {
  title: string;
  /** Shown after `title`. Empty when there is nothing to add. */
  detail: string;
  source: string;
  verdict: string;
}

function describeGridAge(ageMs: number): string {
  return ageMs < MINUTE_MS ? '' : `, ${formatDuration(ageMs)} ago`;
}

function describeSource({source, time}: OvalFrame): string {
  switch (source?.kind) {
    case undefined:
      return 'No aurora data for this time';
    case 'grid':
      return `NOAA oval${describeGridAge(time - source.grid.observedAt)}`;
    case 'liveKp':
      return `Modeled from live Kp ${formatKp(source.kp)}`;
    case 'solarWind':
      return `Modeled from solar wind · Kp ${formatKp(source.kp)}`;
    case 'forecast':
      return `Modeled from forecast · Kp ${formatKp(source.kp)}`;
    case 'heldForecast':
      return `Past NOAA’s forecast · holding Kp ${formatKp(source.kp)}`;
  }
}

function describeVerdict({verdict, isDark}: Visibility): string {
  return isDark ? (verdict ?? 'Unknown') : 'None · daylight';
}

export function describeFrame(frame: OvalFrame, currentTime: number, formatter: Formatter): FrameText {
  const {time, isLive, source, visibility} = frame;
  const zone = formatter.formatForeignZone() ?? '';
  const timeOfDay = formatter.formatTime(time);
  const text = {source: describeSource(frame), verdict: describeVerdict(visibility)};
  if (isLive) {
    const isCurrent = source !== null && !source.isStale;
    return {...text, title: isCurrent ? 'Live' : 'Now', detail: `${timeOfDay} ${zone}`.trim()};
  }
  const weekday = time - currentTime > HOUR_MS ? formatter.formatDate(time, 'EEE ') : '';
  return {...text, title: weekday + timeOfDay, detail: zone};
}
