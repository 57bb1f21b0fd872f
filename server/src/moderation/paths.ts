export const MODERATION_ROOT = '/moderation';

export const MODERATION = {
  queue: { method: 'GET', path: MODERATION_ROOT },
  photo: { method: 'GET', path: `${MODERATION_ROOT}/photos/:id.jpg` },
  requestCode: { method: 'POST', path: `${MODERATION_ROOT}/code` },
  signIn: { method: 'POST', path: `${MODERATION_ROOT}/sign-in` },
  signOut: { method: 'POST', path: `${MODERATION_ROOT}/sign-out` },
  decide: { method: 'POST', path: `${MODERATION_ROOT}/decisions` },
} as const;
