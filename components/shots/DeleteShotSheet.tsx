import type {ReactNode} from 'react';

import {ActionButton} from 'components/content/ActionButton';
import {Sheet} from 'components/content/Sheet';
import {BodyText} from 'components/text';
import type {Shot} from 'domain/shot';
import {useShotActions} from 'hooks/camera/useShotActions';
import {useBusyAction} from 'hooks/useBusyAction';

interface DeleteShotSheetProps {
  shot: Shot;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteShotSheet({shot, onDeleted, onClose}: DeleteShotSheetProps): ReactNode {
  const {deleteFromApp, deleteFromAppAndGallery} = useShotActions(shot);
  const isInGallery = shot.fileName in shot.galleryUris;

  function finishDeletion(isDeleted: boolean): void {
    if (isDeleted) {
      onClose();
      onDeleted();
    }
  }

  const [isDeletingFromApp, handleDeleteFromApp] = useBusyAction(() => deleteFromApp().then(finishDeletion));
  const [isDeletingBoth, handleDeleteBoth] = useBusyAction(() => deleteFromAppAndGallery().then(finishDeletion));

  return (
    <Sheet title="Delete this shot?" onClose={onClose}>
      <BodyText color="text.muted">
        {isInGallery
          ? 'Its name, notes and settings go with it. The copy in your gallery stays, unless you delete that too.'
          : 'It is not in your gallery, so this is the only copy. You cannot undo this.'}
      </BodyText>
      <ActionButton
        variant="destructive"
        label="Delete from Shots"
        isBusy={isDeletingFromApp}
        onPress={handleDeleteFromApp}
      />
      {isInGallery && (
        <ActionButton
          variant="secondary"
          label="Delete from Shots and gallery"
          isBusy={isDeletingBoth}
          onPress={handleDeleteBoth}
        />
      )}
      <ActionButton variant="plain" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}
