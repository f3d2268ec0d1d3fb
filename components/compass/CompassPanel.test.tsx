import {act, fireEvent, screen} from '@testing-library/react-native';
import {getAnimatedStyle} from 'react-native-reanimated';

import * as direction from 'content/direction';
import {SAMPLE_LOCATIONS} from 'dev/scenarios';
import {MIAMI} from 'tests/coordinates';
import {changeAppState, createAppServices, flushPendingWork, renderApp, selectOption} from 'tests/renderApp';
import * as mapTheme from 'theme/map';
import {SECOND_MS} from 'utils/duration';

async function renderCompass(settings = {}, scenarioChanges = {}) {
  const services = await createAppServices(settings, scenarioChanges);
  await renderApp(services, 'map?view=compass');
  return services;
}

async function emitHeading(services, degrees, reference = 'true') {
  await act(() => services.heading.listeners.emitValue({degrees, reference, isAccurate: true}));
}

afterEach(() => jest.useRealTimers());

it('guides the turn towards the aurora', async () => {
  const services = await renderCompass();

  await emitHeading(services, 60);

  expect(screen.getByRole('heading', {name: 'Turn left 60°'})).toBeOnTheScreen();
});

it('gives the elevation of the aurora', async () => {
  await renderCompass();

  expect(screen.getByText('About two fists above the horizon')).toBeOnTheScreen();
});

it('colors 16 sectors by their intensity', async () => {
  await renderCompass();

  const fills = screen.getAllByTestId('compass-sector').map(sector => sector.props.fill);
  expect(fills).toHaveLength(16);
  expect(fills[0]).not.toEqual(fills[8]);
});

it('adds the declination of the selected location to a magnetic heading', async () => {
  const services = await renderCompass({scenario: 'southernHemisphere'});

  await emitHeading(services, 90, 'magnetic');

  expect(screen.getByText('Turn right 75°')).toBeOnTheScreen();
});

it('turns the dial across north by the shorter way', async () => {
  const services = await renderCompass();
  jest.useFakeTimers();

  await emitHeading(services, 10);
  await emitHeading(services, 350);
  await act(() => jest.advanceTimersByTime(SECOND_MS));

  expect(getAnimatedStyle(screen.getByTestId('compass-face')).transform).toEqual([{rotate: '10deg'}]);
});

it('plays one haptic tick per alignment', async () => {
  const services = await renderCompass();

  for (const degrees of [358, 12, 2, 90, 0]) {
    await emitHeading(services, degrees);
  }

  expect(services.haptics.tickCount).toBe(2);
});

it('does not re-render the screen on a heading update', async () => {
  // The dial and the direction cards call formatCompassPoint on every render.
  const formatCompassPoint = jest.spyOn(direction, 'formatCompassPoint');
  const services = await renderCompass();
  expect(formatCompassPoint).toHaveBeenCalled();
  formatCompassPoint.mockClear();

  await emitHeading(services, 90);

  expect(screen.getByText('Turn left 90°')).toBeOnTheScreen();
  expect(formatCompassPoint).not.toHaveBeenCalled();
});

it('says where aurora would first appear when none is in range', async () => {
  await renderCompass({scenario: 'quiet'});

  expect(screen.getByRole('heading', {name: 'No aurora in range'})).toBeOnTheScreen();
  expect(screen.getByText('It would first appear to the north')).toBeOnTheScreen();
});

it('gives no direction, height or haptic tick where no Kp makes the aurora visible', async () => {
  const services = await renderCompass({}, {location: {...SAMPLE_LOCATIONS.duluth, ...MIAMI}});

  await emitHeading(services, 0);

  expect(screen.getByRole('heading', {name: 'Too far for aurora'})).toBeOnTheScreen();
  expect(screen.queryByText(/^(Turn|Straight ahead|Look here|Brightest at)/)).toBeNull();
  expect(services.haptics.tickCount).toBe(0);
});

it('draws the ring in gray in daylight', async () => {
  const createIntensityScale = jest.spyOn(mapTheme, 'createIntensityScale');

  await renderCompass({scenario: 'polarSummer'});

  expect(createIntensityScale).toHaveBeenLastCalledWith(true);
});

it('prompts for calibration when accuracy is low', async () => {
  await renderCompass({headingSensor: 'lowAccuracy'});

  expect(screen.getByText(/figure eight/)).toBeOnTheScreen();
});

it('shows cardinal labels and no turn without a sensor', async () => {
  await renderCompass({headingSensor: 'none'});

  expect(screen.getAllByText(/^[NESW]$/)).toHaveLength(4);
  expect(screen.queryByText(/^Turn/)).toBeNull();
});

it.each([
  ['another tab opens', () => fireEvent.press(screen.getByLabelText('Now'))],
  ['the map view opens', () => selectOption('Map')],
  ['the app enters the background', () => changeAppState('background')],
])('stops the sensor when %s', async (_description, leaveCompass) => {
  const services = await renderCompass();
  expect(services.heading.listeners.size).toBe(1);

  await leaveCompass();
  await flushPendingWork();

  expect(services.heading.listeners.size).toBe(0);
});
