import {readCachedFeed, refreshFeed} from 'network/feed';
import {kpFeed} from 'network/kp';
import {solarWindFeed} from 'network/solarWind';
import {createTestServices} from 'tests/createTestServices';
import {MINUTE_MS} from 'utils/duration';

it.each([
  [4, 1],
  [5, 2],
  [-1, 2],
])('a second refresh after %d minutes brings the request count to %d', async (minutes, expectedCount) => {
  const services = await createTestServices();
  await refreshFeed(services, kpFeed);
  services.clock.advanceTime(minutes * MINUTE_MS);

  await refreshFeed(services, kpFeed);

  expect(services.providers.requestedUrls).toHaveLength(expectedCount);
});

it('shares one request between overlapping refreshes', async () => {
  const services = await createTestServices();

  await Promise.all([refreshFeed(services, kpFeed), refreshFeed(services, kpFeed)]);

  expect(services.providers.requestedUrls).toHaveLength(1);
});

it('extends the cached solar wind with each download', async () => {
  const services = await createTestServices();
  await refreshFeed(services, solarWindFeed);
  services.clock.advanceTime(40 * MINUTE_MS);

  await refreshFeed(services, solarWindFeed);

  expect(readCachedFeed(services, solarWindFeed).value).toHaveLength(56 + 40);
});
