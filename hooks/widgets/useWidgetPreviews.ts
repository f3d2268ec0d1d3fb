import {useMemo} from 'react';

import {useConditions} from 'hooks/useConditions';
import {useDisplaySettings} from 'hooks/useDisplaySettings';
import {useServices} from 'hooks/useServices';
import {buildPayload} from 'widgets/buildPayload';
import {WIDGET_KINDS, type WidgetKind} from 'widgets/catalog';
import {selectFrame, type WidgetFrame} from 'widgets/payload';
import type {WidgetSize} from 'widgets/primitives';

/** Returns each widget as a Pro user's home screen shows it now. */
export function useWidgetPreviews(size: WidgetSize): {kind: WidgetKind; frame: WidgetFrame}[] {
  const {location, feedData, conditions} = useConditions();
  const {time} = conditions;
  const displaySettings = useDisplaySettings();
  const deviceTimeZone = useServices().clock.getTimeZone();
  const payload = useMemo(
    () => buildPayload({location, feedData, time, displaySettings, deviceTimeZone, proExpiresAt: null}),
    [location, feedData, time, displaySettings, deviceTimeZone],
  );
  return useMemo(
    () => WIDGET_KINDS.map(kind => ({kind, frame: selectFrame(payload, kind, size, time)})),
    [payload, size, time],
  );
}
