import {expect, test} from 'e2e/fixtures';

const STATES = [
  {name: 'overhead', settings: {clockOffsetMinutes: 15}, expectedText: 'A substorm has just started'},
  {name: 'quiet', settings: {scenario: 'quiet'}, expectedText: 'Too quiet'},
  {name: 'daylight', settings: {scenario: 'daylight'}, expectedText: 'Saturday looks better'},
  {name: 'midday', settings: {clockOffsetMinutes: 720, locale: 'imperial'}, expectedText: 'mi/s'},
  {name: 'overcast', settings: {scenario: 'overcast'}, expectedText: 'Cloud is in the way'},
  {name: 'southern', settings: {scenario: 'southernHemisphere'}, expectedText: 'Look south'},
  {name: 'polar-summer', settings: {scenario: 'polarSummer'}, expectedText: 'No darkness tonight'},
  {name: 'offline', settings: {scenario: 'offline'}, expectedText: 'Offline. Last updated'},
  {name: 'offline-without-cache', settings: {scenario: 'offlineWithoutCache'}, expectedText: 'You are offline'},
  {name: 'one-feed-failing', settings: {scenario: 'oneFeedFailing'}, expectedText: 'Could not update: cloud'},
  {name: 'all-feeds-failing', settings: {scenario: 'allFeedsFailing'}, expectedText: 'No data right now'},
  {name: 'stale', settings: {scenario: 'frozenFeeds'}, expectedText: 'NOAA has sent nothing new'},
  {name: 'loading', settings: {scenario: 'loading'}, expectedText: 'Duluth'},
];

test('Now on a storm night @layout', async ({app, page}) => {
  await app.openPath('/now');
  await expect(page.getByText('Best tonight')).toBeVisible();
  await app.saveScreenshot('now-storm');
  await app.scrollToEnd();
  await app.saveScreenshot('now-storm-end');
});

test('Now: the cards with old data', async ({app, page}) => {
  await app.openPath('/now', {scenario: 'offline', clockOffsetMinutes: 30});
  await page.getByRole('button', {name: /^3-hour Kp: /}).scrollIntoViewIfNeeded();
  await app.saveScreenshot('now-offline-cards');
});

test('Now explains a measurement @layout', async ({app, page}) => {
  await app.openPath('/now');
  await app.pressButton('Explain: Bz');
  await expect(page.getByText('South (negative) lets energy in')).toBeVisible();
  await app.saveScreenshot('now-explanation');
});

for (const {name, settings, expectedText} of STATES) {
  test(`Now: ${name}`, async ({app, page}) => {
    await app.openPath('/now', settings);
    await expect(page.getByText(expectedText).first()).toBeVisible();
    await app.saveScreenshot(`now-${name}`);
  });
}
