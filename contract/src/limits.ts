/** Lengths are counted after trimming, as `String.length` and a text input's `maxLength` count them. */
export const LAUNCH_NAME_MIN = 3;
export const LAUNCH_NAME_MAX = 60;
export const LAUNCH_NOTES_MAX = 500;
export const HAZARD_DESCRIPTION_MIN = 10;
export const HAZARD_DESCRIPTION_MAX = 500;
export const EMAIL_MAX = 254;
export const PLACE_QUERY_MIN = 2;
export const PLACE_QUERY_MAX = 100;

export const LAUNCH_PHOTOS_MAX = 4;
export const HAZARD_PHOTOS_MAX = 1;
export const PHOTO_BYTES_MAX = 15 * 1024 * 1024;
/** The server refuses a photo with a longer side than this. */
export const PHOTO_UPLOAD_SIDE_MAX_PX = 2048;
/** The longest side of a stored photo. The app shrinks each to it before uploading. */
export const PHOTO_SIDE_PX = 1600;

export const CODE_DIGITS = 6;
export const CODE_LIFE_MINUTES = 10;

export const POSTS_PER_DAY = 10;
export const FLAGS_PER_DAY = 20;
export const FLAGS_TO_HIDE = 3;
export const HAZARD_LIFE_DAYS = 90;
/** How far a hazard can be moved from where it was confirmed and keep its confirmations. */
export const HAZARD_MOVE_MAX_MI = 0.25;

export const SEARCH_RESULTS_MAX = 1000;
export const PLACE_SUGGESTIONS_MAX = 8;
