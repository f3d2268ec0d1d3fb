import {expect, test} from 'e2e/fixtures';

const READOUT_PATTERN = /^Kp .* · Cloud \d+%, low \d+%$/;

const STATES = [
  {name: 'quiet', settings: {scenario: 'daylight'}, expectedText: 'Saturday night peaks at Kp 5.0'},
  {name: 'overcast', settings: {scenario: 'overcast', locale: 'imperial'}, expectedText: 'clouded out'},
  {name: 'southern', settings: {scenario: 'southernHemisphere'}, expectedText: 'Tonight peaks'},
  {name: 'polar-summer', settings: {scenario: 'polarSummer'}, expectedText: 'No darkness until'},
  {name: 'stale', settings: {scenario: 'frozenFeeds'}, expectedText: 'This solar wind has arrived'},
  {name: 'offline', settings: {scenario: 'offline'}, expectedText: 'Offline. Last updated'},
  {name: 'offline-without-cache', settings: {scenario: 'offlineWithoutCache'}, expectedText: 'You are offline'},
  {name: 'one-feed-failing', settings: {scenario: 'oneFeedFailing'}, expectedText: 'Could not update: cloud'},
  {name: 'all-feeds-failing', settings: {scenario: 'allFeedsFailing'}, expectedText: 'No data right now'},
];

test('Forecast on a storm night @layout', async ({app, page}) => {
  await app.openPath('/forecast');
  await expect(page.getByText('Tonight peaks')).toBeVisible();
  await app.saveScreenshot('forecast-storm');
  await app.scrollToEnd();
  await app.saveScreenshot('forecast-storm-end');
});

test('Forecast shows Kp and cloud under a drag @layout', async ({app, page}) => {
  await app.openPath('/forecast');
  const {x, y, width} = await page.getByTestId('forecast-chart').boundingBox();
  await page.mouse.move(x + 30, y + 100);
  await page.mouse.down();
  await page.mouse.move(x + 0.43 * width, y + 100, {steps: 5});
  await expect(page.getByText(READOUT_PATTERN)).toBeVisible();
  await app.saveScreenshot('forecast-readout');
});

for (const {card, section} of [
  {card: 'Wind', section: 'solarWind'},
  {card: 'Cloud', section: 'cloud'},
]) {
  test(`the ${card} card on Now opens Forecast at its section`, async ({app, page}) => {
    // Without Reduce Motion, a screenshot fast-forwards the highlight to its transparent end.
    await page.emulateMedia({reducedMotion: 'reduce'});
    await app.openPath('/now');
    await app.pressButton(new RegExp(`^${card}: \\d`));
    await expect(page.getByTestId(`highlight-${section}`)).toBeInViewport({ratio: 1});
    await app.saveScreenshot(`forecast-section-${section}`);
  });
}

test('a drag that starts vertically does not activate the readout', async ({app, page}) => {
  await app.openPath('/forecast');
  const {x, y} = await page.getByTestId('forecast-chart').boundingBox();
  await page.mouse.move(x + 150, y + 150);
  // A delay between these two events would be a long press.
  await Promise.all([page.mouse.down(), page.mouse.move(x + 150, y + 110)]);
  await page.mouse.move(x + 60, y + 100, {steps: 10});
  expect(await page.getByText(READOUT_PATTERN).count()).toBe(0);
});

test('Forecast: loading', async ({app, page}) => {
  await app.openPath('/forecast', {scenario: 'loading'});
  await expect(page.getByTestId('forecast-screen').getByRole('progressbar')).toBeVisible();
  await app.saveScreenshot('forecast-loading');
});

for (const {name, settings, expectedText} of STATES) {
  test(`Forecast: ${name}`, async ({app, page}) => {
    await app.openPath('/forecast', settings);
    await expect(page.getByTestId('forecast-screen').getByText(expectedText)).toBeVisible();
    await app.saveScreenshot(`forecast-${name}`);
  });
}
