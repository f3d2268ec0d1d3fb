import Ionicons from '@expo/vector-icons/Ionicons';
import {Lato_400Regular} from '@expo-google-fonts/lato/400Regular';
import {Lato_700Bold} from '@expo-google-fonts/lato/700Bold';
import {Lato_900Black} from '@expo-google-fonts/lato/900Black';
import {useFonts} from 'expo-font';

const FONTS = {Lato_400Regular, Lato_700Bold, Lato_900Black, ...Ionicons.font};

/** Returns true once loading has ended. After a failure, text falls back to the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONTS);
  return isLoaded || error !== null;
}
