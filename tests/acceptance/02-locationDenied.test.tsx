import {fireEvent, screen} from '@testing-library/react-native';

import {createFreshInstallServices, pressButton, renderApp} from 'tests/renderApp';

it('acceptance check 2: denied location leads to the picker, and Now loads for the chosen location', async () => {
  const services = createFreshInstallServices({locationPermission: 'willDeny'});
  await renderApp(services);

  await pressButton('Get started');
  await pressButton('Use my location');
  await fireEvent.changeText(screen.getByLabelText('Town or city'), 'tromso');
  await pressButton(/^Tromsø/);
  await pressButton('Not now');

  expect(screen.getByText('Tromsø')).toBeOnTheScreen();
  expect(screen.getByText('67.5° geomagnetic')).toBeOnTheScreen();
  expect(screen.getByText('Visible here from 1.0', {includeHiddenElements: true})).toBeOnTheScreen();
  expect(services.providers.requestedUrls).toContainEqual(expect.stringContaining('latitude=69.7&longitude=19&'));
});
