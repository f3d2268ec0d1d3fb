import {range} from 'd3-array';

import {createCloudFeed} from 'network/cloud';
import {readCachedFeed, refreshFeed} from 'network/feed';
import {kpFeed} from 'network/kp';
import {ovalFeed} from 'network/oval';
import {FEED_CACHE_KEY} from 'storage/feedCache';
import {createTestServices, restartServices} from 'tests/createTestServices';
import {silenceConsole} from 'tests/silenceConsole';
import {HOUR_MS} from 'utils/duration';

async function saveAndRestart(services) {
  await services.feedCache.saveQueries();
  const restarted = restartServices(services);
  await restarted.feedCache.restoreQueries();
  return restarted;
}

it('restores a grid as bytes', async () => {
  const services = await createTestServices();
  await refreshFeed(services, ovalFeed);

  const restarted = await saveAndRestart(services);

  expect(readCachedFeed(restarted, ovalFeed)).toEqual(readCachedFeed(services, ovalFeed));
});

it('keeps the data of a feed whose last refresh failed', async () => {
  const services = await createTestServices();
  await refreshFeed(services, kpFeed);
  services.clock.advanceTime(HOUR_MS);
  services.system.setOnline(false);
  await refreshFeed(services, kpFeed);

  const restarted = await saveAndRestart(services);

  expect(readCachedFeed(restarted, kpFeed).value).toHaveLength(60);
});

it('stores at most 32 entries of one feed', async () => {
  const services = await createTestServices();
  await Promise.all(range(40).map(lon => refreshFeed(services, createCloudFeed({lat: 60, lon}))));

  const restarted = await saveAndRestart(services);

  expect(restarted.queryClient.getQueryCache().getAll()).toHaveLength(32);
});

it('discards an unreadable cache', async () => {
  silenceConsole();
  const services = await createTestServices();
  services.storage.items.set(FEED_CACHE_KEY, '{"buster": "1", "timest');

  await services.feedCache.restoreQueries();

  expect(services.storage.items.has(FEED_CACHE_KEY)).toBe(false);
});
