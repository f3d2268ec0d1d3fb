import {z} from 'zod';

import {
  getCellIndex,
  GRID_CELL_COUNT,
  GRID_COLUMN_COUNT,
  GRID_ROW_COUNT,
  MAX_PROBABILITY,
  type OvalGrid,
} from 'domain/oval';
import {parseJson, utcTimeSchema} from 'network/parsing';
import {createSwpcFeed} from 'network/swpc';
import {MINUTE_MS} from 'utils/duration';

/** Below this latitude NOAA's grid holds only a false equatorial band, with values of up to 27. */
const MIN_VALID_LAT = 20;
/** Beyond this latitude NOAA's grid has false zeros. */
const MAX_VALID_LAT = 88;
const MIN_VALID_CELL_COUNT = Math.ceil(0.999 * GRID_CELL_COUNT);

const envelopeSchema = z.object({
  'Observation Time': utcTimeSchema,
  coordinates: z.custom<(unknown[] | null)[]>(Array.isArray),
});

/** Validates the `[lon, lat, probability]` triples in an indexed loop, which is 50 times faster than a zod schema. */
function readCells(triples: (unknown[] | null)[]): Uint8Array {
  const cells = new Uint8Array(GRID_CELL_COUNT);
  let validCount = 0;
  for (let index = 0; index < triples.length; index++) {
    const triple = triples[index];
    const probability = triple?.[2];
    // Most cells are 0, which `cells` already holds.
    if (probability === 0) {
      validCount++;
      continue;
    }
    const lon = triple?.[0];
    const lat = triple?.[1];
    if (typeof lon !== 'number' || typeof lat !== 'number' || typeof probability !== 'number') {
      continue;
    }
    if (lon >= 0 && lon < 360 && lat >= -90 && lat <= 90 && probability >= 0 && probability <= MAX_PROBABILITY) {
      cells[lon * GRID_ROW_COUNT + lat + 90] = probability;
      validCount++;
    }
  }
  if (validCount < MIN_VALID_CELL_COUNT) {
    throw new Error(`grid has ${validCount} valid cells, expected at least ${MIN_VALID_CELL_COUNT}`);
  }
  return cells;
}

function removeArtifacts(cells: Uint8Array): void {
  for (let lon = 0; lon < GRID_COLUMN_COUNT; lon++) {
    const equatorIndex = getCellIndex(0, lon);
    cells.fill(0, equatorIndex - MIN_VALID_LAT + 1, equatorIndex + MIN_VALID_LAT);
    cells.fill(cells[equatorIndex - MAX_VALID_LAT], equatorIndex - 90, equatorIndex - MAX_VALID_LAT);
    cells.fill(cells[equatorIndex + MAX_VALID_LAT], equatorIndex + MAX_VALID_LAT, equatorIndex + 91);
  }
}

export function parseOvalGrid(text: string): OvalGrid {
  const envelope = envelopeSchema.parse(parseJson(text));
  const cells = readCells(envelope.coordinates);
  removeArtifacts(cells);
  return {observedAt: envelope['Observation Time'], cells};
}

export const ovalFeed = createSwpcFeed({
  name: 'oval',
  label: 'aurora oval',
  path: '/json/ovation_aurora_latest.json',
  refreshIntervalMs: 5 * MINUTE_MS,
  parseBody: parseOvalGrid,
});
