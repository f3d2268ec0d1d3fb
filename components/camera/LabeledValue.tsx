import type {ReactNode} from 'react';

import {Column} from 'components/core';
import {CaptionText, HeadingText} from 'components/text';
import type {ColorToken} from 'theme/colors';

interface LabeledValueProps {
  label: string;
  value: string;
  color?: ColorToken;
}

export function LabeledValue({label, value, color}: LabeledValueProps): ReactNode {
  return (
    <Column align="center">
      <CaptionText weight="bold" isCompact>
        {label}
      </CaptionText>
      <HeadingText color={color} weight="black" numberOfLines={1} adjustsFontSizeToFit isCompact>
        {value}
      </HeadingText>
    </Column>
  );
}
