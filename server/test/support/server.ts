// Starts a real server for a test, here or in a browser suite. It avoids `import.meta`, which Playwright cannot load.
import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { copyBlankDatabase } from './blankDatabase';
import { bundleServer } from './bundle';
import { clientFor, signIn } from './client';
import { startMailbox } from './mailbox';

export const SERVER_DIR = dirname(createRequire(join(process.cwd(), '_')).resolve('@paddling/server/package.json'));
export const MODERATOR = 'moderator@example.com';

/** None of the developer's own settings, such as DATABASE_URL or SMTP_URL, reach a server under test. */
export const BARE_ENV = { PATH: process.env.PATH, TMPDIR: tmpdir(), HOST: '127.0.0.1', PORT: '0' };

// Skips optimizing PGlite's WebAssembly, which costs more processor time than a test gains from it.
export const QUICK_WASM = '--liftoff-only';

let bundle;

export const makeTempDir = () => mkdtemp(join(tmpdir(), 'paddling-'));

/**
 * Runs on a free loopback port with a temporary data folder and its own SMTP server: on PGlite, unless `settings` has a
 * DATABASE_URL. Rate limits by address are lifted, since every test comes from one. Call `stop` when done.
 */
export async function startTestServer(settings = {}) {
  const ownDir = settings.DATA_DIR ? undefined : await makeTempDir();
  const dataDir = settings.DATA_DIR ?? ownDir;
  if (ownDir && !settings.DATABASE_URL) await copyBlankDatabase(SERVER_DIR, join(ownDir, 'database'));
  const mailbox = await startMailbox();
  const defaults = { SMTP_URL: mailbox.url, MODERATOR_EMAILS: MODERATOR, RATE_LIMIT_FACTOR: '100000' };
  const child = fork(await (bundle ??= bundleServer(SERVER_DIR)), {
    cwd: SERVER_DIR,
    execArgv: [QUICK_WASM],
    env: { ...BARE_ENV, ...defaults, ...settings, DATA_DIR: dataDir },
    silent: true,
  });

  let log = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (log += chunk));
  const ended = once(child, 'exit').then(async () => {
    await mailbox.stop();
    if (ownDir) await rm(ownDir, { recursive: true, force: true });
  });
  const orEnded = (promise) =>
    Promise.race([promise, ended.then(() => Promise.reject(new Error(`The server ended:\n${log}`)))]);
  const [{ port }] = await orEnded(once(child, 'message'));
  const url = `http://127.0.0.1:${port}`;

  child.setMaxListeners(0).on('message', (answer) => child.emit(`answer ${answer.id}`, answer));
  async function ask(question) {
    const id = randomUUID();
    child.send({ id, ...question });
    const [{ rows, error }] = await orEnded(once(child, `answer ${id}`));
    if (error) throw new Error(error);
    return rows;
  }

  const guest = clientFor(url);
  return {
    url,
    pid: child.pid,
    dataDir,
    guest,
    mails: mailbox.mails,
    codeFor: mailbox.codeFor,
    failMail: mailbox.failMail,
    /** Signs in through the real routes and mail, and returns a client with a `token`. */
    signIn: (email = `${randomUUID()}@example.com`, deviceId = randomUUID()) => signIn(url, mailbox, email, deviceId),
    /** The full path of every stored photo. */
    photoFiles: async () => (await readdir(join(dataDir, 'photos'))).map((name) => join(dataDir, 'photos', name)),
    /** Every column of every row of the launch search cache. */
    searchCache: () => ask({ query: 'select * from launch_search_cache' }),
    query: (query) => ask({ query }),
    advanceClock: (advanceMs) => ask({ advanceMs }),
    /** Empties every table and the photo folder, and puts the clock back. */
    async reset() {
      await ask({ reset: true });
      for (const name of await readdir(join(dataDir, 'photos')))
        await rm(join(dataDir, 'photos', name), { force: true });
      mailbox.mails.length = 0;
      mailbox.failMail();
    },
    log: () => log,
    async stop() {
      if (child.connected) child.disconnect();
      await ended;
    },
    async kill() {
      child.kill('SIGKILL');
      await ended;
    },
  };
}
