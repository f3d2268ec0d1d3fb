import type {DevState} from 'dev/devState';
import type {KpArchiveAdapters} from 'services/kpArchive';

export type FakeKpArchiveAdapters = KpArchiveAdapters;

export function createFakeKpArchiveAdapters(_devState: DevState): FakeKpArchiveAdapters {
  return {};
}
