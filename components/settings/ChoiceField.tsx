import type {ReactNode} from 'react';
import {type FieldPathByValue, useController} from 'react-hook-form';

import {ListRow} from 'components/content/ListRow';
import {Column} from 'components/core';
import {SegmentedControl, type SegmentOption} from 'components/form/SegmentedControl';
import type {SettingsControl, SettingsFormValues} from 'hooks/useSettingsForm';

interface ChoiceFieldProps {
  control: SettingsControl;
  name: FieldPathByValue<SettingsFormValues, string>;
  title: string;
  subtitle?: string;
  options: SegmentOption<string>[];
}

/** A titled SegmentedControl bound to one field of the settings form. */
export function ChoiceField({control, name, title, subtitle, options}: ChoiceFieldProps): ReactNode {
  const {value, onChange} = useController({control, name}).field;
  return (
    <Column style={{paddingBottom: 14}}>
      <ListRow title={title} subtitle={subtitle} />
      <SegmentedControl label={title} options={options} value={value} onChange={onChange} background="background" />
    </Column>
  );
}
