import {Image, type ImageLoadEventData} from 'expo-image';
import {type ReactNode, useState} from 'react';
import {StyleSheet} from 'react-native';

import {Notice} from 'components/content/Notice';
import {Column, Icon, TouchTarget} from 'components/core';
import {PhotoViewer} from 'components/shots/PhotoViewer';
import {ShotThumbnail} from 'components/shots/ShotThumbnail';
import {getShotTitle} from 'content/camera/shots';
import type {Shot} from 'domain/shot';
import {useDisclosure} from 'hooks/useDisclosure';
import {useServices} from 'hooks/useServices';
import {CAMERA_COLORS} from 'theme/camera';
import {PALETTE} from 'theme/colors';
import {CARD_RADIUS, GAP} from 'theme/layout';

const PORTRAIT_ASPECT_RATIO = 3 / 4;

interface ShotPhotoProps {
  shot: Shot;
}

/** The whole photo. A press opens it full screen. */
export function ShotPhoto({shot}: ShotPhotoProps): ReactNode {
  const uri = useServices().shotFiles.getUri(shot.fileName);
  const [aspectRatio, setAspectRatio] = useState(PORTRAIT_ASPECT_RATIO);
  const [hasFailed, setHasFailed] = useState(false);
  const [isViewerOpen, openViewer, closeViewer] = useDisclosure();

  function handleLoad({source}: ImageLoadEventData): void {
    setAspectRatio(source.width / source.height);
  }

  function handleError(): void {
    setHasFailed(true);
  }

  if (hasFailed) {
    return (
      <Notice icon="image-outline" message="This photo could not be opened. Your gallery may still have a copy." />
    );
  }
  return (
    <>
      <TouchTarget
        aria-label="View full screen"
        onPress={openViewer}
        style={{
          aspectRatio,
          overflow: 'hidden',
          borderRadius: CARD_RADIUS,
          borderWidth: 1,
          borderColor: PALETTE.divider,
        }}>
        <ShotThumbnail shot={shot} />
        <Image
          source={{uri}}
          cachePolicy="none"
          onLoad={handleLoad}
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
        <Column
          radius={18}
          padding={9}
          style={{position: 'absolute', right: GAP, top: GAP, backgroundColor: CAMERA_COLORS.scrim}}>
          <Icon name="expand-outline" size={18} />
        </Column>
      </TouchTarget>
      {isViewerOpen && (
        <PhotoViewer uri={uri} label={getShotTitle(shot)} aspectRatio={aspectRatio} onClose={closeViewer} />
      )}
    </>
  );
}
