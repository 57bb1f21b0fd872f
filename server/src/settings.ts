import { isIP } from 'node:net';
import { join, resolve } from 'node:path';

import { emailSchema } from '@paddling/contract';
import * as v from 'valibot';

import { OperatorError } from './failures';

const SECRET_LENGTH_MIN = 32;
const DEVELOPMENT_SECRET = 'development only';
const REQUIRED_IN_PRODUCTION = [
  'SMTP_URL',
  'MAIL_FROM',
  'SECRET',
  'OPERATOR_CONTACT',
  'MODERATOR_EMAILS',
  'TRUSTED_PROXIES',
] as const;
const NO_PROXY = 'none';

// No message repeats the value, which may hold a password.
const url = (scheme: RegExp, message: string) => v.pipe(v.string(), v.url(message), v.regex(scheme, message));
const whole = (min: number, max: number) =>
  v.pipe(
    v.string(),
    v.transform(Number),
    v.check((value) => Number.isInteger(value) && value >= min && value <= max, `must be from ${min} to ${max}`),
  );
const list = <Item extends v.GenericSchema<string>>(item: Item) =>
  v.pipe(
    v.string(),
    v.transform((text) =>
      text
        .toLowerCase()
        .split(/[\s,;]+/)
        .filter(Boolean),
    ),
    v.array(item),
    v.nonEmpty('lists nothing'),
  );
const oneOf = <const Options extends string[]>(options: Options) =>
  v.picklist(options, `must be one of ${options.join(', ')}`);

function isAddressRange(range: string): boolean {
  const [, address = '', bits = '1'] = /^([^/]+)(?:\/(\d+))?$/.exec(range) ?? [];
  return isIP(address) > 0 && Number(bits) >= 1 && Number(bits) <= (isIP(address) === 4 ? 32 : 128);
}

const proxies = v.pipe(
  list(v.string()),
  v.transform((ranges) => (ranges.join() === NO_PROXY ? [] : ranges)),
  v.everyItem(isAddressRange, `must list IP addresses or CIDR ranges, or be ${NO_PROXY}`),
);

const storageEntries = {
  DATA_DIR: v.optional(v.string(), '.data'),
  DATABASE_URL: v.optional(url(/^postgres(ql)?:/, 'must look like postgres://user:password@host/database')),
};

const environmentSchema = v.object({
  ...storageEntries,
  NODE_ENV: v.optional(oneOf(['development', 'test', 'production'])),
  HOST: v.optional(v.string()),
  PORT: v.optional(whole(0, 65535), '8787'),
  PHOTO_DIR: v.optional(v.string()),
  SMTP_URL: v.optional(url(/^smtps?:/, 'must look like smtps://user:password@host:465')),
  MAIL_FROM: v.optional(v.pipe(v.string(), v.includes('@', 'must hold an email address'))),
  SECRET: v.optional(v.pipe(v.string(), v.minLength(SECRET_LENGTH_MIN, `needs ${SECRET_LENGTH_MIN} characters`))),
  MODERATOR_EMAILS: v.optional(list(v.config(emailSchema, { abortPipeEarly: true }))),
  OPERATOR_CONTACT: v.optional(v.string()),
  TRUSTED_PROXIES: v.optional(proxies),
  RATE_LIMIT_FACTOR: v.optional(whole(1, 1_000_000), '1'),
  SEARCH_CACHE_MB: v.optional(whole(1, 1_000_000), '256'),
  LOG_LEVEL: v.optional(oneOf(['info', 'warn', 'error', 'silent']), 'info'),
});

/** What an unset NODE_ENV stands for. */
export type Mode = 'development' | 'production';

export type StorageSettings = { dataDir: string; databaseUrl: string | undefined };

export type Settings = StorageSettings & {
  production: boolean;
  host: string;
  port: number;
  photoDir: string;
  smtpUrl: string | undefined;
  mailFrom: string;
  secret: string;
  moderatorEmails: string[];
  operatorContact: string | undefined;
  trustedProxies: string[];
  rateLimitFactor: number;
  searchCacheBytes: number;
  logLevel: string;
};

function refuse(problems: string[]): never {
  throw new OperatorError(['Check these settings:', ...new Set(problems)].join('\n  '));
}

function check<Schema extends v.GenericSchema>(schema: Schema, environment: NodeJS.ProcessEnv): v.InferOutput<Schema> {
  // Deployment tools often set a variable to nothing in place of unsetting it.
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = v.safeParse(schema, Object.fromEntries(given));
  return result.success ? result.output : refuse(result.issues.map((one) => `${one.path?.[0].key}: ${one.message}`));
}

/** What an import needs: it sends no mail, so it asks for none of those settings. */
export function readStorageSettings(environment: NodeJS.ProcessEnv): StorageSettings {
  const values = check(v.object(storageEntries), environment);
  return { dataDir: resolve(values.DATA_DIR), databaseUrl: values.DATABASE_URL };
}

export function readSettings(environment: NodeJS.ProcessEnv, defaultMode: Mode = 'development'): Settings {
  const values = check(environmentSchema, environment);
  const production = (values.NODE_ENV ?? defaultMode) === 'production';
  const missing = REQUIRED_IN_PRODUCTION.filter((name) => values[name] === undefined);
  if (production && missing.length > 0) {
    const advice = `With no proxy, set TRUSTED_PROXIES=${NO_PROXY}. Only to try the server out, set NODE_ENV=development.`;
    refuse([...missing.map((name) => `${name}: is required in production`), advice]);
  }

  const storage = readStorageSettings(environment);
  return {
    ...storage,
    production,
    host: values.HOST ?? (production ? '0.0.0.0' : '127.0.0.1'),
    port: values.PORT,
    photoDir: resolve(values.PHOTO_DIR ?? join(storage.dataDir, 'photos')),
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM ?? 'Paddling Conditions <no-reply@localhost>',
    secret: values.SECRET ?? DEVELOPMENT_SECRET,
    moderatorEmails: values.MODERATOR_EMAILS ?? [],
    operatorContact: values.OPERATOR_CONTACT,
    trustedProxies: values.TRUSTED_PROXIES ?? [],
    rateLimitFactor: values.RATE_LIMIT_FACTOR,
    searchCacheBytes: values.SEARCH_CACHE_MB * 2 ** 20,
    logLevel: values.LOG_LEVEL,
  };
}
