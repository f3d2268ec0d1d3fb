import {readFileSync} from 'node:fs';
import {resolve} from 'node:path';
import {gunzipSync} from 'node:zlib';

import {parseOvalGrid} from 'network/oval';

/** Third-party recordings and reference data, which are not part of the repository. */
const REFERENCE_DIRECTORY = process.env.REFERENCE_DIRECTORY ?? '../shared';

function getReferencePath(relativePath) {
  return resolve(REFERENCE_DIRECTORY, relativePath);
}

export function readReferenceText(relativePath) {
  const bytes = readFileSync(getReferencePath(relativePath));
  return (relativePath.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString();
}

export function readRecording(relativePath) {
  return readReferenceText(`recordings/${relativePath}`);
}

export function getSnapshotDirectory(name) {
  return getReferencePath(`recordings/snapshots/${name}`);
}

export function readSnapshotGrid(name) {
  return parseOvalGrid(readRecording(`snapshots/${name}/ovation_aurora_latest.json`));
}

/** Returns the rows below the header of a CSV file without quoted fields. */
export function readCsvRows(relativePath) {
  return readReferenceText(relativePath)
    .trim()
    .split(/\r?\n/)
    .slice(1)
    .map(line => line.split(','));
}
