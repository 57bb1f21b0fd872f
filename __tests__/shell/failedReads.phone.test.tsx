import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { getItemAsync } from 'expo-secure-store';

import { INLAND, RAMP } from '../../fixtures/scenarios';
import { deviceId } from '../../src/services/deviceId';
import { choosePlace } from '../../src/store/chosenPlace';
import { currentSession } from '../../src/store/session';
import { pass, phoneApp, press, savedFiles, subscribe, TAB } from '../support/phoneApp';

jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn(async () => null) }));
jest.mock('expo-application', () => ({ getAndroidId: () => '', getIosIdForVendorAsync: async () => null }));
jest.useFakeTimers();

const phone = phoneApp();
const NOT_READ = /could not be read\. Nothing has been deleted/;
const getItem = AsyncStorage.getItem.getMockImplementation();
const stored = async (key) => JSON.parse(await getItem(key))?.value;

function failReadsOf(pattern) {
  AsyncStorage.getItem.mockImplementation((key) =>
    pattern.test(key) ? Promise.reject(new Error('Busy')) : getItem(key),
  );
}
const repairStorage = () => AsyncStorage.getItem.mockImplementation(getItem);
afterEach(repairStorage);

describe('a subscriber with a saved place and a chosen one', () => {
  const holdings = async () => [savedFiles().length > 0, (await stored('chosenPlace'))?.name];
  beforeEach(async () => {
    await phone.install();
    await subscribe();
    act(() => choosePlace({ name: 'The ramp', point: RAMP.place }));
    await pass();
  });

  test('is locked out while no record of the subscription can be read, and then has both back', async () => {
    failReadsOf(/billing|entitlement/);
    await phone.restart();
    expect(screen.queryByTestId('home.place')).toBeNull();
    expect(await holdings()).toEqual([true, 'The ramp']);

    // The entitlement alone is enough.
    failReadsOf(/billing/);
    await phone.become('background');
    await phone.become('active');
    expect(screen.getByTestId('home.place')).toHaveTextContent(/The ramp/);
  });

  test("keeps both when billing's record is damaged", async () => {
    await AsyncStorage.setItem('billing.local', '{"version":1,"val');
    await phone.restart();
    expect(await holdings()).toEqual([true, 'The ramp']);
  });

  test('keeps a file that could not be read when another place is saved', async () => {
    const before = savedFiles().map((file) => file.textSync());
    const failing = jest.spyOn(File.prototype, 'text').mockRejectedValue(new Error('Busy'));
    failReadsOf(/chosenPlace/);
    phone.scene = INLAND;
    await phone.restart();
    await pass(1000);
    failing.mockRestore();
    expect(savedFiles().map((file) => file.textSync())).toEqual([...before, expect.stringContaining('Indianapolis')]);
    expect(await holdings()).toEqual([true, 'The ramp']);
  });
});

test('units and a picked state outlast a start that could not read them, and tides load anew', async () => {
  await phone.install();
  await press(TAB, 'Settings');
  await press('radio', 'Metric');
  await press(TAB, 'Rules');
  await press('button', 'Change state');
  await press('radio', 'Idaho');

  failReadsOf(/./);
  await phone.restart();
  expect(screen.getByText(NOT_READ)).toBeOnTheScreen();
  failReadsOf(/rulesState|Stations/);
  await press('button', 'I understand');
  await pass(2000);
  expect(screen.getByText(/Sample Pier/)).toBeOnTheScreen();
  expect((await stored('preferences')).units.system).toBe('metric');

  repairStorage();
  await press(TAB, 'Rules');
  expect(screen.getByTestId('rules.state')).toHaveTextContent('Idaho');
});

test('the session is read again after the keychain fails', async () => {
  await phone.start();
  const session = { token: 'secret', email: 'pat@example.com' };
  getItemAsync.mockRejectedValueOnce(new Error('Locked')).mockResolvedValueOnce(JSON.stringify(session));
  expect([await act(currentSession), await act(currentSession)]).toEqual([null, session]);
});

test('a device ID that could not be read is not replaced', async () => {
  const id = '87fc3863-e4e4-4df3-b34a-d5b5db5ee685';
  await AsyncStorage.setItem('deviceId', JSON.stringify({ version: 1, value: id }));
  failReadsOf(/deviceId/);
  await expect(deviceId()).rejects.toThrow('Busy');
  repairStorage();
  expect(await deviceId()).toBe(id);
});
