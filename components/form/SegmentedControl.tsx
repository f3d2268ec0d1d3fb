import type {ReactNode} from 'react';

import {Row} from 'components/core';
import {RadioOption} from 'components/form/RadioOption';
import {BodyText} from 'components/text';
import {type ColorToken, PALETTE} from 'theme/colors';
import {CONTROL_RADIUS} from 'theme/layout';

const TRACK_PADDING = 3;

export interface SegmentOption<Value extends string> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  background?: ColorToken;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  background = 'surface',
}: SegmentedControlProps<Value>): ReactNode {
  function renderOption(option: SegmentOption<Value>): ReactNode {
    const isSelected = option.value === value;

    return (
      <RadioOption
        key={option.value}
        value={option.value}
        isSelected={isSelected}
        onSelect={onChange}
        style={{
          flex: 1,
          paddingHorizontal: 6,
          borderRadius: CONTROL_RADIUS - TRACK_PADDING,
          backgroundColor: isSelected ? PALETTE.divider : undefined,
        }}>
        <BodyText weight="bold" align="center" color={isSelected ? 'text' : 'text.muted'} isCompact>
          {option.label}
        </BodyText>
      </RadioOption>
    );
  }

  return (
    <Row
      role="radiogroup"
      aria-label={label}
      align="stretch"
      background={background}
      radius={CONTROL_RADIUS}
      padding={TRACK_PADDING}>
      {options.map(renderOption)}
    </Row>
  );
}
