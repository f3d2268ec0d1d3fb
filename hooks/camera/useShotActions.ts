import type {Shot} from 'domain/shot';
import {useSaveAction} from 'hooks/useSaveAction';
import {useServices} from 'hooks/useServices';
import {useShowToast} from 'hooks/useToast';
import {SHOTS_STORE, updateShot} from 'storage/shots';
import {deleteShot, type ExportStatus, exportToGallery} from 'tasks/camera/shotLibrary';
import {logWarning} from 'utils/logger';

/** A method that resolves to false has told the user why it failed. */
interface ShotActions {
  saveText: (text: Pick<Shot, 'title' | 'note'>) => Promise<boolean>;
  addToGallery: () => Promise<ExportStatus>;
  deleteFromApp: () => Promise<boolean>;
  deleteFromAppAndGallery: () => Promise<boolean>;
}

export function useShotActions(shot: Shot): ShotActions {
  const services = useServices();
  const awaitSave = useSaveAction();
  const showToast = useShowToast();

  function deleteFromApp(): Promise<boolean> {
    return awaitSave(deleteShot(services, shot));
  }

  async function deleteFromAppAndGallery(): Promise<boolean> {
    try {
      await services.gallery.deletePhotos(Object.values(shot.galleryUris));
    } catch (error) {
      logWarning('gallery deletion failed', error);
      showToast({kind: 'error', message: 'Your gallery did not allow that, so nothing was deleted.'});
      return false;
    }
    return deleteFromApp();
  }

  return {
    saveText: text => awaitSave(services.getStore(SHOTS_STORE).updateValue(shots => updateShot(shots, shot.id, text))),
    addToGallery: () => exportToGallery(services, shot.id),
    deleteFromApp,
    deleteFromAppAndGallery,
  };
}
