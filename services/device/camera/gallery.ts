import {
  CameraRoll,
  type CameraRollAuthorizationStatus,
  iosReadGalleryPermission,
  iosRequestAddOnlyGalleryPermission,
  iosRequestReadWriteGalleryPermission,
} from '@react-native-camera-roll/camera-roll';
import {PermissionsAndroid, Platform} from 'react-native';

import type {Gallery} from 'services/camera';
import {createExpoPermission} from 'services/device/permission';

const WRITE_STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';
/** From this API level, Android 10, an app adds photos through MediaStore without a permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

function convertIosStatus(status: CameraRollAuthorizationStatus): {granted: boolean; canAskAgain: boolean} {
  return {granted: status === 'granted' || status === 'limited', canAskAgain: status === 'not-determined'};
}

function hasScopedStorage(): boolean {
  return Number(Platform.Version) >= SCOPED_STORAGE_API_LEVEL;
}

const iosPermission = createExpoPermission(
  async () => convertIosStatus(await iosReadGalleryPermission('addOnly')),
  async () => convertIosStatus(await iosRequestAddOnlyGalleryPermission()),
);

const androidPermission = createExpoPermission(
  async () => ({
    granted: hasScopedStorage() || (await PermissionsAndroid.check(WRITE_STORAGE_PERMISSION)),
    canAskAgain: true,
  }),
  async () => ({
    granted: hasScopedStorage() || (await PermissionsAndroid.request(WRITE_STORAGE_PERMISSION)) === 'granted',
    canAskAgain: false,
  }),
);

export const deviceGallery: Gallery = {
  permission: Platform.OS === 'ios' ? iosPermission : androidPermission,
  async addPhoto(fileUri) {
    // Saving to an album would need read access on iOS.
    const asset = await CameraRoll.saveAsset(fileUri, {type: 'photo'});
    return asset.node.image.uri;
  },
  async deletePhotos(galleryUris) {
    // Without read access, iOS finds no asset to delete and reports success.
    if (Platform.OS === 'ios' && !convertIosStatus(await iosRequestReadWriteGalleryPermission()).granted) {
      throw new Error('readWrite access to the photo library is not granted');
    }
    await CameraRoll.deletePhotos(galleryUris);
  },
};
