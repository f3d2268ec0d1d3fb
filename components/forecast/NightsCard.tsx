import {Fragment, type ReactNode} from 'react';

import {Card} from 'components/content/Card';
import {VerdictBadge} from 'components/content/VerdictBadge';
import {Column, Row, Separator} from 'components/core';
import {MoonIcon} from 'components/sky/MoonIcon';
import {BodyText, CaptionText, SecondaryText} from 'components/text';
import {describeNightDetails, describeNightWindow, formatNightName} from 'content/forecast/nights';
import type {NightOutlook} from 'domain/outlook';
import {useConditions} from 'hooks/useConditions';
import {useFormatter} from 'hooks/useFormatter';
import {useHasLargeText} from 'hooks/useHasLargeText';

const MOON_RADIUS = 6;

interface NightRowProps {
  night: NightOutlook;
  name: string;
  isStale: boolean;
}

interface NightsCardProps {
  nights: NightOutlook[];
  isStale: boolean;
}

function NightRow({night, name, isStale}: NightRowProps): ReactNode {
  const {conditions, location} = useConditions();
  const formatter = useFormatter(location.timeZone);
  const hasLargeText = useHasLargeText();
  const windowText = describeNightWindow(night, conditions.time, formatter);
  const details = night.darkness && describeNightDetails(night, conditions.time);
  return (
    <Column
      accessible
      role="group"
      aria-label={`${name}: ${night.verdict ?? 'Unknown'}. ${windowText}.${details ? ` ${details}.` : ''}`}
      gap={8}
      style={hasLargeText ? {alignItems: 'flex-start'} : {flexDirection: 'row', alignItems: 'center'}}>
      <Column style={{flexGrow: 1, flexShrink: 1, alignSelf: 'stretch'}}>
        <BodyText weight="bold" color={isStale ? 'text.stale' : 'text'}>
          {name}
        </BodyText>
        <SecondaryText color={isStale ? 'text.stale' : 'text.muted'}>{windowText}</SecondaryText>
        {details !== null && (
          <Row gap={6} style={{marginTop: 2}}>
            <MoonIcon radius={MOON_RADIUS} moon={night.moon} isSouthern={location.lat < 0} />
            <CaptionText color="text.stale">{details}</CaptionText>
          </Row>
        )}
      </Column>
      <VerdictBadge verdict={night.verdict} isStale={isStale} />
    </Column>
  );
}

export function NightsCard({nights, isStale}: NightsCardProps): ReactNode {
  return (
    <Card gap={10} paddingVertical={14}>
      {nights.map((night, index) => (
        <Fragment key={night.date}>
          {index > 0 && <Separator />}
          <NightRow night={night} name={formatNightName(night, index)} isStale={isStale} />
        </Fragment>
      ))}
    </Card>
  );
}
