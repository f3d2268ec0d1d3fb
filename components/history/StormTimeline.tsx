import type {ReactNode} from 'react';

import {FeedNotice} from 'components/content/FeedNotice';
import {ListSection} from 'components/content/ListSection';
import {MessageView} from 'components/content/MessageView';
import {RetryNotice} from 'components/content/RetryNotice';
import {Skeleton} from 'components/content/Skeleton';
import {Column} from 'components/core';
import {StormRow} from 'components/history/StormRow';
import {FIRST_EVENT_YEAR, type TimelineEntry} from 'domain/history/storms';
import type {FeedStatus} from 'hooks/feeds/useFeedStatus';

const SKELETON_ROW = (
  <Column accessible role="progressbar" aria-label="Loading storm reports" gap={9} paddingVertical={14}>
    <Skeleton height={14} width={130} color="surface.raised" />
    <Skeleton height={12} width="70%" color="surface.raised" />
  </Column>
);
const NO_STORMS = (
  <MessageView icon="moon-outline" title="No storms" message="No day on record this month reached storm level." />
);
const NO_DATA = (
  <MessageView
    icon="calendar-outline"
    color="warning"
    title="Nothing on record"
    message="The last 30 days load when you are online. Earlier days come with app updates."
  />
);

interface ReportsNoticeProps {
  status: FeedStatus;
}

interface StormTimelineProps extends ReportsNoticeProps {
  year: number;
  entries: TimelineEntry[];
  hasMeasuredDays: boolean;
}

function ReportsNotice({status}: ReportsNoticeProps): ReactNode {
  if (status.state === 'ready' || status.state === 'loading') {
    return (status.isOffline || status.failedLabels.length > 0) && <FeedNotice status={status} />;
  }
  return (
    <RetryNotice
      isOffline={status.isOffline}
      message={`${status.isOffline ? 'Offline' : 'NASA is not answering'}. Storm reports are missing.`}
      onRetry={status.refreshFeeds}
    />
  );
}

export function StormTimeline({year, entries, hasMeasuredDays, status}: StormTimelineProps): ReactNode {
  const hasReports = year >= FIRST_EVENT_YEAR;
  const isLoading = hasReports && status.state === 'loading';
  const source = hasReports
    ? 'Linked reports are from NASA’s DONKI.'
    : `NASA’s reports begin in ${FIRST_EVENT_YEAR}, so storm days come from the Kp record.`;
  const emptyState = hasMeasuredDays ? NO_STORMS : NO_DATA;
  return (
    <>
      {hasReports && <ReportsNotice status={status} />}
      <ListSection title="Storms this month" footer={`${source} Dates are in UTC.`}>
        {entries.map(entry => (
          <StormRow key={entry.event?.id ?? entry.date} entry={entry} />
        ))}
        {isLoading ? SKELETON_ROW : entries.length === 0 && emptyState}
      </ListSection>
    </>
  );
}
