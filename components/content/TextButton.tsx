import type {ReactNode} from 'react';

import {TouchTarget} from 'components/core';
import {SecondaryText} from 'components/text';

export interface TextButtonProps {
  label: string;
  onPress: () => unknown;
}

/** A short action at the end of a row, such as "Retry". */
export function TextButton({label, onPress}: TextButtonProps): ReactNode {
  return (
    <TouchTarget onPress={onPress}>
      <SecondaryText color="accent" weight="bold" align="right" isCompact>
        {label}
      </SecondaryText>
    </TouchTarget>
  );
}
