import {useNavigation} from '@react-navigation/native';

/**
 * Ways to leave a screen once the server has answered. They do nothing if the
 * user has moved on meanwhile, since a stack acts on whichever screen is on top.
 */
export function useExit() {
  const navigation = useNavigation();
  return {
    back: () => navigation.isFocused() && navigation.goBack(),
    to: (name, params) =>
      navigation.isFocused() && navigation.replace(name, params),
  };
}
