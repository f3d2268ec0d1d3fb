import {Platform} from 'react-native';

import type {DevState} from 'dev/devState';
import {BROWSER_PROFILE} from 'dev/fakes/camera/browserProfile';
import {FakePreview} from 'dev/fakes/camera/FakePreview';
import {createFakeCameraServices, type FakeCameraServices} from 'dev/fakes/camera/fakeCameraServices';
import {type FakeCameraProfile, PHONE_PROFILE, TEST_PROFILE} from 'dev/fakes/camera/profile';
import type {CameraAdapters} from 'services/camera';

export type FakeCameraAdapters = FakeCameraServices & Pick<CameraAdapters, 'CameraPreview'>;

function selectProfile(): FakeCameraProfile {
  if (process.env.NODE_ENV === 'test') {
    return TEST_PROFILE;
  }
  return Platform.OS === 'web' ? BROWSER_PROFILE : PHONE_PROFILE;
}

export function createFakeCameraAdapters(devState: DevState): FakeCameraAdapters {
  return {...createFakeCameraServices(devState, selectProfile()), CameraPreview: FakePreview};
}
