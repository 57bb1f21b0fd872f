// The whole app under a phone preset. A test file that uses it calls `jest.useFakeTimers()`.
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import * as Location from 'expo-location';
import { AppState, Platform } from 'react-native';

import { App } from '../../App';
import { answer } from '../../fixtures/answer';
import { RAMP } from '../../fixtures/scenarios';
import { queryClient } from '../../src/services/backend/queryClient';
import { deleteSavedPlaces } from '../../src/store/savedPlaces';

export const MORNING = Date.parse('2027-05-12T16:10:00Z');

export const TAB = { ios: 'button', android: 'tab' }[Platform.OS];

export const pass = (ms = 200) => act(() => jest.advanceTimersByTimeAsync(ms));
export const position = ({ lat, lon }) => ({
  coords: { latitude: lat, longitude: lon, accuracy: 30 },
  timestamp: Date.now(),
});

export async function press(role, name) {
  await userEvent.press(screen.getByRole(role, { name }));
  await pass();
}

export async function subscribe() {
  await press(TAB, 'Settings');
  await press('button', /^Subscription/);
  await press('button', 'Subscribe monthly');
  await press('button', 'Confirm');
  await press(TAB, 'Home');
}

export function savedFiles() {
  const folder = new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'saved-places');
  return folder.exists ? folder.list() : [];
}

export function phoneApp() {
  const phone = {
    /** Starts the app as a new process would: with nothing in memory. */
    async start() {
      for (const store of globalThis.zustandStores) store.setState(store.getInitialState(), true);
      queryClient.clear();
      render(<App />);
      await pass();
    },
    async install() {
      await phone.start();
      await press('button', 'I understand');
    },
    async restart() {
      screen.unmount();
      await phone.start();
    },
    async setConnected(isConnected) {
      phone.isCutOff = !isConnected;
      act(() => NetInfo.addEventListener.mock.lastCall[0]({ isConnected }));
      await pass();
    },
    async become(state) {
      AppState.currentState = state;
      act(() => [...phone.appStateListeners].forEach((listener) => listener(state)));
      await pass();
    },
  };

  beforeEach(async () => {
    jest.clearAllMocks();
    jest.setSystemTime(MORNING);
    jest.spyOn(console, 'info').mockImplementation(() => {});
    await AsyncStorage.clear();
    deleteSavedPlaces();
    Object.assign(phone, {
      scene: RAMP,
      requests: [],
      isCutOff: false,
      permission: 'undetermined',
      answers: 'granted',
    });
    phone.appStateListeners = new Set();
    AppState.currentState = 'active';
    AppState.addEventListener = (_event, listener) => {
      phone.appStateListeners.add(listener);
      return { remove: () => phone.appStateListeners.delete(listener) };
    };

    const permission = () => ({ status: phone.permission, granted: phone.permission === 'granted' });
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
    Location.getForegroundPermissionsAsync.mockImplementation(async () => permission());
    Location.requestForegroundPermissionsAsync.mockImplementation(async () => {
      phone.permission = phone.answers;
      return permission();
    });
    Location.getLastKnownPositionAsync.mockResolvedValue(null);
    Location.getCurrentPositionAsync.mockImplementation(async () => position(phone.scene.place));
    Location.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });

    globalThis.fetch = async (url, init) => {
      phone.requests.push({ url, ...init });
      if (phone.isCutOff) throw new TypeError('Network request failed');
      const { status, body } = answer(phone.scene, new URL(url), Date.now());
      return { ok: status < 300, status, text: async () => body };
    };
  });
  return phone;
}
