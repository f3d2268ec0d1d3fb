import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {ScrollView} from 'react-native';

import {HIGHLIGHT_DURATION_MS} from 'components/forecast/SectionHighlight';
import {LOCATIONS_STORE} from 'storage/locations';
import {createSteadyWind} from 'tests/createSteadyWind';
import {fireAccessibilityAction} from 'tests/fireAccessibilityAction';
import {createAppServices, pressButton, renderApp} from 'tests/renderApp';

async function renderForecast(settings = {}, scenarioChanges = {}) {
  await renderApp(await createAppServices(settings, scenarioChanges), 'forecast');
}

it('summarizes a night with its verdict, best window, cloud and moon', async () => {
  await renderForecast();

  expect(
    screen.getByLabelText(/^Tuesday night: Visible\. 23:00 to 02:00, some cloud\. Crescent moon/),
  ).toBeOnTheScreen();
});

it('gives tonight the same best window as Now', async () => {
  await renderApp(await createAppServices());

  await pressButton(/^Best tonight: 23:00 to 02:00/);

  expect(screen.getByLabelText(/^Tonight: Overhead\. 23:00 to 02:00, clear/)).toBeOnTheScreen();
});

it("draws no bar beyond NOAA's last row", async () => {
  await renderForecast({scenario: 'quiet'});

  // The last row starts 57 hours after the first bar.
  expect(screen.getAllByTestId('kp-bar', {includeHiddenElements: true})).toHaveLength(20);
});

it('reads out Kp with total and low cloud, starting at the current hour', async () => {
  await renderForecast();
  const chart = screen.getByTestId('forecast-chart');

  await fireAccessibilityAction(chart, 'increment');

  expect(chart).toHaveAccessibilityValue({text: /^Mon 22:00: Kp 6\.0 \(G2\) · Cloud \d+%, low \d+%$/});
});

describe('with the device in another time zone', () => {
  beforeEach(async () => {
    const services = await createAppServices({}, createSteadyWind({speed: 500}));
    services.clock.timeZone = 'Europe/London';
    await services.getStore(LOCATIONS_STORE).updateValue(([duluth]) => [{...duluth, id: 'saved', isCurrent: false}]);

    await renderApp(services, 'forecast');
  });

  it("shows the arrival in the location's time zone", () => {
    expect(screen.getByText('This solar wind arrives at 23:26')).toBeOnTheScreen();
  });

  it("names the location's time zone", () => {
    expect(screen.getByText('Times are local to Duluth (UTC−5)')).toBeOnTheScreen();
  });
});

it('shows no arrival when the speed is 0', async () => {
  await renderForecast({}, createSteadyWind({speed: 0}));

  expect(screen.getByText('No solar wind speed right now')).toBeOnTheScreen();
});

it('keeps the L1 panel when the Kp forecast fails', async () => {
  await renderForecast({}, {failingUrlParts: ['k-index-forecast']});

  expect(screen.getByText('No Kp forecast right now')).toBeOnTheScreen();
  expect(screen.getByText(/^This solar wind arrives/)).toBeOnTheScreen();
});

describe('the requested section', () => {
  it.each([
    [/^3-hour Kp: /, 'kp'],
    [/^Cloud: /, 'cloud'],
    [/^Best tonight/, 'nights'],
    [/^Bz: /, 'solarWind'],
  ])('the card %s on Now highlights %s', async (cardName, section) => {
    await renderApp(await createAppServices());

    await fireEvent.press(screen.getByRole('button', {name: cardName}));

    expect(screen.getByTestId(/^highlight-/, {includeHiddenElements: true})).toHaveProp(
      'testID',
      `highlight-${section}`,
    );
  });

  it('is scrolled into view', async () => {
    await renderApp(await createAppServices());
    await fireEvent.press(screen.getByRole('button', {name: /^Bz: /}));

    await fireEvent(screen.getByTestId('section-solarWind'), 'layout', {nativeEvent: {layout: {y: 600}}});

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({y: 600, animated: false});
  });

  it('loses its highlight after HIGHLIGHT_DURATION_MS', async () => {
    await renderApp(await createAppServices());
    await fireEvent.press(screen.getByRole('button', {name: /^3-hour Kp: /}));
    const highlight = screen.getByTestId('highlight-kp');

    await waitFor(() => expect(highlight).not.toBeOnTheScreen(), {timeout: 4 * HIGHLIGHT_DURATION_MS});
  });
});
