import {useWindowDimensions} from 'react-native';

const LARGE_FONT_SCALE = 1.35;

/** True when the system's text size leaves no room for columns side by side. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
