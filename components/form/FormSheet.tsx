import type {ComponentProps, ReactNode} from 'react';

import {ActionButton} from 'components/content/ActionButton';
import {Sheet} from 'components/content/Sheet';
import {BodyText} from 'components/text';
import {useDisclosure} from 'hooks/useDisclosure';

interface FormSheetProps extends ComponentProps<typeof Sheet> {
  isDirty: boolean;
}

/** A Sheet that asks before it closes while `isDirty`. `children` unmount meanwhile, so the caller holds the values. */
export function FormSheet({title, isDirty, onClose, children}: FormSheetProps): ReactNode {
  const [isConfirming, openConfirmation, closeConfirmation] = useDisclosure();
  // Both branches render the same Sheet element: iOS cannot present a modal while it dismisses another.
  if (isConfirming) {
    return (
      <Sheet title="Discard your changes?" onClose={closeConfirmation}>
        <BodyText color="text.muted">What you typed is not saved yet.</BodyText>
        <ActionButton variant="destructive" label="Discard" onPress={onClose} />
        <ActionButton variant="plain" label="Keep editing" onPress={closeConfirmation} />
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={isDirty ? openConfirmation : onClose}>
      {children}
    </Sheet>
  );
}
