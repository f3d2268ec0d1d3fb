import {screen} from '@testing-library/react-native';

import {ALERT_SETTINGS_STORE} from 'storage/alertSettings';
import {runCheckSequence} from 'tests/alerts/runCheckSequence';
import {createAppServices, renderApp} from 'tests/renderApp';
import {updateStore} from 'tests/updateStore';

it('acceptance check 8: a GO event at 01:00 in quiet hours from 23:00 to 06:00 is logged but silent', async () => {
  const services = await createAppServices({subscription: 'pro'}, {startTime: Date.parse('2026-10-06T01:00:00-05:00')});
  await updateStore(services, ALERT_SETTINGS_STORE, {quietHours: true, quietStart: '23:00', quietEnd: '06:00'});

  await runCheckSequence(services, [7]);
  await renderApp(services, 'alert-log');

  expect(services.push.getDelivered()).toMatchObject([{title: 'GO NOW: Duluth', silent: true}]);
  expect(screen.getByText('GO NOW')).toBeOnTheScreen();
  expect(screen.getByText(/^01:00 · Duluth/)).toBeOnTheScreen();
  expect(screen.getByText('Silent')).toBeOnTheScreen();
});
