import { flagRequestSchema, type Route } from '@paddling/contract';
import type * as v from 'valibot';

import { requireUser, type User } from '../account/sessions';
import type { Context } from '../context';
import { inTurn } from '../db/locks';
import type { Db } from '../db/open';
import { idInPath, parseInput } from '../http/input';
import type { Router } from '../http/router';
import { changeWithPhotos } from '../photos/store';
import type { Actor } from './allowance';
import { flagItem } from './flag';
import { deleteItem, findOwnItem, type Kind } from './kinds';
import { createItem, editItem, hashContent, type ItemForm } from './save';
import { readUpload } from './upload';

type ItemApi = {
  kind: Kind;
  routes: Record<'create' | 'edit' | 'delete' | 'flag', Route>;
  createSchema: v.GenericSchema<unknown, ItemForm & { idempotencyKey: string; deviceId: string }>;
  editSchema: v.GenericSchema<unknown, ItemForm & { keepPhotoUrls: string[]; deviceId: string }>;
  read: (tx: Db, id: string) => Promise<unknown>;
};

/** The four writing routes that launches and hazards share. */
export function itemRoutes(route: Router, context: Context, api: ItemApi): void {
  const { kind, routes, read } = api;
  const { db, hash, now } = context;
  const actorOf = (user: User, deviceId: string): Actor => ({ userId: user.id, deviceHash: hash('device', deviceId) });

  route(routes.create, 'write', async (request, reply) => {
    const user = await requireUser(context, request);
    const { data, jpegs } = await readUpload(request, kind);
    const { idempotencyKey, deviceId, ...form } = parseInput(api.createSchema, data);
    const attempt = { idempotencyKey, contentHash: hashContent(form, jpegs) };
    return changeWithPhotos(context, jpegs, async (tx, newPhotoIds) => {
      const save = { kind, actor: actorOf(user, deviceId), form, newPhotoIds, now: now() };
      const { id, repeated } = await createItem(tx, save, attempt);
      reply.code(repeated ? 200 : 201);
      return read(tx, id);
    });
  });

  route(routes.edit, 'write', async (request) => {
    const user = await requireUser(context, request);
    const id = idInPath(request);
    const { data, jpegs } = await readUpload(request, kind);
    const { keepPhotoUrls, deviceId, ...form } = parseInput(api.editSchema, data);
    return changeWithPhotos(context, jpegs, async (tx, newPhotoIds) => {
      await editItem(tx, { kind, actor: actorOf(user, deviceId), form, newPhotoIds, now: now() }, id, keepPhotoUrls);
      return read(tx, id);
    });
  });

  route(routes.delete, 'write', async (request, reply) => {
    const user = await requireUser(context, request);
    const id = idInPath(request);
    await changeWithPhotos(context, [], async (tx) => deleteItem(tx, kind, await findOwnItem(tx, kind, id, user.id)));
    return reply.code(204).send();
  });

  route(routes.flag, 'write', async (request) => {
    const user = await requireUser(context, request);
    const id = idInPath(request);
    const { deviceId, reason } = parseInput(flagRequestSchema, request.body);
    return inTurn(db, (tx) => flagItem(tx, { kind, id, actor: actorOf(user, deviceId), reason, now: now() }));
  });
}
