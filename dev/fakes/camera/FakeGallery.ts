import uuid from 'react-native-uuid';

import type {DevState} from 'dev/devState';
import {FakePermission} from 'dev/fakes/FakePermission';
import type {Gallery} from 'services/camera';

export class FakeGallery implements Gallery {
  readonly permission: FakePermission;
  /** The URI of each added file, by its URI in the gallery. */
  readonly photos = new Map<string, string>();

  constructor(devState: DevState) {
    this.permission = new FakePermission(devState, 'galleryPermission');
  }

  async addPhoto(fileUri: string): Promise<string> {
    await this.assertPermission();
    const galleryUri = `gallery://${uuid.v4()}`;
    this.photos.set(galleryUri, fileUri);
    return galleryUri;
  }

  async deletePhotos(galleryUris: string[]): Promise<void> {
    await this.assertPermission();
    galleryUris.forEach(galleryUri => this.photos.delete(galleryUri));
  }

  private async assertPermission(): Promise<void> {
    if ((await this.permission.getStatus()) !== 'granted') {
      throw new Error('galleryPermission is not granted');
    }
  }
}
