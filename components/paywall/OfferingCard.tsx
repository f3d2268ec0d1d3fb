import type {ReactNode} from 'react';

import {Card} from 'components/content/Card';
import {Icon, Row, TouchTarget} from 'components/core';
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
  function handlePress(): void {
    onSelect(offering);
  }

  return (
    <TouchTarget
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={handlePress}
      style={{flexGrow: 1}}>
      <Card
        gap={0}
        padding={13}
        style={{flexGrow: 1, borderWidth: 2, borderColor: isSelected ? PALETTE.accent : PALETTE.surface}}>
        <Row justify="space-between">
          <CaptionText weight="bold">{PERIOD_TEXT[offering.period].name}</CaptionText>
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={16}
            color={isSelected ? 'accent' : 'text.stale'}
          />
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
    </TouchTarget>
  );
}
