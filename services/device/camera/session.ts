import {type CapturePhotoSettings, type OrientationManager, VisionCamera} from 'react-native-vision-camera';

import type {CameraFrame} from 'domain/exposure/frameStack';
import type {CameraCapabilities, SensorSettings} from 'domain/exposure/plan';
import type {CameraSession} from 'services/camera';
import {readCapabilities, writeSettings} from 'services/device/camera/controller';
import {decodePhoto} from 'services/device/camera/imageProcessor';
import type {Connection, PhotoFormat} from 'services/device/camera/pipeline';
import {SECOND_MS} from 'utils/duration';
import {createSerialQueue} from 'utils/serialQueue';
import {waitWithTimeout} from 'utils/waitWithTimeout';

const CAPTURE_SETTINGS: CapturePhotoSettings = {flashMode: 'off', enableShutterSound: false};
/** A call waits for the frames in flight, each of which lasts one exposure. */
const OPERATION_TIMEOUT = {baseS: 15, exposureCount: 6};
/** Part of the error message with which iOS reports a missing RAW format. */
const RAW_UNSUPPORTED_TEXT = 'does not support raw capture';

export class DeviceCameraSession implements CameraSession {
  readonly capabilities: CameraCapabilities;

  private readonly enqueueOperation = createSerialQueue();
  private requestedSettings: SensorSettings | null = null;
  /** Null when the state of the controller is unknown. */
  private appliedSettings: SensorSettings | null = null;

  constructor(
    private connection: Connection,
    private readonly connectOutput: (format: PhotoFormat) => Promise<Connection>,
    private readonly orientationManager: OrientationManager,
    private readonly signal: AbortSignal,
  ) {
    this.capabilities = readCapabilities(connection.controller);
  }

  applySettings(settings: SensorSettings): Promise<void> {
    this.requestedSettings = settings;
    return this.runOperation(async () => {
      // Dragging the ruler requests settings faster than the camera applies them, so superseded ones are skipped.
      if (settings === this.requestedSettings) {
        await this.configureCamera('jpeg', settings);
      }
    });
  }

  capturePhoto(): Promise<string> {
    return this.runOperation(() => this.captureFile());
  }

  captureFrame(): Promise<CameraFrame> {
    return this.runOperation(async () =>
      decodePhoto(await this.connection.photoOutput.capturePhoto(CAPTURE_SETTINGS, {})),
    );
  }

  /** An output has one format, so this reconfigures the session. The next `applySettings` restores JPEG. */
  async captureRaw(settings: SensorSettings): Promise<string | null> {
    try {
      await this.runOperation(() => this.configureCamera('dng', settings));
      return await this.runOperation(() => this.captureFile());
    } catch (error) {
      if (String(error).includes(RAW_UNSUPPORTED_TEXT)) {
        return null;
      }
      throw error;
    }
  }

  measureFocus(): Promise<number> {
    return this.runOperation(async () => {
      const {controller} = this.connection;
      const settings = this.appliedSettings;
      try {
        const center = VisionCamera.createNormalizedMeteringPoint(0.5, 0.5);
        await controller.focusTo(center, {modes: ['AF'], adaptiveness: 'locked', autoResetAfter: null});
        return controller.lensPosition;
      } finally {
        if (settings !== null) {
          await writeSettings(controller, settings, {...settings, lensPosition: null});
        }
      }
    });
  }

  private async configureCamera(format: PhotoFormat, settings: SensorSettings): Promise<void> {
    const isConnected = this.connection.format === format;
    const previousSettings = isConnected ? this.appliedSettings : null;
    this.appliedSettings = null;
    if (!isConnected) {
      this.connection = await this.connectOutput(format);
    }
    await writeSettings(this.connection.controller, settings, previousSettings);
    this.appliedSettings = settings;
    // Set here and not for each capture, because the frames of a stack must have one orientation.
    this.connection.photoOutput.outputOrientation = this.orientationManager.currentOrientation ?? 'up';
  }

  private async captureFile(): Promise<string> {
    const {filePath} = await this.connection.photoOutput.capturePhotoToFile(CAPTURE_SETTINGS, {});
    return `file://${filePath}`;
  }

  private runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.enqueueOperation(async () => {
      this.signal.throwIfAborted();
      const durationsS = [this.requestedSettings, this.appliedSettings].map(
        settings => settings?.exposure?.durationS ?? 0,
      );
      const timeoutMs = Math.round(
        (OPERATION_TIMEOUT.baseS + OPERATION_TIMEOUT.exposureCount * Math.max(...durationsS)) * SECOND_MS,
      );
      const result = await waitWithTimeout(operation(), timeoutMs);
      if (result === null) {
        throw new Error(`camera operation exceeded its timeout of ${timeoutMs} ms`);
      }
      return result;
    });
  }
}
