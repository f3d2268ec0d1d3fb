import type {CameraFrame} from 'domain/exposure/frameStack';
import {createFileName, findUnlistedShots, listUnexportedFiles, type Shot} from 'domain/shot';
import type {CameraAdapters} from 'services/camera';
import type {CoreServices} from 'services/services';
import {insertShots, SHOTS_STORE, updateShot} from 'storage/shots';
import {logWarning} from 'utils/logger';

export type ShotServices = Pick<CoreServices, 'clock' | 'getStore'> &
  Pick<CameraAdapters, 'imageProcessor' | 'gallery' | 'shotFiles'>;

/** A photo whose exposure is complete. */
export interface FinishedPhoto {
  shot: Shot;
  /** The URI of a temporary JPEG file, or the pixels of a stack. */
  source: string | CameraFrame;
}

export type ExportStatus = 'saved' | 'galleryDenied' | 'galleryFailed';

/** Returns null on failure. The grid then shows the photo itself. */
async function saveThumbnail({imageProcessor, shotFiles}: ShotServices, shot: Shot): Promise<string | null> {
  const fileName = createFileName(shot, 'thumbnail.jpg');
  try {
    await shotFiles.importFile(await imageProcessor.createThumbnail(shotFiles.getUri(shot.fileName)), fileName);
    return fileName;
  } catch (error) {
    logWarning('thumbnail creation failed', error);
    return null;
  }
}

/** Writes the file before the entry, so no entry lacks its file. It can be called again after a rejection. */
export async function savePhoto(services: ShotServices, {shot, source}: FinishedPhoto): Promise<void> {
  const {imageProcessor, shotFiles, getStore} = services;
  if (!shotFiles.listFileNames().includes(shot.fileName)) {
    const temporaryUri = typeof source === 'string' ? source : await imageProcessor.encodeFrame(source);
    await shotFiles.importFile(temporaryUri, shot.fileName);
  }
  const savedShot = {...shot, thumbnailFileName: await saveThumbnail(services, shot)};
  await getStore(SHOTS_STORE).updateValue(shots => insertShots(shots, [savedShot]));
}

export async function saveRawFile(
  {shotFiles, getStore}: ShotServices,
  shot: Shot,
  temporaryUri: string,
): Promise<void> {
  const rawFileName = createFileName(shot, 'dng');
  await shotFiles.importFile(temporaryUri, rawFileName);
  await getStore(SHOTS_STORE).updateValue(shots => updateShot(shots, shot.id, {rawFileName}));
}

/** Copies the files of the stored shot `id` that the gallery does not have yet. */
export async function exportToGallery({gallery, shotFiles, getStore}: ShotServices, id: string): Promise<ExportStatus> {
  const store = getStore(SHOTS_STORE);
  try {
    if ((await gallery.permission.requestAccess()) !== 'granted') {
      return 'galleryDenied';
    }
    const shot = (await store.loadValue()).find(candidate => candidate.id === id);
    if (shot === undefined) {
      throw new Error(`shot ${id} is not stored`);
    }
    let {galleryUris} = shot;
    for (const fileName of listUnexportedFiles(shot)) {
      galleryUris = {...galleryUris, [fileName]: await gallery.addPhoto(shotFiles.getUri(fileName))};
      await store.updateValue(shots => updateShot(shots, id, {galleryUris}));
    }
    return 'saved';
  } catch (error) {
    logWarning('gallery export failed', error);
    return 'galleryFailed';
  }
}

export function deleteShotFiles({shotFiles}: ShotServices, shot: Shot): void {
  try {
    shotFiles.deleteFile(shot.fileName);
    shotFiles.deleteFile(createFileName(shot, 'thumbnail.jpg'));
    shotFiles.deleteFile(createFileName(shot, 'dng'));
  } catch (error) {
    logWarning('shot file deletion failed', error);
  }
}

/** Removes the entry before the files, so no entry lacks its file. */
export async function deleteShot(services: ShotServices, shot: Shot): Promise<void> {
  await services.getStore(SHOTS_STORE).updateValue(shots => shots.filter(({id}) => id !== shot.id));
  deleteShotFiles(services, shot);
}

/** Adds an entry for each photo file that has none, for example because the process ended during `savePhoto`. */
export async function recoverShots({shotFiles, getStore}: ShotServices): Promise<void> {
  await getStore(SHOTS_STORE).updateValue(shots =>
    insertShots(shots, findUnlistedShots(shots, shotFiles.listFileNames())),
  );
}
