import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useServices} from '../../context/ServicesContext';

// A new screen can gain focus before the old one hears that it lost it.
let holders = 0;

export function useStayAwake() {
  const {keepAwake} = useServices();
  useFocusEffect(
    useCallback(() => {
      if (holders++ === 0) keepAwake.start();
      return () => {
        if (--holders === 0) keepAwake.stop();
      };
    }, [keepAwake]),
  );
}
