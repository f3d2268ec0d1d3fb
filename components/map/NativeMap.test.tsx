import {fireEvent, render, screen} from '@testing-library/react-native';
import {sort} from 'd3-array';
import tinycolor from 'tinycolor2';

import {NativeMap} from 'components/map/NativeMap';
import {SAMPLE_LOCATIONS} from 'dev/scenarios';
import {computeModelBands} from 'domain/map/bands';
import {getBandStyles} from 'theme/map';
import {memoizeByKey} from 'utils/memoizeByKey';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const {useImperativeHandle} = jest.requireActual('react');
  const {View} = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: function MapView({ref, ...props}) {
      useImperativeHandle(ref, () => ({animateToRegion: mockAnimateToRegion}));
      return <View {...props} />;
    },
    Polygon: props => <View testID="polygon" {...props} />,
    Circle: props => <View testID="circle" {...props} />,
    Marker: props => <View testID="marker" {...props} />,
  };
});

const TIME = Date.parse('2026-11-05T22:00Z');
const PROPS = {
  getOval: memoizeByKey(hemisphere => computeModelBands(6, TIME, hemisphere)),
  ovalKey: 'kp6',
  time: TIME,
  pin: SAMPLE_LOCATIONS.edinburgh,
  label: 'Map',
  insets: {top: 110, bottom: 180},
  isStale: false,
  recenterCount: 0,
};

function listBandPolygons() {
  return screen
    .getAllByTestId('polygon')
    .map(polygon => polygon.props)
    .filter(({zIndex}) => zIndex > 0);
}

function listLatitudeSigns() {
  return [...new Set(listBandPolygons().map(({coordinates}) => Math.sign(coordinates[0].latitude)))];
}

beforeEach(() => {
  mockAnimateToRegion.mockClear();
});

it('uses the dark appearance', async () => {
  await render(<NativeMap {...PROPS} />);

  expect(screen.getByTestId('native-map')).toHaveProp('userInterfaceStyle', 'dark');
});

it('keeps the legal labels clear of the floating controls', async () => {
  await render(<NativeMap {...PROPS} />);

  expect(screen.getByTestId('native-map').props.mapPadding).toMatchObject(PROPS.insets);
});

it('draws the pin inside a view range of 9°', async () => {
  await render(<NativeMap {...PROPS} />);

  const center = {latitude: 55.95, longitude: -3.19};
  expect(screen.getByTestId('marker').props.coordinate).toEqual(center);
  expect(screen.getByTestId('circle').props).toMatchObject({center, radius: expect.closeTo(1_001_000, -3)});
});

it('draws the day side beneath the bands', async () => {
  await render(<NativeMap {...PROPS} />);

  const zIndexes = screen.getAllByTestId('polygon').map(polygon => polygon.props.zIndex);
  expect(zIndexes[0]).toBe(0);
  expect(zIndexes).toEqual(sort(zIndexes));
});

it.each([false, true])('colors the bands from lowest to highest when isStale is %s', async isStale => {
  await render(<NativeMap {...PROPS} isStale={isStale} />);

  const colors = new Set(listBandPolygons().map(({fillColor}) => tinycolor(fillColor).toHexString().toUpperCase()));
  expect([...colors]).toEqual(getBandStyles(isStale).map(style => style.color));
});

it('draws only the southern oval for a pin in Hobart', async () => {
  await render(<NativeMap {...PROPS} pin={SAMPLE_LOCATIONS.hobart} />);

  expect(listLatitudeSigns()).toEqual([-1]);
});

it('draws both ovals once the equator is in view', async () => {
  await render(<NativeMap {...PROPS} />);

  await fireEvent(screen.getByTestId('native-map'), 'regionChangeComplete', {latitude: 20, latitudeDelta: 100});

  expect(listLatitudeSigns()).toEqual([1, -1]);
});

it('does not cut the bands again when only the time changes', async () => {
  await render(<NativeMap {...PROPS} />);
  const [{coordinates}] = listBandPolygons();

  await screen.rerender(<NativeMap {...PROPS} time={TIME + 60_000} />);

  expect(listBandPolygons()[0].coordinates).toBe(coordinates);
});

it.each([
  ['recenterCount', {recenterCount: 1}, -3.19],
  ['pin', {pin: SAMPLE_LOCATIONS.hobart}, 147.33],
])('moves to the pin when %s changes', async (_propName, changedProps, longitude) => {
  await render(<NativeMap {...PROPS} />);
  await fireEvent(screen.getByTestId('native-map'), 'mapReady');

  await screen.rerender(<NativeMap {...PROPS} {...changedProps} />);

  expect(mockAnimateToRegion.mock.calls).toEqual([[expect.objectContaining({longitude})]]);
});
