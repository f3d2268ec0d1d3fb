import type {ReactElement} from 'react';
import {
  getWidgetInfo,
  requestPinWidget,
  requestWidgetUpdate,
  SvgWidget,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';

import type {CoreServices} from 'services/services';
import type {WidgetService} from 'services/widgets';
import {logWarning} from 'utils/logger';
import {getMessagePayload} from 'widgets/buildPayload';
import {WIDGET_KINDS, type WidgetKind} from 'widgets/catalog';
import {loadPayload} from 'widgets/loadPayload';
import {selectFrame, type WidgetPayload} from 'widgets/payload';
import {renderSvg} from 'widgets/renderSvg';

/** The width of four launcher cells. */
const MEDIUM_MIN_WIDTH_DP = 250;

/** The library's ImageView scales the SVG to fit the widget's cells, and centers it. */
function renderWidget(payload: WidgetPayload, kind: WidgetKind, widthDp: number, time: number): ReactElement {
  const frame = selectFrame(payload, kind, widthDp >= MEDIUM_MIN_WIDTH_DP ? 'medium' : 'small', time);
  return (
    <SvgWidget
      svg={renderSvg(frame)}
      style={{width: 'match_parent', height: 'match_parent'}}
      clickAction="OPEN_URI"
      clickActionData={{uri: frame.url}}
      accessibilityLabel={frame.accessibilityLabel}
    />
  );
}

export const androidWidgets: WidgetService = {
  async needsPayload() {
    const instancesByKind = await Promise.all(WIDGET_KINDS.map(kind => getWidgetInfo(kind)));
    return instancesByKind.some(instances => instances.length > 0);
  },
  async publishPayload(payload, time) {
    // requestWidgetUpdate does not await its callback, so the callback must be synchronous.
    await Promise.all(
      WIDGET_KINDS.map(kind =>
        requestWidgetUpdate({widgetName: kind, renderWidget: ({width}) => renderWidget(payload, kind, width, time)}),
      ),
    );
  },
  requestPin: kind => requestPinWidget({widgetName: kind}),
};

/** Draws a widget that was added or resized, or whose update period has elapsed. */
export async function handleWidgetTask(services: CoreServices, task: WidgetTaskHandlerProps): Promise<void> {
  const kind = WIDGET_KINDS.find(candidate => candidate === task.widgetInfo.widgetName);
  if (kind === undefined || task.widgetAction === 'WIDGET_DELETED') {
    return;
  }
  // Without a redraw, a new widget would stay transparent and an existing one would keep looking current.
  const payload = await loadPayload(services).catch(error => {
    logWarning('load of the widget payload failed', error);
    return getMessagePayload('noData');
  });
  task.renderWidget(renderWidget(payload, kind, task.widgetInfo.width, services.clock.getTime()));
}
