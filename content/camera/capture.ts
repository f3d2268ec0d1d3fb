import type {CaptureProgress} from 'tasks/camera/captureControl';
import type {CaptureStatus} from 'tasks/camera/captureShot';

export type CaptureProblem = Exclude<CaptureStatus, 'saved' | 'cancelled'>;

export const CAPTURE_PROBLEMS: Record<CaptureProblem, {title: string; message: string}> = {
  diskFull: {title: 'Your phone is full', message: 'Free up some space, then take the photo.'},
  interrupted: {
    title: 'The photo was interrupted',
    message: 'Nothing was saved. Keep this screen open until the ring is full.',
  },
  partial: {title: 'The stack was interrupted', message: 'The frames taken so far are saved in Shots.'},
  rawFailed: {title: 'Saved without RAW', message: 'The RAW file did not finish. The JPEG is safe in Shots.'},
  rawUnsupported: {title: 'Saved without RAW', message: 'This camera has no RAW format. The JPEG is safe in Shots.'},
  galleryDenied: {
    title: 'Saved in Shots only',
    message: 'To get photos in your gallery too, allow Aurora Alert to add photos in Settings.',
  },
  galleryFailed: {
    title: 'Saved in Shots only',
    message: 'Your gallery did not take the photo. You can add it later from Shots.',
  },
};

export function describeProgress({phase, completedCount, totalCount}: CaptureProgress): {title: string; hint: string} {
  const remainingCount = totalCount - completedCount;
  const remainingTime = remainingCount > 0 ? `${remainingCount} s left` : 'Finishing';
  const hint = 'Keep the phone still';
  switch (phase) {
    case 'timer':
      return {title: `Starting in ${Math.max(1, remainingCount)}`, hint: 'Let go of the phone'};
    case 'preparing':
      return {title: 'Opening the shutter', hint};
    case 'exposure':
      return {title: remainingTime, hint};
    case 'stack':
      return {title: `Frame ${completedCount + 1} of ${totalCount}`, hint};
    case 'raw':
      return {title: remainingTime, hint: 'JPEG saved. Keep still for the RAW file'};
    case 'saving':
      return {title: 'Saving', hint: 'This takes a moment'};
  }
}
