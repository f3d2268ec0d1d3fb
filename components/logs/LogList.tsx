import type {ReactElement, ReactNode} from 'react';

import {CardList} from 'components/content/CardList';
import {MessageView, type MessageViewProps} from 'components/content/MessageView';
import {ScrollContent} from 'components/content/ScrollContent';
import {Skeleton} from 'components/content/Skeleton';
import {StorageErrorView} from 'components/content/StorageErrorView';
import {describeLogDate} from 'content/alerts/logs';
import {useNow} from 'hooks/useNow';
import {useServices} from 'hooks/useServices';
import {useStore} from 'hooks/useStore';
import type {StoreDefinition} from 'storage/definition';
import {getZonedDate} from 'utils/timeZone';

interface LogListProps<Entry> {
  store: StoreDefinition<Entry[]>;
  header: ReactElement;
  emptyState: MessageViewProps;
  getTime: (entry: Entry) => number;
  renderRow: (entry: Entry) => ReactNode;
}

function getEntryId(entry: {id: string}): string {
  return entry.id;
}

/** The entries of a stored log, grouped by the device's calendar date. */
export function LogList<Entry extends {id: string}>({
  store,
  header,
  emptyState,
  getTime,
  renderRow,
}: LogListProps<Entry>): ReactNode {
  const {status, value: entries, loadValue} = useStore(store);
  const timeZone = useServices().clock.getTimeZone();
  const today = getZonedDate(useNow(), timeZone);

  function getSectionTitle(entry: Entry): string {
    return describeLogDate(getZonedDate(getTime(entry), timeZone), today);
  }

  if (entries.length > 0) {
    return (
      <CardList
        items={entries}
        header={header}
        getKey={getEntryId}
        getSectionTitle={getSectionTitle}
        renderRow={renderRow}
      />
    );
  }
  return (
    <ScrollContent>
      {status === 'loading' && <Skeleton height={280} />}
      {status === 'ready' && <MessageView {...emptyState} />}
      {status === 'error' && <StorageErrorView title="Could not open this log" onRetry={loadValue} />}
    </ScrollContent>
  );
}
