import AsyncStorage from '@react-native-async-storage/async-storage';

import { DAY_MS } from '../../src/lib/time/span';
import { useCheckout } from '../../src/store/checkout';
import { conditions } from '../../src/store/conditions';
import { billing, checkEntitlement, purchase, restoreTier, useTier } from '../../src/store/tier';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// Local billing fails while the phone is offline, which is all that it reads of the controller.
jest.mock('../../src/store/conditions', () => ({
  conditions: { store: jest.requireActual('zustand/vanilla').createStore(() => ({ isOnline: true })) },
}));
jest.useFakeTimers();

useCheckout.subscribe(({ asking }) => asking?.answer(true));
const standing = () => useTier.getState().standing;
const setOnline = (isOnline) => conditions.store.setState({ isOnline });

async function restart() {
  useTier.setState(useTier.getInitialState());
  await restoreTier();
}

beforeEach(async () => {
  await AsyncStorage.clear();
  setOnline(true);
  await restart();
});

test.each([
  ['monthly', 30],
  ['annual', 7 + 365],
])('the %s plan ends after %i days to the millisecond, offline too', async (plan, days) => {
  await purchase(plan);
  setOnline(false);
  await jest.advanceTimersByTimeAsync(days * DAY_MS - 1);
  expect(standing()).toBe('subscriber');
  await jest.advanceTimersByTimeAsync(1);
  expect(standing()).toBe('locked');
  setOnline(true);
  await checkEntitlement();
  expect(standing()).toBe('free');
});

test('a subscriber who starts offline is one until the entitlement has run out', async () => {
  await purchase('monthly');
  setOnline(false);
  for (const [daysOn, expected] of [
    [29, 'subscriber'],
    [2, 'locked'],
  ]) {
    jest.setSystemTime(Date.now() + daysOn * DAY_MS);
    await restart();
    await checkEntitlement();
    expect(standing()).toBe(expected);
  }
});

test("billing's late word that there is no subscription does not undo a purchase", async () => {
  let answer;
  jest.spyOn(billing, 'readEntitlement').mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  const checking = checkEntitlement();
  await purchase('monthly');
  answer(null);
  await checking;
  expect(standing()).toBe('subscriber');
});
