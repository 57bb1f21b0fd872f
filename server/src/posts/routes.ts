import type { OutputOf, PostRoutes } from '@paddling/contract';

import type { User } from '../account/sessions';
import type { Context } from '../context';
import { inTurn } from '../db/locks';
import type { Db } from '../db/open';
import { idInPath, parseInput } from '../http/input';
import type { Router } from '../http/router';
import { changeWithPhotos } from '../photos/store';
import type { Actor } from './allowance';
import { flagPost } from './flag';
import { deletePost, findOwnPost, type PostKind } from './kinds';
import { createPost, editPost, hashContent } from './save';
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
  const actorOf = (user: User, deviceId: string): Actor => ({ userId: user.id, deviceHash: hash('device', deviceId) });

  route(routes.create, 'write', async ({ request, user }, reply) => {
    const { data, jpegs } = await readUpload(request, kind);
    const { idempotencyKey, deviceId, ...form } = parseInput(routes.create.upload, data);
    const attempt = { idempotencyKey, contentHash: hashContent(form, jpegs) };
    return changeWithPhotos(context, jpegs, async (tx, newPhotoIds) => {
      const save = { kind, actor: actorOf(user, deviceId), form, newPhotoIds, now: now() };
      const { id, repeated } = await createPost(tx, save, attempt);
      reply.code(repeated ? 200 : 201);
      return read(tx, id);
    });
  });

  route(routes.edit, 'write', async ({ request, user }) => {
    const id = idInPath(request);
    const { data, jpegs } = await readUpload(request, kind);
    const { keepPhotoUrls, deviceId, ...form } = parseInput(routes.edit.upload, data);
    return changeWithPhotos(context, jpegs, async (tx, newPhotoIds) => {
      await editPost(tx, { kind, actor: actorOf(user, deviceId), form, newPhotoIds, now: now() }, id, keepPhotoUrls);
      return read(tx, id);
    });
  });

  route(routes.delete, 'write', async ({ request, user }) => {
    const id = idInPath(request);
    await changeWithPhotos(context, [], async (tx) => deletePost(tx, kind, await findOwnPost(tx, kind, id, user.id)));
  });

  route(routes.flag, 'write', ({ request, user, body: { deviceId, reason } }) => {
    const id = idInPath(request);
    return inTurn(db, (tx) => flagPost(tx, { kind, id, actor: actorOf(user, deviceId), reason, now: now() }));
  });
}
