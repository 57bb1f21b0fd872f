// Expo's development server against the real sources, with the backend beside it. Arguments go to `expo start`.
import { networkInterfaces } from 'node:os';

import { BACKEND_PORT, startBackend } from './lib/backend';
import { launch } from './lib/run';

const args = process.argv.slice(2);

// A phone reaches this computer by its address on the network, as it does for Expo itself.
const lan = Object.values(networkInterfaces())
  .flat()
  .find((address) => address?.family === 'IPv4' && !address.internal)?.address;
const host = args.includes('--localhost') || lan === undefined ? '127.0.0.1' : lan;

if (!process.env.EXPO_PUBLIC_BACKEND_URL) startBackend({ HOST: host });

const expo = launch(process.execPath, [require.resolve('expo/bin/cli'), 'start', ...args], {
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_BACKEND_URL: process.env.EXPO_PUBLIC_BACKEND_URL || `http://${host}:${BACKEND_PORT}`,
});
expo.on('exit', (code) => process.exit(code ?? 0));
process.on('exit', () => expo.kill());
