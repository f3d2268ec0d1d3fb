import {SECOND_MS} from 'utils/duration';

type CapturePhase = 'timer' | 'preparing' | 'exposure' | 'stack' | 'saving' | 'raw';

/** The counts are frames in the `stack` phase and seconds otherwise. Both are 0 in a phase of unknown duration. */
export interface CaptureProgress {
  phase: CapturePhase;
  completedCount: number;
  totalCount: number;
}

/** The user cancels a capture. The system interrupts it. */
export type AbortReason = 'cancelled' | 'interrupted';

/** Carries progress from one capture to its caller, and an abort request in the other direction. */
export class CaptureControl {
  abortReason: AbortReason | null = null;

  private rejectPendingWait: ((error: Error) => void) | null = null;

  constructor(private readonly onProgress: (progress: CaptureProgress) => void) {}

  abortCapture(reason: AbortReason): void {
    this.abortReason ??= reason;
    this.rejectPendingWait?.(new Error(`capture was ${this.abortReason}`));
  }

  reportProgress(phase: CapturePhase, completedCount = 0, totalCount = 0): void {
    this.onProgress({phase, completedCount, totalCount});
  }

  /** Settles like `operation`, or rejects as soon as the capture is aborted. Only one call may be pending. */
  waitForResult<Result>(operation: Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.rejectPendingWait = reject;
      operation.then(resolve, reject);
      if (this.abortReason !== null) {
        this.abortCapture(this.abortReason);
      }
    });
  }

  /** Like waitForResult, and reports each elapsed second of the expected `durationS`. */
  async waitWithCountdown<Result>(operation: Promise<Result>, phase: CapturePhase, durationS: number): Promise<Result> {
    const totalCount = Math.ceil(durationS);
    let completedCount = 0;
    this.reportProgress(phase, completedCount, totalCount);
    const interval = setInterval(() => {
      completedCount = Math.min(completedCount + 1, totalCount);
      this.reportProgress(phase, completedCount, totalCount);
    }, SECOND_MS);
    try {
      return await this.waitForResult(operation);
    } finally {
      clearInterval(interval);
    }
  }
}
