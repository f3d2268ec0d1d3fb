import type {ReactNode} from 'react';
import Svg from 'react-native-svg';

import {Card} from 'components/content/Card';
import {RoundButton} from 'components/content/RoundButton';
import {Skeleton} from 'components/content/Skeleton';
import {Column, MeasuredWidth, Row} from 'components/core';
import {MonthChart, VisibleKpLine} from 'components/history/MonthChart';
import {BodyText, CaptionText} from 'components/text';
import {describeMonthPeak, describeReachedDays, formatMonth} from 'content/history';
import {
  addMonths,
  type CalendarMonth,
  countDaysAtKp,
  type DailyKp,
  FIRST_MONTH,
  isMonthBefore,
} from 'domain/history/calendar';

/** The chart and its legend. */
const SKELETON_HEIGHT = 170;

interface MonthCardProps {
  month: CalendarMonth;
  lastMonth: CalendarMonth;
  dailyKp: DailyKp;
  visibleKp: number | null;
  isLoading: boolean;
  onSelectMonth: (month: CalendarMonth) => void;
}

export function MonthCard({month, lastMonth, dailyKp, visibleKp, isLoading, onSelectMonth}: MonthCardProps): ReactNode {
  const title = formatMonth(month);
  const hasMeasuredDays = dailyKp.some(kp => kp !== null);
  const hasSkeleton = isLoading && !hasMeasuredDays;

  function handlePrevious(): void {
    onSelectMonth(addMonths(month, -1));
  }

  function handleNext(): void {
    onSelectMonth(addMonths(month, 1));
  }

  return (
    <Card gap={8} style={{paddingTop: 10}}>
      <Row style={{marginHorizontal: -12}}>
        <RoundButton
          icon="chevron-back"
          label="Previous month"
          isDisabled={!isMonthBefore(FIRST_MONTH, month)}
          onPress={handlePrevious}
        />
        <Column flex={1}>
          <BodyText role="heading" weight="bold" align="center">
            {title}
          </BodyText>
          <CaptionText align="center">
            {hasSkeleton ? 'Loading recent days' : describeMonthPeak(month, dailyKp)}
          </CaptionText>
        </Column>
        <RoundButton
          icon="chevron-forward"
          label="Next month"
          isDisabled={!isMonthBefore(month, lastMonth)}
          onPress={handleNext}
        />
      </Row>
      {hasSkeleton ? (
        <Skeleton height={SKELETON_HEIGHT} color="surface.raised" />
      ) : (
        <MeasuredWidth>
          {width => <MonthChart key={title} month={month} dailyKp={dailyKp} visibleKp={visibleKp} width={width} />}
        </MeasuredWidth>
      )}
      {visibleKp !== null && hasMeasuredDays && (
        <Row gap={6}>
          <Svg width={18} height={4}>
            <VisibleKpLine x1={0} x2={18} y={2} />
          </Svg>
          <CaptionText>{`Visible here, ${describeReachedDays(countDaysAtKp(dailyKp, visibleKp))}`}</CaptionText>
        </Row>
      )}
    </Card>
  );
}
