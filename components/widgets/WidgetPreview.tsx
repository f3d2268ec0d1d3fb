import {memo, type ReactNode, useId} from 'react';
import {SvgXml} from 'react-native-svg';

import {Column} from 'components/core';
import {FONT_FAMILIES} from 'theme/typography';
import type {WidgetFrame} from 'widgets/payload';
import {WIDGET_HEIGHT, WIDGET_WIDTHS} from 'widgets/primitives';
import {renderSvg} from 'widgets/renderSvg';

interface WidgetPreviewProps {
  frame: WidgetFrame;
}

/** The SVG of an Android widget, at the width of its parent. */
export const WidgetPreview = memo(function WidgetPreview({frame}: WidgetPreviewProps): ReactNode {
  const svg = renderSvg(frame, {idPrefix: useId(), fontFamilies: FONT_FAMILIES});
  return (
    <Column
      accessible
      role="img"
      aria-label={frame.accessibilityLabel}
      style={{width: '100%', aspectRatio: WIDGET_WIDTHS[frame.size] / WIDGET_HEIGHT}}>
      <SvgXml xml={svg} width="100%" height="100%" />
    </Column>
  );
});
