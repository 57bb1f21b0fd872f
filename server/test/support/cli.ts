import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { clientFor } from './client';
import { BARE_ENV, SERVER_DIR } from './server';

export const FROM_SOURCE = {
  command: [process.execPath, '--import', 'tsx', 'src/cli.ts'],
  cwd: SERVER_DIR,
};

function launch(args, settings, { command: [program, ...before], cwd }) {
  const child = spawn(program, [...before, ...args], { cwd, env: { ...BARE_ENV, ...settings } });
  const output = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr']) child[name].on('data', (chunk) => (output[name] += chunk));
  return { child, output, ended: once(child, 'close').then(([status]) => ({ status, ...output })) };
}

/** Resolves to `{ status, stdout, stderr }`. */
export const runCli = (args, settings, from = FROM_SOURCE) => launch(args, settings, from).ended;

/** Runs `serve`, and resolves once it listens. */
export async function serveCli(settings, from = FROM_SOURCE) {
  const { child, output, ended } = launch(['serve'], settings, from);
  const port = await new Promise((resolve, reject) => {
    child.stdout.on('data', () => {
      const found = /listening on port (\d+)/.exec(output.stdout);
      if (found) resolve(found[1]);
    });
    ended.then(({ stderr }) => reject(new Error(stderr)));
  });
  const url = `http://127.0.0.1:${port}`;
  return { url, pid: child.pid, guest: clientFor(url), output, stop: () => (child.kill('SIGTERM'), ended) };
}
