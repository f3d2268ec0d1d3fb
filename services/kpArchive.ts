import type {KpArchive} from 'domain/history/kpArchive';

export interface KpArchiveAdapters {
  /** Returns the archive as of the day of the build. */
  loadKpArchive: () => KpArchive;
}
