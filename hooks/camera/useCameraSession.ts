import {useCallback, useEffect, useState} from 'react';

import type {CameraCapabilities} from 'domain/exposure/plan';
import {useIsScreenActive} from 'hooks/useIsScreenActive';
import {useServices} from 'hooks/useServices';
import type {CameraSession} from 'services/camera';
import {logWarning} from 'utils/logger';

type SessionProblem = 'missing' | 'failed';

export interface CameraSessionHandle {
  /** Null while the camera is not running. */
  session: CameraSession | null;
  /** Null until the first start. It outlasts `session`, so the controls stay on screen during a restart. */
  capabilities: CameraCapabilities | null;
  problem: SessionProblem | null;
  /** Stops the camera until `restartSession` is called or the screen appears again. */
  reportFailure: (error: unknown) => void;
  restartSession: () => void;
}

/** Runs the camera while the calling screen is visible. */
export function useCameraSession(): CameraSessionHandle {
  const {camera} = useServices();
  const isScreenActive = useIsScreenActive();
  const [session, setSession] = useState<CameraSession | null>(null);
  const [capabilities, setCapabilities] = useState<CameraCapabilities | null>(null);
  const [problem, setProblem] = useState<SessionProblem | null>(null);
  const [restartCount, setRestartCount] = useState(0);
  const shouldRun = isScreenActive && problem === null;

  if (!isScreenActive && problem === 'failed') {
    setProblem(null);
  }

  const reportFailure = useCallback((error: unknown) => {
    logWarning('camera session failed', error);
    setProblem('failed');
  }, []);

  useEffect(() => {
    if (!shouldRun) {
      return;
    }
    const controller = new AbortController();

    function handleOpen(openedSession: CameraSession | null): void {
      if (!controller.signal.aborted) {
        setSession(openedSession);
        setCapabilities(openedSession?.capabilities ?? null);
        setProblem(previousProblem => (openedSession === null ? 'missing' : previousProblem));
      }
    }

    function handleFailure(error: unknown): void {
      if (!controller.signal.aborted) {
        reportFailure(error);
      }
    }

    camera.openSession(controller.signal, handleFailure).then(handleOpen, handleFailure);
    return () => {
      controller.abort();
      setSession(null);
    };
  }, [camera, shouldRun, restartCount, reportFailure]);

  function restartSession(): void {
    setSession(null);
    setProblem(null);
    setRestartCount(count => count + 1);
  }

  return {session, capabilities, problem, reportFailure, restartSession};
}
