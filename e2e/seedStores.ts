import {STORAGE_FORMAT_VERSION} from 'storage/store';

/** Writes `valuesByKey` to the browser's storage before the app starts. A value that the app has written is kept. */
export async function seedStores(page, valuesByKey) {
  const items = Object.entries(valuesByKey).map(([key, value]) => [
    key,
    JSON.stringify({version: STORAGE_FORMAT_VERSION, value}),
  ]);
  await page.addInitScript(entries => {
    entries.forEach(([key, text]) => localStorage.setItem(`dev:${key}`, localStorage.getItem(`dev:${key}`) ?? text));
  }, items);
}
