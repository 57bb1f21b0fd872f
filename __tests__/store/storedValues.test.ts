import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { storedValue } from '../../src/services/storedValue';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const schema = v.object({ miles: v.number() });
const migrate = (value, version) => (version === 1 ? { miles: value } : null);
const radius = storedValue('radius', 2, schema, { migrate });

test.each([
  ['the current version', '{"version":2,"value":{"miles":5}}', 5],
  ['an older version', '{"version":1,"value":25}', 25],
  ['an older version that is damaged', '{"version":1,"value":"far"}', null],
  ['a newer version', '{"version":3,"value":{"miles":5}}', null],
  ['the wrong shape', '{"version":2,"value":[]}', null],
  ['half a record', '{"version":2,"val', null],
])('reads %s', async (_name, text, miles) => {
  await AsyncStorage.setItem('radius', text);
  expect(await radius.read()).toEqual(miles && { miles });
});

test('writes the record that the releases wrote', async () => {
  await radius.write({ miles: 10 });
  expect(await AsyncStorage.getItem('radius')).toBe('{"version":2,"value":{"miles":10}}');
});

test('a failure of storage is not an empty value', async () => {
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Busy'));
  await expect(radius.read()).rejects.toThrow('Busy');
});
