import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {Platform, type TextInputProps} from 'react-native';

import {ActionButton} from 'components/content/ActionButton';
import {InputField} from 'components/form/InputField';
import {coordinateFormSchema} from 'components/location/coordinateFormSchema';
import {SecondaryText} from 'components/text';
import {AXIS_TEXT} from 'content/location';
import {describePosition} from 'domain/cities/nearestCity';
import type {NamedLocation} from 'domain/location';

/** The numeric keypads lack the minus sign or the hemisphere letters. */
const KEYBOARD_PROPS = {
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password',
  autoCapitalize: 'characters',
  autoCorrect: false,
} satisfies TextInputProps;

interface CoordinateFormProps {
  onSelect: (location: NamedLocation) => unknown;
}

export function CoordinateForm({onSelect}: CoordinateFormProps): ReactNode {
  const {control, handleSubmit, setFocus} = useForm({
    resolver: zodResolver(coordinateFormSchema),
    defaultValues: {lat: '', lon: ''},
  });

  function handleNext(): void {
    setFocus('lon');
  }

  function handleConfirm(): void {
    void handleSubmit(coordinates => onSelect(describePosition(coordinates)))();
  }

  return (
    <>
      <InputField
        {...KEYBOARD_PROPS}
        control={control}
        name="lat"
        label={AXIS_TEXT.lat.label}
        placeholder={AXIS_TEXT.lat.example}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={handleNext}
      />
      <InputField
        {...KEYBOARD_PROPS}
        control={control}
        name="lon"
        label={AXIS_TEXT.lon.label}
        placeholder={AXIS_TEXT.lon.example}
        returnKeyType="done"
        onSubmitEditing={handleConfirm}
      />
      <SecondaryText>You can also paste both numbers from a map app into one field.</SecondaryText>
      <ActionButton label="Use these coordinates" onPress={handleConfirm} />
    </>
  );
}
