import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {ENTITLEMENT_STORE} from 'storage/entitlement';
import {
  changeAppState,
  createAppServices,
  flushPendingWork,
  pressButton,
  renderApp,
  selectOption,
} from 'tests/renderApp';
import {DAY_MS} from 'utils/duration';

async function openPaywallFromSettings(billing) {
  const services = await createAppServices({scenario: 'daylight', billing});
  await renderApp(services, 'settings');
  await pressButton(/^Storm mode/);
  return services;
}

it.each([
  ['succeeds', 'Continue'],
  ['restorable', 'Restore purchases'],
])('with billing=%s, "%s" returns to the unlocked feature', async (billing, buttonName) => {
  await openPaywallFromSettings(billing);

  await pressButton(buttonName);

  expect(screen.getByRole('switch', {name: 'Storm mode'})).toBeOnTheScreen();
});

it.each([
  ['pending', 'Continue', /waiting for approval/],
  ['cancelled', 'Continue', /^Purchase canceled/],
  ['fails', 'Continue', /did not go through/],
  ['succeeds', 'Restore purchases', /^Nothing to restore/],
  ['unreachable', 'Restore purchases', /^Could not reach the store/],
])('with billing=%s, "%s" explains why Pro stays locked', async (billing, buttonName, expectedText) => {
  const services = await openPaywallFromSettings(billing);

  await pressButton(buttonName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(await services.getStore(ENTITLEMENT_STORE).loadValue()).toMatchObject({pro: false});
});

it('shows the renewal terms of the selected period', async () => {
  await openPaywallFromSettings('succeeds');

  await selectOption(/^Monthly/);

  expect(screen.getByText(/^Renews automatically at .*2.99.* a month/)).toBeOnTheScreen();
});

it('purchases the selected period', async () => {
  const services = await openPaywallFromSettings('succeeds');
  await selectOption(/^Monthly/);

  await pressButton('Continue');

  const {expiresAt} = await services.getStore(ENTITLEMENT_STORE).loadValue();
  expect(expiresAt).toBe(services.clock.getTime() + 30 * DAY_MS);
});

it('offers no purchase when the store has no offerings', async () => {
  await openPaywallFromSettings('unavailable');

  expect(screen.getByText('Pro is not on sale yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Continue'})).toBeNull();
});

it('loads the prices on retry', async () => {
  const services = await openPaywallFromSettings('unreachable');
  services.devState.updateSettings({billing: 'succeeds'});

  await pressButton('Try again');

  expect(screen.getByRole('radio', {name: /^Annual/})).toBeChecked();
});

it('unlocks a pending purchase that was approved while the app was in the background', async () => {
  const services = await openPaywallFromSettings('pending');
  await pressButton('Continue');

  await changeAppState('background');
  services.devState.updateSettings({subscription: 'pro'});
  await changeAppState('active');

  expect(screen.getByText('Pro is active')).toBeOnTheScreen();
});

it('does not go back a second time when a purchase completes after Close', async () => {
  const services = await openPaywallFromSettings('succeeds');
  let resolvePurchase;
  services.billing.purchase = () => new Promise(resolve => (resolvePurchase = resolve));
  await pressButton('Continue');
  await pressButton('Close');

  services.devState.updateSettings({subscription: 'pro'});
  resolvePurchase({status: 'purchased', entitlement: {pro: true, expiresAt: null}});
  await flushPendingWork();

  expect(screen.getByRole('switch', {name: 'Storm mode'})).toBeOnTheScreen();
});

it('sends a subscriber to the subscription page of the platform', async () => {
  const services = await createAppServices({scenario: 'daylight', subscription: 'pro'});
  await renderApp(services, 'paywall');

  await pressButton('Manage subscription');

  const expectedHost = Platform.OS === 'ios' ? 'apps.apple.com' : 'play.google.com';
  expect(services.system.openedUrls).toEqual([expect.stringContaining(expectedHost)]);
});
