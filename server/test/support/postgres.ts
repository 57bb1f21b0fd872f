import { execFile, execFileSync, spawn, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, rmSync } from 'node:fs';
import { chown } from 'node:fs/promises';
import { createServer } from 'node:net';
import { delimiter, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import pg from 'pg';

import { makeTempDir } from './server';

const DEBIAN_ROOT = '/usr/lib/postgresql';

export const POSTGRES_BIN = [
  spawnSync('pg_config', ['--bindir'], { encoding: 'utf8' }).stdout?.trim(),
  ...(process.env.PATH ?? '').split(delimiter),
  ...(existsSync(DEBIAN_ROOT) ? readdirSync(DEBIAN_ROOT).map((version) => join(DEBIAN_ROOT, version, 'bin')) : []),
].find((folder) => folder && existsSync(join(folder, 'initdb')) && existsSync(join(folder, 'postgres')));

export const hasPostgres = Boolean(process.env.TEST_DATABASE_URL || POSTGRES_BIN);

async function run(url, statement) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Runs on loopback until this process ends. Resolves to its URL. */
async function startCluster() {
  const dir = await makeTempDir();
  // PostgreSQL refuses to run as root.
  const idOf = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  const owner = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
  if (owner) await chown(dir, owner.uid, owner.gid);
  const options = { ...owner, cwd: dir };

  const initArguments = ['-D', dir, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync'];
  await promisify(execFile)(join(POSTGRES_BIN, 'initdb'), initArguments, options);
  const port = await freePort();
  const server = spawn(join(POSTGRES_BIN, 'postgres'), ['-D', dir, '-h', '127.0.0.1', '-p', `${port}`, '-k', ''], {
    ...options,
    stdio: 'ignore',
  });
  server.unref();
  process.once('exit', () => {
    server.kill('SIGQUIT');
    rmSync(dir, { recursive: true, force: true, maxRetries: 5 });
  });

  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const isUp = () =>
    run(url, 'select').then(
      () => true,
      () => false,
    );
  while (!(await isUp())) {
    if (server.exitCode !== null) throw new Error(`PostgreSQL ended with status ${server.exitCode}`);
    await sleep(50);
  }
  return url;
}

let cluster;

/** A new, empty database, on the server at TEST_DATABASE_URL or else in a throwaway cluster. */
export async function startPostgres() {
  if (!hasPostgres) throw new Error('PostgreSQL was not found. Install it, or set TEST_DATABASE_URL.');
  const adminUrl = process.env.TEST_DATABASE_URL || (await (cluster ??= startCluster()));
  const name = `paddling_test_${randomUUID().replaceAll('-', '')}`;
  await run(adminUrl, `create database ${name}`);
  return {
    url: Object.assign(new URL(adminUrl), { pathname: name }).href,
    stop: () => run(adminUrl, `drop database ${name} with (force)`),
  };
}
