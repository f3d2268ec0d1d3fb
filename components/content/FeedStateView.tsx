import type {ReactNode} from 'react';

import {MessageView} from 'components/content/MessageView';
import {Column} from 'components/core';
import type {FeedStatus} from 'hooks/feeds/useFeedStatus';
import {GAP} from 'theme/layout';

interface FeedStateViewProps {
  status: FeedStatus;
  /** The layout of `children`, drawn with Skeleton. */
  skeleton: ReactNode;
  children: ReactNode;
}

/** Shows `children` when there is any data, also cached data after an error, and otherwise the reason for none. */
export function FeedStateView({status, skeleton, children}: FeedStateViewProps): ReactNode {
  const action = {label: 'Try again', onPress: status.refreshFeeds, isBusy: status.isFetching};
  switch (status.state) {
    case 'ready':
      return children;
    case 'loading':
      return (
        <Column accessible role="progressbar" aria-label="Loading" gap={GAP}>
          {skeleton}
        </Column>
      );
    case 'offline':
      return (
        <MessageView
          icon="cloud-offline-outline"
          color="warning"
          title="You are offline"
          message="This fills in as soon as your phone has a connection."
          action={action}
        />
      );
    case 'failed':
      return (
        <MessageView
          icon="radio-outline"
          color="warning"
          title="No data right now"
          message="The space weather service is not answering. The app keeps trying."
          action={action}
        />
      );
  }
}
