import {useEffect, useRef, useState} from 'react';

import type {CameraSessionHandle} from 'hooks/camera/useCameraSession';
import {useServices} from 'hooks/useServices';
import {useShowToast} from 'hooks/useToast';
import {CaptureControl, type CaptureProgress} from 'tasks/camera/captureControl';
import {type CaptureJob, type CaptureOutcome, captureShot, retrySave} from 'tasks/camera/captureShot';
import {deleteShotFiles, type FinishedPhoto} from 'tasks/camera/shotLibrary';

/** These outcomes can leave a native capture pending or an output disconnected. Only a restart clears either. */
const RESTART_STATUSES: CaptureOutcome['status'][] = [
  'cancelled',
  'interrupted',
  'partial',
  'rawFailed',
  'rawUnsupported',
];

type CaptureOptions = Omit<CaptureJob, 'session' | 'control'>;

export interface CaptureHandle {
  /** Null while no capture runs. */
  progress: CaptureProgress | null;
  /** The outcome of the last capture, until it is dismissed. */
  outcome: CaptureOutcome | null;
  startCapture: (options: CaptureOptions) => Promise<void>;
  cancelCapture: () => void;
  dismissOutcome: () => void;
  savePhoto: (photo: FinishedPhoto) => Promise<void>;
  discardPhoto: (photo: FinishedPhoto) => void;
}

export function useCapture({session, restartSession}: CameraSessionHandle): CaptureHandle {
  const services = useServices();
  const showToast = useShowToast();
  const controlRef = useRef<CaptureControl | null>(null);
  const [progress, setProgress] = useState<CaptureProgress | null>(null);
  const [outcome, setOutcome] = useState<CaptureOutcome | null>(null);

  // A capture cannot outlast its session.
  useEffect(() => () => controlRef.current?.abortCapture('interrupted'), [session]);

  function publishOutcome(newOutcome: CaptureOutcome): void {
    setOutcome(newOutcome);
    if (newOutcome.status === 'saved') {
      showToast({kind: 'success', message: 'Saved to Shots and your gallery.'});
    }
  }

  async function startCapture(options: CaptureOptions): Promise<void> {
    if (session === null || controlRef.current !== null) {
      return;
    }
    const control = new CaptureControl(setProgress);
    controlRef.current = control;
    setOutcome(null);
    const newOutcome = await captureShot(services, {...options, session, control});
    controlRef.current = null;
    setProgress(null);
    publishOutcome(newOutcome);
    if (RESTART_STATUSES.includes(newOutcome.status)) {
      restartSession();
    }
  }

  async function savePhoto(photo: FinishedPhoto): Promise<void> {
    const newOutcome = await retrySave(services, photo);
    publishOutcome(newOutcome);
    if (newOutcome.status === 'unsaved') {
      showToast({kind: 'error', message: 'Still could not save. Free up more space and try again.'});
    }
  }

  function discardPhoto({shot}: FinishedPhoto): void {
    deleteShotFiles(services, shot);
    setOutcome(null);
  }

  return {
    progress,
    outcome,
    startCapture,
    cancelCapture: () => controlRef.current?.abortCapture('cancelled'),
    dismissOutcome: () => setOutcome(null),
    savePhoto,
    discardPhoto,
  };
}
