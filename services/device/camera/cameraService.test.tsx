import {Platform} from 'react-native';
import {getDefaultCameraDevice, VisionCamera} from 'react-native-vision-camera';

import {createDeviceCamera} from 'services/device/camera/cameraService';
import {createNativeCameraMock} from 'tests/camera/createNativeCameraMock';

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {},
  CommonResolutions: {},
  getDefaultCameraDevice: jest.fn(),
}));
jest.mock('react-native-nitro-image', () => ({}));
jest.mock('expo-image-manipulator', () => ({}));

const SETTINGS = {exposure: {durationS: 10, iso: 3200}, lensPosition: 0.8, whiteBalanceK: 3800};
const SETTER_NAMES = ['setFocusLocked', 'setWhiteBalanceLocked', 'setExposureLocked'];

function createCamera(deviceChanges) {
  const native = createNativeCameraMock(deviceChanges);
  Object.assign(VisionCamera, native.factory);
  getDefaultCameraDevice.mockResolvedValue(native.device);
  return {native, camera: createDeviceCamera(), abortController: new AbortController(), onFailure: jest.fn()};
}

async function openCamera(deviceChanges) {
  const fixture = createCamera(deviceChanges);
  const session = await fixture.camera.openSession(fixture.abortController.signal, fixture.onFailure);
  fixture.native.calls.length = 0;
  return {...fixture, session};
}

function listCallNames({calls}) {
  return calls.map(([name]) => name);
}

afterEach(() => jest.useRealTimers());

it.each([
  ['authorized', 'granted'],
  ['not-determined', 'undetermined'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('maps permission status %s to %s', async (nativeStatus, expectedStatus) => {
  VisionCamera.cameraPermissionStatus = nativeStatus;

  expect(await createDeviceCamera().permission.getStatus()).toBe(expectedStatus);
});

describe('openSession', () => {
  it('resolves to null without a back camera', async () => {
    const {camera, abortController, onFailure} = createCamera();
    getDefaultCameraDevice.mockResolvedValue(undefined);

    expect(await camera.openSession(abortController.signal, onFailure)).toBeNull();
  });

  it('connects a photo and a preview output without an FPS constraint', async () => {
    const {native} = await openCamera();

    expect(native.session.configure).toHaveBeenCalledWith([
      {
        input: native.device,
        outputs: [
          {output: native.outputs.jpeg, mirrorMode: 'auto'},
          {output: 'previewOutput', mirrorMode: 'auto'},
        ],
        constraints: [{resolutionBias: native.outputs.jpeg}, {resolutionBias: 'previewOutput'}],
      },
    ]);
  });

  it('selects the quality prioritization that keeps a manual exposure', async () => {
    const {native} = await openCamera();
    const qualityPrioritization = Platform.select({ios: 'speed', android: 'balanced'});

    expect(native.factory.createPhotoOutput).toHaveBeenCalledWith(expect.objectContaining({qualityPrioritization}));
  });

  it('waits for the started event when start resolves early', async () => {
    jest.useFakeTimers();
    const {native, camera, abortController, onFailure} = createCamera();
    const onOpen = jest.fn();
    native.session.isRunning = false;

    const opening = camera.openSession(abortController.signal, onFailure).then(onOpen);
    await jest.advanceTimersByTimeAsync(1000);
    expect(onOpen).not.toHaveBeenCalled();

    native.events.started.emitValue();
    await opening;
    expect(onOpen).toHaveBeenCalled();
  });

  it('reads the limits from the configured controller', async () => {
    const {session} = await openCamera();

    expect(session.capabilities.exposure).toEqual({durationS: {min: 0.001, max: 30}, iso: {min: 50, max: 6400}});
  });

  it('reports no manual control when the device supports no locking', async () => {
    const {session} = await openCamera({
      supportsExposureLocking: false,
      supportsFocusLocking: false,
      supportsWhiteBalanceLocking: false,
    });

    expect(session.capabilities).toMatchObject({exposure: null, focus: null, whiteBalance: null});
  });

  it('stops an aborted session before it configures the next one', async () => {
    const {native, camera, abortController, onFailure} = await openCamera();

    abortController.abort();
    await camera.openSession(new AbortController().signal, onFailure);

    expect(listCallNames(native)).toEqual(['stop', 'configure', 'start']);
  });

  it('never starts a session that is aborted while it opens', async () => {
    const {native, camera, abortController, onFailure} = createCamera();

    const opening = camera.openSession(abortController.signal, onFailure);
    abortController.abort();

    await expect(opening).rejects.toMatchObject({name: 'AbortError'});
    expect(native.calls).toEqual([]);
  });

  it('reports an interruption by another app', async () => {
    const {native, onFailure} = await openCamera();

    native.events.interruption.emitValue('video-device-in-use-by-another-client');

    expect(onFailure).toHaveBeenCalledTimes(1);
  });
});

describe('session', () => {
  it('locks focus, clamped white balance and exposure before the capture', async () => {
    const {native, session} = await openCamera();

    const [, uri] = await Promise.all([session.applySettings(SETTINGS), session.capturePhoto()]);

    expect(native.controller.convertWhiteBalanceTemperatureAndTintValues).toHaveBeenCalledWith({
      temperature: 3800,
      tint: 0,
    });
    expect(native.calls).toEqual([
      ['setFocusLocked', 0.8],
      ['setWhiteBalanceLocked', {redGain: 1.5, greenGain: 1, blueGain: 4}],
      ['setExposureLocked', 10, 3200],
      ['jpeg.capturePhotoToFile', {flashMode: 'off', enableShutterSound: false}, {}],
    ]);
    expect(uri).toBe('file:///cache/photo.jpg');
  });

  it('skips superseded and unchanged settings', async () => {
    const {native, session} = await openCamera();
    await session.applySettings(SETTINGS);
    native.calls.length = 0;

    await Promise.all([0.7, 0.6, 0.5].map(lensPosition => session.applySettings({...SETTINGS, lensPosition})));

    expect(native.calls).toEqual([['setFocusLocked', 0.5]]);
  });

  it('sets only the maximum exposure bias without manual control', async () => {
    const {native, session} = await openCamera();

    await session.applySettings({exposure: null, lensPosition: null, whiteBalanceK: null});

    expect(native.calls).toEqual([['setExposureBias', 12]]);
  });

  it('keeps the orientation from the time of applySettings', async () => {
    const {native, session} = await openCamera();
    native.orientationManager.currentOrientation = 'left';
    await session.applySettings(SETTINGS);

    native.orientationManager.currentOrientation = 'up';
    await session.capturePhoto();

    expect(native.outputs.jpeg.outputOrientation).toBe('left');
  });

  it('reconfigures for a DNG and applies every setting to the new controller', async () => {
    const {native, session} = await openCamera();
    await session.applySettings(SETTINGS);
    native.calls.length = 0;

    expect(await session.captureRaw(SETTINGS)).toBe('file:///cache/photo.dng');
    expect(listCallNames(native)).toEqual(['configure', 'start', ...SETTER_NAMES, 'dng.capturePhotoToFile']);
  });

  it('restores the JPEG output after a DNG', async () => {
    const {session} = await openCamera();
    await session.captureRaw(SETTINGS);

    await session.applySettings(SETTINGS);

    expect(await session.capturePhoto()).toBe('file:///cache/photo.jpg');
  });

  it('resolves to null when the output has no RAW format', async () => {
    const {native, session} = await openCamera();
    native.outputs.dng.capturePhotoToFile.mockRejectedValue(
      new Error('This PhotoOutput does not support raw capture ("dng" format)!'),
    );

    expect(await session.captureRaw(SETTINGS)).toBeNull();
  });

  it('measures focus at the center, then restores the lens position', async () => {
    const {native, session} = await openCamera();
    await session.applySettings(SETTINGS);
    native.calls.length = 0;

    expect(await session.measureFocus()).toBe(0.73);
    expect(native.calls).toEqual([
      ['focusTo', {x: 0.5, y: 0.5}, {modes: ['AF'], adaptiveness: 'locked', autoResetAfter: null}],
      ['setFocusLocked', 0.8],
    ]);
  });

  it('rejects when a native setter throws synchronously', async () => {
    const {native, session} = await openCamera();
    native.controller.setExposureLocked.mockImplementation(() => {
      throw new Error('not supported');
    });

    await expect(session.applySettings(SETTINGS)).rejects.toThrow('not supported');
  });

  it('rejects a capture after a timeout of several exposures', async () => {
    const {native, session} = await openCamera();
    await session.applySettings(SETTINGS);
    native.outputs.jpeg.capturePhotoToFile.mockReturnValue(new Promise(() => undefined));
    jest.useFakeTimers();

    const assertion = expect(session.capturePhoto()).rejects.toThrow('timeout of 75000 ms');
    await jest.advanceTimersByTimeAsync(75_000);

    await assertion;
  });
});
