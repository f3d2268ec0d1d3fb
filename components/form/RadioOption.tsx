import type {ReactNode} from 'react';

import {TouchTarget, type TouchTargetProps} from 'components/core';

interface RadioOptionProps<Value> extends Omit<TouchTargetProps, 'onPress'> {
  value: Value;
  isSelected: boolean;
  onSelect: (value: Value) => unknown;
}

/** One option of a radio group. It has no appearance of its own. */
export function RadioOption<Value>({value, isSelected, onSelect, ...targetProps}: RadioOptionProps<Value>): ReactNode {
  function handlePress(): void {
    onSelect(value);
  }

  return <TouchTarget {...targetProps} role="radio" aria-checked={isSelected} onPress={handlePress} />;
}
