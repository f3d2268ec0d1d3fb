import type {ReactNode} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {CompassPanel} from 'components/compass/CompassPanel';
import {Column} from 'components/core';
import {SegmentedControl, type SegmentOption} from 'components/form/SegmentedControl';
import {MapPanel} from 'components/map/MapPanel';
import {useFeedStatus} from 'hooks/feeds/useFeedStatus';
import {useOvalFeed} from 'hooks/feeds/useOvalFeed';
import {useConditionsQueries} from 'hooks/useConditions';
import {useIsScreenActive} from 'hooks/useIsScreenActive';
import type {TabScreenProps} from 'routes';
import {SCREEN_MARGIN} from 'theme/layout';

type ViewName = 'map' | 'compass';

const VIEW_OPTIONS: SegmentOption<ViewName>[] = [
  {value: 'map', label: 'Map'},
  {value: 'compass', label: 'Compass'},
];
const SWITCH_HEIGHT = 50;
const SWITCH_MARGIN = 8;

export function MapCompassScreen({route, navigation}: TabScreenProps<'map'>): ReactNode {
  const switchTop = useSafeAreaInsets().top + SWITCH_MARGIN;
  const oval = useOvalFeed(useIsScreenActive());
  const {kp, minuteKp, kpForecast, solarWind, fallbackSolarWind} = useConditionsQueries();
  const status = useFeedStatus([oval, kp, minuteKp, kpForecast, solarWind, fallbackSolarWind]);
  const view = route.params?.view === 'compass' ? 'compass' : 'map';
  const Panel = view === 'compass' ? CompassPanel : MapPanel;

  function handleViewChange(newView: ViewName): void {
    navigation.setParams({view: newView});
  }

  return (
    <Column flex={1} background="background" testID="map-compass-screen">
      <Column style={{position: 'absolute', zIndex: 1, top: switchTop, left: SCREEN_MARGIN, right: SCREEN_MARGIN}}>
        <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={handleViewChange} />
      </Column>
      <Panel status={status} topInset={switchTop + SWITCH_HEIGHT + SWITCH_MARGIN} />
    </Column>
  );
}
