import {SAMPLE_LOCATIONS} from 'dev/scenarios';
import {ALERT_SETTINGS_STORE} from 'storage/alertSettings';
import {runAlertCheck} from 'tasks/alerts/runAlertCheck';
import {addLocation} from 'tasks/savedLocations';
import {createTestServices, restartServices} from 'tests/createTestServices';

const NOON = Date.parse('2026-11-05T12:00Z');

/** Edinburgh, with Kp 7 and a clear sky in the forecast. */
function createServices(settings = {}, scenarioChanges = {}) {
  return createTestServices(
    {scenario: 'daylight', ...settings},
    {getKp: () => 7, getCloud: () => 10, ...scenarioChanges},
  );
}

async function runCheckAt(services, timeOfDay) {
  services.clock.setTime(Date.parse(`2026-11-05T${timeOfDay}Z`));
  return (await runAlertCheck(restartServices(services), 'background')).events;
}

it('schedules the heads-up for 12:00', async () => {
  const services = await createServices();

  await runCheckAt(services, '09:00');

  expect(services.push.getScheduled()).toMatchObject([{time: NOON, title: 'Tonight looks exceptional: Edinburgh'}]);
});

it('sends the heads-up at once between 12:00 and 16:00', async () => {
  const services = await createServices();

  await runCheckAt(services, '15:30');

  expect(services.push.getDelivered()).toMatchObject([{time: Date.parse('2026-11-05T15:30Z')}]);
});

it('replaces the heads-up with the newer forecast', async () => {
  const services = await createServices();
  await runCheckAt(services, '09:00');
  services.devState.updateScenario({getKp: () => 8});

  await runCheckAt(services, '10:00');

  expect(services.push.getScheduled()).toMatchObject([{body: expect.stringContaining('Kp 8.0')}]);
});

it('cancels the heads-up when cloud is forecast', async () => {
  const services = await createServices();
  await runCheckAt(services, '09:00');
  services.devState.updateScenario({getCloud: () => 50});

  await runCheckAt(services, '10:00');

  expect(services.push.getScheduled()).toEqual([]);
});

it('cancels the heads-up when the user turns it off, even offline', async () => {
  const services = await createServices();
  await runCheckAt(services, '09:00');
  await services.getStore(ALERT_SETTINGS_STORE).updateValue(settings => ({...settings, daytime: false}));
  services.system.setOnline(false);

  await runCheckAt(services, '10:00');

  expect(services.push.getScheduled()).toEqual([]);
});

it('keeps the heads-up when the forecast cannot be refreshed', async () => {
  const services = await createServices();
  await runCheckAt(services, '09:00');
  services.system.setOnline(false);

  await runCheckAt(services, '10:00');

  expect(services.push.getScheduled()).toHaveLength(1);
});

it('logs the heads-up as sent once its time has passed', async () => {
  const services = await createServices();
  await runCheckAt(services, '09:00');

  expect(await runCheckAt(services, '13:00')).toMatchObject([
    {level: 'DAYTIME', firedAt: NOON, suppressedReason: null},
  ]);
});

it('sends one heads-up a day', async () => {
  const services = await createServices();

  for (const timeOfDay of ['09:00', '12:00', '13:00', '15:45']) {
    await runCheckAt(services, timeOfDay);
  }

  expect(services.push.getDelivered()).toHaveLength(1);
});

it('logs one refusal a day', async () => {
  const services = await createServices({notificationPermission: 'denied'});

  const events = [...(await runCheckAt(services, '12:30')), ...(await runCheckAt(services, '13:00'))];

  expect(events).toMatchObject([{level: 'DAYTIME', suppressedReason: 'refused'}]);
});

it('gives no heads-up for a night without darkness', async () => {
  const services = await createServices(
    {},
    {location: SAMPLE_LOCATIONS.tromso, startTime: Date.parse('2026-06-21T11:00Z')},
  );

  await runAlertCheck(services, 'background');

  expect([...services.push.getScheduled(), ...services.push.getDelivered()]).toEqual([]);
});

it('uses the cached cloud forecast when its download fails', async () => {
  const services = await createServices({}, {getCloud: () => 100});
  await runCheckAt(services, '12:30');
  services.devState.updateScenario({failingUrlParts: ['open-meteo']});

  expect(await runCheckAt(services, '13:00')).toEqual([]);
});

it('gives no heads-up while it is night at a remote location', async () => {
  const services = await createServices();
  await addLocation(services, SAMPLE_LOCATIONS.hobart);

  expect(await runCheckAt(services, '13:00')).not.toContainEqual(expect.objectContaining({level: 'DAYTIME'}));
});
