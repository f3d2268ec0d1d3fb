import {screen} from '@testing-library/react-native';

import {ALERT_SETTINGS_STORE} from 'storage/alertSettings';
import {runAlertCheck} from 'tasks/alerts/runAlertCheck';
import {changeAppState, createAppServices, pressButton, renderApp} from 'tests/renderApp';
import {updateStore} from 'tests/updateStore';
import {HOUR_MS} from 'utils/duration';

async function renderStatus(settings = {}, prepareServices?) {
  const services = await createAppServices({scenario: 'daylight', ...settings});
  await prepareServices?.(services);
  await renderApp(services, 'settings');
  return services;
}

it('shows the last background check and ignores a later foreground check', async () => {
  await renderStatus({}, async services => {
    await runAlertCheck(services, 'background');
    services.clock.advanceTime(HOUR_MS);
  });

  expect(screen.getByText('Last background check 15:55')).toBeOnTheScreen();
});

it('requests notification permission that was never asked for', async () => {
  await renderStatus({notificationPermission: 'willGrant'});
  expect(screen.getByText('Alerts are off for Edinburgh')).toBeOnTheScreen();

  await pressButton('Allow');

  expect(screen.getByText('Watching Edinburgh')).toBeOnTheScreen();
});

it('opens the system settings when notifications are denied', async () => {
  const services = await renderStatus({notificationPermission: 'denied'});

  await pressButton('Open Settings');

  expect(services.system.openedUrls).toEqual(['app-settings:']);
});

it('detects notification permission that was granted in the system settings', async () => {
  const services = await renderStatus({notificationPermission: 'denied'});

  await changeAppState('background');
  services.devState.updateSettings({notificationPermission: 'granted'});
  await changeAppState('active');

  expect(screen.getByText('Watching Edinburgh')).toBeOnTheScreen();
});

it('turns both levels back on', async () => {
  await renderStatus({}, services => updateStore(services, ALERT_SETTINGS_STORE, {visibleNow: false, goNow: false}));

  await pressButton('Turn on');

  expect(screen.getByRole('switch', {name: 'Aurora Visible Now'})).toBeChecked();
  expect(screen.getByRole('switch', {name: 'GO NOW'})).toBeChecked();
});

it('says when the current quiet hours end', async () => {
  await renderStatus({subscription: 'pro'}, services =>
    updateStore(services, ALERT_SETTINGS_STORE, {quietHours: true, quietStart: '15:00'}),
  );

  expect(screen.getByText('Quiet hours are on. Alerts are silent until 06:00.')).toBeOnTheScreen();
});

it('says that the last saved location is used without background location', async () => {
  await renderStatus({backgroundLocationPermission: 'denied'});

  expect(screen.getByText(/alerts use your last saved location/)).toBeOnTheScreen();
});

describe('overdue background checks', () => {
  it('lead to the battery settings', async () => {
    const services = await renderStatus({}, ({clock}) => clock.advanceTime(24 * HOUR_MS));

    await pressButton('Battery settings');

    expect(services.system.openedUrls).toEqual(['battery-settings:']);
  });

  it('lead to Night Watch on a platform without battery settings', async () => {
    await renderStatus({}, ({clock, system}) => {
      clock.advanceTime(24 * HOUR_MS);
      system.openBatterySettings = null;
    });

    await pressButton('Use Night Watch');

    expect(screen.getByRole('button', {name: 'End Night Watch'})).toBeOnTheScreen();
  });
});

describe('the test alert', () => {
  it('is audible', async () => {
    const services = await renderStatus();

    await pressButton('Test');

    expect(services.push.getDelivered()).toMatchObject([{title: 'Test alert', silent: false}]);
  });

  it('is replaced by a message when notifications are denied', async () => {
    const services = await renderStatus({notificationPermission: 'denied'});

    await pressButton('Test');

    expect(services.push.getDelivered()).toEqual([]);
    expect(screen.getByText('Turn on notifications to get the test alert.')).toBeOnTheScreen();
  });
});
