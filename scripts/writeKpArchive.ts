import {readFile, rename, writeFile} from 'node:fs/promises';
import {constants, gunzipSync} from 'node:zlib';

import {parseKpSource} from 'scripts/parseKpSource';
import {MINUTE_MS} from 'utils/duration';

const DOWNLOAD_TIMEOUT_MS = 2 * MINUTE_MS;
const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);

async function downloadBytes(url: string): Promise<Buffer> {
  const response = await fetch(url, {signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS)});
  if (!response.ok) {
    throw new Error(`HTTP status ${response.status}`);
  }
  return Buffer.from(await response.arrayBuffer());
}

async function readSourceText(source: string): Promise<string> {
  const bytes = /^https?:\/\//.test(source) ? await downloadBytes(source) : await readFile(source);
  const isGzipped = bytes.subarray(0, GZIP_SIGNATURE.length).equals(GZIP_SIGNATURE);
  // Z_SYNC_FLUSH returns the readable part of a truncated file, so that the parser can name the line where it ends.
  return (isGzipped ? gunzipSync(bytes, {finishFlush: constants.Z_SYNC_FLUSH}) : bytes).toString();
}

/** Reads `source`, a path or URL, and returns the number of days written. A failure leaves `outputPath` unchanged. */
export async function writeKpArchive(source: string, outputPath: string): Promise<number> {
  const days = parseKpSource(await readSourceText(source));
  const temporaryPath = `${outputPath}.tmp`;
  await writeFile(temporaryPath, JSON.stringify({days}));
  await rename(temporaryPath, outputPath);
  return days.length;
}
