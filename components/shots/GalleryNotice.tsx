import type {ReactNode} from 'react';

import {Notice} from 'components/content/Notice';
import type {Shot} from 'domain/shot';
import {useShotActions} from 'hooks/camera/useShotActions';
import {useBusyAction} from 'hooks/useBusyAction';
import {useOpenSettingsAction} from 'hooks/useOpenSettingsAction';
import {usePermission} from 'hooks/usePermission';
import {useServices} from 'hooks/useServices';
import {useShowToast} from 'hooks/useToast';

interface GalleryNoticeProps {
  shot: Shot;
}

/** Offers to copy a shot that the gallery does not have. */
export function GalleryNotice({shot}: GalleryNoticeProps): ReactNode {
  const showToast = useShowToast();
  const openSettingsAction = useOpenSettingsAction();
  const permission = usePermission(useServices().gallery.permission);
  const {addToGallery} = useShotActions(shot);
  const message = shot.fileName in shot.galleryUris ? 'The RAW file is not in your gallery.' : 'Not in your gallery.';

  const [isAdding, handleAdd] = useBusyAction(async () => {
    if ((await permission.requestAccess()) !== 'granted') {
      return;
    }
    showToast(
      (await addToGallery()) === 'saved'
        ? {kind: 'success', message: 'Added to your gallery.'}
        : {kind: 'error', message: 'Your gallery did not take the photo. Check that your phone has free space.'},
    );
  });

  if (permission.status === 'denied') {
    return (
      <Notice
        icon="images-outline"
        message={`${message} Allow adding photos in Settings.`}
        action={openSettingsAction}
      />
    );
  }
  if (isAdding) {
    return <Notice icon="images-outline" message="Adding to your gallery…" />;
  }
  return <Notice icon="images-outline" message={message} action={{label: 'Add', onPress: handleAdd}} />;
}
