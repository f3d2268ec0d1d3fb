import {screen} from '@testing-library/react-native';

import {createFreshInstallServices, pressButton, renderApp} from 'tests/renderApp';

const CARD_LABELS = ['3-hour Kp', 'Local K', 'Wind', 'Bz', 'Newell', 'Storm scales', 'Cloud'];
const AGE_UNDER_15_MINUTES = String.raw`Age: (now|(\d|1[0-4]) min)\.$`;

it('acceptance check 1: a first run with location granted shows the area, magLat and current cards', async () => {
  await renderApp(createFreshInstallServices());

  await pressButton('Get started');
  await pressButton('Use my location');
  await pressButton('Allow in the background');
  await pressButton('Turn on alerts');

  expect(screen.getByText('Duluth')).toBeOnTheScreen();
  expect(screen.getByText('55.4° geomagnetic')).toBeOnTheScreen();
  expect(screen.getByRole('heading', {name: 'Visible'})).toBeOnTheScreen();
  for (const label of CARD_LABELS) {
    expect(screen.getByRole('button', {name: new RegExp(`^${label}: .*${AGE_UNDER_15_MINUTES}`)})).toBeOnTheScreen();
  }
});
