import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { answer } from '../../fixtures/answer';
import { RAMP, SCENARIOS } from '../../fixtures/scenarios';
import { WaterCard } from '../../src/features/water/WaterCard';
import { referenceScreens, referenceTabs } from '../../src/navigation/routes/reference';
import { queryClient } from '../../src/services/backend/queryClient';
import { conditions } from '../../src/store/conditions';
import { usePlace } from '../../src/store/place';
import { restorePreferences, usePreferences } from '../../src/store/preferences';
import { useKnownStates } from '../../src/store/rulesState';
import { ToastOutlet } from '../../src/ui/Toast';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({ type: 'opened' })) }));
jest.mock('expo-intent-launcher', () => ({}));
jest.useFakeTimers({ now: Date.parse('2027-05-12T16:10:00Z') });

const CINCINNATI = { point: { lat: 39.11, lon: -84.51 }, accuracyMi: 0.01 };
const SEATTLE = { point: { lat: 47.6, lon: -122.3 }, accuracyMi: null, name: 'Seattle, WA' };

const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));
const stored = async (key) => JSON.parse(await AsyncStorage.getItem(key))?.value;

async function open(initialRouteName) {
  const screens = { ...referenceTabs, ...referenceScreens };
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
  for (const store of [usePlace, usePreferences, useKnownStates]) store.setState(store.getInitialState());
  usePlace.setState({ fix: CINCINNATI });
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
    act(() => usePlace.setState({ chosen: SEATTLE }));
    expect(screen.getByText('Washington rules')).toBeOnTheScreen();
    await pickState('Oregon');
    expect(await stored('rulesState')).toMatchObject({ picks: { phone: { code: 'KY', pickedIn: 'OH' } } });
    act(() => usePlace.setState({ chosen: null }));
    expect(screen.getByText('Kentucky rules')).toBeOnTheScreen();
  });

  test('a stored state that cannot be read is no state', async () => {
    await AsyncStorage.setItem('rulesState', JSON.stringify({ version: 1, value: { code: 'ZZ', byHand: true } }));
    usePlace.setState({ fix: null, problem: 'noFix' });
    await open('Rules');
    expect(await screen.findByRole('button', { name: 'Choose a state' })).toBeOnTheScreen();
  });

  test('a source opens in the in-app browser', async () => {
    await open('Rules');
    await press('link', 'Source: captainsground.com');
    expect(openBrowserAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^https:\/\/captainsground\.com\//));
  });
});

describe('tides and water', () => {
  const fix = { point: RAMP.place, accuracyMi: 0.01 };
  let scene;

  beforeEach(() => {
    conditions.begin(fix.point);
    usePlace.setState({ fix });
    global.fetch = jest.fn(async (url) => {
      const { status, body } = answer(scene, new URL(url), Date.now());
      return { ok: status === 200, status, text: async () => body };
    });
  });

  test('Tides fails, then lists two days on retry, and stores nothing but the whole listing', async () => {
    scene = SCENARIOS['tides-down'];
    await conditions.load(fix.point);
    await open('Tides');
    scene = RAMP;
    await press('button', 'Tides: Unavailable, retry');
    expect(await screen.findByText('Sample Pier, Elliott Bay')).toBeOnTheScreen();
    expect(screen.getAllByTestId('tides.row')).toHaveLength(8);
    expect(screen.getByText('Low 7:12 pm')).toBeOnTheScreen();
    const keys = await AsyncStorage.getAllKeys();
    expect(keys).toEqual(['tideStations https://api.tidesandcurrents.noaa.gov']);
    expect((await stored(keys[0])).stations).toHaveLength(5);
  });

  test("the water card shows, and its requests stay out of the phone's HTTP cache", async () => {
    scene = SCENARIOS['cold-water'];
    await conditions.load(fix.point);
    render(<WaterCard place={fix} />);
    expect(screen.getByTestId('water.temp')).toHaveTextContent('Temp48°F');
    const toUsgs = fetch.mock.calls.filter(([url]) => url.includes('usgs.gov'));
    expect(toUsgs.map(([, { headers }]) => headers['Cache-Control'])).toEqual(['no-store', 'no-store']);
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
