import type { Amenity, FlagReason, HazardType, Launch, LaunchSearchReply, WaterType } from '@paddling/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

const instant = () => timestamp({ withTimezone: true, precision: 3 });
const userReference = (onDelete: 'cascade' | 'set null' = 'cascade') => uuid().references(() => users.id, { onDelete });

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  /** The device of the latest post. */
  deviceHash: text(),
  banned: boolean().notNull().default(false),
  createdAt: instant().notNull(),
});

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  /** Null once used. The row stays, to count the hour's mails. */
  codeHash: text(),
  guesses: integer().notNull(),
  expiresAt: instant().notNull(),
  mails: integer().notNull(),
  firstMailAt: instant().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: userReference().notNull(),
    scope: text().$type<'app' | 'moderation'>().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

/** Separate from the app's codes, because a moderator can have several that work at once. */
export const moderatorCodes = pgTable('moderator_codes', {
  codeHash: text().primaryKey(),
  emailHash: text().notNull(),
  expiresAt: instant().notNull(),
});

/** Who did something. The hash outlives the account, so that deleting an account resets no limit. */
const personColumns = () => ({
  userId: userReference('set null'),
  /** Null in rows older than this column, until `fillMailboxHashes` reaches them: a migration lacks the secret. */
  mailboxHash: text(),
});

/** The mailbox and devices of a banned account, which stay banned under any other account. */
export const bans = pgTable(
  'bans',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...personColumns(),
    deviceHashes: text().array().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [uniqueIndex().on(table.userId)],
);

/** The last day's posts and flags. It names no post, so deleting one gives nothing back. */
export const recentActions = pgTable(
  'recent_actions',
  {
    action: text().$type<'post' | 'flag'>().notNull(),
    ...personColumns(),
    deviceHash: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.mailboxHash), index().on(table.deviceHash)],
);

/** What launches and hazards share. An imported launch has no owner, device or key. */
const postColumns = () => ({
  id: uuid().primaryKey().defaultRandom(),
  ownerId: userReference(),
  deviceHash: text(),
  idempotencyKey: uuid(),
  /** A hash of what the create sent, to tell a plain retry from one with corrections. */
  contentHash: text(),
  version: integer().notNull().default(1),
  /** The stamp of the latest save. `writer` is null if it had none. */
  writer: uuid(),
  sequence: integer().notNull().default(0),
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
  hidden: boolean().notNull().default(false),
  createdAt: instant().notNull(),
  updatedAt: instant().notNull(),
});

export const launches = pgTable(
  'launches',
  {
    ...postColumns(),
    name: text().notNull(),
    waterType: text().$type<WaterType>().notNull(),
    amenities: text().array().$type<Amenity[]>().notNull(),
    notes: text().notNull(),
    source: text().$type<Launch['source']>().notNull().default('community'),
    /** Such as `node/1`. */
    osmId: text().unique('launches_osm_id_unique'),
  },
  (table) => [
    index('launches_position_index').using('gist', sql`point(lat, lon)`),
    uniqueIndex().on(table.ownerId, table.idempotencyKey),
  ],
);

export const hazards = pgTable(
  'hazards',
  {
    ...postColumns(),
    type: text().$type<HazardType>().notNull(),
    description: text().notNull(),
    confirmations: integer().notNull().default(0),
    /** The latest "still there", the owner's included. Null until the first. */
    confirmedAt: instant(),
    /** The latest from anyone but the owner. */
    countedAt: instant(),
    /** Where the hazard lay when its count of confirmations began. */
    confirmedLat: doublePrecision(),
    confirmedLon: doublePrecision(),
    /** When to mail the moderators that it was hidden. Null once they have been told. */
    alertDueAt: instant(),
  },
  (table) => [
    index('hazards_position_index').using('gist', sql`point(lat, lon)`),
    uniqueIndex().on(table.ownerId, table.idempotencyKey),
    index()
      .on(table.alertDueAt)
      .where(sql`alert_due_at is not null`),
  ],
);

/** The idempotency keys of deleted posts, so that a create that arrives late cannot bring one back. */
export const deletedPosts = pgTable(
  'deleted_posts',
  { ownerId: userReference().notNull(), idempotencyKey: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.ownerId, table.idempotencyKey] })],
);

const postReferences = (onDelete: 'cascade' | 'set null') => ({
  launchId: uuid().references(() => launches.id, { onDelete }),
  hazardId: uuid().references(() => hazards.id, { onDelete }),
});

/** One row for each file. A row with no post marks a file to delete, so a crash cannot strand one. */
export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey(),
    ...postReferences('set null'),
    position: integer().notNull().default(0),
    /** Until then, clean-up leaves the file alone: its save is still under way. */
    reservedUntil: instant(),
  },
  (table) => [index().on(table.launchId, table.hazardId), index().on(table.hazardId)],
);

export const flags = pgTable(
  'flags',
  {
    ...postReferences('cascade'),
    ...personColumns(),
    deviceHash: text().notNull(),
    reason: text().$type<FlagReason>().notNull(),
    /** A reviewed flag no longer counts, and stays so that its author cannot hide the post again. */
    reviewed: boolean().notNull().default(false),
    /** From someone whose earlier flag was reviewed. A moderator sees it, but it does not count toward hiding. */
    repeated: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    /** Set when its author's account is deleted. */
    expiresAt: instant(),
  },
  (table) => [
    check('flags_one_item', sql`num_nonnulls(launch_id, hazard_id) = 1`),
    index().on(table.launchId),
    index().on(table.hazardId),
    index().on(table.userId),
  ],
);

/** The last day's "still there". */
export const recentConfirmations = pgTable(
  'recent_confirmations',
  {
    hazardId: uuid()
      .notNull()
      .references(() => hazards.id, { onDelete: 'cascade' }),
    ...personColumns(),
    deviceHash: text(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.hazardId), index().on(table.userId)],
);

/** Imported launches that a moderator removed, which the next import must not bring back. */
export const removedOsmLaunches = pgTable('removed_osm_launches', { osmId: text().primaryKey() });

/** A migration makes this table unlogged, which keeps searched cells out of replicas and WAL archives. */
export const launchSearchCache = pgTable(
  'launch_search_cache',
  {
    /** Such as `47.61,-122.33`, which PostgreSQL can also read as a point. */
    cellKey: text().notNull(),
    radiusMi: integer().notNull(),
    results: json().$type<Omit<LaunchSearchReply, 'cached'>>().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.cellKey, table.radiusMi] }),
    index('launch_search_cache_position_index').using('gist', sql`(cell_key::point)`),
    index().on(table.expiresAt),
  ],
);
