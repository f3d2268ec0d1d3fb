import type {ReactNode} from 'react';

import {Sky} from 'components/sky/Sky';
import {computeMoon, computeSunAltitude} from 'domain/sky';
import {useConditions} from 'hooks/useConditions';

interface CurrentSkyProps {
  height: number;
}

/** The sky above the selected location, behind the top of its parent. */
export function CurrentSky({height}: CurrentSkyProps): ReactNode {
  const {observer, time, visibility, cloud} = useConditions().conditions;
  return (
    <Sky
      height={height}
      verdict={visibility.verdict ?? 'None'}
      sunAltitude={computeSunAltitude(observer, time)}
      cloudTotal={cloud?.value.cloudTotal}
      moon={computeMoon(observer, time)}
      isSouthern={observer.lat < 0}
      style={{position: 'absolute', top: 0, left: 0, right: 0}}
    />
  );
}
