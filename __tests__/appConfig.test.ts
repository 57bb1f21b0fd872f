import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dependencies } from '../package.json';
import withoutUrlCache from '../plugins/withoutUrlCache';
import { QUIET_EXPO } from '../scripts/lib/run';

const expo = (args, cwd = '.') =>
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env: { ...process.env, ...QUIET_EXPO, CI: '1' },
  });

let config;

beforeAll(() => {
  config = JSON.parse(expo(['config', '--type', 'introspect', '--json']));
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

describe('the generated iOS project', () => {
  let folder;
  const generated = (file) => readFileSync(path.join(folder, 'ios/PaddlingConditions', file), 'utf8');
  const withUrlCacheOff = async (contents) => {
    const { mods } = withoutUrlCache({});
    return (await mods.ios.appDelegate({ modResults: { contents }, modRequest: {} })).modResults.contents;
  };

  // In a copy, since prebuild writes into the project.
  beforeAll(() => {
    folder = mkdtempSync(path.join(tmpdir(), 'paddling-prebuild-'));
    for (const name of ['package.json', 'app.config.ts', 'plugins', 'assets']) {
      cpSync(name, path.join(folder, name), { recursive: true });
    }
    symlinkSync(path.resolve('node_modules'), path.join(folder, 'node_modules'));
    expo(['prebuild', '--platform', 'ios', '--no-install'], folder);
  });
  afterAll(() => rmSync(folder, { recursive: true }));

  test('uses the scene life cycle, without which iOS 27 stops it at launch', () => {
    expect(generated('Info.plist')).toMatch(/UIApplicationSceneManifest.*<string>EXExpoAppSceneDelegate</s);
    expect(generated('AppDelegate.swift')).toMatch(/class AppDelegate: .*ExpoReactNativeFactoryProvider/);
    expect(generated('AppDelegate.swift')).not.toContain('UIWindow(frame');
  });

  test('embeds the four fonts, and shows a splash', () => {
    expect(generated('Info.plist').match(/\w+(?=\.ttf)/g)).toEqual([
      'Inter_400Regular',
      'Inter_600SemiBold',
      'Inter_700Bold',
      'MaterialCommunityIcons',
    ]);
    expect(generated('SplashScreen.storyboard')).toContain('image="SplashScreenLogo"');
  });

  test('turns off the URL cache first thing at launch, once', async () => {
    const source = generated('AppDelegate.swift');
    expect(source).toMatch(
      /didFinishLaunching[^{]*\{\s+URLCache\.shared = URLCache\(memoryCapacity: 0, diskCapacity: 0\)/,
    );
    expect(await withUrlCacheOff(source)).toBe(source);
  });

  test('is refused if the URL cache cannot be turned off', () =>
    expect(withUrlCacheOff('class Other {}')).rejects.toThrow('URL cache'));
});
