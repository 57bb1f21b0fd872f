import NetInfo from '@react-native-community/netinfo';

export function watchConnection(onChange: (isOnline: boolean) => void): () => void {
  // NetInfo would otherwise ping a host of Google's.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
