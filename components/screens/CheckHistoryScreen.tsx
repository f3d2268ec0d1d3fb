import type {ReactNode} from 'react';

import {Screen} from 'components/content/Screen';
import {VisibilityBadge} from 'components/content/VisibilityBadge';
import {LogList} from 'components/logs/LogList';
import {LogRow} from 'components/logs/LogRow';
import {SecondaryText} from 'components/text';
import {CHECK_TRIGGER_NAMES, describeCheck} from 'content/alerts/logs';
import {NORMAL_INTERVAL_MINUTES} from 'domain/alerts/cadence';
import type {CheckRecord} from 'domain/alerts/event';
import {useAlertCheck} from 'hooks/alerts/useAlertCheck';
import {useFormatter} from 'hooks/useFormatter';
import {CHECK_HISTORY_STORE, MAX_LOG_ENTRY_COUNT} from 'storage/alertLog';

const LIST_HEADER = (
  <SecondaryText>
    {`The app asks for a check every ${NORMAL_INTERVAL_MINUTES} minutes, and your phone decides when it runs. The last ${MAX_LOG_ENTRY_COUNT} are kept.`}
  </SecondaryText>
);

function getRecordTime(record: CheckRecord): number {
  return record.ranAt;
}

export function CheckHistoryScreen(): ReactNode {
  const {formatTime} = useFormatter();
  const runCheck = useAlertCheck();

  function handleCheckPress(): void {
    void runCheck('foreground');
  }

  function renderRecord(record: CheckRecord): ReactNode {
    return (
      <LogRow
        title={`${formatTime(record.ranAt)} · ${CHECK_TRIGGER_NAMES[record.trigger]}`}
        subtitle={describeCheck(record)}
        badge={<VisibilityBadge visibility={record} />}
      />
    );
  }

  return (
    <Screen title="Check history">
      <LogList
        store={CHECK_HISTORY_STORE}
        header={LIST_HEADER}
        getTime={getRecordTime}
        renderRow={renderRecord}
        emptyState={{
          icon: 'time-outline',
          title: 'No checks yet',
          message: 'Each time the app looks for aurora, the time and the result are listed here.',
          action: {label: 'Check now', onPress: handleCheckPress},
        }}
      />
    </Screen>
  );
}
