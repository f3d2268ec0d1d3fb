import type {KpArchiveAdapters} from 'services/kpArchive';

export function createDeviceKpArchiveAdapters(): KpArchiveAdapters {
  return {};
}
