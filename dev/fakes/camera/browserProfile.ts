import {type FakeCameraProfile, PHONE_PROFILE} from 'dev/fakes/camera/profile';
import type {CameraFrame} from 'domain/exposure/frameStack';

const FILES_KEY = 'dev:shotFiles';
/** Low enough that dozens of shots fit in localStorage. */
const JPEG_QUALITY = 0.85;

function encodeJpeg({width, height, pixels}: CameraFrame): string {
  const canvas = Object.assign(document.createElement('canvas'), {width, height});
  canvas.getContext('2d')?.putImageData(new ImageData(new Uint8ClampedArray(pixels.buffer), width, height), 0, 0);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}

export const BROWSER_PROFILE: FakeCameraProfile = {
  ...PHONE_PROFILE,
  frameSize: {width: 600, height: 800},
  encodeFrame: encodeJpeg,
  fileStorage: {
    readFiles: () => JSON.parse(localStorage.getItem(FILES_KEY) ?? '[]') as [string, string][],
    writeFiles: files => localStorage.setItem(FILES_KEY, JSON.stringify(files)),
  },
};
