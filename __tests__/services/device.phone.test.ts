import NetInfo from '@react-native-community/netinfo';
import * as Location from 'expo-location';
import { AppState, Platform } from 'react-native';

import { watchConnection } from '../../src/services/connection';
import { recentPosition, watchPositions } from '../../src/services/location/positions';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 'balanced', High: 'high' },
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(async () => ({ remove: jest.fn() })),
}));

test('Android is asked for satellites, which alone give a fix where there is no signal', async () => {
  await recentPosition(0);
  watchPositions(() => {})();
  const { accuracy } = { ios: { accuracy: 'balanced' }, android: { accuracy: 'high' } }[Platform.OS];
  expect(Location.getCurrentPositionAsync.mock.lastCall[0]).toMatchObject({ accuracy });
  expect(Location.watchPositionAsync.mock.lastCall[0]).toMatchObject({ accuracy, timeInterval: 30_000 });
});

test('the connection is read again on return to the app, until the watch ends', () => {
  const listeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const refreshesAfter = (state) => {
    listeners.forEach((listener) => listener(state));
    return NetInfo.refresh.mock.calls.length;
  };

  const stop = watchConnection(() => {});
  expect(['background', 'active'].map(refreshesAfter)).toEqual([0, 1]);
  stop();
  expect(refreshesAfter('active')).toBe(1);
});
