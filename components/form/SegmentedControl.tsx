import type {ReactNode} from 'react';

import {Row, TouchTarget} from 'components/core';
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

    function handlePress(): void {
      onChange(option.value);
    }

    return (
      <TouchTarget
        key={option.value}
        role="radio"
        aria-checked={isSelected}
        onPress={handlePress}
        style={{
          flex: 1,
          paddingHorizontal: 6,
          borderRadius: CONTROL_RADIUS - TRACK_PADDING,
          backgroundColor: isSelected ? PALETTE.divider : undefined,
        }}>
        <BodyText weight="bold" align="center" color={isSelected ? 'text' : 'text.muted'} isCompact>
          {option.label}
        </BodyText>
      </TouchTarget>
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
