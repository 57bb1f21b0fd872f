import type { FastifyBaseLogger } from 'fastify';

import type { Db } from './db/open';
import type { Hash } from './hashing';
import type { Settings } from './settings';
import type { Clock } from './time';

export type Mail = { to: string; subject: string; text: string };
export type SendMail = (mail: Mail) => Promise<void>;

/** The dependencies that route handlers and housekeeping are given. */
export type Context = {
  settings: Settings;
  db: Db;
  now: Clock;
  hash: Hash;
  sendMail: SendMail;
  log: FastifyBaseLogger;
};
