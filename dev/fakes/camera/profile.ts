import {fromByteArray} from 'base64-js';

import type {CameraFrame} from 'domain/exposure/frameStack';
import {SECOND_MS} from 'utils/duration';

const BMP_HEADER_BYTE_COUNT = 54;

/** Keeps files, as data URIs by name, across a reload. */
export interface FileStorage {
  readFiles(): [string, string][];
  writeFiles(files: [string, string][]): void;
}

/** What differs between the hosts of the fake camera: a test, a browser and a development build. */
export interface FakeCameraProfile {
  frameSize: {width: number; height: number};
  waitSeconds: (durationS: number) => Promise<void>;
  /** Returns a data URI. The channel order of `frame` must be RGBA. */
  encodeFrame: (frame: CameraFrame) => string;
  fileStorage: FileStorage | null;
}

/** Writes an uncompressed, top-down, 32-bit BMP. */
function encodeBitmap({width, height, pixels}: CameraFrame): string {
  const file = new DataView(new ArrayBuffer(BMP_HEADER_BYTE_COUNT + pixels.byteLength));
  const planeCountAndBitDepth = 1 | (32 << 16);
  const headerFields = [file.byteLength, 0, BMP_HEADER_BYTE_COUNT, 40, width, -height, planeCountAndBitDepth];
  file.setUint16(0, 0x424d);
  headerFields.forEach((value, index) => file.setInt32(2 + 4 * index, value, true));
  // Shifting out the alpha and writing big-endian turns RGBA bytes into BGR0.
  pixels.forEach((pixel, index) => file.setUint32(BMP_HEADER_BYTE_COUNT + 4 * index, pixel << 8));
  return `data:image/bmp;base64,${fromByteArray(new Uint8Array(file.buffer))}`;
}

export const PHONE_PROFILE: FakeCameraProfile = {
  frameSize: {width: 180, height: 240},
  waitSeconds: durationS => new Promise(resolve => setTimeout(resolve, durationS * SECOND_MS)),
  encodeFrame: encodeBitmap,
  fileStorage: null,
};

export const TEST_PROFILE: FakeCameraProfile = {
  ...PHONE_PROFILE,
  frameSize: {width: 12, height: 16},
  waitSeconds: () => Promise.resolve(),
};
