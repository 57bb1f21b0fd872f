import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** NetInfo can wrongly report that the phone is offline, so requests are still tried. */
export const IS_OFFLINE_CERTAIN: boolean = false;

export function watchConnection(onChange: (isOnline: boolean) => void): () => void {
  // NetInfo would otherwise ping a host of Google's.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
  // iOS sends no events in the background, so the state is refreshed on return.
  const returns = AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });
  return () => {
    unsubscribe();
    returns.remove();
  };
}
