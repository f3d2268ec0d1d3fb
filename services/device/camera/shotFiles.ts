import {Directory, File, Paths} from 'expo-file-system';

import type {ShotFiles} from 'services/camera';

function getDirectory(): Directory {
  return new Directory(Paths.document, 'shots');
}

function getFile(fileName: string): File {
  return new File(getDirectory(), fileName);
}

export const deviceShotFiles: ShotFiles = {
  // Despite its type, the value is null when iOS cannot read it.
  getFreeByteCount: () => Paths.availableDiskSpace ?? Infinity,
  listFileNames() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map(entry => entry.name) : [];
  },
  getUri: fileName => getFile(fileName).uri,
  async importFile(temporaryUri, fileName) {
    getDirectory().create({idempotent: true});
    await new File(temporaryUri).move(getFile(fileName), {overwrite: true});
  },
  deleteFile(fileName) {
    const file = getFile(fileName);
    if (file.exists) {
      file.delete();
    }
  },
};
