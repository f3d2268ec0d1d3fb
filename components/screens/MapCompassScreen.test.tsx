import {act, screen} from '@testing-library/react-native';

import {DEEP_LINKS} from 'routes';
import {createAppServices, renderApp, selectOption} from 'tests/renderApp';

it('shows the map for an unknown view parameter', async () => {
  await renderApp(await createAppServices(), 'map?view=globe');

  expect(screen.getByTestId('polar-map')).toBeOnTheScreen();
});

it('follows a repeated compass link after the user has switched to the map', async () => {
  const services = await createAppServices();
  await renderApp(services, 'map?view=compass');
  await selectOption('Map');
  expect(screen.queryByTestId('compass-face')).toBeNull();

  await act(() => services.system.linkListeners.emitValue(DEEP_LINKS.compass));

  expect(screen.getByTestId('compass-face')).toBeOnTheScreen();
});
