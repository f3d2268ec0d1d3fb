import {act, screen} from '@testing-library/react-native';

import {DEEP_LINKS} from 'routes';
import {restartServices} from 'tests/createTestServices';
import {createAppServices, flushPendingWork, pressButton, renderApp} from 'tests/renderApp';
import {silenceConsole} from 'tests/silenceConsole';

it('recovers from a render error with Restart', async () => {
  silenceConsole();
  const services = await createAppServices();
  const getDisplayDefaults = jest.spyOn(services.system, 'getDisplayDefaults').mockImplementation(() => {
    throw new Error('render failed');
  });
  await renderApp(services);
  getDisplayDefaults.mockRestore();

  await pressButton('Restart');

  expect(screen.getByRole('heading', {name: 'Visible'})).toBeOnTheScreen();
});

it('offers a retry instead of onboarding when storage cannot be read', async () => {
  silenceConsole();
  const services = restartServices(await createAppServices());
  const getItem = jest.spyOn(services.storage, 'getItem').mockRejectedValue(new Error('read failed'));
  await renderApp(services);
  getItem.mockRestore();

  await pressButton('Try again');

  expect(screen.getByText('Duluth')).toBeOnTheScreen();
});

it('opens the compass when a notification starts the app', async () => {
  const services = await createAppServices();
  services.push.launchUrl = DEEP_LINKS.compass;

  await renderApp(services);

  expect(screen.getByRole('radio', {name: 'Compass'})).toBeChecked();
});

it('opens the compass when a notification is tapped while the app runs', async () => {
  const services = await createAppServices();
  await renderApp(services, 'about');

  await act(() => services.push.tapListeners.emitValue(services.push.getDelivered()[0].url));
  await flushPendingWork();

  expect(screen.getByRole('radio', {name: 'Compass'})).toBeChecked();
});
