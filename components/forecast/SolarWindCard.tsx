import type {ReactNode} from 'react';

import {Card} from 'components/content/Card';
import {ExplanationButton} from 'components/content/ExplanationButton';
import {Column, MeasuredWidth, Row} from 'components/core';
import {WindTransitChart} from 'components/forecast/WindTransitChart';
import {CaptionText, HeadingText, SecondaryText} from 'components/text';
import {describeArrival, describeWindInTransit, WIND_TRANSIT_EXPLANATION} from 'content/forecast/windTransit';
import {formatAge, formatBz, formatNumber} from 'content/format';
import {getFreshValue, type Reading} from 'domain/freshness';
import {computeWindTransit} from 'domain/windTransit';
import {useConditions} from 'hooks/useConditions';
import {useFormatter} from 'hooks/useFormatter';
import {useHasLargeText} from 'hooks/useHasLargeText';
import {GAP} from 'theme/layout';

interface WindValueProps {
  name: string;
  valueText: string;
  unit: string;
  isStale: boolean;
}

interface SolarWindCardProps {
  isOffline: boolean;
}

function WindValue({name, valueText, unit, isStale}: WindValueProps): ReactNode {
  return (
    <Row accessible role="group" aria-label={`${name}: ${valueText} ${unit}`} align="baseline" gap={4}>
      <HeadingText color={isStale ? 'text.stale' : 'text'}>{valueText}</HeadingText>
      <CaptionText color="text.stale">{unit}</CaptionText>
    </Row>
  );
}

export function SolarWindCard({isOffline}: SolarWindCardProps): ReactNode {
  const {conditions, location} = useConditions();
  const formatter = useFormatter(location.timeZone);
  const {windSpeed, bz, density, series, time} = conditions;
  const transit = computeWindTransit(windSpeed, series.bz, time);
  const ValueList = useHasLargeText() ? Column : Row;
  const age = windSpeed ? formatAge(windSpeed.updatedAt, time) : '';

  function isStale(reading: Reading | null): boolean {
    return isOffline || getFreshValue(reading) === null;
  }

  return (
    <Card
      title={describeArrival(transit, time, formatter)}
      accessory={
        <ExplanationButton explanation={WIND_TRANSIT_EXPLANATION} caption={age} style={{marginVertical: -GAP}} />
      }>
      <SecondaryText style={{marginTop: -10}}>{describeWindInTransit(transit)}</SecondaryText>
      <MeasuredWidth>
        {width => <WindTransitChart width={width} transit={transit} formatter={formatter} isStale={isStale(bz)} />}
      </MeasuredWidth>
      <ValueList justify="space-between" wrap style={{columnGap: GAP}}>
        <WindValue
          name="Speed"
          valueText={formatter.formatSpeed(windSpeed?.value)}
          unit={formatter.speedUnit}
          isStale={isStale(windSpeed)}
        />
        <WindValue name="Magnetic field" valueText={formatBz(bz?.value)} unit="nT Bz" isStale={isStale(bz)} />
        <WindValue
          name="Density"
          valueText={formatNumber(density?.value, 1)}
          unit="per cm³"
          isStale={isStale(density)}
        />
      </ValueList>
    </Card>
  );
}
