/**
 * Every route. Bodies are JSON unless marked multipart; send no Content-Type where there is no body. "Token" means the
 * header `Authorization: Bearer <token>`, without which the answer is `signed_out`. Any route may answer `invalid`,
 * `too_large`, `rate_limited` or `server_error`.
 *
 * Searches are POSTs, so that no position or search text is in a URL. Every API reply is `Cache-Control: no-store`.
 */
export const ROUTES = {
  /** No token. 200 `{ "status": "ok" }` when the database answers. */
  health: { method: 'GET', path: '/health' },
  /** No token. The privacy policy as an HTML page, to open in a browser. */
  privacy: { method: 'GET', path: '/privacy' },
  /** No token. The JPEG behind a `photoUrl`. `not_found` once its item is hidden or deleted. */
  photo: { method: 'GET', path: '/photos/:id.jpg' },

  /** No token. codeRequestSchema → 204, and a code is mailed. A new code replaces the last. Errors: `mail_failed`. */
  requestCode: { method: 'POST', path: '/v1/sign-in/code' },
  /** No token. signInRequestSchema → 200 sessionSchema. The first sign-in makes the account. Errors: `bad_code`. */
  signIn: { method: 'POST', path: '/v1/session' },
  /** Token, no body → 204. Revokes that token. */
  signOut: { method: 'DELETE', path: '/v1/session' },
  /** Token, no body → 204. Deletes the account, its items and their photos. */
  deleteAccount: { method: 'DELETE', path: '/v1/me' },
  /** Token → 200 contributionsSchema. */
  contributions: { method: 'GET', path: '/v1/me/contributions' },

  /** No token. launchSearchRequestSchema (use `roundToCell`) → 200 launchSearchReplySchema. */
  searchLaunches: { method: 'POST', path: '/v1/launches/search' },
  /** No token → 200 launchSchema. Errors: `not_found`, also for the owner of a hidden launch. */
  getLaunch: { method: 'GET', path: '/v1/launches/:id' },
  /**
   * Token. Multipart: DATA_PART is launchCreateSchema as a JSON string, with up to LAUNCH_PHOTOS_MAX files named
   * PHOTO_PART → 201 launchSchema, or 200 for a repeated key. The item and its photos are saved together or not at
   * all. Errors: `post_limit`, `banned`, `bad_photo`.
   */
  createLaunch: { method: 'POST', path: '/v1/launches' },
  /**
   * Token, owner only. Multipart as for create, with launchEditSchema; kept and new photos together are at most
   * LAUNCH_PHOTOS_MAX → 200 launchSchema. Safe to retry. Errors: `not_found`, `forbidden`, `banned`, `bad_photo`.
   */
  editLaunch: { method: 'PUT', path: '/v1/launches/:id' },
  /** Token, owner only, no body → 204. Errors: `forbidden`, `not_found` (on a retry, that means it is done). */
  deleteLaunch: { method: 'DELETE', path: '/v1/launches/:id' },
  /**
   * Token. flagRequestSchema → 200 flagReplySchema. A second flag from the same user or device succeeds and is not
   * counted. Errors: `not_found`, `flag_limit`, `banned`.
   */
  flagLaunch: { method: 'POST', path: '/v1/launches/:id/flags' },

  /** No token. hazardSearchRequestSchema (use `roundToCell`) → 200 hazardSearchReplySchema. Never cached. */
  searchHazards: { method: 'POST', path: '/v1/hazards/search' },
  /** As createLaunch, with hazardCreateSchema and up to HAZARD_PHOTOS_MAX photos → hazardSchema. */
  createHazard: { method: 'POST', path: '/v1/hazards' },
  /** As editLaunch, with hazardEditSchema → 200 hazardSchema. An edit does not put off expiry. */
  editHazard: { method: 'PUT', path: '/v1/hazards/:id' },
  /** As deleteLaunch. */
  deleteHazard: { method: 'DELETE', path: '/v1/hazards/:id' },
  /** Token, no body → 200 confirmReplySchema. Also revives an expired hazard. Errors: `not_found`, `banned`. */
  confirmHazard: { method: 'POST', path: '/v1/hazards/:id/confirmations' },
  /** As flagLaunch. */
  flagHazard: { method: 'POST', path: '/v1/hazards/:id/flags' },

  /** No token. placeSearchRequestSchema → 200 placeSearchReplySchema. The query is neither logged nor kept. */
  searchPlaces: { method: 'POST', path: '/v1/places/search' },
} as const;

export type Route = (typeof ROUTES)[keyof typeof ROUTES];

/** The path of a route that names an item: `pathTo(ROUTES.getLaunch, id)`. */
export function pathTo(route: Route, id: string): string {
  return route.path.replace(':id', encodeURIComponent(id));
}
