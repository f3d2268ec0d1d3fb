import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Column} from 'components/core';
import {SecondaryText} from 'components/text';
import {useServices} from 'hooks/useServices';
import {PALETTE} from 'theme/colors';
import {GAP} from 'theme/layout';

interface ViewfinderProps {
  isRunning: boolean;
  /** Drawn over the picture, below the status bar. */
  children: ReactNode;
}

export function Viewfinder({isRunning, children}: ViewfinderProps): ReactNode {
  const {CameraPreview} = useServices();
  const insets = useSafeAreaInsets();
  return (
    <Column flex={1} style={{overflow: 'hidden'}}>
      <CameraPreview />
      {!isRunning && (
        <Column background="surface.tabBar" align="center" justify="center" gap={GAP} style={StyleSheet.absoluteFill}>
          <ActivityIndicator color={PALETTE.accent} />
          <SecondaryText>Starting the camera</SecondaryText>
        </Column>
      )}
      <Column flex={1} paddingHorizontal={GAP} style={{paddingTop: insets.top, paddingBottom: 4}}>
        {children}
      </Column>
    </Column>
  );
}
