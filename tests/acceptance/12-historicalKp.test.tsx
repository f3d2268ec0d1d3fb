import {screen, within} from '@testing-library/react-native';

import {createKpArchive} from 'tests/history/createKpArchive';
import {createAppServices, pressButton, renderApp, selectOption} from 'tests/renderApp';

it('acceptance check 12: offline, three taps select 1932 and the daily maximum Kp chart renders', async () => {
  const services = await createAppServices({scenario: 'offlineWithoutCache'});
  services.loadKpArchive = () => createKpArchive('1932-12-31', {'1932-04-02': 5, '1932-10-12': 7});
  await renderApp(services, 'history');

  await pressButton(/choose month and year/);
  await selectOption('1930s');
  await selectOption('1932');

  const chart = screen.getByLabelText('Daily maximum Kp in October 1932. Peak Kp 7.0 on 12 October.');
  expect(within(chart).getAllByTestId('kp-bar', {includeHiddenElements: true})).toHaveLength(31);
  expect(screen.getByText('2 storm days in 1932')).toBeOnTheScreen();
});
