import { once } from 'node:events';
import { access, constants, mkdir } from 'node:fs/promises';
import { createServer } from 'node:net';

import Fastify from 'fastify';

import { createMailer } from './account/mail';
import { openDatabase, type Db } from './db/open';
import { codeOf, OperatorError } from './failures';
import { keyedHash } from './hashing';
import { startHousekeeping } from './housekeeping';
import { sendError } from './http/errors';
import { loggingOptions, type Output } from './http/logging';
import { JSON_BYTES_MAX } from './posts/upload';
import type { Gazetteer } from './places/gazetteer';
import { addRoutes } from './routes';
import type { Settings } from './settings';
import { MINUTE_MS, SECOND_MS, type Clock } from './time';

// Enough for four photos over a weak signal.
const REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;
const STOP_GRACE_MS = 8 * SECOND_MS;
const IDLE_CHECK_MS = 50;

type Surroundings = { now: Clock; gazetteer: Gazetteer; terminal: Output; log: Output; sweepIntervalMs?: number };
type Server = { port: number; db: Db; stop: () => Promise<void> };

function cannotListen({ host, port }: Settings, error: unknown): OperatorError {
  return new OperatorError(
    `Cannot listen on ${host}:${port} (${codeOf(error)}). Is a server running? Check HOST and PORT.`,
  );
}

/** If the port is taken by an older server, migrating its database would break it. */
async function checkPortIsFree(settings: Settings): Promise<void> {
  const probe = createServer((socket) => socket.destroy()).listen(settings.port, settings.host);
  await once(probe, 'listening').catch((error: unknown) => {
    throw cannotListen(settings, error);
  });
  await once(probe.close(), 'close');
}

async function preparePhotoFolder(photoDir: string): Promise<void> {
  try {
    await mkdir(photoDir, { recursive: true, mode: 0o750 });
    await access(photoDir, constants.W_OK);
  } catch (error) {
    throw new OperatorError(`Cannot write to the photo folder ${photoDir} (${codeOf(error)}).`);
  }
}

export async function startServer(settings: Settings, surroundings: Surroundings): Promise<Server> {
  const { now, gazetteer, terminal, log, sweepIntervalMs = MINUTE_MS } = surroundings;
  const app = Fastify({
    ...loggingOptions(settings.logLevel, log),
    bodyLimit: JSON_BYTES_MAX,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    frameworkErrors: sendError,
  });

  await checkPortIsFree(settings);
  await preparePhotoFolder(settings.photoDir);
  const { db, close } = await openDatabase(settings, (err) => app.log.error({ err }, 'database connection lost'));
  const sendMail = createMailer(settings, terminal);
  const context = { settings, db, now, hash: keyedHash(settings.secret), sendMail, log: app.log };
  await addRoutes(app, context, gazetteer);
  const stopHousekeeping = await startHousekeeping(context, sweepIntervalMs);

  // Requests under way get a while to finish. Their kept-alive connections are closed as they fall idle.
  const stop = async (): Promise<void> => {
    const idleCheck = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS);
    const deadline = setTimeout(() => app.server.closeAllConnections(), STOP_GRACE_MS);
    await app.close();
    clearInterval(idleCheck);
    clearTimeout(deadline);
    await stopHousekeeping();
    await close();
  };

  try {
    await app.listen({ host: settings.host, port: settings.port, listenTextResolver: () => 'listening' });
  } catch (error) {
    await stop();
    throw cannotListen(settings, error);
  }
  const address = app.server.address();
  return { port: typeof address === 'object' && address ? address.port : settings.port, db, stop };
}
