import {screen} from '@testing-library/react-native';

import {runCheckSequence} from 'tests/alerts/runCheckSequence';
import {createAppServices, renderApp} from 'tests/renderApp';

it('acceptance check 6: a Pro user gets one alert for each step from Kp 4 to 5 to 6', async () => {
  const services = await createAppServices({subscription: 'pro'});

  await runCheckSequence(services, [4, 4, 5, 5, 6, 6]);
  await renderApp(services, 'alert-log');

  expect(services.push.getDelivered().map(({body}) => body)).toEqual([
    expect.stringContaining('Kp 4.0'),
    expect.stringContaining('Kp 5.0'),
    expect.stringContaining('Kp 6.0'),
  ]);
  expect(screen.getAllByText('Sent')).toHaveLength(3);
});
