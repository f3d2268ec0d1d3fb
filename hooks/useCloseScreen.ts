import {useNavigation} from '@react-navigation/native';

/** Returns a function that goes back, unless the user already left the screen during an asynchronous action. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
