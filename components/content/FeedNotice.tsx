import type {ReactNode} from 'react';

import {RetryNotice} from 'components/content/RetryNotice';
import type {FeedStatus} from 'hooks/feeds/useFeedStatus';
import {useFormatter} from 'hooks/useFormatter';

interface FeedNoticeProps {
  status: FeedStatus;
}

/** Says why the data on screen is not current. Renders nothing while every feed works. */
export function FeedNotice({status}: FeedNoticeProps): ReactNode {
  const formatter = useFormatter();
  const {isOffline, failedLabels, lastUpdatedAt} = status;
  if (lastUpdatedAt === null || (!isOffline && failedLabels.length === 0)) {
    return null;
  }
  const lastUpdated = `Last updated ${formatter.formatRecentTime(lastUpdatedAt)}.`;
  const failureMessage = status.hasEveryFeedFailed
    ? `Could not update. ${lastUpdated}`
    : `Could not update: ${failedLabels.join(', ')}.`;
  const message = isOffline ? `Offline. ${lastUpdated}` : failureMessage;
  return <RetryNotice isOffline={isOffline} message={message} onRetry={status.refreshFeeds} />;
}
