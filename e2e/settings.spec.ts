import {SCENARIOS} from 'dev/scenarios';
import {expect, test} from 'e2e/fixtures';
import {seedStores} from 'e2e/seedStores';
import {createAlertEvent} from 'tests/sampleEntries';
import {HOUR_MS, MINUTE_MS} from 'utils/duration';

const {startTime} = SCENARIOS.storm;
const STATES = [
  {
    name: 'not-asked',
    settings: {notificationPermission: 'willGrant', backgroundLocationPermission: 'willGrant'},
    expectedText: 'need your permission',
  },
  {
    name: 'blocked',
    settings: {notificationPermission: 'denied', backgroundLocationPermission: 'denied', subscription: 'pro'},
    stores: {
      alertSettings: {visibleNow: false, goNow: false, quietHours: true, quietStart: '22:00'},
      checkState: {lastBackgroundCheckAt: startTime - 26 * HOUR_MS},
    },
    expectedText: 'Alerts are off for Duluth',
    tag: '@layout',
  },
  {name: 'polar-summer', settings: {scenario: 'polarSummer'}, expectedText: 'does not get dark enough'},
  {name: 'overcast', settings: {scenario: 'overcast'}, expectedText: 'It is overcast'},
  {name: 'offline', settings: {scenario: 'offline'}, expectedText: 'Alerts resume with your connection'},
  {name: 'expired', settings: {subscription: 'expired'}, expectedText: 'Pro has ended'},
];

test('Settings for a free user @layout', async ({app, page}) => {
  await seedStores(page, {
    checkState: {lastBackgroundCheckAt: startTime - 7 * MINUTE_MS},
    alertLog: [createAlertEvent({firedAt: startTime - 47 * HOUR_MS, kp: 4, cloud: 90, suppressedReason: 'cloud'})],
  });
  await app.openPath('/settings');
  await expect(page.getByText('Sent', {exact: true})).toBeVisible();
  await app.saveScreenshot('settings');
  await page.getByText('Suppressed: cloud').evaluate(element => element.scrollIntoView({block: 'center'}));
  await app.saveScreenshot('settings-middle');
  await app.scrollToEnd();
  await app.saveScreenshot('settings-end');
});

test('Settings keeps a custom threshold and quiet hours after a restart @layout', async ({app, page}) => {
  await app.openPath('/settings', {subscription: 'pro'});
  await app.selectOption('Custom');
  await page.getByRole('slider', {name: 'Custom threshold'}).click();
  await page.getByRole('switch', {name: 'Quiet hours'}).click();
  await app.pressButton('Quiet until');
  await app.pressButton('Next hour');
  await app.saveScreenshot('settings-time-picker');
  await app.pressButton('Done');
  await expect(page.getByRole('button', {name: 'Quiet until 07:00'})).toBeVisible();
  await app.saveScreenshot('settings-pro');

  await app.openPath('/settings');

  await expect(page.getByText('Kp 5.0', {exact: true})).toBeVisible();
  await expect(page.getByRole('button', {name: 'Quiet until 07:00'})).toBeVisible();
});

for (const {name, settings, stores = {}, expectedText, tag} of STATES) {
  test(`Settings: ${name}`, {tag}, async ({app, page}) => {
    await seedStores(page, stores);
    await app.openPath('/settings', settings);
    await expect(page.getByText(expectedText)).toBeVisible();
    await app.saveScreenshot(`settings-${name}`);
  });
}
