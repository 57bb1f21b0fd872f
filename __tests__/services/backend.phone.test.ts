import { createHash } from 'node:crypto';

import { ROUTES } from '@paddling/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAndroidId, getIosIdForVendorAsync } from 'expo-application';
import * as SecureStore from 'expo-secure-store';

import { deleteAccount } from '../../src/services/backend/account';
import { deletePost, LAUNCHES } from '../../src/services/backend/posts';
import { askBackend, explain } from '../../src/services/backend/request';
import { deviceId } from '../../src/services/deviceId';
import { asUser, currentSession, keepSession, useSessionStore } from '../../src/store/session';
import { phoneBackend } from '../support/phoneBackend';

jest.mock('expo-application', () => ({ getAndroidId: jest.fn(), getIosIdForVendorAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const { createHash: hash, randomUUID } = jest.requireActual('node:crypto');
  const digestStringAsync = async (algorithm, text) => hash(algorithm).update(text).digest('hex');
  return { randomUUID, digestStringAsync, CryptoDigestAlgorithm: { SHA256: 'sha256' } };
});
jest.useFakeTimers();

const backend = phoneBackend();
const suggest = () => askBackend(ROUTES.searchPlaces, { body: { query: 'Salem' } });
const refusal = (code) => ({ error: { code, message: 'The server says why.' } });

describe('a request', () => {
  test("stays out of the phone's HTTP cache", async () => {
    backend.answer(ROUTES.searchPlaces, { places: [] });
    expect(await suggest()).toEqual({ places: [] });
    expect(backend.calls[0].headers['Cache-Control']).toBe('no-store');
  });

  test.each([
    ["a marina Wi-Fi's sign-in page", '<html>Welcome</html>', 200, 'malformed'],
    ['an empty reply', '', 200, 'malformed'],
    ['a reply of the wrong shape', { places: [{}] }, 200, 'malformed'],
    ["a proxy's error page", 'Bad gateway', 502, 'malformed'],
    ['a refusal', refusal('rate_limited'), 429, 'rate_limited'],
  ])('fails on %s', async (_name, body, status, code) => {
    backend.answer(ROUTES.searchPlaces, body, status);
    await expect(suggest()).rejects.toMatchObject({ code });
  });

  test('never shows the words of an error from below', async () => {
    expect(await suggest().catch(explain)).toMatch(/^No connection to the server/);
    expect(explain(new Error('file:///private/photo.jpg'))).toBe('Something went wrong. Try again.');
  });

  test.each([
    ['10 s', 10_000, () => ({})],
    ['10 s for a post with no photo', 10_000, () => ({ upload: { data: {}, photos: [] } })],
    ['2 min with a photo', 120_000, () => ({ upload: { data: {}, photos: [new Blob()] } })],
  ])('is abandoned after %s', async (_name, limitMs, request) => {
    const hanging = jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
    const outcome = askBackend(ROUTES.createLaunch, request()).catch(({ code }) => code);
    const { signal } = hanging.mock.lastCall[1];
    jest.advanceTimersByTime(limitMs - 1);
    expect(signal.aborted).toBe(false);
    jest.advanceTimersByTime(1);
    expect([await outcome, signal.aborted]).toEqual(['timeout', true]);
  });

  test('deleting what is already gone succeeds, and any other refusal does not', async () => {
    backend.answer(ROUTES.deleteLaunch, refusal('not_found'), 404);
    await expect(deletePost(LAUNCHES, 'token', 'id')).resolves.toBeUndefined();
    backend.answer(ROUTES.deleteLaunch, refusal('forbidden'), 403);
    await expect(deletePost(LAUNCHES, 'token', 'id')).rejects.toThrow('The server says why.');
  });
});

describe('deleting the account', () => {
  test('is known to have worked when the signal returns, though both the reply and the first check were lost', async () => {
    backend.answer(ROUTES.contributions, { launches: [], hazards: [] });
    const cannedFetch = globalThis.fetch;
    globalThis.fetch = (url, init) => {
      if (init.method === 'DELETE') backend.replies.clear();
      return cannedFetch(url, init);
    };
    await expect(deleteAccount('token')).rejects.toThrow('may or may not have been deleted');

    globalThis.fetch = cannedFetch;
    backend.answer(ROUTES.deleteAccount, refusal('signed_out'), 401);
    await expect(deleteAccount('token')).resolves.toBeUndefined();
  });
});

describe('the device ID', () => {
  test("is a hash of the system's", async () => {
    getAndroidId.mockReturnValue('android-id');
    getIosIdForVendorAsync.mockResolvedValue('ios-id');
    const expected = createHash('sha256').update(`paddling-conditions:${process.env.EXPO_OS}-id`).digest('hex');
    expect(await deviceId()).toBe(expected);
  });

  test('is made once where the system has none', async () => {
    getAndroidId.mockReturnValue(null);
    getIosIdForVendorAsync.mockResolvedValue(null);
    const first = await deviceId();
    expect(await deviceId()).toBe(first);
    await AsyncStorage.clear();
    expect(await deviceId()).not.toBe(first);
  });
});

describe('the session', () => {
  const SESSION = { token: 'secret', email: 'pat@example.com' };
  const restart = () => useSessionStore.setState({ session: undefined });
  beforeEach(restart);

  test('is kept in the secure store alone, until the server refuses it', async () => {
    await AsyncStorage.clear();
    SecureStore.setItemAsync.mockResolvedValue();
    SecureStore.deleteItemAsync.mockResolvedValue();
    await keepSession(SESSION);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);

    const [key, stored] = SecureStore.setItemAsync.mock.lastCall;
    SecureStore.getItemAsync.mockImplementation(async (asked) => (asked === key ? stored : null));
    restart();
    expect(await currentSession()).toEqual(SESSION);

    const request = (token) => askBackend(ROUTES.signOut, { token });
    await expect(asUser(request)).rejects.toMatchObject({ code: 'unreachable' });
    expect(await currentSession()).toEqual(SESSION);
    backend.answer(ROUTES.signOut, refusal('signed_out'), 401);
    await expect(asUser(request)).rejects.toThrow('Your session has ended');
    expect([await currentSession(), SecureStore.deleteItemAsync.mock.lastCall[0]]).toEqual([null, key]);
  });

  test.each([
    ['is locked', () => Promise.reject(new Error('Locked'))],
    ['holds something else', async () => '{"token":1}'],
  ])('is none when the keychain %s', async (_name, read) => {
    SecureStore.getItemAsync.mockImplementation(read);
    expect(await currentSession()).toBeNull();
  });
});
