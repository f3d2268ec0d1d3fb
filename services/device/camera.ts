import type {CameraAdapters} from 'services/camera';

export function createDeviceCameraAdapters(): CameraAdapters {
  return {};
}
