// release-0.1.0.json is what commit 56b2a18 stored, driven under jest-expo's iOS preset. Never edit it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getItemAsync } from 'expo-secure-store';

import { whereaboutsOf } from '../../src/lib/boatingRules/settleState';
import { deviceId } from '../../src/services/deviceId';
import { storedTideStations } from '../../src/services/tides/storedStationLists';
import { restoreChosenPlace } from '../../src/store/chosenPlace';
import { conditions } from '../../src/store/conditions';
import { restorePreferences, usePreferences } from '../../src/store/preferences';
import { notePlace, restoreKnownStates, useKnownStates } from '../../src/store/rulesState';
import { currentSession } from '../../src/store/session';
import { billing, restoreTier, useTier } from '../../src/store/tier';
import release from './release-0.1.0.json';

jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn() }));
jest.mock('expo-application', () => ({ getAndroidId: () => '', getIosIdForVendorAsync: async () => null }));
jest.useFakeTimers({ now: Date.parse('2027-05-13T00:00:00Z') });

const ANNUAL_PLAN = {
  plan: 'annual',
  trialEndsAt: Date.parse('2027-05-19T16:10:04.300Z'),
  expiresAt: Date.parse('2028-05-18T16:10:04.300Z'),
};

async function reopenRules() {
  useKnownStates.setState(useKnownStates.getInitialState());
  await restoreKnownStates();
  const { last, picks } = useKnownStates.getState();
  return { last, ...picks };
}

beforeEach(() => AsyncStorage.multiSet(Object.entries(release.asyncStorage)));

describe('what release 0.1.0 stored opens:', () => {
  test('the preferences', async () => {
    await restorePreferences();
    expect(usePreferences.getState()).toMatchObject({
      acceptedSafety: true,
      units: { system: 'metric', windInKnots: true },
    });
  });

  test('the last state for Rules', async () => {
    await AsyncStorage.setItem('rulesState', release.rulesStateBeforePick);
    expect(await reopenRules()).toEqual({ last: 'WA', phone: null, searched: null });
  });

  test('a state picked by hand, which the first fix does not drop', async () => {
    expect(await reopenRules()).toEqual({ last: null, phone: { code: 'OR' }, searched: null });
    notePlace('phone', whereaboutsOf({ lat: 47.6, lon: -122.3 }));
    expect(await reopenRules()).toEqual({ last: 'WA', phone: { code: 'OR', pickedIn: 'WA' }, searched: null });
  });

  test('the chosen place', async () => {
    await restoreChosenPlace();
    expect(conditions.store.getState().chosen).toMatchObject({
      name: 'Seattle, WA 98101',
      point: { lat: 47.6114, lon: -122.3305 },
    });
  });

  test('the entitlement', async () => {
    await restoreTier();
    expect(useTier.getState()).toMatchObject({ standing: 'subscriber', entitlement: ANNUAL_PLAN });
  });

  test("local billing's record, with the trial used up", async () => {
    expect(await billing.restore()).toMatchObject(ANNUAL_PLAN);
    expect((await billing.loadPlans()).map(({ trialDays }) => trialDays)).toEqual([0, 0]);
  });

  test('the session', async () => {
    getItemAsync.mockImplementation(async (key) => release.keychain[key] ?? null);
    expect(await currentSession()).toEqual({ token: 'made-up-token', email: 'paddler@example.com' });
  });

  test('the device ID', async () => {
    expect(await deviceId()).toBe('87fc3863-e4e4-4df3-b34a-d5b5db5ee685');
  });

  test('the tide listing', async () => {
    const { value } = JSON.parse(release.asyncStorage['tideStations https://api.tidesandcurrents.noaa.gov']);
    expect(value.stations).toHaveLength(5);
    expect(await storedTideStations.read()).toEqual(value);
  });
});

test('the states for Rules that release 0.2.0 stored open', async () => {
  await AsyncStorage.setItem(
    'rulesState',
    '{"version":2,"value":{"last":"OH","picks":{"phone":{"code":"KY","pickedIn":"OH"},"searched":{"code":"ID","pickedIn":"WA"}}}}',
  );
  expect(await reopenRules()).toEqual({
    last: 'OH',
    phone: { code: 'KY', pickedIn: 'OH' },
    searched: { code: 'ID', pickedIn: 'WA' },
  });
});
