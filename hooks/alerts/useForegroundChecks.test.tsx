import {act} from '@testing-library/react-native';

import {CHECK_HISTORY_STORE} from 'storage/alertLog';
import {installFakeIntervals} from 'tests/installFakeIntervals';
import {createAppServices, flushPendingWork, renderApp} from 'tests/renderApp';
import {MINUTE_MS} from 'utils/duration';

async function passMinutes(services, minutes) {
  services.clock.advanceTime(minutes * MINUTE_MS);
  await act(() => jest.advanceTimersByTime(minutes * MINUTE_MS));
  await flushPendingWork();
}

beforeEach(installFakeIntervals);
afterEach(() => jest.useRealTimers());

it('runs one check at launch', async () => {
  const services = await createAppServices();

  await renderApp(services);

  expect(await services.getStore(CHECK_HISTORY_STORE).loadValue()).toHaveLength(1);
});

it.each([
  ['free', 3, 1],
  ['free', 15, 2],
  ['pro', 3, 2],
])(
  'for a %s user, %d minutes in the Growth phase bring the check count to %d',
  async (subscription, minutes, expectedCount) => {
    const services = await createAppServices({subscription}, {getHpDisturbance: minute => -minute / 10});
    await renderApp(services);

    await passMinutes(services, minutes);

    expect(await services.getStore(CHECK_HISTORY_STORE).loadValue()).toHaveLength(expectedCount);
  },
);

it('alerts as soon as the verdict on screen rises', async () => {
  const services = await createAppServices({scenario: 'quiet'});
  await renderApp(services);
  services.devState.updateScenario({getKp: () => 6});

  await passMinutes(services, 1);

  expect(services.push.getDelivered()).toHaveLength(1);
});

it('alerts as soon as failed feeds recover', async () => {
  const services = await createAppServices({scenario: 'allFeedsFailing'});
  await renderApp(services);
  services.devState.updateScenario({failingUrlParts: []});

  await passMinutes(services, 1);

  expect(services.push.getDelivered()).toHaveLength(1);
});

it('sends no alert for the saved position while the current one is being determined', async () => {
  const services = await createAppServices();
  services.location.getCurrentPosition = () => new Promise(() => undefined);

  await renderApp(services);

  expect(services.push.getDelivered()).toEqual([]);
});

it('registers background checks before the first check completes', async () => {
  const services = await createAppServices({scenario: 'loading'});

  await renderApp(services);

  expect(services.scheduler.intervalMinutes).toBe(15);
});

it('does not repeat the check when a new entitlement cannot be saved', async () => {
  const services = await createAppServices({scenario: 'quiet'});
  services.devState.updateSettings({subscription: 'pro'});
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk full'));
  const getEntitlement = jest.spyOn(services.billing, 'getEntitlement');

  await renderApp(services);

  expect(getEntitlement).toHaveBeenCalledTimes(1);
});
