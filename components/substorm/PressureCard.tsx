import type {ReactNode} from 'react';

import {Card} from 'components/content/Card';
import {Column} from 'components/core';
import {PressureDial} from 'components/substorm/PressureDial';
import {CaptionText, HeadingText, SecondaryText} from 'components/text';
import {formatNumber} from 'content/format';
import {describePressure} from 'content/substorm/pressure';
import {useConditions} from 'hooks/useConditions';
import {useHasLargeText} from 'hooks/useHasLargeText';

interface PressureCardProps {
  isOffline: boolean;
}

export function PressureCard({isOffline}: PressureCardProps): ReactNode {
  const {pressure} = useConditions().conditions;
  const hasLargeText = useHasLargeText();
  const pressureNpa = pressure?.value ?? null;
  const {level, note, color} = describePressure(pressureNpa);
  const isStale = isOffline || pressure === null || pressure.isStale;
  const textColor = isStale ? 'text.stale' : 'text';
  const valueLabel = pressure ? `${formatNumber(pressureNpa, 1)} nanopascals${isStale ? ', out of date' : ''}. ` : '';
  return (
    <Card
      accessible
      role="img"
      aria-label={`Solar wind pressure: ${valueLabel}${level}. ${note}.`}
      gap={18}
      style={!hasLargeText && {flexDirection: 'row', alignItems: 'center'}}>
      <PressureDial pressureNpa={pressureNpa} color={isStale ? 'text.stale' : color} valueColor={textColor} />
      <Column style={{flexShrink: 1}}>
        <CaptionText weight="bold">Solar wind pressure</CaptionText>
        <HeadingText color={textColor}>{level}</HeadingText>
        <SecondaryText color={isStale ? 'text.stale' : 'text.muted'}>{note}</SecondaryText>
      </Column>
    </Card>
  );
}
