import {range} from 'd3-array';

import {SAMPLE_LOCATIONS} from 'dev/scenarios';
import {ALERT_LOG_STORE, CHECK_HISTORY_STORE} from 'storage/alertLog';
import {ENTITLEMENT_STORE} from 'storage/entitlement';
import {runAlertCheck} from 'tasks/alerts/runAlertCheck';
import {loadSelectedLocation} from 'tasks/savedLocations';
import {createTestServices, restartServices} from 'tests/createTestServices';
import {HOUR_MS, MINUTE_MS} from 'utils/duration';

function createPendingPromise() {
  return new Promise(() => undefined);
}

afterEach(() => jest.useRealTimers());

it('delivers an alert that says where to look and how cloudy it is', async () => {
  const services = await createTestServices();

  await runAlertCheck(services, 'background');

  expect(services.push.getDelivered()).toMatchObject([
    {
      title: 'Aurora Visible Now: Duluth',
      body: 'Look north, about two fists above the horizon. Kp 5.3. Cloud 6%.',
      url: 'aurora-alert://map?view=compass',
      silent: false,
    },
  ]);
});

it('records the actual time of each run', async () => {
  const services = await createTestServices();
  services.clock.advanceTime(47 * MINUTE_MS);

  await runAlertCheck(services, 'background');

  expect(await services.getStore(CHECK_HISTORY_STORE).loadValue()).toMatchObject([
    {ranAt: services.clock.getTime(), trigger: 'background'},
  ]);
});

it('keeps 500 runs', async () => {
  const services = await createTestServices({scenario: 'daylight'});
  await services.getStore(CHECK_HISTORY_STORE).updateValue(() => range(500).map(id => ({id: String(id)})));

  await runAlertCheck(services, 'background');

  expect(await services.getStore(CHECK_HISTORY_STORE).loadValue()).toHaveLength(500);
});

it.each([
  ['free', 15],
  ['pro', 3],
])('in the Growth phase, a %s user is checked every %d minutes', async (subscription, expectedMinutes) => {
  const services = await createTestServices({subscription});

  await runAlertCheck(services, 'background');

  expect(services.scheduler.intervalMinutes).toBe(expectedMinutes);
});

it.each(['daylight', 'quiet'])('downloads neither the grid nor GOES in the %s scenario', async scenario => {
  const services = await createTestServices({scenario});

  await runAlertCheck(services, 'background');

  expect(services.providers.requestedUrls.filter(url => /ovation|goes|rtsw/.test(url))).toEqual([]);
});

it('keeps the last entitlement when billing is unreachable', async () => {
  const services = await createTestServices({subscription: 'pro'});
  services.devState.updateSettings({billing: 'unreachable'});

  await runAlertCheck(services, 'background');

  expect(await services.getStore(ENTITLEMENT_STORE).loadValue()).toMatchObject({pro: true});
});

it.each([
  ['granted', 'Tromsø'],
  ['denied', 'Duluth'],
])(
  'with background location %s, a check after travelling watches %s',
  async (backgroundLocationPermission, expectedName) => {
    const services = await createTestServices({backgroundLocationPermission});
    services.devState.updateScenario({location: SAMPLE_LOCATIONS.tromso});

    await runAlertCheck(services, 'background');

    expect((await loadSelectedLocation(services)).name).toBe(expectedName);
  },
);

it('decides for the saved location when the position arrives during the download', async () => {
  const services = await createTestServices();
  services.location.getLastKnownPosition = () =>
    new Promise(resolve => setTimeout(resolve, 5000, SAMPLE_LOCATIONS.tromso));
  services.providers.overrides.set('noaa-scales', createPendingPromise);
  jest.useFakeTimers();

  const check = runAlertCheck(services, 'background');
  await jest.advanceTimersByTimeAsync(25_000);

  expect(await check).toMatchObject({events: [{locationName: 'Duluth'}]});
});

describe('failing feeds', () => {
  it.each(['planetary_k_index_1m', 'ovation', 'open-meteo'])(
    'alerts within 25 s when %s never answers',
    async urlPart => {
      const services = await createTestServices();
      services.providers.overrides.set(urlPart, createPendingPromise);
      jest.useFakeTimers();

      const check = runAlertCheck(services, 'background');
      await jest.advanceTimersByTimeAsync(25_000);

      expect(await check).toMatchObject({events: [{level: 'VISIBLE'}], record: {failedFeedCount: 1}});
    },
  );

  it('does not suppress an alert with cloud cover that it could not refresh', async () => {
    const services = await createTestServices({scenario: 'overcast'});
    await runAlertCheck(services, 'background');
    services.devState.updateScenario({failingUrlParts: ['open-meteo']});
    services.clock.advanceTime(3 * MINUTE_MS);

    const {events} = await runAlertCheck(services, 'background');

    expect(events).toMatchObject([{level: 'VISIBLE', cloud: null, suppressedReason: null}]);
  });

  it.each([-24, -1, 1, 24])('sends no alert from the cache after the clock moves by %d hours', async hours => {
    const services = await createTestServices({scenario: 'overcast'});
    await runAlertCheck(services, 'background');
    services.system.setOnline(false);
    services.clock.advanceTime(hours * HOUR_MS);

    const {record, events} = await runAlertCheck(restartServices(services), 'background');

    expect({verdict: record.verdict, events}).toEqual({verdict: null, events: []});
  });
});

describe('delivery', () => {
  it('alerts once when runs overlap', async () => {
    const services = await createTestServices({subscription: 'pro'});

    await Promise.all(['background', 'foreground', 'onset'].map(trigger => runAlertCheck(services, trigger)));

    expect(services.push.getDelivered()).toHaveLength(1);
  });

  it.each(range(7))(
    'alerts and logs once when storage fails after %d writes and the process restarts',
    async writeCount => {
      const services = await createTestServices();
      const writeItem = services.storage.setItem.bind(services.storage);
      let remainingWrites = writeCount;
      const setItem = jest
        .spyOn(services.storage, 'setItem')
        .mockImplementation((key, text) =>
          remainingWrites-- > 0 ? writeItem(key, text) : Promise.reject(new Error('process ended')),
        );
      await runAlertCheck(services, 'background').catch(() => undefined);
      setItem.mockRestore();

      const restarted = restartServices(services);
      await runAlertCheck(restarted, 'background');

      expect(restarted.push.getDelivered()).toHaveLength(1);
      expect(await restarted.getStore(ALERT_LOG_STORE).loadValue()).toHaveLength(1);
    },
  );

  it('alerts after a restart between the decision and the delivery', async () => {
    const services = await createTestServices();
    await new Promise(resolve => {
      jest.spyOn(services.push, 'schedule').mockImplementationOnce(() => {
        resolve();
        return createPendingPromise();
      });
      runAlertCheck(services, 'background');
    });

    await runAlertCheck(restartServices(services), 'background');

    expect(services.push.getDelivered()).toHaveLength(1);
  });

  it('alerts once when the disk is full', async () => {
    const services = await createTestServices();
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk full'));

    await runAlertCheck(services, 'background').catch(() => undefined);
    await runAlertCheck(restartServices(services), 'background').catch(() => undefined);

    expect(services.push.getDelivered()).toHaveLength(1);
  });

  it('logs a refusal when notifications are denied', async () => {
    const services = await createTestServices({notificationPermission: 'denied'});

    expect((await runAlertCheck(services, 'background')).events).toMatchObject([{suppressedReason: 'refused'}]);
  });

  it('logs a refusal when the system rejects the notification', async () => {
    const services = await createTestServices();
    jest.spyOn(services.push, 'schedule').mockRejectedValue(new Error('channel is blocked'));

    expect((await runAlertCheck(services, 'background')).events).toMatchObject([{suppressedReason: 'refused'}]);
  });
});
