import {Platform} from 'react-native';
import {registerWidgetTaskHandler} from 'react-native-android-widget';

import {androidWidgets, handleWidgetTask} from 'services/device/widgets/androidWidgets';
import {iosWidgets} from 'services/device/widgets/iosWidgets';
import type {CoreServices} from 'services/services';
import type {WidgetAdapters} from 'services/widgets';

export function createDeviceWidgetAdapters(): WidgetAdapters {
  return {widgets: Platform.OS === 'android' ? androidWidgets : iosWidgets};
}

/** Call at module scope: Android starts the handler without mounting the app. */
export function registerWidgetHandler(services: CoreServices): void {
  if (Platform.OS === 'android') {
    registerWidgetTaskHandler(task => handleWidgetTask(services, task));
  }
}
