import type { OutputOf, PostRoutes } from '@paddling/contract';

import { actorOf } from '../account/identity';
import type { Context } from '../context';
import { withWriteLock } from '../db/locks';
import type { Db } from '../db/open';
import { idInPath, parseInput } from '../http/input';
import type { Router } from '../http/router';
import { alertModerators } from '../moderation/alerts';
import { commit } from './commit';
import { flagPost } from './flag';
import { deletePost, findOwnPost, type PostKind } from './kinds';
import { checkCreate, checkEdit, createPost, editPost } from './save';
import { refuseOutsideUs } from './territory';
import { withUpload } from './upload';

type PostApi<Routes extends PostRoutes> = {
  kind: PostKind;
  routes: Routes;
  read: (tx: Db, id: string) => Promise<OutputOf<Routes['create'], 'reply'>>;
};

/** The four writing routes that launches and hazards share. */
export function postRoutes<Routes extends PostRoutes>(route: Router, context: Context, api: PostApi<Routes>): void {
  const { kind, routes, read }: PostApi<PostRoutes> = api;
  const { db, hash, now, settings } = context;

  route(routes.create, 'write', ({ request, user }, reply) =>
    withUpload(request, kind, settings, (data, originals) => {
      const { idempotencyKey, deviceId, stamp, ...form } = parseInput(routes.create.upload, data);
      refuseOutsideUs(form);
      const save = { kind, actor: actorOf(hash, user, deviceId), form, origin: { stamp }, now: now() };
      return commit(context, request, {
        upload: { originals, check: (tx) => checkCreate(tx, save, idempotencyKey) },
        async apply(tx, added) {
          const { id, repeated } = await createPost(tx, save, idempotencyKey, added);
          reply.code(repeated ? 200 : 201);
          return read(tx, id);
        },
      });
    }),
  );

  route(routes.edit, 'write', async ({ request, user }) => {
    const id = idInPath(request);
    return withUpload(request, kind, settings, (data, originals) => {
      const { keepPhotoUrls, deviceId, version, stamp, ...form } = parseInput(routes.edit.upload, data);
      refuseOutsideUs(form);
      const save = { kind, actor: actorOf(hash, user, deviceId), form, origin: { version, stamp }, now: now() };
      return commit(context, request, {
        upload: { originals, check: (tx) => checkEdit(tx, save, id) },
        async apply(tx, added) {
          await editPost(tx, save, id, keepPhotoUrls, added);
          return read(tx, id);
        },
      });
    });
  });

  route(routes.delete, 'write', async ({ request, user }) => {
    const id = idInPath(request);
    await commit(context, request, {
      apply: async (tx) => deletePost(tx, kind, await findOwnPost(tx, kind, id, user.id)),
    });
  });

  route(routes.flag, 'write', async ({ request, user, body: { deviceId, reason } }) => {
    const id = idInPath(request);
    const flagged = await withWriteLock(db, (tx) =>
      flagPost(tx, { kind, id, actor: actorOf(hash, user, deviceId), reason, now: now() }),
    );
    // Not awaited, so that slow mail cannot hold up the reply.
    if (flagged.hidden) void alertModerators(context);
    return flagged;
  });
}
