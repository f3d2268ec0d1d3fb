import {screen} from '@testing-library/react-native';

import {runCheckSequence} from 'tests/alerts/runCheckSequence';
import {createAppServices, renderApp} from 'tests/renderApp';

it('acceptance check 5: a free user gets only the first of two rises to Visible in one night', async () => {
  const services = await createAppServices({subscription: 'free'});

  const verdicts = await runCheckSequence(services, [4, 0, 4]);
  await renderApp(services, 'alert-log');

  expect(verdicts).toEqual(['Visible', 'None', 'Visible']);
  expect(services.push.getDelivered()).toMatchObject([{title: 'Aurora Visible Now: Duluth', silent: false}]);
  expect(screen.getAllByText('Sent')).toHaveLength(1);
  expect(screen.getByText(/^22:41 · Duluth/)).toBeOnTheScreen();
});
