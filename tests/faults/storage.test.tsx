import {screen} from '@testing-library/react-native';

import {FEED_CACHE_KEY} from 'storage/feedCache';
import {createFreshInstallServices, renderApp} from 'tests/renderApp';
import {silenceConsole} from 'tests/silenceConsole';
import {STORE_DEFINITIONS, writeFormat1Values} from 'tests/storedState';

/** What the user created, and no launch changes. */
const USER_KEYS = ['alertSettings', 'cameraSettings', 'locations', 'planning', 'preferences', 'shots'];

/** The screen that reads a value which the launch does not. */
const PATHS_BY_KEY = {cameraSettings: 'camera', planning: 'planning', shots: 'shots'};

function createStoredServices() {
  const services = createFreshInstallServices({scenario: 'quiet'});
  writeFormat1Values(services.storage);
  return services;
}

function readTexts(storage, keys) {
  return keys.map(key => storage.items.get(key));
}

describe.each(STORE_DEFINITIONS.map(({key}) => key))('%s', key => {
  it('is backed up when truncated, and the rest of the app opens intact', async () => {
    const services = createStoredServices();
    const otherKeys = USER_KEYS.filter(userKey => userKey !== key);
    const expectedTexts = readTexts(services.storage, otherKeys);
    const truncatedText = services.storage.items.get(key).slice(0, -9);
    services.storage.items.set(key, truncatedText);

    await renderApp(services, PATHS_BY_KEY[key]);

    expect(screen.queryByText('Something went wrong')).toBeNull();
    expect(readTexts(services.storage, [`${key}.backup.1`, ...otherKeys])).toEqual([truncatedText, ...expectedTexts]);
  });
});

it('shows the verdict when the feed cache is corrupt', async () => {
  silenceConsole();
  const services = createStoredServices();
  services.storage.items.set(FEED_CACHE_KEY, '{"buster": "1", "timestamp": 1, "clientState": {"queries": [null]}}');

  await renderApp(services);

  expect(screen.getByRole('heading', {name: 'Visible'})).toBeOnTheScreen();
});

it('shows the verdict when every write fails', async () => {
  const services = createStoredServices();
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk full'));

  await renderApp(services);

  expect(screen.getByRole('heading', {name: 'Visible'})).toBeOnTheScreen();
});
