import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import {ActionButton} from 'components/content/ActionButton';
import {FormSheet} from 'components/form/FormSheet';
import {InputField} from 'components/form/InputField';
import {MAX_LOCATION_NAME_LENGTH, type SavedLocation} from 'domain/location';
import {useLocations} from 'hooks/location/useLocations';
import {countCodePoints} from 'utils/text';

const nameFormSchema = z.object({
  name: z
    .string()
    .normalize()
    .overwrite(name => name.replace(/\s+/g, ' ').trim())
    .min(1, 'Enter a name.')
    .refine(
      name => countCodePoints(name) <= MAX_LOCATION_NAME_LENGTH,
      `A name can have up to ${MAX_LOCATION_NAME_LENGTH} characters.`,
    ),
});

interface RenameLocationSheetProps {
  location: SavedLocation;
  onClose: () => void;
}

export function RenameLocationSheet({location, onClose}: RenameLocationSheetProps): ReactNode {
  const {renameLocation} = useLocations();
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

  return (
    <FormSheet title="Rename" isDirty={isDirty} onClose={onClose}>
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
    </FormSheet>
  );
}
