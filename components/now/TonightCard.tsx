import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {Card} from 'components/content/Card';
import {OpenMeteoLink} from 'components/content/OpenMeteoLink';
import {Column, Icon, MeasuredWidth, Row, TouchTarget} from 'components/core';
import {TonightChart} from 'components/now/TonightChart';
import {BodyText, CaptionText} from 'components/text';
import {capitalizeText} from 'content/format';
import {describeTonight} from 'content/outlook';
import {describeCloud, describeMoonPhase} from 'content/sky';
import type {NightOutlook, OutlookHour} from 'domain/outlook';
import {useConditions} from 'hooks/useConditions';
import {useFormatter} from 'hooks/useFormatter';
import {useOutlook} from 'hooks/useOutlook';
import type {RootNavigation} from 'routes';
import {GAP} from 'theme/layout';

/** The chart spans at least 19:00 to 06:00, as indexes of the hours from noon. */
const MIN_HOUR_RANGE = {first: 7, last: 17};

interface TonightCardProps {
  isOffline: boolean;
}

function selectChartHours({hours}: NightOutlook): OutlookHour[] {
  const isShown = hours.map(
    (hour, index) => hour.isDark || (index >= MIN_HOUR_RANGE.first && index <= MIN_HOUR_RANGE.last),
  );
  return hours.slice(isShown.indexOf(true), isShown.lastIndexOf(true) + 1);
}

export function TonightCard({isOffline}: TonightCardProps): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const {conditions, location} = useConditions();
  const formatter = useFormatter(location.timeZone);
  const nights = useOutlook();
  const [tonight] = nights;
  const title = describeTonight(nights, conditions.time, formatter);
  const moonPhase = capitalizeText(describeMoonPhase(tonight.moon));
  const cloudSummary = tonight.meanCloud === null ? 'unknown' : describeCloud(tonight.meanCloud);
  const foreignZone = formatter.formatForeignZone();

  function handlePress(): void {
    navigation.navigate('forecast', {section: 'nights'});
  }

  return (
    <Card gap={8}>
      <TouchTarget
        aria-label={`${title}\nAurora: ${tonight.verdict ?? 'unknown'}. Sky: ${cloudSummary}. ${moonPhase}.`}
        onPress={handlePress}>
        <Column gap={10}>
          <Row justify="space-between" gap={GAP}>
            <BodyText weight="bold">{title}</BodyText>
            <Icon name="chevron-forward" size={18} color="text.muted" />
          </Row>
          <MeasuredWidth>
            {width => (
              <TonightChart
                width={width}
                hours={selectChartHours(tonight)}
                time={conditions.time}
                formatter={formatter}
                isStale={isOffline || conditions.kpForecast?.isStale === true}
              />
            )}
          </MeasuredWidth>
        </Column>
      </TouchTarget>
      <Row justify="space-between" wrap style={{columnGap: GAP}}>
        <CaptionText color="text.stale">
          {foreignZone ? `${moonPhase} · Times in ${foreignZone}` : moonPhase}
        </CaptionText>
        <OpenMeteoLink />
      </Row>
    </Card>
  );
}
