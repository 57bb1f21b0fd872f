import { ROUTES } from '@paddling/contract';
import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import * as SecureStore from 'expo-secure-store';
import { AppState, Linking, Platform, RefreshControl } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { hazardStanding } from '../../src/features/hazards/hazardFacts';
import { DAY_MS } from '../../src/lib/time/span';
import { STACK_SCREENS, TAB_SCREENS } from '../../src/navigation/screens';
import { queryClient } from '../../src/services/backend/queryClient';
import { conditions } from '../../src/store/conditions';
import { useSessionStore } from '../../src/store/session';
import { ToastOutlet } from '../../src/ui/Toast';
import { phoneBackend } from '../support/phoneBackend';

jest.mock('expo-application', () => ({ getAndroidId: () => 'raw-id', getIosIdForVendorAsync: async () => 'raw-id' }));
jest.mock('expo-crypto', () => ({
  randomUUID: jest.requireActual('node:crypto').randomUUID,
  digestStringAsync: async () => 'hashed-id',
  CryptoDigestAlgorithm: {},
}));
jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(async () => {}),
  deleteItemAsync: jest.fn(async () => {}),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-image-picker', () => ({
  PermissionStatus: { DENIED: 'denied' },
  getMediaLibraryPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.useFakeTimers();

const HERE = { lat: 39.77491, lon: -86.15511 };
const SESSION = { token: 'secret', email: 'pat@example.com' };
const ID = '0b1f6c52-7d0e-4c55-9a53-2f6f1f0c9d11';
const WHEN = '2026-01-05T12:00:00.000Z';
const POST = { id: ID, lat: 39.8, lon: -86.2, status: 'active', createdAt: WHEN };
const LAUNCH = {
  ...POST,
  name: 'Mill race',
  waterType: 'river',
  amenities: ['ramp'],
  source: 'community',
  notes: '',
  photoUrls: [`/photos/${ID}.jpg`],
  updatedAt: WHEN,
  version: 1,
};
const HAZARD = {
  ...POST,
  type: 'dam',
  description: 'Portage river left',
  photoUrl: null,
  confirmations: 0,
  lastConfirmedAt: WHEN,
  lastCountedAt: WHEN,
  flags: 0,
};

const backend = phoneBackend();
const onIos = Platform.OS === 'ios';
const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function open(initialRouteName, initialParams) {
  const screens = { ...TAB_SCREENS, ...STACK_SCREENS };
  screens[initialRouteName] = { ...screens[initialRouteName], initialParams };
  const Routes = createStaticNavigation(createNativeStackNavigator({ initialRouteName, screens }));
  render(
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <Routes />
        <ToastOutlet />
      </QueryClientProvider>
    </SafeAreaProvider>,
  );
  await act(() => jest.advanceTimersByTimeAsync(100));
}

function setPhotoAccess(status) {
  ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue({ status });
}

function cachedFile(name, contents) {
  const file = new File(Paths.cache, name);
  file.write(contents);
  return file;
}

/** Has the picker return a file of 3,024 by 4,032 px, and the manipulator save it as `clean.<format>`. */
function offerPhoto(name, asset) {
  const original = cachedFile(name, 'pixels with GPS');
  const saveAsync = async ({ format }) => ({ uri: cachedFile(`clean.${format}`, 'pixels alone').uri });
  let size = { width: 3024, height: 4032 };
  const context = {
    resize: jest.fn(({ height }) => (size = { width: height * 0.75, height })),
    renderAsync: async () => ({ ...size, saveAsync, release() {} }),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: original.uri, ...size, ...asset }] });
  return { original, context };
}

const sentData = (route) => backend.sent(route).map(({ body }) => JSON.parse(/\{.*\}/.exec(body)[0]));

beforeEach(() => {
  jest.clearAllMocks();
  queryClient.clear();
  process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY = 'key';
  conditions.store.setState({ fix: { point: HERE, isVague: false }, chosen: null });
  useSessionStore.setState({ session: SESSION });
  setPhotoAccess('undetermined');
  backend.answer(ROUTES.searchLaunches, { launches: [LAUNCH], truncated: false, cached: false });
  backend.answer(ROUTES.searchHazards, { hazards: [HAZARD], truncated: false });
  backend.answer(ROUTES.getLaunch, LAUNCH);
  backend.answer(ROUTES.getHazard, HAZARD);
  backend.answer(ROUTES.contributions, { launches: [LAUNCH], hazards: [] });
});

describe('the maps', () => {
  test('Launch Points frames its radius, and a pin opens a satellite view', async () => {
    await open('Launches');
    const { initialRegion, children } = screen.getByTestId('map.view').props;
    expect(initialRegion).toMatchObject({ latitude: HERE.lat, longitude: HERE.lon });
    expect(initialRegion.latitudeDelta * 69).toBeGreaterThan(20);
    expect(children[0].props.radius).toBeCloseTo(16_093, 0);
    expect(backend.sent(ROUTES.searchLaunches)).toMatchObject([{ body: '{"lat":39.77,"lon":-86.16,"radiusMi":10}' }]);

    fireEvent.press(screen.getByTestId('map.pin'));
    await screen.findByRole('heading', { name: 'Mill race' });
    expect(screen.getByTestId('map.view').props).toMatchObject({ mapType: 'hybrid', scrollEnabled: false });
    expect(screen.getByLabelText('Photo 1').props.source).toEqual({ uri: `http://localhost:8787/photos/${ID}.jpg` });
    expect(await screen.findByRole('button', { name: /^Dam · 10 ft/ })).toBeOnTheScreen();
  });

  test('a hazard pin opens its report, which can be confirmed', async () => {
    backend.answer(ROUTES.confirmHazard, { hazard: { ...HAZARD, confirmations: 2 }, counted: true });
    await open('Hazards');
    const pin = screen.getByLabelText(/^Dam · Unverified · Reported/);
    expect(pin).toHaveTextContent(/^Dam\d+ days ago$/);
    fireEvent.press(pin);
    await press('button', 'Still there');
    expect(await screen.findByText(/Confirmed 2 times/)).toBeOnTheScreen();
    expect(backend.sent(ROUTES.confirmHazard)).toMatchObject([{ body: '{"deviceId":"hashed-id"}' }]);
  });

  test('pulling down loads a list, a report and My Contributions again', async () => {
    const pull = () => act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
    await open('Hazards');
    backend.answer(ROUTES.searchHazards, { hazards: [{ ...HAZARD, type: 'current' }], truncated: false });
    await pull();
    fireEvent.press(await screen.findByLabelText(/^Dangerous current/));
    await screen.findByRole('heading', { name: 'Dam' });
    backend.answer(ROUTES.getHazard, { error: { code: 'not_found', message: 'Gone.' } }, 404);
    await pull();
    await press('button', 'See other reports');

    await press('button', /^My Contributions/);
    await screen.findByRole('button', { name: /^Mill race/ });
    backend.answer(ROUTES.contributions, { launches: [], hazards: [] });
    await pull();
    expect(await screen.findByRole('heading', { name: 'Nothing added yet' })).toBeOnTheScreen();
  });

  test('without a maps key, Android has the list and no map view anywhere', async () => {
    delete process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY;
    await open('Launches');
    const maps = () => screen.queryAllByTestId('map.view').length;
    expect([maps(), screen.queryAllByRole('radio').length]).toEqual(onIos ? [1, 2] : [0, 0]);
    if (onIos) await press('radio', 'List');
    await press('button', /^Mill race/);
    await press('button', 'Edit');
    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('39.80000, -86.20000');
    expect(maps()).toBe(onIos ? 1 : 0);
  });

  test('a chosen place is searched and named, and a cut-off result says so', async () => {
    conditions.store.setState({ chosen: { point: POST, name: 'Speedway, IN' } });
    backend.answer(ROUTES.searchHazards, { hazards: [HAZARD], truncated: true });
    await open('Hazards');
    expect(JSON.parse(backend.calls[0].body)).toMatchObject({ lat: 39.8, lon: -86.2 });
    expect(screen.getByText('1 unverified report within 10 mi of Speedway, IN')).toBeOnTheScreen();
    expect(screen.getByText(/the farthest are left out/)).toBeOnTheScreen();
  });

  test('hazards are loaded again on return to the app, and go if that fails', async () => {
    await open('Hazards');
    backend.replies.delete(ROUTES.searchHazards);
    const report = (state) =>
      AppState.addEventListener.mock.calls.forEach(([event, listener]) => event === 'change' && listener(state));
    act(() => ['background', 'active'].forEach(report));
    expect(await screen.findByText(/Hazards could not be loaded/)).toBeOnTheScreen();
    expect(screen.queryByTestId('map.pin')).toBeNull();
  });
});

test("Directions opens the phone's maps app, and says so if there is none", async () => {
  const [opener, expected] = onIos
    ? [Linking.openURL, ['maps://?daddr=39.80000,-86.20000']]
    : [startActivityAsync, ['android.intent.action.VIEW', { data: 'geo:39.80000,-86.20000?q=39.80000,-86.20000' }]];
  await open('LaunchDetail', { id: ID });
  await press('button', 'Directions');
  expect(opener.mock.calls).toEqual([expected]);
  opener.mockRejectedValueOnce(new Error('No activity'));
  await press('button', 'Directions');
  expect(await screen.findByText('No maps app could be opened.')).toBeOnTheScreen();
});

test.each([
  ['renewed by its owner', 3, 79, 0, ' · Confirmed 3 times, last 79 days ago · Renewed just now'],
  ['confirmed by someone else', 3, 0, 0, ' · Confirmed 3 times, last just now'],
  ['renewed and never confirmed', 0, 80, 2, ' · Renewed 2 days ago'],
  ['moved since it was confirmed', 0, 5, 5, ''],
])('the age of a hazard %s', (_, confirmations, countedDays, confirmedDays, expected) => {
  const now = Date.parse(WHEN) + 80 * DAY_MS;
  const [lastCountedAt, lastConfirmedAt] = [countedDays, confirmedDays].map((days) =>
    new Date(now - days * DAY_MS).toISOString(),
  );
  const standing = hazardStanding({ ...HAZARD, confirmations, lastCountedAt, lastConfirmedAt }, now);
  expect(standing).toBe(`Unverified · Reported 80 days ago${expected}`);
});

describe('the forms', () => {
  test("a launch is sent with the dragged pin and the re-encoded photo, never the picker's", async () => {
    const { original, context } = offerPhoto('picked.jpg', { mimeType: 'image/jpeg' });
    backend.answer(ROUTES.createLaunch, LAUNCH, 201);
    await open('LaunchForm');

    const pin = screen.getByTestId('map.pin');
    expect(pin.props).toMatchObject({ draggable: true, coordinate: { latitude: HERE.lat, longitude: HERE.lon } });
    fireEvent(pin, 'dragEnd', { nativeEvent: { coordinate: { latitude: 39.8, longitude: -86.2 } } });
    await type('Name', 'Mill race');
    await press('radio', 'River');
    await press('button', 'Add photo');
    await screen.findByLabelText('Photo 1');
    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit: 4 }));
    expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
    expect(context.resize).toHaveBeenCalledWith({ height: 1600 });
    expect(context.release).toHaveBeenCalled();
    expect(original.exists).toBe(false);

    await press('button', 'Save launch');
    await screen.findByRole('heading', { name: 'Mill race' });
    const [{ headers, body }] = backend.sent(ROUTES.createLaunch);
    expect(headers.Authorization).toBe('Bearer secret');
    expect(sentData(ROUTES.createLaunch)).toMatchObject([{ lat: 39.8, lon: -86.2, deviceId: 'hashed-id' }]);
    expect(body).toMatch(/name="photo"; filename="clean.jpeg"\r\n.*\r\npixels alone\r\n/s);
    expect(body).not.toMatch(/GPS|raw-id/);
  });

  test.each([
    ['a HEIC photo', 'IMG_0042.heic', { mimeType: 'image/heic' }, 'jpeg'],
    ['a HEIC photo of unreported size', 'IMG_0043.heif', { mimeType: 'image/heif', width: 0, height: 0 }, 'jpeg'],
    ['a picture that may be transparent', 'sketch.webp', { mimeType: 'image/webp' }, 'png'],
  ])('%s is shrunk, and sent in a format that the server reads', async (_, name, asset, format) => {
    const { original, context } = offerPhoto(name, asset);
    await open('HazardForm', { hazard: HAZARD });
    await press('button', 'Add photo');
    await screen.findByLabelText('Photo 1');
    await press('button', 'Save hazard');
    await screen.findByTestId('form.problem');
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith(original.uri);
    expect(context.resize.mock.calls).toEqual([[{ height: 1600 }]]);
    expect(backend.calls[0].body).toMatch(new RegExp(`filename="clean.${format}"\r\n.*\r\npixels alone\r\n`, 's'));
    expect(original.exists).toBe(false);
  });

  test('a refused edit takes in the newer version, and keeps what the user changed', async () => {
    const conflict = { error: { code: 'conflict', message: 'Changed elsewhere.' } };
    const newer = { ...LAUNCH, lon: -86.3, amenities: ['fee'], version: 2 };
    backend.answer(ROUTES.editLaunch, conflict, 409);
    backend.replies.delete(ROUTES.contributions);
    await open('LaunchForm', { launch: LAUNCH });
    await type('Coordinates', '39.9, -86.2');
    await press('button', 'Save launch');
    await screen.findByText(/Not saved. Changed elsewhere. Your changes are still here/);

    backend.answer(ROUTES.contributions, { launches: [newer], hazards: [] });
    await press('button', 'Save launch');
    await screen.findByText(/The form now shows those changes/);
    await press('button', 'Save launch');
    await waitFor(() => expect(backend.sent(ROUTES.editLaunch)).toHaveLength(3));
    const [first, , last] = sentData(ROUTES.editLaunch);
    expect(first).toMatchObject({ version: 1, amenities: ['ramp'] });
    expect(last).toMatchObject({ version: 2, amenities: ['fee'], lat: 39.9, lon: -86.2 });
    expect(last.stamp).toEqual({ writer: first.stamp.writer, sequence: first.stamp.sequence + 2 });
  });

  test('a form whose post was saved and then deleted can add it anew', async () => {
    backend.answer(ROUTES.createHazard, { error: { code: 'not_found', message: 'Since deleted.' } }, 404);
    await open('HazardForm');
    await press('radio', 'Dam');
    await type('Description', 'Portage river left');
    await press('button', 'Save hazard');
    await screen.findByText(/Not saved. Since deleted/);
    backend.answer(ROUTES.createHazard, HAZARD, 201);
    await press('button', 'Save hazard');
    await screen.findByRole('heading', { name: 'Dam' });
    const [refused, added] = sentData(ROUTES.createHazard);
    expect(added.idempotencyKey).not.toBe(refused.idempotencyKey);
  });

  test("a hidden post's photo offers no Retry, and can still be removed", async () => {
    await open('LaunchForm', { launch: { ...LAUNCH, status: 'hidden' } });
    expect(screen.getByText('Photo 1 is hidden until a moderator reviews it.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Retry/ })).toBeNull();
    await press('button', 'Remove photo 1');
    expect(screen.queryByText(/Photo 1 is hidden/)).toBeNull();
  });

  test('tapping the map moves the pin, and a picker that is closed or fails adds no photo', async () => {
    await open('HazardForm');
    fireEvent.press(screen.getByTestId('map.view'), {
      nativeEvent: { coordinate: { latitude: 39.8, longitude: -86.2 } },
    });
    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('39.80000, -86.20000');
    expect(screen.getByTestId('map.pin').props.coordinate).toEqual({ latitude: 39.8, longitude: -86.2 });

    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    await press('button', 'Add photo');
    await act(() => jest.advanceTimersByTimeAsync(100));
    expect(screen.queryByRole('alert')).toBeNull();
    ImagePicker.launchImageLibraryAsync.mockRejectedValue(new Error('In iCloud, with no signal'));
    await press('button', 'Add photo');
    expect(await screen.findByText(/A photo could not be read/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Photo 1')).toBeNull();
  });

  test('the picker is hidden once photo permission is refused, and a hazard saves without it', async () => {
    backend.answer(ROUTES.createHazard, HAZARD, 201);
    setPhotoAccess('denied');
    await open('HazardForm');
    await screen.findByText(/Photo access is off/);
    expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
    expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();

    await press('radio', 'Dam');
    await type('Description', 'Portage river left');
    await press('button', 'Save hazard');
    expect(await screen.findByRole('heading', { name: 'Dam' })).toBeOnTheScreen();
  });
});

test('signing in leads to My Contributions, and signing out with no signal still empties the keychain', async () => {
  useSessionStore.setState({ session: null });
  backend.answer(ROUTES.requestCode, undefined, 204);
  backend.answer(ROUTES.signIn, SESSION);
  await open('Hazards');
  await press('button', /^Sign in/);
  await type('Email', SESSION.email);
  await press('button', 'Email me a code');
  await type('Code', '123456');
  await press('button', 'Sign in');
  expect(await screen.findByRole('button', { name: /^Mill race/ })).toBeOnTheScreen();
  expect(JSON.parse(SecureStore.setItemAsync.mock.lastCall[1])).toEqual(SESSION);

  await press('button', /^Sign out/);
  await waitFor(() => expect(SecureStore.deleteItemAsync).toHaveBeenCalled());
  expect(await screen.findByText(/The server could not be told/)).toBeOnTheScreen();
});
