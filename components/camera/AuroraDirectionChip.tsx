import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {OverlayChip} from 'components/camera/OverlayChip';
import {formatCompassPoint} from 'content/direction';
import {useConditions} from 'hooks/useConditions';
import type {TabScreenProps} from 'routes';
import {VERDICT_COLORS} from 'theme/colors';

/** Says where to point the camera, and opens the compass. Renders nothing when there is no aurora. */
export function AuroraDirectionChip(): ReactNode {
  const navigation = useNavigation<TabScreenProps<'camera'>['navigation']>();
  const {verdict, view} = useConditions().conditions.visibility;
  if (view === null || verdict === null || verdict === 'None') {
    return null;
  }

  function handlePress(): void {
    navigation.navigate('map', {view: 'compass'});
  }

  const label = verdict === 'Overhead' ? 'Aim up' : `Aim ${formatCompassPoint(view.bearing)}`;
  return <OverlayChip icon="compass-outline" label={label} color={VERDICT_COLORS[verdict]} onPress={handlePress} />;
}
