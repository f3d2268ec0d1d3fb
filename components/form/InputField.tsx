import type {ReactNode} from 'react';
import {type Control, type FieldPathByValue, type FieldValues, useController} from 'react-hook-form';

import {LabeledInput, type LabeledInputProps} from 'components/form/LabeledInput';

interface InputFieldProps<Values extends FieldValues, Output> extends LabeledInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A LabeledInput bound to one string field of a react-hook-form form. */
export function InputField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: InputFieldProps<Values, Output>): ReactNode {
  const {
    field: {ref, value, onChange, onBlur},
    fieldState,
  } = useController({control, name});
  return (
    <LabeledInput
      {...inputProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
    />
  );
}
