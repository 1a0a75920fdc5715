import { createAccepting } from './accepting';
import { locked } from './extend-ledger';
import { createImages } from './images';
import { createReading } from './reading';
import { parseUploads } from './uploads';
import { identified, ENVELOPE_OVERHEAD } from '../../src/core/formats/wire/common';
import {
  correctionQuery,
  correctionUpload,
  entryQuery,
  feedQuery,
  mediaBatch,
  mediaPath,
  mediaQuery,
  otherUpload,
  tokenUploads,
  unindexedQuery,
  uploadQuery,
} from '../../src/core/formats/wire/journal';
import { LIMITS } from '../../src/core/limits';
import { bytesBody, jsonBody } from '../http/bodies';
import type { Routes } from '../http/routes';
import { uploadRoutes } from '../quota';
import { parse } from '../refusal';
import type { Services } from '../services';

const RECORDS = jsonBody(LIMITS.requestBytes);
const ONE_IMAGE = bytesBody(LIMITS.imageBytes + ENVELOPE_OVERHEAD);
/** Room for the largest image in base64. */
const IMAGE_BATCH = jsonBody(LIMITS.imageBytes * 1.4);
const BULKY = { bulky: true };

export function addJournalRoutes(routes: Routes, services: Services): void {
  const { forOwner } = routes;
  const accept = createAccepting(services);
  const read = createReading(services);
  const images = createImages(services);
  const forUpload = uploadRoutes(routes, services);

  forUpload(
    'post',
    '/entries/sync',
    ({ query, body }, { notaryId }) =>
      accept.entries(notaryId, parse(uploadQuery, query), parseUploads(body)),
    RECORDS,
  );
  forUpload(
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
  forUpload(
    'post',
    '/ledger',
    ({ query, body }, { notaryId }) =>
      accept.other(notaryId, parse(uploadQuery, query), parse(otherUpload, body)),
    RECORDS,
  );
  forOwner(
    'get',
    '/ledger',
    ({ query }, { notaryId }) => read.feed(notaryId, parse(feedQuery, query)),
    BULKY,
  );
  forOwner(
    'get',
    '/entries',
    ({ query }, { notaryId }) => read.search(notaryId, parse(entryQuery, query)),
    BULKY,
  );
  forOwner(
    'get',
    '/entries/:id',
    ({ params, query }, { notaryId }) =>
      read.entry(notaryId, parse(identified, params).id, parse(correctionQuery, query).after),
    BULKY,
  );
  forOwner('get', '/search/unindexed', ({ query }, { notaryId }) =>
    read.unindexed(notaryId, parse(unindexedQuery, query)),
  );
  forUpload(
    'post',
    '/search/tokens',
    ({ query, body }, { notaryId }) =>
      accept.tokens(notaryId, parse(uploadQuery, query), parse(tokenUploads, body)),
    RECORDS,
  );

  forUpload(
    'put',
    '/media/:key',
    ({ params, body }, { notaryId }) => images.put(notaryId, parse(mediaPath, params).key, body),
    ONE_IMAGE,
  );
  forUpload(
    'post',
    '/media',
    ({ body }, { notaryId }) => images.putBatch(notaryId, parse(mediaBatch, body).images),
    IMAGE_BATCH,
  );
  forOwner(
    'get',
    '/media/:key',
    ({ params }, { notaryId }) => images.get(notaryId, parse(mediaPath, params).key),
    BULKY,
  );
  forOwner(
    'get',
    '/media',
    ({ query }, { notaryId }) => images.getBatch(notaryId, parse(mediaQuery, query)),
    BULKY,
  );

  const refuseChange = () => Promise.reject(locked());
  for (const method of ['put', 'patch', 'delete'] as const) {
    forOwner(method, '/entries/:id', refuseChange);
    forOwner(method, '/entries/:id/corrections/:correctionId', refuseChange);
    if (method !== 'put') forOwner(method, '/media/:key', refuseChange);
  }
}
