import type {WidgetKind} from 'widgets/catalog';
import type {WidgetPayload} from 'widgets/payload';

export interface WidgetService {
  /** Resolves to false when no widget would read a published payload, so that none has to be built. */
  needsPayload(): Promise<boolean>;
  /** Redraws the widgets on the home screen. `time` is the current time. */
  publishPayload(payload: WidgetPayload, time: number): Promise<void>;
  /** Opens the launcher's prompt to add a widget. Resolves to false when the launcher has none. Null on iOS. */
  requestPin: ((kind: WidgetKind) => Promise<boolean>) | null;
}

export interface WidgetAdapters {
  widgets: WidgetService;
}
