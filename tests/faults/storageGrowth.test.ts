import {range, sum} from 'd3-array';

import {computeNoise} from 'dev/activity';
import {ALERT_LOG_STORE, CHECK_HISTORY_STORE} from 'storage/alertLog';
import {runAlertCheck} from 'tasks/alerts/runAlertCheck';
import {createTestServices} from 'tests/createTestServices';
import {DAY_MS, HOUR_MS} from 'utils/duration';

it('keeps storage under 3 MB through a year of checks at a new position each day', async () => {
  const services = await createTestServices(
    {subscription: 'pro'},
    {getKp: minute => 7 + 2 * computeNoise(minute, 1), getCloud: () => 0},
  );
  const {location, startTime} = services.devState.scenario;
  jest.spyOn(services.widgets, 'needsPayload').mockResolvedValue(false);

  for (const dayIndex of range(365)) {
    services.devState.updateScenario({location: {...location, lon: location.lon + (dayIndex % 100) / 10}});
    for (const hourIndex of [0, 2]) {
      services.clock.setTime(startTime + dayIndex * DAY_MS + hourIndex * HOUR_MS);
      await runAlertCheck(services, 'background');
      // These stay cached from the first check at a constant size, and generating them each time is slow.
      services.devState.updateScenario({failingUrlParts: ['ovation', 'goes']});
    }
  }

  expect(await services.getStore(ALERT_LOG_STORE).loadValue()).toHaveLength(500);
  expect(await services.getStore(CHECK_HISTORY_STORE).loadValue()).toHaveLength(500);
  expect(sum(services.storage.items.values(), text => Buffer.byteLength(text))).toBeLessThan(3_000_000);
});
