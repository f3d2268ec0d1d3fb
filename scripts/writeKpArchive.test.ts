import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';

import {encodeKp, getDayIndex} from 'domain/history/kpArchive';
import {MIN_END_DATE} from 'scripts/parseKpSource';
import {writeKpArchive} from 'scripts/writeKpArchive';
import {createKpSourceLines} from 'tests/history/createKpSource';

const DAY_COUNT = getDayIndex(Date.parse(MIN_END_DATE)) + 1;
const SOURCE_TEXT = createKpSourceLines(DAY_COUNT).join('\n');
const SOURCE_URL = 'https://example.invalid/kp.txt';
const EXPECTED_OUTPUT = JSON.stringify({days: encodeKp(7 / 3).repeat(DAY_COUNT)});
const PREVIOUS_OUTPUT = '{"days":"123"}';

let directory, sourcePath, outputPath, fetchSpy;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'kp-archive-'));
  sourcePath = join(directory, 'source');
  outputPath = join(directory, 'kpArchive.json');
  writeFileSync(outputPath, PREVIOUS_OUTPUT);
  fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('', {status: 503}));
});

afterEach(() => {
  fetchSpy.mockRestore();
  rmSync(directory, {recursive: true});
});

it.each([
  ['a text file', SOURCE_TEXT],
  ['a gzipped file', gzipSync(SOURCE_TEXT)],
])('writes the days of %s as one string', async (_description, contents) => {
  writeFileSync(sourcePath, contents);

  await writeKpArchive(sourcePath, outputPath);

  expect(readFileSync(outputPath, 'utf8')).toBe(EXPECTED_OUTPUT);
});

it('downloads a source that is a URL', async () => {
  fetchSpy.mockResolvedValue(new Response(SOURCE_TEXT));

  await writeKpArchive(SOURCE_URL, outputPath);

  expect(readFileSync(outputPath, 'utf8')).toBe(EXPECTED_OUTPUT);
});

it.each([
  ['a truncated text file', SOURCE_TEXT.slice(0, 50_000)],
  ['a truncated gzipped file', gzipSync(SOURCE_TEXT).subarray(0, 5_000)],
  ['an HTML page', '<html>Moved</html>'],
])('names the line and keeps the previous output for %s', async (_description, contents) => {
  writeFileSync(sourcePath, contents);

  await expect(writeKpArchive(sourcePath, outputPath)).rejects.toThrow(/^line \d+: /);
  expect(readFileSync(outputPath, 'utf8')).toBe(PREVIOUS_OUTPUT);
});

it('keeps the previous output when the download fails', async () => {
  await expect(writeKpArchive(SOURCE_URL, outputPath)).rejects.toThrow('HTTP status 503');
  expect(readFileSync(outputPath, 'utf8')).toBe(PREVIOUS_OUTPUT);
});
