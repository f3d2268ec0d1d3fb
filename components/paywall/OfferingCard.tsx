import type {ReactNode} from 'react';

import {Card} from 'components/content/Card';
import {Row} from 'components/core';
import {RadioIndicator} from 'components/form/RadioIndicator';
import {RadioOption} from 'components/form/RadioOption';
import {CaptionText, SecondaryText, TitleText} from 'components/text';
import {describeOffering, formatPrice, PERIOD_TEXT} from 'content/paywall';
import type {Offering} from 'services/billing';
import {PALETTE} from 'theme/colors';

interface OfferingCardProps {
  offering: Offering;
  savingLabel: string | null;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: (offering: Offering) => void;
}

export function OfferingCard({offering, savingLabel, isSelected, isDisabled, onSelect}: OfferingCardProps): ReactNode {
  return (
    <RadioOption
      value={offering}
      isSelected={isSelected}
      disabled={isDisabled}
      onSelect={onSelect}
      style={{flexGrow: 1}}>
      <Card
        gap={0}
        padding={13}
        style={{flexGrow: 1, borderWidth: 2, borderColor: isSelected ? PALETTE.accent : PALETTE.surface}}>
        <Row justify="space-between">
          <CaptionText weight="bold">{PERIOD_TEXT[offering.period].name}</CaptionText>
          <RadioIndicator isSelected={isSelected} size={16} />
        </Row>
        <TitleText numberOfLines={1} adjustsFontSizeToFit>
          {formatPrice(offering.price, offering.currencyCode)}
        </TitleText>
        <SecondaryText>{describeOffering(offering)}</SecondaryText>
      </Card>
      {savingLabel !== null && (
        <Row
          background="accent"
          radius={10}
          paddingHorizontal={8}
          paddingVertical={1}
          style={{position: 'absolute', top: -8, left: 14}}>
          <CaptionText weight="black" color="background" isCompact>
            {savingLabel}
          </CaptionText>
        </Row>
      )}
    </RadioOption>
  );
}
