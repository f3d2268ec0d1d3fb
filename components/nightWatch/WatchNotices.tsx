import type {ReactNode} from 'react';

import {WatchNotice} from 'components/nightWatch/WatchNotice';
import {BACKGROUND_BLOCKERS} from 'domain/alerts/blockers';
import {useAlertStatus} from 'hooks/alerts/useAlertStatus';
import {useFeedStatus} from 'hooks/feeds/useFeedStatus';
import {useIsAwaitingDownload} from 'hooks/feeds/useIsAwaitingDownload';
import {useConditionsQueries} from 'hooks/useConditions';

/** Everything that would keep an alert from waking the user. */
export function WatchNotices(): ReactNode {
  const notices = useAlertStatus().notices.filter(({blocker}) => !BACKGROUND_BLOCKERS.includes(blocker));
  const {minuteKp, solarWind} = useConditionsQueries();
  const {hasEveryFeedFailed, refreshFeeds} = useFeedStatus([minuteKp, solarWind]);
  const isAwaitingDownload = useIsAwaitingDownload([minuteKp]);
  const hasDataNotice = notices.some(({blocker}) => blocker === 'offline' || blocker === 'noData');
  return (
    <>
      {(hasEveryFeedFailed || isAwaitingDownload) && !hasDataNotice && (
        <WatchNotice
          message="Waiting for new data. Check your connection."
          action={{label: 'Retry', onPress: refreshFeeds}}
        />
      )}
      {notices.map(({blocker, message, action}) => (
        <WatchNotice key={blocker} message={message} action={action} />
      ))}
    </>
  );
}
