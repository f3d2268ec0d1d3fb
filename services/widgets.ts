export interface WidgetAdapters {
  widgets?: never;
}
