import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** NetInfo can be left saying offline when the phone is not, so requests are still tried. */
export const IS_OFFLINE_CERTAIN: boolean = false;

export function watchConnection(onChange: (isOnline: boolean) => void): () => void {
  // NetInfo would otherwise ping a host of Google's.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
  // iOS sends no event in the background, so NetInfo asks to be read again on return.
  const returns = AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });
  return () => {
    unsubscribe();
    returns.remove();
  };
}
