import type {ReactNode} from 'react';

import {Card} from 'components/content/Card';
import {CardPair} from 'components/content/CardPair';
import {Skeleton} from 'components/content/Skeleton';
import {CaptionText, SecondaryText, TitleText} from 'components/text';
import {describeElevation, formatCompassPoint} from 'content/direction';
import {capitalizeText, formatNumber} from 'content/format';
import type {LookTarget} from 'domain/compass/lookTarget';

const CARD_HEIGHT = 124;

interface DirectionCardProps {
  label: string;
  value: string;
  detail: string;
  isStale: boolean;
}

interface DirectionCardsProps {
  target: LookTarget;
  locationName: string;
  isLoading: boolean;
  isStale: boolean;
}

function DirectionCard({label, value, detail, isStale}: DirectionCardProps): ReactNode {
  return (
    <Card accessible gap={2} style={{flexGrow: 1}}>
      <CaptionText weight="bold">{label}</CaptionText>
      <TitleText color={isStale ? 'text.stale' : 'text'}>{value}</TitleText>
      <SecondaryText>{detail}</SecondaryText>
    </Card>
  );
}

export function DirectionCards({
  target: {bearing, elevation},
  locationName,
  isLoading,
  isStale,
}: DirectionCardsProps): ReactNode {
  if (isLoading) {
    return (
      <CardPair>
        <Skeleton height={CARD_HEIGHT} />
        <Skeleton height={CARD_HEIGHT} />
      </CardPair>
    );
  }
  return (
    <CardPair>
      <DirectionCard
        label="Look here"
        value={`${formatCompassPoint(bearing)} ${formatNumber(bearing)}°`}
        detail={`True bearing from ${locationName}`}
        isStale={isStale}
      />
      <DirectionCard
        label="Brightest at"
        value={`${formatNumber(elevation)}°`}
        detail={capitalizeText(describeElevation(elevation))}
        isStale={isStale}
      />
    </CardPair>
  );
}
