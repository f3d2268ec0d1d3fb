import {type CameraFrame, computeStackGain, FrameStack} from 'domain/exposure/frameStack';
import type {CameraSession} from 'services/camera';
import type {Clock} from 'services/clock';
import type {CaptureControl} from 'tasks/camera/captureControl';
import {logWarning} from 'utils/logger';

interface StackResult {
  source: CameraFrame;
  /** Less than the requested count after an interruption. */
  frameCount: number;
}

/** Captures and sums `frameCount` frames. Rejects when the user cancels or when no frame arrives. */
export async function captureStack(
  clock: Pick<Clock, 'sleep'>,
  session: Pick<CameraSession, 'captureFrame'>,
  frameCount: number,
  control: CaptureControl,
): Promise<StackResult> {
  async function yieldControl(): Promise<void> {
    await clock.sleep(0);
    if (control.abortReason === 'cancelled') {
      throw new Error('stack was cancelled');
    }
  }

  function startCapture(): Promise<CameraFrame> {
    const capture = session.captureFrame();
    // The capture can reject before it is awaited, which would otherwise be an unhandled rejection.
    capture.catch(() => undefined);
    return capture;
  }

  let stack: FrameStack | null = null;
  try {
    let pendingFrame = startCapture();
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      control.reportProgress('stack', frameIndex, frameCount);
      const frame = await control.waitForResult(pendingFrame);
      if (frameIndex + 1 < frameCount) {
        // The sensor exposes the next frame while this one is added.
        pendingFrame = startCapture();
      }
      stack ??= new FrameStack(frame, yieldControl);
      await stack.addFrame(frame);
    }
  } catch (error) {
    logWarning('stack ended early', error);
  }
  if (stack === null || control.abortReason === 'cancelled') {
    throw new Error('stack was cancelled or has no frame');
  }
  control.reportProgress('saving');
  return {source: await stack.renderFrame(computeStackGain(stack.frameCount)), frameCount: stack.frameCount};
}
