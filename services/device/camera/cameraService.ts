import {getDefaultCameraDevice, VisionCamera} from 'react-native-vision-camera';

import type {CameraService, CameraSession} from 'services/camera';
import {CameraPipeline} from 'services/device/camera/pipeline';
import {DeviceCameraSession} from 'services/device/camera/session';
import {createExpoPermission} from 'services/device/permission';
import {logWarning} from 'utils/logger';

const cameraPermission = createExpoPermission(
  () => {
    const status = VisionCamera.cameraPermissionStatus;
    return Promise.resolve({granted: status === 'authorized', canAskAgain: status === 'not-determined'});
  },
  async () => ({granted: await VisionCamera.requestCameraPermission(), canAskAgain: false}),
);

export function createDeviceCamera(): CameraService {
  let sharedPipeline: CameraPipeline | undefined;

  async function getPipeline(): Promise<CameraPipeline> {
    if (sharedPipeline === undefined) {
      const nativeSession = await VisionCamera.createCameraSession(false);
      // A concurrent call may have assigned it during the await.
      sharedPipeline ??= new CameraPipeline(nativeSession);
    }
    return sharedPipeline;
  }

  async function openSession(signal: AbortSignal, onFailure: (error: Error) => void): Promise<CameraSession | null> {
    const device = await getDefaultCameraDevice('back');
    if (device === undefined) {
      return null;
    }
    const pipeline = await getPipeline();
    signal.throwIfAborted();

    const unsubscribeFromFailures = pipeline.subscribeToFailures(onFailure);
    const orientationManager = VisionCamera.createOrientationManager('device');
    // `currentOrientation` changes only while updates run.
    orientationManager.startOrientationUpdates(() => undefined);
    signal.addEventListener('abort', () => {
      unsubscribeFromFailures();
      orientationManager.stopOrientationUpdates();
      pipeline.stopCamera().catch(error => logWarning('camera stop failed', error));
    });

    return new DeviceCameraSession(
      await pipeline.startCamera(device, 'jpeg', signal),
      format => pipeline.startCamera(device, format, signal),
      orientationManager,
      signal,
    );
  }

  return {permission: cameraPermission, openSession};
}
