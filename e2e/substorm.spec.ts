import {expect, test} from 'e2e/fixtures';

const STATES = [
  {name: 'onset', settings: {clockOffsetMinutes: 15}, expectedText: 'It has just started'},
  {name: 'expansion', settings: {clockOffsetMinutes: 30, locale: 'imperial'}, expectedText: 'Substorm underway'},
  {name: 'recovery', settings: {clockOffsetMinutes: 75}, expectedText: 'It is fading'},
  {name: 'dayside', settings: {scenario: 'daylight'}, expectedText: 'an onset cannot be seen until 23:00'},
  {name: 'quiet', settings: {scenario: 'quiet', clockOffsetMinutes: 180}, expectedText: 'No substorm building'},
  {name: 'stale', settings: {scenario: 'frozenFeeds'}, expectedText: 'There is no current reading of the solar wind'},
  {name: 'offline', settings: {scenario: 'offline'}, expectedText: 'Offline. Last updated'},
  {name: 'offline-without-cache', settings: {scenario: 'offlineWithoutCache'}, expectedText: 'You are offline'},
  {name: 'all-feeds-failing', settings: {scenario: 'allFeedsFailing'}, expectedText: 'No data right now'},
  {name: 'loading', settings: {scenario: 'loading'}, expectedText: 'Substorm Watch'},
];

// The dial would otherwise be captured in the middle of its animation.
test.beforeEach(({page}) => page.emulateMedia({reducedMotion: 'reduce'}));

test('Substorm Watch in the Growth phase @layout', async ({app, page}) => {
  await app.openPath('/substorm');
  await expect(page.getByText('Onset in about')).toBeVisible();
  await app.saveScreenshot('substorm-growth');
  await app.scrollToEnd();
  await app.saveScreenshot('substorm-growth-end');
});

test('Substorm Watch shows the values under a tap @layout', async ({app, page}) => {
  await app.openPath('/substorm');
  await page.getByTestId('field-chart').tap({position: {x: 170, y: 60}});
  await expect(page.getByText(/^Hp \d+ nT · Bz/)).toBeVisible();
  await app.saveScreenshot('substorm-readout');
});

test('Substorm Watch with one hour of Bz, as on a first launch', async ({app, page}) => {
  await page.clock.install();
  await app.openPath('/substorm');
  await expect(page.getByText('Onset in about')).toBeVisible();
  // The stored six hours expire, and the next download holds one.
  await page.clock.fastForward('07:30:00');
  await expect(page.getByText('History builds up over time')).toBeVisible();
  await app.scrollToEnd();
  await app.saveScreenshot('substorm-first-launch');
});

test('Substorm Watch explains the phases', async ({app, page}) => {
  await app.openPath('/substorm');
  await app.pressButton('Explain: Substorms');
  await expect(page.getByText('A substorm is a burst')).toBeVisible();
  await app.saveScreenshot('substorm-explanation');
});

for (const {name, settings, expectedText} of STATES) {
  test(`Substorm Watch: ${name}`, async ({app, page}) => {
    await app.openPath('/substorm', settings);
    await expect(page.getByText(expectedText)).toBeVisible();
    await app.saveScreenshot(`substorm-${name}`);
  });
}
