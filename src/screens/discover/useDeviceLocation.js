import {useFocusEffect} from '@react-navigation/native';
import {focusManager, onlineManager, useMutation} from '@tanstack/react-query';
import {useCallback, useEffect, useEffectEvent} from 'react';
import {useDispatch} from 'react-redux';
import {useServices} from '../../context/ServicesContext';
import {checkConnection} from '../../services/connection';
import {located, locationAllowed, locationDenied} from '../../store/discover';
import {useSearch} from './useSearch';

// Long enough for a link to open its event instead, and for the screen to say why we ask.
const ASK_AFTER_MS = 600;

// Never prompts. It follows a phone that moved, and notices a refusal undone in Settings.
function useQuietChecks() {
  const {location} = useServices();
  const dispatch = useDispatch();
  const {place, isLocationDenied} = useSearch();

  const onPosition = useEffectEvent(position => {
    dispatch(locationAllowed());
    // Offline, a new position would only hide the cached list.
    if (place?.isDevice && onlineManager.isOnline())
      dispatch(located(position));
  });
  const check = useEffectEvent(() => {
    if (focusManager.isFocused() && (isLocationDenied || place?.isDevice))
      Promise.all([location.locate({quietly: true}), checkConnection()]).then(
        ([position]) => onPosition(position),
        // The last known position serves until the user asks for a new one.
        () => {},
      );
  });
  useEffect(() => {
    check();
    return focusManager.subscribe(() => check());
  }, []);
}

/** `locate` moves the search to the phone. With no other place, it runs by itself once. */
export function useDeviceLocation() {
  const {location} = useServices();
  const dispatch = useDispatch();
  const {place, isLocationDenied} = useSearch();
  const {mutate, reset, isIdle, isPending, error} = useMutation({
    mutationFn: () => location.locate(),
    onError: ({code}) => code === 'denied' && dispatch(locationDenied()),
  });
  useQuietChecks();

  const locate = useCallback(
    onFound =>
      mutate(undefined, {
        // Given here, it is dropped by `reset`: a slow fix never replaces a typed city.
        onSuccess(position) {
          dispatch(located(position));
          onFound?.();
        },
      }),
    [dispatch, mutate],
  );

  const isNeeded = !place && !isLocationDenied && isIdle;
  useFocusEffect(
    useCallback(() => {
      if (!isNeeded) return;
      const timer = setTimeout(() => locate(), ASK_AFTER_MS);
      return () => clearTimeout(timer);
    }, [isNeeded, locate]),
  );

  return {locate, cancel: reset, isPending, error, isDenied: isLocationDenied};
}
