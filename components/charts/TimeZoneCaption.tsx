import type {ReactNode} from 'react';

import {CaptionText} from 'components/text';
import {useConditions} from 'hooks/useConditions';
import {useFormatter} from 'hooks/useFormatter';

/** Names the selected location's time zone. Renders nothing while the device's clock shows the same time. */
export function TimeZoneCaption(): ReactNode {
  const {location} = useConditions();
  const foreignZone = useFormatter(location.timeZone).formatForeignZone();
  return foreignZone && <CaptionText>{`Times are local to ${location.name} (${foreignZone})`}</CaptionText>;
}
