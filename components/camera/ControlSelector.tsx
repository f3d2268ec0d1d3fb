import type {ReactNode} from 'react';

import {LabeledValue} from 'components/camera/LabeledValue';
import {Row} from 'components/core';
import {RadioOption} from 'components/form/RadioOption';
import {CONTROL_LABELS} from 'content/camera/controls';
import {CONTROL_NAMES, type ControlName} from 'domain/exposure/request';

interface ControlSelectorProps {
  values: Record<ControlName, string>;
  selected: ControlName;
  onSelect: (control: ControlName) => void;
}

/** Shows the four settings, and selects the one that the ruler changes. */
export function ControlSelector({values, selected, onSelect}: ControlSelectorProps): ReactNode {
  function renderControl(control: ControlName): ReactNode {
    const {short, full} = CONTROL_LABELS[control];

    return (
      <RadioOption
        key={control}
        value={control}
        isSelected={control === selected}
        aria-label={`${full} ${values[control]}`}
        onSelect={onSelect}
        style={{flex: 1, paddingTop: 12, paddingBottom: 4}}>
        <LabeledValue label={short} value={values[control]} color={control === selected ? 'accent' : 'text'} />
      </RadioOption>
    );
  }

  return (
    <Row role="radiogroup" aria-label="Setting">
      {CONTROL_NAMES.map(renderControl)}
    </Row>
  );
}
