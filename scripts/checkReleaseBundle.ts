/** Checks the output of `npm run export`. */
import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';

const MAX_BYTECODE_BYTES = 8_000_000;

interface ExportMetadata {
  fileMetadata: Record<string, {bundle: string}>;
}

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(path, 'utf8')) as Value;
}

const {fileMetadata} = readJson<ExportMetadata>('dist/metadata.json');
const {days} = readJson<{days: string}>('assets/data/kpArchive.json');

for (const platform of ['ios', 'android']) {
  const bundlePath = `dist/${fileMetadata[platform].bundle}`;
  const bytecode = readFileSync(bundlePath);
  const {sources} = readJson<{sources: string[]}>(`${bundlePath}.map`);
  console.log(`${platform}: ${bytecode.length} bytes, ${sources.length} modules, ${days.length} days of Kp`);

  assert(sources.includes('/index.ts'), `${platform}: sources does not contain /index.ts`);
  assert.deepEqual(
    sources.filter(source => /^\/(dev|tests)\//.test(source)),
    [],
    `${platform}: the bundle contains development modules`,
  );
  assert(bytecode.includes(days), `${platform}: the bundle does not contain the Kp archive`);
  assert(bytecode.length < MAX_BYTECODE_BYTES, `${platform}: the bytecode exceeds ${MAX_BYTECODE_BYTES} bytes`);
}
