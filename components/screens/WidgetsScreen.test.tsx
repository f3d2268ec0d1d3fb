import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {seedFeedCache} from 'dev/seedState';
import {createAppServices, pressButton, renderApp, selectOption} from 'tests/renderApp';

const ADD_BUTTON_NAME = 'Add Kp forecast to the home screen';

function createQuietServices(subscription) {
  return createAppServices({scenario: 'quiet', subscription});
}

it('previews the four widgets with real data for a free user', async () => {
  await renderApp(await createQuietServices('free'), 'widgets');

  expect(screen.getAllByRole('img', {name: /Updated 22:\d\d\.$/})).toHaveLength(4);
});

it('exposes the weather credit to screen readers once', async () => {
  await renderApp(await createQuietServices('free'), 'widgets');

  expect(screen.getByRole('link', {name: /^Weather data by/})).toBeOnTheScreen();
  expect(screen.queryByText('Weather data by')).toBeNull();
});

it('leads a free user to Paywall', async () => {
  await renderApp(await createQuietServices('free'), 'widgets');

  await pressButton('Unlock widgets');

  expect(screen.getByText('Aurora Alert Pro')).toBeOnTheScreen();
});

it('offers a Pro user no upgrade', async () => {
  await renderApp(await createQuietServices('pro'), 'widgets');

  expect(screen.queryByRole('button', {name: 'Unlock widgets'})).not.toBeOnTheScreen();
});

it('switches the previews to the small size', async () => {
  await renderApp(await createQuietServices('pro'), 'widgets');

  await selectOption('Small');

  expect(screen.getByRole('img', {name: /^Cloud cover\./})).toHaveStyle({aspectRatio: 1});
});

it("explains the steps of the phone's platform", async () => {
  await renderApp(await createQuietServices('pro'), 'widgets');

  expect(screen.getByText({ios: /^Tap Edit/, android: /^Tap Widgets/}[Platform.OS])).toBeOnTheScreen();
});

it('previews the stale state when the cache is old', async () => {
  const services = await createAppServices({scenario: 'offline'});
  await seedFeedCache(services, 48);

  await renderApp(services, 'widgets');

  expect(screen.getAllByRole('img', {name: /Out of date, last updated 5 Oct/})).toHaveLength(4);
});

it('asks the launcher to add a widget', async () => {
  const services = await createQuietServices('pro');
  services.widgets.requestPin = jest.fn().mockResolvedValue(true);
  await renderApp(services, 'widgets');

  await pressButton(ADD_BUTTON_NAME);

  expect(services.widgets.requestPin).toHaveBeenCalledWith('KpForecast');
});

it('refers to the steps when the launcher cannot add a widget', async () => {
  await renderApp(await createQuietServices('pro'), 'widgets');

  await pressButton(ADD_BUTTON_NAME);

  expect(screen.getByText(/^Could not add it from here/)).toBeOnTheScreen();
});

it('has no Add button on a platform without a prompt', async () => {
  const services = await createQuietServices('pro');
  services.widgets.requestPin = null;

  await renderApp(services, 'widgets');

  expect(screen.queryByRole('button', {name: ADD_BUTTON_NAME})).not.toBeOnTheScreen();
});
