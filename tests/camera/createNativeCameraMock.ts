import {ListenerSet} from 'dev/fakes/ListenerSet';

const MANUAL_DEVICE = {
  supportsExposureLocking: true,
  supportsFocusLocking: true,
  supportsFocusMetering: true,
  supportsWhiteBalanceLocking: true,
  supportsExposureBias: true,
  maxExposureBias: 12,
  maxWhiteBalanceGain: 4,
  supportedPixelFormats: ['raw-bayer-unpacked-16-bit'],
};

/** Returns the native objects of react-native-vision-camera. `calls` lists each call as `[name, ...arguments]`. */
export function createNativeCameraMock(deviceChanges = {}) {
  const calls = [];
  const events = {started: new ListenerSet(), error: new ListenerSet(), interruption: new ListenerSet()};
  const device = {...MANUAL_DEVICE, ...deviceChanges};

  function createMethod(name, result?) {
    return jest.fn(async (...callArguments) => {
      calls.push([name, ...callArguments]);
      return result;
    });
  }

  const controller = {
    device,
    minExposureDuration: 0.001,
    maxExposureDuration: 30,
    minISO: 50,
    maxISO: 6400,
    lensPosition: 0.73,
    focusTo: createMethod('focusTo'),
    setFocusLocked: createMethod('setFocusLocked'),
    setWhiteBalanceLocked: createMethod('setWhiteBalanceLocked'),
    setExposureLocked: createMethod('setExposureLocked'),
    setExposureBias: createMethod('setExposureBias'),
    convertWhiteBalanceTemperatureAndTintValues: jest.fn(() => ({redGain: 1.5, greenGain: 0.9, blueGain: 4.6})),
  };
  const session = {
    isRunning: true,
    configure: createMethod('configure', [controller]),
    start: createMethod('start'),
    stop: createMethod('stop'),
    addOnStartedListener: listener => ({remove: events.started.addListener(listener)}),
    addOnErrorListener: listener => ({remove: events.error.addListener(listener)}),
    addOnInterruptionStartedListener: listener => ({remove: events.interruption.addListener(listener)}),
  };
  const outputs = {
    jpeg: {capturePhotoToFile: createMethod('jpeg.capturePhotoToFile', {filePath: '/cache/photo.jpg'})},
    dng: {capturePhotoToFile: createMethod('dng.capturePhotoToFile', {filePath: '/cache/photo.dng'})},
  };
  const orientationManager = {startOrientationUpdates: jest.fn(), stopOrientationUpdates: jest.fn()};
  const factory = {
    createCameraSession: async () => session,
    createPreviewOutput: () => 'previewOutput',
    createPhotoOutput: jest.fn(({containerFormat}) => outputs[containerFormat]),
    createOrientationManager: () => orientationManager,
    createNormalizedMeteringPoint: (x, y) => ({x, y}),
  };
  return {calls, events, device, controller, session, outputs, orientationManager, factory};
}
