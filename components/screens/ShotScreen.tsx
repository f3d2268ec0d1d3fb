import {type ReactNode, useState} from 'react';

import {MessageView} from 'components/content/MessageView';
import {Screen} from 'components/content/Screen';
import {ShotDetails} from 'components/shots/ShotDetails';
import {useStore} from 'hooks/useStore';
import type {RootScreenProps} from 'routes';
import {SHOTS_STORE} from 'storage/shots';

export function ShotScreen({navigation, route}: RootScreenProps<'shot'>): ReactNode {
  const {status, value: shots} = useStore(SHOTS_STORE);
  const storedShot = shots.find(({id}) => id === route.params.id);
  // A deleted shot stays on screen during the transition back.
  const [lastShot, setLastShot] = useState(storedShot);
  if (storedShot !== undefined && storedShot !== lastShot) {
    setLastShot(storedShot);
  }

  function handleOpenShots(): void {
    navigation.popTo('shots');
  }

  if (lastShot?.id === route.params.id) {
    return <ShotDetails key={lastShot.id} shot={lastShot} onDeleted={handleOpenShots} />;
  }
  return (
    <Screen title="Shot">
      {status !== 'loading' && (
        <MessageView
          icon="image-outline"
          color="warning"
          title="Shot not found"
          message="It may have been deleted."
          action={{label: 'See all shots', onPress: handleOpenShots}}
        />
      )}
    </Screen>
  );
}
