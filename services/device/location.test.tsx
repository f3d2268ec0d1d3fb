import {getCurrentPositionAsync, getLastKnownPositionAsync} from 'expo-location';

import {deviceLocation} from 'services/device/location';

jest.mock('expo-location');

it('returns the current position', async () => {
  getCurrentPositionAsync.mockResolvedValue({coords: {latitude: 69.65, longitude: 18.96}});

  expect(await deviceLocation.getCurrentPosition()).toEqual({lat: 69.65, lon: 18.96});
});

it.each([
  [{coords: {latitude: 60, longitude: 25}}, {lat: 60, lon: 25}],
  [null, null],
])('without a fix, falls back to the last known position %j', async (lastKnownPosition, expected) => {
  getCurrentPositionAsync.mockRejectedValue(new Error('location services are disabled'));
  getLastKnownPositionAsync.mockResolvedValue(lastKnownPosition);

  expect(await deviceLocation.getCurrentPosition()).toEqual(expected);
});
