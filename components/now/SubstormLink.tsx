import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {Badge} from 'components/content/Badge';
import {Column, Icon, Row, TouchTarget} from 'components/core';
import {SecondaryText} from 'components/text';
import type {SubstormState} from 'domain/substorm';
import {useConditions} from 'hooks/useConditions';
import type {RootNavigation} from 'routes';
import {SUBSTORM_PHASE_COLORS} from 'theme/colors';
import {CARD_PADDING, CARD_RADIUS} from 'theme/layout';

function describeActivePhase({phase, etaMin}: SubstormState): string | null {
  switch (phase) {
    case 'Growth':
      return etaMin ? `Substorm in about ${etaMin}\u00a0min` : 'A substorm is due';
    case 'Onset':
      return 'A substorm has just started';
    case 'Expansion':
      return 'A substorm is underway';
    default:
      return null;
  }
}

/** Shown in darkness while a substorm is building or running, except where no Kp makes the aurora visible. */
export function SubstormLink(): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const {substorm, visibility, observer} = useConditions().conditions;
  const message = describeActivePhase(substorm);
  if (message === null || !visibility.isDark || observer.visibleKp === null) {
    return null;
  }

  function handlePress(): void {
    navigation.navigate('tabs', {screen: 'substorm'});
  }

  return (
    <TouchTarget onPress={handlePress}>
      <Row background="surface" radius={CARD_RADIUS} paddingHorizontal={CARD_PADDING} paddingVertical={10} gap={10}>
        <Badge label={substorm.phase} color={SUBSTORM_PHASE_COLORS[substorm.phase]} />
        <Column flex={1}>
          <SecondaryText color="text">{message}</SecondaryText>
        </Column>
        <Icon name="chevron-forward" size={18} color="text.muted" />
      </Row>
    </TouchTarget>
  );
}
