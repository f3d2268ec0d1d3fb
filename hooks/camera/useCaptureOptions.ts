import {useState} from 'react';

import type {CameraCapabilities} from 'domain/exposure/plan';
import {useStore} from 'hooks/useStore';
import {useShowToast} from 'hooks/useToast';
import {CAMERA_SETTINGS_STORE, TIMER_OPTIONS_S} from 'storage/cameraSettings';

export interface CaptureOptionsHandle {
  rawState: 'on' | 'off' | 'unsupported';
  toggleRaw: () => void;
  timerS: number;
  selectNextTimer: () => Promise<unknown>;
}

export function useCaptureOptions(capabilities: CameraCapabilities | null): CaptureOptionsHandle {
  const showToast = useShowToast();
  const {value: settings, updateValue} = useStore(CAMERA_SETTINGS_STORE);
  // Not stored: a DNG capture crashes some phones, and the next launch must not repeat it.
  const [isRawSelected, setIsRawSelected] = useState(false);
  const supportsRaw = capabilities?.supportsRaw === true && !settings.isRawUnsupported;
  const selectedRawState = isRawSelected ? 'on' : 'off';

  function toggleRaw(): void {
    if (supportsRaw) {
      setIsRawSelected(!isRawSelected);
    } else {
      showToast({kind: 'error', message: 'This camera does not offer RAW to apps. Photos are saved as JPEG.'});
    }
  }

  function selectNextTimer(): Promise<boolean> {
    const timerS = TIMER_OPTIONS_S.find(option => option > settings.timerS) ?? 0;
    return updateValue(previousSettings => ({...previousSettings, timerS}));
  }

  return {
    rawState: supportsRaw ? selectedRawState : 'unsupported',
    toggleRaw,
    timerS: settings.timerS,
    selectNextTimer,
  };
}
