import type {ExpoConfig} from 'expo/config';
import type {Widget} from 'react-native-android-widget';

import {MINUTE_MS} from 'utils/duration';
import {WIDGET_CATALOG, WIDGET_KINDS, type WidgetKind} from 'widgets/catalog';

export {APP_GROUP} from 'widgets/appGroup';

/** Android's shortest period. These redraws turn a widget stale or locked while the app is not running. */
const UPDATE_PERIOD_MS = 30 * MINUTE_MS;

/** A widget is added in the small size, and becomes medium when the user widens it. */
function createAndroidWidget(kind: WidgetKind): Widget {
  return {
    name: kind,
    label: WIDGET_CATALOG[kind].name,
    description: WIDGET_CATALOG[kind].description,
    previewImage: `./assets/widgets/${kind}.png`,
    minWidth: '110dp',
    minHeight: '110dp',
    targetCellWidth: 2,
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    updatePeriodMillis: UPDATE_PERIOD_MS,
  };
}

export const WIDGET_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  ['react-native-android-widget', {widgets: WIDGET_KINDS.map(createAndroidWidget)}],
  // Adds the extension in targets/widget/.
  '@bacons/apple-targets',
];
