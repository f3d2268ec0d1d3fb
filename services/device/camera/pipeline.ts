import {Platform} from 'react-native';
import {
  type CameraController,
  type CameraDevice,
  type CameraPhotoOutput,
  type CameraSession as NativeSession,
  CommonResolutions,
  type ListenerSubscription,
  VisionCamera,
} from 'react-native-vision-camera';

import {getPreviewOutput} from 'services/device/camera/preview';
import {SECOND_MS} from 'utils/duration';
import {createSerialQueue} from 'utils/serialQueue';
import {waitWithTimeout} from 'utils/waitWithTimeout';

const START_TIMEOUT_MS = 10 * SECOND_MS;

export type PhotoFormat = 'jpeg' | 'dng';

/** One configuration of the native session. The next configuration invalidates it. */
export interface Connection {
  format: PhotoFormat;
  controller: CameraController;
  photoOutput: CameraPhotoOutput;
}

function createPhotoOutput(format: PhotoFormat): CameraPhotoOutput {
  return VisionCamera.createPhotoOutput({
    containerFormat: format,
    targetResolution: format === 'dng' ? CommonResolutions.HIGHEST_4_3 : CommonResolutions.UHD_4_3,
    quality: 0.95,
    // iOS overrides a manual exposure unless this is `speed`. On Android `speed` reuses an earlier frame.
    qualityPrioritization: Platform.OS === 'ios' ? 'speed' : 'balanced',
  });
}

/** Orders the configuration, start and stop calls of the process's one native session. */
export class CameraPipeline {
  private readonly enqueueOperation = createSerialQueue();
  private readonly photoOutputs: Partial<Record<PhotoFormat, CameraPhotoOutput>> = {};

  constructor(private readonly session: NativeSession) {}

  /** Resolves once the camera runs with a photo output of `format`. Rejects when `signal` has aborted. */
  startCamera(device: CameraDevice, format: PhotoFormat, signal: AbortSignal): Promise<Connection> {
    return this.enqueueOperation(async () => {
      signal.throwIfAborted();
      const photoOutput = (this.photoOutputs[format] ??= createPhotoOutput(format));
      const outputs = [photoOutput, getPreviewOutput()];
      const [controller] = await this.session.configure([
        {
          input: device,
          outputs: outputs.map(output => ({output, mirrorMode: 'auto'})),
          // An FPS constraint would limit the exposure duration.
          constraints: outputs.map(output => ({resolutionBias: output})),
        },
      ]);
      await this.startSession();
      return {format, controller, photoOutput};
    });
  }

  stopCamera(): Promise<void> {
    return this.enqueueOperation(() => this.session.stop());
  }

  /** Returns the function that unsubscribes. */
  subscribeToFailures(listener: (error: Error) => void): () => void {
    const subscriptions = [
      this.session.addOnErrorListener(listener),
      this.session.addOnInterruptionStartedListener(reason => {
        // The screen stops the camera in the background and starts it again on return.
        if (reason !== 'video-device-not-available-in-background') {
          listener(new Error(`camera session was interrupted: ${reason}`));
        }
      }),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }

  /** On Android `start` resolves before the camera is open, and a closed camera rejects manual settings. */
  private async startSession(): Promise<void> {
    let subscription: ListenerSubscription | undefined;
    const startEvent = new Promise<true>(resolve => {
      subscription = this.session.addOnStartedListener(() => resolve(true));
    });
    try {
      await this.session.start();
      if (!this.session.isRunning && !(await waitWithTimeout(startEvent, START_TIMEOUT_MS))) {
        throw new Error(`camera did not start within ${START_TIMEOUT_MS} ms`);
      }
    } finally {
      subscription?.remove();
    }
  }
}
