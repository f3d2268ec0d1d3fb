import type {ReactNode} from 'react';

import {RetryNotice} from 'components/content/RetryNotice';
import type {Formatter} from 'content/format';
import {findFrozenSince} from 'domain/verdictAge';
import type {FeedStatus} from 'hooks/feeds/useFeedStatus';
import {useConditions} from 'hooks/useConditions';
import {useFormatter} from 'hooks/useFormatter';

const MAX_LISTED_FEED_COUNT = 2;

interface FeedNoticeProps {
  status: FeedStatus;
}

function describeProblem(status: FeedStatus, frozenSince: number | null, {formatRecentTime}: Formatter): string | null {
  const {failedLabels, lastUpdatedAt} = status;

  function appendUpdateTime(message: string, updatedAt: number | null): string {
    return updatedAt === null ? message : `${message} Last updated ${formatRecentTime(updatedAt)}.`;
  }

  if (status.isOffline) {
    return appendUpdateTime('Offline.', lastUpdatedAt);
  }
  if (failedLabels.length > MAX_LISTED_FEED_COUNT) {
    return appendUpdateTime('Could not update the aurora data.', status.failedFeedsUpdatedAt);
  }
  if (status.hasEveryFeedFailed) {
    return appendUpdateTime('Could not update.', lastUpdatedAt);
  }
  if (failedLabels.length > 0) {
    return `Could not update: ${failedLabels.join(', ')}.`;
  }
  return frozenSince === null ? null : `NOAA has sent nothing new since ${formatRecentTime(frozenSince)}.`;
}

/** Says why the data on screen is not current. Renders nothing while every feed works. */
export function FeedNotice({status}: FeedNoticeProps): ReactNode {
  const {feedData, conditions} = useConditions();
  const message = describeProblem(status, findFrozenSince(feedData, conditions), useFormatter());
  if (status.lastUpdatedAt === null || message === null) {
    return null;
  }
  return <RetryNotice isOffline={status.isOffline} message={message} onRetry={status.refreshFeeds} />;
}
