import {useEffect, useMemo, useState} from 'react';

import {type CapturePlan, createCapturePlan, createPreviewSettings} from 'domain/exposure/plan';
import {type ExposureRequest, type PresetName, PRESETS, suggestPreset} from 'domain/exposure/request';
import type {CameraSessionHandle} from 'hooks/camera/useCameraSession';
import {useConditions} from 'hooks/useConditions';
import {useStore} from 'hooks/useStore';
import {CAMERA_SETTINGS_STORE} from 'storage/cameraSettings';

export interface ExposureHandle {
  /** The suggested preset until the user changes a setting. */
  request: ExposureRequest;
  setRequest: (request: ExposureRequest) => void;
  suggestedPreset: PresetName;
  /** Null until the camera's capabilities are known. */
  plan: CapturePlan | null;
}

/** Holds the selected exposure, and shows it in the preview whenever no capture is using the camera. */
export function useExposure(
  {session, capabilities, reportFailure}: CameraSessionHandle,
  isCapturing: boolean,
): ExposureHandle {
  const suggestedPreset = suggestPreset(useConditions().conditions.visibility.verdict);
  const {calibratedInfinity} = useStore(CAMERA_SETTINGS_STORE).value;
  const [selectedRequest, setRequest] = useState<ExposureRequest | null>(null);
  const request = selectedRequest ?? PRESETS[suggestedPreset];
  const plan = useMemo(
    () => capabilities && createCapturePlan(request, capabilities, calibratedInfinity),
    [request, capabilities, calibratedInfinity],
  );

  useEffect(() => {
    if (session === null || plan === null || isCapturing) {
      return;
    }
    let isCurrent = true;
    session.applySettings(createPreviewSettings(plan, session.capabilities)).catch(error => {
      if (isCurrent) {
        reportFailure(error);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [session, plan, isCapturing, reportFailure]);

  return {request, setRequest, suggestedPreset, plan};
}
