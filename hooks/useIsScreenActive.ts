import {useIsFocused} from '@react-navigation/native';

import {useIsForeground} from 'hooks/useIsForeground';

/** True while the user can see the calling screen. Sensors, the camera and animations run only then. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return isFocused && isForeground;
}
