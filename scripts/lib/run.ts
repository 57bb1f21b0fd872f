import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';

export type Settings = Record<string, string>;

/** Stops Expo's CLI from sending telemetry or using the network. */
export const QUIET_EXPO: Settings = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function launch(command: string, args: string[], settings: Settings = {}): ChildProcess {
  return spawn(command, args, { stdio: 'inherit', env: { ...process.env, ...settings } });
}

/** Ends this process too if the command fails. */
export async function run(command: string, args: string[], settings: Settings = {}): Promise<void> {
  const [code] = await once(launch(command, args, settings), 'exit');
  if (code !== 0) process.exit(typeof code === 'number' ? code : 1);
}
