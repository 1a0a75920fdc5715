import { ENVELOPE_OVERHEAD } from '../../src/core/formats/wire/common';
import { itemChanges, itemQuery, itemWriteQuery } from '../../src/core/formats/wire/items';
import { mediaPath } from '../../src/core/formats/wire/journal';
import { LIMITS } from '../../src/core/limits';
import { bytesBody, jsonBody } from '../http/bodies';
import type { Routes } from '../http/routes';
import { imageIn } from '../journal/images';
import { uploadRoutes } from '../quota';
import { parse, Refusal } from '../refusal';
import type { Services } from '../services';

export const staleRevision = (details?: { revision: number }) =>
  new Refusal('stale_revision', 'This was changed on another device.', details);

export function unlessRefused<Reply extends object>(outcome: Reply | 'forked' | 'stale'): Reply {
  if (outcome === 'stale') throw staleRevision();
  if (outcome === 'forked') throw new Refusal('forked', 'The server doesn’t know this device’s last change.');
  return outcome;
}

export function addItemRoutes(routes: Routes, services: Services): void {
  const { items } = services.store;
  const forUpload = uploadRoutes(routes, services);

  routes.forOwner(
    'get',
    '/items',
    async ({ query }, { notaryId }) =>
      unlessRefused(await items.read(notaryId, parse(itemQuery, query), LIMITS.requestBytes)),
    { bulky: true },
  );
  forUpload(
    'post',
    '/items',
    async ({ query, body }, { notaryId }) =>
      unlessRefused(await items.write(notaryId, parse(itemChanges, body), parse(itemWriteQuery, query).mark)),
    jsonBody(LIMITS.requestBytes),
  );
  forUpload(
    'put',
    '/attachments/:key',
    ({ params, body }, { notaryId }) => items.attach(notaryId, parse(mediaPath, params).key, imageIn(body)),
    bytesBody(LIMITS.imageBytes + ENVELOPE_OVERHEAD),
  );
}
