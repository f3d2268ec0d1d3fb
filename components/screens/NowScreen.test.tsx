import {act, screen} from '@testing-library/react-native';

import {SAMPLE_LOCATIONS} from 'dev/scenarios';
import {seedFeedCache} from 'dev/seedState';
import {MIAMI} from 'tests/coordinates';
import {createSteadyWind} from 'tests/createSteadyWind';
import {restartServices} from 'tests/createTestServices';
import {installFakeIntervals} from 'tests/installFakeIntervals';
import {changeAppState, createAppServices, flushPendingWork, pressButton, renderApp} from 'tests/renderApp';
import {PALETTE} from 'theme/colors';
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

/** `scenarioChanges` apply after the cache is filled. */
async function renderWithCache(scenario, ageMinutes, scenarioChanges = {}) {
  const services = await createAppServices({scenario});
  await seedFeedCache(services, ageMinutes);
  services.devState.updateScenario(scenarioChanges);
  await renderApp(restartServices(services));
}

it('renders the verdict from the cache while no request has completed', async () => {
  await renderWithCache('loading', 6);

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

it.each([
  ['Bz', /South \(negative\) lets energy in/],
  ['Newell coupling', /shown in thousands \(k\)/],
  ['The verdict', /a fist at arm’s length covers about 10°/],
])('explains "%s"', async (title, expectedText) => {
  await renderApp(await createAppServices());

  await pressButton(`Explain: ${title}`);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('says that a north Bz does not help', async () => {
  await renderApp(await createAppServices({}, createSteadyWind({bz: 4})));

  expect(getCard(/^Bz: .* North, not helping/)).toBeOnTheScreen();
});

it('hides the substorm link where no Kp makes the aurora visible', async () => {
  await renderApp(
    await createAppServices({clockOffsetMinutes: '15'}, {location: {...SAMPLE_LOCATIONS.duluth, ...MIAMI}}),
  );

  expect(screen.queryByText('A substorm has just started')).toBeNull();
});

describe('without live data', () => {
  it.each([
    ['loading', 26, 'As of 22:15. Updating…'],
    ['offline', 48, 'As of 21:53.'],
  ])('in the scenario %s, shows a verdict from %d minutes ago as stale', async (scenario, ageMinutes, expectedText) => {
    await renderWithCache(scenario, ageMinutes);

    expect(screen.getByRole('heading', {name: 'Visible'})).toHaveStyle({color: PALETTE['text.stale']});
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows Unknown when the cache is over two hours old', async () => {
    await renderWithCache('loading', 125);

    expect(screen.getByRole('heading', {name: 'Unknown'})).toBeOnTheScreen();
  });

  it('shows the verdict of a usable grid as stale after 15 minutes', async () => {
    await renderWithCache('storm', 16, {failingUrlParts: ['noaa']});

    expect(screen.getByRole('heading', {name: 'Visible'})).toHaveStyle({color: PALETTE['text.stale']});
  });

  it('summarizes many failed feeds with the time of their last download', async () => {
    await renderWithCache('storm', 90, {failingUrlParts: ['noaa']});

    expect(screen.getByText('Could not update the aurora data. Last updated 21:11.')).toBeOnTheScreen();
  });

  it('reports frozen feeds with a retry action', async () => {
    await renderApp(await createAppServices({scenario: 'frozenFeeds'}));

    expect(screen.getByText(/^NOAA has sent nothing new since 21:4\d\.$/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
  });

  it('does not call the 3-hourly Kp live', async () => {
    await renderApp(await createAppServices({}, {failingUrlParts: ['k_index_1m', 'propagated', 'rtsw']}));

    expect(screen.getByText('3-hour Kp 5.0')).toBeOnTheScreen();
  });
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
    beforeEach(installFakeIntervals);
    afterEach(() => jest.useRealTimers());

    it.each([
      ['active', 2],
      ['background', 1],
    ])('in the app state %s, the minute feed has %d requests', async (appState, expectedCount) => {
      const services = await createAppServices({scenario: 'daylight'});
      await renderApp(services);
      await changeAppState(appState);

      await act(() => jest.advanceTimersByTime(MINUTE_MS));
      await flushPendingWork();

      expect(countRequests(services, 'planetary_k_index_1m')).toBe(expectedCount);
    });
  });
});
