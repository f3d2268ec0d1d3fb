import type {DevState} from 'dev/devState';
import {FakeCamera} from 'dev/fakes/camera/FakeCamera';
import {FakeGallery} from 'dev/fakes/camera/FakeGallery';
import {FakeShotFiles} from 'dev/fakes/camera/FakeShotFiles';
import type {FakeCameraProfile} from 'dev/fakes/camera/profile';
import type {ImageProcessor} from 'services/camera';

const THUMBNAIL_DURATION_S = 1;

export interface FakeCameraServices {
  camera: FakeCamera;
  imageProcessor: ImageProcessor;
  gallery: FakeGallery;
  shotFiles: FakeShotFiles;
}

/** Imports no React Native, so that `*.test.ts` files can use it. A data URI stands for each temporary file. */
export function createFakeCameraServices(devState: DevState, profile: FakeCameraProfile): FakeCameraServices {
  return {
    camera: new FakeCamera(devState, profile),
    imageProcessor: {
      encodeFrame: frame => Promise.resolve(profile.encodeFrame(frame)),
      createThumbnail: photoUri => profile.waitSeconds(THUMBNAIL_DURATION_S).then(() => photoUri),
    },
    gallery: new FakeGallery(devState),
    shotFiles: new FakeShotFiles(devState, profile.fileStorage),
  };
}
