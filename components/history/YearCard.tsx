import type {ReactNode} from 'react';

import {Card} from 'components/content/Card';
import {Column, MeasuredWidth, Row} from 'components/core';
import {YearCalendar} from 'components/history/YearCalendar';
import {CaptionText, SecondaryText} from 'components/text';
import {formatCount} from 'content/format';
import {composeYearTitle, describeVisibleDays} from 'content/history';
import type {CalendarMonth, YearSummary} from 'domain/history/calendar';
import {STORM_LEVEL_COLORS} from 'theme/colors';

interface YearCardProps {
  summary: YearSummary;
  selectedMonth: CalendarMonth;
  locationName: string;
  visibleKp: number | null;
  isLoading: boolean;
  onSelectMonth: (month: CalendarMonth) => void;
}

function StormLegend(): ReactNode {
  return (
    <Row aria-hidden wrap justify="space-between" gap={4}>
      {STORM_LEVEL_COLORS.map((color, gLevel) => (
        <Row key={color} gap={5}>
          <Column background={color} radius={2} style={{width: 8, height: 12, opacity: gLevel === 0 ? 0.35 : 1}} />
          <CaptionText isCompact>{gLevel === 0 ? 'No storm' : `G${gLevel}`}</CaptionText>
        </Row>
      ))}
    </Row>
  );
}

export function YearCard({
  summary,
  selectedMonth,
  locationName,
  visibleKp,
  isLoading,
  onSelectMonth,
}: YearCardProps): ReactNode {
  const {missingDayCount, months} = summary;
  return (
    <Card title={composeYearTitle(summary)} gap={10}>
      <MeasuredWidth>
        {width => (
          <YearCalendar months={months} selectedMonth={selectedMonth} width={width} onSelectMonth={onSelectMonth} />
        )}
      </MeasuredWidth>
      <StormLegend />
      <SecondaryText color="text">{describeVisibleDays(summary, locationName, visibleKp)}</SecondaryText>
      {missingDayCount > 0 && !isLoading && (
        <SecondaryText>{`No data for ${formatCount(missingDayCount, 'day')} of this year.`}</SecondaryText>
      )}
    </Card>
  );
}
