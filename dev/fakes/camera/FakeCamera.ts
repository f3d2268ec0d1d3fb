import {randomLcg} from 'd3-random';

import type {DevState} from 'dev/devState';
import {exposeScene, renderScene, type Scene} from 'dev/fakes/camera/auroraScene';
import {FAKE_CAPABILITIES} from 'dev/fakes/camera/capabilities';
import type {FakeCameraProfile} from 'dev/fakes/camera/profile';
import {FakePermission} from 'dev/fakes/FakePermission';
import {ListenerSet} from 'dev/fakes/ListenerSet';
import type {CameraFrame} from 'domain/exposure/frameStack';
import type {SensorSettings} from 'domain/exposure/plan';
import type {CameraService, CameraSession} from 'services/camera';
import {SECOND_MS} from 'utils/duration';

const START_DURATION_S = 1;
const AUTOFOCUS = {durationS: 1, lensPosition: 0.77};
const AUTOMATIC_EXPOSURE = {durationS: 0.5, iso: 1600};
/** The phase of the curtains advances by one radian in this time. */
const PHASE_UNIT_MS = 5 * SECOND_MS;

/** Photographs a generated aurora, with the capabilities of the `cameraDevice` option. */
export class FakeCamera implements CameraService {
  readonly permission: FakePermission;
  /** Has one listener for each open session. */
  readonly failureListeners = new ListenerSet<Error>();
  appliedSettings: SensorSettings | null = null;
  rawBehavior: 'succeeds' | 'fails' | 'unsupported' = 'succeeds';
  /** After this many more exposures, each one stays pending, so that a test can act during a capture. */
  remainingExposureCount = Infinity;

  private readonly getRandom = randomLcg(0.5);
  /** Rendered for the first exposure after the settings change, and shared by the frames of a stack. */
  private scene: Scene | null = null;

  constructor(
    private readonly devState: DevState,
    private readonly profile: FakeCameraProfile,
  ) {
    this.permission = new FakePermission(devState, 'cameraPermission');
  }

  get isRunning(): boolean {
    return this.failureListeners.size > 0;
  }

  async openSession(signal: AbortSignal, onFailure: (error: Error) => void): Promise<CameraSession | null> {
    const {cameraDevice} = this.devState.settings;
    if (cameraDevice === 'inUse') {
      throw new Error('camera is in use by another app');
    }
    const capabilities = FAKE_CAPABILITIES[cameraDevice];
    if (capabilities === null) {
      return null;
    }
    signal.addEventListener('abort', this.failureListeners.addListener(onFailure));
    await this.profile.waitSeconds(START_DURATION_S);
    return {
      capabilities,
      applySettings: settings => this.applySettings(settings),
      captureFrame: () => this.captureFrame(),
      capturePhoto: () => this.capturePhoto(),
      captureRaw: settings => this.captureRaw(settings),
      measureFocus: () => this.profile.waitSeconds(AUTOFOCUS.durationS).then(() => AUTOFOCUS.lensPosition),
    };
  }

  private applySettings(settings: SensorSettings): Promise<void> {
    this.appliedSettings = settings;
    this.scene = null;
    return Promise.resolve();
  }

  private async captureFrame(): Promise<CameraFrame> {
    if (this.remainingExposureCount === 0) {
      return new Promise(() => undefined);
    }
    this.remainingExposureCount -= 1;
    const exposure = this.appliedSettings?.exposure ?? AUTOMATIC_EXPOSURE;
    await this.profile.waitSeconds(exposure.durationS);
    this.scene ??= renderScene(this.profile.frameSize, this.devState.clock.getTime() / PHASE_UNIT_MS);
    return exposeScene(this.scene, exposure, this.getRandom);
  }

  private async capturePhoto(): Promise<string> {
    return this.profile.encodeFrame(await this.captureFrame());
  }

  private async captureRaw(settings: SensorSettings): Promise<string | null> {
    if (this.rawBehavior === 'fails') {
      throw new Error('DNG capture failed');
    }
    await this.applySettings(settings);
    return this.rawBehavior === 'unsupported' ? null : this.capturePhoto();
  }
}
