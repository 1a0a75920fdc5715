import express, { type Express } from 'express';

import { addAccountRoutes } from './accounts/routes';
import { createSessions } from './accounts/sessions';
import { answerErrors, refuseUnknownPath } from './http/errors';
import { securityHeaders } from './http/headers';
import { logRequests } from './http/request-log';
import { createRoutes } from './http/routes';
import { serveViewer } from './http/viewer';
import { addJournalRoutes } from './journal/routes';
import type { Services } from './services';
import { addSettingRoutes } from './settings/routes';
import { addSubscriptionRoutes } from './subscriptions/routes';

export interface Hosting {
  /** How many proxies stand in front. Only their `X-Forwarded-For` is believed. */
  proxyHops?: number;
  viewerDirectory?: string;
}

export function createApp(services: Services, { proxyHops = 0, viewerDirectory }: Hosting = {}): Express {
  const app = express();
  app.set('trust proxy', proxyHops);
  app.disable('etag');
  app.use(logRequests(services.log), securityHeaders);

  const sessions = createSessions(services);
  const routes = createRoutes(app, sessions);
  addJournalRoutes(routes, services);
  addSettingRoutes(routes, services);
  addSubscriptionRoutes(routes, services);
  addAccountRoutes(routes, services, sessions);
  routes.forAnyone('get', '/keys', async () => services.signer.published);
  routes.forAnyone('get', '/health', async () => {
    await services.store.ping();
    return { status: 'ok' };
  });

  if (viewerDirectory) app.use(serveViewer(viewerDirectory));
  app.use(refuseUnknownPath, answerErrors(services.log));
  return app;
}
