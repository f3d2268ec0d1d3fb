/** A snapshot is a directory with `captured-at.txt` and one file per recorded response. */
import {existsSync, readFileSync} from 'node:fs';
import {basename, join} from 'node:path';

import {utc} from '@date-fns/utc';
import {parseISO} from 'date-fns/parseISO';

import type {StubResponse} from 'dev/providers/httpStub';

function getSnapshotFileName(url: string): string {
  const {pathname} = new URL(url);
  if (pathname.endsWith('/v1/forecast')) {
    return 'open-meteo-forecast.json';
  }
  return pathname.startsWith('/json/goes/') ? pathname.replace('/json/', '').replaceAll('/', '-') : basename(pathname);
}

/** A missing file is HTTP 404. */
export function readSnapshotResponse(directory: string, url: string): StubResponse {
  const path = join(directory, getSnapshotFileName(url));
  return existsSync(path) ? {status: 200, body: new TextDecoder().decode(readFileSync(path))} : {status: 404, body: ''};
}

/** A time without an offset is UTC. */
export function readCaptureTime(directory: string): number {
  const path = join(directory, 'captured-at.txt');
  const text = readFileSync(path, 'utf8').trim();
  const time = parseISO(text, {in: utc}).getTime();
  if (Number.isNaN(time)) {
    throw new Error(`${path} must hold an ISO 8601 time, received ${JSON.stringify(text.slice(0, 40))}`);
  }
  return time;
}
