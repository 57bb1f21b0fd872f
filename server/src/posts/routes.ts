import type { OutputOf, PostRoutes } from '@paddling/contract';

import { actorOf } from '../account/identity';
import type { Context } from '../context';
import { withWriteLock } from '../db/locks';
import type { Db } from '../db/open';
import { idInPath, parseInput } from '../http/input';
import type { Router } from '../http/router';
import { alertModerators } from '../moderation/alerts';
import { changeWithPhotos } from '../photos/store';
import { flagPost } from './flag';
import { deletePost, findOwnPost, type PostKind } from './kinds';
import { createPost, editPost, hashContent } from './save';
import { refuseOutsideUs } from './territory';
import { readUpload } from './upload';

type PostApi<Routes extends PostRoutes> = {
  kind: PostKind;
  routes: Routes;
  read: (tx: Db, id: string) => Promise<OutputOf<Routes['create'], 'reply'>>;
};

/** The four writing routes that launches and hazards share. */
export function postRoutes<Routes extends PostRoutes>(route: Router, context: Context, api: PostApi<Routes>): void {
  const { kind, routes, read }: PostApi<PostRoutes> = api;
  const { db, hash, now } = context;

  route(routes.create, 'write', async ({ request, user }, reply) => {
    const { data, jpegs } = await readUpload(request, kind, context.settings);
    const { idempotencyKey, deviceId, ...form } = parseInput(routes.create.upload, data);
    refuseOutsideUs(form);
    const attempt = { idempotencyKey, contentHash: hashContent(form, jpegs) };
    return changeWithPhotos(context, jpegs, async (tx, newPhotoIds) => {
      const save = { kind, actor: actorOf(hash, user, deviceId), form, newPhotoIds, now: now() };
      const { id, repeated } = await createPost(tx, save, attempt);
      reply.code(repeated ? 200 : 201);
      return read(tx, id);
    });
  });

  route(routes.edit, 'write', async ({ request, user }) => {
    const id = idInPath(request);
    const { data, jpegs } = await readUpload(request, kind, context.settings);
    const { keepPhotoUrls, deviceId, ...form } = parseInput(routes.edit.upload, data);
    refuseOutsideUs(form);
    return changeWithPhotos(context, jpegs, async (tx, newPhotoIds) => {
      await editPost(
        tx,
        { kind, actor: actorOf(hash, user, deviceId), form, newPhotoIds, now: now() },
        id,
        keepPhotoUrls,
      );
      return read(tx, id);
    });
  });

  route(routes.delete, 'write', async ({ request, user }) => {
    const id = idInPath(request);
    await changeWithPhotos(context, [], async (tx) => deletePost(tx, kind, await findOwnPost(tx, kind, id, user.id)));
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
