import {act, render, screen} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {createGestureController} from 'react-native-gesture-handler/jest-utils';

import {PolarMap} from 'components/map/PolarMap';
import {SAMPLE_LOCATIONS} from 'dev/scenarios';

const {edinburgh, hobart} = SAMPLE_LOCATIONS;
/** At this size, the pin framing has 10 points per degree. */
const SIZE = 440;
const CENTER = SIZE / 2;

const handlePressCoordinates = jest.fn();

function renderMap(props = {}) {
  return render(
    <PolarMap
      width={SIZE}
      height={SIZE}
      oval={{hemisphere: 'north', bands: []}}
      time={0}
      pin={edinburgh}
      label="Map"
      framing="pin"
      onPressCoordinates={handlePressCoordinates}
      {...props}
    />,
    {wrapper: GestureHandlerRootView},
  );
}

async function performGesture(name, startEvent, updateEvent?) {
  const gesture = createGestureController(`polar-map-${name}`);
  await act(async () => {
    gesture.begin(startEvent);
    gesture.activate(startEvent);
    if (updateEvent) {
      gesture.update(updateEvent);
    }
    gesture.end(updateEvent ?? startEvent);
  });
}

/** Taps the map and returns the coordinates that it reports. */
async function tapMap(x, y) {
  handlePressCoordinates.mockClear();
  await performGesture('tap', {x, y});
  return handlePressCoordinates.mock.lastCall[0];
}

it.each([
  ['north', edinburgh],
  ['south', hobart],
])('reports a tap above the pin as further north on the %s map', async (hemisphere, pin) => {
  await renderMap({pin, oval: {hemisphere, bands: []}});

  expect(await tapMap(CENTER, CENTER - 50)).toEqual({lat: expect.closeTo(pin.lat + 5), lon: expect.closeTo(pin.lon)});
});

it('follows a pan', async () => {
  await renderMap();

  await performGesture('pan', {translationX: 0, translationY: 0}, {translationX: 0, translationY: 100});

  expect((await tapMap(CENTER, CENTER)).lat).toBeCloseTo(edinburgh.lat + 10);
});

it('zooms about the focus of a pinch', async () => {
  await renderMap();

  await performGesture('pinch', {scale: 1}, {scale: 2, focalX: CENTER, focalY: CENTER});

  expect((await tapMap(CENTER, CENTER - 100)).lat).toBeCloseTo(edinburgh.lat + 5);
});

it('ignores a pan when isMovable is false', async () => {
  await renderMap({isMovable: false});

  await performGesture('pan', {translationX: 0, translationY: 0}, {translationX: 0, translationY: 100});

  expect((await tapMap(CENTER, CENTER)).lat).toBeCloseTo(edinburgh.lat);
});

it.each([
  {pin: edinburgh, expectedCount: 1},
  {pin: hobart, expectedCount: 0},
])('draws $expectedCount pins for $pin.name on the north map', async ({pin, expectedCount}) => {
  await renderMap({pin});

  expect(screen.queryAllByTestId('polar-map-pin')).toHaveLength(expectedCount);
});
