import {type ComponentRef, type ReactNode, useMemo, useRef, useState} from 'react';
import type {ScrollView} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {Notice} from 'components/content/Notice';
import {RetryNotice} from 'components/content/RetryNotice';
import {Screen} from 'components/content/Screen';
import {ScrollContent} from 'components/content/ScrollContent';
import {MonthCard} from 'components/history/MonthCard';
import {MonthPicker} from 'components/history/MonthPicker';
import {RecordStorms} from 'components/history/RecordStorms';
import {StormTimeline} from 'components/history/StormTimeline';
import {YearCard} from 'components/history/YearCard';
import {CaptionText} from 'components/text';
import {describeArchiveEnd, SAMPLE_ARCHIVE_NOTICE} from 'content/history';
import {type CalendarMonth, clampMonth, getUtcMonth, summarizeYear} from 'domain/history/calendar';
import {getUtcDate} from 'domain/history/kpArchive';
import {buildStormTimeline, findRecordStorms} from 'domain/history/storms';
import {useFeedStatus} from 'hooks/feeds/useFeedStatus';
import {useKpArchive} from 'hooks/history/useKpArchive';
import {useStormEvents} from 'hooks/history/useStormEvents';
import {useConditions} from 'hooks/useConditions';

export function HistoryScreen(): ReactNode {
  const {location, conditions} = useConditions();
  const {visibleKp} = conditions.observer;
  const today = getUtcDate(conditions.time);
  const lastMonth = getUtcMonth(conditions.time);
  const [month, setMonth] = useState(lastMonth);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isMotionReduced = useReducedMotion();

  const {archive, recentDaysQuery} = useKpArchive();
  const archiveStatus = useFeedStatus([recentDaysQuery]);
  const {events, status: eventsStatus} = useStormEvents(month, today);
  const summary = useMemo(
    () => summarizeYear(archive, month.year, visibleKp, today),
    [archive, month.year, visibleKp, today],
  );
  const recordStorms = useMemo(() => findRecordStorms(archive), [archive]);
  const dailyKp = summary.months[month.monthIndex];
  const isCurrentYear = month.year === lastMonth.year;
  const isLoading = isCurrentYear && archiveStatus.isFetching;
  const isOutdated = isCurrentYear && (archiveStatus.isOffline || archiveStatus.hasEveryFeedFailed);

  function handleMonthSelect(selectedMonth: CalendarMonth): void {
    setMonth(clampMonth(selectedMonth, lastMonth));
  }

  function handleRecordSelect(selectedMonth: CalendarMonth): void {
    handleMonthSelect(selectedMonth);
    scrollRef.current?.scrollTo({y: 0, animated: !isMotionReduced});
  }

  function handleRefresh(): Promise<unknown> {
    return Promise.all([archiveStatus.refreshFeeds(), eventsStatus.refreshFeeds()]);
  }

  return (
    <Screen
      title="History"
      headerAccessory={<MonthPicker month={month} lastMonth={lastMonth} onSelectMonth={handleMonthSelect} />}>
      <ScrollContent ref={scrollRef} onRefresh={handleRefresh} testID="history-screen">
        {archive.isSample && <Notice icon="flask-outline" message={SAMPLE_ARCHIVE_NOTICE} />}
        {isOutdated && (
          <RetryNotice
            isOffline={archiveStatus.isOffline}
            message={describeArchiveEnd(archive, archiveStatus.isOffline)}
            onRetry={handleRefresh}
          />
        )}
        <YearCard
          summary={summary}
          selectedMonth={month}
          locationName={location.name}
          visibleKp={visibleKp}
          isLoading={isLoading}
          onSelectMonth={handleMonthSelect}
        />
        <MonthCard
          month={month}
          lastMonth={lastMonth}
          dailyKp={dailyKp}
          visibleKp={visibleKp}
          isLoading={isLoading}
          onSelectMonth={handleMonthSelect}
        />
        <StormTimeline
          year={month.year}
          entries={buildStormTimeline(archive, month, events)}
          hasMeasuredDays={dailyKp.some(kp => kp !== null)}
          status={eventsStatus}
        />
        <RecordStorms storms={recordStorms} onSelectMonth={handleRecordSelect} />
        {!archive.isSample && (
          <CaptionText>Kp record: GFZ Helmholtz Centre for Geosciences, CC BY 4.0. Recent days: NOAA.</CaptionText>
        )}
      </ScrollContent>
    </Screen>
  );
}
