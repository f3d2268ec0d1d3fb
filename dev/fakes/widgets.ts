import type {DevState} from 'dev/devState';
import type {WidgetService} from 'services/widgets';
import type {WidgetKind} from 'widgets/catalog';
import {selectFrame, type WidgetFrame, type WidgetPayload} from 'widgets/payload';
import type {WidgetSize} from 'widgets/primitives';

/** A home screen that holds every widget, with a launcher that has no prompt to add one. */
class FakeWidgets implements WidgetService {
  payload: WidgetPayload | null = null;
  requestPin: WidgetService['requestPin'] = () => Promise.resolve(false);

  constructor(private readonly devState: DevState) {}

  needsPayload(): Promise<boolean> {
    return Promise.resolve(true);
  }

  publishPayload(payload: WidgetPayload): Promise<void> {
    this.payload = payload;
    return Promise.resolve();
  }

  /** Returns what the home screen shows at the clock's time, or null before the first payload. */
  getFrame(kind: WidgetKind, size: WidgetSize = 'medium'): WidgetFrame | null {
    return this.payload && selectFrame(this.payload, kind, size, this.devState.clock.getTime());
  }
}

export interface FakeWidgetAdapters {
  widgets: FakeWidgets;
}

export function createFakeWidgetAdapters(devState: DevState): FakeWidgetAdapters {
  return {widgets: new FakeWidgets(devState)};
}
