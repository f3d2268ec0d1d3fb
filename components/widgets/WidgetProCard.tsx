import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {ActionButton} from 'components/content/ActionButton';
import {Badge} from 'components/content/Badge';
import {Card} from 'components/content/Card';
import {SecondaryText} from 'components/text';
import type {RootNavigation} from 'routes';

export function WidgetProCard(): ReactNode {
  const navigation = useNavigation<RootNavigation>();

  function handleUnlockPress(): void {
    navigation.navigate('paywall');
  }

  return (
    <Card title="Your sky at a glance" accessory={<Badge label="Pro" color="pro" icon="lock-closed" />}>
      <SecondaryText>These previews show your own sky. With Pro, they work on your home screen.</SecondaryText>
      <ActionButton label="Unlock widgets" onPress={handleUnlockPress} />
    </Card>
  );
}
