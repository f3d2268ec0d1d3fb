import {Fragment, type ReactNode} from 'react';

import {Card} from 'components/content/Card';
import {TextButton} from 'components/content/TextButton';
import {Column, Icon, type IconName, Row, Separator} from 'components/core';
import {BodyText, SecondaryText} from 'components/text';
import {describeLastBackgroundCheck} from 'content/alerts/status';
import type {AlertReadiness} from 'domain/alerts/blockers';
import {useAlertStatus} from 'hooks/alerts/useAlertStatus';
import {useTestAlert} from 'hooks/alerts/useTestAlert';
import {useConditions} from 'hooks/useConditions';
import {useFormatter} from 'hooks/useFormatter';
import type {ColorToken} from 'theme/colors';
import {GAP} from 'theme/layout';

const HEADLINES: Record<AlertReadiness, {icon: IconName; color: ColorToken; prefix: string}> = {
  ready: {icon: 'checkmark-circle', color: 'accent', prefix: 'Watching'},
  limited: {icon: 'alert-circle', color: 'warning', prefix: 'Watching'},
  off: {icon: 'notifications-off-circle', color: 'error', prefix: 'Alerts are off for'},
};

export function AlertStatusCard(): ReactNode {
  const {location} = useConditions();
  const formatter = useFormatter();
  const {readiness, notices, lastBackgroundCheckAt, notificationPermission} = useAlertStatus();
  const sendTestAlert = useTestAlert(notificationPermission);
  const {icon, color, prefix} = HEADLINES[readiness];
  return (
    <Card gap={0} paddingVertical={2}>
      <Row gap={10} paddingVertical={14}>
        <Icon name={icon} size={28} color={color} />
        <Column flex={1}>
          <BodyText weight="bold">{`${prefix} ${location.name}`}</BodyText>
          <SecondaryText>{describeLastBackgroundCheck(lastBackgroundCheckAt, formatter)}</SecondaryText>
        </Column>
        <TextButton label="Test" onPress={sendTestAlert} />
      </Row>
      {notices.map(({blocker, message, action}) => (
        <Fragment key={blocker}>
          <Separator />
          <Row gap={GAP} paddingVertical={8}>
            <Column flex={1}>
              <SecondaryText color="text">{message}</SecondaryText>
            </Column>
            <TextButton {...action} />
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}
