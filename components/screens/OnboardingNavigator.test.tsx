import {fireEvent, screen} from '@testing-library/react-native';

import {createFreshInstallServices, pressButton, renderApp, selectOption} from 'tests/renderApp';

async function submitCoordinates(latText, lonText) {
  await renderApp(createFreshInstallServices());
  await pressButton('Get started');
  await pressButton('Choose a location instead');
  await selectOption('Coordinates');
  await fireEvent.changeText(screen.getByLabelText('Latitude'), latText);
  await fireEvent.changeText(screen.getByLabelText('Longitude'), lonText);
  await pressButton('Use these coordinates');
}

it.each([
  ['64,15', '−21.9'],
  ['64.15 N, 21.9 W', ''],
])('opens Now for the coordinates %p and %p', async (latText, lonText) => {
  await submitCoordinates(latText, lonText);

  await pressButton('Not now');

  expect(screen.getByText('Reykjavík')).toBeOnTheScreen();
});

it('names the coordinate that is invalid', async () => {
  await submitCoordinates('64.15', '221.9');

  expect(screen.getByRole('alert')).toHaveTextContent('Longitude must be between −180 and 180.');
});

it('shows no prompt for a step that is skipped', async () => {
  const services = createFreshInstallServices();
  await renderApp(services);

  for (const name of ['Get started', 'Use my location', 'Keep my last location', 'Not now']) {
    await pressButton(name);
  }

  expect(await services.location.backgroundPermission.getStatus()).toBe('undetermined');
  expect(await services.push.permission.getStatus()).toBe('undetermined');
});

it('offers the picker when the position cannot be found', async () => {
  const services = createFreshInstallServices();
  services.location.hasPosition = false;
  await renderApp(services);

  await pressButton('Get started');
  await pressButton('Use my location');

  expect(screen.getByText(/could not find its position/)).toBeOnTheScreen();
});

it('says so when the location cannot be saved', async () => {
  const services = createFreshInstallServices();
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk full'));
  await renderApp(services);

  await pressButton('Get started');
  await pressButton('Use my location');

  expect(screen.getByRole('alert')).toHaveTextContent(/Could not save/);
});
