import { QUIET_EXPO, run, type Settings } from './run';

export async function exportApp(platforms: string[], folder: string, settings: Settings = {}): Promise<void> {
  // Hermes ships no compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const workers = process.env.BUILD_WORKERS ? ['--max-workers', process.env.BUILD_WORKERS] : [];
  const args = ['export', ...platforms.flatMap((name) => ['--platform', name]), '--output-dir', folder, ...bytecode];
  await run(process.execPath, [require.resolve('expo/bin/cli'), ...args, ...workers], {
    ...QUIET_EXPO,
    CI: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    // These phone bundles are checked and measured, never installed.
    WITHOUT_BACKEND: '1',
    ...settings,
  });
}
