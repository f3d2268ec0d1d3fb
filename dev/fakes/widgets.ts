import type {DevState} from 'dev/devState';
import type {WidgetAdapters} from 'services/widgets';

export type FakeWidgetAdapters = WidgetAdapters;

export function createFakeWidgetAdapters(_devState: DevState): FakeWidgetAdapters {
  return {};
}
