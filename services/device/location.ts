import {
  Accuracy,
  getBackgroundPermissionsAsync,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  type LocationObject,
  requestBackgroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type {Coordinates} from 'domain/sphere';
import {createExpoPermission} from 'services/device/permission';
import type {LocationService} from 'services/location';
import {SECOND_MS} from 'utils/duration';
import {logWarning} from 'utils/logger';
import {waitWithTimeout} from 'utils/waitWithTimeout';

const POSITION_TIMEOUT_MS = 15 * SECOND_MS;

async function readCoordinates(request: Promise<LocationObject | null>): Promise<Coordinates | null> {
  try {
    const position = await waitWithTimeout(request, POSITION_TIMEOUT_MS);
    return position && {lat: position.coords.latitude, lon: position.coords.longitude};
  } catch (error) {
    logWarning('position request failed', error);
    return null;
  }
}

function getLastKnownPosition(): Promise<Coordinates | null> {
  return readCoordinates(getLastKnownPositionAsync());
}

async function getCurrentPosition(): Promise<Coordinates | null> {
  // Android's settings dialog would reopen on every return to the foreground, which closing it causes.
  const request = getCurrentPositionAsync({accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false});
  return (await readCoordinates(request)) ?? getLastKnownPosition();
}

export const deviceLocation: LocationService = {
  foregroundPermission: createExpoPermission(getForegroundPermissionsAsync, requestForegroundPermissionsAsync),
  backgroundPermission: createExpoPermission(getBackgroundPermissionsAsync, requestBackgroundPermissionsAsync),
  getCurrentPosition,
  getLastKnownPosition,
};
