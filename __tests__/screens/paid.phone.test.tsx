import { ROUTES } from '@paddling/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { INLAND, RAMP } from '../../fixtures/scenarios';
import { DAY_MS } from '../../src/lib/time/span';
import { MORNING, pass, phoneApp, press, savedFiles, subscribe, TAB } from '../support/phoneApp';

jest.useFakeTimers();

const phone = phoneApp();
const SUGGESTIONS = {
  Seatle: [{ label: 'Seattle, WA', lat: RAMP.place.lat, lon: RAMP.place.lon, kind: 'city', state: 'WA' }],
  Tacoma: [{ label: 'Tacoma, WA', lat: 47.25, lon: -122.44, kind: 'city', state: 'WA' }],
  Oakdale: [
    { label: 'Oakdale, NY (Suffolk County)', lat: 40.74, lon: -73.14, kind: 'city', state: 'NY' },
    { label: 'Oakdale, NY (Columbia County)', lat: 42.25, lon: -73.78, kind: 'city', state: 'NY' },
  ],
};

const stored = async (key) => JSON.parse(await AsyncStorage.getItem(key))?.value;
const lastLookup = () =>
  phone.requests
    .findLast(({ url }) => url.includes('/points/'))
    .url.split('/')
    .at(-1);

async function type(query) {
  fireEvent.changeText(screen.getByLabelText('City or zip code'), query);
  await pass();
}

async function searchFor(query, label) {
  await press(TAB, 'Home');
  fireEvent.press(screen.getByTestId('home.place'));
  await pass();
  await type(query);
  await press('button', label);
}

// A subscriber in Indianapolis. A search for anything but the queries above is never answered.
beforeEach(async () => {
  const askSources = globalThis.fetch;
  globalThis.fetch = (url, init) => {
    if (!url.endsWith(ROUTES.searchPlaces.path)) return askSources(url, init);
    const places = SUGGESTIONS[JSON.parse(init.body).query];
    return new Promise((resolve) => places && resolve({ ok: true, text: async () => JSON.stringify({ places }) }));
  };
  phone.scene = INLAND;
  await phone.install();
  await subscribe();
});

describe('choosing a suggestion', () => {
  test('loads that very town, also after a restart, until the user goes back to GPS', async () => {
    await searchFor('Oakdale', 'Oakdale, NY (Columbia County)');
    expect(screen.queryByTestId('search.screen')).toBeNull();
    expect(lastLookup()).toBe('42.25,-73.78');

    await phone.restart();
    await press('button', 'Oakdale, NY (Columbia County)');
    await press('button', 'Use my location');
    expect(screen.getByRole('button', { name: 'My location' })).toBeOnTheScreen();
    expect(screen.getByTestId('page.caption')).toHaveTextContent(/Near Indianapolis, IN/);
    expect(await stored('chosenPlace')).toBeUndefined();
  });

  test("is not possible from the last query's list while a reply is awaited", async () => {
    await press('button', 'My location');
    await type('Oakdale');
    expect(screen.getAllByTestId('search.suggestion')).toHaveLength(2);
    await type('Geneva');
    expect(screen.queryByTestId('search.suggestion')).toBeNull();
    expect(screen.getByText('Searching')).toBeOnTheScreen();
  });
});

describe('when the subscription runs out', () => {
  const expectFreeTier = () => {
    expect(screen.queryByTestId('home.place')).toBeNull();
    expect(screen.getByTestId('ad.banner')).toBeOnTheScreen();
  };
  const sleepFor = async (days) => {
    await phone.become('background');
    jest.setSystemTime(MORNING + days * DAY_MS);
    await phone.become('active');
  };

  beforeEach(() => searchFor('Seatle', 'Seattle, WA'));

  test('while the phone sleeps, the app wakes free, on GPS, with nothing saved', async () => {
    await sleepFor(29);
    expect(screen.getByTestId('home.place')).toHaveTextContent(/Seattle, WA/);
    expect(savedFiles()).not.toEqual([]);

    await sleepFor(31);
    expectFreeTier();
    expect(screen.getByTestId('page.caption')).toHaveTextContent(/Near Indianapolis, IN/);
    expect([savedFiles(), await stored('chosenPlace'), await stored('entitlement')]).toEqual([
      [],
      undefined,
      undefined,
    ]);
  });

  test('offline, saved places are locked at once, and deleted only when billing confirms it', async () => {
    await phone.setConnected(false);
    await sleepFor(31);
    expectFreeTier();
    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(savedFiles()).not.toEqual([]);

    await phone.setConnected(true);
    expect(savedFiles()).toEqual([]);
  });

  test('while the app is closed, it opens free', async () => {
    jest.setSystemTime(MORNING + 31 * DAY_MS);
    await phone.restart();
    expectFreeTier();
    expect(screen.getByTestId('page.caption')).toHaveTextContent(/Near Indianapolis, IN/);
  });

  test('with Location Search open, it offers the plans instead', async () => {
    await press('button', 'Seattle, WA');
    await sleepFor(31);
    expect(screen.queryByLabelText('City or zip code')).toBeNull();
    await press('button', 'See plans');
    expect(screen.getByRole('button', { name: 'Subscribe monthly' })).toBeOnTheScreen();
  });
});

describe('the state for Rules', () => {
  const shownState = async () => {
    await pass(1000);
    await press(TAB, 'Rules');
    return screen.getByTestId('rules.state').props.children;
  };

  test("is stored from Home for the phone's place, and never for a searched one", async () => {
    await pass(1000);
    await searchFor('Seatle', 'Seattle, WA');
    expect(await shownState()).toBe('Washington');
    expect(await stored('rulesState')).toEqual({ last: 'IN', picks: { phone: null, searched: null } });
  });

  test('picked for a searched place outlasts a restart, until the place is in another state', async () => {
    await searchFor('Seatle', 'Seattle, WA');
    await press(TAB, 'Rules');
    await press('button', 'Change state');
    await press('radio', 'Idaho');
    await phone.restart();
    expect(await shownState()).toBe('Idaho');
    await searchFor('Tacoma', 'Tacoma, WA');
    expect(await shownState()).toBe('Idaho');
    await searchFor('Oakdale', 'Oakdale, NY (Suffolk County)');
    expect(await shownState()).toBe('New York');
    expect((await stored('rulesState')).picks.searched).toBeNull();
  });
});

test('a setting that cannot be stored still applies, and the user is told', async () => {
  await press(TAB, 'Settings');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('No space left'));
  await press('radio', 'Metric');
  expect(screen.getByText('Celsius, kilometers and meters.')).toBeOnTheScreen();
  expect(screen.getByText('That choice could not be saved on this phone.')).toBeOnTheScreen();
});
