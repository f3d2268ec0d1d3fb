import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import {ActionButton} from 'components/content/ActionButton';
import {FormSheet} from 'components/form/FormSheet';
import {InputField} from 'components/form/InputField';
import {MAX_NOTE_LENGTH, MAX_TITLE_LENGTH, type Shot} from 'domain/shot';
import {useShotActions} from 'hooks/camera/useShotActions';
import {countCodePoints} from 'utils/text';

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(text => countCodePoints(text) <= maxLength, `Use ${maxLength} characters or fewer.`);
}

const shotTextSchema = z.object({title: createTextSchema(MAX_TITLE_LENGTH), note: createTextSchema(MAX_NOTE_LENGTH)});

interface EditShotSheetProps {
  shot: Shot;
  onClose: () => void;
}

export function EditShotSheet({shot, onClose}: EditShotSheetProps): ReactNode {
  const {saveText} = useShotActions(shot);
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

  return (
    <FormSheet title="Name and notes" isDirty={isDirty} onClose={onClose}>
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
    </FormSheet>
  );
}
