// The app's device services on a made-up phone. NetInfo's own JavaScript runs, over a stand-in for its native half.
import { AppState, NativeModules, Platform } from 'react-native';

import { watchConnection } from '../../src/services/connection';
import { findFix, watchFixes } from '../../src/services/location/fix';

const MID_LAKE = { lat: 47.5, lon: -87.5 };

jest.mock('@react-native-community/netinfo', () => jest.requireActual('@react-native-community/netinfo'));

// Out of reach of masts and Wi-Fi. iOS turns to satellites by itself; Android does so only from High accuracy up.
jest.mock('expo-location', () => {
  const { LocationAccuracy } = jest.requireActual('expo-location/build/Location.types');
  const getsFix = ({ accuracy }) =>
    jest.requireActual('react-native').Platform.OS === 'ios' || accuracy >= LocationAccuracy.High;
  const position = { coords: { latitude: 47.5, longitude: -87.5, accuracy: 10 } };
  return {
    Accuracy: LocationAccuracy,
    PermissionStatus: { GRANTED: 'granted' },
    hasServicesEnabledAsync: async () => true,
    getForegroundPermissionsAsync: async () => ({ status: 'granted', granted: true }),
    getLastKnownPositionAsync: async () => null,
    getCurrentPositionAsync: async (options) => (getsFix(options) ? position : Promise.reject(new Error('No fix'))),
    watchPositionAsync: async (options, onMove) => {
      if (getsFix(options)) onMove(position);
      return { remove: () => {} };
    },
  };
});

const settled = () => new Promise((resolve) => setTimeout(resolve));

test(`${Platform.OS} finds and follows a paddler where there is no signal`, async () => {
  expect(JSON.stringify(await findFix(false))).toContain(JSON.stringify(MID_LAKE));
  const moves = [];
  const stop = watchFixes(({ point }) => moves.push(point));
  await settled();
  stop();
  expect(moves).toEqual([MID_LAKE]);
});

test('a connection lost or regained in the background is noticed on return, with no ping to anyone', async () => {
  const listeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  globalThis.fetch = jest.fn(async () => ({ status: 204 }));
  const connect = (isConnected) =>
    NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({
      type: isConnected ? 'cellular' : 'none',
      isConnected,
    });
  let isOnline;
  const afterReturning = async (isConnected) => {
    listeners.forEach((listener) => listener('background'));
    connect(isConnected);
    listeners.forEach((listener) => listener('active'));
    await settled();
    return isOnline;
  };

  connect(true);
  const stop = watchConnection((value) => (isOnline = value));
  await settled();
  expect([isOnline, await afterReturning(false), await afterReturning(true)]).toEqual([true, false, true]);
  stop();
  expect(await afterReturning(false)).toBe(true);
  expect([listeners.size, globalThis.fetch.mock.calls]).toEqual([0, []]);
});
