import {type ReactNode, useMemo} from 'react';

import {Card} from 'components/content/Card';
import {Icon, MeasuredWidth, Row} from 'components/core';
import {FieldChart} from 'components/substorm/FieldChart';
import {CaptionText} from 'components/text';
import {describeField} from 'content/substorm/magnetometer';
import {computeSubstormTimeline} from 'domain/substormTimeline';
import {useConditions} from 'hooks/useConditions';
import {useFormatter} from 'hooks/useFormatter';
import {CHART_COLORS} from 'theme/charts';

interface FieldCardProps {
  isOffline: boolean;
}

export function FieldCard({isOffline}: FieldCardProps): ReactNode {
  const {conditions, location} = useConditions();
  const formatter = useFormatter(location.timeZone);
  const {substorm, series, time} = conditions;
  const {magnetometer} = substorm;
  const timeline = useMemo(
    () => computeSubstormTimeline(magnetometer, series.bz, time),
    [magnetometer, series.bz, time],
  );
  const source = magnetometer && (
    <CaptionText
      color="text.stale"
      isCompact
      style={{flexShrink: 0}}>{`GOES-${magnetometer.satellite} Hp`}</CaptionText>
  );
  return (
    <Card title={describeField(conditions, formatter)} accessory={source} gap={10}>
      <MeasuredWidth>
        {width => (
          <FieldChart
            width={width}
            timeline={timeline}
            baselineHp={magnetometer?.baselineHp ?? null}
            formatter={formatter}
            isOffline={isOffline}
          />
        )}
      </MeasuredWidth>
      {timeline.rises.length > 0 && (
        <Row aria-hidden gap={4}>
          <Icon name="triangle" size={10} color={CHART_COLORS.hpRise} />
          <CaptionText color="text.stale">Sudden rise on the night side</CaptionText>
        </Row>
      )}
    </Card>
  );
}
