import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { storedValue } from '../../src/services/storedValue';
import { persistedStore } from '../../src/store/persistedStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const schema = v.object({ miles: v.number() });
const migrate = (value, version) => (version === 1 ? { miles: value } : null);
const storeOfMiles = () => persistedStore({ key: 'radius', version: 2, schema, defaults: { miles: null }, migrate });

test.each([
  ['the current version', '{"version":2,"value":{"miles":5}}', 5],
  ['an older version', '{"version":1,"value":25}', 25],
  ['an older version that is damaged', '{"version":1,"value":"far"}', null],
  ['a newer version', '{"version":3,"value":{"miles":5}}', null],
  ['the wrong shape', '{"version":2,"value":[]}', null],
  ['half a record', '{"version":2,"val', null],
])('a value and a store read %s alike', async (_name, text, miles) => {
  await AsyncStorage.setItem('radius', text);
  expect(await storedValue('radius', 2, schema, migrate).read()).toEqual(miles && { miles });
  const { useStore, restore } = storeOfMiles();
  await restore();
  expect(useStore.getState()).toEqual({ miles, isRestored: true });
});

test('a store writes nothing until it is restored, and then each change', async () => {
  await AsyncStorage.setItem('radius', '{"version":2,"value":{"miles":5}}');
  const { useStore, restore } = storeOfMiles();
  await useStore.setState({ miles: 1 });
  await restore();
  expect(useStore.getState().miles).toBe(5);
  await useStore.setState({ miles: 10 });
  expect(await AsyncStorage.getItem('radius')).toBe('{"version":2,"value":{"miles":10}}');
});
