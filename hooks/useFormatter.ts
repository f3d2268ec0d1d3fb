import {useMemo} from 'react';

import {createFormatter, type Formatter} from 'content/format';
import {useDisplaySettings} from 'hooks/useDisplaySettings';
import {useNow} from 'hooks/useNow';
import {useServices} from 'hooks/useServices';

/** Formats in the user's units. Times are in `timeZone`, which defaults to the device's. */
export function useFormatter(timeZone?: string): Formatter {
  const settings = useDisplaySettings();
  const deviceTimeZone = useServices().clock.getTimeZone();
  const currentTime = useNow();
  return useMemo(
    () => createFormatter({...settings, timeZone: timeZone ?? deviceTimeZone, deviceTimeZone, currentTime}),
    [settings, timeZone, deviceTimeZone, currentTime],
  );
}
