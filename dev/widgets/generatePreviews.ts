/** Writes the previews for both widget pickers, and the payload that iOS shows before the app has run. */
import {writeFileSync} from 'node:fs';

import {chromium} from '@playwright/test';
import {format, resolveConfig} from 'prettier';

import {renderPage} from 'dev/widgets/renderPage';
import {loadSamplePayload} from 'dev/widgets/samplePayload';
import {findChromium} from 'scripts/findChromium';
import {getMessagePayload} from 'widgets/buildPayload';
import {WIDGET_KINDS} from 'widgets/catalog';
import {selectFrame, type WidgetPayload} from 'widgets/payload';

/** Removes the later entries, so that the result never turns stale or locked. */
function keepFirstEntries(payload: WidgetPayload): WidgetPayload {
  const timelines = {...payload.timelines};
  for (const kind of WIDGET_KINDS) {
    timelines[kind] = {...timelines[kind], entries: timelines[kind].entries.slice(0, 1)};
  }
  return {...payload, stalePaints: {}, timelines};
}

async function writeIosPayload(name: string, payload: WidgetPayload): Promise<void> {
  const filepath = `targets/widget/${name}.json`;
  const options = {...(await resolveConfig(filepath)), filepath};
  writeFileSync(filepath, await format(JSON.stringify(keepFirstEntries(payload)), options));
}

async function writeAndroidPreviews(payload: WidgetPayload): Promise<void> {
  const browser = await chromium.launch({executablePath: findChromium()});
  const page = await browser.newPage({deviceScaleFactor: 3});
  for (const kind of WIDGET_KINDS) {
    await page.setContent(renderPage([selectFrame(payload, kind, 'small', 0)], 'margin: 0'));
    await page.locator('svg').screenshot({path: `assets/widgets/${kind}.png`, omitBackground: true});
  }
  await browser.close();
}

async function generatePreviews(): Promise<void> {
  const payload = await loadSamplePayload();
  await writeIosPayload('PreviewPayload', payload);
  await writeIosPayload('InitialPayload', getMessagePayload('noData'));
  await writeAndroidPreviews(payload);
}

void generatePreviews();
