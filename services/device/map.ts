import type {MapAdapters} from 'services/map';

export function createDeviceMapAdapters(): MapAdapters {
  return {};
}
