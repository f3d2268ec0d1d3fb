import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {View} from 'react-native';

import {seedFeedCache} from 'dev/seedState';
import * as polarPaths from 'domain/map/polarPaths';
import {LAST_FRAME_INDEX, LAST_FREE_FRAME_INDEX, LIVE_FRAME_INDEX} from 'domain/map/timeline';
import {PLAYBACK_INTERVAL_MS} from 'hooks/map/useOvalPlayer';
import {restartServices} from 'tests/createTestServices';
import {fireAccessibilityAction} from 'tests/fireAccessibilityAction';
import {scrubToFrame} from 'tests/map/scrubToFrame';
import {createAppServices, pressButton, renderApp} from 'tests/renderApp';
import {PALETTE} from 'theme/colors';

async function renderMap(settings = {}, scenarioChanges = {}) {
  await renderApp(await createAppServices(settings, scenarioChanges), 'map');
}

function getPlayerText(text) {
  return within(screen.getByTestId('oval-player')).getByText(text);
}

function getFrameTitle() {
  return within(screen.getByTestId('oval-player')).getByRole('heading');
}

function getLowestBandPath() {
  return screen.getAllByTestId('polar-map-band')[0].props.d;
}

describe('the live frame', () => {
  it.each([
    ['Visible', {}],
    ['Overhead', {clockOffsetMinutes: '15'}],
    ['None', {scenario: 'quiet'}],
  ])('shows the verdict %s when Now does', async (verdict, settings) => {
    await renderApp(await createAppServices(settings));
    expect(screen.getByRole('heading', {name: verdict})).toBeOnTheScreen();

    await fireEvent.press(screen.getByLabelText('Map'));

    expect(await within(screen.getByTestId('oval-player')).findByText(verdict)).toBeOnTheScreen();
  });

  it('downloads the grid in daylight', async () => {
    await renderMap({scenario: 'daylight'});

    expect(getPlayerText('NOAA oval, 6 min ago')).toBeOnTheScreen();
  });

  it('is labeled as modeled when the grid is unavailable', async () => {
    await renderMap({}, {failingUrlParts: ['ovation']});

    expect(getPlayerText('Modeled from live Kp 5.3')).toBeOnTheScreen();
  });

  it('shows the cached grid in grey when offline', async () => {
    const services = await createAppServices({scenario: 'offline'});
    await seedFeedCache(services, 48);

    await renderApp(restartServices(services), 'map');

    expect(getPlayerText('NOAA oval, 54 min ago')).toBeOnTheScreen();
    expect(getFrameTitle()).toHaveStyle({color: PALETTE['text.stale']});
  });

  it('keeps the map and the pin when offline without a cache', async () => {
    await renderMap({scenario: 'offlineWithoutCache'});

    expect(screen.getByText('You are offline')).toBeOnTheScreen();
    expect(screen.getByTestId('polar-map-pin')).toBeOnTheScreen();
  });
});

describe('scrubbing', () => {
  it('shows the time, source and bands of a replay frame', async () => {
    await renderMap();
    const livePath = getLowestBandPath();

    await scrubToFrame(0);

    expect(getFrameTitle()).toHaveTextContent('21:41');
    expect(getPlayerText(/Modeled from solar wind/)).toBeOnTheScreen();
    expect(getLowestBandPath()).not.toBe(livePath);
  });

  it('does not recompute the coastlines', async () => {
    const getBaseMapPaths = jest.spyOn(polarPaths, 'getBaseMapPaths');
    await renderMap();
    expect(getBaseMapPaths).toHaveBeenCalled();
    getBaseMapPaths.mockClear();

    await scrubToFrame(0);

    expect(getBaseMapPaths).not.toHaveBeenCalled();
  });

  it('says that it holds the last Kp past the end of the forecast', async () => {
    await renderMap({subscription: 'pro'});

    await scrubToFrame(LAST_FRAME_INDEX);

    expect(getPlayerText(/Past NOAA’s forecast · holding Kp/)).toBeOnTheScreen();
  });

  it('returns to the live frame with the button', async () => {
    await renderMap();
    await scrubToFrame(0);

    await pressButton('Back to now');

    expect(getFrameTitle()).toHaveTextContent('Live');
  });

  it('returns to the live frame with a tap near it', async () => {
    await renderMap();
    await scrubToFrame(0);

    await scrubToFrame(LIVE_FRAME_INDEX + 2, 'tap');

    expect(getFrameTitle()).toHaveTextContent('Live');
  });

  it('steps one frame for a screen reader', async () => {
    await renderMap();

    await fireAccessibilityAction(screen.getByRole('adjustable'), 'increment');

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({text: '22:46, Visible'});
  });
});

describe('playback', () => {
  async function startPlayback() {
    jest.useFakeTimers();
    await fireEvent.press(screen.getByRole('button', {name: 'Play'}));
  }

  async function advanceOneFrame() {
    await act(() => jest.advanceTimersByTime(PLAYBACK_INTERVAL_MS));
  }

  afterEach(() => jest.useRealTimers());

  it('advances by 5 minutes a frame', async () => {
    await renderMap();
    await startPlayback();

    await advanceOneFrame();

    expect(getFrameTitle()).toHaveTextContent('22:46');
  });

  it('repeats from -1 h after the last free frame', async () => {
    await renderMap();
    await scrubToFrame(LAST_FREE_FRAME_INDEX);
    await startPlayback();

    await advanceOneFrame();

    expect(getFrameTitle()).toHaveTextContent('21:41');
  });

  it('stops on Pause', async () => {
    await renderMap();
    await startPlayback();

    await fireEvent.press(screen.getByRole('button', {name: 'Pause'}));
    await advanceOneFrame();

    expect(getFrameTitle()).toHaveTextContent('Live');
  });
});

describe('map controls', () => {
  function NativeMapStub() {
    return <View testID="native-map" />;
  }

  it('starts on the native map', async () => {
    await renderApp({...(await createAppServices()), NativeMap: NativeMapStub}, 'map');

    expect(screen.getByTestId('native-map')).toBeOnTheScreen();
  });

  it('switches from the native map to the polar map', async () => {
    await renderApp({...(await createAppServices()), NativeMap: NativeMapStub}, 'map');

    await pressButton('Show the polar map');

    expect(screen.getByTestId('polar-map')).toBeOnTheScreen();
  });

  it('offers no toggle without a native map', async () => {
    await renderMap();

    expect(screen.queryByRole('button', {name: /Show the (standard|polar) map/})).toBeNull();
  });

  it('names the hemisphere that the button opens', async () => {
    await renderMap();

    await fireEvent.press(screen.getByText('Show south'));

    expect(screen.getByText('Show north')).toBeOnTheScreen();
  });

  it('returns from the other hemisphere on recentering', async () => {
    await renderMap();
    await pressButton('Show southern hemisphere');
    expect(screen.queryByTestId('polar-map-pin')).toBeNull();

    await pressButton('Recenter the map');

    expect(screen.getByTestId('polar-map-pin')).toBeOnTheScreen();
  });
});
