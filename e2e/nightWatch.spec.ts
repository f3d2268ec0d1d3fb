import {SAMPLE_LOCATIONS} from 'dev/scenarios';
import {expect, test} from 'e2e/fixtures';
import {seedStores} from 'e2e/seedStores';
import {createSavedLocation} from 'tests/sampleEntries';

const STATES = [
  {name: 'storm', settings: {}, expectedVerdict: 'Visible', tag: '@layout'},
  {name: 'quiet', settings: {scenario: 'quiet', locale: 'imperial'}, expectedVerdict: 'None'},
  {name: 'offline', settings: {scenario: 'offline'}, expectedVerdict: 'Unknown'},
  {name: 'unresponsive', settings: {scenario: 'loading'}, expectedVerdict: 'Unknown'},
  {
    name: 'denied',
    settings: {notificationPermission: 'denied', clockOffsetMinutes: 15},
    expectedVerdict: 'Overhead',
    tag: '@layout',
  },
];

for (const {name, settings, expectedVerdict, tag} of STATES) {
  test(`Night Watch: ${name}`, {tag}, async ({app, page}) => {
    await app.openPath('/night-watch', settings);
    await expect(page.getByRole('heading', {name: expectedVerdict, exact: true})).toBeVisible();
    await expect(page.getByRole('button', {name: 'End Night Watch'})).toBeInViewport({ratio: 1});
    await app.saveScreenshot(`night-watch-${name}`);
    await app.pressButton('End Night Watch');
    await expect(page.getByTestId('now-screen')).toBeVisible();
  });
}

test('Night Watch: a location in another time zone @layout', async ({app, page}) => {
  const location = createSavedLocation(SAMPLE_LOCATIONS.tromso);
  await seedStores(page, {locations: [location], preferences: {selectedLocationId: location.id}});
  await app.openPath('/night-watch', {locale: 'imperial'});
  await expect(page.getByText('(UTC+2) there')).toBeVisible();
  await app.saveScreenshot('night-watch-remote');
});
