import type {ReactNode} from 'react';

import {ActionButton} from 'components/content/ActionButton';
import {Sheet} from 'components/content/Sheet';
import {BodyText} from 'components/text';
import {useBusyAction} from 'hooks/useBusyAction';
import {useDisclosure} from 'hooks/useDisclosure';
import type {FinishedPhoto} from 'tasks/camera/shotLibrary';

interface UnsavedPhotoSheetProps {
  photo: FinishedPhoto;
  onSave: (photo: FinishedPhoto) => Promise<void>;
  onDiscard: (photo: FinishedPhoto) => void;
}

/** Holds a finished photo that could not be written. Closing the sheet asks before it discards the photo. */
export function UnsavedPhotoSheet({photo, onSave, onDiscard}: UnsavedPhotoSheetProps): ReactNode {
  const [isConfirming, openConfirmation, closeConfirmation] = useDisclosure();
  const [isSaving, handleSave] = useBusyAction(() => onSave(photo));

  function handleDiscard(): void {
    onDiscard(photo);
  }

  if (isConfirming) {
    return (
      <Sheet title="Discard this photo?" onClose={closeConfirmation}>
        <BodyText color="text.muted">It is not saved anywhere yet.</BodyText>
        <ActionButton variant="destructive" label="Discard photo" isDisabled={isSaving} onPress={handleDiscard} />
        <ActionButton variant="plain" label="Keep it" onPress={closeConfirmation} />
      </Sheet>
    );
  }
  return (
    <Sheet title="Your photo is not saved yet" onClose={openConfirmation}>
      <BodyText color="text.muted">
        Your phone seems to be full. Free up some space without closing Aurora Alert, then come back and save it.
      </BodyText>
      <ActionButton label="Save photo" isBusy={isSaving} onPress={handleSave} />
    </Sheet>
  );
}
