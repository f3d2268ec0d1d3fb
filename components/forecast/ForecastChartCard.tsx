import {type ReactNode, useMemo} from 'react';

import {Card} from 'components/content/Card';
import {MeasuredWidth} from 'components/core';
import {ForecastChart} from 'components/forecast/ForecastChart';
import {ForecastLegend} from 'components/forecast/ForecastLegend';
import {describePeakNight} from 'content/forecast/nights';
import type {NightOutlook} from 'domain/outlook';
import {useConditions} from 'hooks/useConditions';

interface ForecastChartCardProps {
  nights: NightOutlook[];
  isStale: boolean;
  isCloudHighlighted: boolean;
}

export function ForecastChartCard({nights, isStale, isCloudHighlighted}: ForecastChartCardProps): ReactNode {
  const {conditions, location} = useConditions();
  const title = useMemo(() => describePeakNight(nights, conditions, location.timeZone), [nights, conditions, location]);
  return (
    <Card title={title} gap={8}>
      <MeasuredWidth>
        {width => (
          <ForecastChart width={width} nights={nights} isStale={isStale} isCloudHighlighted={isCloudHighlighted} />
        )}
      </MeasuredWidth>
      <ForecastLegend />
    </Card>
  );
}
