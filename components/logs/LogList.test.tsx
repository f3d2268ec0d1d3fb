import {screen} from '@testing-library/react-native';

import {ALERT_LOG_STORE} from 'storage/alertLog';
import {runAlertCheck} from 'tasks/alerts/runAlertCheck';
import {createAppServices, pressButton, renderApp} from 'tests/renderApp';
import {createAlertEvent} from 'tests/sampleEntries';
import {updateStore} from 'tests/updateStore';
import {HOUR_MS, MINUTE_MS} from 'utils/duration';

it('shows one heading for each date', async () => {
  const services = await createAppServices({scenario: 'daylight'});
  const events = [1, 2, 20].map(ageHours =>
    createAlertEvent({id: String(ageHours), firedAt: services.clock.getTime() - ageHours * HOUR_MS}),
  );
  await updateStore(services, ALERT_LOG_STORE, events);

  await renderApp(services, 'alert-log');

  expect(screen.getAllByRole('heading').map(heading => heading.props.children)).toEqual([
    'Alert log',
    'Today',
    'Yesterday',
  ]);
});

it('labels an alert that the system refused', async () => {
  await renderApp(await createAppServices({notificationPermission: 'denied'}), 'alert-log');

  expect(screen.getByText('Refused')).toBeOnTheScreen();
  expect(screen.getByText(/Notifications were off/)).toBeOnTheScreen();
});

it('reads the log again after a storage error', async () => {
  const services = await createAppServices({scenario: 'daylight'});
  const getItem = services.storage.getItem.bind(services.storage);
  services.storage.getItem = key =>
    key === ALERT_LOG_STORE.key ? Promise.reject(new Error('read failed')) : getItem(key);
  await renderApp(services, 'alert-log');

  services.storage.getItem = getItem;
  await pressButton('Try again');

  expect(screen.getByText('No alerts yet')).toBeOnTheScreen();
});

it('lists the actual time and the trigger of each check', async () => {
  const services = await createAppServices({scenario: 'daylight'});
  await runAlertCheck(services, 'background');
  services.clock.advanceTime(37 * MINUTE_MS);

  await renderApp(services, 'check-history');

  expect(screen.getByText('15:55 · Background')).toBeOnTheScreen();
  expect(screen.getByText('16:32 · App open')).toBeOnTheScreen();
});
