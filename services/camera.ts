import type {ComponentType} from 'react';

import type {CameraFrame} from 'domain/exposure/frameStack';
import type {CameraCapabilities, SensorSettings} from 'domain/exposure/plan';
import type {Permission} from 'services/permission';

/** The running back camera. Its operations run in call order. */
export interface CameraSession {
  readonly capabilities: CameraCapabilities;
  /** Applies to the preview and to later calls of `capturePhoto` and `captureFrame`. */
  applySettings(settings: SensorSettings): Promise<void>;
  /** Returns the URI of a temporary JPEG file at full resolution. */
  capturePhoto(): Promise<string>;
  /** Returns upright pixels at the resolution of a stack. */
  captureFrame(): Promise<CameraFrame>;
  /** Returns the URI of a temporary DNG file, or null when the camera reports that it has no RAW format. */
  captureRaw(settings: SensorSettings): Promise<string | null>;
  /** Autofocuses on the center and returns that lens position. The lens then returns to its previous position. */
  measureFocus(): Promise<number>;
}

export interface CameraService {
  permission: Permission;
  /**
   * Runs the back camera until `signal` aborts. Resolves to null when there is none.
   * `onFailure` reports that the system interrupted the session, after which it must be opened again.
   */
  openSession(signal: AbortSignal, onFailure: (error: Error) => void): Promise<CameraSession | null>;
}

/** Each method returns the URI of a temporary JPEG file. */
export interface ImageProcessor {
  encodeFrame(frame: CameraFrame): Promise<string>;
  createThumbnail(photoUri: string): Promise<string>;
}

export interface Gallery {
  /** The permission to add photos. */
  permission: Permission;
  /** Returns the URI of the gallery's copy. */
  addPhoto(fileUri: string): Promise<string>;
  /** Rejects when the user declines the system's prompt. */
  deletePhotos(galleryUris: string[]): Promise<void>;
}

/** The app's own directory of photos. */
export interface ShotFiles {
  getFreeByteCount(): number;
  listFileNames(): string[];
  getUri(fileName: string): string;
  /** Moves a temporary file into the directory. */
  importFile(temporaryUri: string, fileName: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(fileName: string): void;
}

export interface CameraAdapters {
  camera: CameraService;
  /** Fills its parent with the picture of the open session. */
  CameraPreview: ComponentType;
  imageProcessor: ImageProcessor;
  gallery: Gallery;
  shotFiles: ShotFiles;
}
