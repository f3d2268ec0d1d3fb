import {computeSunMagLon} from 'domain/geomagnetic';
import type {Observer} from 'domain/observer';
import {createGridSampler, createModelSampler, type OvalGrid, type OvalSampler} from 'domain/oval';
import {computeSectorElevation, computeSectorIntensity, findBrightestSector, SECTOR_WIDTH} from 'domain/ovalView';
import {isDarkAt} from 'domain/sky';
import {decideVerdict, type Verdict} from 'domain/verdict';

interface VisibilityInput {
  observer: Observer;
  time: number;
  /** A usable Kp, or null. It drives the model when `grid` is absent. */
  kp: number | null;
  /** A usable NOAA grid. */
  grid?: OvalGrid | null;
  isSubstormActive?: boolean;
}

export interface OvalView {
  source: 'live' | 'model';
  /** Clockwise from true north, in steps of SECTOR_WIDTH. */
  sectorIntensity: number[];
  /** The largest `sectorIntensity`. */
  viewProbability: number;
  /** The probability straight above the observer. */
  cellProbability: number;
  bearing: number;
  elevation: number;
}

export interface Visibility {
  isDark: boolean;
  /** Null in darkness when there is neither a grid nor a Kp. */
  verdict: Verdict | null;
  /** Null when there is neither a grid nor a Kp. */
  view: OvalView | null;
}

function selectSampler({grid, kp, time}: VisibilityInput): OvalSampler | null {
  if (grid) {
    return createGridSampler(grid);
  }
  return kp === null ? null : createModelSampler(kp, computeSunMagLon(time));
}

/** The one visibility rule behind every screen, alert and widget. */
export function computeVisibility(input: VisibilityInput): Visibility {
  const {observer, time, kp, grid, isSubstormActive = false} = input;
  const isDark = isDarkAt(observer, time);
  const sampleOval = selectSampler(input);
  if (sampleOval === null) {
    return {isDark, verdict: isDark ? null : 'None', view: null};
  }

  const sectorIntensity = computeSectorIntensity(observer.sectorCells, sampleOval);
  const sectorIndex = findBrightestSector(sectorIntensity, observer.poleBearing);
  const cells = observer.sectorCells[sectorIndex];
  const viewProbability = sectorIntensity[sectorIndex];
  const cellProbability = sampleOval(cells[0]);
  const verdict = isDark ? decideVerdict({cellProbability, viewProbability, kp, isSubstormActive}, observer) : 'None';

  const view: OvalView = {
    source: grid ? 'live' : 'model',
    sectorIntensity,
    viewProbability,
    cellProbability,
    bearing: sectorIndex * SECTOR_WIDTH,
    elevation: computeSectorElevation(cells, sampleOval, verdict === 'Overhead' ? 0 : 1),
  };
  return {isDark, verdict, view};
}
