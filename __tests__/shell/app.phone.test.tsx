import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Location from 'expo-location';
import { AccessibilityInfo, Linking, Platform, RefreshControl, Text } from 'react-native';

import { INLAND, SCENARIOS } from '../../fixtures/scenarios';
import { deviceAccess } from '../../src/services/deviceAccess';
import { CrashGuard } from '../../src/shell/CrashGuard';
import RELEASED_SNAPSHOT from '../store/conditions/format1.json';
import { MORNING, pass, phoneApp, position, press, savedFiles, subscribe } from '../support/phoneApp';

jest.useFakeTimers();

const phone = phoneApp();
const badge = () => ['badge.level', 'badge.reason'].map((id) => screen.queryByTestId(id)?.props.children);
const GREEN = ['Green', 'Wind up to 6 mph'];
const SAVED_AT_9_10 = /^Showing data from 09:10( PDT)? \(offline\)$/;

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
  expect(phone.requests.length).toBeGreaterThan(12);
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

test('pulling down reloads, and a screen reader is told only when the color changes', async () => {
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
    'Green: Wind up to 6 mph; Rest of today.',
    'Red: Gusts 22 mph; Red now, for the rest of today.',
  ]);
});

test('Why, Advisory, the hours, Forecast and Tides open from Home', async () => {
  phone.scene = SCENARIOS['small-craft'];
  await phone.install();
  await press('button', /^Red: Small Craft Advisory/);
  expect(screen.getByText('Rules that fired')).toBeOnTheScreen();
  await press('button', 'Close');
  for (const [name, text] of [
    [/^Small Craft Advisory, Red/, 'Puget Sound and Hood Canal'],
    [/^Hours: Red/, /^Now/],
    [/3-day forecast/, 'See all 7 days'],
    [/Tide rising/, 'Tomorrow'],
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

test('an approximate location is Yellow whatever its accuracy, lasts ten minutes, and can be made precise', async () => {
  const coarse = { ios: { ios: { accuracy: 'reduced' } }, android: { android: { accuracy: 'coarse' } } }[Platform.OS];
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true, ...coarse });
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const eightMinutesOld = {
    coords: { ...position(phone.scene.place).coords, accuracy: 2000 },
    timestamp: Date.now() - 8 * 60_000,
  };
  Location.getLastKnownPositionAsync.mockImplementation(async ({ maxAge, requiredAccuracy = Infinity }) =>
    maxAge >= 8 * 60_000 && requiredAccuracy >= 2000 ? eightMinutesOld : null,
  );
  await phone.install();
  await press('button', 'Refresh');
  expect(badge()).toEqual(['Yellow', 'Location is approximate']);
  await press('button', 'Allow precise location');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a fix that is vaguer than 3 mi is Yellow too', async () => {
  await phone.install();
  const report = (accuracy) =>
    act(() =>
      Location.watchPositionAsync.mock.calls[0][1]({
        coords: { ...position(phone.scene.place).coords, accuracy },
        timestamp: Date.now(),
      }),
    );
  report(4800);
  expect(badge()).toEqual(GREEN);
  report(4900);
  expect(badge()).toEqual(['Yellow', 'Location is approximate']);
});

test('a cached position from the watcher is ignored, and a fresh one is followed', async () => {
  await phone.install();
  phone.scene = { ...phone.scene, weather: () => ({ gustMph: 22 }) };
  const elsewhere = position({ ...phone.scene.place, lat: phone.scene.place.lat + 0.1 });
  const report = async (minutesOld) => {
    act(() =>
      Location.watchPositionAsync.mock.calls[0][1]({ ...elsewhere, timestamp: Date.now() - minutesOld * 60_000 }),
    );
    await pass();
    return badge();
  };
  expect([await report(180), await report(0)]).toEqual([GREEN, ['Red', 'Gusts 22 mph']]);
});

test('the timers heal a failure and reload within ten minutes, and rest in the background', async () => {
  phone.scene = SCENARIOS['advisories-down'];
  await phone.install();
  await pass(1000);
  expect(badge()).toEqual(['Yellow', 'Advisories unavailable']);
  phone.scene = SCENARIOS.calm;
  await pass(5000);
  expect(badge()).toEqual(GREEN);
  phone.scene = SCENARIOS.gust;
  await pass(10 * 60_000);
  expect(badge()[0]).toBe('Red');

  await phone.become('background');
  phone.requests = [];
  await pass(30 * 60_000);
  expect(phone.requests).toEqual([]);
});

test('tides fail alone, and their retry brings the two days', async () => {
  phone.scene = SCENARIOS['tides-down'];
  await phone.install();
  phone.scene = SCENARIOS.calm;
  await press('button', 'Tides: Unavailable, retry');
  await press('button', /Tide rising/);
  expect(screen.getByText('Low 7:12 pm')).toBeOnTheScreen();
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
    expect(savedFiles()).toEqual([]);
    await pass(2000);
    expect([...(await AsyncStorage.getAllKeys())].sort()).toEqual([
      'preferences',
      'rulesState',
      expect.stringMatching(/^thermometerStations/),
      expect.stringMatching(/^tideStations/),
    ]);
  });

  test("a subscriber's is one file, which opens offline and is listed in Location Search", async () => {
    await phone.install();
    await subscribe();
    expect(savedFiles()).toHaveLength(1);
    phone.isCutOff = true;
    await phone.restart();
    expect(screen.getByText(SAVED_AT_9_10)).toBeOnTheScreen();
    expect(badge()).toEqual(GREEN);
    await press('button', 'My location');
    expect(screen.getByRole('button', { name: /Near Seattle, WA/ })).toBeOnTheScreen();
  });

  test('the next morning, offline and a mile on or with no fix, the saved place and its week are there', async () => {
    phone.scene = SCENARIOS['small-craft'];
    await phone.install();
    await subscribe();
    jest.setSystemTime(MORNING + 22 * 3_600_000);
    Object.assign(phone, { isCutOff: true, scene: { place: { ...phone.scene.place, lat: 47.62 } } });
    await phone.restart();
    expect(badge()).toEqual(['Red', 'Small Craft Advisory']);
    expect(screen.getByText('Saved for Seattle, WA, 1.2 mi away')).toBeOnTheScreen();
    expect(screen.getByTestId('water.gauge')).toHaveTextContent(/22 h ago/);

    Location.getCurrentPositionAsync.mockRejectedValue(new Error('No fix'));
    await phone.restart();
    act(() => NetInfo.addEventListener.mock.calls.at(-1)[0]({ isConnected: false }));
    await pass();
    expect(screen.getByText('Saved for Seattle, WA. There is no location fix.')).toBeOnTheScreen();
    await press('button', /7-day forecast/);
    expect(screen.getAllByTestId('forecast.day')).toHaveLength(7);
  });

  test('a file that the release wrote opens, and is replaced by one of the current version', async () => {
    await phone.install();
    await subscribe();
    const [file] = savedFiles();
    file.write(JSON.stringify(RELEASED_SNAPSHOT));
    phone.isCutOff = true;
    await phone.restart();
    expect(screen.getByText(SAVED_AT_9_10)).toBeOnTheScreen();
    expect(screen.getByTestId('water.readings')).toHaveTextContent(/^Temp 65°F/);
    phone.isCutOff = false;
    await phone.restart();
    expect(savedFiles().map((each) => JSON.parse(each.textSync()))).toMatchObject([
      { version: 3, name: 'Seattle, WA' },
    ]);
  });

  test('a damaged file costs only its own place', async () => {
    await phone.install();
    await subscribe();
    phone.scene = INLAND;
    jest.setSystemTime(MORNING + 20 * 60_000);
    await phone.restart();
    const newest = savedFiles().find((file) => file.textSync().includes('Indianapolis'));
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
    expect(screen.getByText(SAVED_AT_9_10)).toBeOnTheScreen();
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
