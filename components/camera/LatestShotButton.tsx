import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {Icon, TouchTarget} from 'components/core';
import {ShotThumbnail} from 'components/shots/ShotThumbnail';
import {useStore} from 'hooks/useStore';
import type {RootNavigation} from 'routes';
import {SHOTS_STORE} from 'storage/shots';
import {PALETTE} from 'theme/colors';

const BUTTON_SIZE = 54;

interface LatestShotButtonProps {
  isDisabled?: boolean;
}

export function LatestShotButton({isDisabled}: LatestShotButtonProps): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const latestShot = useStore(SHOTS_STORE).value.at(0);

  function handlePress(): void {
    navigation.navigate('shots');
  }

  return (
    <TouchTarget
      aria-label="Shots"
      disabled={isDisabled}
      onPress={handlePress}
      style={{
        width: BUTTON_SIZE,
        height: BUTTON_SIZE,
        alignItems: 'center',
        overflow: 'hidden',
        borderRadius: 14,
        borderWidth: 1,
        borderColor: PALETTE.divider,
        backgroundColor: PALETTE.surface,
      }}>
      {latestShot ? <ShotThumbnail shot={latestShot} /> : <Icon name="images-outline" size={24} color="text.muted" />}
    </TouchTarget>
  );
}
