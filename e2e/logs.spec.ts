import {range} from 'd3-array';

import {SCENARIOS} from 'dev/scenarios';
import {expect, test} from 'e2e/fixtures';
import {seedStores} from 'e2e/seedStores';
import {MAX_LOG_ENTRY_COUNT} from 'storage/alertLog';
import {createAlertEvent, createCheckRecord} from 'tests/sampleEntries';
import {DAY_MS, MINUTE_MS} from 'utils/duration';

const {startTime} = SCENARIOS.storm;
const EVENT_VARIANTS = [
  {level: 'GO', kp: 7, cloud: 12, silent: true},
  {kp: 4, cloud: 90, suppressedReason: 'cloud'},
  {level: 'GO', kp: 6.33, locationName: 'Grand Marais'},
  {kp: 4.67, cloud: null, suppressedReason: 'refused'},
  {},
];
const RECORD_VARIANTS = [
  {nextIntervalMinutes: 3},
  {trigger: 'onset', verdict: 'Overhead', liveKp: 6},
  {trigger: 'nightWatch', verdict: 'Possible', liveKp: 3.33, failedFeedCount: 1},
  {verdict: null, liveKp: null, failedFeedCount: 6},
  {verdict: 'None', liveKp: 2},
  {isDark: false, verdict: 'None', liveKp: 2.33},
];

function createEntries(variants, createEntry) {
  return range(MAX_LOG_ENTRY_COUNT).map(index =>
    createEntry({...variants[index % variants.length], id: String(index)}, index),
  );
}

test('a full alert log renders only the rows on screen @layout', async ({app, page}) => {
  const alertLog = createEntries(EVENT_VARIANTS, (changes, index) =>
    createAlertEvent({
      ...changes,
      firedAt: startTime - Math.ceil(index / 3) * DAY_MS - (1 + ((index + 2) % 3)) * 37 * MINUTE_MS,
    }),
  );
  await seedStores(page, {alertLog});
  await app.openPath('/alert-log');
  await expect(page.getByText('22:41 · Duluth')).toBeVisible();
  await app.saveScreenshot('alert-log');
  expect(await page.getByText(/ · Duluth · /).count()).toBeLessThan(40);
});

test('a full check history @layout', async ({app, page}) => {
  const checkHistory = createEntries(RECORD_VARIANTS, (changes, index) =>
    createCheckRecord({...changes, ranAt: startTime - (index + 1) * 17 * MINUTE_MS}),
  );
  await seedStores(page, {checkHistory});
  await app.openPath('/check-history');
  await expect(page.getByText('22:41 · App open').first()).toBeVisible();
  await app.saveScreenshot('check-history');
});

test('an empty alert log', async ({app, page}) => {
  await app.openPath('/alert-log', {scenario: 'quiet'});
  await expect(page.getByText('No alerts yet')).toBeVisible();
  await app.saveScreenshot('alert-log-empty');
});

test('an empty check history', async ({app, page}) => {
  await app.openPath('/check-history', {scenario: 'loading'});
  await expect(page.getByText('No checks yet')).toBeVisible();
  await app.saveScreenshot('check-history-empty');
});
