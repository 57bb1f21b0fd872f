import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { requireBackend } from '../plugins/backendAddress';
import { QUIET_EXPO } from '../scripts/lib/run';

test.each([
  undefined,
  '',
  'paddling.example.org',
  'http://paddling.example.org',
  'https://LOCALHOST:8787',
  'https://api.localhost',
  'https://127.0.0.1',
  'https://[::1]',
  'https://10.0.2.2',
])('a release build refuses the backend %p, unless it is meant to have none', (EXPO_PUBLIC_BACKEND_URL) => {
  expect(() => requireBackend({ EXPO_PUBLIC_BACKEND_URL })).toThrow('Set EXPO_PUBLIC_BACKEND_URL');
  expect(() => requireBackend({ EXPO_PUBLIC_BACKEND_URL, WITHOUT_BACKEND: '1' })).not.toThrow();
});

test.each(['https://paddling.example.org', 'https://localhost.example.org:8443'])('it accepts %p', (address) => {
  expect(() => requireBackend({ EXPO_PUBLIC_BACKEND_URL: address })).not.toThrow();
});

test('the command that Xcode and Gradle run for a release fails with no backend', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'paddling-'));
  const output = path.join(folder, 'main.jsbundle');
  const args = ['export:embed', '--platform', 'android', '--dev', 'false', '--bundle-output', output];
  const { status, stderr } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    env: { ...process.env, ...QUIET_EXPO, NODE_ENV: 'production', EXPO_PUBLIC_BACKEND_URL: '', WITHOUT_BACKEND: '' },
    encoding: 'utf8',
  });
  rmSync(folder, { recursive: true });
  expect([status, stderr]).toEqual([1, expect.stringContaining('cannot reach its server at localhost')]);
});
