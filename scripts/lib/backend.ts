import { launch, type Settings } from './run';

export const BACKEND_PORT = process.env.PORT ?? '8787';

/** Runs the development server for as long as this process lives. It prints sign-in codes to this terminal. */
export function startBackend(settings: Settings = {}): void {
  const server = launch(process.execPath, ['--import', 'tsx', 'server/src/cli.ts', 'serve'], {
    PORT: BACKEND_PORT,
    LOG_LEVEL: 'warn',
    ...settings,
  });
  server.on('exit', (code) => {
    if (code)
      console.error('The backend has stopped. The badge still works; launches, hazards and place search do not.');
  });
  process.on('exit', () => server.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());
}
