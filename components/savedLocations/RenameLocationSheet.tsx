import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import {ActionButton} from 'components/content/ActionButton';
import {Sheet} from 'components/content/Sheet';
import {InputField} from 'components/form/InputField';
import {BodyText} from 'components/text';
import {MAX_LOCATION_NAME_LENGTH, type SavedLocation} from 'domain/location';
import {useDisclosure} from 'hooks/useDisclosure';
import {useLocations} from 'hooks/useLocations';

const nameFormSchema = z.object({
  name: z
    .string()
    .normalize()
    .overwrite(name => name.replace(/\s+/g, ' ').trim())
    .min(1, 'Enter a name.')
    // Counts code points, so that an emoji is one character.
    .refine(
      name => [...name].length <= MAX_LOCATION_NAME_LENGTH,
      `A name can have up to ${MAX_LOCATION_NAME_LENGTH} characters.`,
    ),
});

interface RenameLocationSheetProps {
  location: SavedLocation;
  onClose: () => void;
}

export function RenameLocationSheet({location, onClose}: RenameLocationSheetProps): ReactNode {
  const {renameLocation} = useLocations();
  const [isConfirmingDiscard, askToDiscard, resumeEditing] = useDisclosure();
  const {
    control,
    handleSubmit,
    formState: {isDirty, isSubmitting},
  } = useForm({resolver: zodResolver(nameFormSchema), defaultValues: {name: location.name}, mode: 'onChange'});

  function handleSave(): void {
    void handleSubmit(async ({name}) => {
      if (await renameLocation(location.id, name)) {
        onClose();
      }
    })();
  }

  // The question reuses the mounted Sheet: iOS cannot present a modal while it dismisses another.
  if (isConfirmingDiscard) {
    return (
      <Sheet title="Discard the new name?" onClose={resumeEditing}>
        <BodyText color="text.muted">{`This place will still be called ${location.name}.`}</BodyText>
        <ActionButton variant="destructive" label="Discard" onPress={onClose} />
        <ActionButton variant="plain" label="Keep editing" onPress={resumeEditing} />
      </Sheet>
    );
  }
  return (
    <Sheet title="Rename" onClose={isDirty ? askToDiscard : onClose}>
      <InputField
        control={control}
        name="name"
        label="Name"
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={handleSave}
      />
      <ActionButton label="Save" onPress={handleSave} isBusy={isSubmitting} />
    </Sheet>
  );
}
