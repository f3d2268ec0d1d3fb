import type {ReactNode} from 'react';

import {Column, Row} from 'components/core';
import {RadioOption} from 'components/form/RadioOption';
import {CaptionText, SecondaryText} from 'components/text';
import {MIN_TOUCH_SIZE} from 'theme/layout';

const OPTION_MARGIN = 2;

interface GridOption {
  value: number;
  label: string;
  isDisabled?: boolean;
}

interface OptionGridProps {
  label: string;
  options: GridOption[];
  columnCount: number;
  value: number;
  onChange: (value: number) => void;
}

export function OptionGrid({label, options, columnCount, value, onChange}: OptionGridProps): ReactNode {
  function renderOption(option: GridOption): ReactNode {
    const isSelected = option.value === value;

    return (
      <RadioOption
        key={option.value}
        value={option.value}
        isSelected={isSelected}
        disabled={option.isDisabled}
        onSelect={onChange}
        style={{flexBasis: `${Math.floor(100 / columnCount) - 1}%`, flexGrow: 1, padding: OPTION_MARGIN}}>
        <Column
          background={isSelected ? 'accent' : 'surface.raised'}
          radius={12}
          justify="center"
          style={{minHeight: MIN_TOUCH_SIZE}}>
          <SecondaryText color={isSelected ? 'background' : 'text'} weight="bold" align="center" isCompact>
            {option.label}
          </SecondaryText>
        </Column>
      </RadioOption>
    );
  }

  return (
    <Column gap={4}>
      <CaptionText weight="bold">{label}</CaptionText>
      <Row role="radiogroup" aria-label={label} wrap style={{marginHorizontal: -OPTION_MARGIN}}>
        {options.map(renderOption)}
      </Row>
    </Column>
  );
}
