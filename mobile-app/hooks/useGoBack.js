import { useNavigation } from '@react-navigation/native';

/** With no history, goes to the first screen: Home, or Pairing for an unpaired user. */
export function useGoBack() {
  const navigation = useNavigation();
  return () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.navigate(navigation.getState().routeNames[0]);
}
