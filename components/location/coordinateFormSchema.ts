import {z} from 'zod';

import {describeCoordinateProblem} from 'content/location';
import {type Axis, parseCoordinate, parseCoordinatePair} from 'domain/coordinateText';
import type {Coordinates} from 'domain/sphere';

function readAxis(text: string, axis: Axis, context: z.RefinementCtx): number {
  const result = parseCoordinate(text, axis);
  if ('problem' in result) {
    context.addIssue({code: 'custom', path: [axis], message: describeCoordinateProblem(result.problem, axis)});
    return z.NEVER;
  }
  return result.degrees;
}

/** A pair pasted into one field stands for both, provided that the other field is empty. */
export const coordinateFormSchema = z
  .object({lat: z.string(), lon: z.string()})
  .transform(({lat, lon}, context): Coordinates => {
    const pastedPair = lat.trim() === '' || lon.trim() === '' ? parseCoordinatePair(lat + lon) : null;
    return pastedPair ?? {lat: readAxis(lat, 'lat', context), lon: readAxis(lon, 'lon', context)};
  });
