/** The sentences of the L1 panel. */
import type {Explanation} from 'content/explanation';
import {formatBz, formatNumber, type Formatter} from 'content/format';
import type {Readout} from 'content/readout';
import type {WindSegment, WindTransit} from 'domain/windTransit';

const MAJORITY_FRACTION = 2 / 3;

export const WIND_TRANSIT_EXPLANATION: Explanation = {
  title: 'Solar wind on its way',
  paragraphs: [
    'Spacecraft at the L1 point, 1.5 million km (930,000 mi) toward the Sun, measure the solar wind before it reaches us. That distance divided by its speed is the length of the trip.',
    'Each bar is wind that has been measured and is still traveling. Tall green bars have a south Bz, which feeds the aurora. Short gray bars point north. A dot has no measurement: the newest few minutes are not published yet.',
  ],
};

export function describeArrival(transit: WindTransit | null, time: number, formatter: Formatter): string {
  if (transit === null) {
    return 'No solar wind speed right now';
  }
  return transit.arrivalAt >= time
    ? `This solar wind arrives at\u00a0${formatter.formatTime(transit.arrivalAt)}`
    : 'This solar wind has arrived';
}

export function describeWindInTransit(transit: WindTransit | null): string {
  const bzValues = transit?.segments.flatMap(segment => segment.bz ?? []) ?? [];
  if (bzValues.length === 0) {
    return 'No readings of the wind now on its way.';
  }
  const southFraction = bzValues.filter(bz => bz < 0).length / bzValues.length;
  if (southFraction >= MAJORITY_FRACTION) {
    return 'Mostly south Bz, which feeds the aurora.';
  }
  return 1 - southFraction >= MAJORITY_FRACTION
    ? 'Mostly north Bz, which calms the aurora.'
    : 'A mix of north and south Bz.';
}

export function summarizeWindTransit(transit: WindTransit | null): string {
  const trip = transit ? ` The trip takes ${formatNumber(transit.travelMinutes)} minutes.` : '';
  return `Diagram of the solar wind between L1 and Earth.${trip} ${describeWindInTransit(transit)}`;
}

export function describeWindSegment({bz, arrivalAt}: WindSegment, {formatTime}: Formatter): Readout {
  const label = `Arrives at about ${formatTime(arrivalAt)}`;
  if (bz === null) {
    return {label, value: 'No reading'};
  }
  return {label, value: `Bz ${formatBz(bz)} nT, ${bz < 0 ? 'south' : 'north'}`};
}
