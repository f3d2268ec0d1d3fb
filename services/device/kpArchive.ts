import type {KpArchive} from 'domain/history/kpArchive';
import type {KpArchiveAdapters} from 'services/kpArchive';

/** `npm run data:kp` writes the file, and bundling fails without it. It is evaluated on first use. */
function loadKpArchive(): KpArchive {
  const {days} = require('assets/data/kpArchive.json') as Pick<KpArchive, 'days'>;
  return {days, isSample: false};
}

export function createDeviceKpArchiveAdapters(): KpArchiveAdapters {
  return {loadKpArchive};
}
