import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import {ActionButton} from 'components/content/ActionButton';
import {Sheet} from 'components/content/Sheet';
import {InputField} from 'components/form/InputField';
import {BodyText} from 'components/text';
import {MAX_NOTE_LENGTH, MAX_TITLE_LENGTH, type Shot} from 'domain/shot';
import {useDisclosure} from 'hooks/useDisclosure';
import {useShotActions} from 'hooks/useShots';

/** Counts code points, so an emoji outside the BMP is one character. */
function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(text => [...text].length <= maxLength, `Use ${maxLength} characters or fewer.`);
}

const shotTextSchema = z.object({title: createTextSchema(MAX_TITLE_LENGTH), note: createTextSchema(MAX_NOTE_LENGTH)});

interface EditShotSheetProps {
  shot: Shot;
  onClose: () => void;
}

export function EditShotSheet({shot, onClose}: EditShotSheetProps): ReactNode {
  const {saveText} = useShotActions(shot);
  const [isConfirming, openConfirmation, closeConfirmation] = useDisclosure();
  const {control, handleSubmit, setFocus, formState} = useForm({
    resolver: zodResolver(shotTextSchema),
    defaultValues: {title: shot.title, note: shot.note},
    mode: 'onChange',
  });
  const {isDirty, isSubmitting} = formState;

  function handleNext(): void {
    setFocus('note');
  }

  function handleSave(): Promise<unknown> {
    return handleSubmit(async text => {
      if (await saveText(text)) {
        onClose();
      }
    })();
  }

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
    <Sheet title="Name and notes" onClose={isDirty ? openConfirmation : onClose}>
      <InputField
        control={control}
        name="title"
        label="Name"
        placeholder="Green arc over the lake"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={handleNext}
      />
      <InputField
        control={control}
        name="note"
        label="Notes"
        placeholder="Where you stood, what you saw"
        multiline
        style={{minHeight: 110, maxHeight: 180, textAlignVertical: 'top'}}
      />
      <ActionButton label="Save" isBusy={isSubmitting} onPress={handleSave} />
    </Sheet>
  );
}
