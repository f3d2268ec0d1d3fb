import {z} from 'zod';

import {MINUTE_MS} from 'utils/duration';

/** Matches a bare NaN or Infinity in the position of a JSON value. */
const NON_FINITE_VALUE = /([:,[]\s*)(?:NaN|-?Infinity)(?=\s*[,\]}])/g;
const UTC_TIMESTAMP = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?)Z?$/;

const MAX_LEAD_MS = 30 * MINUTE_MS;

const rowsSchema = z.array(z.unknown());
const headerSchema = z.array(z.string());

/** Returns NaN for an invalid timestamp. Providers omit the `Z`, without which Date would read a local time. */
export function parseUtcTime(timestamp: string): number {
  const match = UTC_TIMESTAMP.exec(timestamp);
  return match ? Date.parse(`${match[1]}T${match[2]}Z`) : NaN;
}

export const utcTimeSchema = z.string().transform(parseUtcTime).pipe(z.number());

/** Reads a number or a numeric string. Anything else, including a fill value outside `min` to `max`, becomes null. */
export function createMeasurementSchema(min: number, max: number): z.ZodType<number | null> {
  return z
    .unknown()
    .optional()
    .transform(input => {
      const value = typeof input === 'string' && input.trim() !== '' ? Number(input) : input;
      return typeof value === 'number' && value >= min && value <= max ? value : null;
    });
}

/** Also accepts the two defects of SWPC bodies that a retry does not fix: trailing NUL bytes and bare NaN. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return JSON.parse(text.replaceAll('\0', '').replace(NON_FINITE_VALUE, '$1null'));
  }
}

function convertTableToObjects(rows: unknown[]): unknown[] {
  const header = headerSchema.safeParse(rows[0]).data;
  if (!header) {
    return rows;
  }
  return rows
    .slice(1)
    .map(row => Array.isArray(row) && Object.fromEntries(header.map((name, index) => [name, row[index]])));
}

/** Reads an array of objects, or a table whose first row names the columns. Rows that fail `rowSchema` are skipped. */
export function parseRows<Row>(text: string, rowSchema: z.ZodType<Row>): Row[] {
  const rows = convertTableToObjects(rowsSchema.parse(parseJson(text)));
  return rows.map(row => rowSchema.safeParse(row).data).filter(row => row !== undefined);
}

/** Like parseRows, but also skips a lone row far ahead of all others, which would make the feed look stale. */
export function parseMinuteRows<Row extends {time_tag: number}>(text: string, rowSchema: z.ZodType<Row>): Row[] {
  const rows = parseRows(text, rowSchema);
  const [, secondNewestTime = Infinity] = rows.map(row => row.time_tag).sort((first, second) => second - first);
  return rows.filter(row => row.time_tag <= secondNewestTime + MAX_LEAD_MS);
}

export function requireRows<Row>(rows: Row[]): Row[] {
  if (rows.length === 0) {
    throw new Error('response body has no valid row');
  }
  return rows;
}
