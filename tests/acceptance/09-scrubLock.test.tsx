import {screen} from '@testing-library/react-native';

import {LAST_FRAME_INDEX} from 'domain/map/timeline';
import {scrubToFrame} from 'tests/map/scrubToFrame';
import {createAppServices, pressButton, renderApp} from 'tests/renderApp';

it('acceptance check 9: scrubbing past +1 h shows a lock that leads to Paywall, and a purchase unlocks 72 h', async () => {
  await renderApp(await createAppServices(), 'map');
  expect(screen.getByText('22:41')).toBeOnTheScreen();

  await scrubToFrame(LAST_FRAME_INDEX - 24);
  expect(screen.getByRole('heading', {name: '23:41'})).toBeOnTheScreen();

  await pressButton('Unlock');
  expect(screen.getByRole('heading', {name: 'Aurora Alert Pro'})).toBeOnTheScreen();

  await pressButton('Continue');
  await scrubToFrame(LAST_FRAME_INDEX);
  expect(screen.getByRole('heading', {name: 'Thu 22:00'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Unlock'})).toBeNull();
});
