import {screen} from '@testing-library/react-native';

import {SAMPLE_LOCATIONS} from 'dev/scenarios';
import {computeMagLat} from 'domain/dipole';
import {ALERT_SETTINGS_STORE} from 'storage/alertSettings';
import {runCheckSequence} from 'tests/alerts/runCheckSequence';
import {createAppServices, renderApp} from 'tests/renderApp';
import {updateStore} from 'tests/updateStore';

const DERBY = {...SAMPLE_LOCATIONS.edinburgh, name: 'Derby', region: 'England, United Kingdom', lat: 52.95, lon: -1.48};

it('acceptance check 7: a custom Kp of 3.0 at magLat 55 fires a Visible alert at Kp 3', async () => {
  const services = await createAppServices({scenario: 'quiet', subscription: 'pro'}, {location: DERBY});
  await updateStore(services, ALERT_SETTINGS_STORE, {thresholdMode: 'custom', customKp: 3});

  const verdicts = await runCheckSequence(services, [2.67, 3]);
  await renderApp(services, 'alert-log');

  expect(computeMagLat(DERBY)).toBeCloseTo(55, 0);
  expect(verdicts).toEqual(['None', 'None']);
  expect(services.push.getDelivered()).toMatchObject([{title: 'Aurora Visible Now: Derby'}]);
  expect(screen.getByText(/^22:25 · Derby · Kp 3.0/)).toBeOnTheScreen();
  expect(screen.getByText('Sent')).toBeOnTheScreen();
});
