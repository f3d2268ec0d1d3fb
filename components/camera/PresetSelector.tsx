import type {ReactNode} from 'react';

import {Icon, Row} from 'components/core';
import {RadioOption} from 'components/form/RadioOption';
import {SecondaryText} from 'components/text';
import {PRESET_NAMES, type PresetName} from 'domain/exposure/request';
import {useHasLargeText} from 'hooks/useHasLargeText';
import {PALETTE} from 'theme/colors';
import {MIN_TOUCH_SIZE} from 'theme/layout';

interface PresetSelectorProps {
  /** Null for custom settings. */
  selected: PresetName | null;
  suggested: PresetName;
  onSelect: (preset: PresetName) => void;
}

export function PresetSelector({selected, suggested, onSelect}: PresetSelectorProps): ReactNode {
  const hasLargeText = useHasLargeText();

  function renderPreset(preset: PresetName): ReactNode {
    const isSelected = preset === selected;

    return (
      <RadioOption
        key={preset}
        value={preset}
        isSelected={isSelected}
        aria-label={preset === suggested ? `${preset}, suggested` : preset}
        onSelect={onSelect}
        style={{borderRadius: MIN_TOUCH_SIZE / 2, backgroundColor: PALETTE[isSelected ? 'accent' : 'surface.raised']}}>
        <Row gap={5} paddingHorizontal={hasLargeText ? 10 : 16}>
          {preset === suggested && <Icon name="sparkles" size={13} color={isSelected ? 'background' : 'accent'} />}
          <SecondaryText color={isSelected ? 'background' : 'text'} weight="bold" isCompact>
            {preset}
          </SecondaryText>
        </Row>
      </RadioOption>
    );
  }

  return (
    <Row role="radiogroup" aria-label="Preset" justify="center" gap={8}>
      {PRESET_NAMES.map(renderPreset)}
    </Row>
  );
}
