import {type ComponentRef, type ReactNode, type Ref, useState} from 'react';
import {TextInput, type TextInputProps} from 'react-native';

import {Column, Icon, type IconName, Row} from 'components/core';
import {CaptionText, SecondaryText} from 'components/text';
import {PALETTE} from 'theme/colors';
import {CONTROL_RADIUS} from 'theme/layout';
import {FONT_FAMILIES, TEXT_VARIANTS} from 'theme/typography';

export interface LabeledInputProps extends Omit<TextInputProps, 'onBlur' | 'onFocus'> {
  label: string;
  icon?: IconName;
  errorMessage?: string;
  onBlur?: () => void;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function LabeledInput({label, icon, errorMessage, onBlur, style, ...inputProps}: LabeledInputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? PALETTE.accent : PALETTE.divider;

  function handleFocus(): void {
    setIsFocused(true);
  }

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Column gap={6}>
      <CaptionText weight="bold" aria-hidden>
        {label}
      </CaptionText>
      <Row
        background="surface.raised"
        radius={CONTROL_RADIUS}
        paddingHorizontal={14}
        gap={10}
        style={{borderWidth: 1, borderColor: errorMessage === undefined ? validBorderColor : PALETTE.error}}>
        {icon && <Icon name={icon} size={18} color="text.muted" />}
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          placeholderTextColor={PALETTE['text.stale']}
          selectionColor={PALETTE.accent}
          maxFontSizeMultiplier={TEXT_VARIANTS.body.maxScale}
          {...inputProps}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            {
              flex: 1,
              minWidth: 0,
              paddingVertical: 15,
              outlineWidth: 0,
              outlineStyle: 'solid',
              color: PALETTE.text,
              fontFamily: FONT_FAMILIES.regular,
              fontSize: TEXT_VARIANTS.body.fontSize,
            },
            style,
          ]}
        />
      </Row>
      {errorMessage !== undefined && (
        <SecondaryText role="alert" color="error">
          {errorMessage}
        </SecondaryText>
      )}
    </Column>
  );
}
