import {expect, test} from 'e2e/fixtures';

const STATES = [
  {name: 'storm', settings: {}, expectedVerdict: 'Visible', tag: '@layout'},
  {name: 'quiet', settings: {scenario: 'quiet', locale: 'imperial'}, expectedVerdict: 'None'},
  {name: 'offline', settings: {scenario: 'offline'}, expectedVerdict: 'Unknown'},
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
    await expect(page.getByText('Checking every minute · last')).toBeVisible();
    await app.saveScreenshot(`night-watch-${name}`);
    await app.pressButton('End Night Watch');
    await expect(page.getByTestId('now-screen')).toBeVisible();
  });
}
