import type {DevState} from 'dev/devState';
import type {MapAdapters} from 'services/map';

export type FakeMapAdapters = MapAdapters;

export function createFakeMapAdapters(_devState: DevState): FakeMapAdapters {
  return {};
}
