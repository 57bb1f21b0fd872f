import { execFileSync } from 'node:child_process';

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

test('Android asks for the network, foreground location and photos alone, and keeps no backup', () => {
  const { manifest } = config._internal.modResults.android.manifest;
  const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked.map(({ $ }) => $['android:name'].replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
  ]);
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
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
