import express, { type Express } from 'express';

import { addAccountRoutes } from './accounts/routes';
import { createSessions } from './accounts/sessions';
import { trusting } from './http/caller';
import { answerErrors, refuseUnknownPath } from './http/errors';
import { securityHeaders } from './http/headers';
import { logRequests } from './http/request-log';
import { createRoutes } from './http/routes';
import { serveViewer } from './http/viewer';
import { addItemRoutes } from './items/routes';
import { addSettingRoutes } from './items/setting-routes';
import { addJournalRoutes } from './journal/routes';
import type { Services } from './services';
import { publishedKeys } from './signing/published-keys';
import { addSubscriptionRoutes } from './subscriptions/routes';

/** Where a TLS proxy usually stands. Nobody on the internet calls from these. */
const PRIVATE_NETWORKS = ['loopback', 'uniquelocal'];

export interface Hosting {
  /** Addresses and ranges. Only their `X-Forwarded-For` is believed. */
  trustedProxies?: string[];
  viewerDirectory?: string;
}

export function createApp(services: Services, hosting: Hosting): Express {
  const { trustedProxies = PRIVATE_NETWORKS, viewerDirectory } = hosting;
  const app = express();
  app.set('trust proxy', trusting(trustedProxies));
  app.disable('etag');
  app.use(logRequests(services.log), securityHeaders);

  const sessions = createSessions(services);
  const routes = createRoutes(app, sessions);
  addJournalRoutes(routes, services);
  addItemRoutes(routes, services);
  addSettingRoutes(routes, services);
  addSubscriptionRoutes(routes, services);
  addAccountRoutes(routes, services, sessions);
  routes.forAnyone('get', '/keys', () => publishedKeys(services));
  routes.forAnyone('get', '/health', async () => {
    await services.store.ping();
    return { status: 'ok' };
  });

  if (viewerDirectory) app.use(serveViewer(viewerDirectory));
  app.use(refuseUnknownPath, answerErrors(services.log));
  return app;
}
