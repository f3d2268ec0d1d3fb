import {useMemo} from 'react';

import {createFormatter, type DisplaySettings, type Formatter, resolveDisplaySettings} from 'content/format';
import {useNow} from 'hooks/useNow';
import {useServices} from 'hooks/useServices';
import {useStore} from 'hooks/useStore';
import {PREFERENCES_STORE} from 'storage/preferences';

export function useDisplaySettings(): DisplaySettings {
  const {system} = useServices();
  const preferences = useStore(PREFERENCES_STORE).value;
  return useMemo(() => resolveDisplaySettings(preferences, system.getDisplayDefaults()), [preferences, system]);
}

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
