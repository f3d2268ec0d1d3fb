import {formatNumber} from 'content/format';
import type {ColorToken} from 'theme/colors';

const BASELINE_PRESSURE_NPA = 2;

interface PressureDescription {
  level: string;
  note: string;
  color: ColorToken;
}

/** In descending order of `minNpa`. A level without `note` is described as a multiple of the usual pressure. */
const PRESSURE_LEVELS: {minNpa: number; level: string; color: ColorToken; note?: string}[] = [
  {minNpa: 15, level: 'Very high', color: 'storm.g3'},
  {minNpa: 8, level: 'High', color: 'storm.g2'},
  {minNpa: 3.5, level: 'Raised', color: 'warning'},
  {minNpa: 1, level: 'Normal', color: 'storm.g0', note: 'Close to the usual level'},
  {minNpa: 0, level: 'Low', color: 'text.link', note: 'Under half the usual level'},
];

export function describePressure(pressureNpa: number | null): PressureDescription {
  const match = PRESSURE_LEVELS.find(({minNpa}) => pressureNpa !== null && pressureNpa >= minNpa);
  if (pressureNpa === null || match === undefined) {
    return {level: 'No data', note: 'Wind speed or density is missing', color: 'text.stale'};
  }
  const multiple = formatNumber(pressureNpa / BASELINE_PRESSURE_NPA);
  const multipleText = multiple === '2' ? 'twice' : `${multiple} times`;
  return {level: match.level, color: match.color, note: match.note ?? `About ${multipleText} the usual level`};
}
