import type {CoreServices} from 'services/services';
import type {WidgetAdapters} from 'services/widgets';

export function createDeviceWidgetAdapters(): WidgetAdapters {
  return {};
}

export function registerWidgetHandler(_services: CoreServices): void {}
