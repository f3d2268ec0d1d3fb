import {act, screen} from '@testing-library/react-native';

import {createCurve} from 'dev/activity';
import {CHECK_HISTORY_STORE} from 'storage/alertLog';
import {createAppServices, flushPendingWork, renderApp} from 'tests/renderApp';
import {MINUTE_MS} from 'utils/duration';

it('acceptance check 10: Bz −8 nT for 30 min and an Hp jump of 15 nT in 4 min give Onset and a GO check', async () => {
  const services = await createAppServices(
    {},
    {
      getKp: () => 5.33,
      getWind: minute => ({speed: 500, density: 5, by: 0, bz: minute > -30 ? -8 : 2}),
      // prettier-ignore
      getHpDisturbance: createCurve([[-30, 0], [0, -20], [4, -5]]),
    },
  );
  await renderApp(services, 'substorm');
  expect(screen.getByLabelText('Phase 2 of 5: Growth')).toBeOnTheScreen();
  expect(services.push.getDelivered().map(alert => alert.title)).toEqual(['Aurora Visible Now: Duluth']);

  // GOES publishes a sample 2 minutes after it was measured.
  services.clock.advanceTime(6 * MINUTE_MS);
  await act(() => services.queryClient.refetchQueries({type: 'active'}));
  await flushPendingWork();

  expect(screen.getByLabelText('Phase 3 of 5: Onset')).toBeOnTheScreen();
  const [lastCheck] = await services.getStore(CHECK_HISTORY_STORE).loadValue();
  expect(lastCheck).toMatchObject({trigger: 'onset', verdict: 'Overhead'});
  expect(services.push.getDelivered().at(-1).title).toBe('GO NOW: Duluth');
});
