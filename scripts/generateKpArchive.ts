/** Writes the daily maximum Kp since 1932 from GFZ's file (CC BY 4.0; Matzka et al. 2021, doi:10.5880/Kp.0001). */
import {getDayDate} from 'domain/history/kpArchive';
import {writeKpArchive} from 'scripts/writeKpArchive';

const DEFAULT_SOURCE = 'https://kp.gfz.de/app/files/Kp_ap_Ap_SN_F107_since_1932.txt';
const OUTPUT_PATH = 'assets/data/kpArchive.json';

const source = process.env.KP_ARCHIVE_SOURCE || DEFAULT_SOURCE;

writeKpArchive(source, OUTPUT_PATH).then(
  dayCount => console.log(`Wrote ${dayCount} days, up to ${getDayDate(dayCount - 1)}, to ${OUTPUT_PATH}`),
  (error: Error) => {
    console.error(`Could not generate ${OUTPUT_PATH} from ${source}: ${error.message}`);
    console.error("Set KP_ARCHIVE_SOURCE to the path or URL of a complete copy of GFZ's file.");
    process.exitCode = 1;
  },
);
