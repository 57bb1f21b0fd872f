import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, render, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Location from 'expo-location';
import { AccessibilityInfo, Linking, Platform, RefreshControl, Text } from 'react-native';

import { INLAND, SCENARIOS } from '../../fixtures/scenarios';
import { deviceAccess } from '../../src/services/deviceAccess';
import { CrashGuard } from '../../src/shell/CrashGuard';
import { MORNING, pass, phoneApp, position, press } from '../support/phoneApp';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  PermissionStatus: { GRANTED: 'granted' },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { LOCATION_SOURCE_SETTINGS: 'android.settings.LOCATION_SOURCE_SETTINGS' },
  startActivityAsync: jest.fn(async () => ({})),
}));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker', Circle: 'Circle' }));
jest.mock('expo-font', () => ({ loadAsync: async () => {}, isLoaded: () => true }));
jest.useFakeTimers();

const phone = phoneApp();
const badge = () => ['badge.level', 'badge.reason'].map((id) => screen.queryByTestId(id)?.props.children);
const TAB = { ios: 'button', android: 'tab' }[Platform.OS];
const GREEN = ['Green', 'Wind up to 6 mph'];
const savedFolder = () => new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'saved-places');

async function subscribe() {
  await press(TAB, 'Settings');
  await press('button', /^Subscription/);
  await press('button', 'Subscribe monthly');
  await press('button', 'Confirm');
  await press(TAB, 'Home');
}

test('nothing is asked or sent before the safety statement is accepted', async () => {
  await phone.start();
  expect(screen.getByText(/not a navigation aid/)).toBeOnTheScreen();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(phone.requests).toEqual([]);

  await press('button', 'I understand');
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(badge()).toEqual(GREEN);
  expect(
    phone.requests.filter(({ url }) => url.includes('/gridpoints/TST/10,20') && !url.includes('stations')),
  ).toHaveLength(1);
});

test('every request names the app and forbids caching, and NetInfo pings no one', async () => {
  await phone.install();
  expect(phone.requests.length).toBeGreaterThan(15);
  for (const { headers } of phone.requests) {
    expect(headers).toMatchObject({
      'User-Agent': expect.stringMatching(/^PaddlingConditions\//),
      'Cache-Control': 'no-store',
    });
  }
  expect(deviceAccess.perHost).toBe({ ios: Infinity, android: 5 }[Platform.OS]);
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test('a fix under two minutes old is taken without waiting for a new one', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(position(phone.scene.place));
  await phone.install();
  expect(badge()).toEqual(GREEN);
  expect(Location.getLastKnownPositionAsync).toHaveBeenCalledWith(expect.objectContaining({ maxAge: 120_000 }));
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('pulling down reloads, and a screen reader is told only when the colour changes', async () => {
  const pull = async () => {
    act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    await pass();
  };
  await phone.install();
  await pull();
  phone.scene = SCENARIOS.gust;
  await pull();
  expect(badge()).toEqual(['Red', 'Gusts 22 mph']);
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
    expect.stringMatching(/^Green: Wind up to 6 mph; Rest of today;.* Near Seattle, WA · Checked 9:10 am\.$/),
    expect.stringMatching(/^Red: Gusts 22 mph; Rest of today;/),
  ]);
});

test('Why, Advisory, Forecast and Tides open from Home', async () => {
  phone.scene = SCENARIOS['small-craft'];
  await phone.install();
  await press('button', /^Red: Small Craft Advisory/);
  expect(screen.getByText('Advisories: Small Craft Advisory')).toBeOnTheScreen();
  await press('button', 'Close');
  for (const [name, text] of [
    [/^Small Craft Advisory, Red/, 'Puget Sound and Hood Canal'],
    [/Weather now/, 'See all 7 days'],
    [/Next tides/, 'Tomorrow'],
  ]) {
    await press('button', name);
    expect(screen.getByText(text)).toBeOnTheScreen();
    await phone.restart();
  }
});

test('a refusal opens Settings, and Home recovers on return', async () => {
  phone.answers = 'denied';
  await phone.install();
  await press('button', 'Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await phone.become('background');
  phone.permission = 'granted';
  await phone.become('active');
  expect(badge()).toEqual(GREEN);
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test("location that is off opens the phone's own switch where it can", async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  await phone.install();
  expect(screen.getByText('Location services are off')).toBeOnTheScreen();
  await press('button', 'Open Settings');
  expect(startActivityAsync.mock.calls).toEqual(
    { ios: [], android: [['android.settings.LOCATION_SOURCE_SETTINGS']] }[Platform.OS],
  );
  expect(Linking.openSettings).toHaveBeenCalledTimes({ ios: 1, android: 0 }[Platform.OS]);
});

test('a move reported by the phone loads the new place', async () => {
  await phone.install();
  phone.scene = { ...INLAND, weather: () => ({ windMph: 17 }) };
  act(() => Location.watchPositionAsync.mock.calls[0][1](position(INLAND.place)));
  expect(badge()).toEqual([undefined, undefined]);
  await pass();
  expect(badge()).toEqual(['Red', 'Wind 17 mph']);
});

test('after a few minutes away, Green waits until the phone knows where it is', async () => {
  await phone.install();
  await phone.become('background');
  jest.setSystemTime(MORNING + 5 * 60_000);
  let found;
  Location.getCurrentPositionAsync.mockReturnValue(new Promise((resolve) => (found = resolve)));
  await phone.become('active');
  expect(badge()).toEqual([undefined, undefined]);
  found(position(phone.scene.place));
  await pass();
  expect(badge()).toEqual(GREEN);
});

test("NetInfo's word that the phone is offline clears a free user's Home", async () => {
  await phone.install();
  const report = (isConnected) => act(() => NetInfo.addEventListener.mock.calls[0][0]({ isConnected }));
  report(false);
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  phone.scene = SCENARIOS.gust;
  report(true);
  await pass();
  expect(badge()[0]).toBe('Red');
});

test("a good reply outranks NetInfo's word that the phone is offline", async () => {
  await phone.install();
  act(() => NetInfo.addEventListener.mock.calls[0][0]({ isConnected: false }));
  await press('button', 'Retry');
  expect(badge()).toEqual(GREEN);
});

describe('saved places', () => {
  test("a free user's place is written to no file or setting", async () => {
    await phone.install();
    expect(badge()).toEqual(GREEN);
    expect(savedFolder().exists ? savedFolder().list() : []).toEqual([]);
    expect([...(await AsyncStorage.getAllKeys())].sort()).toEqual([
      'preferences',
      expect.stringMatching(/^tideStations/),
    ]);
  });

  test("a subscriber's is one file, which opens offline and is listed in Location Search", async () => {
    await phone.install();
    await subscribe();
    expect(
      savedFolder()
        .list()
        .map(({ name }) => name),
    ).toEqual(['1.json']);
    phone.isCutOff = true;
    await phone.restart();
    expect(screen.getByText('Showing data from 09:10 (offline)')).toBeOnTheScreen();
    expect(badge()).toEqual(GREEN);
    await press('button', 'My location');
    expect(screen.getByRole('button', { name: /Near Seattle, WA/ })).toBeOnTheScreen();
  });

  test('a damaged file costs only its own place', async () => {
    await phone.install();
    await subscribe();
    phone.scene = INLAND;
    await phone.restart();
    const newest = savedFolder().list().at(-1);
    newest.write(newest.textSync().slice(0, 500));

    phone.isCutOff = true;
    await phone.restart();
    expect(screen.getByText('No connection')).toBeOnTheScreen();
    phone.scene = SCENARIOS.calm;
    await phone.restart();
    expect(badge()).toEqual(GREEN);
  });

  test('a write that fails half way leaves the last snapshot whole, and is told', async () => {
    await phone.install();
    await subscribe();
    const { write } = File.prototype;
    const failing = jest.spyOn(File.prototype, 'write').mockImplementation(function (text) {
      write.call(this, text.slice(0, 100));
      throw new Error('No space left');
    });
    phone.scene = SCENARIOS.gust;
    await press('button', 'Refresh');
    expect(badge()[0]).toBe('Red');
    expect(screen.getByText(/Saved places could not be/)).toBeOnTheScreen();
    failing.mockRestore();

    phone.isCutOff = true;
    await phone.restart();
    expect(screen.getByText('Showing data from 09:10 (offline)')).toBeOnTheScreen();
  });
});

test('a crash while drawing shows a way on, and none of the error', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  const Child = () => {
    if (isBroken) throw new Error('47.603');
    return <Text>Mended</Text>;
  };
  render(
    <CrashGuard>
      <Child />
    </CrashGuard>,
  );
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.queryByText(/47\.603/)).toBeNull();
  isBroken = false;
  await press('button', 'Try again');
  expect(screen.getByText('Mended')).toBeOnTheScreen();
  quiet.mockRestore();
});
