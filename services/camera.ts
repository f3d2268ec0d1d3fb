export interface CameraAdapters {
  camera?: never;
}
