import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { dependencies } from '../package.json';
import withoutUrlCache from '../plugins/withoutUrlCache';
import { QUIET_EXPO } from '../scripts/lib/run';

let config;

beforeAll(() => {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  config = JSON.parse(execFileSync(process.execPath, args, { env: { ...process.env, ...QUIET_EXPO } }));
});

test('iOS asks for location while in use and for photos, each with its reason, and for nothing else', () => {
  const { infoPlist } = config._internal.modResults.ios;
  const reasons = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(reasons)).toEqual({
    NSLocationWhenInUseUsageDescription: expect.stringContaining('paddling conditions'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('without their location'),
  });
  expect(infoPlist.UIBackgroundModes).toBeUndefined();
});

test('Android asks for the network and foreground location alone, with its libraries too, and keeps no backup', () => {
  const { manifest } = config._internal.modResults.android.manifest;
  const listed = (isBlocked) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
      .map(({ $ }) => $['android:name']);
  // A build merges these in, and introspection does not.
  const ofLibraries = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((file) => existsSync(file))
    .flatMap((file) => readFileSync(file, 'utf8').match(/android\.permission\.\w+/g) ?? []);

  const asked = [...new Set([...listed(false), ...ofLibraries])].filter((name) => !listed(true).includes(name));
  expect(asked.map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'INTERNET',
  ]);
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('neither phone sends plain HTTP to the internet in a release', () => {
  const { ios, android } = config._internal.modResults;
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(android.manifest.manifest.application[0].$['android:usesCleartextTraffic']).toBeUndefined();
});

describe("iOS's URL cache", () => {
  const edit = async (contents) => {
    const { mods } = withoutUrlCache({});
    return (await mods.ios.appDelegate({ modResults: { contents }, modRequest: {} })).modResults.contents;
  };

  test("is turned off first thing at launch, once, in Expo's own template", async () => {
    const template = execFileSync('tar', [
      '-xzOf',
      require.resolve('expo/template.tgz'),
      'package/ios/HelloWorld/AppDelegate.swift',
    ]);
    const edited = await edit(String(template));
    expect(edited).toMatch(/-> Bool \{\n\s+URLCache\.shared = URLCache\(memoryCapacity: 0, diskCapacity: 0\)\n/);
    expect(await edit(edited)).toBe(edited);
  });

  test('stops the build if the template has changed', () =>
    expect(edit('class Other {}')).rejects.toThrow('URL cache'));
});
