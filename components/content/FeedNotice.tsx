import type {ReactNode} from 'react';

import {Notice} from 'components/content/Notice';
import type {FeedStatus} from 'hooks/useFeedStatus';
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
  const action = {label: 'Retry', onPress: status.refreshFeeds};
  const lastUpdated = `Last updated ${formatter.formatRecentTime(lastUpdatedAt)}.`;
  if (isOffline) {
    return <Notice icon="cloud-offline-outline" message={`Offline. ${lastUpdated}`} action={action} />;
  }
  const message = status.hasEveryFeedFailed
    ? `Could not update. ${lastUpdated}`
    : `Could not update: ${failedLabels.join(', ')}.`;
  return <Notice icon="warning-outline" message={message} action={action} />;
}
