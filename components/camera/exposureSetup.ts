import type {CameraCapabilities, CapturePlan} from 'domain/exposure/plan';
import type {ControlName} from 'domain/exposure/request';
import type {ExposureHandle} from 'hooks/camera/useExposure';

/** The state of the exposure controls once the camera has reported its capabilities. */
export interface ExposureSetup extends ExposureHandle {
  plan: CapturePlan;
  capabilities: CameraCapabilities;
  /** The control that the ruler changes. */
  control: ControlName;
}
