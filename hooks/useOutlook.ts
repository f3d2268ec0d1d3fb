import {useMemo} from 'react';

import {computeOutlook, type NightOutlook} from 'domain/outlook';
import {useConditions} from 'hooks/useConditions';

const NIGHT_COUNT = 3;

/** Returns tonight and the next two nights at the selected location. */
export function useOutlook(): NightOutlook[] {
  const {conditions, location} = useConditions();
  return useMemo(() => computeOutlook(conditions, location.timeZone, NIGHT_COUNT), [conditions, location]);
}
