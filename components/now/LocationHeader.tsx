import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {RoundButton} from 'components/content/RoundButton';
import {Icon, Row, TouchTarget} from 'components/core';
import {HeadingText, SecondaryText} from 'components/text';
import {formatNumber} from 'content/format';
import {useConditions} from 'hooks/useConditions';
import {useFormatter} from 'hooks/useFormatter';
import {usePermission} from 'hooks/usePermission';
import {useServices} from 'hooks/useServices';
import type {RootNavigation} from 'routes';
import {GAP} from 'theme/layout';

export function LocationHeader(): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const {location, conditions} = useConditions();
  const {formatDistance} = useFormatter();
  const {status} = usePermission(useServices().push.permission);
  const areAlertsBlocked = status !== null && status !== 'granted';
  const townDistance = location.distantTown ? `${formatDistance(location.distantTown.distanceKm)} from town · ` : '';

  function handleLocationPress(): void {
    navigation.navigate('locations');
  }

  function handleBellPress(): void {
    navigation.navigate('settings');
  }

  return (
    <Row justify="space-between" align="flex-start" gap={GAP}>
      <TouchTarget accessibilityHint="Opens your saved locations" onPress={handleLocationPress} style={{flexShrink: 1}}>
        <Row gap={4}>
          <HeadingText numberOfLines={1}>{location.name}</HeadingText>
          <Icon name="chevron-down" size={16} />
        </Row>
        <SecondaryText color="text" isCompact style={{opacity: 0.85}}>
          {`${townDistance}${formatNumber(conditions.observer.magLat, 1)}° geomagnetic`}
        </SecondaryText>
      </TouchTarget>
      <RoundButton
        isFilled
        icon={areAlertsBlocked ? 'notifications-off-outline' : 'notifications-outline'}
        color={areAlertsBlocked ? 'warning' : 'text'}
        label={areAlertsBlocked ? 'Alerts and settings. Notifications are off.' : 'Alerts and settings'}
        onPress={handleBellPress}
      />
    </Row>
  );
}
