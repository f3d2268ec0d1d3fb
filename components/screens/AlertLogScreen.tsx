import type {ReactNode} from 'react';

import {CloudCredit} from 'components/content/CloudCredit';
import {ExplanationButton} from 'components/content/ExplanationButton';
import {Screen} from 'components/content/Screen';
import {AlertEventRow} from 'components/logs/AlertEventRow';
import {LogList} from 'components/logs/LogList';
import {ALERT_LOG_EXPLANATION} from 'content/alerts/logs';
import type {AlertEvent} from 'domain/alerts/event';
import {useFormatter} from 'hooks/useFormatter';
import type {RootScreenProps} from 'routes';
import {ALERT_LOG_STORE} from 'storage/alertLog';

function getEventTime(event: AlertEvent): number {
  return event.firedAt;
}

export function AlertLogScreen({navigation}: RootScreenProps<'alertLog'>): ReactNode {
  const {formatTime} = useFormatter();

  function handleForecastPress(): void {
    navigation.navigate('forecast');
  }

  function renderEvent(event: AlertEvent): ReactNode {
    return <AlertEventRow event={event} timeText={formatTime(event.firedAt)} />;
  }

  return (
    <Screen title="Alert log" headerAccessory={<ExplanationButton explanation={ALERT_LOG_EXPLANATION} />}>
      <LogList
        store={ALERT_LOG_STORE}
        header={<CloudCredit />}
        getTime={getEventTime}
        renderRow={renderEvent}
        emptyState={{
          icon: 'notifications-outline',
          title: 'No alerts yet',
          message: 'Every alert is listed here, including those that cloud held back.',
          action: {label: 'See the forecast', onPress: handleForecastPress},
        }}
      />
    </Screen>
  );
}
