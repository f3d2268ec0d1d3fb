import {act, screen} from '@testing-library/react-native';
import {useKeepAwake} from 'expo-keep-awake';

import {SAMPLE_LOCATIONS} from 'dev/scenarios';
import {seedFeedCache} from 'dev/seedState';
import {ALERT_LOG_STORE, CHECK_HISTORY_STORE} from 'storage/alertLog';
import {addLocation} from 'tasks/savedLocations';
import {createSteadyWind} from 'tests/createSteadyWind';
import {installFakeIntervals} from 'tests/installFakeIntervals';
import {createAppServices, flushPendingWork, pressButton, renderApp} from 'tests/renderApp';
import {createAlertEvent} from 'tests/sampleEntries';
import {updateStore} from 'tests/updateStore';
import {MINUTE_MS} from 'utils/duration';

jest.mock('expo-keep-awake');

const STEADY_WIND = createSteadyWind({bz: -12});

beforeEach(installFakeIntervals);
afterEach(() => jest.useRealTimers());

async function renderNightWatch(settings = {}, scenarioChanges = {}) {
  const services = await createAppServices(settings, scenarioChanges);
  await renderApp(services, 'night-watch');
  return services;
}

async function advanceMinute(services) {
  services.clock.advanceTime(MINUTE_MS);
  await act(() => jest.advanceTimersByTime(MINUTE_MS));
  await flushPendingWork();
}

async function countNightWatchChecks(services) {
  const records = await services.getStore(CHECK_HISTORY_STORE).loadValue();
  return records.filter(({trigger}) => trigger === 'nightWatch').length;
}

it('shows the verdict, the direction and Bz', async () => {
  await renderNightWatch({}, STEADY_WIND);

  expect(screen.getByRole('heading', {name: 'Visible'})).toBeOnTheScreen();
  expect(screen.getByText(/^Look north/)).toBeOnTheScreen();
  expect(screen.getByText('−12')).toBeOnTheScreen();
});

it('hides a stale Bz', async () => {
  const services = await createAppServices({scenario: 'offline'}, STEADY_WIND);
  await seedFeedCache(services, 48);

  await renderApp(services, 'night-watch');

  expect(screen.getByText(/^You are offline/)).toBeOnTheScreen();
  expect(screen.queryByText('−12')).toBeNull();
});

it('keeps the display awake', async () => {
  useKeepAwake.mockClear();

  await renderNightWatch({scenario: 'daylight'});

  expect(useKeepAwake).toHaveBeenCalled();
});

it('checks every minute until it is ended', async () => {
  const services = await renderNightWatch({scenario: 'daylight'});

  await advanceMinute(services);
  await advanceMinute(services);
  await pressButton('End Night Watch');
  await advanceMinute(services);

  expect(await countNightWatchChecks(services)).toBe(3);
});

it('alerts a free user within a minute of a rise in Kp', async () => {
  const services = await renderNightWatch({scenario: 'quiet'});

  services.devState.updateScenario({getKp: () => 5});
  await advanceMinute(services);

  expect(services.push.getDelivered()).toMatchObject([{title: 'Aurora Visible Now: Edinburgh'}]);
});

it('names the location of the last alert', async () => {
  const services = await createAppServices({scenario: 'quiet'});
  await updateStore(services, ALERT_LOG_STORE, [createAlertEvent({firedAt: services.clock.getTime()})]);

  await renderApp(services, 'night-watch');

  expect(screen.getByText('Last alert: Duluth, 22:10 · Sent')).toBeOnTheScreen();
});

it('shows the time and the zone of a remote location', async () => {
  const services = await createAppServices({scenario: 'quiet'});
  await addLocation(services, SAMPLE_LOCATIONS.tromso);

  await renderApp(services, 'night-watch');

  expect(screen.getByText('23:10 (UTC+1) there')).toBeOnTheScreen();
});

it('warns about the connection while requests get no response', async () => {
  await renderNightWatch({scenario: 'loading'});

  expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
});

it('warns about the connection when downloads fail while the data is still fresh', async () => {
  const services = await renderNightWatch({scenario: 'quiet'});

  services.devState.updateScenario({failingUrlParts: ['https://']});
  await advanceMinute(services);

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
});

it('lists only the blockers that apply while the app is open', async () => {
  await renderNightWatch({
    scenario: 'daylight',
    notificationPermission: 'denied',
    backgroundLocationPermission: 'denied',
  });

  expect(screen.getByText('Notifications are turned off for this app.')).toBeOnTheScreen();
  expect(screen.queryByText(/last saved location/)).toBeNull();
});
