import type {Formatter} from 'content/format';
import {AXES, type Axis, type CoordinateProblem} from 'domain/coordinateText';
import type {NamedLocation} from 'domain/location';

export const AXIS_TEXT = {lat: {label: 'Latitude', example: '64.15 N'}, lon: {label: 'Longitude', example: '21.94 W'}};

/** "Troms, Norway", or "120 km from Inuvik". */
export function describeArea({region, distantTown}: NamedLocation, {formatDistance}: Formatter): string {
  return distantTown ? `${formatDistance(distantTown.distanceKm)} from ${distantTown.name}` : region;
}

export function describeCoordinateProblem(problem: CoordinateProblem, axis: Axis): string {
  const {label, example} = AXIS_TEXT[axis];
  const {maxDegrees, hemispheres} = AXES[axis];
  const letters = [...hemispheres].join(' or ');
  switch (problem) {
    case 'empty':
      return `${label} is missing.`;
    case 'unreadable':
      return `${label} must be one number, such as ${example}.`;
    case 'outOfRange':
      return `${label} must be between −${maxDegrees} and ${maxDegrees}.`;
    case 'wrongHemisphere':
      return `${label} takes ${letters}.`;
    case 'conflictingSign':
      return `${label} has a sign and a letter that disagree. Use only one.`;
  }
}
