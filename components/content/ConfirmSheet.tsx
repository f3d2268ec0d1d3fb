import type {ReactNode} from 'react';

import {ActionButton} from 'components/content/ActionButton';
import {Sheet} from 'components/content/Sheet';
import {BodyText} from 'components/text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => unknown;
  onCancel: () => void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({title, message, confirmLabel, onConfirm, onCancel}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onCancel}>
      <BodyText color="text.muted">{message}</BodyText>
      <ActionButton variant="destructive" label={confirmLabel} onPress={onConfirm} />
      <ActionButton variant="plain" label="Cancel" onPress={onCancel} />
    </Sheet>
  );
}
