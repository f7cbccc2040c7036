import {
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

let waiting = null;

export function openWaitingScreen() {
  if (!waiting || !navigationRef.isReady()) return;
  const {routeNames} = navigationRef.getRootState();
  // The stack starts afresh when the account arrives, which would close the screen again.
  if (routeNames.includes('LoadingAccount')) return;
  if (!routeNames.includes(waiting.name)) return;
  const {name, params} = waiting;
  waiting = null;
  const current = navigationRef.getCurrentRoute();
  if (current.name === name && current.params?.id === params?.id)
    navigationRef.setParams(params);
  else navigationRef.dispatch(StackActions.push(name, params));
}

/** Opens `{name, params}` now, or once launch and sign-in have made it reachable. */
export function openWhenReady(screen) {
  waiting = screen;
  openWaitingScreen();
}
