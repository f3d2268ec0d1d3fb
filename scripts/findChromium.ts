import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

/** Without a Chromium on PATH, Playwright uses the one from `npx playwright install chromium`. */
export function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? '').split(delimiter);
  return directories
    .flatMap(directory => ['chromium', 'chromium-browser'].map(name => join(directory, name)))
    .find(existsSync);
}
