import {screen} from '@testing-library/react-native';

import {runCheckSequence} from 'tests/alerts/runCheckSequence';
import {createAppServices, renderApp} from 'tests/renderApp';

it('acceptance check 4: a Visible verdict under 90% cloud sends nothing and is logged as suppressed', async () => {
  const services = await createAppServices({}, {getCloud: () => 90});

  const verdicts = await runCheckSequence(services, [4]);
  await renderApp(services, 'alert-log');

  expect(verdicts).toEqual(['Visible']);
  expect(services.push.getDelivered()).toEqual([]);
  expect(screen.getByText('Suppressed: cloud')).toBeOnTheScreen();
  expect(screen.getByText('22:41 · Duluth · Kp 4.0, cloud 90%')).toBeOnTheScreen();
});
