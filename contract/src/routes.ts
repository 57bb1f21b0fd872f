import * as v from 'valibot';

import { codeRequestSchema, contributionsSchema, sessionSchema, signInRequestSchema } from './account';
import {
  confirmReplySchema,
  confirmRequestSchema,
  hazardCreateSchema,
  hazardEditSchema,
  hazardSchema,
  hazardSearchReplySchema,
  hazardSearchRequestSchema,
} from './hazards';
import {
  launchCreateSchema,
  launchEditSchema,
  launchSchema,
  launchSearchReplySchema,
  launchSearchRequestSchema,
} from './launches';
import { placeSearchReplySchema, placeSearchRequestSchema } from './places';
import { flagReplySchema, flagRequestSchema } from './posts';

export type Route = {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  /** Needs the header `Authorization: Bearer <token>`, without which the answer is `signed_out`. */
  auth?: true;
  /** The JSON body. */
  body?: v.GenericSchema;
  /** For a multipart body: the JSON in its DATA_PART. Each new photo is a file named PHOTO_PART. */
  upload?: v.GenericSchema;
  /** The JSON reply. Absent where the reply is a page or an image. */
  reply?: v.GenericSchema;
};

/** The `reply` of a route that answers 204. */
export const noContentSchema = v.void();

/**
 * Every route. The app's client and the server's handlers both take their types from here. Any route may answer
 * `invalid`, `too_large`, `rate_limited` or `server_error`; other errors are listed beside it.
 *
 * Searches are POSTs, so that no position or search text is in a URL.
 */
export const ROUTES = {
  health: { method: 'GET', path: '/health', reply: v.object({ status: v.literal('ok') }) },
  /** The privacy policy, as an HTML page. */
  privacy: { method: 'GET', path: '/privacy' },
  /** The JPEG behind a `photoUrl`. Errors: `not_found`, once its post is hidden or deleted. */
  photo: { method: 'GET', path: '/photos/:id.jpg' },

  /** Mails a code, which replaces the last. Errors: `mail_failed`. */
  requestCode: { method: 'POST', path: '/v1/sign-in/code', body: codeRequestSchema, reply: noContentSchema },
  /** The first sign-in makes the account. Errors: `bad_code`. */
  signIn: { method: 'POST', path: '/v1/session', body: signInRequestSchema, reply: sessionSchema },
  /** Revokes the token. */
  signOut: { method: 'DELETE', path: '/v1/session', auth: true, reply: noContentSchema },
  /** Deletes the account, its posts and their photos. */
  deleteAccount: { method: 'DELETE', path: '/v1/me', auth: true, reply: noContentSchema },
  contributions: { method: 'GET', path: '/v1/me/contributions', auth: true, reply: contributionsSchema },

  searchLaunches: {
    method: 'POST',
    path: '/v1/launches/search',
    body: launchSearchRequestSchema,
    reply: launchSearchReplySchema,
  },
  /** Errors: `not_found`, also for the owner of a hidden launch. */
  getLaunch: { method: 'GET', path: '/v1/launches/:id', reply: launchSchema },
  /**
   * Answers 201, or 200 for a repeated key. The post and its photos are saved together or not at all.
   * Errors: `post_limit`, `banned`, `bad_photo`; for a repeated key, `conflict` and `not_found` (since deleted).
   */
  createLaunch: { method: 'POST', path: '/v1/launches', auth: true, upload: launchCreateSchema, reply: launchSchema },
  /** For the owner. Safe to retry. Errors: `not_found`, `forbidden`, `conflict`, `banned`, `bad_photo`. */
  editLaunch: { method: 'PUT', path: '/v1/launches/:id', auth: true, upload: launchEditSchema, reply: launchSchema },
  /** For the owner. Errors: `forbidden`, `not_found` (on a retry, that means it is done). */
  deleteLaunch: { method: 'DELETE', path: '/v1/launches/:id', auth: true, reply: noContentSchema },
  /** Errors: `not_found`, `flag_limit`, `banned`. */
  flagLaunch: {
    method: 'POST',
    path: '/v1/launches/:id/flags',
    auth: true,
    body: flagRequestSchema,
    reply: flagReplySchema,
  },

  // Each hazard route behaves as the launch route of the same name.
  searchHazards: {
    method: 'POST',
    path: '/v1/hazards/search',
    body: hazardSearchRequestSchema,
    reply: hazardSearchReplySchema,
  },
  /** An expired hazard is `not_found` too. */
  getHazard: { method: 'GET', path: '/v1/hazards/:id', reply: hazardSchema },
  createHazard: { method: 'POST', path: '/v1/hazards', auth: true, upload: hazardCreateSchema, reply: hazardSchema },
  /** An edit never puts off expiry. A new type, or a move over HAZARD_MOVE_MAX_MI, clears the confirmations. */
  editHazard: { method: 'PUT', path: '/v1/hazards/:id', auth: true, upload: hazardEditSchema, reply: hazardSchema },
  deleteHazard: { method: 'DELETE', path: '/v1/hazards/:id', auth: true, reply: noContentSchema },
  flagHazard: {
    method: 'POST',
    path: '/v1/hazards/:id/flags',
    auth: true,
    body: flagRequestSchema,
    reply: flagReplySchema,
  },
  /** "Still there". Also revives an expired hazard. Errors: `not_found`, `banned`. */
  confirmHazard: {
    method: 'POST',
    path: '/v1/hazards/:id/confirmations',
    auth: true,
    body: confirmRequestSchema,
    reply: confirmReplySchema,
  },

  /** The query is neither logged nor kept. */
  searchPlaces: {
    method: 'POST',
    path: '/v1/places/search',
    body: placeSearchRequestSchema,
    reply: placeSearchReplySchema,
  },
} as const satisfies Record<string, Route>;

/** The routes that launches and hazards share, so that each side writes them once. */
export const LAUNCH_ROUTES = {
  get: ROUTES.getLaunch,
  create: ROUTES.createLaunch,
  edit: ROUTES.editLaunch,
  delete: ROUTES.deleteLaunch,
  flag: ROUTES.flagLaunch,
};
export const HAZARD_ROUTES = {
  get: ROUTES.getHazard,
  create: ROUTES.createHazard,
  edit: ROUTES.editHazard,
  delete: ROUTES.deleteHazard,
  flag: ROUTES.flagHazard,
};
export type PostRoutes = typeof LAUNCH_ROUTES | typeof HAZARD_ROUTES;

type Part = 'body' | 'upload' | 'reply';

/** One part of a route as its sender writes it. */
export type InputOf<R extends Route, P extends Part> = v.InferInput<NonNullable<R[P]>>;

/** One part of a route as its receiver has it, after validation. */
export type OutputOf<R extends Route, P extends Part> = v.InferOutput<NonNullable<R[P]>>;

/** The path of a route that names a post: `pathTo(ROUTES.getLaunch, id)`. */
export function pathTo(route: Route, id: string): string {
  return route.path.replace(':id', encodeURIComponent(id));
}
