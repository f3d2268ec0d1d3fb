import {type ReactNode, useState} from 'react';
import {type LayoutChangeEvent, StyleSheet, View} from 'react-native';

import {Sky} from 'components/sky/Sky';

export function FakePreview(): ReactNode {
  const [height, setHeight] = useState(0);

  function handleLayout(event: LayoutChangeEvent): void {
    setHeight(event.nativeEvent.layout.height);
  }

  return (
    <View onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      {height > 0 && <Sky height={height} verdict="Visible" />}
    </View>
  );
}
