import {useMemo} from 'react';

import {type DisplaySettings, resolveDisplaySettings} from 'content/format';
import {useServices} from 'hooks/useServices';
import {useStore} from 'hooks/useStore';
import {PREFERENCES_STORE} from 'storage/preferences';

export function useDisplaySettings(): DisplaySettings {
  const {system} = useServices();
  const preferences = useStore(PREFERENCES_STORE).value;
  return useMemo(() => resolveDisplaySettings(preferences, system.getDisplayDefaults()), [preferences, system]);
}
