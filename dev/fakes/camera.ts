import type {DevState} from 'dev/devState';
import type {CameraAdapters} from 'services/camera';

export type FakeCameraAdapters = CameraAdapters;

export function createFakeCameraAdapters(_devState: DevState): FakeCameraAdapters {
  return {};
}
