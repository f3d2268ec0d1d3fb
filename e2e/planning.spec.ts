// These tests expect no particular odds, so that they pass with the generated archive and with the sample.
import {expect, test} from 'e2e/fixtures';

const PRO = {subscription: 'pro'};
const STATES = [
  {name: 'tonight', settings: {locale: 'imperial'}, expectedText: 'NOAA’s forecast for this time.'},
  {name: 'southern', settings: {scenario: 'southernHemisphere'}, expectedText: 'Australia'},
  {name: 'offline', settings: {scenario: 'offline'}, expectedText: 'for this time, last updated'},
  {name: 'offline-without-cache', settings: {scenario: 'offlineWithoutCache'}, expectedText: 'No forecast covers'},
];

async function repeatButtonPress(app, name, pressCount) {
  for (let pressIndex = 0; pressIndex < pressCount; pressIndex++) {
    await app.pressButton(name);
  }
}

async function chooseDestination(app, page, name) {
  await app.pressButton('Destination');
  await page.getByLabel('Town or city').fill(name);
  await page.getByRole('dialog').getByRole('button', {name}).first().click();
}

test('Planning a stay in Tromsø @layout', async ({app, page}) => {
  await app.openPath('/planning', PRO);
  await chooseDestination(app, page, 'Tromsø');
  await app.pressButton('Date and time');
  await repeatButtonPress(app, 'Next month', 5);
  await app.pressButton('Next day');
  await app.pressButton('Done');
  await app.saveScreenshot('planning');
  await repeatButtonPress(app, 'Add a night', 9);
  await app.selectOption('8 March, 9.0 dark hours, new moon');
  await app.saveScreenshot('planning-stay');
  await app.scrollToEnd();
  await app.saveScreenshot('planning-end');
});

test('Planning shows a free user a preview that leads to Paywall @layout', async ({app, page}) => {
  await app.openPath('/planning');
  await expect(page.getByText('Try this example trip')).toBeVisible();
  await app.saveScreenshot('planning-preview');
  await app.scrollToEnd();
  await app.saveScreenshot('planning-preview-end');
  await app.pressButton('Destination');
  await expect(page).toHaveURL(/paywall/);
});

test('Planning offers the saved locations @layout', async ({app, page}) => {
  await app.openPath('/planning', PRO);
  await app.pressButton('Destination');
  await expect(page.getByText('Your locations')).toBeVisible();
  await app.saveScreenshot('planning-destination');
});

test('Planning moves the destination to a tap on the map', async ({app, page}) => {
  await app.openPath('/planning', PRO);
  await page
    .getByTestId('planning-screen')
    .getByTestId('polar-map')
    .click({position: {x: 110, y: 60}});
  await expect(page.getByRole('button', {name: /^Destination: .*Canada$/})).toBeVisible();
  await app.saveScreenshot('planning-map-tap');
});

test('Planning follows the slider', async ({app, page}) => {
  await app.openPath('/planning', PRO);
  await page.getByLabel('Simulated Kp').click({position: {x: 12, y: 22}});
  await expect(page.getByRole('button', {name: 'Use forecast'})).toBeVisible();
  await app.saveScreenshot('planning-own-kp');
});

test('Planning in the polar night', async ({app, page}) => {
  await app.openPath('/planning', PRO);
  await chooseDestination(app, page, 'Longyearbyen');
  await app.pressButton('Date and time');
  await repeatButtonPress(app, 'Next month', 2);
  await app.pressButton('Done');
  await expect(page.getByText('Polar night')).toBeVisible();
  await app.scrollToEnd();
  await app.saveScreenshot('planning-polar-night');
});

test('Planning under the midnight sun', async ({app, page}) => {
  await app.openPath('/planning', {...PRO, scenario: 'polarSummer'});
  await expect(page.getByText('Midnight sun')).toBeVisible();
  await app.scrollToEnd();
  await app.saveScreenshot('planning-midnight-sun');
});

test('Planning beyond the reach of the aurora', async ({app, page}) => {
  await app.openPath('/planning', PRO);
  await chooseDestination(app, page, 'Miami');
  await expect(page.getByText('Too far from the aurora')).toBeVisible();
  await app.scrollToEnd();
  await app.saveScreenshot('planning-no-threshold');
});

for (const {name, settings, expectedText} of STATES) {
  test(`Planning: ${name}`, async ({app, page}) => {
    await app.openPath('/planning', {...PRO, ...settings});
    await expect(page.getByText(expectedText)).toBeVisible();
    await app.saveScreenshot(`planning-${name}`);
  });
}
