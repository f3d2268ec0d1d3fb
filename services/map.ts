export interface MapAdapters {
  map?: never;
}
