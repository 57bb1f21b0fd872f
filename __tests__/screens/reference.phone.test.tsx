import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { STACK_SCREENS, TAB_SCREENS } from '../../src/navigation/screens';
import { queryClient } from '../../src/services/backend/queryClient';
import { conditions } from '../../src/store/conditions';
import { restorePreferences, usePreferences } from '../../src/store/preferences';
import { useKnownStates } from '../../src/store/rulesState';
import { ToastOutlet } from '../../src/ui/Toast';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({ type: 'opened' })) }));
jest.useFakeTimers({ now: Date.parse('2027-05-12T16:10:00Z') });

const CINCINNATI = { point: { lat: 39.11, lon: -84.51 }, isVague: false };
const SEATTLE = { point: { lat: 47.6, lon: -122.3 }, name: 'Seattle, WA' };

const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));
const stored = async (key) => JSON.parse(await AsyncStorage.getItem(key))?.value;

async function open(initialRouteName) {
  const screens = { ...TAB_SCREENS, ...STACK_SCREENS };
  const Routes = createStaticNavigation(createNativeStackNavigator({ initialRouteName, screens }));
  render(
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <Routes />
      </QueryClientProvider>
      <ToastOutlet />
    </SafeAreaProvider>,
  );
  // Lets what is stored be read.
  await act(async () => {});
}

async function pickState(name) {
  await press('button', 'Change state');
  await press('radio', name);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  for (const store of [conditions.store, usePreferences, useKnownStates]) store.setState(store.getInitialState());
  conditions.store.setState({ fix: CINCINNATI });
});

describe('Rules', () => {
  test('a correction is stored without a position, and can be undone', async () => {
    await open('Rules');
    await pickState('Kentucky');
    expect(screen.getByText('Kentucky rules')).toBeOnTheScreen();
    expect(await stored('rulesState')).toMatchObject({ picks: { phone: { code: 'KY', pickedIn: 'OH' } } });
    await press('button', 'Use your location');
    expect(screen.getByText('Ohio rules')).toBeOnTheScreen();
    expect(await stored('rulesState')).toMatchObject({ picks: { phone: null } });
  });

  test("a searched place shows its own state, and leaves the phone's alone", async () => {
    await open('Rules');
    await pickState('Kentucky');
    act(() => conditions.store.setState({ chosen: SEATTLE }));
    expect(screen.getByText('Washington rules')).toBeOnTheScreen();
    await pickState('Oregon');
    expect(await stored('rulesState')).toMatchObject({ picks: { phone: { code: 'KY', pickedIn: 'OH' } } });
    act(() => conditions.store.setState({ chosen: null }));
    expect(screen.getByText('Kentucky rules')).toBeOnTheScreen();
  });

  test('a stored state that cannot be read is no state', async () => {
    await AsyncStorage.setItem('rulesState', JSON.stringify({ version: 1, value: { code: 'ZZ', byHand: true } }));
    conditions.store.setState({ fix: null, locationProblem: 'noFix' });
    await open('Rules');
    expect(await screen.findByRole('button', { name: 'Choose a state' })).toBeOnTheScreen();
  });

  test('a source opens in the in-app browser', async () => {
    await open('Rules');
    await press('link', 'Source: captainsground.com');
    expect(openBrowserAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^https:\/\/captainsground\.com\//));
  });
});

describe('Settings', () => {
  test('units are stored', async () => {
    await restorePreferences();
    await open('Settings');
    await press('radio', 'Metric');
    await press('radio', 'Knots');
    expect((await stored('preferences')).units).toEqual({ system: 'metric', windInKnots: true });
  });

  test('the privacy policy opens in the in-app browser, and says so if it cannot', async () => {
    await open('Settings');
    await press('button', /Privacy policy/);
    expect(openBrowserAsync).toHaveBeenLastCalledWith('http://localhost:8787/privacy');
    openBrowserAsync.mockRejectedValueOnce(new Error('No browser'));
    await press('button', /Privacy policy/);
    expect(await screen.findByText('That link could not be opened.')).toBeOnTheScreen();
  });

  test.each([
    [/Safety statement/, /not a navigation aid/],
    [/Data credits/, /OpenStreetMap contributors/],
  ])('%s opens', async (row, words) => {
    await open('Settings');
    await press('button', row);
    expect(await screen.findByText(words)).toBeOnTheScreen();
  });
});
