import type {CameraAdapters} from 'services/camera';
import {createDeviceCamera} from 'services/device/camera/cameraService';
import {deviceGallery} from 'services/device/camera/gallery';
import {deviceImageProcessor} from 'services/device/camera/imageProcessor';
import {DeviceCameraPreview} from 'services/device/camera/preview';
import {deviceShotFiles} from 'services/device/camera/shotFiles';

export function createDeviceCameraAdapters(): CameraAdapters {
  return {
    camera: createDeviceCamera(),
    CameraPreview: DeviceCameraPreview,
    imageProcessor: deviceImageProcessor,
    gallery: deviceGallery,
    shotFiles: deviceShotFiles,
  };
}
