import {describeBearing} from 'content/direction';
import type {LookTarget} from 'domain/compass/lookTarget';
import type {Verdict} from 'domain/verdict';

interface TargetText {
  title: string;
  detail: string;
}

function describeAurora(verdict: Verdict | null, direction: string): string {
  switch (verdict) {
    case 'Overhead':
      return `Overhead, and brightest to the ${direction}`;
    case 'Visible':
      return `The aurora is brightest to the ${direction}`;
    default:
      return `A camera may catch a glow to the ${direction}`;
  }
}

export function describeTarget({kind, bearing}: LookTarget, verdict: Verdict | null): TargetText {
  const direction = describeBearing(bearing);
  switch (kind) {
    case 'aurora':
      return {title: `Face ${direction}`, detail: describeAurora(verdict, direction)};
    case 'tooFar':
      return {title: 'Too far for aurora', detail: 'It almost never reaches this location'};
    case 'outOfRange':
      return {title: 'No aurora in range', detail: `It would first appear to the ${direction}`};
    case 'daylight':
      return {title: 'Too light for aurora', detail: `In a dark sky, look to the ${direction}`};
    case 'unknown':
      return {title: 'No current data', detail: `Aurora usually appears to the ${direction}`};
  }
}

/** `turn` is in degrees, positive to the right. */
export function describeTurn(turn: number, isAligned: boolean): string {
  return isAligned ? 'Straight ahead' : `Turn ${turn > 0 ? 'right' : 'left'} ${Math.abs(turn)}°`;
}
