import {act, screen} from '@testing-library/react-native';

import {seedFeedCache} from 'dev/seedState';
import {createSteadyWind} from 'tests/createSteadyWind';
import {restartServices} from 'tests/createTestServices';
import {changeAppState, createAppServices, flushPendingWork, pressButton, renderApp} from 'tests/renderApp';
import {HOUR_MS, MINUTE_MS} from 'utils/duration';

const mockLoadCityList = jest.fn();
jest.mock('assets/data/cities.json', () => mockLoadCityList());

const STEADY_WIND = createSteadyWind({speed: 612});

function getCard(namePattern) {
  return screen.getByRole('button', {name: namePattern});
}

function countRequests(services, urlPart) {
  return services.providers.requestedUrls.filter(url => url.includes(urlPart)).length;
}

it('renders the verdict from the cache while no request has completed', async () => {
  const services = await createAppServices({scenario: 'loading'});
  await seedFeedCache(services, 6);

  await renderApp(restartServices(services));

  expect(screen.getByRole('heading', {name: 'Visible'})).toBeOnTheScreen();
});

it('does not load the city list', async () => {
  await renderApp(await createAppServices());

  expect(mockLoadCityList).not.toHaveBeenCalled();
});

it('shows a skeleton during the first load', async () => {
  await renderApp(await createAppServices({scenario: 'loading'}));

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

it('shows no verdict when every feed fails', async () => {
  await renderApp(await createAppServices({scenario: 'allFeedsFailing'}));

  expect(screen.getByRole('heading', {name: 'Unknown'})).toBeOnTheScreen();
});

it('names the one feed that failed', async () => {
  await renderApp(await createAppServices({scenario: 'oneFeedFailing'}));

  expect(screen.getByText('Could not update: cloud forecast.')).toBeOnTheScreen();
});

it('shows a fill value as missing', async () => {
  await renderApp(await createAppServices({}, createSteadyWind({speed: -9999})));

  expect(getCard('Wind: No data.')).toBeOnTheScreen();
});

it('marks the values of a frozen feed as out of date', async () => {
  await renderApp(await createAppServices({scenario: 'frozenFeeds'}));

  expect(getCard(/^Bz: .* Age: 56 min, out of date/)).toBeOnTheScreen();
});

it('falls back to RTSW when the solar wind feed fails', async () => {
  await renderApp(await createAppServices({}, {...STEADY_WIND, failingUrlParts: ['propagated']}));

  expect(getCard(/^Wind: 612 km\/s/)).toBeOnTheScreen();
});

it('does not download RTSW while the solar wind feed works', async () => {
  const services = await createAppServices();

  await renderApp(services);

  expect(countRequests(services, 'rtsw')).toBe(0);
});

it('follows the units of the locale', async () => {
  await renderApp(await createAppServices({locale: 'imperial'}, STEADY_WIND));

  expect(getCard(/^Wind: 380 mi\/s/)).toBeOnTheScreen();
});

it('explains a measurement', async () => {
  await renderApp(await createAppServices());

  await pressButton('Explain: Bz');

  expect(screen.getByText(/South \(negative\) lets energy in/)).toBeOnTheScreen();
});

describe('refreshing', () => {
  it('downloads again on a pull', async () => {
    const services = await createAppServices();
    await renderApp(services);
    services.devState.updateScenario(STEADY_WIND);

    await act(() => screen.getByTestId('now-screen').props.refreshControl.props.onRefresh());
    await flushPendingWork();

    expect(getCard(/^Wind: 612 km\/s/)).toBeOnTheScreen();
  });

  it('loads when the connection returns', async () => {
    const services = await createAppServices({scenario: 'offlineWithoutCache'});
    await renderApp(services);

    await act(() => services.system.setOnline(true));
    await flushPendingWork();

    expect(screen.getByRole('heading', {name: 'Visible'})).toBeOnTheScreen();
  });

  it('downloads again on return to the foreground', async () => {
    const services = await createAppServices();
    await renderApp(services);
    await changeAppState('background');
    services.clock.advanceTime(HOUR_MS);

    await changeAppState('active');

    expect(getCard(/^Bz: .* Age: 5 min\.$/)).toBeOnTheScreen();
  });

  describe('after one minute', () => {
    beforeEach(() => jest.useFakeTimers({advanceTimers: 1}));
    afterEach(() => jest.useRealTimers());

    it.each([
      ['active', 2],
      ['background', 1],
    ])('in the app state %s, the minute feed has %d requests', async (appState, expectedCount) => {
      const services = await createAppServices({scenario: 'daylight'});
      await renderApp(services);
      await changeAppState(appState);

      await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));
      await flushPendingWork();

      expect(countRequests(services, 'planetary_k_index_1m')).toBe(expectedCount);
    });
  });
});
