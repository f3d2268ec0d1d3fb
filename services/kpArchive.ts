export interface KpArchiveAdapters {
  kpArchive?: never;
}
