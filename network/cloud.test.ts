import {createCloudFeed} from 'network/cloud';
import {refreshFeed} from 'network/feed';
import {createTestServices} from 'tests/createTestServices';

async function requestCloudUrl(coordinates) {
  const services = await createTestServices();
  await refreshFeed(services, createCloudFeed(coordinates));
  return services.providers.requestedUrls[0];
}

afterEach(() => {
  process.env.EXPO_PUBLIC_OPEN_METEO_BASE_URL = '';
  process.env.EXPO_PUBLIC_OPEN_METEO_API_KEY = '';
});

it('rounds the coordinates to 0.1°', async () => {
  expect(await requestCloudUrl({lat: 55.9533, lon: -0.0312})).toContain('?latitude=56&longitude=0&');
});

it('uses the configured base URL and key', async () => {
  process.env.EXPO_PUBLIC_OPEN_METEO_BASE_URL = 'https://weather.test';
  process.env.EXPO_PUBLIC_OPEN_METEO_API_KEY = 'a&b';

  expect(await requestCloudUrl({lat: 56, lon: -3})).toMatch(/^https:\/\/weather\.test\/v1\/forecast\?.*&apikey=a%26b$/);
});
