import {type ReactNode, useState} from 'react';
import {type LayoutChangeEvent, useWindowDimensions, View, type ViewProps} from 'react-native';

import {CARD_PADDING, SCREEN_MARGIN} from 'theme/layout';

interface MeasuredWidthProps extends Omit<ViewProps, 'children'> {
  children: (width: number) => ReactNode;
}

/** Passes its own width to `children`. Until the first layout, that is the content width of a full-width card. */
export function MeasuredWidth({children, style, ...viewProps}: MeasuredWidthProps): ReactNode {
  const cardContentWidth = useWindowDimensions().width - 2 * (SCREEN_MARGIN + CARD_PADDING);
  const [measuredWidth, setMeasuredWidth] = useState(0);

  function handleLayout(event: LayoutChangeEvent): void {
    setMeasuredWidth(event.nativeEvent.layout.width);
  }

  return (
    <View {...viewProps} style={[{alignSelf: 'stretch'}, style]} onLayout={handleLayout}>
      {children(measuredWidth > 0 ? measuredWidth : cardContentWidth)}
    </View>
  );
}
