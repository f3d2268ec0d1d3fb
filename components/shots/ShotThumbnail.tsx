import {Image} from 'expo-image';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Column, Icon} from 'components/core';
import type {Shot} from 'domain/shot';
import {useServices} from 'hooks/useServices';

interface ShotThumbnailProps {
  shot: Shot;
}

/** Fills its parent. The icon shows until the image has loaded. */
export function ShotThumbnail({shot}: ShotThumbnailProps): ReactNode {
  const uri = useServices().shotFiles.getUri(shot.thumbnailFileName ?? shot.fileName);
  return (
    <Column background="surface" align="center" justify="center" style={StyleSheet.absoluteFill}>
      <Icon name="image-outline" color="text.stale" />
      <Image source={{uri}} recyclingKey={shot.id} cachePolicy="memory" style={StyleSheet.absoluteFill} />
    </Column>
  );
}
