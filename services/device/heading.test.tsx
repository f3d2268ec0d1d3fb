import {getForegroundPermissionsAsync, watchHeadingAsync} from 'expo-location';
import {Accelerometer, Magnetometer} from 'expo-sensors';
import {Platform} from 'react-native';

import {deviceHeading, FIRST_READING_TIMEOUT_MS} from 'services/device/heading';

jest.mock('expo-location', () => ({getForegroundPermissionsAsync: jest.fn(), watchHeadingAsync: jest.fn()}));
jest.mock('expo-sensors', () => ({
  Accelerometer: {addListener: jest.fn(), setUpdateInterval: jest.fn()},
  Magnetometer: {addListener: jest.fn(), setUpdateInterval: jest.fn(), isAvailableAsync: jest.fn()},
}));

const listener = jest.fn();
const runningSensors = new Set();

function startSensor(name) {
  runningSensors.add(name);
  return {remove: () => runningSensors.delete(name)};
}

async function subscribeToHeading() {
  const unsubscribe = deviceHeading.subscribeToHeading(listener);
  await jest.advanceTimersByTimeAsync(0);
  return unsubscribe;
}

function emitEvent(subscribeMock, event) {
  subscribeMock.mock.lastCall[0](event);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  runningSensors.clear();
  getForegroundPermissionsAsync.mockResolvedValue({granted: true});
  watchHeadingAsync.mockImplementation(async () => startSensor('system'));
  Magnetometer.isAvailableAsync.mockResolvedValue(true);
  Magnetometer.addListener.mockImplementation(() => startSensor('magnetometer'));
  Accelerometer.addListener.mockImplementation(() => startSensor('accelerometer'));
});

afterEach(() => jest.useRealTimers());

describe('with location permission', () => {
  it.each([
    ['a true heading', {trueHeading: 40, accuracy: 3}, {degrees: 40, reference: 'true', isAccurate: true}],
    ['a negative true heading', {trueHeading: -8, accuracy: 2}, {degrees: 352, reference: 'true', isAccurate: true}],
    ['an unknown true heading', {trueHeading: -1, accuracy: 3}, {degrees: 25, reference: 'magnetic', isAccurate: true}],
    ['low accuracy', {trueHeading: 40, accuracy: 1}, {degrees: 40, reference: 'true', isAccurate: false}],
  ])('converts an event with %s', async (_description, event, expectedReading) => {
    await subscribeToHeading();

    emitEvent(watchHeadingAsync, {magHeading: 25, ...event});

    expect(listener).toHaveBeenCalledWith(expectedReading);
  });

  it('keeps the system heading after its first event', async () => {
    await subscribeToHeading();

    emitEvent(watchHeadingAsync, {trueHeading: 40, magHeading: 25, accuracy: 3});
    await jest.advanceTimersByTimeAsync(FIRST_READING_TIMEOUT_MS);

    expect([...runningSensors]).toEqual(['system']);
  });

  it('switches to the magnetometer when the system heading emits nothing', async () => {
    await subscribeToHeading();

    await jest.advanceTimersByTimeAsync(FIRST_READING_TIMEOUT_MS);

    expect([...runningSensors]).toEqual(['accelerometer', 'magnetometer']);
  });

  it('switches to the magnetometer when watchHeadingAsync rejects', async () => {
    watchHeadingAsync.mockRejectedValue(new Error('location services are disabled'));
    await subscribeToHeading();

    await jest.advanceTimersByTimeAsync(FIRST_READING_TIMEOUT_MS);

    expect(runningSensors).toContain('magnetometer');
  });
});

describe('without location permission', () => {
  beforeEach(() => {
    getForegroundPermissionsAsync.mockResolvedValue({granted: false});
  });

  it('reports the magnetic heading of a phone that lies face up', async () => {
    await subscribeToHeading();

    emitEvent(Accelerometer.addListener, {x: 0, y: 0, z: Platform.OS === 'ios' ? -1 : 1});
    emitEvent(Magnetometer.addListener, {x: -12, y: 0, z: -50});

    expect(listener).toHaveBeenCalledWith({degrees: 90, reference: 'magnetic', isAccurate: true});
  });

  it('reports low accuracy for a field stronger than Earth’s', async () => {
    await subscribeToHeading();

    emitEvent(Magnetometer.addListener, {x: 200, y: 0, z: -50});

    expect(listener).toHaveBeenCalledWith(expect.objectContaining({isAccurate: false}));
  });
});

it('reports null when the device has no magnetometer', async () => {
  Magnetometer.isAvailableAsync.mockResolvedValue(false);

  await subscribeToHeading();

  expect(listener.mock.calls).toEqual([[null]]);
});

it('reports null when every source times out', async () => {
  await subscribeToHeading();

  await jest.advanceTimersByTimeAsync(2 * FIRST_READING_TIMEOUT_MS);

  expect(listener.mock.calls).toEqual([[null]]);
});

it.each([0, FIRST_READING_TIMEOUT_MS])('stops every sensor on unsubscribing after %d ms', async delayMs => {
  const unsubscribe = await subscribeToHeading();
  await jest.advanceTimersByTimeAsync(delayMs);

  unsubscribe();
  await jest.advanceTimersByTimeAsync(0);

  expect([runningSensors.size, jest.getTimerCount()]).toEqual([0, 0]);
});

it('starts no sensor when it is unsubscribed during the sensor lookup', async () => {
  const unsubscribe = deviceHeading.subscribeToHeading(listener);

  unsubscribe();
  await jest.advanceTimersByTimeAsync(0);

  expect(runningSensors.size).toBe(0);
});
