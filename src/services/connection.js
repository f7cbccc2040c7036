import {focusManager, onlineManager} from '@tanstack/react-query';
import axios from 'axios';
import {AppState} from 'react-native';

const PROBE_EVERY_MS = 3000;
const PROBE_TIMEOUT_MS = 10_000;

let healthUrl;

// "Online" means that our server answers, whatever the phone's radio says.
export const setOnline = isOnline => onlineManager.setOnline(isOnline);

export const checkConnection = () =>
  axios.get(healthUrl, {timeout: PROBE_TIMEOUT_MS}).then(
    // A captive portal also answers 200.
    ({data}) => setOnline(data?.status === 'ok'),
    () => setOnline(false),
  );

export function watchConnection({serverUrl, network}) {
  healthUrl = `${serverUrl}/health`;
  const probe = setInterval(() => {
    if (!onlineManager.isOnline() && focusManager.isFocused())
      checkConnection();
  }, PROBE_EVERY_MS);
  const stopListening = network.subscribe(isConnected => {
    if (isConnected !== onlineManager.isOnline()) checkConnection();
  });
  const foreground = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );

  return () => {
    clearInterval(probe);
    stopListening();
    foreground.remove();
  };
}
