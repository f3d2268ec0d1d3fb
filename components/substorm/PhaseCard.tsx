import type {ReactNode} from 'react';

import {Badge} from 'components/content/Badge';
import {Card} from 'components/content/Card';
import {Column, Row} from 'components/core';
import {PhaseTrack} from 'components/substorm/PhaseTrack';
import {CaptionText, SecondaryText, TitleText} from 'components/text';
import {formatAge} from 'content/format';
import {composeSubstormAdvice, describePhase} from 'content/substorm/phase';
import {useConditions} from 'hooks/useConditions';
import {useFormatter} from 'hooks/useFormatter';
import {SUBSTORM_PHASE_COLORS} from 'theme/colors';

interface PhaseCardProps {
  isOffline: boolean;
}

export function PhaseCard({isOffline}: PhaseCardProps): ReactNode {
  const {conditions, location} = useConditions();
  const formatter = useFormatter(location.timeZone);
  const {bz, substorm, time} = conditions;
  const {phase, magnetometer} = substorm;
  const {headline, detail} = describePhase(conditions, formatter);
  const isStale = isOffline || phase === 'Unknown';
  const color = isStale ? 'text.stale' : SUBSTORM_PHASE_COLORS[phase];
  // The phase is as old as the older of its two inputs.
  const age = bz && magnetometer && formatAge(Math.min(bz.updatedAt, magnetometer.updatedAt), time);
  return (
    <Card gap={10}>
      <Row justify="space-between">
        <Badge label={phase} color={color} />
        {age !== null && (
          <CaptionText color="text.stale" aria-label={`Age of the data: ${age}`}>
            {age}
          </CaptionText>
        )}
      </Row>
      <Column gap={4}>
        <TitleText role="heading" color={isStale ? 'text.stale' : 'text'}>
          {headline}
        </TitleText>
        {phase !== 'Unknown' && (
          <SecondaryText color={isStale ? 'text.muted' : 'text'}>
            {composeSubstormAdvice(conditions, location.timeZone, formatter)}
          </SecondaryText>
        )}
        <SecondaryText>{detail}</SecondaryText>
      </Column>
      <PhaseTrack phase={phase} color={color} />
    </Card>
  );
}
