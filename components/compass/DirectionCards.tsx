import type {ReactNode} from 'react';

import {Card} from 'components/content/Card';
import {CardPair} from 'components/content/CardPair';
import {CaptionText, SecondaryText, TitleText} from 'components/text';
import {describeElevation, formatCompassPoint} from 'content/direction';
import {capitalizeText, formatNumber} from 'content/format';
import type {LookTarget} from 'domain/compass/lookTarget';

interface DirectionCardProps {
  label: string;
  value: string;
  detail: string;
  isStale: boolean;
}

interface DirectionCardsProps {
  target: LookTarget;
  locationName: string;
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

export function DirectionCards({target: {bearing, elevation}, locationName, isStale}: DirectionCardsProps): ReactNode {
  return (
    <CardPair>
      <DirectionCard
        label="Look here"
        value={`${formatCompassPoint(bearing)} ${formatNumber(bearing)}°`}
        detail={`True bearing from ${locationName}`}
        isStale={isStale}
      />
      <DirectionCard
        label="How high"
        value={`${formatNumber(elevation)}°`}
        detail={capitalizeText(describeElevation(elevation))}
        isStale={isStale}
      />
    </CardPair>
  );
}
