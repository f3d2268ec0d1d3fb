import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {Column, TouchTarget} from 'components/core';
import {ShotThumbnail} from 'components/shots/ShotThumbnail';
import {CaptionText} from 'components/text';
import {getShotTitle} from 'content/camera/shots';
import type {Shot} from 'domain/shot';
import type {RootNavigation} from 'routes';
import {CAMERA_COLORS} from 'theme/camera';
import {PALETTE} from 'theme/colors';

export const TILE_MARGIN = 3;

interface ShotTileProps {
  shot: Shot;
  timeText: string;
}

export function ShotTile({shot, timeText}: ShotTileProps): ReactNode {
  const navigation = useNavigation<RootNavigation>();

  function handlePress(): void {
    navigation.navigate('shot', {id: shot.id});
  }

  return (
    <TouchTarget
      aria-label={`${getShotTitle(shot)}, ${timeText}`}
      onPress={handlePress}
      style={{
        aspectRatio: 3 / 4,
        margin: TILE_MARGIN,
        justifyContent: 'flex-end',
        overflow: 'hidden',
        borderRadius: 14,
        borderWidth: 1,
        borderColor: PALETTE.divider,
      }}>
      <ShotThumbnail shot={shot} />
      {shot.rawFileName !== null && (
        <Column
          radius={8}
          paddingHorizontal={6}
          paddingVertical={2}
          style={{position: 'absolute', top: 6, right: 6, backgroundColor: CAMERA_COLORS.scrim}}>
          <CaptionText color="text" weight="bold" isCompact>
            RAW
          </CaptionText>
        </Column>
      )}
      <Column paddingHorizontal={8} paddingVertical={5} style={{backgroundColor: CAMERA_COLORS.scrim}}>
        <CaptionText color="text" weight="bold" numberOfLines={1} isCompact>
          {shot.title === '' ? timeText : shot.title}
        </CaptionText>
      </Column>
    </TouchTarget>
  );
}
