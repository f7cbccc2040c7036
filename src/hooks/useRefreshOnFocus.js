import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

/** Tabs stay mounted, so coming back to one would not otherwise refresh it. */
export function useRefreshOnFocus({refetch, isStale}) {
  const navigation = useNavigation();
  useEffect(() => {
    if (isStale)
      return navigation.addListener('focus', () =>
        refetch({cancelRefetch: false}),
      );
  }, [isStale, navigation, refetch]);
}
