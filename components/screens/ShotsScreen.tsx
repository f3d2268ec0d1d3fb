import type {ReactNode} from 'react';

import {MessageView} from 'components/content/MessageView';
import {Screen} from 'components/content/Screen';
import {ScrollContent} from 'components/content/ScrollContent';
import {Skeleton} from 'components/content/Skeleton';
import {StorageErrorView} from 'components/content/StorageErrorView';
import {ShotGrid} from 'components/shots/ShotGrid';
import {useShotRecovery} from 'hooks/camera/useShotRecovery';
import {useStore} from 'hooks/useStore';
import type {RootScreenProps} from 'routes';
import {SHOTS_STORE} from 'storage/shots';

export function ShotsScreen({navigation}: RootScreenProps<'shots'>): ReactNode {
  const {status, value: shots, loadValue} = useStore(SHOTS_STORE);
  useShotRecovery();

  function handleOpenCamera(): void {
    navigation.popTo('tabs', {screen: 'camera'});
  }

  if (shots.length > 0) {
    return (
      <Screen title="Shots">
        <ShotGrid shots={shots} />
      </Screen>
    );
  }
  return (
    <Screen title="Shots">
      <ScrollContent>
        {status === 'loading' && <Skeleton height={160} />}
        {status === 'error' && (
          <StorageErrorView icon="images-outline" title="Could not open your shots" onRetry={loadValue} />
        )}
        {status === 'ready' && (
          <MessageView
            icon="images-outline"
            title="No shots yet"
            message="Your photos appear here, each with its settings and the Kp at that moment."
            action={{label: 'Open the camera', onPress: handleOpenCamera}}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
