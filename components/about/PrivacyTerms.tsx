import type {ReactNode} from 'react';

import {Column} from 'components/core';
import {BodyText, SecondaryText} from 'components/text';
import {PRIVACY_TERMS} from 'content/about/privacy';

export function PrivacyTerms(): ReactNode {
  return (
    <Column gap={16} paddingVertical={14}>
      {PRIVACY_TERMS.map(({title, text}) => (
        <Column key={title} gap={2}>
          <BodyText weight="bold">{title}</BodyText>
          <SecondaryText>{text}</SecondaryText>
        </Column>
      ))}
    </Column>
  );
}
