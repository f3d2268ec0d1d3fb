import {screen} from '@testing-library/react-native';

import {seedFeedCache} from 'dev/seedState';
import {createSteadyWind} from 'tests/createSteadyWind';
import {restartServices} from 'tests/createTestServices';
import {createAppServices, renderApp} from 'tests/renderApp';
import {PALETTE} from 'theme/colors';

it('acceptance check 3: offline, Now shows the cached values in grey with the time of the last update', async () => {
  const services = await createAppServices({scenario: 'offline'}, createSteadyWind({speed: 612, bz: -12}));
  await seedFeedCache(services, 48);

  await renderApp(restartServices(services));

  expect(screen.getByText('Offline. Last updated 21:53.')).toBeOnTheScreen();
  expect(screen.getByText('612', {includeHiddenElements: true})).toHaveStyle({color: PALETTE['text.stale']});
  expect(screen.getByText('−12', {includeHiddenElements: true})).toHaveStyle({color: PALETTE['text.stale']});
});
