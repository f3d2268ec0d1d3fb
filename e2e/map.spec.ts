import {SAMPLE_LOCATIONS} from 'dev/scenarios';
import {expect, test} from 'e2e/fixtures';
import {seedStores} from 'e2e/seedStores';
import {MIAMI} from 'tests/coordinates';
import {createSavedLocation} from 'tests/sampleEntries';

const MAP_STATES = [
  {name: 'quiet', settings: {scenario: 'quiet'}, expectedText: 'NOAA oval'},
  {name: 'daylight', settings: {scenario: 'daylight'}, expectedText: 'NOAA oval'},
  {name: 'southern', settings: {scenario: 'southernHemisphere'}, expectedText: 'NOAA oval', tag: '@layout'},
  {name: 'polar-summer', settings: {scenario: 'polarSummer'}, expectedText: 'None · daylight'},
  {name: 'offline', settings: {scenario: 'offline'}, expectedText: 'Offline. Last updated', tag: '@layout'},
  {name: 'no-cache', settings: {scenario: 'offlineWithoutCache'}, expectedText: 'You are offline', tag: '@layout'},
  {name: 'failing', settings: {scenario: 'allFeedsFailing'}, expectedText: 'No data right now'},
  {name: 'stale', settings: {scenario: 'frozenFeeds'}, expectedText: 'Unknown'},
  {name: 'loading', settings: {scenario: 'loading'}, expectedText: 'Compass'},
];

const COMPASS_STATES = [
  {name: 'storm', settings: {}, expectedText: 'The aurora is brightest', tag: '@layout'},
  {name: 'overhead', settings: {clockOffsetMinutes: 15}, expectedText: 'Overhead, and brightest'},
  {name: 'southern', settings: {scenario: 'southernHemisphere'}, expectedText: 'brightest to the south'},
  {name: 'quiet', settings: {scenario: 'quiet'}, expectedText: 'No aurora in range', tag: '@layout'},
  {name: 'daylight', settings: {scenario: 'polarSummer'}, expectedText: 'Too light for aurora'},
  {name: 'calibration', settings: {headingSensor: 'lowAccuracy'}, expectedText: 'The aurora is brightest'},
  {name: 'no-sensor', settings: {headingSensor: 'none'}, expectedText: 'Face north'},
  {name: 'offline', settings: {scenario: 'offline'}, expectedText: 'Offline. Last updated'},
  {name: 'no-cache', settings: {scenario: 'offlineWithoutCache'}, expectedText: 'You are offline'},
  {name: 'loading', settings: {scenario: 'loading'}, expectedText: 'Hold the phone flat'},
];

async function seedSelectedLocation(page, location) {
  const savedLocation = createSavedLocation(location);
  await seedStores(page, {locations: [savedLocation], preferences: {selectedLocationId: savedLocation.id}});
}

async function dragMouse(page, start, end) {
  await page.mouse.move(...start);
  await page.mouse.down();
  await page.mouse.move(...end, {steps: 8});
  await page.mouse.up();
}

async function dragScrubber(page, fraction) {
  await expect(page.getByText('NOAA oval')).toBeVisible();
  const {x, y, width} = await page.getByRole('slider').boundingBox();
  await dragMouse(page, [x + 0.2 * width, y + 15], [x + fraction * width, y + 15]);
}

async function pinchOut(page, x, y) {
  const session = await page.context().newCDPSession(page);
  for (let offset = 20; offset <= 140; offset += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: offset === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [-offset, offset].map((offsetX, id) => ({id, x: x + offsetX, y})),
    });
  }
  await session.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
}

test('Map: live frame and its explanation @layout', async ({app, page}) => {
  await app.openPath('/map');
  await expect(page.getByText('NOAA oval')).toBeVisible();
  await app.saveScreenshot('map-storm');
  await app.pressButton('Explain: Reading the map');
  await app.saveScreenshot('map-explanation');
});

test('Map: a free user scrubs to the lock @layout', async ({app, page}) => {
  await app.openPath('/map');
  await dragScrubber(page, 0.8);
  await expect(page.getByText('See 72 hours ahead with Pro')).toBeVisible();
  await app.saveScreenshot('map-locked');
  const track = await page.getByRole('slider').boundingBox();
  const thumb = await page.getByTestId('scrubber-thumb').boundingBox();
  expect(thumb.x).toBeLessThan(track.x + track.width / 2);
});

test('Map: a Pro user scrubs through the forecast @layout', async ({app, page}) => {
  await app.openPath('/map', {subscription: 'pro', locale: 'imperial'});
  await dragScrubber(page, 0.52);
  await expect(page.getByText('Modeled from forecast')).toBeVisible();
  await app.saveScreenshot('map-forecast');
  await app.pressButton('Back to now');
  await dragScrubber(page, 1);
  await expect(page.getByText('holding Kp')).toBeVisible();
  await app.saveScreenshot('map-forecast-end');
});

test('Map: pinch, pan and the other hemisphere', async ({app, page}) => {
  await app.openPath('/map');
  await expect(page.getByText('NOAA oval')).toBeVisible();
  const {width, height} = page.viewportSize();
  await pinchOut(page, 0.5 * width, 0.55 * height);
  await app.saveScreenshot('map-zoomed');
  const pinBeforePan = await page.getByTestId('polar-map-pin').boundingBox();
  await dragMouse(page, [0.2 * width, 0.35 * height], [0.85 * width, 0.55 * height]);
  await expect
    .poll(async () => (await page.getByTestId('polar-map-pin').boundingBox()).x)
    .toBeGreaterThan(pinBeforePan.x + 100);
  await dragScrubber(page, 0.1);
  await app.saveScreenshot('map-zoomed-replay');
  await app.pressButton('Show southern hemisphere');
  await app.saveScreenshot('map-other-hemisphere');
});

test('Map: the controls and a notice leave a southern pin uncovered @layout', async ({app, page}) => {
  await seedSelectedLocation(page, SAMPLE_LOCATIONS.hobart);
  await app.openPath('/map', {scenario: 'offline'});
  await expect(page.getByText('Show north')).toBeVisible();
  await app.saveScreenshot('map-southern-offline');
  const mapScreen = page.getByTestId('map-compass-screen');
  const pin = await mapScreen.getByTestId('polar-map-pin').boundingBox();
  const button = await mapScreen.getByRole('button', {name: 'Show northern hemisphere'}).boundingBox();
  const notice = await mapScreen.getByText('Offline. Last updated').boundingBox();
  expect(pin.y).toBeGreaterThan(button.y + button.height);
  expect(pin.y + pin.height).toBeLessThan(notice.y);
});

test('Compass beyond the reach of the aurora', async ({app, page}) => {
  await seedSelectedLocation(page, {...SAMPLE_LOCATIONS.duluth, ...MIAMI});
  await app.openPath('/map?view=compass');
  await expect(page.getByText('Too far for aurora')).toBeVisible();
  await app.saveScreenshot('compass-too-far');
});

for (const [view, states] of Object.entries({map: MAP_STATES, compass: COMPASS_STATES})) {
  for (const {name, settings, expectedText, tag} of states) {
    test(`${view}: ${name}`, {tag}, async ({app, page}) => {
      await app.openPath(`/map?view=${view}`, settings);
      await expect(page.getByText(expectedText).first()).toBeVisible();
      await app.saveScreenshot(`${view}-${name}`);
    });
  }
}
