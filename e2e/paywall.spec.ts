import {expect, test} from 'e2e/fixtures';

const STATES = [
  {name: 'loading', settings: {billing: 'loading'}, expectedText: 'Restore purchases'},
  {name: 'unavailable', settings: {billing: 'unavailable'}, expectedText: 'Pro is not on sale yet'},
  {name: 'unreachable', settings: {billing: 'unreachable'}, expectedText: 'Could not load prices'},
  {name: 'active', settings: {subscription: 'pro'}, expectedText: 'Pro is active'},
  {name: 'pending', settings: {billing: 'pending'}, buttonName: 'Continue', expectedText: 'waiting for approval'},
  {name: 'cancelled', settings: {billing: 'cancelled'}, buttonName: 'Continue', expectedText: 'Purchase canceled'},
  {name: 'failed', settings: {billing: 'fails'}, buttonName: 'Continue', expectedText: 'did not go through'},
  {name: 'nothing-to-restore', settings: {}, buttonName: 'Restore purchases', expectedText: 'Nothing to restore'},
];

test('a purchase returns to the setting that asked for it @layout', async ({app, page}) => {
  await app.openPath('/settings');
  await app.pressButton('Storm mode');
  await expect(page.getByRole('radio', {name: 'Annual'})).toBeChecked();
  await app.saveScreenshot('paywall');
  await app.scrollToEnd();
  await app.saveScreenshot('paywall-end');
  await app.pressButton('Continue');
  await expect(page.getByRole('switch', {name: 'Storm mode'})).toBeVisible();
});

for (const {name, settings, buttonName, expectedText} of STATES) {
  test(`Paywall: ${name}`, async ({app, page}) => {
    await app.openPath('/paywall', settings);
    if (buttonName) {
      await app.pressButton(buttonName);
    }
    await expect(page.getByText(expectedText)).toBeVisible();
    await app.saveScreenshot(`paywall-${name}`);
  });
}
