// What a browser cannot show: the phone's own events, and its native map.
import { ROUTES } from '@paddling/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { RAMP, SCENARIOS } from '../../fixtures/scenarios';
import { pointAt } from '../../src/lib/geo/point';
import { choosePlace } from '../../src/store/chosenPlace';
import { MORNING, pass, phoneApp, press, subscribe, TAB } from '../support/phoneApp';

jest.mock('../../src/services/maps', () => ({
  ...jest.requireActual('../../src/services/maps'),
  canShowMaps: () => true,
}));
jest.useFakeTimers();

const phone = phoneApp();
const level = () => screen.queryByTestId('badge.level')?.props.children;

const hazardAt = (miles, type) => ({
  ...pointAt(RAMP.place, miles, 90),
  id: `00000000-0000-4000-8000-00000000000${miles}`,
  type,
  description: `A ${type}, ${miles} mi east`,
  photoUrl: null,
  confirmations: 0,
  flags: 0,
  status: 'active',
  version: 1,
  createdAt: new Date(MORNING).toISOString(),
  lastConfirmedAt: new Date(MORNING).toISOString(),
});

async function openHazards(hazards) {
  const askSources = globalThis.fetch;
  globalThis.fetch = async (url, init) =>
    url.endsWith(ROUTES.searchHazards.path)
      ? { ok: true, status: 200, text: async () => JSON.stringify({ hazards, truncated: false }) }
      : askSources(url, init);
  await press(TAB, 'Hazards');
}

beforeEach(() => phone.install());

test('losing the signal takes the badge away, and regaining it loads a new one with no tap', async () => {
  await phone.setConnected(false);
  expect([level(), screen.getByText('No connection')]).toEqual([undefined, expect.anything()]);
  phone.scene = SCENARIOS.gust;
  await phone.setConnected(true);
  expect(level()).toBe('Red');
});

test('Control Center starts no reload, and a return from the background does', async () => {
  await pass(5000);
  phone.scene = SCENARIOS.gust;
  phone.requests = [];
  for (const state of ['inactive', 'active']) await phone.become(state);
  expect(phone.requests).toEqual([]);
  for (const state of ['inactive', 'background', 'inactive', 'active']) await phone.become(state);
  expect(level()).toBe('Red');
});

test('a tap that opens a screen leaves the spot under the finger covered for 350 ms', async () => {
  await openHazards([hazardAt(1, 'dam')]);
  await press('radio', 'List');
  await pass();
  fireEvent.press(screen.getByTestId('hazard.row'), { nativeEvent: { pageX: 200, pageY: 400 } });
  await pass(340);
  expect(screen.getByRole('button', { name: 'Still there' })).toBeOnTheScreen();
  // Touches go to the topmost view, which is the root's last child.
  const shield = screen.getByTestId('tap.shield');
  expect(screen.root.findAll(({ type }) => typeof type === 'string').at(-1)).toBe(shield);
  expect(StyleSheet.flatten(shield.props.style)).toEqual({ left: 152, top: 352, width: 96, height: 96 });
  await pass(20);
  expect(screen.queryByTestId('tap.shield')).toBeNull();
});

test('hazards a mile apart share a pin that lists them, and part as the map is zoomed in', async () => {
  await openHazards([hazardAt(1, 'strainer'), hazardAt(2, 'dam')]);
  const zoomTo = (longitudeDelta) =>
    act(() => screen.getByTestId('map.view').props.onRegionChangeComplete({ longitudeDelta }));
  zoomTo(0.05);
  expect(screen.getAllByTestId('map.pin')).toHaveLength(2);
  zoomTo(0.5);
  fireEvent.press(screen.getByLabelText('2 close together'));
  await press('button', /^Dam/);
  expect(screen.getByText('A dam, 2 mi east')).toBeOnTheScreen();
  expect(screen.queryByTestId('map.cluster')).toBeNull();
});

test('the state picked for Rules holds at a launch a mile away, but not in another state', async () => {
  const stateAt = async (point) => {
    act(() => choosePlace({ name: 'A launch', point }));
    await pass(1000);
    return screen.getByTestId('rules.state').props.children;
  };
  await subscribe();
  await press(TAB, 'Rules');
  await press('button', 'Change state');
  await press('radio', 'Idaho');
  expect(await stateAt({ lat: 39.77, lon: -86.16 })).toBe('Indiana');
  expect(await stateAt(pointAt(RAMP.place, 1, 90))).toBe('Idaho');
  await press('button', 'Use A launch');
  expect(screen.getByTestId('rules.state')).toHaveTextContent('Washington');
});
