import { createAccepting } from './accepting';
import { locked } from './extend-ledger';
import { createImages } from './images';
import { createReading } from './reading';
import { parseUploads } from './uploads';
import { identified, ENVELOPE_OVERHEAD } from '../../src/core/formats/wire/common';
import {
  correctionUpload,
  entryQuery,
  feedQuery,
  mediaBatch,
  mediaPath,
  mediaQuery,
  uploadQuery,
} from '../../src/core/formats/wire/journal';
import { LIMITS } from '../../src/core/limits';
import { bytesBody, jsonBody } from '../http/bodies';
import type { Routes } from '../http/routes';
import { parse } from '../refusal';
import type { Services } from '../services';

const RECORDS = { readBody: jsonBody(LIMITS.requestBytes) };
const ONE_IMAGE = { readBody: bytesBody(LIMITS.imageBytes + ENVELOPE_OVERHEAD) };
/** Room for the largest image in base64. */
const IMAGE_BATCH = { readBody: jsonBody(LIMITS.imageBytes * 1.4) };

export function addJournalRoutes({ forOwner }: Routes, services: Services): void {
  const accept = createAccepting(services);
  const read = createReading(services);
  const images = createImages(services.store.media);

  forOwner(
    'post',
    '/entries/sync',
    ({ query, body }, { notaryId }) =>
      accept.entries(notaryId, parse(uploadQuery, query), parseUploads(body)),
    RECORDS,
  );
  forOwner(
    'post',
    '/entries/:id/corrections',
    ({ params, query, body }, { notaryId }) =>
      accept.correction(
        notaryId,
        parse(uploadQuery, query),
        parse(identified, params).id,
        parse(correctionUpload, body),
      ),
    RECORDS,
  );
  forOwner('get', '/ledger', ({ query }, { notaryId }) => read.feed(notaryId, parse(feedQuery, query)));
  forOwner('get', '/entries', ({ query }, { notaryId }) => read.search(notaryId, parse(entryQuery, query)));
  forOwner('get', '/entries/:id', ({ params }, { notaryId }) =>
    read.entry(notaryId, parse(identified, params).id),
  );

  forOwner(
    'put',
    '/media/:key',
    ({ params, body }, { notaryId }) => images.put(notaryId, parse(mediaPath, params).key, body),
    ONE_IMAGE,
  );
  forOwner(
    'post',
    '/media',
    ({ body }, { notaryId }) => images.putBatch(notaryId, parse(mediaBatch, body).images),
    IMAGE_BATCH,
  );
  forOwner('get', '/media/:key', ({ params }, { notaryId }) =>
    images.get(notaryId, parse(mediaPath, params).key),
  );
  forOwner('get', '/media', async ({ query }, { notaryId }) => ({
    images: await images.getBatch(notaryId, parse(mediaQuery, query).keys),
  }));

  const refuseChange = () => Promise.reject(locked());
  for (const method of ['put', 'patch', 'delete'] as const) {
    forOwner(method, '/entries/:id', refuseChange);
    forOwner(method, '/entries/:id/corrections/:correctionId', refuseChange);
    if (method !== 'put') forOwner(method, '/media/:key', refuseChange);
  }
}
